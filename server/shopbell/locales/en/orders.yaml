delivery_fee_line: 'Delivery: {amount}'
total_line: 'Total: {amount}'
address_line: 'Address: {address}'
note_line: 'Note: {note}'

reserved: "Thank you[, {name}]. We're holding order #{number} for 24 hours:\n{summary}"
forwarded: "Thank you[, {name}]. I've passed order #{number} to the team, who will write to you about payment:\n{summary}"
confirmed:
  friendly: "Thank you[, {name}]! Your payment arrived and order #{number} is confirmed:\n{summary}"
  formal: "Thank you[, {name}]. We have received your payment, and order #{number} is confirmed:\n{summary}"
  brief: "Order #{number} is confirmed[, {name}]:\n{summary}"
cancelled: 'Your order #{number} has been cancelled[, {name}].'
expired: "Your order #{number} was cancelled because it wasn't paid in time[, {name}]. If you've already paid, please send the receipt here."

status_draft: 'Order #{number} ({items}) is with the team, who will write to you about payment.'
status_awaiting_payment: 'Order #{number} ({items}) is waiting for your payment of {total}. Please send the receipt here.'
status_in_review: "We're checking your receipt for order #{number} ({items}) and will let you know."
status_paid: 'Order #{number} ({items}) is paid and confirmed.'
status_fulfilled: 'Order #{number} ({items}) is complete.'
status_cancelled: 'Order #{number} ({items}) was cancelled.'

product_unavailable: 'Sorry, one of those products is no longer available.'
sold_out: 'Sorry, {product} is sold out and unavailable right now.'
insufficient_stock: 'Sorry, we only have {count} of {product} available.'
mixed_currencies: "Sorry, those are priced in different currencies, so they can't go in one order."
delivery_unavailable: 'Sorry, this order is for pickup only.'
total_changed: 'A price has just changed, so please check your order again.'
too_many_unpaid: 'You already have {count} unpaid orders. Please pay or cancel one first.'
orders_not_allowed: "Sorry, we can't take orders in this chat."
not_cancellable: "I can't cancel that order myself, so I've asked the team to help."
