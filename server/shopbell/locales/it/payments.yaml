request: "Per pagare {amount}:\n{instructions}\n\nDopo il pagamento, basta inviare qui una foto o un PDF della ricevuta."
receipt_received: 'Grazie[, {name}]! La ricevuta è arrivata. La controlliamo e rispondiamo qui.'
receipt_rejected: 'Ci dispiace[, {name}], con questa ricevuta non troviamo un pagamento di {amount}. È possibile controllarla e inviarla di nuovo?'
late_receipt_received: 'Grazie[, {name}]. È arrivata dopo l’annullamento, quindi la controlliamo e rispondiamo qui.'
late_receipt_rejected: 'Ci dispiace[, {name}], non troviamo un pagamento di {amount}, quindi l’annullamento resta valido. In caso di errore, basta scriverci.'
