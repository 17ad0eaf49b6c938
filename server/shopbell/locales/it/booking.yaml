offer: "Abbiamo questi orari liberi:\n{times}"
earliest_offer: "I prossimi orari liberi sono:\n{times}"
day_closed: 'Purtroppo quel giorno non riceviamo.'
no_free_times: "Purtroppo in quel momento non c'è niente di libero."
too_long: "Mi dispiace, a quell'ora non c'è abbastanza tempo."
ask_slot: 'Quale va bene? È possibile anche un altro giorno o orario.'
ask_single_slot: 'Va bene, o cerchiamo un altro giorno?'

summary: 'Sarebbe {service}, {time} ({duration}, {price}).'
next_summary: 'A seguire, {service} alle {time} ({duration}, {price}).'
prepaid: 'Il pagamento è anticipato.'
ask_book: 'Prenoto?'
also_confirmed: 'Confermato anche: {service}, {time}.'
ask_move: "Sposto l'appuntamento per {service} da {time} a {new_time}?"
ask_cancel: "Annullo l'appuntamento per {service} di {time}?"
unchanged: "L'appuntamento per {service} resta {time}."
paid_cancellation: 'Il team scriverà in merito al pagamento.'
message_us: 'Con un messaggio privato troviamo un orario.'

service: '{service} costa {price} e dura {duration}.'
free_service: '{service} è gratis e dura {duration}.'
free: 'gratis'
service_list: 'Ecco i nostri servizi:'

hours: 'I nostri orari:'
appointment_hours: 'Riceviamo su appuntamento in questi orari:'
closed: 'chiuso'
