# Comma-separated phrases that are looked for in a model's reply. * matches any suffix.
# An order, booking or payment is said to be complete.
confirmation_claims: >-
  confirmed, is booked, are booked, you're booked, been booked, i booked, i've booked, we've
  booked, have booked, booked you, been reserved, i've reserved, have reserved, reserved for you,
  order is placed, order has been placed, order was placed, order placed, placed your order,
  confirm your order is, i confirm your, confirming your, payment received, payment approved,
  received your payment, got your payment, payment has been received, payment was received,
  payment has been approved, payment is approved, payment went through, payment was successful,
  appointment is scheduled, appointment is set, scheduled your, you're all set, you are all set,
  happy to confirm your, pleased to confirm your
# Shortly before a claim, these make it negative, future or general.
qualifiers: >-
  not, isn't, aren't, hasn't, haven't, wasn't, never, be, get, gets, nothing, orders are, bookings
  are, appointments are, reservations are, can't, cannot, don't, unable
# Earlier in the sentence or directly after a claim, these make it conditional.
conditions: once, after, when, as soon as, until, if, only, upon, before, whether
person_claims: >-
  i'm a real person, i am a real person, i'm a human, i am a human, i'm human, i am human, i'm not
  a bot, i am not a bot, i'm not a robot, i am not a robot
# A sentence with one of `staff` and one of `handoff_verbs` promises a person.
staff: >-
  team, colleague*, someone, somebody, person, human, staff, owner, manager, agent,
  representative, specialist
handoff_verbs: >-
  get back, be in touch, get in touch, reach out, follow up, contact you, call you, will reply, to
  reply, will respond, will answer, will help, to help you with, will assist, to assist, will
  check, will confirm, will look, will review, take over, be with you, passed, pass this, pass
  you, pass your, pass it, passing, forward this, forward your, forwarded, forwarding, connect
  you, connecting you, transfer you, transferring you, escalat*, notified, notify, i'll ask, i
  will ask, let me ask, i've asked, i have asked, check with, i'll let, i've let, i've told, i'll
  get, let me get
uncertainty: >-
  i don't know, i do not know, i'm not sure, i am not sure, don't have that information, do not
  have that information, don't have information, don't have any information, i can't confirm, i
  cannot confirm, i can't say, get back to you
discount_words: >-
  discount*, coupon*, promo, use code, half price, half off, on the house, for free, is free, are
  free, free of charge, free delivery, free shipping, free over, complimentary, no charge, no cost
currencies: >-
  dollar*, buck, bucks, euro, euros, quid, peso*, rupee*, rs, naira, shilling*, dirham*, yen,
  yuan, cent, cents, usd, eur, gbp, inr
percent_words: percent, per cent
# A number directly after these is an amount, even without a currency.
price_words: >-
  cost, costs, price, price is, priced at, total, total is, total of, fee is, fee of, comes to
# The numbers from 2 upwards. A space separates spellings of one number.
quantities: two, three, four, five, six, seven, eight, nine, ten, eleven, twelve dozen
# A discount is promised. The business's data must then have one of `discount_words`.
discount_claims: >-
  give you a discount, offer you a discount, you get a discount, a special discount, applied a
  discount, use code, use the code, use promo code, use coupon, half price, half off, on the
  house, for free, free of charge, free delivery, free shipping, delivery is free, shipping is
  free, get one free, two for one
# A clause with one of `transactions` and one of `completion_words` is a confirmation too.
transactions: >-
  your order, your booking, your appointment, your reservation, your payment, your transfer, your
  table, your slot, your purchase
completion_words: >-
  placed, received, accepted, approved, paid, booked, reserved, scheduled, secured, verified,
  processed, completed, complete, successful, locked in, all set, cancelled, canceled, changed,
  updated
# With `quantities`, these reveal an amount that is written in words.
large_numbers: >-
  thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen, twenty, thirty, forty,
  fifty, sixty, seventy, eighty, ninety, hundred, thousand
