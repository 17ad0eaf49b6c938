ask_service:
  friendly: '¿Qué te gustaría reservar?'
  formal: '¿Qué servicio desea reservar?'
  brief: '¿Qué servicio?'
ask_first_service: '¿Con cuál empezamos?'
ask_next_service: '¿Y cuál va después de {service}?'
ask_service_again: 'Miro los horarios en cuanto sepa el servicio. ¿Cuál de esos sería?'
visit: '{services} duran {duration} en total.'
total: 'Son {price} en total:'
ask_slot_again: '¿Alguno de esos horarios viene bien?'
ask_other_time:
  friendly: 'Sin problema. ¿Qué día u hora te viene mejor?'
  formal: 'Por supuesto. ¿Qué día u hora prefiere?'
  brief: '¿Qué día y hora?'
impossible_time: 'No encuentro esa fecha u hora en el calendario. ¿Qué día y a qué hora sería?'
ambiguous_date: 'Eso puede referirse a dos fechas.'
not_understood: 'Perdón, no lo he entendido.'
one_person: 'Cada cita es para una persona, así que las reservo seguidas.'
one_at_a_time: 'Vamos de una en una.'
separate_receipts: 'Son pagos separados, así que envía un comprobante de cada uno.'
ask_appointment_to_move: '¿Qué cita cambiamos?'
ask_appointment_to_cancel: '¿Qué cita cancelamos?'
ask_cancel_all: '¿Cancelo todas estas citas?'
appointment_option: '• {service}: {time}'
move_introduction: 'Busquemos otro horario para la cita de {service} del {time}.'
absence: 'Sin problema. Puedo cancelar la cita de {service} del {time}, o cambiarla.'
no_appointment: 'No encuentro ninguna cita próxima en este chat.'
status_confirmed: 'La cita de {service} está confirmada para el {time}.'
status_unpaid: 'Guardamos el {time} para {service}. Lo confirmaremos al revisar el pago.'
attendance: '¡Perfecto! Nos vemos el {time}.'
awaiting_payment: 'Gracias. Lo confirmaremos por aquí al revisar el pago.'
delay: 'Gracias por avisar[, {name}]. Ya se lo he dicho al equipo.'
deferred: 'Claro, sin prisa. De momento no reservo ni cambio nada.'
not_booked: 'Sin problema[, {name}], no he reservado nada. Aquí estamos para cuando haga falta.'
not_changed: 'Sin problema[, {name}], no he cambiado nada.'

connectives: el la las un una para a de me mí queda viene parece quiero
phrases:
  book: >-
    reservar*, reservame*, resérvalo, resérvala, agend*, apart*, apúntame, anótame, programar, ponme
  appointment: >-
    cita, citas, turno, turnos, reserva, reservación, pedir hora, sesión, das hora, dais hora, darme
    hora, coger hora
  own_appointment: >-
    mi cita, mis citas, mi turno, mi reserva, mi reservación, mi hora, mi próxima cita, tengo cita,
    tengo una cita, tengo turno, tengo un turno, citas tengo, turnos tengo, va a costar, va a
    tardar, tenía cita, tenía turno, tenía la cita, tengo la cita
  availability: >-
    hueco*, huequito, espacio*, cupo*, disponibilidad, libre, libres, hay lugar, tienen lugar,
    tienes lugar, tienen hora, tienes hora, tenéis hora, horarios disponibles, horas disponibles,
    qué horarios, qué horas, puedo ir, puedo pasar, podría ir, atenderme, me atienden, me pueden
    atender, otro horario, otros horarios, otra hora, tienes algo, tienen algo, tenéis algo, sitio,
    cuándo podrías, cuándo puedes, cuándo tienes
  reschedule: >-
    reprogram*, reagend*, cambi*, mover*, muev*, pasarla, pasarlo, pasar mi, pasar la, pásala,
    pásalo, pásame, pasármela, la pasas, la pasamos, la puedes pasar, la puedo pasar, aplaz*,
    pospon*, adelantar*, retrasar*, atrasar*, en vez de, mejor, podemos pasar
  cancel: cancel*, anul*
  absence: >-
    no puedo ir, no podré, no voy a poder, no voy a ir, no puedo asistir, no llego, no alcanzo, me
    surgió
  status: >-
    cuándo es mi, qué hora es mi, qué hora era, qué día es mi, sigue en pie, confirm*, hora tengo,
    cuándo tengo, día tengo, hora es la cita, hora era, cuándo es la cita, hora quedamos
  abandon: >-
    olvídalo, déjalo, déjala, no gracias, mejor no, ahora no, no la cancel*, no lo cancel*, no
    canceles, no cancele, ya no quiero, no quiero, mantener*, la dejo, la dejamos, solo preguntaba
  deferral: >-
    lo pienso, lo voy a pensar, lo pensaré, te aviso, les aviso, lo miro, déjame ver, déjame mirar,
    lo consulto, ahora te digo, luego te digo, espera, un momento
  waiting_list: lista de espera, alguien cancela, cancela alguien, alguien anula, se libera
  attendance: ahí estaré, allí estaré, sí voy, voy a ir, iré, sí puedo
  delay: >-
    llego tarde, llegaré tarde, llegar tarde, minutos tarde, min tarde, poco tarde, voy tarde, con
    retraso, me retraso, me voy a retrasar, en camino, de camino, estoy llegando, ya llego, llego
    en, estoy fuera, estoy afuera, estoy en la puerta, atasco, tráfico, estoy aparcando, estoy
    estacionando, ya estoy aquí
  reassurance: está bien así, no hay problema, todo bien
  payment: >-
    pagué, he pagado, cómo pago, dónde pago, cómo puedo pagar, datos de pago, pagar allí, pagar ahí,
    pagar ese día, pagar al llegar
  earlier: más temprano, más pronto, antes, muy tarde, adelantar*
  later: más tarde, muy temprano, muy pronto, después, retrasar*, atrasar*
  earliest: >-
    lo antes posible, cuanto antes, lo más pronto, lo más temprano, primera hora, ahora mismo,
    ahorita, más próxim*
  latest: lo más tarde, último turno, último hueco, última cita
  any_time: >-
    cualquier hora, cualquiera, cuando sea, me da igual, la que sea, hora que sea, cuando puedas,
    cuando pueda, cualquier día
  other_day: otro día, otros días, otra fecha, día siguiente
  same_time: misma hora, mismo horario
  directly_after: justo después, a continuación, después de eso, seguido
  rejection: ninguna, ninguno, no me sirve*, no me va*, no me viene*, no me queda*, no puedo
  objection: pero, solo si, quizá*, tal vez, aunque
  addition: también, tb, tmb, además, añad*, agreg*, de paso
  removal: sin, quita*
  restriction: solo, solamente, nada más
  companion: >-
    mí y mi, mí y para mi, y yo, yo y mi, y otra para, y otro para, las dos juntas, los dos juntos
  head_count: personas, somos, citas, turnos, huecos
  every: ambas, ambos, todas, las dos citas, todo
  duration: dura, duran, duración, tarda, tardan, demora*, cuánto tiempo
  total: total, todo junto
  service_list: servicios, tratamientos
  policy: >-
    política, hace falta, es necesario, hay que, se necesita, sin cita, antelación, anticipación,
    adelantado, qué pasa si, si cancelo
  remark: nos vemos, hasta mañana, hasta el, gracias por, me hice, me hicieron
  filler: >-
    viene, vendría, queda, mismo, misma, prefiero, sacar, hacerme, dar, darme, dan, quería, tendrán,
    tendrías, tendrás, poco, primera vez, nueva, pensándolo, final, primer horario, llegar, venir,
    kiero, perdón, perdona, guapa, guapo, uy, podrías, haces, cobras, verdad
statements:
  duration: dura, duran, duración, tarda, demora
service_synonyms:
  corte: cortar* el pelo, cortar* el cabello, corte de pelo, corte de cabello, las puntas
  mujer señora dama femenino: mujer*, señora, dama*, femenino, chica
  hombre caballero masculino: hombre*, caballero*, masculino, varón, chico
  niño niños infantil: niño*, niña*, infantil, peque, nene, nena
  tinte color coloración: tinte, teñir*, tintura, color, pintar* el pelo, pintar* el cabello
service_hints:
  corte: pelo, cabello
  manicura manicure: uñas, manos
  pedicura pedicure: pies
# Cues whose words keep any other meaning, such as a position or a part of the note.
context_phrases:
  completion: es todo
  longevity: aguanta*, efecto, resultado, en el pelo, en el cabello, en las uñas
  other_person: >-
    herman*, madre, mamá, padre, papá, espos*, marido, pareja, hijo, hija, amig*, novio, novia,
    primo, prima, compañer*
