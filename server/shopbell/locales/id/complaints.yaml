late: datang terlambat, datang telat, masih menunggu, belum sampai, belum datang, belum diterima
damaged: rusak, pecah, penyok
wrong_item: salah barang, salah kirim, pesanan salah
missing_item: barang kurang, pesanan kurang, tidak lengkap
overcharged: ditagih dua kali, terpotong dua kali
rudeness: tidak sopan, tidak ramah, pelayanan buruk
