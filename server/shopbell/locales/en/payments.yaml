request: "To pay {amount}:\n{instructions}\n\nOnce you've paid, please send a photo or PDF of the receipt here."
receipt_received:
  friendly: "Thanks[, {name}]! We've got your receipt. We'll check it and let you know."
  formal: 'Thank you[, {name}]. We have your receipt and will write once we have checked it.'
  brief: "Got your receipt[, {name}]. We'll check it."
receipt_rejected: "Sorry[, {name}], we couldn't match that receipt to a payment of {amount}. Could you check it and send the receipt again?"
late_receipt_received: "Thanks[, {name}]. This arrived after the cancellation, so we'll check it and get back to you."
late_receipt_rejected: "Sorry[, {name}], we couldn't match that to a payment of {amount}, so the cancellation stands. Write to us if that doesn't look right."
