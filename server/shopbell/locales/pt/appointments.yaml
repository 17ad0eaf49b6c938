date_time: '{date}, às {time}'

confirmed:
  friendly: 'Obrigado[, {name}]! Seu agendamento de {service} está confirmado: {time}.'
  formal: 'Agradecemos[, {name}]. Seu agendamento de {service} está confirmado: {time}.'
  brief: 'Confirmado[, {name}]: {service}, {time}.'
reserved: 'Guardamos este horário para {service}[, {name}]: {time}. Vamos confirmar depois de conferir o pagamento, que deve ser feito em até 24 horas após a reserva e antes do início.'
forwarded: 'Guardamos este horário para {service}[, {name}]: {time}. A equipe vai falar com você sobre o pagamento.'
rescheduled: 'Seu agendamento de {service} foi remarcado[, {name}]. Novo horário: {time}.'
reminder: 'Olá[, {name}]! Este é um lembrete do seu agendamento de {service}: {time}. Responda aqui se precisar alterar.'
cancelled: 'Seu agendamento de {service} ({time}) foi cancelado[, {name}].'
expired: 'Seu agendamento de {service} ({time}) foi cancelado porque o pagamento não chegou a tempo[, {name}]. Se você já pagou, envie o comprovante aqui.'

slot_past: 'Desculpe, esse horário já passou.'
slot_too_soon: 'Desculpe, precisamos de um pouco mais de antecedência.'
slot_too_far: 'Desculpe, agendamos com até um ano de antecedência.'
slot_nonexistent: 'Esse horário não existe, porque o relógio é adiantado nesse dia.'
slot_closed: 'Desculpe, não atendemos nesse horário.'
slot_taken: 'Desculpe, esse horário já está ocupado.'
alternatives: "Os horários livres mais próximos são:\n{times}"
no_alternatives: 'Não há horários livres perto dessa data.'

service_unavailable: 'Desculpe, esse serviço não está mais disponível.'
too_many_bookings: 'Você já tem vários agendamentos. Compareça a um deles ou cancele um antes de marcar outro.'
bookings_not_allowed: 'Desculpe, não podemos agendar por esta conversa.'
not_changeable: 'Não consigo alterar esse agendamento, então pedi ajuda à equipe.'
