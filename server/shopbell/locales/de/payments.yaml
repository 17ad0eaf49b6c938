request: "So zahlen Sie {amount}:\n{instructions}\n\nBitte senden Sie danach ein Foto oder PDF des Belegs hierher."
receipt_received: 'Danke[, {name}]! Ihr Beleg ist da. Wir prüfen ihn und melden uns.'
receipt_rejected: 'Leider konnten wir dem Beleg keine Zahlung über {amount} zuordnen[, {name}]. Können Sie ihn prüfen und noch einmal senden?'
late_receipt_received: 'Danke[, {name}]. Das kam nach der Stornierung an. Wir prüfen es und melden uns.'
late_receipt_rejected: 'Leider konnten wir keine Zahlung über {amount} finden[, {name}], daher bleibt es bei der Stornierung. Schreiben Sie uns, falls das nicht stimmt.'
