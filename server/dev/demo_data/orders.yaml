# Oldest first. A customer without a conversation is a walk-in.
- customer: Lucía Moreno
  minutes_ago: 27400
  items: { Birthday cake: 1 }
  note: 'Feliz cumpleaños, Sofía'
  statuses: [paid, fulfilled]
- customer: Tom Becker
  minutes_ago: 17300
  items: { 'Carrot cake, large': 1, Coffee: 2 }
  statuses: [paid, fulfilled]
- customer: Lucía Moreno
  minutes_ago: 11500
  items: { Cinnamon roll: 6, Sourdough loaf: 1 }
  address: 18 Orchard Lane
  statuses: [paid, fulfilled]
- customer: Priya Raman
  minutes_ago: 5800
  items: { Lemon tart: 1, Brownie: 12 }
  address: 7 Canal Street, apartment 3B
  statuses: [paid, fulfilled]
- customer: Elif Yılmaz
  minutes_ago: 4300
  items: { Sourdough loaf: 1 }
  statuses: [paid, fulfilled]
- customer: Sam Carter
  minutes_ago: 2900
  items: { Birthday cake: 1, Coffee: 1 }
  statuses: [paid, fulfilled]
- customer: João Pereira
  minutes_ago: 1490
  items: { Cinnamon roll: 4 }
  statuses: [cancelled]
- customer: Tom Becker
  minutes_ago: 1300
  items: { Cinnamon roll: 12 }
  note: Collecting at four
  statuses: [paid]
- customer: Maya Singh
  minutes_ago: 25
  items: { 'Carrot cake, small': 1, Brownie: 6 }
  address: 230 Hudson Avenue
  statuses: []
- customer: Lucía Moreno
  minutes_ago: 3
  items: { Lemon tart: 2 }
  address: 18 Orchard Lane
  note: Para el sábado
  statuses: []
  # The chat continues with this message, the payment request and a receipt.
  message: 'Quiero dos para el sábado, con envío a 18 Orchard Lane.'
