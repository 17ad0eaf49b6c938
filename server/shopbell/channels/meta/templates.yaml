# Utility templates by TemplateName. `examples` names the parameters and gives Meta's reviewers a
# value for each. Keys of `bodies` are Meta's language codes. A parameter cannot start or end a body.
# An account keeps the text it was created with, so a changed text needs a new TEMPLATE_NAME_PREFIX.
order_confirmation:
  examples:
    items: 2 × Lemon tart
    total: $9.00
  bodies:
    en: 'We have received your payment, and your order is confirmed: {{items}}. The total is {{total}}. Reply here if you have any questions about it.'
    es: 'Hemos recibido tu pago y tu pedido está confirmado: {{items}}. El total es {{total}}. Responde aquí si tienes alguna pregunta.'
    pt_BR: 'Recebemos o seu pagamento e o seu pedido está confirmado: {{items}}. O total é {{total}}. Responda aqui se tiver alguma dúvida.'
    fr: 'Nous avons reçu votre paiement et votre commande est confirmée : {{items}}. Le total est de {{total}}. Répondez ici si vous avez une question.'
    de: 'Wir haben Ihre Zahlung erhalten und Ihre Bestellung ist bestätigt: {{items}}. Der Gesamtbetrag ist {{total}}. Antworten Sie hier, wenn Sie Fragen haben.'
    it: 'Abbiamo ricevuto il pagamento e il tuo ordine è confermato: {{items}}. Il totale è {{total}}. Rispondi qui se hai domande.'
    tr: 'Ödemenizi aldık ve siparişiniz onaylandı: {{items}}. Toplam tutar: {{total}}. Bir sorunuz olursa bu mesajı yanıtlayabilirsiniz.'
    ar: 'استلمنا دفعتك وتم تأكيد طلبك: {{items}}. المبلغ الإجمالي هو {{total}}. يمكنك الرد هنا إذا كان لديك أي سؤال.'
appointment_confirmation:
  examples:
    service: Cake tasting
    time: Friday, March 5 at 10:00
  bodies:
    en: 'Your appointment for {{service}} is confirmed. Date and time: {{time}}. Reply here if you need to change or cancel it.'
    es: 'Tu cita para {{service}} está confirmada. Fecha y hora: {{time}}. Responde aquí si necesitas cambiarla o cancelarla.'
    pt_BR: 'O seu agendamento de {{service}} está confirmado. Data e hora: {{time}}. Responda aqui se precisar alterar ou cancelar.'
    fr: 'Votre rendez-vous pour {{service}} est confirmé. Date et heure : {{time}}. Répondez ici pour le modifier ou l’annuler.'
    de: 'Ihr Termin für {{service}} ist bestätigt. Datum und Uhrzeit: {{time}}. Antworten Sie hier, um ihn zu ändern oder abzusagen.'
    it: 'Il tuo appuntamento per {{service}} è confermato. Data e ora: {{time}}. Rispondi qui se devi spostarlo o annullarlo.'
    tr: 'Randevunuz onaylandı: {{service}}. Tarih ve saat: {{time}}. Değiştirmek veya iptal etmek için bu mesajı yanıtlayabilirsiniz.'
    ar: 'تم تأكيد موعدك لخدمة {{service}}. التاريخ والوقت: {{time}}. يمكنك الرد هنا إذا أردت تغييره أو إلغاءه.'
appointment_reminder:
  examples:
    service: Cake tasting
    time: Friday, March 5 at 10:00
  bodies:
    en: 'This is a reminder of your appointment for {{service}}. Date and time: {{time}}. Reply here if you need to change or cancel it.'
    es: 'Te recordamos tu cita para {{service}}. Fecha y hora: {{time}}. Responde aquí si necesitas cambiarla o cancelarla.'
    pt_BR: 'Este é um lembrete do seu agendamento de {{service}}. Data e hora: {{time}}. Responda aqui se precisar alterar ou cancelar.'
    fr: 'Nous vous rappelons votre rendez-vous pour {{service}}. Date et heure : {{time}}. Répondez ici pour le modifier ou l’annuler.'
    de: 'Wir erinnern Sie an Ihren Termin für {{service}}. Datum und Uhrzeit: {{time}}. Antworten Sie hier, um ihn zu ändern oder abzusagen.'
    it: 'Ti ricordiamo il tuo appuntamento per {{service}}. Data e ora: {{time}}. Rispondi qui se devi spostarlo o annullarlo.'
    tr: 'Randevunuzu hatırlatmak isteriz: {{service}}. Tarih ve saat: {{time}}. Değiştirmek veya iptal etmek için bu mesajı yanıtlayabilirsiniz.'
    ar: 'نذكّرك بموعدك لخدمة {{service}}. التاريخ والوقت: {{time}}. يمكنك الرد هنا إذا أردت تغييره أو إلغاءه.'
