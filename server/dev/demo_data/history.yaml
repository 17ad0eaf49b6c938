# Each visit of an earlier customer is one of these, chosen by weight.
- weight: 10
  wordings: ['Do you deliver?', 'Hi, do you deliver?', 'Is delivery available?', 'can you deliver']
  answer: &delivery We deliver across town for $5.00. Order before noon for same-day delivery.
  source: Delivery
- weight: 4
  wordings: ['How much is delivery?', 'Hello! How much is delivery?', 'delivery cost']
  answer: *delivery
  source: Delivery
- weight: 9
  wordings:
    ['How much is a birthday cake?', 'Hi! How much is a birthday cake?', 'birthday cake prices']
  answer: A birthday cake is $45.00.
  source: Birthday cake
- weight: 7
  wordings: ['Are you open on Sunday?', 'Good morning, are you open on Sunday?', 'sunday hours']
  answer: We're open Tuesday to Saturday from 7 am to 6 pm, and Sunday from 8 am to 2 pm.
  source: Opening hours
- weight: 5
  wordings: ['Anything gluten-free?', 'Do you have anything gluten free?']
  answer: Our brownies are made without gluten, but everything is baked in a kitchen that handles wheat.
  source: Gluten-free
- weight: 4
  wordings: ['Can I pay by card?', 'Do you take cards?', 'Do you accept cash?']
  answer: You can pay by bank transfer, or by card or cash in the shop.
  source: Payment methods
- weight: 4
  wordings: ['How much is the lemon tart?', 'lemon tart price']
  answer: A lemon tart is $28.00.
  source: Lemon tart
- weight: 3
  wordings: ['Is there parking?', 'Where can I park?']
  answer: There's free parking behind the shop.
  source: Address and parking
- weight: 3
  wordings: ['Where are you located?', "What's your address?"]
  answer: You'll find us at 42 Maple Street, next to the library.
  source: Address and parking
- weight: 3
  wordings: ['Any sourdough left?', 'Do you have sourdough today?']
  answer: Yes, we do! A sourdough loaf is $9.00.
  source: Sourdough loaf
- weight: 2
  wordings: ['My order is late', 'Still waiting for my cake', 'The delivery was late again']
  answer: &apology I'm sorry about that. I've asked the team to answer you here.
  owner_answer: So sorry! The driver is five minutes away.
- weight: 1
  wordings: ['The box was crushed', 'My tart arrived damaged']
  answer: *apology
  owner_answer: That shouldn't have happened. We'll bring you a new one today.
- weight: 1
  wordings: ['One brownie was missing', 'You forgot the candles']
  answer: *apology
  owner_answer: Our mistake, sorry. We'll drop it off this afternoon.
