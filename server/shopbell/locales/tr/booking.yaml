offer: "Boş saatlerimiz:\n{times}"
earliest_offer: "En yakın boş saatler:\n{times}"
day_closed: 'Maalesef o gün randevu vermiyoruz.'
no_free_times: 'Maalesef o saatlerde boş yerimiz yok.'
too_long: 'Üzgünüm, o saatte yeterli süre kalmıyor.'
ask_slot: 'Hangisi size uyar? Başka bir gün veya saat de söyleyebilirsiniz.'
ask_single_slot: 'Uygun mu, yoksa başka bir güne mi bakalım?'

summary: '{service}: {time} ({duration}, {price}).'
next_summary: 'Ardından {service}, saat {time} ({duration}, {price}).'
prepaid: 'Ödeme önceden alınır.'
ask_book: 'Randevuyu oluşturayım mı?'
also_confirmed: 'Şu randevu da onaylandı: {service}, {time}.'
ask_move: '{service} randevunuzu {time} yerine {new_time} olarak değiştireyim mi?'
ask_cancel: '{service} randevunuzu ({time}) iptal edeyim mi?'
unchanged: '{service} randevunuz değişmedi: {time}.'
paid_cancellation: 'Ekibimiz ödemeniz hakkında size yazacak.'
message_us: 'Bize özel mesaj gönderin, uygun bir saat bulalım.'

service: '{service} ücreti {price}, süresi {duration}.'
free_service: '{service} ücretsizdir, süresi {duration}.'
free: 'ücretsiz'
service_list: 'Hizmetlerimiz:'

hours: 'Çalışma saatlerimiz:'
appointment_hours: 'Randevu saatlerimiz:'
closed: 'kapalı'
