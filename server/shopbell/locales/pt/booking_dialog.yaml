ask_service:
  friendly: 'O que você gostaria de agendar?'
  formal: 'Qual serviço deseja agendar?'
  brief: 'Qual serviço?'
ask_first_service: 'Vamos agendar um de cada vez. Qual vem primeiro?'
ask_other_time:
  friendly: 'Sem problema. Qual dia ou horário fica melhor para você?'
  formal: 'Certamente. Qual dia ou horário prefere?'
  brief: 'Qual dia e horário?'
impossible_time: 'Não encontrei essa data ou hora no calendário. Qual seria o dia e o horário?'
ambiguous_date: 'Isso pode indicar duas datas.'
not_understood: 'Desculpe, não entendi.'
one_person: 'Cada horário é para uma pessoa, então vamos começar pela primeira.'
ask_appointment_to_move: 'Qual horário vamos remarcar?'
ask_appointment_to_cancel: 'Qual horário vamos cancelar?'
appointment_option: '• {service}: {time}'
move_introduction: 'Vamos achar outro horário para {service}, que está para {time}.'
absence: 'Sem problema. Posso cancelar ou remarcar o horário de {service} de {time}.'
no_appointment: 'Não encontrei nenhum horário marcado nesta conversa.'
status_confirmed: 'Seu horário de {service} está confirmado para {time}.'
status_unpaid: 'Guardamos {time} para {service}. Vamos confirmar depois de conferir o pagamento.'
not_booked: 'Sem problema[, {name}], não agendei nada. É só escrever quando quiser marcar.'
not_changed: 'Sem problema[, {name}], não alterei nada.'

connectives: o a um uma no na para pra de mim fica serve bom quero
phrases:
  book: >-
    agendar, agenda, agende, marcar, me marca, marca pra, marca para, marque, reservar, marcar horário,
    agendar horário, marcar hora
  appointment: agendamento*, marcação, reserva, um horário, horarinho, sessão
  own_appointment: >-
    meu horário, meus horários, meu agendamento, minha reserva, minha marcação, minha sessão, tenho
    horário, tenho um horário, marquei, agendei
  availability: >-
    vaga, vagas, vago, encaix*, disponibilidade, livre, livres, tem horário*, teria horário*, horário
    livre, horários livres, horário disponível, horários disponíveis, quais horários, que horários,
    posso ir, posso passar, me atender, outro horário, outros horários, outra hora
  reschedule: >-
    remarc*, reagend*, mudar, muda, mude, trocar, troca, alterar, passar para, passar pra, passa para,
    passa pra, passar meu, adiar, adiantar, antecipar, transferir, em vez de, mudar o horário, trocar o
    horário
  cancel: cancel*, desmarc*, cancelar o horário, desmarcar o horário
  absence: >-
    não posso ir, não vou poder, não vou conseguir, não consigo ir, não poderei, não vou mais,
    imprevisto
  status: quando é meu, que horas é, de pé, confirm*
  abandon: >-
    deixa pra lá, deixa para lá, deixa assim, deixa como está, deixa quieto, esquece, não obrigad*,
    melhor não, agora não, vou pensar, vou ver, te aviso, não cancel*, não desmar*, não quero, manter,
    mantém, desisti
  attendance: estarei lá, estarei aí, vou sim, eu vou ir
  reassurance: tudo bem, tudo certo, sem problema*
  payment: paguei, fiz o pix, como pago, onde pago, como posso pagar, dados de pagamento
  earlier: mais cedo, antes, muito tarde, adiantar, antecipar
  later: mais tarde, muito cedo, depois, adiar
  earliest: >-
    o quanto antes, o mais cedo, o mais rápido, primeiro horário, próximo horário, mais próximo, agora
    mesmo
  any_time: qualquer hora, qualquer horário, qualquer um, tanto faz
  other_day: outro dia, outros dias, outra data, dia seguinte
  same_time: mesma hora, mesmo horário
  directly_after: logo depois, logo após, em seguida, na sequência, depois disso
  rejection: nenhum, nenhuma, não dá, não serve*, não posso, não consigo, não rola
  objection: mas, só se, talvez, porém
  group: pessoas, somos, nós duas, nós dois
  duration: dura, duram, duração, demora*, quanto tempo
  service_list: serviços, tratamentos, procedimentos
  policy: >-
    política, precisa marcar, precisa agendar, é necessário, tem que, sem marcar, sem agendar,
    antecedência, adiantado, se eu cancelar
  remark: >-
    até amanhã, até lá, nos vemos, obrigad* pel*, eu fiz, vou atrasar, me atrasar, atrasad*, a caminho
  filler: >-
    mesma, esse horário, último horário, segundo horário, terceiro horário, consigo,
    consegue, teria, seria, pouco, primeira vez, novo, pro, verdade, feira, ambos, chegar
statements:
  duration: dura, duram, duração, leva, demora
