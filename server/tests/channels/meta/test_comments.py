from dataclasses import replace

import pytest

from dev.simulator.channel import SAMPLE_POSTS
from shopbell.channels.comments import CommentReference
from shopbell.channels.errors import PermanentProviderError
from shopbell.integrations.container import get_adapter
from shopbell.services.connections.channels import load_account

ACCOUNT_ID = "100"
POST_ID = next(iter(SAMPLE_POSTS))
INSTAGRAM_COMMENT = {"text": "Price?", "from": {"id": "7", "username": "ana"}, "media": {"id": "5"}}


def parse_entry(provider, **entry):
    adapter = get_adapter(provider)
    entries = [{"id": ACCOUNT_ID, "time": 1700000000, **entry}]
    return adapter.parse_webhook({"object": adapter.webhook_object, "entry": entries})


def parse_facebook_comment(overrides):
    value = {
        "item": "comment",
        "verb": "add",
        "post_id": "100_5",
        "parent_id": "100_5",
        "comment_id": "5_9",
        "from": {"id": "7", "name": "Ana"},
        "message": "Price?",
    }
    return parse_entry("messenger", changes=[{"field": "feed", "value": value | overrides}])


def create_reply(chat):
    comment = chat.service.post_comment(chat.account, chat.customer, "Price?", POST_ID)
    reference = CommentReference(post_id=POST_ID, comment_id=comment.id)
    reply_id = get_adapter(chat.service.name).create_reply(
        load_account(chat.channel), reference, "€4"
    )
    return CommentReference(post_id=POST_ID, comment_id=reply_id, parent_comment_id=comment.id)


@pytest.mark.parametrize(
    ("parent_id", "expected_parent_id"), [("100_5", None), ("100_6", None), ("5_8", "5_8")]
)
def test_facebook_parent_is_kept_only_if_it_is_a_comment(parent_id, expected_parent_id):
    [event] = parse_facebook_comment({"parent_id": parent_id})

    assert event.parent_comment_id == expected_parent_id


@pytest.mark.parametrize(
    "overrides",
    [
        {"from": {"id": ACCOUNT_ID}},
        {"from": None, "sender_id": int(ACCOUNT_ID)},
        {"verb": "edited", "from": {"id": ACCOUNT_ID}},
        {"verb": "hide"},
        {"item": "reaction"},
        {"message": None},
    ],
)
def test_feed_change_without_new_customer_text_is_ignored(overrides):
    assert parse_facebook_comment(overrides) == []


def test_facebook_comment_with_a_hidden_author_is_received():
    [event] = parse_facebook_comment({"from": None})

    assert (event.text, event.customer.display_name) == ("Price?", "")


@pytest.mark.parametrize(
    "entry",
    [
        {"changes": [{"field": "comments", "value": INSTAGRAM_COMMENT | {"id": "9"}}]},
        {"changes": [{"field": "comments", "value": INSTAGRAM_COMMENT | {"comment_id": "9"}}]},
        {"field": "comments", "value": INSTAGRAM_COMMENT | {"id": "9"}},
    ],
)
def test_each_instagram_comment_shape_is_received(entry):
    [event] = parse_entry("instagram", **entry)

    assert (event.comment_id, event.post_id, event.customer.handle) == ("9", "5", "ana")


def test_own_instagram_comment_is_ignored():
    value = INSTAGRAM_COMMENT | {"id": "9", "from": {"id": ACCOUNT_ID}}

    assert parse_entry("instagram", field="comments", value=value) == []


def test_own_instagram_comment_under_another_id_gets_no_reply(instagram_chat):
    username = instagram_chat.channel.display_name.removeprefix("@")
    instagram_chat.customer = replace(instagram_chat.customer, handle=username)

    instagram_chat.send_comment("Thanks, everyone")

    assert instagram_chat.comment_replies == []


def test_empty_instagram_parent_id_is_a_top_level_comment():
    value = INSTAGRAM_COMMENT | {"id": "9", "parent_id": ""}

    [event] = parse_entry("instagram", field="comments", value=value)

    assert event.parent_comment_id is None


def test_post_has_its_caption_and_link(messaging_chat):
    adapter = get_adapter(messaging_chat.service.name)

    post = adapter.fetch_post(load_account(messaging_chat.channel), POST_ID)

    assert post.caption == SAMPLE_POSTS[POST_ID]
    assert POST_ID in post.url


def test_deleting_a_reply_twice_succeeds(messaging_chat, simulator):
    adapter = get_adapter(messaging_chat.service.name)
    reply = create_reply(messaging_chat)

    adapter.delete_reply(load_account(messaging_chat.channel), reply)
    adapter.delete_reply(load_account(messaging_chat.channel), reply)

    assert [comment.author for comment in simulator.state.comments] == ["customer"]


def test_missing_comment_permission_is_not_a_channel_error(messaging_chat):
    messaging_chat.account.details["declined_scopes"] = [messaging_chat.service.comment_scope]

    with pytest.raises(PermanentProviderError):
        create_reply(messaging_chat)
