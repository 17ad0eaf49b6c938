date_orders: [DMY]
terms:
  today: hoy
  tomorrow: mañana, mñn, mñna
  day after tomorrow: pasado mañana
  yesterday: ayer
  today morning: esta mañana
  today afternoon_or_evening: esta tarde
  today evening: esta noche
  monday: lun
  wednesday: mié, mierc, miercole
  thursday: jue
  friday: vie, vier, biernes
  saturday: sáb, sábados, savado
  sunday: dom, domingos
  sep: sep, setiembre
  morning: la mañana, de la mañana, las mañanas, de la madrugada, temprano, tempranito
  lunchtime: del mediodía, del día, hora de comer, hora del almuerzo
  afternoon_or_evening: tarde, de la tarde, las tardes, después de comer, después del almuerzo
  evening: noche, de la noche, las noches, después del trabajo, última hora
  12 pm: mediodía, medio día
  12 am: medianoche
  before 12 pm: antes del mediodía
  after 12 pm: después del mediodía
  am: am, a m
  pm: pm, p m
  oclock: en punto, h, hs, hrs
  at: a las, a la, las, alas, tipo, a eso de las
  at 1: la una, a la una, la 1, a la 1
  half: media
  quarter: cuarto
  minus: menos
  to: para
  after: después de, a partir de, desde
  before: antes de, hasta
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
  month: mes, meses
  this: este, esta
  next week: próxima semana, semana que viene, semana próxima, semana que entra, otra semana, siguiente semana
  next month: próximo mes, mes que viene
  the: el
  of: de, del
  option: opción, número, somos
  1 nth: primero
  not: >-
    no puedo, no podré, no voy a poder, no me, no llego, no alcanzo, en vez de, en vez del, en lugar
    de, en lugar del, excepto, imposible, muy tarde, muy temprano, muy pronto
  'no': 'no'
  ',': pero, sino, mejor, qué tal, puede ser, podría ser, podemos, si no
  '~': >-
    buenas tardes, buenas noches, buenos días, más tarde, más temprano, o no,
    próximo, gracias, entonces
