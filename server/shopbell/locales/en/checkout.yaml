heading:
  friendly: "Here's your order:"
  formal: 'Your order is as follows:'
  brief: 'Your order:'
pickup_heading:
  friendly: "Here's your order, for pickup:"
  formal: 'Your order for pickup is as follows:'
  brief: 'Your order, for pickup:'
ask_to_place:
  friendly: 'Shall I place it?'
  formal: 'May I place this order for you?'
  brief: 'Place it?'
  playful: 'Shall I place it? 😊'
ask_fulfilment: 'Will you pick it up, or would you like delivery[ for {fee}]?'
ask_address: 'What address should we deliver to?'
ask_to_continue: 'Would you like to go on with your order?'
too_many_lines: 'One order can have up to {count} different products, so I left out the rest.'
discarded:
  friendly: "No problem, I've dropped that order."
  formal: 'Certainly. I have discarded that order.'
