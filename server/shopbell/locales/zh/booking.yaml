offer: "以下时间可以预约：\n{times}"
earliest_offer: "最近可预约的时间：\n{times}"
day_closed: '抱歉，那天不接受预约。'
no_free_times: '抱歉，那个时段没有空位。'
too_long: '抱歉，那个时间来不及做完。'
ask_slot: '哪个时间方便？也可以告诉我其他日期或时间。'
ask_single_slot: '这个时间可以吗，还是换一天？'

summary: '{service}：{time}（{duration}，{price}）。'
next_summary: '随后{time}是{service}（{duration}，{price}）。'
prepaid: '需要提前付款。'
ask_book: '要为您预约吗？'
also_confirmed: '{service}也已确认：{time}。'
ask_move: '要把{service}的预约从{time}改到{new_time}吗？'
ask_cancel: '要取消{time}的{service}预约吗？'
unchanged: '您的{service}预约仍是{time}。'
paid_cancellation: '团队会就付款事宜联系您。'
message_us: '请私信我们，我们为您安排时间。'

service: '{service}的价格是{price}，时长{duration}。'
free_service: '{service}免费，时长{duration}。'
free: '免费'
service_list: '我们的服务：'

hours: '营业时间：'
appointment_hours: '可预约的时间段：'
closed: '休息'
