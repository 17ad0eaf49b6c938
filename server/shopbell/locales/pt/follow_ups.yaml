default: 'Olá[, {name}]! Posso ajudar com mais alguma coisa? Responda STOP se preferir não receber mensagens de acompanhamento.'
opt_out_reply: 'Entendido[, {name}]. Não enviaremos mais mensagens de acompanhamento. Escreva quando quiser.'
opt_out_phrases:
  - pare
  - parar
  - sair
  - pare por favor
  - descadastrar
  - não quero mais mensagens
  - pare de me mandar mensagens
