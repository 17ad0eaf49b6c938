from datetime import timedelta
from functools import partial

import pytest

from shopbell.models.notification import Notification, NotificationType
from tests.support.appointments import (
    ServiceFactory,
    create_appointment,
    move_clock,
    patch_appointment,
)
from tests.support.chats import create_chat
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows, update_row
from tests.support.orders import list_notices

FRIDAY_START = "2030-03-08T10:00"


@pytest.fixture
def run_reminders(worker, clock):
    def run_before_start(appointment, hours=23):
        move_clock(clock, appointment.start - timedelta(hours=hours))
        worker.run_periodic_task("enqueue_due_reminders")

    return run_before_start


def test_reminder_has_the_customer_language_and_the_local_time(
    business, conversation, service, run_reminders
):
    update_row(business, language="zh", instructions="请用中文", time_zone="America/Sao_Paulo")
    update_row(conversation.contact, language="pt")

    run_reminders(create_appointment(conversation, service, FRIDAY_START))

    [notice] = list_notices(conversation)
    assert "agendamento de Haircut: sexta-feira, 8 de março de 2030, às 10:00" in notice


def test_concurrent_tasks_send_one_reminder(conversation, service, worker, clock):
    appointment = create_appointment(conversation, service, FRIDAY_START)
    move_clock(clock, appointment.start - timedelta(hours=23))

    run_concurrently([partial(worker.run_task, "send_appointment_reminder", appointment.id)] * 3)

    assert len(list_notices(conversation)) == 1


def test_consecutive_appointments_get_one_reminder(conversation, service, run_reminders):
    beard_trim = ServiceFactory(business=conversation.business, name="Beard trim")
    create_appointment(conversation, service, FRIDAY_START)

    run_reminders(create_appointment(conversation, beard_trim, "2030-03-08T10:30"))

    [notice] = list_notices(conversation)
    assert "Haircut and Beard trim on Friday, March 8, 2030 at 10:00" in notice


def test_separate_appointments_of_a_day_get_a_reminder_each(conversation, service, run_reminders):
    create_appointment(conversation, service, FRIDAY_START)

    run_reminders(create_appointment(conversation, service, "2030-03-08T15:00"))

    assert len(list_notices(conversation)) == 2


def test_unpaid_appointment_gets_no_reminder(conversation, prepaid_service, run_reminders):
    run_reminders(create_appointment(conversation, prepaid_service))

    assert list_notices(conversation) == []


def test_booking_inside_the_lead_time_gets_no_reminder(conversation, service, run_reminders):
    run_reminders(create_appointment(conversation, service, "2030-03-04T15:00"), hours=7)

    assert list_notices(conversation) == []


def test_overdue_reminder_is_not_sent_after_the_start(conversation, service, run_reminders):
    run_reminders(create_appointment(conversation, service, FRIDAY_START), hours=-0.1)

    assert list_notices(conversation) == []


def test_rescheduling_resets_the_reminder(owner_client, conversation, service, run_reminders):
    appointment = create_appointment(conversation, service)
    run_reminders(appointment)

    patch_appointment(owner_client, appointment, start=FRIDAY_START)
    run_reminders(appointment)

    first_reminder, _, second_reminder = list_notices(conversation)
    assert "reminder of your appointment for Haircut on Tuesday" in first_reminder
    assert "reminder of your appointment for Haircut on Friday" in second_reminder


def test_reminder_outside_the_window_uses_a_template(chat, service, run_reminders):
    chat.send_message("Hello")

    run_reminders(create_appointment(chat.conversation, service, FRIDAY_START))

    assert "Haircut. Date and time: Friday, March 8, 2030" in chat.replies[1]


def test_owner_is_notified_of_a_reminder_that_cannot_be_sent(
    business, simulator, worker, service, run_reminders
):
    chat = create_chat(business, simulator.services["telegram"], worker)
    chat.send_message("Hello")

    run_reminders(create_appointment(chat.conversation, service, FRIDAY_START))

    assert chat.replies[1:] == []
    assert len(list_rows(Notification, type=NotificationType.SEND_FAILED)) == 1
