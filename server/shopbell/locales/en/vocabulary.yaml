# Phrases are separated by commas, and compared without letter case, accents or apostrophes.
# A word that ends with * matches any suffix. A phrase inside a longer one is ignored.
contractions: s m d ll re ve
negating_contractions: t
conjunctions: and also plus or but vs versus n
stop_words: >-
  a about accept actually after again all allowed already am an any anything anywhere are around as
  ask at be because been before being bring by can check come coming contain contains could
  currently dear did didn't do does doesn't doing don't each else exactly for free from get give go
  going got guys had has have having he her here him his how i id if im in into is isn't it its just
  kind kinds kindly know let like looking ma madam make many may maybe me might mine more much must
  my near nearby need no not now of off offer oh on one ones only our out please pls plz possible
  provide question quick r really right say see send share she should show sir so some something
  somewhere sorry still take tell than that the their them then there these they this those to today
  tomorrow too u up ur us very wanna want wanted was wasn't we well were what whats when where which
  who why will with wondering would ya yet you your yours two three four five six ten dozen couple
  few aren't can't cannot couldn't hasn't haven't won't bout
special_characters: é
common_words: >-
  always another answer back bad best better big call change day days different done down early easy
  enough even evening ever every everything feel find first friend full happy home house keep last
  late later leave less life little long look lot love mean minutes money month morning most name
  never new next night nothing number off old other over people person place put ready said same
  shop should since size small soon start stop store such sure thing things think through time try
  under until use wait way week weekend went while without work year years yesterday monday tuesday
  wednesday thursday friday saturday sunday
attribute_words: size sizes color colors colour colours model models flavor flavors flavour flavours
# Words that stand for each other in the name of a product or service.
name_synonyms: >-
  medium/m gray/grey color/colour/dye/dyed case/cover cases/covers/case band/strap
  headphones/headset/earphones meter/meters/metre/metres/m small/smaller/s large/larger/big/bigger/l
  choc/chocolate ip/iphone sd/microsd/memory
# After a number, in any language, these name another model: "14 Pro".
model_qualifiers: pro max plus ultra lite fe
# A number before one of these is no quantity.
units: gb tb mb w v mah m mm cm ft inch inches kg g ml oz lb meter meters
# Ignored like stop words, except in the name of a product.
filler_words: other type stuff item items regular normal standard yo
intents:
  greeting: >-
    hi, hii, hello, helo, hey, heya, hiya, howdy, greetings, good morning, good afternoon, good
    evening, good day, how are you, how is it going, how's it going, what's up, anyone there, are you there, help,
    can you help, have a question
  introduction: my name is
  thanks: >-
    thanks, thank, thx, thanx, tnx, ty, cheers, appreciate*, thanks a lot, thanks for your help,
    thank you for your help, thanks for the info, helpful
  praise: >-
    love, loved, delicious, amazing, beautiful, gorgeous, yummy, wonderful, fantastic, so good,
    looks great, looks good, well done, you are the best, was great, were great, great job, great
    service
  goodbye: >-
    bye, goodbye, good night, see you, see ya, take care, have a nice day, have a good day, have a
    great day, that's all, that is all, nothing else
  acknowledgement: >-
    ok, okay, k, alright, got it, i see, great, cool, nice, perfect, fine, good, awesome, sounds
    good, understood, no, nope, no thanks, no thank you, never mind, no problem, no worries, think
    about it, lol, haha, hmm, wow, ugh
  affirmation: yes, yeah, yep, yup, sure, of course
  negation: not, don't, didn't, wasn't, isn't, never
  condition: what if, what happens if, in case, if it, if my, if the, if it's, if they
  question: >-
    what time, what, whats, when, where, which, why, how, who, do you, do u, do i, does, can i, can
    you, can u, can we, could you, is there, is it, is the, is this, are the, any, are there, are
    you, r u, is your, are your, how much does it weigh, you or someone
  identity: >-
    bot, robot, chatbot, ai, automated, who are you, who is this, your name, are you real, are you
    human, are you a human, are you a person, are you a real person, is this a real person, is this
    a human, is this a person, am i talking, am i speaking, am i chatting
  person: >-
    human, person, real person, live person, actual person, agent, live agent, operator,
    representative, manager, someone, somebody, owner, staff, customer service, customer support,
    call me, call me back
  talk: talk, speak, chat, connect me, transfer me, put me through
  complaint: >-
    complain*, terrible, awful, horrible, disgusting, unacceptable, disappoint*, worst, rude, angry,
    scam, fraud, stale, moldy, mouldy, ruined, unhappy, not happy, not good, useless, ridiculous,
    never arrived, never came, hasn't arrived, not arrived, didn't arrive, still waiting, arrived
    broken, arrived damaged, came broken, came damaged, is broken, was broken, was damaged, was
    cold, was late, was burnt, was dry, was bad, very bad, is missing, was missing, wrong item,
    wrong order, the wrong, is wrong, was wrong, charged twice, charged me twice, overcharged, not
    working, doesn't work, stopped working, made me sick, got sick, hate, only got, only received,
    spelled wrong, totally dry, arrived crushed, came crushed, dead on arrival, won't turn on, order
    is late, delivery is late, package is late, was raw, were raw, isn't working
  price: &price >-
    price, prices, pricing, priced, cost, costs, how much, hw much, rates, charge, charges, fee,
    fees, what's the price, what is the price, how much is it, how much does, how much for
  stock: >-
    in stock, stock, available, availability, do you have, do u have, you have, have you got, got
    any, anything for, sell, do you sell, carry, sold out, left, are there any, is there any, u got,
    you got, u have, for sale
  quantity: how many, quantity, units, pieces, pcs, hw many
  buy: >-
    buy, order, place an order, purchase, i'll take, i'll have, i'd like, i'd love, i would like, i
    want, i need, can i get, can i have, can i order, can i buy
  details: >-
    interested, tell me about, tell me more, more about, details, describe, description, info,
    information, what's in, what is in, made of, difference between
  price_list: >-
    price list, pricelist, list of prices, menu, full menu, products, services, what do you sell,
    what do you have, what do you offer, what else do you have, your prices, all prices, what do you
    recommend
  catalog: catalog, catalogue
  file: file, pdf, brochure, document, photo, photos, picture, pictures, pic, pics, send me
topics:
  price: *price
  currency: dollar, dollars, euro, euros, pounds, rupees, rs
  hours: >-
    hours, open, opens, opening, close, closes, closed, closing, timing, timings, shut, opening
    times, work saturday*, work sunday*, work monday*, work weekends, how late are you, what time
    can i come
  holiday: christmas, xmas, easter, thanksgiving, new year, holiday*
  address: >-
    address, located, location, directions, where are you, where r u, where is the shop, where is
    your, where is the store, find you, find us, get there, get to you, whereabouts, based, where we
    are, physical store, physical shop, showroom, online only, where's the shop, where's the store,
    where's your
  delivery: >-
    deliver*, ship, ships, shipping, shipped, postage, courier, dispatch*, to my house, to my home,
    to my door, to my office, bring it to, it arrive, to arrive, it get here, to get here
  order_status: my order, my package, my parcel, where is my, track, tracking, order status
  pickup: pickup, pick up, pick it up, collect, takeaway, takeout
  payment: >-
    pay, paying, payment, payments, cash, card, cards, credit, debit, visa, mastercard, amex,
    paypal, contactless, venmo, zelle, apple pay, cash when i pick up, pay when i pick up, pay at
    pickup, pay on pickup
  deposit: deposit, extra, surcharge
  parking: parking, park, my car, the car, by car, garage
  phone: phone number, telephone, contact, call you, call us, your number
  booking: book, booking, bookings, appointment*, reservation*, reserve
  walk_in: walk in, walk ins, without an appointment, drop in
  cancellation: cancel*, reschedul*
  dimensions: how big, how large, how small, dimensions, measurements
  warranty: warranty, warranties, guarantee*, if it breaks, if it stops working
  pets: pet, pets, dog, dogs, puppy, cat, cats, animals
  children: kid, kids, child, children, toddler*
  accessibility: wheelchair*, accessib*, step free, disabled
  wifi: wifi, wi-fi, internet
  voucher: gift card, gift cards, voucher*, gift certificate*
  jobs: jobs, a job, hiring, vacanc*, career*
  refund: >-
    refund*, return, returns, returned, returning, money back, exchange*, send it back, send them
    back, swap it
  discount: discount*, coupon*, promo, promos, promotion*, deal, deals, offers, on sale
  allergy: allerg*, intoleran*
  gluten: gluten, wheat, celiac*, coeliac*
  nuts: nut, nuts, peanut*, walnut*, hazelnut*
  dairy: dairy, lactose, milk
  egg: egg, eggs, eggless
  vegan: vegan*, plant based
  halal: halal
  health: pregnan*, diabet*, breastfeeding, medication*, side effect*, safe, toxic, poison*
  bargaining: >-
    any cheaper, it cheaper, them cheaper, for cheaper, go cheaper, do cheaper, bit cheaper, best
    price, better price, lowest price, last price, your lowest, ur lowest, go lower, any lower, best
    offer, take offers, accept offers, open to offers, negotia*, haggl*, price* firm, price* is
    firm, prices are firm, prices are final, prices are fixed, price match
  invoice: invoice*, a receipt, tax receipt, vat receipt, proof of purchase, receipts
  installments: installment*, instalment*, pay monthly, financing, klarna, afterpay, payment plan
  authenticity: genuine, authentic*, original, legit, fake, fakes, knockoff*, replica*, counterfeit*
  item_condition: >-
    brand new, is it new, is this new, are they new, are these new, new or used, sealed, unopened,
    refurbished, second hand, pre-owned
  wholesale: wholesale, bulk, reseller*, resale, trade price*
  minimum_order: minimum, min order, least i can order, smallest order
  customization: custom, customiz*, customis*, personaliz*, personalis*, bespoke, made to order
  catering: cater, caters, catering, food for, company party, office party, corporate event*
  seating: seating, seats, eat in, dine in, sit down, sit inside, sit outside, to sit
  storage: >-
    stay fresh, stays fresh, keep fresh, keep for, keeps for, shelf life, fridge, refrigerat*, store
    it, store them, storage, freeze*, store the
  servings: serves, servings, portions, feed, feeds, many people
  loyalty: loyalty, loyalty card*, rewards, stamp card*, punch card*
  gift_wrapping: gift wrap*, giftwrap*, wrap it, wrapping
  late_arrival: if i am late, if i'm late, if i arrive late, late arrival*, lateness, grace period
  brands: brand, brands, products do you use
  weight: weigh, weighs, weight, how heavy
  battery: battery, battery life, battery last*
  fast_charging: fast charg*, quick charg*, power delivery
  waterproofing: waterproof, water proof, water resistant, get wet
  wattage: watts, wattage
  microphone: mic, microphone
# What follows one of these phrases is not the product that the customer asks about.
relations:
  compatibility: >-
    compatib*, work with, works with, work on, works on, work for, works for, fit, fits, use it
    with, use it on
  contents: come with, comes with, include*, in the box
