request: "Untuk membayar {amount}:\n{instructions}\n\nSetelah membayar, silakan kirim foto atau PDF bukti pembayarannya di sini."
receipt_received: 'Terima kasih[, {name}]! Buktinya sudah masuk. Kami periksa dulu, lalu kami kabari.'
receipt_rejected: 'Maaf[, {name}], kami tidak menemukan pembayaran {amount} yang cocok dengan bukti itu. Bisa diperiksa dan dikirim ulang?'
late_receipt_received: 'Terima kasih[, {name}]. Ini masuk setelah pembatalan, jadi kami periksa dulu, lalu kami kabari.'
late_receipt_rejected: 'Maaf[, {name}], kami tidak menemukan pembayaran {amount}, jadi pembatalan tetap berlaku. Hubungi kami jika ada kekeliruan.'
