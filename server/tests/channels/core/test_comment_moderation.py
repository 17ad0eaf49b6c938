from unittest.mock import Mock

import pytest

from dev.simulator.channel import SAMPLE_POSTS, SendFault
from shopbell.bot.draft import RequestHandoff
from shopbell.channels.errors import PermanentProviderError
from shopbell.integrations.container import get_adapter
from shopbell.models.comment import CommentStatus
from shopbell.models.conversation import AttentionReason
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.chats import POST_IDS
from tests.support.database import update_row
from tests.support.factories import BusinessFactory
from tests.support.providers import COMMENT_PROVIDERS


def set_reply(owner_client, comment, text):
    return owner_client.put(f"/api/v1/comments/{comment.id}/reply", json={"text": text})


def test_comments_are_filtered_by_post(chat, owner_client):
    chat.send_comment("On the first post", POST_IDS[0])
    chat.send_comment("On the second post", POST_IDS[1])

    response = owner_client.get("/api/v1/comments", query_string={"postId": POST_IDS[1]})

    assert [item["commentText"] for item in response.json["items"]] == ["On the second post"]


def test_posts_are_listed_by_their_newest_comment(chat, owner_client):
    chat.send_comment("On the first post", POST_IDS[0])
    chat.send_comment("On the second post", POST_IDS[1])

    post, _older_post = owner_client.get("/api/v1/comments/posts").json["items"]

    assert (post["postId"], post["caption"]) == (POST_IDS[1], SAMPLE_POSTS[POST_IDS[1]])


@pytest.mark.parametrize("provider", COMMENT_PROVIDERS)
def test_edit_leaves_exactly_one_public_reply(chat, owner_client, worker):
    chat.send_comment("How much?")

    for _ in range(2):
        set_reply(owner_client, chat.comment, "It's $28.")
        worker.run_queued_tasks()

    assert chat.comment_replies == ["It's $28."]
    event = worker.get_payloads("comment.updated")[-1]
    assert (event["status"], event["replyText"], event["replyAuthor"]) == (
        "sent",
        "It's $28.",
        "owner",
    )


@pytest.mark.parametrize("provider", COMMENT_PROVIDERS)
def test_hidden_reply_is_no_longer_public(chat, owner_client, worker):
    chat.send_comment("How much?")

    owner_client.post(f"/api/v1/comments/{chat.comment.id}/hide")
    worker.run_queued_tasks()

    assert (chat.comment.status, chat.comment_replies) == (CommentStatus.HIDDEN, [])


@pytest.mark.parametrize("provider", ["tiktok"])
def test_response_states_the_platform_rules(chat, owner_client):
    chat.send_comment("How much?")

    rules = owner_client.get(f"/api/v1/comments/{chat.comment.id}").json["replyRules"]

    assert rules == {"textLimit": 150, "canEditReply": False}


@pytest.mark.parametrize("provider", ["tiktok"])
def test_reply_over_the_platform_limit_is_refused(chat, owner_client):
    chat.send_comment("How much?")

    assert get_error_fields(set_reply(owner_client, chat.comment, "a" * 151)) == ["text"]


def test_failed_edit_keeps_both_texts(chat, provider, owner_client, worker, monkeypatch):
    chat.send_comment("How much?")
    failing_call = Mock(side_effect=PermanentProviderError("status 400"))
    monkeypatch.setattr(get_adapter(provider), "edit_reply", failing_call)

    set_reply(owner_client, chat.comment, "It's $28.")
    worker.run_queued_tasks()

    comment = chat.comment
    assert (comment.reply_text, comment.unsent_text) == ("Re: How much?", "It's $28.")
    assert (comment.status, comment.needs_attention) == (CommentStatus.SENT, True)


def test_owner_retries_a_failed_reply(chat, owner_client, worker):
    chat.service.send_faults.append(SendFault.RECIPIENT_UNAVAILABLE)
    chat.send_comment("How much?")

    set_reply(owner_client, chat.comment, chat.comment.unsent_text)
    worker.run_queued_tasks()

    assert chat.comment_replies == ["Re: How much?"]
    assert not chat.comment.needs_attention


def test_owner_answer_during_the_draft_is_the_only_reply(chat, engine, owner_client):
    engine.callbacks.append(lambda: set_reply(owner_client, chat.comment, "It's $28."))

    chat.send_comment("How much?")

    assert chat.comment_replies == ["It's $28."]


def test_owner_answers_on_a_paused_channel(chat, owner_client, worker):
    update_row(chat.channel, paused=True)
    chat.send_comment("How much?")

    set_reply(owner_client, chat.comment, "It's $28.")
    worker.run_queued_tasks()

    assert chat.comment_replies == ["It's $28."]


def test_summary_counts_flagged_comments(chat, engine, owner_client):
    engine.actions.append(RequestHandoff(AttentionReason.COMPLAINT))
    chat.send_comment("My cake was late")

    assert owner_client.get("/api/v1/comments/summary").json == {"needsAttentionCount": 1}


def test_owner_clears_the_flag(chat, engine, owner_client):
    engine.actions.append(RequestHandoff(AttentionReason.COMPLAINT))
    chat.send_comment("My cake was late")

    owner_client.patch(f"/api/v1/comments/{chat.comment.id}", json={"needsAttention": False})

    assert owner_client.get("/api/v1/comments?needsAttention=true").json["items"] == []


def test_comments_of_another_business_are_not_accessible(chat):
    chat.send_comment("How much?")
    other_client = create_owner_client(BusinessFactory())

    assert other_client.get("/api/v1/comments").json["items"] == []
    assert other_client.get("/api/v1/comments/posts").json["items"] == []
    assert set_reply(other_client, chat.comment, "Hello").status_code == 404
