offer:
  friendly: "Here's what we have free:\n{times}"
  formal: "The following times are available:\n{times}"
  brief: "Free:\n{times}"
earliest_offer: "Our next free times are:\n{times}"
day_closed: "Sorry, we don't take appointments on that day."
no_free_times: 'Sorry, we have nothing free then.'
too_long: "Sorry, there isn't enough time for it then."
ask_slot:
  friendly: 'Which suits you? You can also name another day or time.'
  formal: 'Which would you prefer? You may also suggest another day or time.'
  brief: 'Which one?'
ask_single_slot: 'Would that work, or would another day be better?'

summary: 'That would be {service} on {time} ({duration}, {price}).'
next_summary: 'Then {service} at {time} ({duration}, {price}).'
prepaid: "It's paid in advance."
ask_book:
  friendly: 'Shall I book it?'
  formal: 'Would you like me to book it?'
  brief: 'Book it?'
also_confirmed: '{service} is confirmed too, for {time}.'
ask_move: 'Shall I move your {service} from {time} to {new_time}?'
ask_cancel: 'Shall I cancel your {service} on {time}?'
unchanged: 'Your {service} stays on {time}.'
paid_cancellation: 'The team will write to you about your payment.'
message_us: "Send us a private message and we'll find you a time."

service: '{service} is {price} and takes {duration}.'
free_service: '{service} is free and takes {duration}.'
free: 'free'
service_list: "Here's what we offer:"

hours: 'Our hours are:'
appointment_hours: 'We take appointments at these times:'
closed: 'closed'
