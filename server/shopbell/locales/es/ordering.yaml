ask_for_items:
  friendly: '¿Qué te gustaría pedir?'
  formal: '¿Qué desea pedir?'
  playful: '¡Qué bien! ¿Qué te preparo? 😊'
ask_for_other_items:
  friendly: '¿Quieres alguna otra cosa?'
  formal: '¿Desea alguna otra cosa?'
ask_after_emptying:
  friendly: 'Listo, el pedido quedó vacío. ¿Quieres alguna otra cosa?'
  formal: 'El pedido ha quedado vacío. ¿Desea alguna otra cosa?'
ask_after_expiry:
  friendly: 'Pasó bastante tiempo, así que no hice ese pedido. ¿Qué te gustaría hoy?'
  formal: 'Ha pasado bastante tiempo, así que no hice ese pedido. ¿Qué desea hoy?'
noted:
  friendly: 'Anotado: {items}.'
  formal: 'Con gusto: {items}.'
  brief: '{items}.'
  playful: '¡Marchando {items}! 🙌'
  seller: '¡Buena elección: {items}!'
changed:
  friendly: 'Claro.'
  formal: 'Por supuesto.'
  brief: 'Actualizado.'
subtotal: 'Por ahora el pedido lleva {items}, que suma {total}.'
ask_which_product:
  friendly: '¿Cuál prefieres: {options}?'
  formal: '¿Cuál prefiere: {options}?'
ask_which_line: '¿De cuál: {options}?'
ask_from_list:
  friendly: "¿Cuál prefieres?\n{options}"
  formal: "¿Cuál prefiere?\n{options}"
ask_quantity:
  friendly: '{options}: ¿qué cantidad quieres?'
  formal: '{options}: ¿qué cantidad desea?'
ask_pack_count: 'Lo vendemos como {options}. ¿Cuántos de esos anoto?'
ask_for_remainder: '¿Y para el resto ({count}): {options}?'
detail_noted: 'Anotado.'
suggest_product: 'Lo más parecido que tenemos es {options}. ¿Lo anoto?'
suggest_quantity: '¿Anoto {count} × {product}?'
unknown_items: 'No encontré {items} en nuestra lista.'
dietary_need: 'No puedo garantizar ese requisito alimentario, así que pedí al equipo que responda por aquí.'
pickup_closed: 'Lo siento, en ese momento está cerrado, así que no anoté «{schedule}». Puedes decirme otro día u hora.'
delivery_offer: 'Podemos enviar el pedido a domicilio[ por {fee}].'
ask_for_full_address: '¿Cuál es la dirección completa, con calle y número?'
ask_for_change:
  friendly: 'Sin problema. ¿Qué quieres cambiar? También puedes decir “cancelar”.'
  formal: 'Por supuesto. ¿Qué desea cambiar? También puede decir “cancelar”.'
ask_to_place_again: '¿Hago el pedido de {items} por {total}?'
postponed:
  friendly: 'Sin prisa[, {name}]. Aún no hay nada apartado; escribe “finalizar pedido” cuando quieras.'
  formal: 'Sin prisa[, {name}]. Aún no hay nada apartado; escriba “finalizar pedido” cuando guste.'
ask_fulfilment_again: '¿Para recoger o a domicilio?'
ask_without_history: 'No encuentro un pedido anterior en este chat. ¿Qué anoto?'
ask_for_receipt:
  friendly: 'Aún no puedo confirmar el pago del pedido #{number}. Envía aquí una foto o un PDF del comprobante y lo revisamos.'
  formal: 'Aún no puedo confirmar el pago del pedido #{number}. Envíe aquí una foto o un PDF del comprobante y lo revisaremos.'
payment_awaited: 'Gracias, esperamos el comprobante por aquí. El pedido queda apartado 24 horas desde que se hizo.'
ask_to_replace: 'Para ese cambio tengo que cancelar el pedido {orders} y hacer uno nuevo. ¿Lo hago?'
amendment_forwarded: 'Ya se lo pasé al equipo para el pedido #{number}. Lo confirmarán por aquí.'
ask_to_cancel: '¿Cancelo el pedido {orders}?'
ask_which_order: '¿Qué pedido cancelo: {orders}?'
ask_to_reorder: 'El pedido {orders} ya está hecho y no puedo cambiarlo. ¿Lo cancelo para hacer uno nuevo?'
order_kept: 'De acuerdo, no cancelé nada.'

# The question with which the bot finds the entry on opening hours.
hours_query: '¿Cuál es su horario?'
# In that entry, these words mark a clause about closed days.
statements:
  closure: cerrad*, no abrimos, descansamos, descanso, excepto, salvo

plural_endings: { s: '', es: '', ces: z }
diminutive_endings: ito ita cito cita ecito
abbreviations:
  '1/2': media
  ½: media
  d: de
  dir: direccion
  k: que
  mnn: manana
  pa: para
  q: que
phrases:
  want: >-
    cómo pido, cómo hago un pedido, cómo puedo pedir, quiero, kiero, qiero, quiere, queremos,
    quisiera, quisiéramos, quería, querría, necesito, necesitamos, ocupo, deseo, me gustaría, me
    llevo, llevaré, dame, deme, me das, me da, me dan, dar, darme, ponme, póngame, me pones, me
    pone, me regala*, regálame, mándame, me manda*, envíame, me envía*, tráeme, me trae*, véndeme,
    me vende*, pedir, pido, ordenar, encargar*, encargo, comprar*, compro, apartar, apártame, me
    aparta*, resérvame, guárdame, anótame, lo quiero, la quiero, los quiero, las quiero, me lo
    llevo, me la llevo, kisiera, mándeme, envíeme, tráigame, apárteme, regáleme
  start: >-
    cómo pido, cómo hago un pedido, cómo puedo pedir, pedir, ordenar, encargar, comprar, hacer un
    pedido, hacer otro pedido, hacer pedido, nuevo pedido, otro pedido
  add: agrega*, agregue*, añade*, añadir, añada, suma, súmale, ponle, incluye
  more: más, otro, otra, otros, otras, adicional*
  remove: >-
    quita*, quite, saca*, elimina*, borra*, olvida, cancela, cancelar, cancele, sin, en vez de*, en
    lugar de*, no quiero, ya no quiero, no necesito, ya no, siempre no
  less: menos
  negation: no, nunca, tampoco, mal, incorrect*
  swap: cambia*, cambie, reemplaza*, sustituye, modifica*
  correction: >-
    mejor, que sean, que sea, serían, eran, prefiero, quise decir, dije, digo, déjalo en, súbelo a,
    bájalo a, hazlo de, pueden ser
  only: solo, solamente, únicamente, nomás, quita todo menos, borra todo menos
  article: otro, otra
  link: >-
    de, del, el, la, los, las, x, sus, tus, esos, esas, unidad, unidades, pieza, piezas, pzas, el
    resto, los demás, las demás
  pronoun: >-
    ese, esa, eso, esos, esas, lo quiero, la quiero, los quiero, las quiero, me lo llevo, me la
    llevo, comprarlo, comprarla, quítalo, quítala, agrégalo, agrégala
  other: otro, otra, el otro, la otra
  each: cada, cada uno, cada una, ambos, ambas
  option: >-
    factura, pequeñ*, chico, chica, median*, grande, grandes, normal, caliente*, frío, fría, fríos,
    descafeinado*, doble, extra, rebanad*, picante, para regalo, mi número, mi teléfono, mi cel,
    timbre, portón, vela, velas, velita*, depto, departamento, interior, int, piso
  measure: oz, onzas, ml, litro*, kg, kilo*, g, gramos, libra*, cm, personas, porciones, años, velas
  with: con
  restriction: sin, libre
  polite_question: puedo, puede, puedes, pueden, podría*, se puede, es posible
  please: por favor, porfa, porfavor, xfa, porfis
  inquiry: >-
    si pido, si compro, tal vez, quizás, saber, preguntar, ver, compré, pedí, estaba*, estuvo, ayer,
    recomienda*, diferencia, ingredientes
  filler: >-
    ah, ay, eh, tb, tmb, pues, bueno, oye, entonces, en realidad, al final, pensándolo bien, para
    mí, por ahora, cambié de opinión, cambié de idea, me equivoqué, uy, uf, híjole, oiga, jaja,
    felicidades por, sabes qué, sabe qué
  pickup: >-
    recog*, recoj*, retir*, para llevar, paso por, paso yo, yo paso, voy por, buscarlo, buscarla, a
    buscar, lo busco, en tienda, en la tienda, en el local, pickup, paso, pasaré, voy a pasar, voy
    para allá, voy yo, para aquí, para comer aquí, voy x, lo tomo, voy en camino, va a pasar
  delivery: >-
    domicilio, envío, entreg*, delivery, reparto, enviar*, envíen*, mandar*, manden*, traigan,
    traer*, mándamel*, envíamel*, mándal*, envíal*, tráemel*, traes, traen, me lo manda*, me la
    manda*, me los manda*, me las manda*
  delivery_question: >-
    hacen envío*, hacen entrega*, tienen envío, tienen delivery, cuánto cuesta el envío, cuánto es
    el envío, cuánto sale el envío, costo de envío, costo del envío
  address: >-
    entreg* en, entreg* a, envío a, envi* a, mand* a, domicilio en, domicilio a, dirección es,
    dirección a, vivo en, estoy en
  street_prefix: >-
    calle, avenida, av, avda, carrera, cra, paseo, calzada, plaza, camino, pasaje, jirón, bulevar,
    priv, blvd, calz, prolongación
  time: >-
    mediodía, la tarde, esta tarde, la noche, esta noche, la mañana, temprano, al rato, en un rato,
    media hora
  hour_prefix: >-
    a las, a la, para las, antes de las, después de las, sobre las, entre las, como a las, tipo
  note: >-
    nota, mensaje, a nombre de, es para, son para, tocar, toque*, dejar en, dejarlo en, envolver*,
    mi número, mi teléfono, mi cel, preguntar por, timbre, portón, depto, departamento, interior,
    int, piso
  clear_note: sin nota, quita* la nota, borra* la nota, elimina* la nota
  summary: total, cuál es el total, qué llevo, cuánto llevo, qué pedí, resumen, mi carrito
  done: >-
    no más, eso es todo, es todo, sería todo, nada, nada más, solo eso, finalizar, finalizar pedido,
    continuar, no cancel*, no lo cancel*, adelante, haz el pedido
  keep: no cancel*, no lo cancel*, no quiero cancelar*, déjalo así, mantén*
  postpone: >-
    luego, más tarde, lo pienso, pensarlo, déjame pensar*, lo voy a pensar, déjame ver, todavía no,
    aún no, ahora no, un momento, un segundo, te aviso, le aviso, espérame, tantito, un momentito,
    dame un minuto
  abandon: >-
    olvídalo, olvídelo, déjalo, ya no, ya no quiero, ya no lo quiero, no quiero nada, ya no quiero
    nada, siempre no, mejor nada, empezar de nuevo, borra todo, quita todo, ya no lo voy a querer,
    ya no la voy a querer, no gracias ya no
  cancel: >-
    cancela, cancelar, cancele, cancelen, cancelo, cancélalo, cancelarlo, cancélame, anula, anular,
    anule, anúlalo
  own_order: >-
    mi pedido, el pedido, del pedido, ese pedido, mis pedidos, mi orden, la orden, mi compra, mi
    encargo
  status: estado, estatus, cómo va, novedad*, confirmado, recibieron, les llegó
  arrival: >-
    dónde está mi pedido, está listo, estará listo, llega, llegará, en camino, seguimiento, rastre*,
    a qué hora paso, cuánto tarda*, cuánto falta
  paid: >-
    pagué, pagado, transferí, deposité, hice el pago, hice la transferencia, hice el depósito, pago
    hecho, pago realizado, envié el pago, mi pago, comprobante, ya quedó, mi transferencia, mi
    depósito, hice la transfe
  how_to_pay: >-
    cómo pago, cómo te pago, cómo le pago, cómo puedo pagar, dónde pago, datos de pago, datos
    bancarios, número de cuenta, cuánto debo, cuánto te debo, qué cuenta, dónde deposito, dónde
    transfiero, pásame la cuenta
  day: >-
    hoy, mañana, pasado mañana, lunes, martes, miércoles, jueves, viernes, sábado, domingo, fin de
    semana
  day_prefix: para, el, este, próximo, por, en, de, día, pal
  hour_suffix: am, pm, h, hs, hrs, hora, horas, y media, y cuarto, min, minutos
  inscription: >-
    escrib*, que diga, que ponga, debe decir, dedicatoria, leyenda, con el texto, con el mensaje,
    con la frase
  dedication: feliz cumple*, feliz aniversario, felicidades, felices
  retraction: perdón, espera
  half: mitad
  assortment: >-
    surtid*, variad*, mixt*, revuelt*, mitad y mitad, cualquiera, las que sean, los que sean
  pack: caja, cajas, cajita*, paquete, paquetes, bolsa, bolsas, charola*, bandeja*
  count_unit: docena, piezas, pzas, unidades
  repeat: >-
    lo mismo, lo mismo de la otra vez, lo mismo de la vez pasada, lo mismo que la vez pasada, lo
    mismo de ayer, lo mismo de siempre, lo de siempre, la de siempre, la misma, el mismo pedido,
    repetir mi pedido, repetir el pedido, igual que la vez pasada
  same_address: misma dirección, dirección de siempre, donde siempre
  will_pay: >-
    te deposito, le deposito, te transfiero, le transfiero, te pago, le pago, voy a pagar, voy a
    transferir, ahorita pago, luego pago, pago al, pago cuando
  cash: efectivo, tarjeta
  plural_pronoun: esos, esas, los quiero, las quiero
  sent: enviado, enviada, hecha
  date_prefix: para el, el día
  part: sea, sean, ellas, ellos
  single_part: que una sea, que uno sea
