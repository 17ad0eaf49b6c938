default:
  friendly: 'Hallo[ {name}]! Kann ich noch mit etwas helfen? Mit der Antwort STOP fragen wir nicht mehr nach.'
  formal: 'Guten Tag[ {name}]. Kann ich Ihnen noch weiterhelfen? Antworten Sie mit STOP, wenn wir nicht mehr nachfragen sollen.'
opt_out_reply: 'Verstanden[, {name}]. Wir fragen nicht mehr nach und sind bei Fragen weiterhin da.'
opt_out_phrases:
  - stopp
  - stopp bitte
  - bitte aufhören
  - abmelden
  - keine Nachrichten mehr
