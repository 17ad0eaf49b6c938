from datetime import timedelta

import pytest

from shopbell.models.conversation import AttentionReason, ConversationMode
from tests.support.database import update_row
from tests.support.owner_actions import send_owner_message


@pytest.fixture(autouse=True)
def takeover(chat, business, owner_client, worker):
    update_row(business, takeover_minutes=60)
    chat.send_message("Hello")
    send_owner_message(owner_client, chat.conversation, "It's Ana")
    worker.run_queued_tasks()


def test_bot_is_silent_one_minute_before_the_timeout(chat, clock):
    clock.shift(timedelta(minutes=59))

    chat.send_message("Before")

    assert chat.replies[-1] == "It's Ana"


def test_customer_message_does_not_restart_the_timeout(chat, clock):
    clock.shift(timedelta(minutes=59))
    chat.send_message("Before")
    clock.shift(timedelta(minutes=2))

    chat.send_message("After")

    assert chat.replies[-1] == "Re: After"


def test_owner_message_restarts_the_timeout(chat, clock, owner_client):
    clock.shift(timedelta(minutes=59))
    send_owner_message(owner_client, chat.conversation, "Still here")
    clock.shift(timedelta(minutes=2))

    chat.send_message("After")

    assert chat.replies[-1] == "Still here"


def test_timeout_of_zero_never_ends_the_takeover(chat, business, clock, worker):
    update_row(business, takeover_minutes=0)
    clock.shift(timedelta(days=30))
    worker.run_task("end_timed_out_takeovers")

    chat.send_message("Later")

    assert chat.replies[-1] == "It's Ana"


def test_periodic_task_ends_a_timed_out_takeover(chat, clock, worker):
    clock.shift(timedelta(minutes=61))

    worker.run_task("end_timed_out_takeovers")

    assert chat.conversation.mode is ConversationMode.BOT


def test_resumed_bot_answers_the_next_message(chat, owner_client):
    owner_client.patch(f"/api/v1/conversations/{chat.conversation.id}", json={"mode": "bot"})

    chat.send_message("Again")

    assert chat.replies[-1] == "Re: Again"


def test_owner_message_clears_needs_attention(chat, owner_client):
    update_row(chat.conversation, attention_reason=AttentionReason.UNSURE)

    send_owner_message(owner_client, chat.conversation)

    assert chat.conversation.needs_attention is False
