# The customers who have a chat in week.yaml. `display_name` defaults to `name`.
- { name: Lucía Moreno, provider: whatsapp, phone: '+12025550114', language: es }
- { name: João Pereira, provider: whatsapp, phone: '+12025550167', language: pt }
- {
    name: Amira Khan,
    display_name: أميرة خان,
    provider: whatsapp,
    phone: '+12025550139',
    language: ar,
  }
- { name: Grace Miller, provider: whatsapp, phone: '+12025550121' }
- { name: Marcus Webb, provider: whatsapp, phone: '+12025550173' }
- { name: Daniel Okafor, provider: instagram, handle: dan.okafor }
- { name: Priya Raman, provider: instagram, handle: priya.bakes }
- { name: Jess Navarro, provider: instagram, handle: jessnav }
- { name: Tom Becker, provider: messenger }
- { name: Hannah Lindqvist, provider: messenger }
- { name: Elif Yılmaz, provider: telegram, handle: elifyilmaz }
- { name: Maya Singh, provider: website }
- { name: Website visitor, display_name: '', provider: website }
- name: Camila Rojas
  display_name: ''
  provider: mercado_libre
  handle: CAMILA_ROJAS
  language: es
  listing:
    external_id: MLM1042
    title: Caja de 12 galletas de limón
    price: '240.00'
    currency: MXN
    available_quantity: 12
