date_orders: [DMY]
terms:
  today: hoy, oy
  tomorrow: mañana, mñn, mñna, mñ, mañ, mñana, mañna
  day after tomorrow: pasado mañana, pasao mañana, pasado mñn
  tuesday: mart
  yesterday: ayer
  today morning: esta mañana
  today afternoon_or_evening: esta tarde
  today evening: esta noche
  monday: lun
  wednesday: mié, mierc, miercole
  thursday: jue, juev
  friday: vie, vier, biernes
  saturday: sáb, sábados, savado
  sunday: dom, domingos
  sep: sep, setiembre
  morning: la mañana, de la mañana, las mañanas, de la madrugada, antes de comer, antes del almuerzo
  early_morning: >-
    temprano, tempranito, prontito, primera hora de la mañana, antes del trabajo, antes de trabajar
  late_morning: media mañana, última hora de la mañana
  lunchtime: >-
    del mediodía, del día, hora de comer, hora del almuerzo, hora de la comida, hora de almuerzo
  after_lunch: después de comer, después del almuerzo, después de almorzar, después de la comida
  afternoon_or_evening: tarde, de la tarde, las tardes
  early_afternoon: primera hora de la tarde
  late_afternoon: >-
    media tarde, tardecita, después del cole*, después de clase*, después de la escuela
  evening: >-
    noche, de la noche, las noches, después del trabajo, última hora, última hora de la tarde,
    nochecita, salir del trabajo, salir de trabajar, después de trabajar, final del día, final de la
    tarde
  12 pm: mediodía, medio día
  12 am: medianoche
  before 12 pm: antes del mediodía
  after 12 pm: después del mediodía
  am: am, a m
  pm: pm, p m
  oclock: en punto, h, hs, hrs
  at: >-
    a las, a la, las, alas, tipo, a eso de las, sobre las, hacia las, como a las, tipo las,
    alrededor de las
  at 1: la una, a la una, la 1, a la 1
  half: media
  quarter: cuarto
  minus: menos
  to: para, pa, xa
  through: a, al
  after: después de, después del, pasadas
  after at: después de las, pasadas las
  after at 1: después de la una, después de la 1
  from after: a partir de, a partir del, desde, trabajo hasta
  from after at: a partir de las, salgo a las
  onwards: en adelante
  before: antes de, antes del
  before at: antes de las
  before at 1: antes de la una, antes de la 1
  to before: hasta
  in 7 day: de hoy en ocho, de hoy en 8, hoy en ocho
  in 14 day: de hoy en quince, de hoy en 15, hoy en quince, en un par de semanas
  in 8 day: de mañana en ocho, de mañana en 8
  start: principio, principios, inicio, inicios, comienzo, comienzos, primeros
  middle: mediados, mitad
  end: final, finales, fin
  between: entre
  from at: de las
  and: y, con
  or: o, u
  in: en, dentro de
  minute: minuto, minutos, min
  hour: hora, horas
  day: día, días
  week: semana, semanas
  weekend: fin de semana, fines de semana, finde
  workdays: entre semana, entresemana, día de semana, días de semana
  month: mes, meses
  this: este, esta
  next: el otro
  next week: >-
    próxima semana, semana que viene, semana próxima, semana que entra, otra semana, siguiente
    semana, semana q viene, semana k viene, semana q entra, semana siguiente, semana entrante, prox
    semana, sem que viene, sem q viene
  next month: próximo mes, mes que viene, mes q viene, mes que entra, mes próximo
  next weekend: otro finde, otro fin de semana
  the: el
  of: de, del
  option: opción, número, somos
  1 nth: primero
  not: >-
    no puedo, no podré, no voy a poder, no me, no llego, no alcanzo, en vez de, en vez del, en lugar
    de, en lugar del, excepto, imposible, muy tarde, muy temprano, muy pronto
  not at: en vez de las, en lugar de las
  'no': 'no'
  ',': pero, sino, mejor, qué tal, puede ser, podría ser, podemos, si no
  '~': >-
    buenas tardes, buenas noches, buenos días, más tarde, más temprano, o no, próximo, gracias,
    entonces, que viene, q viene
