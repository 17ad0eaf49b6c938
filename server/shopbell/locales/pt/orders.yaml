delivery_fee_line: 'Entrega: {amount}'
total_line: 'Total: {amount}'
address_line: 'Endereço: {address}'
note_line: 'Observação: {note}'

reserved: "Agradecemos[, {name}]. Vamos guardar o pedido #{number} por 24 horas:\n{summary}"
forwarded: "Agradecemos[, {name}]. Passei o pedido #{number} para a equipe, que vai falar com você sobre o pagamento:\n{summary}"
confirmed: "Agradecemos[, {name}]! Recebemos seu pagamento e o pedido #{number} está confirmado:\n{summary}"
cancelled: 'Seu pedido #{number} foi cancelado[, {name}].'
expired: 'Seu pedido #{number} foi cancelado porque o pagamento não chegou a tempo[, {name}]. Se você já pagou, envie o comprovante aqui.'

status_draft: 'O pedido #{number} ({items}) está com a equipe, que vai falar com você sobre o pagamento.'
status_awaiting_payment: 'O pedido #{number} ({items}) aguarda seu pagamento de {total}. Envie o comprovante aqui, por favor.'
status_in_review: 'Estamos conferindo o comprovante do pedido #{number} ({items}) e avisamos você.'
status_paid: 'O pedido #{number} ({items}) está pago e confirmado.'
status_fulfilled: 'O pedido #{number} ({items}) foi concluído.'
status_cancelled: 'O pedido #{number} ({items}) foi cancelado.'

product_unavailable: 'Desculpe, um desses produtos não está mais disponível.'
sold_out: 'Desculpe, {product} esgotou e está indisponível no momento.'
insufficient_stock: 'Desculpe, de {product} só temos {count}.'
mixed_currencies: 'Desculpe, esses preços estão em moedas diferentes e não podem entrar no mesmo pedido.'
delivery_unavailable: 'Desculpe, este pedido é só para retirada.'
total_changed: 'Um preço acabou de mudar. Confira seu pedido de novo, por favor.'
too_many_unpaid: 'Você já tem {count} pedidos sem pagamento. Pague ou cancele um primeiro, por favor.'
orders_not_allowed: 'Desculpe, não podemos receber pedidos nesta conversa.'
not_cancellable: 'Não consigo cancelar esse pedido por conta própria, então pedi ajuda à equipe.'
