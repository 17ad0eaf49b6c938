offer: "Temos estes horários livres:\n{times}"
earliest_offer: "Os próximos horários livres são:\n{times}"
day_closed: 'Desculpe, não atendemos nesse dia.'
no_free_times: 'Desculpe, não temos nada livre nesse período.'
too_long: 'Desculpe, nesse horário não dá tempo de terminar.'
ask_slot:
  friendly: 'Qual fica bom para você? Se preferir, diga outro dia ou horário.'
  formal: 'Qual prefere? Também pode indicar outro dia ou horário.'
  brief: 'Qual?'
ask_single_slot: 'Pode ser, ou procuramos outro dia?'

summary: 'Ficaria {service} para {time} ({duration}, {price}).'
next_summary: 'Em seguida, {service} às {time} ({duration}, {price}).'
prepaid: 'O pagamento é antecipado.'
ask_book:
  friendly: 'Posso marcar?'
  formal: 'Deseja que eu faça o agendamento?'
also_confirmed: 'O de {service} também está confirmado: {time}.'
ask_move: 'Posso mudar o horário de {service} de {time} para {new_time}?'
ask_cancel: 'Posso cancelar o horário de {service} de {time}?'
unchanged: 'O horário de {service} continua para {time}.'
paid_cancellation: 'A equipe vai escrever sobre o pagamento.'
message_us: 'Mande uma mensagem privada e encontramos um horário.'

service: '{service} custa {price} e leva {duration}.'
free_service: '{service} é grátis e leva {duration}.'
free: 'grátis'
service_list: 'Estes são os nossos serviços:'

hours: 'Nosso horário é:'
appointment_hours: 'Atendemos com hora marcada nestes horários:'
closed: 'fechado'
