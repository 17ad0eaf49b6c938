date_time: '{date}, saat {time}'

confirmed:
  friendly: 'Teşekkürler[ {name}]! {service} randevunuz onaylandı: {time}.'
  formal: 'Teşekkür ederiz[ {name}]. {service} randevunuz onaylanmıştır: {time}.'
  brief: 'Onaylandı[ {name}]: {service}, {time}.'
reserved: '[{name}, ]{service} için şu saati size ayırdık: {time}. Ödemenizi kontrol ettikten sonra onaylayacağız. Ödeme, rezervasyondan sonraki 24 saat içinde ve randevudan önce yapılmalıdır.'
forwarded: '[{name}, ]{service} için şu saati size ayırdık: {time}. Ekibimiz ödeme için size yazacak.'
rescheduled: '[{name}, ]{service} randevunuzun saati değişti. Yeni saat: {time}.'
reminder: 'Merhaba[ {name}]! {service} randevunuzu hatırlatırız: {time}. Değişiklik için buradan yazabilirsiniz.'
cancelled: '[{name}, ]{service} randevunuz ({time}) iptal edildi.'
expired: '[{name}, ]{service} randevunuz ({time}) ödeme zamanında yapılmadığı için iptal edildi. Ödeme yaptıysanız lütfen dekontu buraya gönderin.'

slot_past: 'Maalesef bu saat geçti.'
slot_too_soon: 'Maalesef randevunun biraz daha önceden alınması gerekiyor.'
slot_too_far: 'En fazla bir yıl sonrası için randevu veriyoruz.'
slot_nonexistent: 'O gün saatler ileri alındığı için böyle bir saat yok.'
slot_closed: 'Maalesef bu saatte randevu vermiyoruz.'
slot_taken: 'Maalesef bu saat dolu.'
alternatives: "En yakın boş saatler:\n{times}"
no_alternatives: 'Bu tarihe yakın boş saat yok.'

service_unavailable: 'Maalesef bu hizmeti artık sunmuyoruz.'
too_many_bookings: 'Zaten birkaç randevunuz var. Yenisini almadan önce lütfen birine katılın veya birini iptal edin.'
bookings_not_allowed: 'Maalesef bu sohbetten randevu veremiyoruz.'
not_changeable: 'Bu randevuyu ben değiştiremiyorum, bu yüzden ekipten yardım istedim.'
