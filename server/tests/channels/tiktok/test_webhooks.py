import json

import pytest

from shopbell.channels.tiktok.webhooks import parse_webhook

MESSAGE = {
    "from": "ivo_p",
    "to": "lemon_tree",
    "from_user": {"id": "customer-1", "role": "personal_account"},
    "to_user": {"id": "business-1", "role": "business_account"},
    "conversation_id": "a+b==",
    "message_id": "message-1",
    "timestamp": 1_790_000_000_000,
    "type": "text",
    "text": {"body": "Hello"},
}
COMMENT = {"comment_id": 7300000000000000123, "video_id": 71, "comment_action": "insert"}


def parse_event(event, content):
    payload = {"event": event, "user_openid": "business-1", "content": json.dumps(content)}
    return parse_webhook(payload)


def test_escapes_inside_the_content_string_are_sanitized():
    [event] = parse_event("im_receive_msg", MESSAGE | {"text": {"body": "He\x00llo\ud800"}})

    assert event.text == "Hello"


def test_shared_post_keeps_its_url():
    post = {"type": "share_post", "share_post": {"embed_url": "https://www.tiktok.com/embed/1"}}

    [event] = parse_event("im_receive_msg", MESSAGE | post)

    assert event.context.url == "https://www.tiktok.com/embed/1"


@pytest.mark.parametrize(
    "content", [{"type": "sticker"}, {"type": "emoji"}, {"auto_message_type": "SUGGESTED_QUESTION"}]
)
def test_message_expects_no_reply(content):
    [event] = parse_event("im_receive_msg", MESSAGE | content)

    assert not event.expects_reply


def test_welcome_message_is_an_automatic_echo():
    [event] = parse_event("im_send_msg", MESSAGE | {"auto_message_type": "WELCOME_MESSAGE"})

    assert event.is_automatic


def test_comment_id_keeps_all_19_digits():
    [event] = parse_event("comment.update", COMMENT)

    assert event.resource["comment_id"] == "7300000000000000123"


@pytest.mark.parametrize(
    ("event", "content"),
    [
        ("im_receive_msg", MESSAGE | {"type": "reaction"}),
        ("im_send_msg", MESSAGE | {"type": "reaction"}),
        ("im_receive_msg_eu", {"to": "lemon_tree"}),
        ("im_mark_read_msg", {"from_user": MESSAGE["to_user"]}),
        ("comment.update", COMMENT | {"comment_action": "set_to_hidden"}),
    ],
)
def test_event_is_ignored(event, content):
    assert parse_event(event, content) == []
