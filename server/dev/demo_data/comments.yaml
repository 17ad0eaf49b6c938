# `post` is an index into the simulator's SAMPLE_POSTS. Oldest first.
- provider: messenger
  post: 2
  customer: { name: Helen Brooks }
  minutes_ago: 1500
  text: That looks wonderful! Where is your shop?
  reply: Thank you, Helen! You'll find us at 42 Maple Street, next to the library.
- provider: instagram
  post: 1
  customer: { name: Marco Bellini, handle: marco.bakes }
  minutes_ago: 260
  text: How much is the sourdough?
  reply: Hi Marco! A sourdough loaf is $9.00.
- provider: messenger
  post: 2
  customer: { name: Greg Palmer }
  minutes_ago: 95
  text: My cake arrived an hour late on Saturday. Really disappointed.
  reply: I'm sorry about that, Greg. I've told the team, and they'll get back to you.
  attention_reason: complaint
- provider: instagram
  post: 0
  customer: { name: Noor Haddad, handle: noor.h }
  minutes_ago: 48
  text: Could you make a vegan one?
  attention_reason: unsure
- provider: instagram
  post: 0
  customer: { name: Sofía Reyes, handle: sofi.reyes }
  minutes_ago: 12
  text: ¡Qué buena pinta! ¿Cuánto cuesta la lemon tart?
  reply: ¡Hola, Sofía! Lemon tart cuesta $28.00.
