ask_for_items:
  friendly: 'What would you like to order?'
  brief: 'What would you like?'
  playful: 'Ooh, what can I get you? 😊'
ask_for_other_items: 'Would you like something else?'
ask_after_emptying: "Done, there's nothing left in your order. Would you like something else?"
ask_after_expiry: "It's been a while, so I didn't place that order. What would you like today?"
noted:
  friendly: 'Got it, {items}.'
  formal: 'Certainly: {items}.'
  brief: '{items}.'
  playful: 'Coming up: {items}! 🙌'
  seller: 'Great choice: {items}!'
changed:
  friendly: 'Sure.'
  formal: 'Certainly.'
  brief: 'Updated.'
  playful: 'You got it!'
subtotal: 'So far you have {items}, which comes to {total}.'
ask_which_product: 'Which would you like: {options}?'
ask_which_line: 'Which one do you mean: {options}?'
ask_from_list: "Which would you like?\n{options}"
ask_quantity: '{options}: how many would you like?'
ask_pack_count: 'We sell that as {options}. How many of those would you like?'
ask_for_remainder: 'And for the other {count}: {options}?'
detail_noted: 'Noted.'
suggest_product: 'The closest we have is {options}. Would you like that?'
suggest_quantity: 'Would you like {count} × {product}?'
unknown_items: "I couldn't find {items} on our list."
dietary_need: "I can't promise that dietary request myself, so I've asked the team to reply about it here."
pickup_closed: "Sorry, we're closed then, so I left out “{schedule}”. You can name another time."
delivery_offer: 'We can deliver your order[ for {fee}].'
ask_for_full_address: 'Could you send the full address, with the street and number?'
ask_for_change:
  friendly: 'No problem. What would you like to change? You can also say “cancel”.'
  formal: 'Of course. What would you like to change? You may also say “cancel”.'
ask_to_place_again: 'Shall I place your order of {items} for {total}?'
postponed: 'Take your time[, {name}]. Nothing is reserved yet, so just say “place my order” when you are ready.'
ask_fulfilment_again: 'Is that for pickup or delivery?'
ask_without_history: "I can't find an earlier order in this chat. What would you like?"
ask_for_receipt: "I can't confirm a payment for order #{number} yet. Please send a photo or PDF of the receipt here, and we'll check it."
payment_awaited: "Thank you. Send the receipt here once you've paid. We hold an order for 24 hours after it's placed."
ask_to_replace: 'To make that change, I need to cancel order {orders} and start a new one. Shall I?'
amendment_forwarded: "I've passed that on to the team for order #{number}. They'll confirm it here."
ask_to_cancel: 'Shall I cancel order {orders}?'
ask_which_order: 'Which order shall I cancel: {orders}?'
ask_to_reorder: "I can't change order {orders} now that it's in. Shall I cancel it, so that you can order again?"
order_kept: "All right, I haven't cancelled anything."

# The question with which the bot finds the entry on opening hours.
hours_query: 'What are your opening hours?'
# In that entry, these words mark a clause about closed days.
statements:
  closure: closed, shut, except, not open

# The singular ending of each plural ending, without accents.
plural_endings: { s: '', es: '', ies: 'y', ves: f }
diminutive_endings: ''
# Words that are read as another word.
abbreviations:
  '1/2': half
  ½: half
  bigger: large
  doz: dozen
  dz: dozen
  em: them
  larger: large
  lg: large
  'n': and
  nd: and
  sm: small
  smaller: small
  sry: sorry
  tmr: tomorrow
  tmrw: tomorrow
  tmw: tomorrow
  wld: would
# bot/built_in/ordering/cues.py lists the labels. A phrase inside a longer one is ignored.
phrases:
  want: >-
    how do i order, how can i order, how to order, want, wants, wanted, wanna, need, needs, would
    like, i'd like, we'd like, she'd like, he'd like, would love, i'd love, take, get, getting,
    grab, buy, order, ordering, purchase, try, give me, give us, gimme, send me, send us, bring me,
    make me, i'll have, we'll have, will have, can i have, can we have, could i have, could we have,
    may i have, please have, just have, also have, to have, me have, i'll do, can i do, let's do, go
    with, go for, could use, reserve, save me, set aside, put me down for, hook me up with, in the
    mood for, craving, i'll take it, can you do, can u do, could you do, can you make, could you
    make, lemme, put aside, can i take, could i take, can we take, may i take
  start: >-
    how do i order, how can i order, how to order, order, buy, purchase, place an order, make an
    order, put in an order, new order, start an order, another order, separate order, second order
  add: add, throw in, include
  more: more, another, additional, too, as well
  remove: >-
    remove, drop, delete, skip, scratch, forget, forget about, cancel, take off, take out, leave
    out, get rid of, without, instead of, rather than, no more, never mind, don't want, do not want,
    don't need, do not need, no longer want, don't add, didn't order, didn't ask for
  less: less, fewer, minus, off
  negation: no, not, don't, never, wrong, didn't, haven't
  swap: change, swap, switch, replace, update, increase, reduce, double that, double it
  correction: >-
    make it, make that, make them, make those, make the, instead, rather, prefer, i meant, i mean, i
    said, should be
  only: only, just, remove everything except, remove everything but, cancel everything except
  article: a, an, another
  link: >-
    of, the, x, your, those, these, pcs, pieces, units, orders of, order of, cup of, cups of, the
    rest, rest, ill
  pronoun: it, that, this, them, those, these, one, ones, i'll take it, first, second
  other: another, the other, the other one
  each: each, both, all of them
  option: >-
    invoice, receipt, small, medium, large, big, regular, normal, plain, hot, warm, cold, iced,
    decaf*, double, single, extra, sliced, fresh, wrapped, gift wrap*, spicy, mild, half a, gate
    code, door code, buzzer, my number, my phone, candle, candles, apt, apartment, suite
  measure: >-
    oz, ounce, ounces, ml, litre*, liter*, kg, kilo*, g, gram*, lb, lbs, inch, inches, cm, percent,
    shot, shots, pump, pumps, sugars, people, persons, guests, years, year, candles, th
  with: with, w
  restriction: without, free, non
  polite_question: >-
    can i, can we, can you, can u, could i, could we, could you, may i, would you, will you, is it
    possible, would it be possible, any chance, how about, do you think, was wondering if, was
    hoping, was looking, was thinking, can i take, could i take, can we take, may i take
  please: please, pls, plz
  inquiry: >-
    if i order, if i buy, if i get, might, maybe i, know, wondering, to ask, to see, bought,
    ordered, had, was, were, yesterday, recommend, suggest, should i, difference, what about,
    ingredients
  filler: >-
    oh, ah, um, uh, well, yo, then, anymore, after all, for me, for now, myself, if possible,
    changed my mind, on second thought*, as usual, is fine, will do, lol, on top, too much, too
    many, yikes, ugh, omg, ooh, dang, whoa, btw, tho, congrats on, congratulations on, you know what
  pickup: >-
    pickup, pick up, pick it up, pick them up, picking up, picking it up, collect*, takeaway, take
    away, takeout, to go, come by, stop by, come get, come and get, come for it, in store, in
    person, swing by, drop by, pop in, pop by, come in, i'll come, for here, be there, on my way,
    i'll get it myself, p u, eat in, dine in, coming now, i'm coming, grab it, grab them
  delivery: deliver*, ship, shipped, shipping, send it, send them, bring it, bring them
  delivery_question: >-
    do you deliver, do you do delivery, how much is delivery, how much is the delivery, how much for
    delivery, how much is shipping, delivery fee, delivery cost*, delivery charge*
  address: >-
    deliver* to, deliver* at, deliver it to, deliver them to, ship to, ship it to, shipped to, send
    to, send it to, send them to, sent to, bring it to, bring them to, address is, address to, i
    live at, i live in, i live on, i'm at, we're at
  street_suffix: >-
    street, st, road, rd, avenue, ave, lane, ln, drive, dr, boulevard, blvd, way, court, square,
    terrace, crescent, highway
  time: >-
    noon, this morning, this afternoon, this evening, asap, midday, lunchtime, right now, an hour,
    half an hour, the morning, the afternoon, the evening
  hour_prefix: at, by, around, before, after, until, between, till
  note: >-
    note, message, name is, under the name, it's for, is for, it's a gift, ring, knock, leave it,
    leave at, leave them, call when, make sure, make both, wrap, put, gate code, door code, buzzer,
    my number, my phone, ask for, apt, apartment, suite
  clear_note: no note, remove the note, delete the note, forget the note, drop the note
  summary: >-
    total, what's the total, what is the total, what's my total, so far, what do i have so far,
    summary, my cart, what's in my cart, what's in my order, what did i order, read it back
  done: >-
    no more, that's all, that is all, that's it, that will be all, nothing, nothing else, checkout,
    check out, place my order, continue, i'm ready, don't cancel, do not cancel, go ahead, place it
  keep: keep, don't cancel, do not cancel, don't want to cancel, do not want to cancel, leave it
  postpone: >-
    later, think about it, let me think, let me check, let me ask, not yet, not now, not sure, hold
    on, hang on, one moment, one sec, one second, a moment, a minute, a sec, get back to you
  abandon: >-
    never mind, nevermind, nvm, forget it, forget about it, start over, start again, remove
    everything, don't want it, don't want anything, don't need it, not interested, nah i'm good, no
    i'm good, not anymore, forget the whole thing
  cancel: cancel
  own_order: >-
    my order, the order, this order, that order, my orders, my last order, my purchase, my package
  status: >-
    status, any news, any update*, update on, confirmed, go through, went through, did you get, did
    you receive
  arrival: where is my order, where's my order, ready, arrive, arriving, on its way, track, tracking
  paid: >-
    paid, payed, transferred, sent the money, sent the payment, sent payment, payment sent, payment
    done, payment made, made the payment, made the transfer, transfer done, my payment, the receipt,
    my receipt, just sent it, i sent it, already sent, money sent, got the money, get the money, my
    transfer
  how_to_pay: >-
    how do i pay, how can i pay, how to pay, where do i pay, how should i pay, payment details,
    payment instructions, bank details, account number, do i owe
  day: >-
    today, tonight, tomorrow, monday, tuesday, wednesday, thursday, friday, saturday, sunday,
    weekend, next week, day after tomorrow, tue, tues, wed, thu, thurs, fri, sat
  day_prefix: for, on, in, this, next, the
  hour_suffix: am, pm, a m, p m, o'clock, ish, min, mins, minutes, hours
  inscription: >-
    write, written, saying, that says, should say, it say, to say, inscription, with the words, with
    the message, with the text, can it say, says, one says
  dedication: happy birthday, happy bday, happy anniversary, congrats, congratulations
  retraction: actually, sorry, wait, oops
  half: half
  assortment: >-
    mixed, assorted, a mix, mix, mix them, half and half, some of each, whichever, any kind,
    surprise me
  pack: box, boxes, pack, packs, packet, packets, bag, bags, tray, trays
  count_unit: dozen, pcs, ct, count
  repeat: >-
    same as last time, same as last week, same as before, same as always, same as usual, same again,
    same order, same thing, the usual, my usual, reorder, repeat my order, repeat my last order,
    like last time
  same_address: >-
    same address, same address as last time, same address as before, usual address, the usual
    address, same place
  will_pay: >-
    will pay, i'll pay, gonna pay, going to pay, paying now, pay later, i'll transfer, will
    transfer, sending it now, sending now
  cash: cash, card
  plural_pronoun: them, those, these, some
  day_suffix: morning, afternoon, evening, night
  sent: sent
  date_prefix: for the, on the
  single_part: make one
  permission: can i take, could i take, can we take, may i take
