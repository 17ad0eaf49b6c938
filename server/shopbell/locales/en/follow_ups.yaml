default:
  friendly: "Hi[ {name}]! Is there anything else I can help you with? Reply STOP if you'd rather not get follow-ups."
  formal: 'Hello[ {name}]. May I help you with anything further? Reply STOP if you prefer not to receive follow-ups.'
opt_out_reply: 'Understood[, {name}]. No more follow-ups. You can still write to us at any time.'
# A message opts out only if it consists of one of these phrases.
opt_out_phrases:
  - stop
  - stop please
  - please stop
  - stop it
  - stop all
  - stopall
  - unsubscribe
  - unsubscribe me
  - opt out
  - stop messaging me
  - stop texting me
  - please stop messaging me
  - no more messages
  - don't message me again
  - leave me alone
