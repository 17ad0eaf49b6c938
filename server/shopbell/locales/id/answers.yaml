phrases:
  agreement: ya, iya, ok, oke, baik, betul, benar, boleh, setuju, lanjut*, sip, siap, konfirmasi
  refusal: tidak, nggak, gak, bukan, jangan, belum, salah, tunggu
  courtesy: terima kasih, makasih, kak
