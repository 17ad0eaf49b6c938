date_orders: [DMY]
terms:
  today: hoje, hj
  tomorrow: amanhã, amnh
  day after tomorrow: depois de amanhã
  yesterday: ontem
  today morning: esta manhã
  today afternoon_or_evening: esta tarde, essa tarde
  today evening: esta noite, essa noite
  monday: segunda, segundas, seg, a segunda feira, 2ª feira
  tuesday: terça, terças, 3ª feira
  wednesday: quarta, quartas, qua, 4ª feira
  thursday: quinta, quintas, qui, 5ª feira
  friday: sexta, sextas, sex, 6ª feira
  saturday: sáb, sábados
  sunday: dom, domingos
  morning: manhã, de manhã, da manhã, da madrugada, cedo, cedinho
  lunchtime: hora do almoço, horário de almoço, horário do almoço
  afternoon_or_evening: tarde, de tarde, da tarde, depois do almoço
  evening: noite, de noite, da noite, fim da tarde, final da tarde, fim do dia, depois do trabalho
  at 12: meio-dia
  12 am: meia-noite
  am: am
  pm: pm
  oclock: em ponto, h, hs, hr, hrs
  at: às, pelas, umas, por volta das
  at 1: à uma
  to at: pras
  half: meia
  quarter: quarto
  minus: menos
  to: para, pra
  after: depois de, depois do, após, a partir de
  after at: depois das, a partir das
  before: antes de, antes do, até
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
  month: mês, meses
  this: este, esta, esse, essa, neste, nesta, nesse, nessa, desta, dessa
  of this: deste, desse
  next week: próxima semana, semana que vem, outra semana
  next month: próximo mês, mês que vem
  of: de, do, da
  option: opção, número, somos
  1 nth: primeiro, 1º
  not: >-
    não posso, não dá, não consigo, não vou, não serve, não rola, em vez de, em vez da, ao invés de,
    exceto, muito tarde, muito cedo
  'no': não
  ',': mas, melhor, que tal, pode ser, podemos, prefiro, se não
  # With the article, it is "the second one".
  _: a segunda, segunda opção
  '~': >-
    boa tarde, boa noite, bom dia, mais tarde, mais cedo, ou não, próximo,
    próxima, obrigad*, serve, fica, mesmo
