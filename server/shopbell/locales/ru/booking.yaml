offer: "Есть свободное время:\n{times}"
earliest_offer: "Ближайшее свободное время:\n{times}"
day_closed: 'К сожалению, в этот день записи нет.'
no_free_times: 'К сожалению, на это время ничего свободного нет.'
too_long: 'К сожалению, в это время мы не успеем закончить.'
ask_slot: 'Какое вам подходит? Можно назвать и другой день или час.'
ask_single_slot: 'Подходит или посмотрим другой день?'

summary: '{service}: {time} ({duration}, {price}).'
next_summary: 'Затем {service} в {time} ({duration}, {price}).'
prepaid: 'Нужна предоплата.'
ask_book: 'Записать вас?'
also_confirmed: 'Также подтверждено: {service}, {time}.'
ask_move: 'Перенести запись «{service}» ({time})? Новое время: {new_time}.'
ask_cancel: 'Отменить запись «{service}» ({time})?'
unchanged: 'Запись «{service}» остаётся в силе: {time}.'
paid_cancellation: 'Команда напишет вам по поводу оплаты.'
message_us: 'Напишите нам в личные сообщения, и мы подберём время.'

service: '{service}: цена {price}, длительность {duration}.'
free_service: '{service}: бесплатно, длительность {duration}.'
free: 'бесплатно'
service_list: 'Наши услуги:'

hours: 'Часы работы:'
appointment_hours: 'Принимаем по записи в эти часы:'
closed: 'закрыто'
