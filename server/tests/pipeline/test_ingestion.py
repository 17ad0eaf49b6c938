from datetime import timedelta
from functools import partial

import pytest

from dev.simulator.state import SimulatedMessage
from shopbell.core.clock import get_current_time
from shopbell.models.contact import Contact
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.webhook_event import WebhookEvent
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows


def run_tasks_concurrently(worker):
    tasks, worker.queued_tasks = worker.queued_tasks, []
    run_concurrently([partial(worker.run_task, task.name, *task.arguments) for task in tasks])


def test_webhook_delivered_five_times_concurrently_gets_one_reply(chat, worker):
    message = chat.post_message("Hello")
    run_concurrently([partial(chat.service.publish_message, message)] * 4)

    run_tasks_concurrently(worker)
    worker.run_queued_tasks()

    assert [message.text for message in chat.messages] == ["Hello", "Re: Hello"]
    assert chat.replies == ["Re: Hello"]


def test_concurrent_first_messages_create_one_contact_and_conversation(chat, worker):
    for index in range(5):
        chat.post_message(f"Message {index}")

    run_tasks_concurrently(worker)

    assert len(list_rows(Contact)) == len(list_rows(Conversation)) == 1
    assert [message.sequence for message in chat.messages] == [1, 2, 3, 4, 5]


def test_concurrent_reply_tasks_send_one_reply(chat, worker, clock):
    chat.post_message("Hello")
    run_tasks_concurrently(worker)
    clock.shift(timedelta(seconds=2))

    for _step in ("generate", "deliver"):
        worker.queued_tasks *= 4
        run_tasks_concurrently(worker)

    assert chat.replies == ["Re: Hello"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("a\x00b", "ab"), ("a\ud83db", "ab"), ("a" * 50_000, "a" * 50_000)],
    ids=["nul", "lone surrogate", "50,000 characters"],
)
def test_unusual_text_is_stored_on_the_first_attempt(chat, text, expected):
    chat.send_message(text)

    assert chat.messages[0].text == expected
    assert {(row.attempt_count, row.retry_at) for row in list_rows(WebhookEvent)} == {(1, None)}


def test_processed_webhook_keeps_no_body(chat):
    chat.send_message("Hello")

    assert {row.body for row in list_rows(WebhookEvent)} == {b""}


def test_message_delivered_days_late_is_flagged_and_not_answered(chat, worker):
    sent_at = get_current_time() - timedelta(days=3)
    chat.service.publish_message(
        SimulatedMessage(
            account=chat.account,
            customer=chat.customer,
            author="customer",
            text="Hello",
            created_at=sent_at,
        )
    )

    worker.run_queued_tasks()

    assert (chat.replies, chat.conversation.attention_reason) == ([], AttentionReason.LATE_MESSAGE)


def test_owner_is_sent_each_new_message(chat, worker):
    chat.send_message("Hello")

    assert [event["text"] for event in worker.get_payloads("message.new")] == ["Hello", "Re: Hello"]


def test_owner_is_sent_the_final_conversation_state(chat, worker):
    chat.send_message("Hello")

    event = worker.get_payloads("conversation.updated")[-1]

    assert (event["unread"], event["lastMessage"]["status"]) == (True, "sent")


def test_retention_deletes_old_events_except_those_awaiting_an_attempt(chat, worker, clock):
    chat.send_message("Processed")
    chat.post_message("Waiting")
    clock.shift(timedelta(days=4))

    worker.run_task("delete_old_webhook_events")

    assert [b"Waiting" in row.body for row in list_rows(WebhookEvent)] == [True]
