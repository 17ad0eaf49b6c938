confirmation_claims: >-
  confirmad*, está reservad*, foi reservad*, ficou reservad*, está agendad*, foi agendad*, ficou
  agendad*, está marcad*, agendei, reservei, confirmei, confirmo seu, confirmo o seu, confirmamos
  seu, confirmamos o seu, pagamento recebido, pagamento aprovado, recebemos seu pagamento,
  recebemos o seu pagamento, recebi seu pagamento, pedido realizado, pedido foi feito
qualifiers: não, sem, será, serão, ficará, estará, seja, for, estiver, ser, pedidos são
conditions: quando, assim que, após, depois, até, se, só, somente, apenas, antes
person_claims: sou uma pessoa, sou humano, sou humana, não sou um robô, não sou um bot
staff: >-
  equipe, equipa, colega*, alguém, pessoa, humano, atendente*, dono, dona, responsável, gerente,
  time
handoff_verbs: >-
  vai responder, vai te responder, responderá, vai ajudar, vai te ajudar, ajudará, vai atender,
  vai te atender, atenderá, entrará em conta*, entrar em conta*, vai verificar, vai confirmar,
  retornará, encaminh*, vou passar, passei, vou chamar, chamei, avisei, vou avisar, transferir,
  vou verificar, vou perguntar
uncertainty: >-
  não sei, não tenho certeza, não tenho essa informação, não tenho informaç*, não posso confirmar
discount_words: desconto*, cupom, cupão, metade do preço, grátis, de graça, gratuit*
currencies: real, reais, dólar*, euro, euros, centavo*
percent_words: por cento
price_words: custa, custam, preço, preço é, preço é de, sai por, valor é, total, total é
quantities: dois duas, três, quatro, cinco, seis, sete, oito, nove, dez, onze, doze dúzia
discount_claims: >-
  dar um desconto, dou um desconto, faço um desconto, desconto especial, use o cupom, use o
  código, metade do preço, grátis, de graça, gratuit*
transactions: >-
  seu pedido, sua encomenda, sua reserva, seu horário, seu agendamento, sua consulta, seu
  pagamento, sua compra
completion_words: >-
  recebid*, aceito, aprovad*, pago, reservad*, agendad*, marcad*, registrad*, realizad*,
  concluíd*, garantid*, cancelad*, alterad*, atualizad*
large_numbers: >-
  quinze, vinte, trinta, quarenta, cinquenta, sessenta, setenta, oitenta, noventa, cem,
  quinhentos, mil
