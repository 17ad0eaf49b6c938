default: 'Merhaba[ {name}]! Yardımcı olabileceğim başka bir konu var mı? Takip mesajı almak istemiyorsanız STOP yazın.'
opt_out_reply: 'Anlaşıldı[ {name}]. Artık takip mesajı göndermeyeceğiz. Bize dilediğiniz zaman yazabilirsiniz.'
opt_out_phrases:
  - dur
  - durdur
  - ret
  - mesaj atmayın
  - mesaj göndermeyin
  - abonelikten çık
