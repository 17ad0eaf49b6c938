from contextlib import suppress
from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from dev.simulator.channel import SendFault
from dev.simulator.state import SimulatedComment
from shopbell.bot.draft import RequestHandoff
from shopbell.channels.errors import UnknownOutcomeError
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import ChannelStatus
from shopbell.models.comment import CommentReply, CommentSkipReason, CommentStatus
from shopbell.models.conversation import AttentionReason
from shopbell.models.message import FailureReason
from shopbell.models.notification import Notification, NotificationType
from shopbell.services.commenting.comment_rules import MAX_REPLIES_PER_THREAD
from tests.support.chats import POST_IDS
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows, update_row
from tests.support.factories import ProductFactory
from tests.support.providers import COMMENT_PROVIDERS

on_every_provider = pytest.mark.parametrize("provider", COMMENT_PROVIDERS)


def publish_comments(chat, texts, **fields):
    values = {"account": chat.account, "customer": chat.customer, "post_id": POST_IDS[0]}
    comments = [
        SimulatedComment(author="customer", text=text, **values, **fields) for text in texts
    ]
    chat.service.state.comments.extend(comments)
    chat.service.publish_comments(comments)
    return comments


def run_recovery(worker, clock):
    clock.shift(timedelta(minutes=2))
    worker.run_task("requeue_overdue_comments")
    worker.run_queued_tasks()


@on_every_provider
def test_batch_with_a_temporary_failure_gives_one_reply_each(chat, worker):
    chat.service.send_faults.append(SendFault.TEMPORARY_ERROR)

    publish_comments(chat, ["One", "Two", "Three"])
    worker.run_queued_tasks(max_wait=timedelta(minutes=2))

    assert sorted(chat.comment_replies) == ["Re: One", "Re: Three", "Re: Two"]
    assert not chat.service.send_faults


@on_every_provider
def test_own_comments_get_no_reply(chat, worker):
    chat.send_comment("How much?")
    chat.service.post_comment(chat.account, None, "Thanks, everyone", POST_IDS[0])

    chat.service.publish_comments(chat.service.state.comments)
    worker.run_queued_tasks()

    assert chat.comment_replies == ["Re: How much?"]
    assert len(list_rows(CommentReply)) == 1


@on_every_provider
@pytest.mark.usefixtures("built_in_engine")
def test_bot_answers_a_price_question_in_public(chat, business):
    ProductFactory(business=business)

    chat.send_comment("How much is the lemon tart?")

    [reply] = chat.comment_replies
    assert "28" in reply
    assert not chat.comment.needs_attention


def test_concurrent_deliveries_and_workers_give_one_reply(chat, worker):
    comments = publish_comments(chat, ["How much?"])
    for _ in range(2):
        chat.service.publish_comments(comments)

    while worker.queued_tasks:
        tasks, worker.queued_tasks = worker.queued_tasks * 2, []
        run_concurrently([partial(worker.run_task, task.name, *task.arguments) for task in tasks])

    assert chat.comment_replies == ["Re: How much?"]


def test_paused_channel_stores_the_comment_without_a_reply(chat):
    update_row(chat.channel, paused=True)

    chat.send_comment("How much?")

    assert (chat.comment.skip_reason, chat.comment_replies) == (
        CommentSkipReason.CHANNEL_PAUSED,
        [],
    )


def test_pausing_the_bot_during_the_draft_cancels_the_reply(chat, engine, owner_client):
    engine.callbacks.append(
        lambda: owner_client.patch("/api/v1/business", json={"botPaused": True})
    )

    chat.send_comment("How much?")

    assert (chat.comment.skip_reason, chat.comment_replies) == (CommentSkipReason.BOT_PAUSED, [])


@pytest.mark.parametrize("provider", ["instagram", "tiktok"])
def test_blacklisted_handle_gets_no_reply(chat, provider, owner_client):
    entry = {"channelKind": provider, "identifier": "@Lucia_Moreno"}
    owner_client.post("/api/v1/blacklist-entries", json=entry)

    chat.send_comment("How much?")

    assert (chat.comment.skip_reason, chat.comment_replies) == (CommentSkipReason.BLACKLISTED, [])


def test_blocked_contact_gets_no_reply(chat):
    chat.send_message("Hello")
    update_row(chat.conversation.contact, blocked=True)

    chat.send_comment("How much?")

    assert chat.comment.skip_reason is CommentSkipReason.CONTACT_BLOCKED


@pytest.mark.parametrize("text", ["😍😍", "@maya.singh @tom"])
def test_comment_without_words_gets_no_reply(chat, text):
    chat.send_comment(text)

    assert (chat.comment.skip_reason, chat.comment_replies) == (CommentSkipReason.NO_TEXT, [])


def test_stale_comment_gets_no_reply(chat, worker, clock):
    publish_comments(chat, ["How much?"])

    clock.shift(timedelta(days=2))
    worker.run_queued_tasks()

    assert (chat.comment.skip_reason, chat.comment_replies) == (CommentSkipReason.STALE, [])


@on_every_provider
def test_replies_per_thread_are_limited(chat, worker):
    first_comment = chat.send_comment("How much?")

    for _ in range(6):
        publish_comments(chat, ["Thanks for your comment"], parent_id=first_comment.id)
        worker.run_queued_tasks()

    assert len(chat.comment_replies) == MAX_REPLIES_PER_THREAD


@pytest.mark.parametrize("reason", [AttentionReason.COMPLAINT, AttentionReason.UNSURE])
def test_handoff_flags_the_comment_and_notifies(chat, engine, reason):
    engine.actions.append(RequestHandoff(reason))

    chat.send_comment("My cake was late")

    [notification] = list_rows(Notification, type=NotificationType.COMMENT_FLAGGED)
    assert notification.parameters["commentId"] == str(chat.comment.id)
    assert chat.comment.attention_reason is reason


def test_repeated_engine_failure_flags_the_unanswered_comment(chat, engine, worker):
    engine.callbacks.extend([Mock(side_effect=RuntimeError)] * 20)

    chat.send_comment("How much?")
    worker.run_queued_tasks(max_wait=timedelta(hours=1))

    assert chat.comment.status is CommentStatus.UNANSWERED
    assert chat.comment.attention_reason is AttentionReason.REPLY_FAILED


def test_lost_task_is_recovered(chat, worker, clock):
    publish_comments(chat, ["How much?"])
    task = worker.queued_tasks.pop()
    worker.run_task(task.name, *task.arguments)
    worker.queued_tasks.clear()

    run_recovery(worker, clock)

    assert chat.comment_replies == ["Re: How much?"]
    assert chat.comment.post.caption.startswith("Lemon tarts")


@pytest.mark.parametrize("error", [UnknownOutcomeError("read timeout"), SystemExit()])
def test_reply_of_unknown_outcome_is_not_resent(chat, provider, worker, clock, monkeypatch, error):
    create_reply = Mock(side_effect=error)
    monkeypatch.setattr(get_adapter(provider), "create_reply", create_reply)
    with suppress(SystemExit):
        chat.send_comment("How much?")

    run_recovery(worker, clock)

    assert create_reply.call_count == 1
    assert chat.comment.failure_reason is FailureReason.OUTCOME_UNKNOWN
    assert chat.comment.needs_attention


def test_refused_token_sets_the_channel_error(chat, engine):
    engine.callbacks.append(lambda: setattr(chat.account, "is_revoked", True))

    chat.send_comment("How much?")

    assert chat.channel.status is ChannelStatus.ERROR
    assert chat.comment.failure_reason is FailureReason.CHANNEL_UNAVAILABLE
