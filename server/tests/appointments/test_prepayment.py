from datetime import timedelta

import pytest

from tests.support.appointments import (
    TUESDAY,
    create_appointment,
    create_walk_in,
    patch_appointment,
    post_appointment,
)
from tests.support.database import update_row
from tests.support.google import connect_google
from tests.support.orders import (
    PAYMENT_INSTRUCTIONS,
    list_notices,
    receive_image,
    review_receipt,
    run_payment_expiry,
)


@pytest.fixture
def expired_appointment(conversation, prepaid_service, worker, clock):
    appointment = create_appointment(conversation, prepaid_service)
    clock.shift(timedelta(hours=25))
    run_payment_expiry(worker)
    return appointment


def test_confirmation_and_event_wait_for_approval(
    business, owner_client, conversation, prepaid_service, simulator, worker
):
    google_account = connect_google(business, simulator)
    appointment = create_appointment(conversation, prepaid_service)
    receipt = receive_image(conversation).receipt
    worker.run_task("sync_calendar_event", appointment.id)
    assert google_account.events == {}
    assert not any("is confirmed" in notice for notice in list_notices(conversation))

    review_receipt(owner_client, receipt, "approved")
    worker.run_task("sync_calendar_event", appointment.id)

    assert list(google_account.events) == [appointment.calendar_event_id]
    assert "is confirmed" in list_notices(conversation)[-1]


@pytest.mark.parametrize(
    ("start", "timeout_hours"), [("2030-03-08T10:00", 24), ("2030-03-04T10:00", 3)]
)
def test_unpaid_appointment_expires_after_24_hours_or_at_its_start(
    conversation, prepaid_service, worker, clock, start, timeout_hours
):
    appointment = create_appointment(conversation, prepaid_service, start)
    clock.shift(timedelta(hours=timeout_hours, minutes=-1))
    run_payment_expiry(worker)
    assert appointment.status == "pending_payment"

    clock.shift(timedelta(minutes=2))
    run_payment_expiry(worker)

    assert (appointment.status, appointment.cancel_reason) == ("cancelled", "expired")
    assert "wasn't paid in time" in list_notices(conversation)[0]


def test_rescheduling_moves_the_payment_deadline(owner_client, conversation, prepaid_service):
    appointment = create_appointment(conversation, prepaid_service)

    response = patch_appointment(owner_client, appointment, start="2030-03-04T12:00")

    assert response.json["paymentDueAt"] == "2030-03-04T12:00:00Z"


def test_late_receipt_reinstates_a_free_slot(owner_client, conversation, expired_appointment):
    review_receipt(owner_client, receive_image(conversation).receipt, "approved")

    assert (expired_appointment.status, expired_appointment.is_paid) == ("confirmed", True)


def test_late_receipt_for_a_taken_slot_needs_a_new_time(
    owner_client, conversation, expired_appointment, service
):
    create_walk_in(owner_client, service)
    response = review_receipt(owner_client, receive_image(conversation).receipt, "approved")
    assert response.json["error"]["code"] == "slot_taken"

    fields = {"status": "confirmed", "start": f"{TUESDAY}T14:00"}
    result = patch_appointment(owner_client, expired_appointment, **fields).json

    assert (result["status"], result["receipts"][0]["status"]) == ("confirmed", "approved")


def test_late_receipt_can_be_confirmed_outside_the_hours(
    owner_client, conversation, expired_appointment
):
    receive_image(conversation)
    fields = {"status": "confirmed", "start": f"{TUESDAY}T19:00", "ignoreHours": True}

    patch_appointment(owner_client, expired_appointment, **fields)

    assert expired_appointment.status == "confirmed"


def test_payment_request_needs_instructions(business, owner_client, conversation, prepaid_service):
    update_row(business, payment_instructions="")
    appointment = create_appointment(conversation, prepaid_service)
    path = f"/api/v1/appointments/{appointment.id}/payment-request"
    assert owner_client.post(path).json["error"]["code"] == "payment_instructions_missing"

    update_row(business, payment_instructions=PAYMENT_INSTRUCTIONS)
    owner_client.post(path)

    [notice] = list_notices(conversation)
    assert "$25.00" in notice
    assert PAYMENT_INSTRUCTIONS in notice


def test_manual_booking_that_is_paid_is_confirmed(owner_client, prepaid_service):
    result = post_appointment(owner_client, prepaid_service, isPaid=True).json

    assert (result["status"], result["isPaid"]) == ("confirmed", True)
