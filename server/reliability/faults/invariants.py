"""What must hold after any sequence of faults. Each check yields its violations."""

import re
from collections import Counter
from collections.abc import Iterator
from enum import StrEnum
from itertools import pairwise

from reliability.faults.records import ChatRecord, ShopRecord
from shopbell.models.message import FailureReason, Message, MessageAuthor, MessageStatus
from shopbell.models.order import OrderStatus

ORDER_RESERVED = re.compile(r"holding order #(\d+)")
ORDER_CONFIRMED = re.compile(r"order #(\d+) is confirmed")
BOOKING_CONFIRMED = re.compile(r"appointment for (.+) is confirmed")


class ViolationKind(StrEnum):
    LOST = "lost"
    UNANSWERED = "unanswered and not flagged"
    DUPLICATED = "stored or sent twice"
    UNRECORDED = "announced but not recorded"
    OVERSOLD = "oversold or miscounted stock"
    DOUBLE_BOOKED = "double-booked"


class Outcome(StrEnum):
    ANSWERED = "answered"
    FLAGGED = "flagged"
    UNANSWERED = "unanswered"


Violations = Iterator[tuple[ViolationKind, str]]


def check_chat(chat: ChatRecord) -> Violations:
    stored_texts = [item.text for item in chat.messages if item.author is MessageAuthor.CUSTOMER]
    yield from compare_values("customer message", chat.acknowledged_texts, stored_texts)
    yield from check_replies(chat)
    yield from check_deliveries(chat)
    yield from check_announcements(chat)


def check_shop(shop: ShopRecord) -> Violations:
    yield from check_stock(shop)
    for first, second in pairwise(sorted(shop.appointments, key=lambda item: item.start)):
        if second.start < first.end:
            yield ViolationKind.DOUBLE_BOOKED, f"two appointments include {second.start}"
    paid_keys = [f"#{order.number}" for order in shop.orders if order.status is OrderStatus.PAID]
    yield from compare_values("sheet row", paid_keys, shop.sheet_keys)
    event_ids = [appointment.calendar_event_id for appointment in shop.appointments]
    yield from compare_values("calendar event", event_ids, shop.calendar_event_ids)


def list_outcomes(chat: ChatRecord) -> list[Outcome]:
    """Return the outcome of each customer message. Its reply precedes the customer's next one."""
    turns = [message for message in chat.messages if not message.is_notice]
    outcomes = []
    for message, reply in pairwise([*turns, None]):
        if message.author is not MessageAuthor.CUSTOMER:
            continue
        if reply is not None and is_reply(reply) and reply.status is MessageStatus.SENT:
            outcomes.append(Outcome.ANSWERED)
        else:
            outcomes.append(Outcome.FLAGGED if chat.needs_attention else Outcome.UNANSWERED)
    return outcomes


def is_reply(message: Message) -> bool:
    return message.author is MessageAuthor.BOT and not message.is_notice


def check_replies(chat: ChatRecord) -> Violations:
    for index, outcome in enumerate(list_outcomes(chat)):
        if outcome is Outcome.UNANSWERED:
            yield ViolationKind.UNANSWERED, f"customer message at index {index}"
    for first, second in pairwise(item for item in chat.messages if not item.is_notice):
        if is_reply(first) and is_reply(second):
            yield ViolationKind.DUPLICATED, f"second reply {second.text!r}"
    for message in chat.messages:
        # No owner writes during a run.
        if message.author is MessageAuthor.OWNER:
            yield ViolationKind.DUPLICATED, f"echo {message.text!r} stored as the owner's message"
        if message.is_notice and not (message.status is MessageStatus.SENT or chat.needs_attention):
            yield ViolationKind.UNANSWERED, f"notice {message.text!r} is {message.status}"


def check_deliveries(chat: ChatRecord) -> Violations:
    """The provider has each sent message once, and one of unknown outcome at most once."""
    outbound = [message for message in chat.messages if message.author is MessageAuthor.BOT]
    sent = Counter(item.text for item in outbound if item.status is MessageStatus.SENT)
    unknown = Counter(
        item.text for item in outbound if item.failure_reason is FailureReason.OUTCOME_UNKNOWN
    )
    delivered = Counter(chat.delivered_texts)
    expected = sent + (unknown & (delivered - sent))
    yield from compare_values("bot message", list(expected.elements()), chat.delivered_texts)


def check_announcements(chat: ChatRecord) -> Violations:
    text = "\n".join(item.text for item in chat.messages if item.author is MessageAuthor.BOT)
    numbers = [str(order.number) for order in chat.orders]
    paid_numbers = [str(order.number) for order in chat.orders if order.status is OrderStatus.PAID]
    services = [appointment.service_name for appointment in chat.appointments]
    yield from compare_values("payment request", numbers, ORDER_RESERVED.findall(text))
    yield from compare_values("order confirmation", paid_numbers, ORDER_CONFIRMED.findall(text))
    yield from compare_values("booking confirmation", services, BOOKING_CONFIRMED.findall(text))
    if (record_count := len(chat.orders) + len(chat.appointments)) > 1:
        yield ViolationKind.DUPLICATED, f"one request created {record_count} orders or bookings"


def check_stock(shop: ShopRecord) -> Violations:
    quantities: Counter[OrderStatus] = Counter()
    for order in shop.orders:
        quantities[order.status] += sum(item.qty for item in order.items)
    paid, reserved = quantities[OrderStatus.PAID], quantities[OrderStatus.AWAITING_PAYMENT]
    if paid + reserved > shop.initial_stock:
        yield ViolationKind.OVERSOLD, f"{paid + reserved} units ordered of {shop.initial_stock}"
    expected = (shop.initial_stock - paid, reserved)
    if (actual := (shop.product.stock, shop.product.reserved)) != expected:
        yield ViolationKind.OVERSOLD, f"(stock, reserved) is {actual}, expected {expected}"


def compare_values(label: str, expected: list[str], actual: list[str]) -> Violations:
    for value in (Counter(expected) - Counter(actual)).elements():
        yield ViolationKind.LOST, f"{label} {value!r}"
    for value in (Counter(actual) - Counter(expected)).elements():
        kind = ViolationKind.DUPLICATED if value in expected else ViolationKind.UNRECORDED
        yield kind, f"{label} {value!r}"
