import pytest

from dev.simulator.channel import SendFault
from dev.simulator.services.meta.messaging import get_mid
from shopbell.channels.meta.messaging.webhooks import MessagingEventParser
from tests.support.meta import send_content, send_messaging_event
from tests.support.owner_actions import send_owner_message

STORY_URL = "https://lookaside.fbsbx.com/story"


def build_album(chat):
    payload = {"url": f"{chat.service.address.api_url}/attachments/1/photo.jpg"}
    return {"text": "Like these", "attachments": [{"type": "image", "payload": payload}] * 3}


def test_long_arabic_text_is_split_at_sentences_and_sent_in_order(
    instagram_chat, owner_client, worker
):
    instagram_chat.send_message("مرحبا")
    text = " ".join(f"هذه هي الجملة رقم {index} عن مخبوزاتنا الطازجة." for index in range(62))

    # The second part is refused once, and the later parts must wait for its retry.
    instagram_chat.service.send_faults.extend([None, SendFault.RATE_LIMIT])

    send_owner_message(owner_client, instagram_chat.conversation, text)
    worker.run_queued_tasks()

    parts = instagram_chat.replies[1:]
    assert " ".join(parts) == text
    assert all(part.endswith(".") for part in parts)


def test_customer_blacklisted_by_profile_url_gets_no_reply(instagram_chat, owner_client):
    entry = {"channelKind": "instagram", "identifier": "https://instagram.com/Lucia_Moreno/?hl=es"}
    owner_client.post("/api/v1/blacklist-entries", json=entry)

    instagram_chat.send_message("Hello")

    assert [message.author for message in instagram_chat.messages] == ["customer"]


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
def test_like_sticker_is_no_photo_and_gets_no_reply(messenger_chat, attachment_type):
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


def test_edit_replaces_the_text(messaging_chat, worker):
    messaging_chat.service.edit_message(messaging_chat.send_message("Two tarts"), "Three tarts")
    worker.run_queued_tasks()

    assert messaging_chat.messages[0].text == "Three tarts"


def test_read_receipt_marks_the_reply_read(messaging_chat, worker):
    messaging_chat.send_message("Hello")
    [reply] = messaging_chat.service.list_messages(messaging_chat.account, "api")

    messaging_chat.service.read_message(reply)
    worker.run_queued_tasks()

    assert messaging_chat.messages[-1].read_at is not None


def test_repeated_postback_without_a_mid_is_stored_once(messenger_chat):
    event = {"timestamp": 1700000000000, "postback": {"title": "Get started", "payload": "START"}}

    send_messaging_event(messenger_chat, "messaging_postbacks", event)
    send_messaging_event(messenger_chat, "messaging_postbacks", event)

    assert [message.text for message in messenger_chat.messages] == ["Get started"]


def test_postback_without_a_sender_id_is_ignored():
    event = {"sender": {"user_ref": 7}, "timestamp": 1700000000000, "postback": {"payload": "GO"}}

    assert list(MessagingEventParser("100", "1").parse_event(event)) == []


def test_standby_message_is_stored_without_a_reply(messaging_chat):
    send_messaging_event(messaging_chat, "standby", {"message": {"mid": "m_1", "text": "Hello"}})

    assert [message.text for message in messaging_chat.messages] == ["Hello"]


def test_policy_block_restricts_the_channel(messenger_chat):
    event = {"policy_enforcement": {"action": "block", "reason": "Spam"}}

    send_messaging_event(messenger_chat, "messaging_policy_enforcement", event)

    assert messenger_chat.channel.last_error == "account_restricted"
