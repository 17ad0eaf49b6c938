from datetime import datetime, time

import pytest

from shopbell.core.database import db
from shopbell.models.appointment import Appointment
from shopbell.models.availability import TimeOff
from tests.support.appointments import (
    ServiceFactory,
    create_appointment,
    move_clock,
    prepare_bookings,
)
from tests.support.database import list_rows, update_row
from tests.support.factories import ConversationFactory
from tests.support.salon import SalonCustomer


@pytest.mark.parametrize(
    ("text", "expected_reason", "expected_alternatives"),
    [
        ("haircut tomorrow at 10", "already taken", "9:15 AM, 9:30 AM, or 10:30 AM"),
        ("haircut today at 6am", "already passed", "March 4, 2030 at 9:00 AM"),
        ("haircut on March 1", "already passed", "March 4, 2030 at 9:00 AM"),
        ("haircut friday at 8pm", "at that time", "5:00 PM, 5:15 PM, or 5:30 PM"),
        ("hair colour friday at 5", "enough time", "4:00 PM, 4:15 PM, or 4:30 PM"),
        ("haircut sunday at 11", "on that day", "Monday, March 11, 2030 at 11:00 AM"),
        ("haircut 4/5 at 11", "two dates", "April 5, 2030 at 11:00 AM\nSaturday, May 4"),
    ],
)
def test_unbookable_request_gets_a_reason_and_alternatives(
    customer, business, services, text, expected_reason, expected_alternatives
):
    create_appointment(ConversationFactory(business=business), services["Haircut"])

    reply = customer.send_messages(text)

    assert expected_reason in reply
    assert expected_alternatives in reply


@pytest.fixture
def all_day_customer(business, clock):
    prepare_bookings(business, clock, start=time(0), end=time(0))
    ServiceFactory(business=business)
    return SalonCustomer(business)


def test_bare_hour_with_two_open_readings_is_asked_about(all_day_customer):
    assert "8:00 AM or 8:00 PM" in all_day_customer.send_messages("haircut friday at 8")


def test_time_skipped_by_a_clock_change_is_refused(all_day_customer, business):
    update_row(business, time_zone="Europe/Madrid")

    assert "clocks go forward" in all_day_customer.send_messages("haircut March 31 at 2:30am")


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_start"),
    [
        ("America/Mexico_City", "2030-03-04T23:30-06:00", "2030-03-05T09:00-06:00"),
        ("Europe/Madrid", "2030-03-30T23:30+01:00", "2030-03-31T09:00+02:00"),
    ],
)
def test_tomorrow_is_the_next_local_day(business, clock, time_zone, now, expected_start):
    prepare_bookings(business, clock)
    update_row(business, time_zone=time_zone)
    ServiceFactory(business=business)
    move_clock(clock, datetime.fromisoformat(now))

    SalonCustomer(business).send_messages("haircut tomorrow at 9", "yes")

    [appointment] = list_rows(Appointment)
    assert appointment.start == datetime.fromisoformat(expected_start)


def test_time_on_a_day_off_is_offered_on_the_next_days(customer, business):
    start, end = (datetime.fromisoformat(f"2030-03-{day}T00:00Z") for day in ("07", "08"))
    db.session.add(TimeOff(business_id=business.id, start=start, end=end))

    reply = customer.send_messages("haircut thursday at 11")

    assert "on that day. The nearest free times are:\nFriday, March 8, 2030 at 11:00 AM" in reply


@pytest.mark.parametrize(
    ("dialog", "expected_text"),
    [
        ("are you open on friday?|haircut at 4", "Friday, March 8, 2030 at 4:00 PM ("),
        ("haircut today|monday at 4", "Monday, March 4, 2030 at 4:00 PM ("),
        ("haircut next monday|tuesday at 4", "Tuesday, March 12, 2030 at 4:00 PM ("),
    ],
)
def test_day_is_completed_from_earlier_turns(customer, dialog, expected_text):
    assert expected_text in customer.send_messages(*dialog.split("|"))


@pytest.mark.parametrize(
    ("text", "expected_offer"),
    [
        ("haircut wed to fri", "Wednesday, March 6"),
        ("haircut any day except friday", "Monday, March 4"),
        ("latest haircut on friday", "Friday, March 8, 2030 at 5:30 PM"),
    ],
)
def test_offer_follows_an_open_request(customer, text, expected_offer):
    assert expected_offer in customer.send_messages(text)
