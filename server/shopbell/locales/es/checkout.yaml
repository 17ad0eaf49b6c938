heading:
  friendly: 'Este es tu pedido:'
  formal: 'Este es su pedido:'
pickup_heading:
  friendly: 'Este es tu pedido, para recoger:'
  formal: 'Este es su pedido, para recoger:'
ask_to_place: '¿Hago el pedido?'
ask_fulfilment: '¿Es para recoger o con envío a domicilio[ por {fee}]?'
ask_address: '¿A qué dirección lo enviamos?'
ask_to_continue: '¿Seguimos con el pedido?'
too_many_lines: 'Un pedido admite hasta {count} productos distintos, así que dejé fuera el resto.'
discarded: 'Sin problema, descarté ese pedido.'
