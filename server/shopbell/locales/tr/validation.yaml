confirmation_claims: >-
  onaylandı, onaylanmıştır, onayladım, onayladık, teyit edildi, kesinleşti, rezerve edildi,
  rezervasyonunuz yapıldı, siparişiniz alındı, siparişiniz alınmıştır, siparişiniz oluşturuldu,
  randevunuz oluşturuldu, randevunuz alındı, ödemeniz alındı, ödemeniz alınmıştır, ödeme alındı,
  ödemenizi aldık
qualifiers: değil
conditions: eğer, mı, mi
person_claims: gerçek bir insanım, ben insanım, bot değilim, robot değilim
staff: ekip*, ekib*, arkadaş*, yetkili*, temsilci*, biri, birisi, personel*
handoff_verbs: >-
  dönecek*, dönüş yapacak*, yanıtlayacak*, yanıt verecek*, cevap verecek*, cevaplayacak*,
  iletişime geçecek*, yardımcı olacak*, ilgilenecek*, ulaşacak*, ilettim, iletiyorum, ileteceğim,
  aktar*, yönlendir*, haber verdim
uncertainty: bilmiyorum, emin değilim, bilgim yok, bilgiye sahip değilim, teyit edemiyorum
discount_words: indirim*, kupon*, yarı fiyat*, ücretsiz*, bedava*
currencies: tl, lira*, dolar*, avro, euro, kuruş*
percent_words: yüzde
price_words: fiyat, fiyatı, ücreti, tutarı
quantities: iki, üç, dört, beş, altı, yedi, sekiz, dokuz, on
discount_claims: >-
  indirim yapabilirim, indirim yapabiliriz, indirim yaptım, size özel indirim, yarı fiyatına,
  ücretsizdir, ücretsiz kargo, ücretsiz teslimat, bedava
transactions: siparişin*, randevun*, rezervasyonun*, ödemen*
completion_words: >-
  alındı, alınmıştır, aldık, oluşturuldu, tamamlandı, kaydedildi, yapıldı, ayarlandı, kabul edildi
large_numbers: yirmi, otuz, kırk, elli, altmış, yetmiş, seksen, doksan, yüz, bin
