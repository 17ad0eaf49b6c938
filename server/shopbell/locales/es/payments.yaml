request:
  friendly: "Para pagar {amount}:\n{instructions}\n\nCuando hayas pagado, envía aquí una foto o un PDF del comprobante."
  formal: "Para pagar {amount}:\n{instructions}\n\nCuando haya pagado, envíe aquí una foto o un PDF del comprobante."
receipt_received:
  friendly: '¡Gracias[, {name}]! Ya tenemos tu comprobante. Lo revisamos y te avisamos.'
  formal: 'Gracias[, {name}]. Tenemos su comprobante y le escribiremos cuando lo hayamos revisado.'
receipt_rejected:
  friendly: 'Lo siento[, {name}], no pudimos verificar un pago de {amount} con ese comprobante. ¿Puedes revisarlo y enviarlo de nuevo?'
  formal: 'Lo sentimos[, {name}], no pudimos verificar un pago de {amount} con ese comprobante. ¿Podría revisarlo y enviarlo de nuevo?'
late_receipt_received: 'Gracias[, {name}]. Esto llegó después de la cancelación, así que lo revisaremos y responderemos por aquí.'
late_receipt_rejected: 'Lo siento[, {name}], no pudimos verificar un pago de {amount}, así que la cancelación se mantiene. Si hay algún error, podemos verlo por aquí.'
