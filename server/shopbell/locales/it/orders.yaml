delivery_fee_line: 'Consegna: {amount}'
total_line: 'Totale: {amount}'
address_line: 'Indirizzo: {address}'
note_line: 'Nota: {note}'

reserved: "Grazie[, {name}]. Teniamo da parte l’ordine #{number} per 24 ore:\n{summary}"
forwarded: "Grazie[, {name}]. Ho passato l’ordine #{number} al team, che scriverà qui per il pagamento:\n{summary}"
confirmed: "Grazie[, {name}]! Il pagamento è arrivato e l’ordine #{number} è confermato:\n{summary}"
cancelled: 'L’ordine #{number} è stato annullato[, {name}].'
expired: 'L’ordine #{number} è stato annullato perché non è stato pagato in tempo[, {name}]. Se il pagamento è già stato fatto, basta inviare qui la ricevuta.'

status_draft: 'L’ordine #{number} ({items}) è in mano al team, che scriverà qui per il pagamento.'
status_awaiting_payment: 'L’ordine #{number} ({items}) è in attesa del pagamento di {total}. Aspettiamo qui la ricevuta.'
status_in_review: 'Stiamo controllando la ricevuta dell’ordine #{number} ({items}) e risponderemo qui.'
status_paid: 'L’ordine #{number} ({items}) è pagato e confermato.'
status_fulfilled: 'L’ordine #{number} ({items}) è completato.'
status_cancelled: 'L’ordine #{number} ({items}) è stato annullato.'

product_unavailable: 'Purtroppo uno di questi prodotti non è più disponibile.'
sold_out: 'Purtroppo {product} non è disponibile al momento.'
insufficient_stock: 'Purtroppo di {product} ne abbiamo solo {count}.'
mixed_currencies: 'Purtroppo questi prezzi sono in valute diverse e non possono stare nello stesso ordine.'
delivery_unavailable: 'Purtroppo per questo ordine è previsto solo il ritiro.'
total_changed: 'Un prezzo è appena cambiato, quindi l’ordine va ricontrollato.'
too_many_unpaid: 'Ci sono già {count} ordini da pagare. Prima occorre pagarne o annullarne uno.'
orders_not_allowed: 'Purtroppo non possiamo prendere ordini in questa chat.'
not_cancellable: 'Non posso annullare io questo ordine, quindi ho chiesto aiuto al team.'
