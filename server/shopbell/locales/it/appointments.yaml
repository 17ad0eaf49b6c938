date_time: '{date}, ore {time}'

confirmed:
  friendly: 'Grazie[, {name}]! Il tuo appuntamento per {service} è confermato: {time}.'
  formal: 'Grazie[, {name}]. Il suo appuntamento per {service} è confermato: {time}.'
  brief: 'Confermato[, {name}]: {service}, {time}.'
reserved: 'Teniamo libero questo orario per {service}[, {name}]: {time}. Lo confermeremo dopo aver verificato il pagamento, da effettuare entro 24 ore dalla prenotazione e prima dell’inizio.'
forwarded: 'Teniamo libero questo orario per {service}[, {name}]: {time}. Il team invierà i dati per il pagamento.'
rescheduled: 'L’appuntamento per {service} è stato spostato[, {name}]. Nuovo orario: {time}.'
reminder: 'Salve[ {name}]! Un promemoria dell’appuntamento per {service}: {time}. Per modificarlo basta rispondere qui.'
cancelled: 'L’appuntamento per {service} ({time}) è stato annullato[, {name}].'
expired: 'L’appuntamento per {service} ({time}) è stato annullato perché il pagamento non è arrivato in tempo[, {name}]. Se è già stato pagato, basta inviare qui la ricevuta.'

slot_past: 'Purtroppo quell’orario è già passato.'
slot_too_soon: 'Purtroppo ci serve un po’ più di preavviso.'
slot_too_far: 'Accettiamo prenotazioni con al massimo un anno di anticipo.'
slot_nonexistent: 'Quell’orario non esiste, perché quel giorno scatta l’ora legale.'
slot_closed: 'Purtroppo non fissiamo appuntamenti a quell’ora.'
slot_taken: 'Purtroppo quell’orario è già occupato.'
alternatives: "Gli orari liberi più vicini sono:\n{times}"
no_alternatives: 'Non ci sono orari liberi intorno a quella data.'

service_unavailable: 'Purtroppo quel servizio non è più disponibile.'
too_many_bookings: 'Ci sono già diversi appuntamenti a questo nome. Per prenotarne un altro occorre prima svolgerne o annullarne uno.'
bookings_not_allowed: 'Purtroppo non possiamo accettare prenotazioni in questa chat.'
not_changeable: 'Non posso modificare quell’appuntamento, quindi ho chiesto aiuto al team.'
