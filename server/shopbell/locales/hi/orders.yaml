delivery_fee_line: 'डिलीवरी: {amount}'
total_line: 'कुल: {amount}'
address_line: 'पता: {address}'
note_line: 'नोट: {note}'

reserved: "धन्यवाद[, {name}]। हम ऑर्डर #{number} को 24 घंटे तक आपके लिए रखेंगे:\n{summary}"
forwarded: "धन्यवाद[, {name}]। ऑर्डर #{number} टीम को भेज दिया है, वे भुगतान के बारे में आपको लिखेंगे:\n{summary}"
confirmed: "धन्यवाद[, {name}]! आपका भुगतान मिल गया है और ऑर्डर #{number} कन्फ़र्म हो गया है:\n{summary}"
cancelled: '[{name}, ]आपका ऑर्डर #{number} रद्द कर दिया गया है।'
expired: '[{name}, ]समय पर भुगतान न होने से आपका ऑर्डर #{number} रद्द हो गया है। अगर आप भुगतान कर चुके हैं, तो रसीद यहाँ भेजें।'

status_draft: 'ऑर्डर #{number} ({items}) टीम के पास है, वे भुगतान के बारे में आपको लिखेंगे।'
status_awaiting_payment: 'ऑर्डर #{number} ({items}) के लिए {total} का भुगतान बाकी है। कृपया रसीद यहाँ भेजें।'
status_in_review: 'हम ऑर्डर #{number} ({items}) की रसीद जाँच रहे हैं और आपको बताएँगे।'
status_paid: 'ऑर्डर #{number} ({items}) का भुगतान हो चुका है और यह कन्फ़र्म है।'
status_fulfilled: 'ऑर्डर #{number} ({items}) पूरा हो गया है।'
status_cancelled: 'ऑर्डर #{number} ({items}) रद्द हो गया है।'

product_unavailable: 'माफ़ कीजिए, इनमें से एक प्रोडक्ट अब उपलब्ध नहीं है।'
sold_out: 'माफ़ कीजिए, {product} अभी स्टॉक में नहीं है।'
insufficient_stock: 'माफ़ कीजिए, {product} का स्टॉक सिर्फ़ {count} है।'
mixed_currencies: 'माफ़ कीजिए, ये कीमतें अलग-अलग मुद्राओं में हैं, इसलिए एक ऑर्डर में नहीं आ सकतीं।'
delivery_unavailable: 'माफ़ कीजिए, यह ऑर्डर सिर्फ़ पिकअप के लिए है।'
total_changed: 'एक कीमत अभी बदली है, कृपया अपना ऑर्डर दोबारा देख लें।'
too_many_unpaid: 'आपके {count} ऑर्डर का भुगतान बाकी है। कृपया पहले किसी एक का भुगतान करें या उसे रद्द करें।'
orders_not_allowed: 'माफ़ कीजिए, हम इस चैट में ऑर्डर नहीं ले सकते।'
not_cancellable: 'यह ऑर्डर टीम ही रद्द कर सकती है, इसलिए मैंने उनसे मदद माँगी है।'
