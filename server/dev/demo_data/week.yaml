# One visit of a customer each. A customer who is not in customers.yaml orders at the counter.
#
# messages: [author, content, ...titles of the bot's sources]. The content is a text, or a mapping
#   with any of text, context, file (in media/), name and transcript.
# order: follows the messages. The owner then sets each of its `statuses`.
# booking: follows the messages. `day_index` counts the full working days from today.

- customer: Lucía Moreno
  days_ago: 6
  time: '09:12'
  order:
    request: 'Buenos días, quiero 6 cinnamon rolls y un sourdough, con envío a 18 Orchard Lane'
    items: { Cinnamon roll: 6, Sourdough loaf: 1 }
    address: 18 Orchard Lane
    agreement: Sí, gracias
    receipt: true
    statuses: [paid, fulfilled]
- customer: Sam Carter
  days_ago: 6
  time: '11:40'
  order:
    { items: { Birthday cake: 1, Coffee: 1 }, note: 'Happy 7th, Ava!', statuses: [paid, fulfilled] }

- customer: Website visitor
  days_ago: 5
  time: '21:47'
  messages:
    - [customer, 'Can I pay by card?']
    - [bot, 'Hi! You can pay by bank transfer, or by card or cash in the shop.', Payment methods]
- customer: Priya Raman
  days_ago: 5
  time: '10:05'
  messages:
    - [customer, { text: 'Anything gluten-free?', context: { kind: story_reply } }]
    - - bot
      - Hi Priya! Our brownies are made without gluten, but everything is baked in a kitchen that handles wheat.
      - Gluten-free
  order:
    request: That's fine! 12 brownies and a lemon tart to 7 Canal Street, apartment 3B please
    items: { Brownie: 12, Lemon tart: 1 }
    address: 7 Canal Street, apartment 3B
    agreement: yes 🙌
    receipt: true
    statuses: [paid, fulfilled]

- customer: Grace Miller
  days_ago: 4
  time: '19:26'
  messages:
    - [customer, 'Hello, how far ahead do I need to order a birthday cake?']
    - - bot
      - Hi Grace! Birthday cakes need two days' notice. We can write a short message on top for free.
      - Birthday cakes
  booking:
    request: Could I come for a cake tasting on {weekday} at 10?
    service: Cake tasting
    day_index: 0
    time: '10:00'
    note: For her mother's 70th. No nuts.
    agreement: Yes please
- customer: Hannah Lindqvist
  days_ago: 4
  time: '08:31'
  order:
    request: Hi! One birthday cake please, I'll pick it up
    items: { Birthday cake: 1 }
    note: Pink, with strawberries
    agreement: Yes, thanks
    receipt: true
    statuses: [paid, fulfilled]

- customer: Priya Raman
  days_ago: 3
  time: '20:14'
  messages:
    - - customer
      - text: Thank you! Your tart was the star of our party.
        file: tart-turning.mp4
        transcript: A lemon tart with meringue and raspberries turns on a wooden table.
    - [bot, "You're welcome, Priya!"]
- customer: Tom Becker
  days_ago: 3
  time: '15:02'
  messages:
    - [customer, 'Hi there']
    - [customer, 'Can you send your prices?']
    - [bot, "Hi Tom! Here's our price list."]
    - [bot, { file: price-list.pdf, name: Price list.pdf }]
  booking:
    request: Can I book a cake tasting for {weekday} at 4?
    service: Cake tasting
    day_index: 0
    time: '16:00'
    agreement: 'Yes'
- customer: Maple Street Library
  days_ago: 3
  time: '09:20'
  order: { items: { Cinnamon roll: 12, Coffee: 10 }, note: Book club, statuses: [paid, fulfilled] }

- customer: Amira Khan
  days_ago: 2
  time: '13:18'
  messages:
    - [customer, 'مرحبا، كم سعر Birthday cake؟']
    - [bot, 'مرحباً أميرة! سعر Birthday cake هو 45.00 US$.', Birthday cake]
- customer: Marcus Webb
  days_ago: 2
  time: '22:38'
  booking:
    request: hey is the bread class free on {weekday} at 1:30?
    service: Bread class
    day_index: 0
    time: '13:30'
    agreement: yep
    receipt: true
- customer: Elif Yılmaz
  days_ago: 2
  time: '07:52'
  order:
    request: One sourdough loaf for pickup please
    items: { Sourdough loaf: 1 }
    agreement: 'Yes'
    statuses: [paid, fulfilled]

- customer: João Pereira
  days_ago: 1
  time: '08:44'
  messages:
    - [customer, 'Olá, tem almond croissant?']
    - [bot, 'Olá, João! No momento, Almond croissant está esgotado.', Almond croissant]
  order:
    request: Então quero 4 cinnamon rolls, vou buscar
    items: { Cinnamon roll: 4 }
    agreement: Pode ser
    statuses: [cancelled]
- customer: Tom Becker
  days_ago: 1
  time: '14:10'
  order:
    request: A dozen cinnamon rolls for the office please. I'll collect them
    items: { Cinnamon roll: 12 }
    note: Collecting at four
    agreement: Go ahead
    receipt: true
    statuses: [paid]
- customer: Ruth Abrams
  days_ago: 1
  time: '11:25'
  order: { items: { 'Carrot cake, large': 1 }, statuses: [paid, fulfilled] }

- customer: Camila Rojas
  minutes_ago: 290
  messages:
    - [customer, '¿Tienen 5 cajas disponibles?']
    - [bot, '¡Hola! Sí, nos quedan 12.', Caja de 12 galletas de limón]
- customer: Hannah Lindqvist
  minutes_ago: 235
  messages:
    - - customer
      - text: We loved this one!
        file: party-table.jpg
        transcript: A pink birthday cake with strawberries, beside a coffee and brownies.
    - [customer, 'Do you make wedding cakes?']
    - [bot, "Hi Hannah! I'm not sure about that, so I've asked the team to answer you here."]
  unanswered_question: Do you make wedding cakes?
- customer: Jess Navarro
  minutes_ago: 170
  messages:
    - [customer, 'are you open on sunday?']
    - - bot
      - Hi Jess! We're open Tuesday to Saturday from 7 am to 6 pm, and Sunday from 8 am to 2 pm.
      - Opening hours
  booking:
    request: can i do the bread class on {weekday} at 2?
    service: Bread class
    day_index: 1
    time: '14:00'
    agreement: yes!!
- customer: Orchard Dental
  minutes_ago: 140
  order: { items: { Birthday cake: 1, Brownie: 10 }, note: Will call back with the date }
- customer: Elif Yılmaz
  minutes_ago: 95
  unread: true
  messages:
    - [customer, 'Is there parking near you?']
    - [bot, "Hi Elif! There's free parking behind the shop.", Address and parking]
    - - customer
      - context:
          kind: location
          text: Union Square
          url: https://www.google.com/maps/search/?api=1&query=40.7359,-73.9911
    - - customer
      - file: on-my-way.ogg
        transcript: Thanks! I'm just leaving the square, so I'll be there in ten minutes.
- customer: Tom Becker
  minutes_ago: 48
  taken_over: true
  messages:
    - [customer, 'Could you pack the rolls in two boxes?']
    - [owner, "Of course, Tom. I'll have them ready."]
    - [owner, 'See you at four!']
- customer: Maya Singh
  minutes_ago: 31
  unread: true
  messages:
    - [customer, 'hi']
    - [customer, 'do you deliver?']
    - - bot
      - Hi Maya! We deliver across town for $5.00. Order before noon for same-day delivery.
      - Delivery
  order:
    request: great, a small carrot cake and 6 brownies to 230 Hudson Avenue
    items: { 'Carrot cake, small': 1, Brownie: 6 }
    address: 230 Hudson Avenue
    agreement: yes please
- customer: Daniel Okafor
  minutes_ago: 16
  unread: true
  messages:
    - [customer, 'How much is the sourdough?']
    - - bot
      - Hi Daniel! I'm the assistant at Lemon Tree Bakery. A sourdough loaf is $9.00.
      - Sourdough loaf
    - [customer, 'Is it safe for a sesame allergy?']
    - [bot, "I don't want to guess on that, Daniel. I've asked the team to answer you here."]
  unanswered_question: Is it safe for a sesame allergy?
- customer: Lucía Moreno
  minutes_ago: 7
  unread: true
  messages:
    - - customer
      - file: tart-price.ogg
        transcript: Hola, buenos días. ¿Cuánto cuesta la lemon tart? Es para un cumpleaños.
    - [bot, &price '¡Hola, Lucía! Lemon tart cuesta $28.00.', Lemon tart]
    - [customer, { text: '¿Les quedan?', context: { kind: quote, text: *price } }]
    - [bot, 'Sí, nos quedan 6.', Lemon tart]
  order:
    request: Quiero dos para el sábado, con envío a 18 Orchard Lane.
    items: { Lemon tart: 2 }
    address: 18 Orchard Lane
    note: Para el sábado
    agreement: Sí, por favor
    receipt: true
