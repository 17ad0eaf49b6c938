conjunctions: and also plus
stop_words: >-
  a about actually after again all am an any anything are as at be because been before being but by
  can could d dear did do does doing don dont else for from get give go going got guys had has have
  having he her here him his how i id if im in into is isn it its just kindly know let like ll looking
  m ma madam many may maybe me might mine more much must my need no not now of oh on one ones only or
  our out please pls plz possible question quick r re really right s say see send share she should
  show sir so some something sorry still t take tell than that the their them then there these they
  this those to today too u up ur us ve very wanna want wanted was we well were what whats when where
  which who why will with wondering would y ya yet you your yours ask check offer provide use make
intents:
  greeting: >-
    hi, hii, hello, helo, hey, heya, hiya, howdy, yo, greetings, good morning, good afternoon, good
    evening, good day, morning, how are you, how is it going, what's up, anyone there, are you there,
    help, have a question, info, information
  thanks: thanks, thank, thx, thanx, tnx, ty, cheers, appreciate*, thanks a lot, many thanks
  praise: >-
    love, loved, delicious, amazing, beautiful, gorgeous, yummy, wonderful, fantastic, so good, looks
    great, looks good, looks amazing, looks delicious, well done, the best, was great
  goodbye: >-
    bye, goodbye, good night, see you, see you soon, see you later, see you tomorrow, take care, have
    a nice day, have a good day, have a great day, that's all, that is all, nothing else
  acknowledgement: >-
    ok, okay, k, alright, got it, i see, great, cool, nice, perfect, fine, good, awesome, sounds good,
    understood, no, nope, no thanks, no thank you, never mind, no problem, no worries, think about it,
    lol, haha, hmm, wow
  affirmation: yes, yeah, yep, yup, sure, of course
  identity: >-
    bot, robot, chatbot, ai, automated, who are you, who is this, your name, are you real, are you
    human, are you a human, are you a person, are you a real person, is this a real person, is this a
    human, am i talking to, am i speaking to, am i talking to a real person, am i talking to a human
  person: >-
    human, real person, live person, actual person, agent, operator, representative, manager, to a
    person, with a person, to someone, with someone, to somebody, to the owner, with the owner, to
    staff, call me, want a person, need a person
  complaint: >-
    complain*, terrible, awful, horrible, disgusting, unacceptable, disappoint*, worst, rude, angry,
    scam, fraud, stale, moldy, mouldy, ruined, unhappy, not happy, useless, ridiculous, never arrived,
    never came, hasn't arrived, not arrived, didn't arrive, not received, haven't received, still
    waiting, arrived broken, arrived damaged, came broken, came damaged, is broken, was broken, is
    damaged, was damaged, was cold, was late, is late, was burnt, was dry, was bad, very bad, is
    missing, was missing, wrong item, wrong order, wrong size, is wrong, was wrong, charged twice,
    overcharged, not working, doesn't work, stopped working, made me sick, got sick
  price: price, prices, pricing, priced, cost, costs, how much, rate, rates, charge, charges, fee, fees
  stock: >-
    in stock, stock, available, availability, do you have, do u have, have you got, got any, sell,
    carry, sold out, left
  quantity: how many, quantity
  buy: buy, order, purchase, i'll take, i'll have, i'd like, i would like, i want, can i get, can i have
  price_list: >-
    price list, pricelist, list of prices, menu, catalog, catalogue, products, services, what do you
    sell, what do you have, what do you offer
  file: file, pdf, brochure, document, photo, photos, picture, pictures, pic, pics
  details: >-
    tell me about, tell me more, more about, details, describe, description, what's in, what is in,
    come with, made of, made with, ingredients, flavor*, flavour*, how big
topics:
  hours: >-
    hours, open, opens, opening, close, closes, closed, closing, timing, timings, shut, opening times
  address: >-
    address, located, location, directions, where are you, where r u, where is the shop, where is your
    shop, where is the store, where is your store, find you, find us, get there, whereabouts
  delivery: deliver*, ship, ships, shipping, shipped, postage, courier, dispatch*
  pickup: pickup, pick up, collect, collection, takeaway, takeout
  payment: pay, paying, payment, payments, cash, card, cards, credit, debit, visa, mastercard
  parking: parking, park, car, garage
  contact: phone number, telephone, email, e-mail, contact, call you, your number
  booking: book, booking, bookings, appointment*, reservation*, reserve, walk in, walk ins
  cancellation: cancel*, reschedul*
  warranty: warranty, warranties, guarantee*
  pets: pet, pets, dog, dogs, puppy, cat, cats, animals
  children: kid, kids, child, children, toddler*, son, daughter
  wifi: wifi, wi-fi, internet
  voucher: gift card, gift cards, voucher*, gift certificate*
  jobs: job, jobs, hiring, vacanc*, career*
  refund: refund*, return, returns, returned, returning, money back, exchange*, send it back
  discount: discount*, coupon*, promo, promos, promotion*, deal, deals, offers, sale, cheaper
  allergy: allerg*, intoleran*
  gluten: gluten, wheat, celiac*, coeliac*
  nuts: nut, nuts, peanut*, walnut*, hazelnut*
  dairy: dairy, lactose
  vegan: vegan*, plant based
  health: pregnan*, diabet*, breastfeeding, medication*, side effect*, safe
