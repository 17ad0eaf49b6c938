late: geç geldi, gecikti, hala bekliyorum, gelmedi, ulaşmadı
damaged: kırık geldi, kırılmış, hasarlı, ezilmiş
wrong_item: yanlış ürün, yanlış sipariş, yanlış geldi
missing_item: eksik geldi, eksik çıktı, eksik ürün
overcharged: iki kez çekil*, iki kere çekil*, fazla ücret
rudeness: kabaydı, saygısız*, kötü hizmet
