from datetime import timedelta

from tests.support.appointments import (
    ServiceFactory,
    create_appointment,
    move_clock,
    prepare_bookings,
)
from tests.support.chats import create_chat
from tests.support.database import update_row


def test_reminder_is_sent_once_at_the_lead_time(business, simulator, worker, clock):
    prepare_bookings(business, clock)
    update_row(business, reminder_lead_minutes=60)
    chat = create_chat(business, simulator.services["whatsapp"], worker)
    chat.send_message("Hello")
    service = ServiceFactory(business=business)
    appointment = create_appointment(chat.conversation, service, "2030-03-04T15:00")

    reminder_counts = []
    for minutes_before_start in (61, 59, 30):
        move_clock(clock, appointment.start - timedelta(minutes=minutes_before_start))
        worker.run_periodic_task("enqueue_due_reminders")
        reminder_counts.append(len(chat.replies[1:]))

    assert reminder_counts == [0, 1, 1]
    assert "reminder of your appointment for Haircut on Monday, March 4" in chat.replies[1]
