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
suggest_product: 'Lo más parecido que tenemos es {options}. ¿Lo anoto?'
suggest_quantity: '¿Anoto {count} × {product}?'
unknown_items: 'No encontré {items} en nuestra lista.'
dietary_need: 'No puedo garantizar ese requisito alimentario, así que pedí al equipo que responda por aquí.'
delivery_offer: 'Podemos enviar el pedido a domicilio[ por {fee}].'
ask_for_full_address: '¿Cuál es la dirección completa, con calle y número?'
ask_for_change:
  friendly: 'Sin problema. ¿Qué quieres cambiar? También puedes decir “cancelar”.'
  formal: 'Por supuesto. ¿Qué desea cambiar? También puede decir “cancelar”.'
ask_to_place_again: '¿Hago el pedido de {items} por {total}?'
postponed:
  friendly: 'Sin prisa[, {name}]. Aún no hay nada apartado; escribe “finalizar pedido” cuando quieras.'
  formal: 'Sin prisa[, {name}]. Aún no hay nada apartado; escriba “finalizar pedido” cuando guste.'
ask_for_receipt:
  friendly: 'Gracias[, {name}]. Envía aquí una foto o un PDF del comprobante para que revisemos el pago del pedido #{number}.'
  formal: 'Gracias[, {name}]. Envíe aquí una foto o un PDF del comprobante para que revisemos el pago del pedido #{number}.'
ask_to_cancel: '¿Cancelo el pedido {orders}?'
ask_which_order: '¿Qué pedido cancelo: {orders}?'
ask_to_reorder: 'El pedido {orders} ya está hecho y no puedo cambiarlo. ¿Lo cancelo para hacer uno nuevo?'
order_kept: 'De acuerdo, no cancelé nada.'

plural_endings: { s: '', es: '', ces: z }
abbreviations: { q: que, pa: para, dir: direccion }
phrases:
  want: >-
    cómo pido, cómo hago un pedido, cómo puedo pedir, quiero, kiero, qiero, quiere, queremos,
    quisiera, quisiéramos, quería, querría, necesito, necesitamos, ocupo, deseo, me gustaría, me
    llevo, llevaré, dame, deme, me das, me da, me dan, dar, darme, ponme, póngame, me pones, me
    pone, me regala*, regálame, mándame, me manda*, envíame, me envía*, tráeme, me trae*, véndeme,
    me vende*, pedir, pido, ordenar, encargar*, encargo, comprar*, compro, apartar, apártame, me
    aparta*, resérvame, guárdame, anótame, lo quiero, la quiero, los quiero, las quiero, me lo
    llevo, me la llevo
  start: >-
    cómo pido, cómo hago un pedido, cómo puedo pedir, pedir, ordenar, encargar, comprar, hacer un
    pedido, hacer otro pedido, hacer pedido, nuevo pedido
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
    bájalo a, hazlo de
  only: solo, solamente, únicamente, nomás
  article: otro, otra
  link: de, del, el, la, los, las, x, sus, tus, esos, esas, unidad, unidades, pieza, piezas, pzas
  pronoun: >-
    ese, esa, eso, esos, esas, lo quiero, la quiero, los quiero, las quiero, me lo llevo, me la
    llevo, comprarlo, comprarla, quítalo, quítala, agrégalo, agrégala
  other: otro, otra, el otro, la otra
  each: cada, cada uno, cada una, ambos, ambas
  option: >-
    factura, pequeñ*, chico, chica, median*, grande, grandes, normal, caliente*, frío, fría, fríos,
    descafeinado*, doble, extra, rebanad*, picante, para regalo
  measure: >-
    oz, onzas, ml, litro*, kg, kilo*, g, gramos, libra*, cm, personas, porciones, años, velas, pm,
    am, h, hs, hrs, horas
  with: con
  restriction: sin, libre
  polite_question: puedo, puede, puedes, pueden, podría*, se puede, es posible
  please: por favor, porfa, porfavor, xfa, porfis
  inquiry: >-
    si pido, si compro, tal vez, quizás, saber, preguntar, ver, compré, pedí, estaba*, estuvo, ayer,
    recomienda*, diferencia, ingredientes
  filler: >-
    ah, ay, eh, tb, tmb, pues, bueno, perdón, espera, oye, entonces, en realidad, al final,
    pensándolo bien, para mí, por ahora, cambié de opinión, cambié de idea
  pickup: >-
    recog*, recoj*, retir*, para llevar, paso por, paso a, paso yo, yo paso, voy por, buscarlo,
    buscarla, a buscar, lo busco, en tienda, en la tienda, en el local, pickup
  delivery: >-
    domicilio, envío, entreg*, delivery, reparto, enviar*, envíen*, envíalo, envíamelo, mandar*,
    manden*, mándalo, mándamelo, traigan, traer*
  delivery_question: >-
    hacen envío*, hacen entrega*, tienen envío, tienen delivery, cuánto cuesta el envío, cuánto es
    el envío, cuánto sale el envío, costo de envío, costo del envío
  address: >-
    entreg* en, entreg* a, envío a, envi* a, mand* a, domicilio en, domicilio a, dirección es,
    dirección a, vivo en, estoy en
  street_prefix: >-
    calle, avenida, av, avda, carrera, cra, paseo, calzada, plaza, camino, pasaje, jirón, bulevar
  time: >-
    hoy, mañana, pasado mañana, lunes, martes, miércoles, jueves, viernes, sábado, domingo, fin de
    semana, mediodía, la tarde, esta tarde, la noche, esta noche, pm, am
  hour_prefix: a las, a la, para las, antes de las, después de las, sobre las
  note: >-
    nota, escrib*, que diga, que ponga, mensaje, dedicatoria, a nombre de, es para, son para, tocar,
    toque*, dejar en, dejarlo en, envolver*
  clear_note: sin nota, quita* la nota, borra* la nota, elimina* la nota
  summary: total, cuál es el total, qué llevo, cuánto llevo, qué pedí, resumen, mi carrito
  done: >-
    no más, eso es todo, es todo, sería todo, nada, nada más, solo eso, finalizar, finalizar pedido,
    continuar, no cancel*, no lo cancel*
  keep: no cancel*, no lo cancel*, no quiero cancelar*, déjalo así, mantén*
  postpone: >-
    luego, más tarde, lo pienso, pensarlo, déjame pensar*, lo voy a pensar, déjame ver, todavía no,
    aún no, ahora no, un momento, un segundo, te aviso, le aviso
  abandon: >-
    olvídalo, olvídelo, déjalo, ya no, ya no quiero, ya no lo quiero, no quiero nada, ya no quiero
    nada, siempre no, mejor nada, empezar de nuevo, borra todo, quita todo
  cancel: >-
    cancela, cancelar, cancele, cancelen, cancelo, cancélalo, cancelarlo, cancélame, anula, anular,
    anule, anúlalo
  own_order: >-
    mi pedido, el pedido, del pedido, ese pedido, mis pedidos, mi orden, la orden, mi compra, mi
    encargo
  status: estado, estatus, cómo va, novedad*, confirmado, recibieron, les llegó
  arrival: >-
    dónde está mi pedido, está listo, estará listo, llega, llegará, en camino, seguimiento, rastre*
  paid: >-
    pagué, pagado, transferí, deposité, hice el pago, hice la transferencia, hice el depósito, pago
    hecho, pago realizado, envié el pago, mi pago, comprobante
  how_to_pay: >-
    cómo pago, cómo te pago, cómo le pago, cómo puedo pagar, dónde pago, datos de pago, datos
    bancarios, número de cuenta, cuánto debo, cuánto te debo
