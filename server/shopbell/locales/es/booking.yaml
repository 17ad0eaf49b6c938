offer: "Tenemos estos horarios libres:\n{times}"
earliest_offer: "Los próximos horarios libres son:\n{times}"
day_closed: 'Lo siento, ese día no damos citas.'
no_free_times: 'Lo siento, no tenemos nada libre en ese momento.'
too_long: 'Lo siento, a esa hora no da tiempo a terminar.'
ask_slot:
  friendly: '¿Cuál te viene bien? También puedes decirme otro día u hora.'
  formal: '¿Cuál prefiere? También puede indicarme otro día u hora.'
  brief: '¿Cuál?'
ask_single_slot: '¿Está bien así, o buscamos otro día?'

summary: 'Sería {service} el {time} ({duration}, {price}).'
next_summary: 'Después, {service}: {time} ({duration}, {price}).'
prepaid: 'Se paga por adelantado.'
ask_book:
  friendly: '¿Te lo reservo?'
  formal: '¿Desea que lo reserve?'
  brief: '¿Lo reservo?'
also_confirmed: 'También está confirmada la de {service}: {time}.'
ask_move: '¿Cambio la cita de {service} del {time} al {new_time}?'
ask_cancel: '¿Cancelo la cita de {service} del {time}?'
unchanged: 'La cita de {service} se mantiene el {time}.'
paid_cancellation: 'El equipo escribirá sobre el pago.'
message_us: 'Por mensaje privado podemos buscar un horario.'

service: '{service} cuesta {price} y dura {duration}.'
free_service: '{service} es gratis y dura {duration}.'
free: 'gratis'
service_list: 'Estos son nuestros servicios:'

hours: 'Nuestro horario es:'
appointment_hours: 'Damos citas en este horario:'
closed: 'cerrado'
