from datetime import UTC, datetime, time, timedelta
from functools import partial

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from shopbell.core.database import db
from shopbell.models.appointment import Appointment
from shopbell.models.availability import Availability
from shopbell.services.appointments.errors import BookingRefusal, SlotUnavailableError
from tests.support.api_client import get_error_fields
from tests.support.appointments import (
    TUESDAY,
    create_appointment,
    create_walk_in,
    list_slot_times,
    move_clock,
    post_appointment,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows, update_row
from tests.support.factories import ChannelFactory, ConversationFactory


def update_hours(**values):
    db.session.execute(update(Availability).values(**values))
    db.session.commit()


def test_one_of_twenty_concurrent_customers_gets_the_slot(business, service):
    channel = ChannelFactory(business=business)
    conversations = ConversationFactory.create_batch(
        20, business=business, contact__channel=channel
    )

    def book_slot(conversation):
        try:
            return create_appointment(conversation, service).status
        except SlotUnavailableError as error:
            return error.reason

    results = run_concurrently([partial(book_slot, item) for item in conversations])

    assert sorted(results) == ["confirmed"] + ["slot_taken"] * 19
    assert len(list_rows(Appointment)) == 1


def test_database_refuses_an_appointment_inside_a_buffer(owner_client, service):
    update_hours(buffer_min=10)
    first_appointment = create_walk_in(owner_client, service)
    second_appointment = create_walk_in(owner_client, service, f"{TUESDAY}T10:40")

    with pytest.raises(IntegrityError, match="ex_appointments_overlap"):
        update_row(second_appointment, start=first_appointment.end + timedelta(minutes=9))


def test_buffer_separates_appointments_on_both_sides(owner_client, service):
    update_hours(buffer_min=10)
    create_walk_in(owner_client, service)

    assert list_slot_times(owner_client, service)[:4] == ["09:00", "09:15", "10:40", "10:45"]


def test_appointment_does_not_block_its_own_rescheduling(owner_client, service):
    appointment = create_walk_in(owner_client, service)

    assert "10:15" in list_slot_times(owner_client, appointment)
    assert "10:15" not in list_slot_times(owner_client, service)


@pytest.mark.parametrize(
    ("start", "expected_code", "expected_alternative"),
    [
        ("2029-03-05T10:00", "slot_past", "Mon, Mar 4 (9:00\u202fAM)"),
        (f"{TUESDAY}T16:45", "slot_closed", "Tue, Mar 5 (4:30\u202fPM)"),
        (f"{TUESDAY}T10:15", "slot_taken", "Tue, Mar 5 (10:30\u202fAM)"),
        ("2030-03-31T02:30", "slot_nonexistent", "Sun, Mar 31 (9:00\u202fAM)"),
        ("2032-03-05T10:00", "slot_too_far", "Mon, Mar 3 (4:30\u202fPM)"),
    ],
)
def test_refusal_names_its_cause_and_alternatives(
    business, owner_client, service, start, expected_code, expected_alternative
):
    update_row(business, time_zone="Europe/Madrid")
    create_walk_in(owner_client, service)

    error = post_appointment(owner_client, service, start).json["error"]

    assert error["code"] == expected_code
    assert expected_alternative in error["message"]


def test_minimum_notice_applies_only_to_customers(business, owner_client, conversation, service):
    update_row(business, minimum_notice_minutes=48 * 60)

    with pytest.raises(SlotUnavailableError) as error_info:
        create_appointment(conversation, service)
    db.session.rollback()

    assert error_info.value.reason is BookingRefusal.SLOT_TOO_SOON
    assert post_appointment(owner_client, service).status_code == 201


def test_next_local_day_is_used_late_at_night_in_mexico_city(
    business, conversation, service, clock
):
    update_row(business, time_zone="America/Mexico_City")
    move_clock(clock, datetime.fromisoformat("2030-03-04T23:30-06:00"))

    appointment = create_appointment(conversation, service, f"{TUESDAY}T09:00")

    assert appointment.start == datetime(2030, 3, 5, 15, tzinfo=UTC)


def test_local_hours_are_kept_across_a_clock_change(business, owner_client, service):
    update_row(business, time_zone="Europe/Madrid")

    assert list_slot_times(owner_client, service, "2030-03-30")[0] == "08:00"
    assert list_slot_times(owner_client, service, "2030-03-31")[0] == "07:00"


def test_agenda_groups_by_the_local_day(business, owner_client, service):
    update_row(business, time_zone="America/Mexico_City")
    update_hours(end=time(22))
    create_walk_in(owner_client, service, f"{TUESDAY}T21:00")
    create_walk_in(owner_client, service, "2030-03-04T21:00")
    query = {"firstDay": TUESDAY, "lastDay": TUESDAY}

    days = owner_client.get("/api/v1/appointments/days", query_string=query).json["items"]
    [appointment] = owner_client.get("/api/v1/appointments", query_string=query).json["items"]

    assert days == [{"day": TUESDAY, "appointmentCount": 1}]
    assert appointment["start"] == "2030-03-06T03:00:00Z"


@pytest.mark.parametrize("last_day", ["2030-03-04", "2031-03-05", "9999-12-31"])
def test_invalid_day_range_is_refused(owner_client, service, last_day):
    query = {"firstDay": TUESDAY, "lastDay": last_day}

    response = owner_client.get(f"/api/v1/services/{service.id}/slots", query_string=query)

    assert get_error_fields(response) == ["lastDay"]
