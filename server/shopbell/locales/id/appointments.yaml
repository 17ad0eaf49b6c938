date_time: '{date} pukul {time}'

confirmed:
  friendly: 'Terima kasih[, {name}]! Janji temu {service} Anda sudah dikonfirmasi untuk {time}.'
  formal: 'Terima kasih[, {name}]. Janji temu {service} Anda telah dikonfirmasi untuk {time}.'
  brief: 'Dikonfirmasi[, {name}]: {service}, {time}.'
reserved: 'Kami menyimpan jadwal {time} untuk {service} Anda[, {name}]. Kami akan mengonfirmasinya setelah memeriksa pembayaran, paling lambat 24 jam setelah pemesanan dan sebelum jadwal dimulai.'
forwarded: 'Kami menyimpan jadwal {time} untuk {service} Anda[, {name}]. Tim kami akan menghubungi Anda soal pembayaran.'
rescheduled: 'Janji temu {service} Anda dipindahkan ke {time}[, {name}].'
reminder: 'Halo[, {name}]! Ini pengingat janji temu {service} Anda pada {time}. Balas di sini jika perlu mengubahnya.'
cancelled: 'Janji temu {service} Anda pada {time} telah dibatalkan[, {name}].'
expired: 'Janji temu {service} Anda pada {time} dibatalkan karena belum dibayar tepat waktu[, {name}]. Jika sudah membayar, silakan kirim buktinya di sini.'

slot_past: 'Maaf, waktu itu sudah lewat.'
slot_too_soon: 'Maaf, pemesanan perlu dilakukan sedikit lebih awal.'
slot_too_far: 'Maaf, kami menerima pemesanan hingga satu tahun ke depan.'
slot_nonexistent: 'Waktu itu tidak ada karena jam dimajukan pada hari tersebut.'
slot_closed: 'Maaf, kami tidak menerima janji temu pada waktu itu.'
slot_taken: 'Maaf, waktu itu sudah terisi.'
alternatives: "Jadwal kosong terdekat:\n{times}"
no_alternatives: 'Tidak ada jadwal kosong di sekitar tanggal itu.'

service_unavailable: 'Maaf, layanan itu sudah tidak tersedia.'
too_many_bookings: 'Anda sudah punya beberapa janji temu. Silakan hadiri atau batalkan salah satunya sebelum memesan lagi.'
bookings_not_allowed: 'Maaf, kami tidak bisa menerima pemesanan di chat ini.'
not_changeable: 'Saya tidak bisa mengubah janji temu itu, jadi saya sudah meminta bantuan tim.'
