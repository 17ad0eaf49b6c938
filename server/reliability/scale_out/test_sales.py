from datetime import timedelta

import pytest
from flask import current_app
from sqlalchemy import select

from dev.sample_media import create_photo
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.appointment import Appointment
from shopbell.models.conversation import Conversation

PAYMENT_INSTRUCTIONS = "Transfer to account 0123 4567 89."
BOOKING_TEXTS = ("Can I get a haircut tomorrow at 10am?", "Yes please")
FOLLOW_UP_TEXT = "Are you still interested?"
CONCURRENT_RUN_COUNT = 4


@pytest.fixture(autouse=True)
def set_payment_instructions(owner):
    owner.patch_json("/business", paymentInstructions=PAYMENT_INSTRUCTIONS)


def create_service(owner, prepaid):
    hours = [{"weekday": weekday, "start": "09:00", "end": "18:00"} for weekday in range(7)]
    owner.send_request("PUT", "/availability", json={"items": hours})
    owner.post_json("/services", name="Haircut", durationMin=60, price="25.00", prepaid=prepaid)


def move_times_back(row, duration, *column_names):
    for name in column_names:
        setattr(row, name, getattr(row, name) - duration)
    db.session.commit()


def trigger_periodic_task(name):
    """Start several runs at once, so that both workers find the same due row."""
    celery = current_app.extensions["celery"]
    for _ in range(CONCURRENT_RUN_COUNT):
        celery.send_task(celery.conf.beat_schedule[name]["task"])


def test_05_sold_out_product_is_refused_and_creates_no_order(owner, chat):
    owner.post_json("/products", name="Lemon tart", price="28.00", currency="USD", stock=0)

    chat.exchange_messages("I want to buy a lemon tart", "yes")

    assert "unavailable" in chat.replies[0]
    assert owner.list_items("/orders") == []


def test_06_confirmation_follows_approval_and_the_sheet_row(
    owner, product, google_account, visitor
):
    visitor.exchange_messages("I'd like 2 lemon tarts", "yes")
    visitor.post_file("/attachments", create_photo(size=(64, 48)))
    visitor.wait_for_reply(3)
    assert "is confirmed" not in " ".join(visitor.replies)
    [conversation] = owner.list_items("/conversations")

    owner.patch_json(f"/receipts/{conversation['receiptToCheck']['id']}", status="approved")

    assert "#1001 is confirmed" in visitor.wait_for_reply(4)
    assert [row["Items"] for row in google_account.rows] == ["2 × Lemon tart"]
    assert owner.wait_for_event("order.updated", status="paid")["number"] == 1001
    assert owner.list_items("/products")[0]["stock"] == 3


def test_07_unpaid_booking_stays_pending_without_a_calendar_event(owner, google_account, chat):
    create_service(owner, prepaid=True)

    reply = chat.exchange_messages(*BOOKING_TEXTS)

    [appointment] = owner.list_items("/appointments")
    assert (appointment["status"], appointment["calendarStatus"]) == ("pending_payment", "no_event")
    assert google_account.events == {}
    assert PAYMENT_INSTRUCTIONS in reply


def test_08_reminder_is_sent_once_at_the_lead_time(owner, business, chat):
    owner.patch_json("/business", reminderLeadMinutes=60)
    create_service(owner, prepaid=False)
    chat.exchange_messages(*BOOKING_TEXTS)
    appointment = db.session.scalars(select(Appointment).filter_by(business_id=business.id)).one()
    duration = appointment.start - timedelta(minutes=59) - get_current_time()

    move_times_back(appointment, duration, "start", "end", "blocked_until", "scheduled_at")
    trigger_periodic_task("enqueue_due_reminders")

    reminder = chat.wait_for_reply(3)
    # Messages leave in order, so a duplicate would precede this reply.
    chat.exchange_messages("Thanks")
    assert "reminder of your appointment for Haircut" in reminder
    assert chat.replies.count(reminder) == 1


def test_09_silent_customer_receives_exactly_one_follow_up(owner, business, product, chat):
    owner.patch_json("/business", followUpMinutes=30, followUpText=FOLLOW_UP_TEXT)
    chat.exchange_messages("How much is the lemon tart?")
    owner.wait_for_event("message.status", author="bot", status="sent")
    conversation = db.session.scalars(select(Conversation).filter_by(business_id=business.id)).one()

    move_times_back(conversation, timedelta(minutes=31), "last_inbound_at")
    trigger_periodic_task("enqueue_due_follow_ups")

    chat.wait_for_reply(2)
    trigger_periodic_task("enqueue_due_follow_ups")
    chat.exchange_messages("Thanks")
    assert chat.replies.count(FOLLOW_UP_TEXT) == 1
