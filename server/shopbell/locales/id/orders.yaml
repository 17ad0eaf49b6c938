delivery_fee_line: 'Ongkos kirim: {amount}'
total_line: 'Total: {amount}'
address_line: 'Alamat: {address}'
note_line: 'Catatan: {note}'

reserved: "Terima kasih[, {name}]. Pesanan #{number} kami simpan selama 24 jam:\n{summary}"
forwarded: "Terima kasih[, {name}]. Pesanan #{number} sudah saya teruskan ke tim, yang akan menghubungi Anda soal pembayaran:\n{summary}"
confirmed: "Terima kasih[, {name}]! Pembayaran sudah kami terima dan pesanan #{number} sudah dikonfirmasi:\n{summary}"
cancelled: 'Pesanan #{number} sudah dibatalkan[, {name}].'
expired: 'Pesanan #{number} dibatalkan karena tidak dibayar tepat waktu[, {name}]. Jika sudah membayar, silakan kirim buktinya di sini.'

status_draft: 'Pesanan #{number} ({items}) ada di tim kami, yang akan menghubungi Anda soal pembayaran.'
status_awaiting_payment: 'Pesanan #{number} ({items}) menunggu pembayaran {total}. Silakan kirim buktinya di sini.'
status_in_review: 'Kami sedang memeriksa bukti pembayaran pesanan #{number} ({items}) dan akan mengabari Anda.'
status_paid: 'Pesanan #{number} ({items}) sudah dibayar dan dikonfirmasi.'
status_fulfilled: 'Pesanan #{number} ({items}) sudah selesai.'
status_cancelled: 'Pesanan #{number} ({items}) sudah dibatalkan.'

product_unavailable: 'Maaf, salah satu produk itu sudah tidak tersedia.'
sold_out: 'Maaf, {product} sedang habis.'
insufficient_stock: 'Maaf, {product} hanya tersedia {count}.'
mixed_currencies: 'Maaf, harganya dalam mata uang yang berbeda, jadi tidak bisa digabung dalam satu pesanan.'
delivery_unavailable: 'Maaf, pesanan ini hanya bisa diambil sendiri.'
total_changed: 'Ada harga yang baru saja berubah. Silakan periksa lagi pesanan Anda.'
too_many_unpaid: 'Anda masih punya {count} pesanan yang belum dibayar. Silakan bayar atau batalkan salah satunya dulu.'
orders_not_allowed: 'Maaf, kami tidak bisa menerima pesanan di obrolan ini.'
not_cancellable: 'Saya tidak bisa membatalkan pesanan itu sendiri, jadi saya sudah meminta bantuan tim.'
