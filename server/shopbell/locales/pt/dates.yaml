date_orders: [DMY]
terms:
  today: hoje, hj
  tomorrow: amanhã, amnh, amn, amh, amanh
  day after tomorrow: depois de amanhã, dps de amanhã
  yesterday: ontem
  today morning: esta manhã
  today afternoon_or_evening: esta tarde, essa tarde
  today evening: esta noite, essa noite
  monday: segunda, segundas, seg, a segunda feira, 2ª feira, na 2ª
  tuesday: terça, terças, 3ª feira, na 3ª
  wednesday: quarta, quartas, qua, 4ª feira, na 4ª
  thursday: quinta, quintas, qui, 5ª feira, na 5ª
  friday: sexta, sextas, sex, 6ª feira, na 6ª
  saturday: sáb, sábados
  sunday: dom, domingos
  morning: manhã, de manhã, da manhã, da madrugada, antes do almoço, parte da manhã
  early_morning: >-
    cedo, cedinho, manhãzinha, de manhã cedo, começo da manhã, início da manhã, antes do trabalho
  late_morning: meio da manhã, fim da manhã, final da manhã
  lunchtime: hora do almoço, horário de almoço, horário do almoço, almoço
  after_lunch: depois do almoço, dps do almoço, após o almoço, depois de almoçar
  afternoon_or_evening: tarde, de tarde, da tarde, parte da tarde
  early_afternoon: começo da tarde, início da tarde, meio da tarde
  late_afternoon: tardinha, tardezinha, depois da aula, depois da escola
  evening: >-
    noite, de noite, da noite, fim da tarde, final da tarde, fim do dia, depois do trabalho, final
    do dia, fim de tarde, final de tarde, finalzinho da tarde, noitinha, depois do expediente,
    depois do serviço, dps do trabalho, sair do trabalho
  at 12: meio-dia
  12 am: meia-noite
  am: am
  pm: pm
  oclock: em ponto, h, hs, hr, hrs
  at: às, pelas, umas, por volta das, lá pelas, lá pras, por volta de, perto das
  at 1: à uma
  1 pm: uma da tarde, à uma da tarde
  to at: pras, para as
  through: a
  half: meia
  quarter: quarto
  minus: menos
  to: para, pra
  after: depois de, depois do, após, dps de, dps do
  after at: depois das, dps das, após as
  from after: a partir de, a partir do, a partir da, apartir de, trabalho até
  from after at: a partir das, apartir das, saio às, saio do trabalho às
  onwards: em diante, pra frente
  before: antes de, antes do
  to before: até
  start: começo, início, comecinho
  middle: meio, meados
  end: fim, final, finalzinho
  before at: antes das
  between: entre
  from at: das
  and: e
  or: ou
  in: em, daqui a, daqui, dentro de
  minute: minuto, minutos, min
  hour: hora, horas
  day: dia, dias
  week: semana, semanas
  weekend: fim de semana, final de semana, fins de semana, fds
  workdays: durante a semana, dia de semana, dias de semana
  month: mês, meses
  this: este, esta, esse, essa, neste, nesta, nesse, nessa, desta, dessa
  of this: deste, desse
  next week: >-
    próxima semana, semana que vem, outra semana, semana q vem, sem que vem, sem q vem, prox semana,
    semana seguinte
  next month: próximo mês, mês que vem, mês q vem
  of: de, do, da
  option: opção, número, somos
  1 nth: primeiro, 1º
  not: >-
    não posso, não dá, não consigo, não vou, não serve, não rola, em vez de, em vez da, ao invés de,
    exceto, muito tarde, muito cedo
  not at: em vez das, ao invés das
  'no': não
  ',': mas, melhor, que tal, pode ser, podemos, prefiro, se não
  # With the article, it is "the second one".
  _: a segunda, segunda opção
  '~': >-
    boa tarde, boa noite, bom dia, mais tarde, mais cedo, ou não, próximo, próxima, obrigad*, serve,
    fica, mesmo, que vem, q vem
