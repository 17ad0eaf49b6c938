default:
  friendly: "Ciao[ {name}]! Posso aiutarti con qualcos'altro? Rispondi STOP se preferisci non ricevere altri messaggi come questo."
  formal: 'Salve[ {name}]. Posso esserle ancora utile? Risponda STOP se preferisce non ricevere altri messaggi come questo.'
opt_out_reply: 'Va bene[, {name}]. Non invieremo altri solleciti. Restiamo a disposizione.'
opt_out_phrases:
  - basta messaggi
  - disiscrivimi
  - stop per favore
  - non scrivermi più
  - non scrivetemi più
