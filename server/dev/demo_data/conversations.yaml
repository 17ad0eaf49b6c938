# Each message is [author, content, ...titles of the sources that the bot used].
# The content is a text, or a mapping that message_content.py describes.
- provider: whatsapp
  customer: { display_name: Lucía Moreno, phone: '+12025550114' }
  language: es
  minutes_ago: 6
  unread: true
  messages:
    - [customer, { sample: voice_note, transcript: 'Hola, ¿cuánto cuesta la lemon tart?' }]
    - [
        bot,
        '¡Hola, Lucía! Soy el asistente de Lemon Tree Bakery. Lemon tart cuesta $28.00.',
        Lemon tart,
      ]
    - [
        customer,
        {
          text: '¿Les quedan para hoy?',
          context:
            {
              kind: quote,
              text: '¡Hola, Lucía! Soy el asistente de Lemon Tree Bakery. Lemon tart cuesta $28.00.',
            },
        },
      ]
    - [bot, 'Sí, nos quedan 6.', Lemon tart]
- provider: instagram
  customer: { display_name: Daniel Okafor, handle: dan.okafor }
  minutes_ago: 14
  unread: true
  unanswered_question: Is it safe for a sesame allergy?
  messages:
    - [customer, 'How much is the sourdough?']
    - [
        bot,
        "Hi Daniel! I'm the assistant at Lemon Tree Bakery. A sourdough loaf is $9.00.",
        Sourdough loaf,
      ]
    - [customer, 'Is it safe for a sesame allergy?']
    - [bot, "I don't want to guess on that, Daniel. I've asked the team to answer you here."]
- provider: website
  customer: { display_name: Maya Singh }
  minutes_ago: 31
  unread: true
  messages:
    - [customer, 'hi']
    - [customer, 'do you deliver?']
    - [
        bot,
        'Hi Maya! We deliver across town for $5.00. Order before noon for same-day delivery.',
        Delivery,
      ]
- provider: messenger
  customer: { display_name: Tom Becker }
  minutes_ago: 48
  taken_over: true
  messages:
    - [customer, 'Are you open on Sunday?']
    - [
        bot,
        "Hi Tom! We're open Tuesday to Saturday from 7 am to 6 pm, and Sunday from 8 am to 2 pm.",
        Opening hours,
      ]
    - [customer, 'Can you send your menu?']
    - [owner, { sample: pdf }]
    - [customer, 'Could I collect my cake at four today instead?']
    - [owner, "Of course, Tom. I'll have it boxed."]
    - [owner, 'See you at four!']
- provider: telegram
  customer: { display_name: Elif Yılmaz, handle: elifyilmaz }
  minutes_ago: 190
  unread: true
  messages:
    - [customer, 'Is there parking near you?']
    - [bot, "Hi Elif! There's free parking behind the shop.", Address and parking]
    - [
        customer,
        {
          context:
            {
              kind: location,
              text: Union Square,
              url: 'https://www.google.com/maps/search/?api=1&query=40.7359,-73.9911',
            },
        },
      ]
    - [customer, { sample: voice_note, transcript: "Thanks, I'm two minutes away." }]
- provider: whatsapp
  customer: { display_name: João Pereira, phone: '+12025550167' }
  language: pt
  minutes_ago: 1500
  messages:
    - [customer, 'Olá, tem almond croissant?']
    - [bot, 'Olá, João! No momento, Almond croissant está esgotado.', Almond croissant]
    - [customer, 'E cinnamon roll?']
    - [bot, 'Temos, sim! Cinnamon roll custa US$ 3,50.', Cinnamon roll]
- provider: whatsapp
  customer: { display_name: أميرة خان, phone: '+12025550139' }
  language: ar
  minutes_ago: 3100
  messages:
    - [customer, 'مرحبا، كم سعر Birthday cake؟']
    - [bot, 'مرحباً أميرة! سعر Birthday cake هو 45.00 US$.', Birthday cake]
- provider: instagram
  customer: { display_name: Priya Raman, handle: priya.bakes }
  minutes_ago: 4600
  messages:
    - [customer, { text: 'Anything gluten-free?', context: { kind: story_reply } }]
    - [
        bot,
        'Hi Priya! Our brownies are made without gluten, but everything is baked in a kitchen that handles wheat.',
        Gluten-free,
      ]
    - [
        customer,
        {
          text: 'Perfect, thank you! Your tart was the star of our party.',
          sample: video,
          transcript: A lemon tart turning on a cake stand.,
        },
      ]
    - [bot, "You're welcome, Priya!"]
- provider: website
  customer: { display_name: '' }
  minutes_ago: 7300
  messages:
    - [customer, 'Can I pay by card?']
    - [bot, 'Hi! You can pay by bank transfer, or by card or cash in the shop.', Payment methods]
- provider: messenger
  customer: { display_name: Hannah Lindqvist }
  minutes_ago: 260
  unanswered_question: Do you make wedding cakes?
  messages:
    - [
        customer,
        {
          text: 'We loved this one!',
          sample: photo,
          transcript: 'A whole lemon tart, seen from above.',
        },
      ]
    - [customer, 'Do you make wedding cakes?']
    - [bot, "Hi Hannah! I'm not sure about that, so I've asked the team to answer you here."]
- provider: mercado_libre
  customer: { display_name: '', handle: CAMILA_ROJAS }
  language: es
  minutes_ago: 420
  listing:
    {
      external_id: MLM1042,
      title: Caja de 12 galletas de limón,
      price: '240.00',
      currency: MXN,
      available_quantity: 12,
    }
  messages:
    - [customer, '¿Tienen 5 cajas disponibles?']
    - [bot, '¡Hola! Sí, nos quedan 12.', Caja de 12 galletas de limón]
