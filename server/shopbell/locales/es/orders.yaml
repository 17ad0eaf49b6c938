delivery_fee_line: 'Envío: {amount}'
total_line: 'Total: {amount}'
address_line: 'Dirección: {address}'
note_line: 'Nota: {note}'

reserved: "Gracias[, {name}]. Apartamos el pedido #{number} durante 24 horas:\n{summary}"
forwarded: "Gracias[, {name}]. Pasé el pedido #{number} al equipo, que escribirá por aquí para acordar el pago:\n{summary}"
confirmed:
  friendly: "¡Gracias[, {name}]! Recibimos tu pago y el pedido #{number} está confirmado:\n{summary}"
  formal: "Gracias[, {name}]. Hemos recibido su pago y el pedido #{number} está confirmado:\n{summary}"
cancelled: 'El pedido #{number} ha sido cancelado[, {name}].'
expired:
  friendly: 'El pedido #{number} se canceló porque el pago no llegó a tiempo[, {name}]. Si ya pagaste, envía aquí el comprobante.'
  formal: 'El pedido #{number} se canceló porque el pago no llegó a tiempo[, {name}]. Si ya pagó, envíe aquí el comprobante.'

status_draft: 'El pedido #{number} ({items}) está con el equipo, que escribirá por aquí para acordar el pago.'
status_awaiting_payment: 'El pedido #{number} ({items}) tiene un pago pendiente de {total}. Esperamos el comprobante por aquí.'
status_in_review: 'Estamos revisando el comprobante del pedido #{number} ({items}) y avisaremos por aquí.'
status_paid: 'El pedido #{number} ({items}) está pagado y confirmado.'
status_fulfilled: 'El pedido #{number} ({items}) está completado.'
status_cancelled: 'El pedido #{number} ({items}) fue cancelado.'

product_unavailable: 'Lo siento, uno de esos productos ya no está disponible.'
sold_out: 'Lo siento, {product} se agotó y no está disponible por ahora.'
insufficient_stock: 'Lo siento, de {product} solo tenemos {count}.'
mixed_currencies: 'Lo siento, esos precios están en monedas distintas y no pueden ir en un mismo pedido.'
delivery_unavailable: 'Lo siento, este pedido es solo para recoger.'
total_changed: 'Un precio acaba de cambiar, así que hay que revisar el pedido de nuevo.'
too_many_unpaid:
  friendly: 'Ya tienes {count} pedidos sin pagar. Paga o cancela uno primero, por favor.'
  formal: 'Ya tiene {count} pedidos sin pagar. Pague o cancele uno primero, por favor.'
orders_not_allowed: 'Lo siento, no podemos tomar pedidos en este chat.'
not_cancellable: 'No puedo cancelar ese pedido por mi cuenta, así que pedí ayuda al equipo.'
