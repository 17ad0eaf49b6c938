default: 'Halo[ {name}]! Ada lagi yang bisa saya bantu? Balas STOP jika tidak ingin menerima pesan lanjutan.'
opt_out_reply: 'Baik[, {name}]. Kami tidak akan mengirim pesan lanjutan lagi. Hubungi kami kapan saja.'
opt_out_phrases:
  - berhenti
  - setop
  - berhenti langganan
  - jangan kirim pesan lagi
  - jangan chat lagi
