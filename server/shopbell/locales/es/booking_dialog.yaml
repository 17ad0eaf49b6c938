ask_service:
  friendly: '¿Qué te gustaría reservar?'
  formal: '¿Qué servicio desea reservar?'
  brief: '¿Qué servicio?'
ask_first_service: 'Vamos a reservarlos de uno en uno. ¿Cuál va primero?'
ask_other_time:
  friendly: 'Sin problema. ¿Qué día u hora te viene mejor?'
  formal: 'Por supuesto. ¿Qué día u hora prefiere?'
  brief: '¿Qué día y hora?'
impossible_time: 'No encuentro esa fecha u hora en el calendario. ¿Qué día y a qué hora sería?'
ambiguous_date: 'Eso puede referirse a dos fechas.'
not_understood: 'Perdón, no lo he entendido.'
one_person: 'Cada cita es para una persona, así que empecemos por la primera.'
ask_appointment_to_move: '¿Qué cita cambiamos?'
ask_appointment_to_cancel: '¿Qué cita cancelamos?'
appointment_option: '• {service}: {time}'
move_introduction: 'Busquemos otro horario para la cita de {service} del {time}.'
absence: 'Sin problema. Puedo cancelar la cita de {service} del {time}, o cambiarla.'
no_appointment: 'No encuentro ninguna cita próxima en este chat.'
status_confirmed: 'La cita de {service} está confirmada para el {time}.'
status_unpaid: 'Guardamos el {time} para {service}. Lo confirmaremos al revisar el pago.'
not_booked: 'Sin problema[, {name}], no he reservado nada. Aquí estamos para cuando haga falta.'
not_changed: 'Sin problema[, {name}], no he cambiado nada.'

connectives: el la las un una para a de me mí queda viene parece quiero
phrases:
  book: reservar*, reservame*, resérvalo, resérvala, agend*, apart*, apúntame, anótame, programar
  appointment: cita, citas, turno, turnos, reserva, reservación, pedir hora, sesión
  own_appointment: >-
    mi cita, mis citas, mi turno, mi reserva, mi reservación, mi hora, mi próxima cita, tengo cita,
    tengo una cita, tengo turno, tengo un turno
  availability: >-
    hueco*, huequito, espacio*, cupo*, disponibilidad, libre, libres, hay lugar, tienen lugar, tienes
    lugar, tienen hora, tienes hora, tenéis hora, horarios disponibles, horas disponibles, qué horarios,
    qué horas, puedo ir, puedo pasar, podría ir, atenderme, me atienden, me pueden atender, otro
    horario, otros horarios, otra hora
  reschedule: >-
    reprogram*, reagend*, cambi*, mover*, muev*, pasarla, pasarlo, pasar mi, pasar la, pásala, pásalo,
    pásame, pasármela, la pasas, la pasamos, la puedes pasar, la puedo pasar, aplaz*, pospon*,
    adelantar*, retrasar*, atrasar*, en vez de, mejor
  cancel: cancel*, anul*
  absence: >-
    no puedo ir, no podré, no voy a poder, no voy a ir, no puedo asistir, no llego, no alcanzo, me
    surgió
  status: >-
    cuándo es mi, qué hora es mi, qué hora era, qué día es mi, sigue en pie, confirm*
  abandon: >-
    olvídalo, déjalo, déjala, no gracias, mejor no, ahora no, lo pienso, lo voy a pensar, lo pensaré, te
    aviso, les aviso, no la cancel*, no lo cancel*, no canceles, no cancele, ya no quiero, no quiero,
    mantener*, la dejo, la dejamos, solo preguntaba
  attendance: ahí estaré, allí estaré, sí voy, voy a ir, iré, sí puedo
  reassurance: está bien así, no hay problema, todo bien
  payment: pagué, he pagado, cómo pago, dónde pago, cómo puedo pagar, datos de pago
  earlier: más temprano, más pronto, antes, muy tarde, adelantar*
  later: más tarde, muy temprano, muy pronto, después, retrasar*, atrasar*
  earliest: >-
    lo antes posible, cuanto antes, lo más pronto, lo más temprano, primera hora, ahora mismo, ahorita,
    más próxim*
  any_time: cualquier hora, cualquiera, cuando sea, me da igual, la que sea, hora que sea
  other_day: otro día, otros días, otra fecha, día siguiente
  same_time: misma hora, mismo horario
  directly_after: justo después, a continuación, después de eso, seguido
  rejection: ninguna, ninguno, no me sirve*, no me va*, no me viene*, no me queda*, no puedo
  objection: pero, solo si, quizá*, tal vez, aunque
  group: personas, somos, las dos juntas
  duration: dura, duran, duración, tarda, tardan, demora*, cuánto tiempo
  service_list: servicios, tratamientos
  policy: >-
    política, hace falta, es necesario, hay que, se necesita, sin cita, antelación, anticipación,
    adelantado, qué pasa si, si cancelo
  remark: >-
    nos vemos, hasta mañana, hasta el, gracias por, me hice, me hicieron, llego tarde, llegaré tarde,
    llegar tarde, minutos tarde, en camino
  filler: >-
    viene, vendría, queda, mismo, misma, prefiero, sacar, hacerme, dar, darme, dan, quería, tendrán,
    tendrías, tendrás, poco, primera vez, nueva, pensándolo, final, primer horario, ambas, llegar, venir, todas
statements:
  duration: dura, duran, duración, tarda, demora
