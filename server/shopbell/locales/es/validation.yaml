confirmation_claims: >-
  confirmad*, he reservado, hemos reservado, está reservad*, queda reservad*, quedó reservad*,
  está agendad*, queda agendad*, quedó agendad*, he agendado, te agendé, te reservé, confirmo tu,
  confirmo su, confirmamos tu, confirmamos su, confirmé tu, pago recibido, pago aprobado,
  recibimos tu pago, recibimos su pago, recibido tu pago, recibido su pago, pedido realizado,
  pedido registrado
qualifiers: no, sin, será, serán, quedará, estará, sea, esté, quede, ser, quedar, pedidos son
conditions: cuando, una vez, en cuanto, después, tras, hasta, si, solo, al recibir, antes
person_claims: soy una persona, soy humano, soy humana, no soy un bot, no soy un robot
staff: >-
  equipo, compañer*, alguien, persona, humano, dueñ*, encargad*, agente, asesor*, responsable
handoff_verbs: >-
  responderá*, contestará*, contactará*, escribirá*, atenderá*, ayudará*, llamará*, revisará*,
  confirmará*, pondrá en contacto, comunicará*, va a responder*, va a ayudar*, va a atender*, te
  paso, le paso, paso tu, pasarte, pasaré, he pasado, avisado, avisaré, avisé, consultar*,
  derivar*, transfer*
uncertainty: >-
  no lo sé, no estoy segur*, no tengo esa información, no tengo información, no dispongo de, no
  puedo confirmar*
discount_words: >-
  descuento*, cupón, rebaja*, mitad de precio, gratis, gratuit*, sin costo, sin coste
currencies: dólar*, dolar*, euro, euros, peso*, soles, quetzal*, bolívar*, céntimo*, centavo*
percent_words: por ciento
price_words: >-
  cuesta, cuestan, vale, valen, precio, precio es, precio es de, total, total es, total es de
quantities: dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce docena
discount_claims: >-
  hago un descuento, damos un descuento, darte un descuento, hacerte un descuento, ofrecerte un
  descuento, descuento especial, usa el código, mitad de precio, gratis, gratuit*, sin costo, sin
  coste
transactions: >-
  tu pedido, su pedido, tu orden, su orden, tu cita, su cita, tu reserva, su reserva, tu pago, su
  pago, tu compra, su compra
completion_words: >-
  recibid*, aceptad*, aprobad*, pagad*, reservad*, agendad*, programad*, registrad*, realizad*,
  verificad*, procesad*, cancelad*, anulad*, modificad*, actualizad*
large_numbers: >-
  quince, veint*, treinta, cuarenta, cincuenta, sesenta, setenta, ochenta, noventa, cien,
  quinientos, mil
