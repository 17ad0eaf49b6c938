import pytest

from dev.simulator.services.meta.messaging import get_mid
from tests.support.meta import send_content

STORY_URL = "https://lookaside.fbsbx.com/story"


def build_album(chat):
    payload = {"url": f"{chat.service.address.api_url}/attachments/1/photo.jpg"}
    return {"text": "Like these", "attachments": [{"type": "image", "payload": payload}] * 3}


def test_story_reply_is_answered_and_links_to_the_story(instagram_chat):
    send_content(instagram_chat, {"text": "Price?", "reply_to": {"story": {"url": STORY_URL}}})

    message, _reply = instagram_chat.messages
    assert (message.context.kind, message.context.url) == ("story_reply", STORY_URL)


def test_story_mention_is_neither_downloaded_nor_answered(instagram_chat):
    attachment = {"type": "story_mention", "payload": {"url": STORY_URL}}

    send_content(instagram_chat, {"attachments": [attachment]})

    [message] = instagram_chat.messages
    assert (message.context.kind, message.media_source) == ("story_mention", None)


def test_message_to_the_account_itself_is_ignored(instagram_chat):
    send_content(instagram_chat, {"text": "Note", "is_self": True}, author="owner")

    assert instagram_chat.messages == []


@pytest.mark.parametrize("attachment_type", ["sticker", "image"])
def test_like_sticker_is_stored_as_a_sticker_without_a_reply(messenger_chat, attachment_type):
    attachment = {"type": attachment_type, "payload": {"sticker_id": 369239263222822}}

    send_content(messenger_chat, {"attachments": [attachment]})

    [message] = messenger_chat.messages
    assert (message.type, message.context.kind) == ("text", "sticker")


@pytest.mark.parametrize(
    ("attachment", "expected_kind", "expected_text"),
    [
        ({"type": "ig_reel", "payload": {"title": "Tarts"}}, "shared_post", "Tarts"),
        ({"type": "fallback", "title": "Menu", "payload": None}, "shared_post", "Menu"),
        (
            {"type": "template", "payload": {"product": {"elements": [{"title": "Tart"}]}}},
            "shared_post",
            "Tart",
        ),
        (
            {"type": "location", "payload": {"coordinates": {"lat": 40.4, "long": -3.7}}},
            "location",
            "40.4,-3.7",
        ),
        ({"type": "ephemeral"}, "unsupported", None),
        ({"type": "location", "payload": {"coordinates": {"lat": 40.4}}}, "unsupported", None),
    ],
)
def test_attachment_becomes_context(messenger_chat, attachment, expected_kind, expected_text):
    send_content(messenger_chat, {"attachments": [attachment]})

    context = messenger_chat.messages[0].context
    assert (context.kind, context.text) == (expected_kind, expected_text)


def test_ad_title_becomes_context(messaging_chat):
    referral = {"source": "ADS", "ads_context_data": {"ad_title": "Tarts are back"}}

    send_content(messaging_chat, {"text": "Price?", "referral": referral})

    assert messaging_chat.messages[0].context.text == "Tarts are back"


def test_shop_product_becomes_context(messaging_chat):
    send_content(messaging_chat, {"text": "Price?", "referral": {"product": {"id": "812"}}})

    context = messaging_chat.messages[0].context
    assert (context.kind, context.text) == ("catalog", "812")


def test_quote_shows_the_quoted_text(messaging_chat):
    quoted_message = messaging_chat.post_message("Two tarts")

    send_content(messaging_chat, {"text": "Three", "reply_to": {"mid": get_mid(quoted_message)}})

    assert messaging_chat.messages[1].context.text == "Two tarts"


def test_album_is_stored_as_one_message_per_photo(instagram_chat):
    send_content(instagram_chat, build_album(instagram_chat))

    texts = [message.text for message in instagram_chat.messages if message.type == "image"]
    assert texts == ["Like these", None, None]


def test_deleting_an_album_erases_every_photo(instagram_chat, worker):
    album = send_content(instagram_chat, build_album(instagram_chat))

    instagram_chat.service.delete_message(album)
    worker.run_queued_tasks()

    assert sum(message.deleted_at is not None for message in instagram_chat.messages) == 3
