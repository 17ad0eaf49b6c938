# The built-in engine books only in a language that has this file and dates.yaml.
ask_service:
  friendly: 'What would you like to book?'
  formal: 'Which service would you like to book?'
  brief: 'Which service?'
ask_first_service: 'Which one shall we start with?'
ask_next_service: 'And which one after {service}?'
ask_service_again: "I'll check the times as soon as I know the service. Which of those would you like?"
visit: '{services} take {duration} together.'
total: "That's {price} in total:"
ask_slot_again: 'Would one of those times suit you?'
ask_other_time:
  friendly: 'No problem. What day or time would suit you better?'
  formal: 'Of course. Which day or time would you prefer?'
  brief: 'Which day and time?'
impossible_time: "I couldn't find that date or time on the calendar. Which day and time do you mean?"
ambiguous_date: 'That could be either of two dates.'
not_understood: "Sorry, I didn't quite get that."
one_person: "Each appointment is for one person, so I'll book them one after the other."
one_at_a_time: "Let's take them one at a time."
separate_receipts: 'These are separate payments, so please send a receipt for each one.'
ask_appointment_to_move: 'Which appointment would you like to move?'
ask_appointment_to_cancel: 'Which appointment would you like to cancel?'
ask_cancel_all: 'Shall I cancel all of these?'
appointment_option: '• {service}: {time}'
move_introduction: "Let's find a new time for your {service}, currently on {time}."
absence: 'No problem. I can cancel your {service} on {time}, or move it.'
no_appointment: "I can't find an upcoming appointment for you in this chat."
status_confirmed: 'Your {service} is confirmed for {time}.'
status_unpaid: "We're holding {time} for your {service}, and will confirm it once we've checked your payment."
attendance: 'Great, see you on {time}!'
awaiting_payment: "Thank you. We'll confirm it here once we've checked your payment."
delay: "Thanks for letting us know[, {name}]. I've told the team."
deferred: "Of course, take your time. I won't book or change anything until you say so."
not_booked: "No problem[, {name}], I haven't booked anything. Write whenever you'd like a time."
not_changed: "No problem[, {name}], I haven't changed anything."

# Words that an agreement may have besides its service and time.
connectives: a an like the for on at me with one will would be do can take you
# A phrase inside a longer one is ignored.
phrases:
  book: book, reserve, schedule, sign me up, put me down, pencil me in, set up
  appointment: appointment*, appt, apt, booking, reservation, session, appts
  own_appointment: >-
    my appointment*, my appt, my booking*, my reservation, my slot, my session, my next appointment,
    my other appointment, i have an appointment, i have a booking, i've got an appointment, i
    booked, am i booked, appointments do i have, bookings do i have, still booked, have i got
    booked, did i book, i'm booked, much will it, long will it, much do i owe, much was it
  availability: >-
    slot, slots, spot, spots, an opening, any opening, openings, availability, anything available,
    anything free, anything open, you free, you available, what times, which times, free times,
    times available, available times, any space, have space, have room, have time, fit me in,
    squeeze me in, get me in, can i come, could i come, like to come, want to come, what do you
    have, what have you got, what's available, what's free, other times, another time, different
    time, any chance, free now, got anything, got any time, have anything, any gaps, a gap, any
    cancellations, can u fit, can you fit, when can you do, when can you fit, when can you see me,
    pop in
  reschedule: >-
    reschedul*, rebook, move, moved, change, changed, switch, push, postpone, shift, swap, forward,
    instead, make it, make that, rearrang*
  cancel: cancel*, call off, call it off
  absence: >-
    can't make, can't make it, cannot make, cannot make it, can't come, cannot come, won't make it,
    won't be able, not going to make it, unable to, something came up, not coming, rebook later
  status: >-
    when is my, when's my, what time is my, what day is my, still on, is it confirmed, confirm,
    confirming, confirmed, remind me, when am i, what time am i, what time was, what time is it
    again, when is it again, when is the appointment, what time is the appointment, just checking,
    thought it was
  abandon: >-
    never mind, nevermind, nvm, forget it, forget about it, no thanks, no thank you, not now, maybe
    later, leave it, keep it, keep my, keep the, don't cancel, do not cancel, don't book, do not
    book, changed my mind, not interested, just asking, don't want, i'm good, i'm fine, i'm ok,
    don't worry, don't bother, i'll leave it
  deferral: >-
    think about it, get back to you, let you know, let me check, let me see, i'll check, i'll see,
    i'll ask, need to check, have to check, one sec, one moment, give me a minute, hang on, hold on
  waiting_list: >-
    waiting list, waitlist, wait list, cancellation list, someone cancels, anyone cancels, get a
    cancellation, frees up, opens up
  attendance: >-
    be there, i'll come, i will come, i can come, i'm coming, still coming, i can make it, no need
    to move, no need to change, no need to cancel
  delay: >-
    running late, running behind, be late, i'm late, minutes late, min late, mins late, bit late,
    little late, in traffic, on my way, omw, be there in, nearly there, almost there, i'm outside,
    i'm here, just parking, mins away, minutes away, mins behind, minutes behind
  # In answer to "Shall I cancel?", these can mean either yes or no.
  reassurance: fine, good, alright, all right, it's ok*, that's ok*, no problem
  payment: >-
    paid, how do i pay, how can i pay, where do i pay, how to pay, payment details, pay on the day,
    pay there, pay when i, pay later
  earlier: earlier, sooner, too late, before that, forward
  later: later, too early, push, postpone, anything after that
  earliest: >-
    asap, as soon as, earliest, soonest, first available, next available, first free, next free,
    first thing, right now, right away
  latest: latest, last appointment, last appt, last slot, as late as
  any_time: >-
    any time, anytime, whenever, whichever, any of, either, don't mind, doesn't matter, any day
  other_day: another day, other day, other days, different day, another date, next day, day after that
  same_time: same time
  directly_after: right after, straight after, just after, after that, after it, afterwards
  rejection: none, neither, doesn't work, don't work, won't work, can't do, no good
  objection: but, if, unless, maybe, only, although
  addition: add, also, as well, aswell, too, plus, while i'm there
  removal: without, skip, forget the, no need for, drop the, leave out, remove
  restriction: just, only
  companion: both of us, us both, me and my, myself and my, me and a friend, and myself
  head_count: people, ppl, persons, of us, slots, appointments, of them
  every: both, all of them, everything
  duration: how long, duration, how much time, how many minutes, how many hours
  total: total, altogether, all together, together, all in, for both
  service_list: services, treatments, what do you do, what can i book
  policy: >-
    policy, policies, do i need, do i have to, need to book ahead, in advance, required, necessary,
    without an appointment, appointment only, what if i, what happens if, notice, cancellation fee,
    if i cancel, cancel later, change it later, does it last, will it last, do they last
  remark: see you, see ya, thanks for, thank you for, i had, i got my, last time, talk later
  filler: >-
    time, times, same, suit, prefer, rather, better, best, try, done, able, hoping, sometime, went,
    bit, little, back, anymore, definitely, takes, usually, roughly, first time, another, new,
    original, quick, simple, regular, basic, guess, lets, sick, ill, arrive, meant, running, stuck,
    ive, gonna, whether, overslept, forgot
# In the owner's text, these verbs state how long a service takes.
statements:
  duration: takes, take, lasts, duration
# Each key lists words of service names. Its phrases are what customers call them.
service_synonyms:
  haircut cut: cut, cuts, haircut*, trim, tidy up, chop
  trim: tidy up, tidy, shape up
  women woman ladies lady female: woman*, women*, ladies, lady, female
  men man gents gentlemen male: >-
    man, mans, men, mens, gent, gents, gentlemen*, male, bloke, blokes, guy
  kids kid children child: kid, kids, child*, boy, boys, toddler*
  eyebrow eyebrows brow brows: brow, brows, eyebrow*
  manicure: mani
  pedicure: pedi
# These words suggest a service, but do not name it.
service_hints:
  haircut cut: hair
  manicure: nails
  pedicure: toes, feet
# Cues whose words keep any other meaning, such as a position or a part of the note.
context_phrases:
  completion: that's all, that is all, that's it, that's everything
  longevity: last, lasts, fade*, stay in
  other_person: >-
    sister, brother, mum, mom, mother, dad, father, wife, husband, partner, son, daughter, friend,
    girlfriend, boyfriend, cousin, colleague
