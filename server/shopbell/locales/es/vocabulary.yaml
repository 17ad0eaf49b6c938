conjunctions: y también además o pero vs
stop_words: >-
  a aceptan ahí ahora al algo algún alguna aquí así aún bien cada como con contiene cual cuales
  cuando de decir del desde disculpa donde dos el él ella ellos en era eres es esa ese eso esta está
  estaba estamos están estás este esto estos estoy favor fue gustaría ha hace hacen hacer hacéis han
  has hasta hay he hoy ir la las le les lleva llevan llevar lo los mañana más me mi mis mucho muy
  nada necesito ni no nos nosotros nuestra nuestro otra otro para podría por porfa porque posible
  puede pueden puedes puedo que qué quien quiero quisiera saber se sé ser sería si sin sobre solo
  somos son soy su sus te tenemos tengo ti tiene tienen tienes tipo todavía todo todos tres tu tus
  un una unas uno unos usted ustedes va vamos ver vez voy ya yo q x porfavor sigue siguen pa
special_characters: áéíóúñü¿¡
common_words: >-
  agua alguien allí amigo antes año años ayer buen buena buenos casa cerca cómo conmigo contigo cosa
  creo cuál dar debo déjame demasiado después día días dice dijo dime dinero entiendo entonces entre
  esas esos espera estar estas feliz gente gran grande gusta gusto haber había habla hablo hacia
  haciendo hago hecho hemos hijo hombre hora horas llama llamo lugar luego madre mal mejor menos mes
  mientras mío mira mismo mujer nadie noche nombre nueva nuevo nunca padre parece pasa pequeño poco
  podemos poder pronto pues quién quiere quieres sabe sabes semana señor siempre siento tal tampoco
  tan tanto tarde tener tenía tiempo toda trabajo vas veces ven venir veo verdad vida viene lunes
  martes miércoles jueves viernes sábado domingo celular celulares
attribute_words: talla tallas tamaño tamaños color colores modelo modelos sabor sabores
name_synonyms: >-
  pequeño/pequeña/chico/chica mediano/mediana/m tinte/teñir/teñirme rojo/roja/rojos/rojas
  funda/carcasa/forro/case audífonos/auriculares/cascos bocina/parlante/altavoz metro/metros/mts/m
  gigas/gb tinta/cartucho
units: gb tb mb w v mah m mm cm pulgadas kg g ml metro metros gigas
filler_words: otros otras artículo normal pal
intents:
  greeting: >-
    hola, ola, holi, buenas, buenos días, buen día, buenas tardes, buenas noches, qué tal, cómo
    estás, cómo están, saludos, ayuda, una pregunta, una consulta
  introduction: me llamo, mi nombre es
  thanks: gracias, muchas gracias, mil gracias, agradezco, muy amable
  praise: me encanta*, encantó, delicios*, riquísim*, buenísim*, hermos*, precioso, preciosa
  goodbye: >-
    adiós, chao, chau, hasta luego, hasta pronto, hasta mañana, nos vemos, eso es todo, nada más
  acknowledgement: >-
    ok, vale, bueno, listo, dale, perfecto, genial, entendido, de acuerdo, está bien, muy bien, no,
    no gracias, jaja
  affirmation: sí, claro, por supuesto
  negation: no, nunca
  condition: qué pasa si, en caso de, y si
  question: >-
    qué hora, qué, cuándo, dónde, cuál, cuáles, cómo, puedo, se puede, hacen, aceptan, cuánto
    tarda*, cuánto tiempo, cuánto demora*, cuánto dura*, cuánto pesa*, cuánto mide*
  identity: >-
    bot, robot, chatbot, ia, máquina, quién eres, eres humano, eres una persona, eres real, es una
    persona, con quién hablo, estoy hablando, cómo te llamas
  person: >-
    humano, persona, persona real, agente, asesor*, operador*, encargad*, dueñ*, gerente, alguien,
    atención al cliente, llámame
  talk: hablar, comunicar*, pásame con, atienda
  complaint: >-
    queja*, reclam*, pésim*, terrible, horrible, fatal, inaceptable, decepcion*, estafa, asco,
    molest*, enojad*, no llegó, no ha llegado, no me ha llegado, nunca llegó, no me llegó, sigo
    esperando, llegó rot*, llegó dañad*, llegó tarde, llegó mal, llegó frí*, está rot*, mal estado,
    equivocad*, no funciona, muy mal*, cobraron dos veces, me faltó, me faltaron, aplastad*,
    incomplet*, no enciende, no prende
  price: &price >-
    precio, precios, cuánto, cuesta, cuestan, cuánto vale*, cuánto sale*, qué vale, costo, coste,
    valor, tarifa*, cobran, qué precio, qué precio tiene*, cuál es el precio, cuánto por
  stock: >-
    disponible*, disponibilidad, stock, tienen, tienes, tenéis, hay, queda, quedan, venden, vendes,
    agotad*, existencia*, tenés, tendrás, tendrán, manejan, manejas, entrega inmediata, busco
  quantity: cuántos, cuántas, cantidad, unidades, piezas, pzas
  buy: >-
    comprar*, pedir, ordenar, encargar, hacer un pedido, quiero, quisiera, necesito, me llevo, me
    das, dame
  details: >-
    me interesa, detalles, descripción, info, información, qué lleva, qué trae, cómo es, diferencia
    entre
  price_list: >-
    lista de precios, menú, carta, productos, servicios, qué venden, qué tienen, qué ofrecen, sus
    precios
  catalog: catálogo
  file: >-
    archivo, pdf, folleto, documento, foto, fotos, envíame, mándame, me mandas, me envías, me pasas
topics:
  price: *price
  currency: pesos, euros, dólares, soles
  hours: >-
    horario*, abren, abre, abrís, abrimos, abiert*, cierran, cierra, cerráis, cerramos, cerrad*,
    atienden, abres, cierras, atiendes, hasta qué hora, trabajan los, trabajan el, trabajas los,
    trabajas el, hasta q hora, qué hora paso
  holiday: navidad, nochebuena, año nuevo, semana santa, festivo*, feriado*
  address: >-
    dirección, ubicación, ubicad*, dónde están, dónde estáis, dónde queda*, dónde se encuentra*,
    cómo llego, cómo llegar, estamos en, dónde estamos, tienda física, local físico, sucursal*
  delivery: >-
    envío, envíos, envían, enviamos, entreg*, domicilio, repart*, delivery, cuándo llega*, cuándo me
    llega*, en llegar, paquetería, envías, mandas a, mandan a
  order_status: mi pedido, mi paquete, mi orden, mi compra, seguimiento, rastre*
  pickup: recog*, retir*, para llevar
  payment: >-
    pago, pagos, pagar, efectivo, tarjeta*, transferencia*, crédito, débito, visa, terminal,
    datáfono
  deposit: anticipo, seña, depósito, recargo, extra
  parking: estacion*, aparca*, parking, parquea*, cochera, el coche, el carro, el auto
  phone: teléfono, correo, contacto
  booking: cita, citas, turno, turnos, reserv*, agendar
  cancellation: cancel*, anular, reprogramar
  warranty: garantía*, si falla, si se descompone
  pets: mascota*, perr*, gato, gatos
  children: niño, niños, niña, niñas, infantil*, mi hijo, mi hija, mis hijos
  wifi: wifi, internet
  voucher: tarjeta de regalo, tarjetas de regalo, tarjeta regalo, certificado* de regalo
  refund: reembols*, devol*, devuelv*, cambio, cambios
  discount: descuento*, cupón, promo, promoción, promociones, oferta*, rebaja*
  allergy: alerg*, intoleran*
  gluten: gluten, trigo, celíac*, tacc
  nuts: nuez, nueces, frutos secos, maní, cacahu*, avellana*
  dairy: lácteos, lactosa, leche
  egg: huevo*
  vegan: vegan*
  halal: halal
  health: embaraz*, diabét*, lactancia, medicament*, efectos secundarios, tóxic*, venenos*
  bargaining: >-
    dej* más barat*, da* más barat*, hac* más barat*, ser más barat*, poco más barat*, es lo menos,
    cuánto lo menos, último precio, mejor precio, negociable*, regate*, precio* fijo*, precios son
    fijos, haces precio, hacen precio
  dimensions: medidas, dimensiones, cuánto mide*
  invoice: factur*, cfdi, comprobante fiscal
  installments: meses sin intereses, msi, cuotas, a meses, a plazos, mensualidades
  authenticity: original, originales, auténtic*, genuin*, réplica*, clon, pirata*, imitación
  item_condition: >-
    es nuev*, son nuev*, producto nuevo, sellad*, reacondicionad*, usado, usada, segunda mano
  wholesale: mayoreo, mayorista*, por mayor, revend*, reventa
  minimum_order: pedido mínimo, compra mínima, mínimo de compra, monto mínimo
  customization: personaliz*, a medida
  catering: catering, banquete*, para eventos
  seating: mesas, comer ahí, comer allí, sentarse, sentarnos
  storage: se conserva*, refriger*, caduc*, congelar*
  servings: porciones, rinde*, para cuántas personas
  loyalty: lealtad, fidelidad, cliente frecuente
  gift_wrapping: envolver, envoltura, envuelven
  late_arrival: si llego tarde, retardo*, tolerancia, si voy tarde
  brands: marca, marcas, productos usan, productos utilizan
  weight: cuánto pesa*, peso
  battery: batería, dura la batería, autonomía
  fast_charging: carga rápida, power delivery
  waterproofing: impermeable*, resistente* al agua, contra agua, prueba de agua, mojar*, sumergible*
  wattage: watts, vatios, potencia
  microphone: micrófono
relations:
  compatibility: >-
    compatib*, sirve* para, sirve* con, sirve* en, le sirve*, funciona* con, funciona* en, funciona*
    para, le queda*
  contents: incluye*, incluid*, viene* con, trae, traen
