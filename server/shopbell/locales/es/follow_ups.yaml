default:
  friendly: '¡Hola[, {name}]! ¿Te puedo ayudar con algo más? Responde STOP si prefieres no recibir mensajes de seguimiento.'
  formal: 'Hola[, {name}]. ¿Puedo ayudarle con algo más? Responda STOP si prefiere no recibir mensajes de seguimiento.'
opt_out_reply: 'Entendido[, {name}]. No enviaremos más mensajes de seguimiento. Aquí estamos para lo que haga falta.'
opt_out_phrases:
  - baja
  - darme de baja
  - parar
  - detener
  - stop por favor
  - no más mensajes
  - no me escribas más
  - no me escriban más
  - deja de escribirme
  - dejen de escribirme
