"""The fault run's checks must fail for each kind of damage."""

from datetime import UTC, datetime, timedelta

import pytest

from reliability.faults.invariants import ViolationKind, check_chat, check_shop
from reliability.faults.records import ChatRecord, ShopRecord
from reliability.faults.report import Report
from shopbell.models.appointment import Appointment
from shopbell.models.message import FailureReason, Message, MessageAuthor, MessageStatus
from shopbell.models.order import Order, OrderItem, OrderStatus
from shopbell.models.product import Product

UNKNOWN_OUTCOME = {"status": MessageStatus.FAILED, "failure_reason": FailureReason.OUTCOME_UNKNOWN}


def build_chat(replies=({},), question_count=1, **fields):
    """Each of `replies` overrides the fields of a reply that was sent."""
    question = {"author": MessageAuthor.CUSTOMER, "text": "Hi"}
    reply = {"author": MessageAuthor.BOT, "text": "Hello", "status": MessageStatus.SENT}
    messages = [Message(**question) for _ in range(question_count)]
    messages += [Message(**reply | overrides) for overrides in replies]
    provider_fields = {"acknowledged_texts": ["Hi"], "delivered_texts": ["Hello"]}
    return ChatRecord(name="chat", messages=messages, **provider_fields | fields)


def build_order(qty=2, status=OrderStatus.PAID):
    return Order(number=1001, status=status, items=[OrderItem(qty=qty)])


def build_shop(qty=2, stock=3, start_minutes=(0, 60), **fields):
    starts = [datetime(2030, 3, 4, tzinfo=UTC) + timedelta(minutes=item) for item in start_minutes]
    appointments = [
        Appointment(start=start, end=start + timedelta(hours=1), calendar_event_id=str(index))
        for index, start in enumerate(starts)
    ]
    return ShopRecord(
        name="shop",
        initial_stock=5,
        product=Product(stock=stock, reserved=0),
        orders=[build_order(qty)],
        appointments=appointments,
        **{"sheet_keys": ["#1001"], "calendar_event_ids": ["0", "1"]} | fields,
    )


def test_consistent_records_pass():
    assert Report([build_chat()], [build_shop()], {}, is_drained=True).list_failures() == []


@pytest.mark.parametrize("delivered_texts", [[], ["Hello"]])
def test_flagged_send_of_unknown_outcome_may_or_may_not_have_arrived(delivered_texts):
    chat = build_chat([UNKNOWN_OUTCOME], needs_attention=True, delivered_texts=delivered_texts)

    assert list(check_chat(chat)) == []


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"acknowledged_texts": ["Hi", "Are you open?"]}, ViolationKind.LOST),
        ({"delivered_texts": []}, ViolationKind.LOST),
        ({"replies": [], "delivered_texts": []}, ViolationKind.UNANSWERED),
        ({"replies": [UNKNOWN_OUTCOME]}, ViolationKind.UNANSWERED),
        ({"replies": [{}, {"is_notice": True, **UNKNOWN_OUTCOME}]}, ViolationKind.UNANSWERED),
        ({"delivered_texts": ["Hello", "Hello"]}, ViolationKind.DUPLICATED),
        ({"replies": [{}, {}], "delivered_texts": ["Hello", "Hello"]}, ViolationKind.DUPLICATED),
        ({"replies": [{}, {"author": MessageAuthor.OWNER}]}, ViolationKind.DUPLICATED),
    ],
)
def test_damaged_chat_is_reported(fields, expected_kind):
    assert [kind for kind, _ in check_chat(build_chat(**fields))] == [expected_kind]


@pytest.mark.parametrize(
    "text", ["We're holding order #1001", "Your appointment for Haircut is confirmed"]
)
def test_announcement_without_a_row_is_reported(text):
    chat = build_chat([{"text": text}], delivered_texts=[text])

    assert [kind for kind, _ in check_chat(chat)] == [ViolationKind.UNRECORDED]


def test_message_stored_twice_is_reported():
    assert ViolationKind.DUPLICATED in dict(check_chat(build_chat(question_count=2)))


def test_order_without_a_payment_request_is_reported():
    chat = build_chat(orders=[build_order(status=OrderStatus.AWAITING_PAYMENT)])

    assert [kind for kind, _ in check_chat(chat)] == [ViolationKind.LOST]


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"qty": 6, "stock": -1}, ViolationKind.OVERSOLD),
        ({"stock": 1}, ViolationKind.OVERSOLD),
        ({"start_minutes": (0, 59)}, ViolationKind.DOUBLE_BOOKED),
        ({"sheet_keys": ["#1001", "#1001"]}, ViolationKind.DUPLICATED),
        ({"calendar_event_ids": ["0"]}, ViolationKind.LOST),
    ],
)
def test_damaged_shop_is_reported(fields, expected_kind):
    assert [kind for kind, _ in check_shop(build_shop(**fields))] == [expected_kind]


def test_run_that_flags_every_message_and_sells_nothing_fails():
    chat = build_chat(replies=[], delivered_texts=[], needs_attention=True)

    assert Report([chat], [], {}, is_drained=True).list_failures() == [
        "more than 20% of the messages were flagged",
        "no order was placed",
        "no appointment was booked",
    ]
