phrases:
  agreement: evet, ok, tamam*, olur, doğru, tabii, peki, uygun, onaylıyorum, onayla
  refusal: hayır, değil, istemiyorum, yanlış, bekle*
  courtesy: lütfen, teşekkür*
