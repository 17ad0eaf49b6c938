ask_service:
  friendly: 'O que você gostaria de agendar?'
  formal: 'Qual serviço deseja agendar?'
  brief: 'Qual serviço?'
ask_first_service: 'Por qual começamos?'
ask_next_service: 'E qual vem depois de {service}?'
ask_service_again: 'Vejo os horários assim que souber o serviço. Qual desses seria?'
visit: '{services} levam {duration} ao todo.'
total: 'Fica {price} no total:'
ask_slot_again: 'Algum desses horários fica bom?'
ask_other_time:
  friendly: 'Sem problema. Qual dia ou horário fica melhor para você?'
  formal: 'Certamente. Qual dia ou horário prefere?'
  brief: 'Qual dia e horário?'
impossible_time: 'Não encontrei essa data ou hora no calendário. Qual seria o dia e o horário?'
ambiguous_date: 'Isso pode indicar duas datas.'
not_understood: 'Desculpe, não entendi.'
one_person: 'Cada horário é para uma pessoa, então vou marcar um em seguida do outro.'
one_at_a_time: 'Vamos ver um de cada vez.'
separate_receipts: 'São pagamentos separados, então envie um comprovante de cada um.'
ask_appointment_to_move: 'Qual horário vamos remarcar?'
ask_appointment_to_cancel: 'Qual horário vamos cancelar?'
ask_cancel_all: 'Posso cancelar todos estes horários?'
appointment_option: '• {service}: {time}'
move_introduction: 'Vamos achar outro horário para {service}, que está para {time}.'
absence: 'Sem problema. Posso cancelar ou remarcar o horário de {service} de {time}.'
no_appointment: 'Não encontrei nenhum horário marcado nesta conversa.'
status_confirmed: 'Seu horário de {service} está confirmado para {time}.'
status_unpaid: 'Guardamos {time} para {service}. Vamos confirmar depois de conferir o pagamento.'
attendance: 'Combinado! Até {time}.'
awaiting_payment: 'Obrigado. Vamos confirmar por aqui depois de conferir o pagamento.'
delay: 'Obrigado por avisar[, {name}]. Já passei o recado para a equipe.'
deferred: 'Claro, sem pressa. Por enquanto não marco nem altero nada.'
not_booked: 'Sem problema[, {name}], não agendei nada. É só escrever quando quiser marcar.'
not_changed: 'Sem problema[, {name}], não alterei nada.'

connectives: o a um uma no na para pra de mim fica serve bom quero
phrases:
  book: >-
    agendar, agenda, agende, marcar, me marca, marca pra, marca para, marque, reservar, marcar
    horário, agendar horário, marcar hora, me coloca, me põe
  appointment: agendamento*, marcação, reserva, um horário, horarinho, sessão
  own_appointment: >-
    meu horário, meus horários, meu agendamento, minha reserva, minha marcação, minha sessão, tenho
    horário, tenho um horário, marquei, agendei, horários eu tenho, quanto vai ficar, quanto vai
    dar, vai demorar
  availability: >-
    vaga, vagas, vago, encaix*, disponibilidade, livre, livres, tem horário*, teria horário*,
    horário livre, horários livres, horário disponível, horários disponíveis, quais horários, que
    horários, posso ir, posso passar, me atender, outro horário, outros horários, outra hora, algum
    horário, tem hora, horário vago, quando tem, quando pode
  reschedule: >-
    remarc*, reagend*, mudar, muda, mude, trocar, troca, alterar, passar para, passar pra, passa para,
    passa pra, passar meu, adiar, adiantar, antecipar, transferir, em vez de, mudar o horário, trocar o
    horário
  cancel: cancel*, desmarc*, cancelar o horário, desmarcar o horário
  absence: >-
    não posso ir, não vou poder, não vou conseguir, não consigo ir, não poderei, não vou mais,
    imprevisto
  status: >-
    quando é meu, que horas é, de pé, confirm*, q horas é, q hrs é, que hrs é, que hora é, horas
    ficou, horas era
  abandon: >-
    deixa pra lá, deixa para lá, deixa assim, deixa como está, deixa quieto, esquece, não obrigad*,
    melhor não, agora não, não cancel*, não desmar*, não quero, manter, mantém, desisti
  deferral: vou pensar, vou ver, te aviso, deixa eu ver, já te falo, já te confirmo, peraí, espera
  waiting_list: lista de espera, alguém desmarcar, alguém cancelar, alguém desistir, desistência
  attendance: estarei lá, estarei aí, vou sim, eu vou ir
  delay: >-
    vou atrasar, me atrasar, atrasad*, a caminho, chegando, chego em, trânsito, na porta, cheguei,
    aqui na frente, estacionando
  reassurance: tudo bem, tudo certo, sem problema*
  payment: >-
    paguei, fiz o pix, como pago, onde pago, como posso pagar, dados de pagamento, pagar na hora,
    pagar no dia, pagar aí, pagar lá
  earlier: mais cedo, antes, muito tarde, adiantar, antecipar
  later: mais tarde, muito cedo, depois, adiar
  earliest: >-
    o quanto antes, o mais cedo, o mais rápido, primeiro horário, próximo horário, mais próximo,
    agora mesmo
  latest: o mais tarde, último horário
  any_time: >-
    qualquer hora, qualquer horário, qualquer um, tanto faz, qualquer dia, quando der, quando puder
  other_day: outro dia, outros dias, outra data, dia seguinte
  same_time: mesma hora, mesmo horário
  directly_after: logo depois, logo após, em seguida, na sequência, depois disso
  rejection: nenhum, nenhuma, não dá, não serve*, não posso, não consigo, não rola
  objection: mas, só se, talvez, porém
  addition: também, tb, tbm, inclui*, acrescent*, adicion*, aproveit*
  removal: sem, tira, tirar
  restriction: só, somente, apenas
  companion: >-
    mim e pra, mim e pro, mim e para, mim e minha, mim e meu, eu e minha, eu e meu, nós duas, nós
    dois
  head_count: pessoas, somos, horários, vagas
  every: ambos, os dois, todos, tudo
  duration: dura, duram, duração, demora*, quanto tempo
  total: total, tudo junto, ao todo
  service_list: serviços, tratamentos, procedimentos
  policy: >-
    política, precisa marcar, precisa agendar, é necessário, tem que, sem marcar, sem agendar,
    antecedência, adiantado, se eu cancelar
  remark: até amanhã, até lá, nos vemos, obrigad* pel*, eu fiz
  filler: >-
    mesma, esse horário, segundo horário, terceiro horário, consigo, consegue, teria, seria, pouco,
    primeira vez, novo, pro, verdade, feira, chegar, msm, uns, amiga, nossa, né, qnd, qdo, marcado,
    ficou
statements:
  duration: dura, duram, duração, leva, demora
service_synonyms:
  corte: cortar o cabelo, corte de cabelo, as pontas
  feminino mulher: feminin*, mulher*, fem
  masculino homem: masculin*, homem, masc
  infantil criança: infantil, criança*, menino, menina
  coloração tintura: pintar, pintura, tingir, tintura, pintar o cabelo
service_hints:
  corte: cabelo
  manicure: unha, unhas, mão, mãos
  pedicure: pé, pés
# Cues whose words keep any other meaning, such as a position or a part of the note.
context_phrases:
  completion: é tudo
  longevity: efeito, resultado, desbota*, no cabelo, na unha, nas unhas
  other_person: >-
    irmã, irmão, mãe, pai, espos*, marido, filho, filha, amig*, namorad*, primo, prima, colega
