forwarded: 'Eu não posso mudar os preços, então pedi para uma pessoa da equipe responder por aqui.'
phrases:
  # With an amount below the product's price.
  counteroffer: >-
    faz, faria, dou, ofereço, aceita*, deixa*, pago, fecha*, à vista, no pix, que tal, levo por
