delivery_fee_line: 'Доставка: {amount}'
total_line: 'Итого: {amount}'
address_line: 'Адрес: {address}'
note_line: 'Примечание: {note}'

reserved: "Спасибо[, {name}]. Мы отложили заказ #{number} на 24 часа:\n{summary}"
forwarded: "Спасибо[, {name}]. Заказ #{number} передан команде, вам напишут насчёт оплаты:\n{summary}"
confirmed: "Спасибо[, {name}]! Оплата получена, заказ #{number} подтверждён:\n{summary}"
cancelled: 'Ваш заказ #{number} отменён[, {name}].'
expired: 'Ваш заказ #{number} отменён, так как не был оплачен вовремя[, {name}]. Если вы уже оплатили, пришлите сюда чек.'

status_draft: 'Заказ #{number} ({items}) передан команде, вам напишут насчёт оплаты.'
status_awaiting_payment: 'Заказ #{number} ({items}) ожидает оплаты: {total}. Пожалуйста, пришлите сюда чек.'
status_in_review: 'Мы проверяем чек по заказу #{number} ({items}) и напишем вам.'
status_paid: 'Заказ #{number} ({items}) оплачен и подтверждён.'
status_fulfilled: 'Заказ #{number} ({items}) выполнен.'
status_cancelled: 'Заказ #{number} ({items}) отменён.'

product_unavailable: 'К сожалению, одного из этих товаров больше нет в продаже.'
sold_out: 'К сожалению, товара «{product}» сейчас нет в наличии.'
insufficient_stock: 'К сожалению, товара «{product}» осталось только {count} шт.'
mixed_currencies: 'К сожалению, эти цены указаны в разных валютах, поэтому их нельзя объединить в один заказ.'
delivery_unavailable: 'К сожалению, для этого заказа возможен только самовывоз.'
total_changed: 'Цена только что изменилась. Пожалуйста, проверьте заказ ещё раз.'
too_many_unpaid: 'У вас уже есть неоплаченные заказы: {count}. Сначала оплатите или отмените один из них.'
orders_not_allowed: 'К сожалению, в этом чате мы не принимаем заказы.'
not_cancellable: 'Я не могу сам отменить этот заказ, поэтому попросил команду помочь.'
