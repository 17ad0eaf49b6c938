offer: "Diese Zeiten sind frei:\n{times}"
earliest_offer: "Die nächsten freien Zeiten:\n{times}"
day_closed: 'An diesem Tag gibt es leider keine Termine.'
no_free_times: 'Da ist leider nichts frei.'
too_long: 'Dafür reicht die Zeit dann leider nicht.'
ask_slot: 'Welche passt? Ein anderer Tag oder eine andere Uhrzeit geht auch.'
ask_single_slot: 'Passt das, oder lieber ein anderer Tag?'

summary: 'Das wäre {service} am {time} ({duration}, {price}).'
next_summary: 'Danach {service} um {time} ({duration}, {price}).'
prepaid: 'Bezahlt wird im Voraus.'
ask_book: 'Soll ich den Termin buchen?'
also_confirmed: 'Ebenfalls bestätigt: {service}, {time}.'
ask_move: 'Soll ich den Termin für {service} von {time} auf {new_time} verschieben?'
ask_cancel: 'Soll ich den Termin für {service} am {time} absagen?'
unchanged: 'Der Termin für {service} bleibt am {time}.'
paid_cancellation: 'Das Team meldet sich wegen der Zahlung.'
message_us: 'Per Direktnachricht finden wir gern einen Termin.'

service: '{service} kostet {price} und dauert {duration}.'
free_service: '{service} ist kostenlos und dauert {duration}.'
free: 'kostenlos'
service_list: 'Das bieten wir an:'

hours: 'Unsere Öffnungszeiten:'
appointment_hours: 'Termine gibt es zu diesen Zeiten:'
closed: 'geschlossen'
