delivery_fee_line: '配送费：{amount}'
total_line: '合计：{amount}'
address_line: '地址：{address}'
note_line: '备注：{note}'

reserved: "[{name}，]谢谢。订单 #{number} 将为您保留24小时：\n{summary}"
forwarded: "[{name}，]谢谢。订单 #{number} 已转给工作人员，他们会联系您付款：\n{summary}"
confirmed: "[{name}，]谢谢！款项已收到，订单 #{number} 已确认：\n{summary}"
cancelled: '[{name}，]您的订单 #{number} 已取消。'
expired: '[{name}，]您的订单 #{number} 因未按时付款已取消。如果您已付款，请把凭证发到这里。'

status_draft: '订单 #{number}（{items}）已转给工作人员，他们会联系您付款。'
status_awaiting_payment: '订单 #{number}（{items}）待付款{total}。请把付款凭证发到这里。'
status_in_review: '我们正在核对订单 #{number}（{items}）的付款凭证，之后会通知您。'
status_paid: '订单 #{number}（{items}）已付款并确认。'
status_fulfilled: '订单 #{number}（{items}）已完成。'
status_cancelled: '订单 #{number}（{items}）已取消。'

product_unavailable: '抱歉，其中一件商品已下架。'
sold_out: '抱歉，{product}目前已售罄。'
insufficient_stock: '抱歉，{product}只剩{count}件。'
mixed_currencies: '抱歉，这些价格的币种不同，不能放在同一个订单里。'
delivery_unavailable: '抱歉，这个订单只能自取。'
total_changed: '价格刚刚有变动，请再核对一下订单。'
too_many_unpaid: '您已有{count}个未付款订单，请先支付或取消其中一个。'
orders_not_allowed: '抱歉，我们无法在这个对话中接单。'
not_cancellable: '我无法直接取消这个订单，已请工作人员协助。'
