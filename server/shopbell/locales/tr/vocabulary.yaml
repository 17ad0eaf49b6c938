conjunctions: ve ayrıca ama veya peki
stop_words: >-
  acaba ama artık bana ben beni benim bir biraz biz bize bu bugün bunu bunun burada çok da daha de
  değil diye en gibi hala hangi hangisi hem her hiç için içinde iki ile ise istiyorum kaç kadar ki
  kim lazım lütfen mi misin misiniz miyim mu musun musunuz mümkün nasıl ne neden nedir neler nerede
  o olan olarak olabilir oluyor olur olsun on ona onu onun öğrenebilir sadece sana sen seni senin
  siz size sizde sizin sonra şey şimdi şu tane üç var ya yapıyor yarın yok alabilir ediyor kabul
  geçiyor nin nın in un ye yi
special_characters: âçğıöşü
common_words: >-
  adam akşam al ancak arkadaş aynı az başka bazı belki beş bile biliyorum bilmiyorum birlikte bizi
  bizim böyle bunlar buraya bütün büyük çünkü demek doğru dört dün eğer en et ev eve fazla gece geç
  gel geldi gerçekten gerek git göre gün güzel hafta hemen henüz hep herkes hiçbir ilk istiyor iş
  iyi kendi kimse kişi küçük misiniz niye olacak olduğunu olmak onlar orada önce öyle para sabah
  saat son su tam tek tekrar tüm uzun vardı yap yani yeni yer yıl yine zaman zaten pazartesi salı
  çarşamba perşembe cuma cumartesi pazar
attribute_words: beden renk model
intents:
  greeting: >-
    merhaba*, selam*, slm, mrb, günaydın, iyi günler, iyi akşamlar, nasılsın*, kolay gelsin, yardım*
  introduction: benim adım, ismim
  thanks: teşekkür*, teşekkür ederim, sağol*, sağ ol*, tşk, eyvallah
  praise: harika*, bayıldım, lezzetli*, muhteşem*, çok güzel*, elinize sağlık
  goodbye: >-
    görüşürüz, görüşmek üzere, hoşça kal*, hoşçakal*, güle güle, iyi geceler, iyi çalışmalar
  acknowledgement: ok, tamam*, anladım, oldu, süper, hayır, gerek yok
  affirmation: evet, tabii, tabi
  negation: değil*, hiç
  condition: olursa, gelirse, durumunda
  question: >-
    ne zaman, nerede, hangi, nasıl, neden, mi, mu, misiniz, musunuz, miyim, ne kadar sür*, kaç gün*
  identity: >-
    bot, robot, botsun, yapay zeka, kimsin*, insan mısın*, gerçek misin*, kiminle görüşüyorum
  person: >-
    insan*, gerçek bir*, yetkili*, temsilci*, müşteri temsilci*, müşteri hizmet*, canlı destek,
    biriyle, müdür*, beni arayın
  talk: görüşmek, görüşebilir*, konuş*, bağla*
  complaint: >-
    şikayet*, berbat*, rezalet, rezil*, dolandır*, memnun değil*, memnun kalmadım, gelmedi,
    ulaşmadı, kırık, bozuk, hasarlı, bayat*, yanlış, eksik, çalışmıyor, çok kötü*
  price: &price fiyat*, ne kadar, kaç para, kaç tl, kaç lira, kaça, ücret*
  stock: stok*, mevcut*, var mı, varmı, kaldı*, satıyor*, tükendi*
  quantity: kaç tane, kaç adet
  buy: >-
    almak, sipariş, istiyorum, alayım, alacağım, satın al, satın almak, satın alabil*, sipariş ver,
    sipariş vermek, sipariş verebil*
  details: detay*, bilgi, açıklama*
  price_list: fiyat liste*, menü*, ürünler*, hizmetler*, neler var, ne satıyorsunuz, fiyatlarınız*
  catalog: katalo*
  file: dosya*, pdf, broşür*, fotoğraf*, resim*, gönderir misiniz, atar mısınız
topics:
  price: *price
  currency: lira*, tl
  hours: >-
    çalışma saat*, saatler*, açık, açığız, açıksınız, açıl*, açıyor*, kapalı*, kapan*, kapat*,
    kaçta, kaça kadar
  address: adres*, konum*, neredesiniz, yeriniz*, yol tarifi
  delivery: teslim*, kargo*, kurye*, eve servis*, paket servis*, gönderim*
  order_status: siparişim*, kargom*, takip
  pickup: gel al, gelip almak, gelip alabil*, gelip alacağ*, gelip alır*
  payment: ödeme*, ödeye*, nakit, kart, kartı, kartla, kartıyla, kredi, havale, eft
  deposit: kapora*, ekstra
  parking: otopark*, park
  phone: telefon numara*, numaranız*, iletişim
  booking: randevu*, rezervasyon*
  cancellation: iptal*, ertele*
  warranty: garanti*
  pets: köpe*, kedi*, evcil
  children: çocuk*
  wifi: wifi, internet
  refund: iade*, değişim*, geri ödeme*
  discount: indirim*, kampanya*, kupon*, son fiyat*
  allergy: alerj*
  gluten: gluten*, buğday*, çölyak*
  nuts: fındık*, fıstık*, ceviz*, kuruyemiş*
  dairy: laktoz*, süt
  egg: yumurta*
  vegan: vegan*
  halal: helal
  health: hamile*, diyabet*, şeker hasta*, emzir*, ilaç*, yan etki*
