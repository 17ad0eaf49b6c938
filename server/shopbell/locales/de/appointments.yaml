date_time: '{date} um {time} Uhr'

confirmed:
  friendly: 'Danke[, {name}]! Ihr Termin für {service} am {time} ist bestätigt.'
  formal: 'Vielen Dank[, {name}]. Ihr Termin für {service} am {time} ist bestätigt.'
  brief: 'Bestätigt[, {name}]: {service}, {time}.'
reserved: 'Wir halten Ihnen den Termin für {service} am {time} frei[, {name}]. Wir bestätigen ihn nach Prüfung Ihrer Zahlung. Sie ist binnen 24 Stunden nach der Buchung und vor Beginn fällig.'
forwarded: 'Wir halten Ihnen den Termin für {service} am {time} frei[, {name}]. Das Team meldet sich wegen der Zahlung.'
rescheduled: 'Ihr Termin für {service} wurde verschoben[, {name}]. Er ist jetzt am {time}.'
reminder: 'Hallo[ {name}]! Wir erinnern Sie an Ihren Termin für {service} am {time}. Antworten Sie hier, wenn Sie ihn ändern möchten.'
cancelled: 'Ihr Termin für {service} am {time} wurde abgesagt[, {name}].'
expired: 'Ihr Termin für {service} am {time} wurde abgesagt, weil die Zahlung nicht rechtzeitig einging[, {name}]. Falls Sie schon bezahlt haben, senden Sie bitte hier den Beleg.'

slot_past: 'Dieser Zeitpunkt ist leider schon vorbei.'
slot_too_soon: 'Wir brauchen leider etwas mehr Vorlauf.'
slot_too_far: 'Wir vergeben Termine höchstens ein Jahr im Voraus.'
slot_nonexistent: 'Diese Uhrzeit gibt es wegen der Zeitumstellung an dem Tag nicht.'
slot_closed: 'Zu dieser Zeit vergeben wir leider keine Termine.'
slot_taken: 'Dieser Termin ist leider schon vergeben.'
alternatives: "Die nächstgelegenen freien Termine:\n{times}"
no_alternatives: 'Um dieses Datum herum ist kein Termin frei.'

service_unavailable: 'Diese Leistung bieten wir leider nicht mehr an.'
too_many_bookings: 'Sie haben bereits mehrere Termine. Bitte nehmen Sie zuerst einen wahr oder sagen Sie einen ab.'
bookings_not_allowed: 'In diesem Chat können wir leider keine Termine vergeben.'
not_changeable: 'Diesen Termin kann ich nicht selbst ändern. Ich habe das Team um Hilfe gebeten.'
