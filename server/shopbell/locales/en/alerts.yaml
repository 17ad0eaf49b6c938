# Texts for the owner: <notification type>.<title or body>[.<its reason or status parameter>].
customer: 'A customer'

keyword.title: '{contactName} mentioned “{word}”'
keyword.body: '{excerpt}'

handoff.title: '{contactName} needs you'
handoff.body: "The bot wasn't sure how to answer."
handoff.body.person_requested: 'They asked to talk to a person.'
handoff.body.complaint: 'They have a complaint.'
handoff.body.auto_responder: 'The bot stopped because these look like automatic replies.'
handoff.body.reply_failed: "The bot couldn't write a reply."
handoff.body.late_message: "Their message arrived late, so the bot didn't answer."

send_failed.title: 'Message not sent'
send_failed.body: '{contactName} may not have received a message. Open the chat to see why.'

channel_error.title: '{provider} needs your attention'
channel_error.body: "The bot can't answer there until you reconnect it."
channel_error.body.account_restricted: '{provider} has restricted your account.'
channel_error.body.payment_required: 'Check the payment method of your {provider} account.'

comment_flagged.title: 'A comment needs you'
comment_flagged.body: '{contactName} commented on one of your posts.'

new_order.title: 'New order #{number}'
new_order.body: '{contactName} · {amount}'
new_order.body.draft: '{contactName} · {amount}. Add your payment instructions so they can pay.'

receipt_to_check.title: 'Receipt to check'
receipt_to_check.title.cancelled: 'Receipt sent after cancellation'
receipt_to_check.body: '{contactName} · {label} · {amount}'

new_booking.title: 'New booking'
new_booking.title.pending_payment: 'New booking, not paid yet'
new_booking.body: '{contactName} · {serviceName} · {start}'
booking_rescheduled.title: 'Booking moved'
booking_rescheduled.body: '{contactName} · {serviceName} · {start}'
booking_cancelled.title: 'Booking cancelled'
booking_cancelled.body: '{contactName} · {serviceName} · {start}'

google_error.title: 'Reconnect Google'
google_error.body: "Your spreadsheet or calendar won't update until you do."
google_error.body.spreadsheet_missing: "We can't find your orders spreadsheet."

provider.whatsapp: WhatsApp
provider.instagram: Instagram
provider.messenger: Messenger
provider.tiktok: TikTok
provider.telegram: Telegram
provider.website: Your website chat
provider.mercado_libre: Mercado Libre
provider.ebay: eBay
provider.trendyol: Trendyol
provider.other_marketplace: Your marketplace
