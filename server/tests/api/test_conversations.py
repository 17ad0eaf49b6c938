from datetime import timedelta

import pytest

from shopbell.core.clock import get_current_time
from shopbell.models.channel import ChannelKind
from shopbell.models.conversation import AttentionReason
from tests.support.factories import ConversationFactory


def list_ids(owner_client, **query):
    response = owner_client.get("/api/v1/conversations", query_string=query)
    return [item["id"] for item in response.json["items"]]


def test_list_is_sorted_by_last_message(owner_client, business):
    newer = ConversationFactory(business=business)
    older = ConversationFactory(
        business=business, last_message_at=get_current_time() - timedelta(hours=1)
    )

    assert list_ids(owner_client) == [str(newer.id), str(older.id)]


def test_list_omits_other_businesses(owner_client):
    ConversationFactory()

    assert list_ids(owner_client) == []


def test_pages_cover_rows_with_equal_times_once(owner_client, business):
    rows = ConversationFactory.create_batch(
        3, business=business, last_message_at=get_current_time()
    )

    cursor = owner_client.get("/api/v1/conversations?limit=2").json["nextCursor"]
    ids = list_ids(owner_client, limit=2) + list_ids(owner_client, cursor=cursor)

    assert sorted(ids) == sorted(str(row.id) for row in rows)


@pytest.mark.parametrize(
    ("query", "attributes"),
    [
        ({"unread": "true"}, {"unread": True}),
        ({"needsAttention": "true"}, {"attention_reason": AttentionReason.UNSURE}),
        ({"channelKind": "whatsapp"}, {"contact__channel__kind": ChannelKind.WHATSAPP}),
        ({"updatedSince": "2100-01-01T00:00:00Z"}, {"updated_at": "2100-01-02T00:00:00Z"}),
    ],
)
def test_filter_returns_only_matching_conversations(owner_client, business, query, attributes):
    ConversationFactory(business=business)
    expected = ConversationFactory(business=business, **attributes)

    assert list_ids(owner_client, **query) == [str(expected.id)]


def test_preview_of_a_long_message_is_truncated(owner_client, chat, worker):
    chat.post_message("a" * 5000)
    worker.run_queued_tasks(max_wait=timedelta())

    [item] = owner_client.get("/api/v1/conversations").json["items"]

    assert item["lastMessage"]["text"] == "a" * 200


def test_marking_read_clears_unread(owner_client, business):
    conversation = ConversationFactory(business=business, unread=True)

    owner_client.patch(f"/api/v1/conversations/{conversation.id}", json={"unread": False})

    assert conversation.unread is False


def test_marking_done_clears_needs_attention(owner_client, business):
    conversation = ConversationFactory(business=business, attention_reason=AttentionReason.UNSURE)

    owner_client.patch(f"/api/v1/conversations/{conversation.id}", json={"needsAttention": False})

    assert conversation.needs_attention is False


def test_summary_counts_unread_chats_and_replies(owner_client, chat):
    chat.send_message("Hello")

    summary = owner_client.get("/api/v1/conversations/summary").json

    assert (summary["unreadCount"], summary["botReplyCountToday"]) == (1, 1)


def test_messages_are_listed_newest_first(owner_client, chat):
    chat.send_message("Hello")

    response = owner_client.get(f"/api/v1/conversations/{chat.conversation.id}/messages")

    assert [item["author"] for item in response.json["items"]] == ["bot", "customer"]
