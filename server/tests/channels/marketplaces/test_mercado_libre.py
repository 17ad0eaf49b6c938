from decimal import Decimal

import pytest

from dev.simulator.services.marketplaces.mercado_libre import build_notification
from shopbell.channels.errors import PermanentProviderError
from shopbell.models.conversation import Conversation
from shopbell.models.message import FailureReason, MessageAuthor
from tests.support.adapter_calls import run_next_poll, send_through_adapter
from tests.support.database import list_rows
from tests.support.owner_actions import send_owner_message


@pytest.fixture
def chat(connect_marketplace):
    return connect_marketplace("mercado_libre")


def test_listing_has_the_promotional_price(chat):
    chat.send_message("¿Cuánto cuesta?")

    listing = chat.conversation.listing
    assert (listing.price, listing.currency) == (Decimal("149.5"), "MXN")


def test_listing_has_the_attributes_and_description(chat):
    chat.send_message("¿De qué sabor es?")

    assert chat.conversation.listing.description.startswith("Sabor: Limón\nHecha a mano")


def test_each_question_is_its_own_conversation(chat):
    chat.send_message("¿Cuánto cuesta?")
    chat.send_message("¿Tiene azúcar?")

    assert len(list_rows(Conversation)) == 2


def test_question_about_an_unreadable_listing_is_stored(chat, worker):
    chat.post_message("¿Cuánto cuesta?").details["item_id"] = "MLM404"
    worker.run_queued_tasks()

    assert chat.conversation.listing.external_id == "MLM404"


def test_answer_written_on_the_marketplace_is_stored_as_the_owners(chat):
    chat.send_message("¿Cuánto cuesta?")

    chat.send_message("Cuesta 149.50", author="owner")

    assert chat.messages[-1].author is MessageAuthor.OWNER


def test_notification_of_our_own_answer_adds_no_message(chat, owner_client, worker):
    chat.send_message("¿Cuánto cuesta?")

    send_owner_message(owner_client, chat.conversation)
    worker.run_queued_tasks()

    assert (len(chat.replies), len(chat.messages)) == (1, 2)


def test_repeated_answer_succeeds_without_a_second_post(chat):
    chat.send_message("¿Cuánto cuesta?")

    assert send_through_adapter(chat) == send_through_adapter(chat)
    assert len(chat.replies) == 1


def test_different_second_answer_reports_the_reply_limit(chat):
    chat.send_message("¿Cuánto cuesta?")
    send_through_adapter(chat, "Cuesta 149.50")

    with pytest.raises(PermanentProviderError) as raised:
        send_through_adapter(chat, "Y el envío es gratis")

    assert raised.value.reason is FailureReason.REPLY_LIMIT_REACHED


def test_banned_answer_is_shown_as_rejected(chat, owner_client, worker):
    question = chat.send_message("¿Cuánto cuesta?")
    send_owner_message(owner_client, chat.conversation)
    question.details["answer"] = {"text": "", "status": "BANNED"}

    worker.run_queued_tasks()

    assert chat.messages[-1].failure_reason is FailureReason.CONTENT_REJECTED


def test_question_under_review_arrives_by_poll_once_it_is_answerable(chat, worker):
    question = chat.post_message("¿Cuánto cuesta?")
    question.details["status"] = "UNDER_REVIEW"
    worker.run_queued_tasks()
    assert chat.messages == []

    question.details.clear()
    run_next_poll(chat)

    assert len(chat.messages) == 1


def test_poll_removes_the_text_of_a_deleted_question(chat):
    question = chat.send_message("¿Cuánto cuesta?")
    run_next_poll(chat)

    chat.service.state.messages.remove(question)
    run_next_poll(chat)

    assert chat.messages[0].text is None


def test_notification_cannot_import_another_sellers_question(chat, worker):
    other_seller = chat.service.create_account("Other seller")
    question = chat.service.send_message(other_seller, chat.customer, "¿Cuánto cuesta?")

    chat.service.post_webhook(build_notification(question) | {"user_id": chat.account.id})
    worker.run_queued_tasks()

    assert chat.messages == []


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"resource": "/questions/1/../../users/me"}, 403),
        ({"topic": "orders_v2"}, 403),
        ({"application_id": 1}, 403),
        ({"padding": "x" * 3000}, 413),
    ],
)
def test_invalid_notification_is_refused(chat, changes, expected_status):
    notification = build_notification(chat.post_message("¿Cuánto cuesta?"))

    assert chat.service.post_webhook(notification | changes) == expected_status
