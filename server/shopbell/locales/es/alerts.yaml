customer: 'Un cliente'

keyword.title: '{contactName} mencionó «{word}»'
keyword.body: '{excerpt}'

handoff.title: '{contactName} te necesita'
handoff.body: 'El bot no supo qué responder.'
handoff.body.person_requested: 'Pidió hablar con una persona.'
handoff.body.complaint: 'Tiene una queja.'
handoff.body.auto_responder: 'El bot se detuvo porque parecen respuestas automáticas.'
handoff.body.reply_failed: 'El bot no pudo escribir una respuesta.'
handoff.body.late_message: 'Su mensaje llegó tarde, así que el bot no respondió.'

send_failed.title: 'Mensaje no enviado'
send_failed.body: '{contactName} quizá no recibió un mensaje. Abre el chat para ver el motivo.'

channel_error.title: '{provider} necesita tu atención'
channel_error.body: 'El bot no podrá responder ahí hasta que vuelvas a conectarlo.'
channel_error.body.account_restricted: '{provider} restringió tu cuenta.'
channel_error.body.payment_required: 'Revisa el método de pago de tu cuenta de {provider}.'

comment_flagged.title: 'Un comentario te necesita'
comment_flagged.body: '{contactName} comentó una de tus publicaciones.'

new_order.title: 'Nuevo pedido #{number}'
new_order.body: '{contactName} · {amount}'
new_order.body.draft: '{contactName} · {amount}. Añade tus instrucciones de pago para que pueda pagar.'

receipt_to_check.title: 'Comprobante por revisar'
receipt_to_check.title.cancelled: 'Comprobante enviado tras la cancelación'
receipt_to_check.body: '{contactName} · {label} · {amount}'

new_booking.title: 'Nueva cita'
new_booking.title.pending_payment: 'Nueva cita, pendiente de pago'
new_booking.body: '{contactName} · {serviceName} · {start}'
booking_rescheduled.title: 'Cita reprogramada'
booking_rescheduled.body: '{contactName} · {serviceName} · {start}'
booking_cancelled.title: 'Cita cancelada'
booking_cancelled.body: '{contactName} · {serviceName} · {start}'

google_error.title: 'Vuelve a conectar Google'
google_error.body: 'Tu hoja de cálculo o tu calendario no se actualizará hasta que lo hagas.'
google_error.body.spreadsheet_missing: 'No encontramos tu hoja de pedidos.'

provider.whatsapp: WhatsApp
provider.instagram: Instagram
provider.messenger: Messenger
provider.tiktok: TikTok
provider.telegram: Telegram
provider.website: El chat de tu web
provider.mercado_libre: Mercado Libre
provider.ebay: eBay
provider.trendyol: Trendyol
provider.other_marketplace: Tu marketplace
