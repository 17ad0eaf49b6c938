confirmation_claims: >-
  dikonfirmasi, terkonfirmasi, sudah kami konfirmasi, telah kami konfirmasi, sudah dipesan, telah
  dipesan, sudah dibooking, sudah dijadwalkan, telah dijadwalkan, pembayaran diterima, pembayaran
  sudah diterima, pembayaran telah diterima, pembayaran anda sudah diterima, pembayaran anda telah
  diterima, pembayaran berhasil, pesanan berhasil
qualifiers: belum, tidak, bukan, akan, bisa, dapat, perlu, harus
conditions: setelah, jika, kalau, begitu, apabila, sebelum, hanya
person_claims: saya manusia, saya orang asli, saya bukan bot, saya bukan robot
staff: tim, rekan, staf, admin, petugas, seseorang, pemilik, cs
handoff_verbs: >-
  akan membalas, akan menghubungi, akan membantu, akan menjawab, akan segera, akan mengecek,
  teruskan, meneruskan, diteruskan, sampaikan, hubungkan, menghubungkan, tanyakan
uncertainty: >-
  tidak tahu, kurang tahu, tidak yakin, belum yakin, tidak punya informasi, tidak memiliki
  informasi, belum bisa memastikan, tidak bisa memastikan
discount_words: diskon*, potongan harga, kupon, kode promo, setengah harga, gratis
currencies: rp, rupiah, ribu, rb, juta, dolar, ringgit, rm
percent_words: persen
price_words: harga, harganya, seharga, biayanya, totalnya
quantities: >-
  dua, tiga, empat, lima, enam, tujuh, delapan, sembilan, sepuluh, sebelas, lusin selusin
discount_claims: >-
  beri diskon, berikan diskon, kasih diskon, diskon khusus, gunakan kode, setengah harga, gratis
transactions: >-
  pesanan anda, pesananmu, pesanan kakak, pembayaran anda, pembayaranmu, pembayaran kakak,
  reservasi anda, jadwal anda
completion_words: >-
  berhasil, sudah diterima, telah diterima, sudah kami terima, telah kami terima, tercatat, lunas,
  disetujui
large_numbers: belas, puluh, ratus, seratus, seribu
