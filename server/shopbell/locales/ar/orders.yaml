delivery_fee_line: 'التوصيل: {amount}'
total_line: 'الإجمالي: {amount}'
address_line: 'العنوان: {address}'
note_line: 'ملاحظة: {note}'

reserved: "شكراً[ {name}]. سنحتفظ بالطلب #{number} لمدة 24 ساعة:\n{summary}"
forwarded: "شكراً[ {name}]. أرسلت الطلب #{number} إلى الفريق وسيتواصل معك بشأن الدفع:\n{summary}"
confirmed: "شكراً[ {name}]! استلمنا المبلغ وتم تأكيد الطلب #{number}:\n{summary}"
cancelled: '[{name}، ]تم إلغاء طلبك #{number}.'
expired: '[{name}، ]أُلغي طلبك #{number} لعدم الدفع في الوقت المحدد. إن سبق الدفع، يرجى إرسال الإيصال هنا.'

status_draft: 'الطلب #{number} ({items}) لدى الفريق وسيتواصل معك بشأن الدفع.'
status_awaiting_payment: 'الطلب #{number} ({items}) بانتظار دفع {total}. يرجى إرسال الإيصال هنا.'
status_in_review: 'نراجع إيصال الطلب #{number} ({items}) وسنخبرك.'
status_paid: 'الطلب #{number} ({items}) مدفوع ومؤكد.'
status_fulfilled: 'اكتمل الطلب #{number} ({items}).'
status_cancelled: 'أُلغي الطلب #{number} ({items}).'

product_unavailable: 'عذراً، أحد هذه المنتجات لم يعد متوفراً.'
sold_out: 'عذراً، نفدت كمية {product} حالياً.'
insufficient_stock: 'عذراً، المتوفر من {product} هو {count} فقط.'
mixed_currencies: 'عذراً، هذه الأسعار بعملات مختلفة ولا يمكن جمعها في طلب واحد.'
delivery_unavailable: 'عذراً، هذا الطلب للاستلام من المتجر فقط.'
total_changed: 'تغيّر أحد الأسعار للتو، يرجى مراجعة الطلب مرة أخرى.'
too_many_unpaid: 'لديك {count} طلبات غير مدفوعة. يرجى دفع أحدها أو إلغاؤه أولاً.'
orders_not_allowed: 'عذراً، لا يمكننا استقبال الطلبات في هذه المحادثة.'
not_cancellable: 'لا أستطيع إلغاء هذا الطلب بنفسي، لذا طلبت مساعدة الفريق.'
