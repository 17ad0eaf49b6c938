delivery_fee_line: 'Lieferung: {amount}'
total_line: 'Gesamt: {amount}'
address_line: 'Adresse: {address}'
note_line: 'Hinweis: {note}'

reserved: "Danke[, {name}]. Wir legen Bestellung #{number} für 24 Stunden zurück:\n{summary}"
forwarded: "Danke[, {name}]. Ich habe Bestellung #{number} an das Team weitergegeben, das sich wegen der Zahlung meldet:\n{summary}"
confirmed: "Danke[, {name}]! Ihre Zahlung ist eingegangen und Bestellung #{number} ist bestätigt:\n{summary}"
cancelled: 'Ihre Bestellung #{number} wurde storniert[, {name}].'
expired: 'Ihre Bestellung #{number} wurde storniert, weil sie nicht rechtzeitig bezahlt wurde[, {name}]. Falls Sie schon bezahlt haben, senden Sie bitte den Beleg hierher.'

status_draft: 'Bestellung #{number} ({items}) liegt beim Team, das sich wegen der Zahlung meldet.'
status_awaiting_payment: 'Für Bestellung #{number} ({items}) sind noch {total} offen. Bitte senden Sie den Beleg hierher.'
status_in_review: 'Wir prüfen den Beleg für Bestellung #{number} ({items}) und melden uns.'
status_paid: 'Bestellung #{number} ({items}) ist bezahlt und bestätigt.'
status_fulfilled: 'Bestellung #{number} ({items}) ist abgeschlossen.'
status_cancelled: 'Bestellung #{number} ({items}) wurde storniert.'

product_unavailable: 'Eines dieser Produkte ist leider nicht mehr erhältlich.'
sold_out: '{product} ist im Moment leider ausverkauft.'
insufficient_stock: 'Von {product} haben wir leider nur noch {count} Stück.'
mixed_currencies: 'Diese Preise haben verschiedene Währungen und passen leider nicht in eine Bestellung.'
delivery_unavailable: 'Diese Bestellung kann leider nur abgeholt werden.'
total_changed: 'Ein Preis hat sich gerade geändert. Bitte prüfen Sie Ihre Bestellung noch einmal.'
too_many_unpaid: 'Sie haben bereits {count} unbezahlte Bestellungen. Bitte bezahlen oder stornieren Sie zuerst eine.'
orders_not_allowed: 'In diesem Chat können wir leider keine Bestellungen annehmen.'
not_cancellable: 'Diese Bestellung kann ich nicht selbst stornieren, daher habe ich das Team um Hilfe gebeten.'
