offer: "Voici nos créneaux libres :\n{times}"
earliest_offer: "Nos prochains créneaux libres :\n{times}"
day_closed: 'Désolé, nous ne prenons pas de rendez-vous ce jour-là.'
no_free_times: "Désolé, nous n'avons rien de libre à ce moment-là."
too_long: 'Désolé, il ne reste pas assez de temps à cette heure-là.'
ask_slot: 'Lequel vous convient ? Vous pouvez aussi proposer un autre jour ou une autre heure.'
ask_single_slot: 'Cela vous convient, ou préférez-vous un autre jour ?'

summary: 'Ce serait {service}, le {time} ({duration}, {price}).'
next_summary: 'Ensuite, {service} à {time} ({duration}, {price}).'
prepaid: "Le paiement se fait à l'avance."
ask_book: 'Je le réserve ?'
also_confirmed: 'Également confirmé : {service}, {time}.'
ask_move: 'Je déplace votre rendez-vous {service} du {time} au {new_time} ?'
ask_cancel: "J'annule votre rendez-vous {service} du {time} ?"
unchanged: 'Votre rendez-vous {service} reste fixé au {time}.'
paid_cancellation: "L'équipe vous écrira au sujet du paiement."
message_us: 'Écrivez-nous en privé et nous trouverons un créneau.'

service: '{service} coûte {price} et dure {duration}.'
free_service: '{service} est gratuit et dure {duration}.'
free: 'gratuit'
service_list: 'Voici nos prestations :'

hours: 'Nos horaires :'
appointment_hours: 'Nous recevons sur rendez-vous à ces horaires :'
closed: 'fermé'
