# The orders in which customers write a numeric date. With two valid readings, the bot asks.
date_orders: [MDY, DMY]
# Each key is a sequence of the terms that the patterns in bot/dates/ match. "~" is a word without
# meaning of its own, "_" is any other word, and "," starts a clause.
# The full names of weekdays and the names of months come from CLDR.
terms:
  today: today, todays, 2day, tdy
  tomorrow: >-
    tomorrow, tomorrows, tomorow, tommorow, tommorrow, tomoro, tmrw, tmr, tmw, 2moro, tmrrw, tomoz,
    tomo, tomm, 2morrow, tomz
  day after tomorrow: day after tomorrow, after tomorrow
  yesterday: yesterday
  today morning: this morning
  today afternoon: this afternoon
  today evening: tonight, tonite, this evening
  monday: mon, mondays
  tuesday: tue, tues, tuesdays, teusday
  wednesday: wed, weds, wednesdays, wensday, wendsday, wednsday
  thursday: thu, thur, thurs, thursdays, thrusday
  friday: fri, fridays, firday
  saturday: sat, saturdays, saterday
  sunday: sun, sundays
  sep: sept
  morning: morning, mornings, in the morning, before lunch
  early_morning: early morning, early in the morning, before work, before school, early doors
  late_morning: late morning, mid morning
  lunchtime: lunchtime, lunch time, lunch break, lunch, lunch hour
  after_lunch: after lunch
  afternoon: afternoon, afternoons, in the afternoon, arvo, aft
  afternoon_or_evening: meant pm, in the pm
  early_afternoon: early afternoon, mid afternoon
  late_afternoon: late afternoon, after school
  evening: >-
    evening, evenings, in the evening, at night, in the night, night, after work, eve, end of the
    day, end of day
  through: through, thru
  12 pm: noon, midday, 12 noon
  12 am: midnight
  am: am, a m
  pm: pm, p m
  oclock: o clock, oclock, ish, sharp, h
  at: at, around, round about, at about
  half: half
  quarter: quarter
  past: past
  quarter past: quarter after
  to: to, till, til
  after: after, later than
  from after: >-
    not before, no earlier than, not until, not till, starting, anything from, any time from,
    anytime from, working til, working till, working until, work till, work until, finish work at
  onwards: onwards, onward, or later, or after
  before: before, earlier than
  to before: by, until, no later than
  between: between
  from: from, my
  and: and, plus
  or: or
  in: in
  in 2 week: in a fortnight, in a couple of weeks, week after next
  in 2 day: in a couple of days
  in 2 hour: in a couple of hours
  in 7 day: a week from today, a week from now, a week today
  in 8 day: a week from tomorrow, a week tomorrow
  plus_week: a week on, a week from
  start: start, beginning, early
  middle: middle, mid
  end: end, late
  middle week: midweek
  end this week: later this week, later in the week
  a: a, an
  minute: minute, minutes, min, mins
  hour: hour, hours, hr, hrs
  day: day, days
  day ahead: days time, days from now
  week: week, weeks
  week ahead: weeks time, week time, weeks from now
  weekend: weekend, weekends
  workdays: weekday, weekdays, during the week
  month: month, months
  this: this, this coming, coming, current
  next: next, following
  the: the
  of: of
  th: st, nd, rd, th
  # The number after one of these is no hour.
  option: option, number, size, age, aged, he is, she is, he, she
  1 nth: first
  2 nth: second
  3 nth: third
  4 th: fourth
  5 th: fifth
  6 th: sixth
  7 th: seventh
  8 th: eighth
  9 th: ninth
  10 th: tenth
  11 th: eleventh
  12 th: twelfth
  13 th: thirteenth
  14 th: fourteenth
  15 th: fifteenth
  16 th: sixteenth
  17 th: seventeenth
  18 th: eighteenth
  19 th: nineteenth
  20 th: twentieth
  21 th: twenty first
  22 th: twenty second
  23 th: twenty third
  24 th: twenty fourth
  25 th: twenty fifth
  26 th: twenty sixth
  27 th: twenty seventh
  28 th: twenty eighth
  29 th: twenty ninth
  30 th: thirtieth
  31 th: thirty first
  not: >-
    not, can't, cannot, won't, doesn't, isn't, no good, instead of, rather than, except, busy,
    unable, too early, too late, can't make it, cannot make it, won't make it, couldn't make it, to
    make it
  ',': but, so, how about, what about, can we, can i, can you, could we, could i, could you, make it, if not
  '~': >-
    i am, may i, may we, may be, good morning, good afternoon, good evening, good night, or not, why
    not, not sure, works, work, suits, sounds, instead, ok, okay, fine, good, thanks, thank,
    available, am i, be late, running late
