offer: "هذه المواعيد متاحة:\n{times}"
earliest_offer: "أقرب المواعيد المتاحة:\n{times}"
day_closed: 'عذرًا، لا نستقبل مواعيد في ذلك اليوم.'
no_free_times: 'عذرًا، لا توجد مواعيد متاحة في ذلك الوقت.'
too_long: 'عذرًا، لا يتوفر وقت كافٍ لذلك في هذا الموعد.'
ask_slot: 'أيها يناسبك؟ يمكنك أيضًا اقتراح يوم أو وقت آخر.'
ask_single_slot: 'هل يناسبك، أم نبحث في يوم آخر؟'

summary: '{service}: {time} ({duration}، {price}).'
next_summary: 'ثم {service} الساعة {time} ({duration}، {price}).'
prepaid: 'الدفع مقدمًا.'
ask_book: 'هل أحجز الموعد؟'
also_confirmed: 'تم أيضًا تأكيد {service}: {time}.'
ask_move: 'هل أنقل موعد {service} من {time} إلى {new_time}؟'
ask_cancel: 'هل ألغي موعد {service} في {time}؟'
unchanged: 'موعد {service} باقٍ في {time}.'
paid_cancellation: 'سيراسلك الفريق بشأن الدفع.'
message_us: 'راسلنا على الخاص لنجد لك موعدًا.'

service: 'سعر {service} هو {price} والمدة {duration}.'
free_service: '{service} مجانًا والمدة {duration}.'
free: 'مجانًا'
service_list: 'هذه خدماتنا:'

hours: 'ساعات العمل:'
appointment_hours: 'نستقبل المواعيد في هذه الأوقات:'
closed: 'مغلق'
