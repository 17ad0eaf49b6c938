date_time: '{date} à {time}'

confirmed:
  friendly: 'Merci[ {name}] ! Votre rendez-vous pour {service} est confirmé le {time}.'
  formal: 'Merci[ {name}]. Votre rendez-vous pour {service} est confirmé le {time}.'
  brief: 'C’est confirmé[, {name}] : {service}, {time}.'
reserved: 'Nous vous gardons le créneau du {time} pour {service}[, {name}]. Nous le confirmerons après vérification du paiement, à régler dans les 24 heures suivant la réservation et avant le rendez-vous.'
forwarded: 'Nous vous gardons le créneau du {time} pour {service}[, {name}]. L’équipe vous écrira au sujet du paiement.'
rescheduled: 'Votre rendez-vous pour {service} a été déplacé au {time}[, {name}].'
reminder: 'Bonjour[ {name}] ! Nous vous rappelons votre rendez-vous pour {service} le {time}. Répondez ici pour le modifier.'
cancelled: 'Votre rendez-vous pour {service} du {time} a été annulé[, {name}].'
expired: 'Votre rendez-vous pour {service} du {time} a été annulé faute de paiement dans les délais[, {name}]. Si vous avez déjà payé, envoyez le reçu ici.'

slot_past: 'Désolé, cet horaire est déjà passé.'
slot_too_soon: 'Désolé, il faut réserver un peu plus à l’avance.'
slot_too_far: 'Désolé, nous prenons les réservations jusqu’à un an à l’avance.'
slot_nonexistent: 'Cet horaire n’existe pas, en raison du changement d’heure ce jour-là.'
slot_closed: 'Désolé, nous ne prenons pas de rendez-vous à cet horaire.'
slot_taken: 'Désolé, ce créneau est déjà pris.'
alternatives: "Les créneaux libres les plus proches :\n{times}"
no_alternatives: 'Aucun créneau n’est libre autour de cette date.'

service_unavailable: 'Désolé, cette prestation n’est plus proposée.'
too_many_bookings: 'Vous avez déjà plusieurs rendez-vous à venir. Merci d’en honorer ou d’en annuler un avant d’en prendre un autre.'
bookings_not_allowed: 'Désolé, nous ne pouvons pas prendre de rendez-vous dans cette conversation.'
not_changeable: 'Je ne peux pas modifier ce rendez-vous moi-même, j’ai donc prévenu l’équipe.'
