import pytest

from shopbell.channels.events import AccountLinked, MessageEchoed
from shopbell.channels.telegram.updates import parse_update
from shopbell.models.channel import ChannelErrorReason

CUSTOMER = {"id": 5_000_000_001, "first_name": "Ivo", "last_name": "Petrov", "username": "ivo_p"}
OWNER = {"id": 42, "first_name": "Rosa"}
LOCATION = {"latitude": 40.4, "longitude": -3.7}


def build_message(sender=CUSTOMER, chat=CUSTOMER, **content):
    return {
        "business_connection_id": "connection-1",
        "message_id": 7,
        "from": sender,
        "chat": chat | {"type": "private"},
        "date": 1_790_000_000,
        **content,
    }


def parse_message(**fields):
    [event] = parse_update({"business_message": build_message(**fields)})
    return event


def test_equal_message_ids_in_two_chats_get_different_external_ids():
    other = CUSTOMER | {"id": 6}

    events = [parse_message(text="Hi"), parse_message(sender=other, chat=other, text="Hi")]

    assert events[0].external_id != events[1].external_id


def test_photo_uses_the_largest_size_and_keeps_its_caption():
    sizes = [{"file_id": str(side), "width": side, "height": side} for side in (90, 1280, 320)]

    event = parse_message(photo=sizes, caption="This one?")

    assert (event.media_source["file_id"], event.text) == ("1280", "This one?")


@pytest.mark.parametrize(
    ("key", "expected_type"),
    [("voice", "audio"), ("audio", "audio"), ("video_note", "video"), ("document", "file")],
)
def test_media_key_sets_the_message_type(key, expected_type):
    assert parse_message(**{key: {"file_id": "file-1"}}).type == expected_type


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ({"location": LOCATION}, ("location", "40.4,-3.7")),
        (
            {"venue": {"location": LOCATION, "title": "Café", "address": "Sol 1"}},
            ("location", "Café, Sol 1"),
        ),
        ({"contact": {"first_name": "Eva", "phone_number": "+341"}}, ("contact_card", "Eva, +341")),
        ({"text": "How much?", "reply_to_story": {"id": 1}}, ("story_reply", None)),
        ({"poll": {"question": "Tea?"}}, ("unsupported", None)),
        ({"venue": {"title": "Café"}}, ("unsupported", None)),
    ],
)
def test_content_without_a_file_becomes_context(content, expected):
    context = parse_message(**content).context

    assert (context.kind, context.text) == expected


def test_rich_message_becomes_plain_text():
    heading = {"type": "paragraph", "text": ["I want ", {"type": "bold", "text": "two"}]}
    item = {"label": "1.", "blocks": [{"type": "paragraph", "text": "Lemon tart"}]}

    event = parse_message(rich_message={"blocks": [heading, {"type": "list", "items": [item]}]})

    assert event.text == "I want two\nLemon tart"


def test_sticker_expects_no_reply():
    assert not parse_message(sticker={"file_id": "file-1", "emoji": "👍"}).expects_reply


def test_reply_names_the_quoted_message():
    event = parse_message(text="This one", reply_to_message={"message_id": 3})

    assert event.quoted_external_id == "5000000001:3"


def test_away_message_is_an_automatic_echo():
    event = parse_message(sender=OWNER, text="Back at nine", is_from_offline=True)

    assert isinstance(event, MessageEchoed)
    assert event.is_automatic


def test_start_command_links_its_sender():
    [event] = parse_update({"message": build_message(OWNER, OWNER, text="/start a-B_1")})

    assert isinstance(event, AccountLinked)
    assert (event.state, event.account.external_account_id) == ("a-B_1", "42")


@pytest.mark.parametrize(
    "update",
    [
        {"message": build_message(text="Hello, bot")},
        {"message": build_message(OWNER, OWNER, text="/start bizChat5000000001")},
        {"business_message": build_message(pinned_message={"message_id": 3})},
        {"business_message": build_message({"id": 777000}, {"id": 777000}, text="Login code: 1")},
        {"edited_business_message": build_message(location=LOCATION)},
        {"message_reaction": {"message_id": 3}},
    ],
    ids=["bot chat", "manage bot", "pin", "login code", "live location", "reaction"],
)
def test_update_is_ignored(update):
    assert parse_update(update) == []


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"is_enabled": True, "rights": {"can_reply": True}}, None),
        ({"is_enabled": True, "can_reply": True}, None),
        ({"is_enabled": True, "rights": {}}, ChannelErrorReason.PERMISSION_MISSING),
        ({"is_enabled": False, "rights": {"can_reply": True}}, ChannelErrorReason.ACCESS_REVOKED),
    ],
)
def test_connection_grants_access_only_with_the_right_to_reply(fields, expected_reason):
    [event] = parse_update({"business_connection": {"id": "connection-1", "user": OWNER, **fields}})

    assert event.error_reason == expected_reason
