from decimal import Decimal

import pytest

from dev.simulator.services.marketplaces.trendyol import MAX_REQUESTS_PER_PERIOD
from shopbell.channels.errors import PermanentProviderError
from shopbell.integrations.container import get_adapter
from shopbell.models.message import FailureReason, MessageAuthor, MessageStatus
from shopbell.services.connections.channels import load_account
from tests.support.adapter_calls import run_next_poll, send_through_adapter
from tests.support.owner_actions import send_owner_message

REJECTED_TEXT = "Mağazamızdan alabilirsiniz."


@pytest.fixture
def chat(connect_marketplace):
    return connect_marketplace("trendyol")


@pytest.fixture
def question(chat):
    question = chat.post_message("Fiyatı ne kadar?")
    run_next_poll(chat)
    return question


@pytest.fixture
def rejected_answer(chat, question, owner_client, worker):
    chat.account.details["moderates_answers"] = True
    send_owner_message(owner_client, chat.conversation, REJECTED_TEXT)
    worker.run_queued_tasks()
    run_next_poll(chat)
    chat.service.find_answer(question).details["is_rejected"] = True
    run_next_poll(chat)
    return chat.messages[-1]


def get_refusal_reason(chat, text):
    with pytest.raises(PermanentProviderError) as raised:
        send_through_adapter(chat, text)
    return raised.value.reason


def test_question_carries_its_listing(chat, question):
    listing = chat.conversation.listing

    assert (listing.price, listing.available_quantity) == (Decimal("189.9"), 12)
    assert listing.description.endswith("Cam kavanozda. Raf ömrü on iki aydır.")


def test_masked_name_is_not_used(chat, question):
    assert chat.conversation.contact.display_name == ""


def test_backlog_of_several_pages_arrives_over_several_polls(chat, monkeypatch):
    monkeypatch.setattr("shopbell.channels.marketplaces.trendyol.adapter.PAGE_SIZE", 2)
    monkeypatch.setattr("shopbell.channels.marketplaces.questions.MAX_CHANGES_PER_POLL", 2)
    for index in range(3):
        chat.post_message(f"Soru {index}")

    for _ in range(2):
        run_next_poll(chat)

    assert len(chat.messages) == 3


@pytest.mark.usefixtures("stopped_clock")
def test_three_polls_of_a_backlog_fit_in_the_rate_limit(chat):
    for index in range(MAX_REQUESTS_PER_PERIOD):
        chat.post_message(f"Soru {index}")

    get_adapter("trendyol").poll_events(load_account(chat.channel))

    max_requests_per_endpoint = max(map(len, chat.service.request_times.values()))
    assert 3 * max_requests_per_endpoint <= MAX_REQUESTS_PER_PERIOD


def test_malformed_question_does_not_block_the_others(chat):
    chat.post_message("Birinci soru")
    chat.post_message("İkinci soru").details["text"] = None

    run_next_poll(chat)

    assert [message.text for message in chat.messages] == ["Birinci soru"]


def test_answer_written_in_the_seller_panel_is_stored_as_the_owners(chat, question):
    chat.post_message("Fiyatı 189,90 TL.", author="owner")

    run_next_poll(chat)

    assert chat.messages[-1].author is MessageAuthor.OWNER


def test_answer_under_ten_characters_is_refused(chat, question):
    assert get_refusal_reason(chat, "Evet") is FailureReason.CONTENT_REJECTED


def test_answer_after_the_deadline_reports_a_closed_window(chat, question):
    question.details["status"] = "UNANSWERED"

    assert get_refusal_reason(chat, "Fiyatı 189,90 TL.") is FailureReason.WINDOW_CLOSED


def test_answer_that_moderation_rejects_is_shown_as_failed(rejected_answer):
    assert rejected_answer.failure_reason is FailureReason.CONTENT_REJECTED


def test_rejected_text_is_not_sent_again(chat, rejected_answer):
    assert get_refusal_reason(chat, REJECTED_TEXT) is FailureReason.CONTENT_REJECTED
    assert chat.replies == [REJECTED_TEXT]


def test_owner_can_answer_again_after_a_rejection(chat, rejected_answer, owner_client, worker):
    send_owner_message(owner_client, chat.conversation, "Fiyatı 189,90 TL.")
    worker.run_queued_tasks()

    assert chat.messages[-1].status is MessageStatus.SENT
