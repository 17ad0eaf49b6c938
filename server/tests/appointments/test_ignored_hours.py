from datetime import UTC, datetime, timedelta

import pytest

from shopbell.models.availability import Availability
from tests.support.appointments import (
    TUESDAY,
    create_walk_in,
    patch_appointment,
    post_appointment,
)
from tests.support.database import list_rows, update_row

BUFFER = timedelta(minutes=10)
# The clock is at 07:00 on this day.
EARLIER_TODAY = "2030-03-04T06:50"


@pytest.fixture(autouse=True)
def weekly_hours_with_buffer(business):
    for hours in list_rows(Availability):
        update_row(hours, buffer_min=BUFFER // timedelta(minutes=1))


@pytest.mark.parametrize("start", [f"{TUESDAY}T16:50", f"{TUESDAY}T20:05", EARLIER_TODAY])
def test_owner_books_outside_the_hours(owner_client, service, start):
    appointment = create_walk_in(owner_client, service, start, ignoreHours=True)

    assert appointment.start == datetime.fromisoformat(start).replace(tzinfo=UTC)


def test_owner_books_in_time_off(owner_client, service):
    period = {"start": f"{TUESDAY}T09:00", "end": f"{TUESDAY}T12:00"}
    owner_client.post("/api/v1/time-off", json=period)

    assert post_appointment(owner_client, service).status_code == 409
    assert post_appointment(owner_client, service, ignoreHours=True).status_code == 201


def test_buffer_is_kept_where_it_fits(owner_client, service):
    appointment = create_walk_in(owner_client, service, f"{TUESDAY}T10:05", ignoreHours=True)

    assert appointment.blocked_until == appointment.end + BUFFER


def test_buffer_is_dropped_before_another_appointment(owner_client, service):
    next_appointment = create_walk_in(owner_client, service, f"{TUESDAY}T10:30")

    appointment = create_walk_in(owner_client, service, f"{TUESDAY}T10:00", ignoreHours=True)

    assert appointment.blocked_until == next_appointment.start


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [(f"{TUESDAY}T10:15", "slot_taken"), ("2030-03-03T10:00", "slot_past")],
)
def test_overlap_and_earlier_days_are_still_refused(owner_client, service, start, expected_code):
    create_walk_in(owner_client, service, f"{TUESDAY}T10:00")

    response = post_appointment(owner_client, service, start, ignoreHours=True)

    assert response.json["error"]["code"] == expected_code


def test_unpaid_appointment_cannot_start_in_the_past(owner_client, prepaid_service):
    response = post_appointment(owner_client, prepaid_service, EARLIER_TODAY, ignoreHours=True)

    assert "Mark the appointment as paid" in response.json["error"]["message"]


def test_paid_appointment_can_start_earlier_today(owner_client, prepaid_service):
    appointment = create_walk_in(
        owner_client, prepaid_service, EARLIER_TODAY, ignoreHours=True, isPaid=True
    )

    assert (appointment.status, appointment.is_paid) == ("confirmed", True)


def test_unpaid_appointment_cannot_move_to_the_past(owner_client, prepaid_service):
    appointment = create_walk_in(owner_client, prepaid_service)

    response = patch_appointment(owner_client, appointment, start=EARLIER_TODAY, ignoreHours=True)

    assert response.json["error"]["code"] == "slot_past"


def test_owner_moves_an_appointment_outside_the_hours(owner_client, service):
    appointment = create_walk_in(owner_client, service)

    response = patch_appointment(
        owner_client, appointment, start=f"{TUESDAY}T19:00", ignoreHours=True
    )

    assert response.json["start"].startswith(f"{TUESDAY}T19:00")
