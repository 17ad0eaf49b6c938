date_time: '{date} at {time}'

confirmed:
  friendly: 'Thank you[, {name}]! Your appointment for {service} is confirmed for {time}.'
  formal: 'Thank you[, {name}]. Your appointment for {service} is confirmed for {time}.'
  brief: 'Confirmed[, {name}]: {service}, {time}.'
reserved: "We're holding {time} for your {service}[, {name}]. We'll confirm it once we've checked your payment, which is due within 24 hours of booking and before the start."
forwarded: "We're holding {time} for your {service}[, {name}]. The team will write to you about payment."
rescheduled: "Your appointment for {service} has moved[, {name}]. It's now on {time}."
reminder: 'Hi[ {name}]! A reminder of your appointment for {service} on {time}. Reply here if you need to change it.'
cancelled: 'Your appointment for {service} on {time} has been cancelled[, {name}].'
expired: "Your appointment for {service} on {time} was cancelled because it wasn't paid in time[, {name}]. If you've already paid, please send the receipt here."

slot_past: 'Sorry, that time has already passed.'
slot_too_soon: 'Sorry, we need a little more notice than that.'
slot_too_far: 'Sorry, we take bookings up to a year ahead.'
slot_nonexistent: "That time doesn't exist, because the clocks go forward that day."
slot_closed: "Sorry, we don't take appointments at that time."
slot_taken: 'Sorry, that time is already taken.'
alternatives: "The nearest free times are:\n{times}"
no_alternatives: 'There are no free times around that date.'

service_unavailable: 'Sorry, that service is no longer available.'
too_many_bookings: 'You already have several upcoming appointments. Please attend or cancel one before booking another.'
bookings_not_allowed: "Sorry, we can't take bookings in this chat."
not_changeable: "I can't change that appointment myself, so I've asked the team to help."
