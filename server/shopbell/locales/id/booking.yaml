offer: "Jadwal yang masih kosong:\n{times}"
earliest_offer: "Jadwal kosong terdekat:\n{times}"
day_closed: 'Maaf, kami tidak menerima janji pada hari itu.'
no_free_times: 'Maaf, tidak ada jadwal kosong pada waktu itu.'
too_long: 'Maaf, waktunya tidak cukup pada jam itu.'
ask_slot: 'Mana yang cocok? Boleh juga sebutkan hari atau jam lain.'
ask_single_slot: 'Apakah cocok, atau mau hari lain?'

summary: '{service} pada {time} ({duration}, {price}).'
next_summary: 'Lalu {service} pukul {time} ({duration}, {price}).'
prepaid: 'Pembayaran di muka.'
ask_book: 'Mau saya pesankan?'
also_confirmed: '{service} juga sudah dikonfirmasi: {time}.'
ask_move: 'Pindahkan janji {service} dari {time} ke {new_time}?'
ask_cancel: 'Batalkan janji {service} pada {time}?'
unchanged: 'Janji {service} tetap pada {time}.'
paid_cancellation: 'Tim kami akan menghubungi Anda soal pembayaran.'
message_us: 'Kirim pesan pribadi, nanti kami carikan jadwal.'

service: '{service} harganya {price}, lamanya {duration}.'
free_service: '{service} gratis, lamanya {duration}.'
free: 'gratis'
service_list: 'Layanan kami:'

hours: 'Jam buka kami:'
appointment_hours: 'Kami menerima janji pada jam berikut:'
closed: 'tutup'
