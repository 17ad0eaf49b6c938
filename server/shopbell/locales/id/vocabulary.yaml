conjunctions: dan juga atau tapi terus
stop_words: >-
  ada adalah aja akan akankah aku anda apa apakah bagaimana banyak bawa begitu belum berapa besok
  bisa bisakah boleh bu buat bukan dalam dari deh dengan di dia dong dua gak gan ga hari harus ia
  ingin ini itu jadi jangan kah kak kakak kalau kalian kalo kami kamu kapan kau ke kita kok lagi
  lebih mana mas masih mau mbak mereka min minta mohon nggak nih nya oleh pada pak pakai pake perlu
  punya saat saja sama sampai sana sangat satu saya sebuah sedang sekarang semua seperti siapa sih
  sini sis sudah tahu tak tanya telah tentang tidak tiga tolong udah untuk ya yang yg
common_words: >-
  agak air antara atas bagus bahwa banget baru beberapa benar berada besar biasa bulan cari coba
  cukup cuma dapat datang dekat depan dulu empat hal hanya hingga ingat jalan jam jika karena kecil
  kemarin kembali kerja lain lalu lama lihat lima makan malam masalah melihat memang membuat
  memiliki mengapa menit menjadi minggu mungkin nama nanti orang paling pergi pernah pukul rumah
  salah sebelum sedikit sekali selalu selamat sendiri seorang sesuatu setelah setiap siang silakan
  sore suka tadi tahun tanpa teman tempat terlalu tetapi uang waktu senin selasa rabu kamis jumat
  sabtu
attribute_words: ukuran warna model
intents:
  greeting: >-
    halo, hai, hallo, permisi, selamat pagi, selamat siang, selamat sore, selamat malam, pagi,
    assalamualaikum, apa kabar, bantu*
  introduction: nama saya
  thanks: terima kasih, terimakasih, makasih, trims, makasi
  praise: enak, enak banget, mantap, keren, suka banget, bagus banget
  goodbye: sampai jumpa, dadah, selamat tinggal, itu saja, itu aja
  acknowledgement: ok, oke, baik, baiklah, sip, siap, paham, tidak, tidak jadi
  affirmation: iya, tentu, betul
  negation: tidak, gak, nggak, bukan, kurang
  condition: bagaimana jika, gimana kalau, jika
  question: >-
    apa, apakah, kapan, bagaimana, gimana, kenapa, bisa, boleh, berapa lama, berapa hari, jam berapa
  identity: bot, robot, chatbot, kamu siapa, ini siapa, kamu manusia, ini manusia, ini orang
  person: manusia, orang, orang asli, admin, cs, operator, pemilik*, staf, penjual*
  talk: bicara, berbicara, ngomong, hubungkan, sambungkan
  complaint: >-
    komplain, keluhan, kecewa, mengecewakan, buruk, parah, penipu*, belum sampai, belum datang,
    tidak sampai, belum diterima, rusak, pecah, basi, cacat, salah kirim, tidak berfungsi
  price: &price harga*, berapa, brp, berapaan, biaya*, tarif*
  stock: stok*, tersedia, ready, ada, masih ada, jual, habis
  quantity: berapa banyak, sisa berapa, ada berapa
  buy: beli, membeli, pesan, memesan, order, saya mau, saya ambil
  details: detail*, deskripsi*, info*
  price_list: daftar harga*, pricelist, menu*, produk*, layanan*, jual apa, ada apa saja
  catalog: katalog*
  file: file, pdf, brosur*, dokumen, foto*, gambar*, kirimkan, kirimin
topics:
  price: *price
  currency: rp, rupiah, ribu, rb
  hours: jam buka, buka, bukanya, tutup*, jam berapa, jam operasional, libur
  address: alamat*, lokasi*, di mana, dimana
  delivery: >-
    kirim, dikirim, pengiriman, antar, diantar, mengantar, ongkir*, ongkos kirim, kurir, delivery
  order_status: pesanan saya, paket saya, resi*, lacak
  pickup: ambil sendiri, diambil
  payment: bayar*, pembayaran*, tunai, kartu, transfer, qris, cod
  deposit: dp, uang muka, tambahan
  parking: parkir*
  phone: nomor telepon, kontak
  booking: booking, reservasi, janji
  cancellation: batal*, pembatalan, membatalkan
  warranty: garansi*
  pets: anjing, kucing, hewan
  children: anak
  wifi: wifi, internet
  refund: refund, retur, pengembalian, dikembalikan, tukar, ditukar, uang kembali
  discount: diskon*, promo*, potongan, nego
  allergy: alergi, alergen
  gluten: gluten, gandum, terigu
  nuts: kacang, kenari
  dairy: laktosa, susu
  egg: telur
  vegan: vegan
  halal: halal
  health: hamil, bumil, diabetes, menyusui, obat, efek samping, aman
