from datetime import timedelta
from functools import partial

import pytest

from dev.simulator.state import SimulatedCustomer
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor
from shopbell.models.order import Order, OrderStatus
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows, update_row
from tests.support.ordering import (
    DEBOUNCE_DELAY,
    commit_draft,
    draft_turn,
    place_order,
    send_messages,
)
from tests.support.orders import PAYMENT_INSTRUCTIONS, create_order, patch_order


def test_yes_reserves_stock_and_requests_payment(chat, product):
    order = place_order(chat)

    assert (order.status, product.reserved) == (OrderStatus.AWAITING_PAYMENT, 2)
    assert "#1001" in chat.replies[-1]
    assert f"To pay $56.00:\n{PAYMENT_INSTRUCTIONS}" in chat.replies[-1]


def test_second_yes_places_no_second_order(chat, product):
    order = place_order(chat)

    chat.send_message("yes")

    assert list_rows(Order) == [order]


def test_order_without_payment_instructions_goes_to_the_owner(chat, business, product):
    update_row(business, payment_instructions="")

    order = place_order(chat)

    assert order.status is OrderStatus.DRAFT
    assert chat.conversation.needs_attention


def test_claim_of_payment_gets_a_request_for_the_receipt(chat, product):
    order = place_order(chat)

    reply = send_messages(chat, "I paid, please confirm")

    assert "photo or PDF of the receipt" in reply
    assert order.status is OrderStatus.AWAITING_PAYMENT


def test_cancellation_releases_the_stock(chat, product):
    order = place_order(chat)

    reply = send_messages(chat, "please cancel my order")

    assert "#1001 has been cancelled" in reply
    assert (order.status, product.reserved) == (OrderStatus.CANCELLED, 0)


def test_customer_chooses_which_order_to_cancel(chat, product):
    orders = [place_order(chat), create_order(chat.conversation, product)]

    send_messages(chat, "cancel my order", "the second one")

    assert [order.status for order in orders] == ["awaiting_payment", "cancelled"]


@pytest.mark.parametrize("text", ["cancel my order", "i want to cancel"])
def test_cancellation_of_a_paid_order_goes_to_the_owner(chat, product, owner_client, text):
    order = place_order(chat)
    patch_order(owner_client, order, status="paid")

    reply = send_messages(chat, text)

    assert "can't cancel" in reply
    assert order.status is OrderStatus.PAID
    assert chat.conversation.needs_attention


def test_long_repetitive_order_is_not_taken_for_an_auto_responder(chat, product):
    update_row(product, stock=20)

    send_messages(chat, "a lemon tart please", *["one more"] * 8, "yes")

    assert product.reserved == 9
    assert not chat.conversation.needs_attention


def test_price_change_before_the_commit_replaces_the_reply(chat, product, clock):
    chat.send_message("2 lemon tarts please")
    chat.post_message("yes")
    chat.worker.run_queued_tasks(max_wait=timedelta())
    clock.shift(DEBOUNCE_DELAY)
    turn, draft = draft_turn(chat.conversation.id)
    update_row(product, price=30)

    commit_draft(turn, draft)
    read_back = send_messages(chat, "yes")

    assert chat.replies[-2].startswith("A price has just changed")
    assert "Total: $60.00" in read_back
    assert list_rows(Order) == []


def test_one_of_twenty_concurrent_customers_gets_the_last_unit(chat, product, stopped_clock):
    update_row(product, stock=1)
    customers = [SimulatedCustomer(name="Sam", handle=f"sam_{index}") for index in range(20)]
    for text, max_wait in (("a lemon tart please", DEBOUNCE_DELAY), ("yes", timedelta())):
        for customer in customers:
            chat.service.send_message(chat.account, customer, text)
        chat.worker.run_queued_tasks(max_wait)
    stopped_clock.shift(DEBOUNCE_DELAY)
    turns = [draft_turn(conversation.id) for conversation in list_rows(Conversation)]

    run_concurrently([partial(commit_draft, turn, draft) for turn, draft in turns])

    replies = [message.text for message in list_rows(Message, author=MessageAuthor.BOT)]
    assert all(draft.commands for _, draft in turns)
    assert sum("To pay" in reply for reply in replies) == 1
    assert sum("sold out" in reply for reply in replies) == 19
    assert (len(list_rows(Order)), product.reserved) == (1, 1)
