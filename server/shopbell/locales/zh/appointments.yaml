date_time: '{date} {time}'

confirmed:
  friendly: '[{name}，]谢谢！您的{service}预约已确认：{time}。'
  formal: '[{name}，]感谢您。您的{service}预约已确认：{time}。'
  brief: '[{name}，]已确认：{service}，{time}。'
reserved: '[{name}，]我们已为您保留{service}的时段：{time}。核实付款后我们会确认预约，请在预约后24小时内且在开始前付款。'
forwarded: '[{name}，]我们已为您保留{service}的时段：{time}。工作人员会就付款事宜联系您。'
rescheduled: '[{name}，]您的{service}预约已改至{time}。'
reminder: '[{name}，]您好！提醒您预约了{service}：{time}。如需更改，请直接回复。'
cancelled: '[{name}，]您的{service}预约（{time}）已取消。'
expired: '[{name}，]您的{service}预约（{time}）因未按时付款已取消。如已付款，请在这里发送付款凭证。'

slot_past: '抱歉，这个时间已经过了。'
slot_too_soon: '抱歉，需要再提前一些预约。'
slot_too_far: '抱歉，最多只能提前一年预约。'
slot_nonexistent: '当天时钟会拨快，所以没有这个时间。'
slot_closed: '抱歉，这个时间不接受预约。'
slot_taken: '抱歉，这个时间已被预约。'
alternatives: "最近的可预约时间：\n{times}"
no_alternatives: '该日期前后没有可预约的时间。'

service_unavailable: '抱歉，这项服务已不再提供。'
too_many_bookings: '您已有多个预约，请先完成或取消其中一个再预约。'
bookings_not_allowed: '抱歉，此对话不支持预约。'
not_changeable: '我无法更改这个预约，已请工作人员协助。'
