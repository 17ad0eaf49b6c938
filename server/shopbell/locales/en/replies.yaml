greeting:
  friendly: 'Hi[ {name}]!'
  formal: 'Hello[ {name}], and thank you for your message.'
  brief: 'Hi[ {name}].'
  playful: 'Hey[ {name}]! 👋'
  seller: 'Hi[ {name}], great to hear from you!'
disclosure:
  friendly: "I'm the virtual assistant[ at {business}]."
  formal: 'I am the virtual assistant[ of {business}].'
  brief: 'Virtual assistant[ for {business}] here.'
help_offer:
  friendly: 'How can I help?'
  formal: 'How may I assist you?'
  brief: 'What do you need?'
  playful: 'What can I do for you today?'
  seller: 'What are you looking for today?'
closing:
  friendly: '[Hope that helps, {name}!]'
  brief: ''
  formal: 'Please let me know if you need anything further[, {name}].'
  playful: 'Ask away if you need more[, {name}]! 😊'
  seller: 'What else can I help you find[, {name}]?'
thanks:
  friendly: "You're welcome[, {name}]!"
  formal: 'You are most welcome[, {name}].'
  brief: 'No problem.'
  playful: 'Anytime[, {name}]! 🙌'
  seller: "My pleasure[, {name}]! Message us whenever you'd like something."
praise:
  friendly: "Thank you[, {name}], that's lovely to hear!"
  formal: 'Thank you for your kind words[, {name}].'
  brief: 'Thank you.'
  playful: 'Aww, thank you[, {name}]! 🥰'
goodbye:
  friendly: 'Bye[ {name}], take care!'
  formal: 'Thank you for contacting us[, {name}]. Goodbye.'
  brief: 'Bye.'
  playful: 'See you[, {name}]! 👋'
  seller: 'Thanks for stopping by[, {name}]. Hope to see you soon!'
acknowledgement:
  friendly: "I'm here if you need anything else."
  formal: 'I remain at your disposal.'
  brief: 'OK.'
  playful: 'Just shout if you need me! 😊'
identity:
  friendly: "I'm the virtual assistant[ at {business}], not a person. Just ask if you'd like to talk to someone on the team."
  formal: 'I am the virtual assistant[ of {business}], not a person. You may ask for a member of our team at any time.'
unsure:
  friendly: "I'm not sure about that[, {name}], so I've asked a person on our team to reply here."
  formal: 'I do not have that information. I have passed your question to a member of our team, who will reply here.'
  brief: 'Not sure. A person will reply here.'
  playful: "Ooh, you've got me there! 🤔 I've asked a person on the team to reply here."
  seller: "I want to get that right for you, so I've asked a person on our team to reply here."
partly_unsure: 'As for “{question}”, I have asked a person on our team to reply here.'
person_requested:
  friendly: "Of course[, {name}]. I've let the team know, and a person will reply here."
  formal: 'Certainly. A member of our team will reply here.'
  brief: 'A person will reply here.'
  playful: 'On it! 🙋 A person from the team will reply here.'
complaint:
  friendly: "I'm really sorry about that[, {name}]. I've told the team, and a person will reply here."
  formal: 'Please accept our apologies. A member of our team will look into this and reply here.'
  brief: 'Sorry about that. A person will reply here.'
forwarded:
  friendly: "I've passed this on to the team, and a person will follow up here."
  formal: 'I have passed this to our team, who will follow up here.'
forwarded_again:
  friendly: "I've added that to my note for the team, so they'll answer it too."
  formal: 'I have added this to my note for our team, who will answer it as well.'
partly_forwarded: 'A person on our team will answer the rest of your message.'
not_found:
  friendly: "I couldn't find that exact item, so I've asked a person on our team to check."
  formal: 'I could not find that exact item. A member of our team will check and reply here.'
price:
  friendly: '{product} is {price}.'
  formal: 'The price of {product} is {price}.'
  brief: '{product}: {price}.'
  playful: '{product} can be yours for {price}!'
  seller: 'Great choice! {product} is {price}.'
in_stock:
  friendly: '{product} is available[ for {price}].'
  formal: '{product} is available[ at a price of {price}].'
  brief: '{product}: available[, {price}].'
  playful: "You're in luck! {product} is available[ for {price}]."
  seller: 'Great choice! {product} is available right now[ for {price}].'
stock_count: 'We have {count} left.'
sold_out:
  friendly: 'Sorry, {product} is sold out and unavailable right now.'
  formal: 'Unfortunately, {product} is sold out at present.'
  brief: '{product}: sold out.'
  playful: 'Oh no, {product} is sold out right now! 😢'
sold_out_list: 'Sold out right now: {products}.'
alternatives: 'We do have {products}.'
product_list:
  friendly: "Here's what we have:"
  formal: 'We currently offer the following:'
  brief: 'Prices:'
  playful: "Ta-da! Here's what we've got:"
  seller: "Here's what you can get today:"
more_products: "There's more, too. Tell me what you're looking for and I'll check."
price_range: 'Prices: {prices}.'
which_variant:
  friendly: 'Which type or model are you looking for?'
  formal: 'Which type or model do you require?'
order_by_message: 'Send us a direct message to order.'
which_product: 'Which product or service do you mean?'
file:
  friendly: "Here's the file: {file}"
  formal: 'Please find the file attached: {file}'
catalog: 'Here is our catalog.'
catalog_caption: 'Our catalog'
location_received: 'Thanks for sharing the location.'
audio_unclear: "Sorry, I couldn't make out that voice message. Could you repeat it or type it?"
audio_unsupported: "Sorry, I can't listen to voice messages. Could you type your question as text?"
media_unsupported: "Sorry, I can't open that here. Could you type your question as text?"
media_too_large: 'Sorry, that file is too large for me. Could you send a smaller one, or type your question as text?'
media_failed: "Sorry, I couldn't open that. Could you send it again, or type your question as text?"
media_received: 'Thanks for sending that. What would you like to know about it?'
