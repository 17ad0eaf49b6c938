from datetime import timedelta

import pytest

from dev.simulator.channel import SendFault
from shopbell.bot.draft import RequestHandoff
from shopbell.models.comment import CommentStatus
from shopbell.models.conversation import AttentionReason

# Instagram reports neither edits nor deletions, and TikTok has no edits.
on_reporting_providers = pytest.mark.parametrize("provider", ["messenger", "tiktok"])


def remove_comment(chat, comment):
    chat.service.remove_comment(comment)
    chat.worker.run_queued_tasks()


def post_comment_with_a_delayed_reply(chat, text):
    chat.service.send_faults.append(SendFault.RATE_LIMIT)
    comment = chat.post_comment(text)
    chat.worker.run_queued_tasks(max_wait=timedelta())
    return comment


@on_reporting_providers
def test_deleted_comment_loses_its_text(chat, worker):
    remove_comment(chat, chat.send_comment("How much?"))

    event = worker.get_payloads("comment.updated")[-1]
    assert (event["commentText"], event["skipReason"]) == ("", "deleted")
    assert chat.comment.comment_text == ""


@on_reporting_providers
@pytest.mark.usefixtures("stopped_clock")
def test_deletion_cancels_the_pending_reply(chat):
    remove_comment(chat, post_comment_with_a_delayed_reply(chat, "How much?"))

    assert (chat.comment.status, chat.comment_replies) == (CommentStatus.UNANSWERED, [])


def test_deletion_clears_the_flag(chat, engine):
    engine.actions.append(RequestHandoff(AttentionReason.COMPLAINT))

    remove_comment(chat, chat.send_comment("My cake was late"))

    assert not chat.comment.needs_attention


def test_late_events_do_not_restore_a_deleted_text(chat, worker):
    comment = chat.send_comment("How much?")
    remove_comment(chat, comment)

    chat.service.publish_comments([comment])
    chat.service.edit_comment(comment, "How much for two?")
    worker.run_queued_tasks()

    assert chat.comment.comment_text == ""


def test_owner_cannot_answer_a_deleted_comment(chat, owner_client):
    remove_comment(chat, chat.send_comment("How much?"))

    response = owner_client.put(f"/api/v1/comments/{chat.comment.id}/reply", json={"text": "$28"})

    assert response.json["error"]["code"] == "comment_deleted"


@on_reporting_providers
def test_reply_deleted_in_the_provider_app_is_shown_as_hidden(chat, simulator):
    chat.send_comment("How much?")

    remove_comment(chat, simulator.state.comments[-1])

    assert (chat.comment.status, chat.comment.comment_text) == (CommentStatus.HIDDEN, "How much?")


def test_edit_replaces_the_text_without_a_second_reply(chat, worker):
    chat.service.edit_comment(chat.send_comment("How much?"), "Any nuts?")
    worker.run_queued_tasks()

    assert (chat.comment.comment_text, chat.comment_replies) == ("Any nuts?", ["Re: How much?"])


@pytest.mark.usefixtures("stopped_clock")
def test_pending_reply_answers_the_edited_text(chat, worker):
    chat.service.edit_comment(post_comment_with_a_delayed_reply(chat, "How much?"), "Any nuts?")
    worker.run_queued_tasks()

    assert chat.comment_replies == ["Re: Any nuts?"]
