date_time: '{date}, {time}'

confirmed:
  friendly: '¡Gracias[, {name}]! Tu cita de {service} está confirmada: {time}.'
  formal: 'Gracias[, {name}]. Su cita de {service} está confirmada: {time}.'
  brief: 'Cita confirmada[, {name}]: {service}, {time}.'
reserved: 'Guardamos este horario para {service}[, {name}]: {time}. Lo confirmaremos al revisar el pago, que debe hacerse en las 24 horas siguientes a la reserva y antes de la cita.'
forwarded: 'Guardamos este horario para {service}[, {name}]: {time}. El equipo enviará los datos de pago.'
rescheduled: 'La cita de {service} cambió de horario[, {name}]. Ahora es el {time}.'
reminder: '¡Hola[, {name}]! Este es un recordatorio de la cita de {service}: {time}. Para cambiarla, basta con responder aquí.'
cancelled: 'La cita de {service} ({time}) ha sido cancelada[, {name}].'
expired: 'La cita de {service} ({time}) se canceló porque el pago no llegó a tiempo[, {name}]. Si ya está pagada, basta con enviar el comprobante aquí.'

slot_past: 'Lo siento, esa hora ya pasó.'
slot_too_soon: 'Lo siento, necesitamos un poco más de antelación.'
slot_too_far: 'Lo siento, aceptamos reservas con hasta un año de antelación.'
slot_nonexistent: 'Esa hora no existe, porque ese día se adelanta el reloj.'
slot_closed: 'Lo siento, no damos citas a esa hora.'
slot_taken: 'Lo siento, esa hora ya está ocupada.'
alternatives: "Los horarios libres más cercanos son:\n{times}"
no_alternatives: 'No hay horarios libres cerca de esa fecha.'

service_unavailable: 'Lo siento, ese servicio ya no está disponible.'
too_many_bookings: 'Ya hay varias citas próximas a este nombre. Para reservar otra, primero hay que asistir a una o cancelarla.'
bookings_not_allowed: 'Lo siento, no podemos hacer reservas en este chat.'
not_changeable: 'No puedo cambiar esa cita, así que he pedido ayuda al equipo.'
