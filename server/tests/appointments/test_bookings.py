from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from shopbell.models.notification import Notification
from shopbell.services.appointments import customer_actions
from shopbell.services.appointments.errors import BookingRefusedError
from tests.support.api_client import create_owner_client
from tests.support.appointments import (
    TUESDAY,
    create_appointment,
    create_walk_in,
    list_slot_times,
    move_clock,
    patch_appointment,
    post_appointment,
)
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory, ConversationFactory
from tests.support.orders import list_notices


def test_owner_is_notified_of_each_customer_action(conversation, service):
    appointment = create_appointment(conversation, service)

    new_start = datetime.fromisoformat(f"{TUESDAY}T16:00")
    customer_actions.reschedule_appointment(conversation, appointment.id, new_start)
    customer_actions.cancel_appointment(conversation, appointment.id)

    types = [notification.type for notification in list_rows(Notification)]
    assert types == ["new_booking", "booking_rescheduled", "booking_cancelled"]


def test_booking_is_published_to_the_owner(conversation, service, worker):
    create_appointment(conversation, service)

    [payload] = worker.get_payloads("appointment.updated")
    assert (payload["status"], payload["customerName"]) == ("confirmed", "Maya Singh")


def test_customer_has_at_most_three_open_appointments(conversation, service):
    for hour in (10, 11, 12):
        create_appointment(conversation, service, f"{TUESDAY}T{hour}:00")

    with pytest.raises(BookingRefusedError, match="too many"):
        create_appointment(conversation, service, f"{TUESDAY}T13:00")


def test_customer_cannot_cancel_the_appointment_of_another(business, conversation, service):
    appointment = create_appointment(conversation, service)

    with pytest.raises(BookingRefusedError):
        customer_actions.cancel_appointment(ConversationFactory(business=business), appointment.id)


def test_another_business_cannot_change_an_appointment(owner_client, service):
    appointment = create_walk_in(owner_client, service)
    other_client = create_owner_client(BusinessFactory())

    assert patch_appointment(other_client, appointment, status="cancelled").status_code == 404


def test_another_business_cannot_book_a_service(service):
    other_client = create_owner_client(BusinessFactory())

    assert post_appointment(other_client, service).json["error"]["code"] == "service_unavailable"


def test_repeated_manual_booking_confirms_once(owner_client, conversation, service):
    fields = {"contactId": conversation.contact_id, "clientId": uuid4()}

    responses = [post_appointment(owner_client, service, **fields) for _ in range(2)]

    assert responses[0].json["id"] == responses[1].json["id"]
    [notice] = list_notices(conversation)
    assert "confirmed for Tuesday, March 5, 2030 at 10:00" in notice


def test_repeated_rescheduling_notifies_the_customer_once(owner_client, conversation, service):
    appointment = create_appointment(conversation, service)

    for _ in range(2):
        patch_appointment(owner_client, appointment, start=f"{TUESDAY}T11:15+01:00")

    [notice] = list_notices(conversation)
    assert "now on Tuesday, March 5, 2030 at 10:15" in notice


def test_cancellation_releases_the_slot(owner_client, conversation, service):
    patch_appointment(owner_client, create_appointment(conversation, service), status="cancelled")

    assert "10:00" in list_slot_times(owner_client, service)


def test_cancellation_notifies_the_customer(owner_client, conversation, service):
    patch_appointment(owner_client, create_appointment(conversation, service), status="cancelled")

    [notice] = list_notices(conversation)
    assert "has been cancelled" in notice


@pytest.mark.parametrize("fields", [{"status": "confirmed"}, {"start": f"{TUESDAY}T14:00"}])
def test_cancelled_appointment_cannot_be_changed(owner_client, service, fields):
    appointment = create_walk_in(owner_client, service)
    patch_appointment(owner_client, appointment, status="cancelled")

    assert patch_appointment(owner_client, appointment, **fields).status_code == 409


def test_confirmed_appointment_is_completed_after_its_end(conversation, service, worker, clock):
    appointment = create_appointment(conversation, service)

    statuses = []
    for minutes_after_end in (-1, 1):
        move_clock(clock, appointment.end + timedelta(minutes=minutes_after_end))
        worker.run_periodic_task("enqueue_ended_appointments")
        statuses.append(appointment.status)

    assert statuses == ["confirmed", "completed"]
