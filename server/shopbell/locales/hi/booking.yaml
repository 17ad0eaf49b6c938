offer: "ये समय खाली हैं:\n{times}"
earliest_offer: "अगले खाली समय:\n{times}"
day_closed: 'माफ़ कीजिए, उस दिन हम अपॉइंटमेंट नहीं लेते।'
no_free_times: 'माफ़ कीजिए, तब कोई समय खाली नहीं है।'
too_long: 'माफ़ कीजिए, उस समय इसके लिए पर्याप्त वक़्त नहीं है।'
ask_slot: 'कौन-सा समय ठीक रहेगा? आप कोई और दिन या समय भी बता सकते हैं।'
ask_single_slot: 'क्या यह ठीक रहेगा, या कोई और दिन देखें?'

summary: '{service}: {time} ({duration}, {price})।'
next_summary: 'उसके बाद {time} पर {service} ({duration}, {price})।'
prepaid: 'भुगतान पहले करना होता है।'
ask_book: 'क्या इसे बुक कर दें?'
also_confirmed: '{service} भी पक्का है: {time}।'
ask_move: 'क्या {service} का अपॉइंटमेंट {time} से बदलकर {new_time} कर दें?'
ask_cancel: 'क्या {service} का अपॉइंटमेंट ({time}) रद्द कर दें?'
unchanged: '{service} का अपॉइंटमेंट {time} पर ही रहेगा।'
paid_cancellation: 'भुगतान के बारे में टीम आपको लिखेगी।'
message_us: 'हमें निजी संदेश भेजें, हम समय तय कर देंगे।'

service: '{service} की कीमत {price} है और अवधि {duration} है।'
free_service: '{service} मुफ़्त है और अवधि {duration} है।'
free: 'मुफ़्त'
service_list: 'हमारी सेवाएँ:'

hours: 'हमारा समय:'
appointment_hours: 'अपॉइंटमेंट का समय:'
closed: 'बंद'
