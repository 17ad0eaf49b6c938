"""The week is 8 to 14 March 2027 in New York, where the clocks go forward on the 14th."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from shopbell.core.database import db
from shopbell.models.appointment import AppointmentStatus
from shopbell.models.channel import ChannelKind, Provider
from shopbell.models.chat_activity import ChatActivity
from shopbell.models.message import MessageAuthor, MessageStatus
from shopbell.models.order import OrderStatus
from tests.support.api_client import get_error_fields
from tests.support.database import update_row
from tests.support.factories import BusinessFactory, ConversationFactory
from tests.support.reports import (
    PaidBookingFactory,
    PaidOrderFactory,
    add_exchange,
    get_report,
)
from tests.support.stored_messages import store_message

NOW = datetime(2027, 3, 14, 16, tzinfo=UTC)
WEEK_START = datetime(2027, 3, 8, 5, tzinfo=UTC)
PREVIOUS_WEEK_START = datetime(2027, 3, 1, 5, tzinfo=UTC)
SECOND = timedelta(seconds=1)


@pytest.fixture
def business(clock):
    clock.move_to(NOW.timestamp())
    return BusinessFactory(time_zone="America/New_York")


def list_daily_counts(report):
    return [day["chatCount"] for day in report["daily"]]


def test_new_business_has_an_empty_report(owner_client):
    add_exchange(ConversationFactory(), NOW)
    PaidOrderFactory()
    PaidBookingFactory()

    report = get_report(owner_client, days=30)

    counts = [report[name] for name in ("chats", "botReplies", "orders", "bookings")]
    assert counts == [{"count": 0, "previousCount": 0}] * 4
    assert report["revenue"] == [{"currency": "USD", "amount": "0.00", "previousAmount": "0.00"}]
    assert (report["handledShare"], report["channels"]) == (None, [])
    assert list_daily_counts(report) == [0] * 30


def test_unsupported_period_is_refused(owner_client):
    assert get_error_fields(owner_client.get("/api/v1/reports?days=8")) == ["days"]


def test_chat_figures_divide_at_local_midnight(business, owner_client):
    both_weeks, last_week, with_owner, too_old = ConversationFactory.create_batch(
        4, business=business
    )
    for sent_at in (WEEK_START - SECOND, WEEK_START, NOW - SECOND, NOW):
        add_exchange(both_weeks, sent_at)
    add_exchange(last_week, PREVIOUS_WEEK_START)
    store_message(add_exchange(with_owner, NOW), author=MessageAuthor.OWNER)
    add_exchange(too_old, PREVIOUS_WEEK_START - SECOND)

    report = get_report(owner_client)

    assert (report["startDate"], report["endDate"]) == ("2027-03-08", "2027-03-14")
    assert report["chats"] == {"count": 2, "previousCount": 2}
    assert report["botReplies"] == {"count": 4, "previousCount": 2}
    assert report["handledShare"] == 0.5
    assert list_daily_counts(report) == [1, 0, 0, 0, 0, 0, 2]


def test_reply_counts_although_its_question_precedes_both_periods(conversation, owner_client):
    add_exchange(conversation, PREVIOUS_WEEK_START - SECOND)
    update_row(conversation.last_message, sent_at=PREVIOUS_WEEK_START)

    report = get_report(owner_client)

    assert (report["chats"]["previousCount"], report["botReplies"]["previousCount"]) == (0, 1)


def test_day_of_a_clock_change_has_23_hours(conversation, owner_client, clock):
    next_midnight = datetime(2027, 3, 15, 4, tzinfo=UTC)
    clock.move_to(next_midnight.timestamp())
    add_exchange(conversation, next_midnight)

    assert get_report(owner_client)["daily"][-1] == {"date": "2027-03-15", "chatCount": 1}


def test_failed_replies_and_notices_are_not_bot_replies(conversation, owner_client):
    add_exchange(conversation, NOW, status=MessageStatus.FAILED)
    store_message(conversation, author=MessageAuthor.BOT, is_notice=True)

    assert get_report(owner_client)["botReplies"]["count"] == 0


def test_channels_of_one_provider_count_together(business, owner_client):
    whatsapp_chat = ConversationFactory(
        business=business,
        contact__channel__provider=Provider.WHATSAPP,
        contact__channel__kind=ChannelKind.WHATSAPP,
    )
    for conversation in (whatsapp_chat, *ConversationFactory.create_batch(2, business=business)):
        store_message(conversation)

    assert get_report(owner_client)["channels"] == [
        {"provider": "website", "kind": "website", "chatCount": 2},
        {"provider": "whatsapp", "kind": "whatsapp", "chatCount": 1},
    ]


def test_message_that_arrives_late_counts_on_the_day_it_was_sent(conversation, owner_client, clock):
    add_exchange(conversation, NOW)
    clock.shift(timedelta(hours=1))
    get_report(owner_client)

    add_exchange(conversation, WEEK_START)

    assert list_daily_counts(get_report(owner_client)) == [1, 0, 0, 0, 0, 0, 1]


def test_time_zone_change_moves_earlier_messages(business, conversation, owner_client, clock):
    add_exchange(conversation, WEEK_START - SECOND)
    clock.shift(timedelta(hours=1))
    get_report(owner_client)

    update_row(business, time_zone="Europe/Madrid")

    assert get_report(owner_client)["chats"] == {"count": 1, "previousCount": 0}


def test_worker_recomputes_the_rollup_after_a_time_zone_change(
    conversation, owner_client, worker, clock
):
    add_exchange(conversation, WEEK_START - SECOND)
    get_report(owner_client)
    worker.run_queued_tasks()
    clock.shift(timedelta(minutes=2))

    owner_client.patch("/api/v1/business", json={"timeZone": "Europe/Madrid"})
    worker.run_queued_tasks()

    assert db.session.get(ChatActivity, conversation.id).customer_dates == [WEEK_START.date()]


def test_rebuild_deletes_activity_older_than_every_period(
    conversation, owner_client, worker, clock
):
    add_exchange(conversation, NOW)
    get_report(owner_client)
    clock.shift(timedelta(days=180))

    worker.run_task("rebuild_report_snapshot", conversation.business_id)

    assert db.session.get(ChatActivity, conversation.id) is None


def test_sales_divide_at_local_midnight(business, owner_client):
    for created_at in (PREVIOUS_WEEK_START - SECOND, WEEK_START - SECOND, WEEK_START):
        PaidOrderFactory(business=business, created_at=created_at)
        PaidBookingFactory(business=business, created_at=created_at)
    PaidOrderFactory(business=business, currency="JPY", total=Decimal(900))

    report = get_report(owner_client)

    assert report["orders"] == {"count": 2, "previousCount": 1}
    assert report["bookings"] == {"count": 1, "previousCount": 1}
    assert report["revenue"] == [
        {"currency": "USD", "amount": "68.00", "previousAmount": "68.00"},
        {"currency": "JPY", "amount": "900", "previousAmount": "0"},
    ]


def get_sales_figures(owner_client):
    report = get_report(owner_client)
    return report["orders"]["count"], report["bookings"]["count"], report["revenue"][0]["amount"]


def test_cancelled_sales_do_not_count(business, owner_client):
    PaidOrderFactory(business=business, status=OrderStatus.CANCELLED)
    PaidBookingFactory(business=business, status=AppointmentStatus.CANCELLED)

    assert get_sales_figures(owner_client) == (0, 0, "0.00")


def test_unpaid_sales_count_without_revenue(business, owner_client):
    PaidOrderFactory(business=business, status=OrderStatus.AWAITING_PAYMENT, paid_at=None)
    PaidBookingFactory(business=business, payment=None)

    assert get_sales_figures(owner_client) == (1, 1, "0.00")
