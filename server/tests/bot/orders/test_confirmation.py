from dataclasses import replace
from datetime import timedelta

import pytest

from shopbell.models.message import MessageAuthor
from shopbell.models.notification import Notification
from shopbell.models.order import Order
from tests.support.bot_replies import preview_reply
from tests.support.built_in import CAPABILITIES
from tests.support.database import list_rows, update_row
from tests.support.ordering import DraftChat


@pytest.mark.parametrize(
    ("answer", "expected_command_count"),
    [
        ("👍", 1),
        ("yes, 2 brownies. How do I pay?", 1),
        ("yes! what time do you open?", 1),
        ("yes and an almond croissant", 0),
        ("ok, how much is the coffee?", 0),
        ("no", 0),
    ],
)
def test_only_a_plain_yes_submits(bakery_chat, answer, expected_command_count):
    draft = bakery_chat.send_messages("2 brownies", answer)

    assert len(draft.commands) == expected_command_count


def test_question_is_answered_and_the_draft_survives(bakery_chat):
    answer = bakery_chat.send_messages("2 brownies", "is there parking?")
    [command] = bakery_chat.send_messages("yes").commands

    assert "free parking" in answer.text
    assert command.expected_total == 6


def test_complaint_gets_no_reminder_of_the_order(bakery_chat):
    draft = bakery_chat.send_messages("2 brownies", "terrible service")

    assert "Shall I place" not in draft.text


def test_yes_to_another_message_gets_a_new_read_back(bakery_chat):
    bakery_chat.send_messages("2 brownies")
    bakery_chat.append_message(MessageAuthor.BOT, "Is there anything else I can help you with?")

    draft = bakery_chat.send_messages("yes")

    assert "2 × Brownie" in draft.text
    assert draft.commands == []


def test_stale_draft_is_not_submitted(bakery_chat, clock):
    bakery_chat.send_messages("2 brownies")
    clock.shift(timedelta(hours=25))

    draft = bakery_chat.send_messages("yes")

    assert "didn't place that order" in draft.text
    assert draft.commands == []


def test_changed_price_is_read_back_again(business, product):
    chat = DraftChat(business)
    chat.send_messages("2 lemon tarts")
    update_row(product, price=30)

    draft = chat.send_messages("yes")

    assert "Total: $60.00" in draft.text
    assert draft.commands == []


@pytest.mark.parametrize(
    "fields", [{"is_public": True}, {"capabilities": replace(CAPABILITIES, allows_orders=False)}]
)
def test_no_order_starts_where_orders_are_forbidden(bakery_chat, fields):
    bakery_chat.context_fields |= fields

    draft = bakery_chat.send_messages("I want 2 brownies")

    assert "$3.00" in draft.text
    assert bakery_chat.quantities == {}


def test_unsupported_language_hands_the_order_to_the_owner(bakery_chat):
    draft = bakery_chat.send_messages("Bonjour, je voudrais commander 2 brownies")

    assert (draft.language, draft.needs_attention) == ("fr", True)


def test_preview_walks_through_an_order_and_changes_nothing(owner_client, product):
    first_reply = preview_reply(owner_client, "2 lemon tarts please").json
    payment_request, status = (
        preview_reply(owner_client, text, previewId=first_reply["previewId"]).json["text"]
        for text in ("yes", "where is my order?")
    )

    arguments = {"items": [{"productId": str(product.id), "qty": 2}]}
    assert first_reply["toolCalls"] == [{"name": "update_draft_order", "arguments": arguments}]
    assert "To pay $56.00" in payment_request
    assert "waiting for your payment" in status
    assert (list_rows(Order), list_rows(Notification), product.reserved) == ([], [], 0)
