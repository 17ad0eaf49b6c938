import pytest

from dev.sample_media import create_voice_note
from shopbell.channels.events import MessageDeleted, MessageEdited
from shopbell.core.database import db
from shopbell.services.alerting.alert_keywords import contains_phrase, fold_phrase
from shopbell.services.connections.channel_events import apply_account_event
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.database import update_row
from tests.support.factories import BusinessFactory
from tests.support.notifications import add_keyword, list_alerts
from tests.support.owner_actions import send_owner_message


@pytest.fixture
def keyword(owner_client):
    return add_keyword(owner_client, "refund").json


def list_excerpts(owner_client):
    return [alert["body"] for alert in list_alerts(owner_client) if alert["type"] == "keyword"]


def change_first_message(chat, event_class, **values):
    external_id = chat.messages[0].external_id
    event = event_class(external_account_id=chat.account.id, external_id=external_id, **values)
    apply_account_event(chat.channel, event)
    db.session.commit()


@pytest.mark.parametrize(
    ("word", "text", "expected"),
    [
        ("iade", "İADE istiyorum", True),
        ("退款", "我想要退款可以吗", True),
        ("refund", "Is it refundable?", False),
        ("refund", "nonrefund, so no refund?", True),
        ("refund", "我要refund谢谢", True),
        ("c++", "Do you teach C++?", True),
        ("c++", "abc++ ccc", False),
        (".*", "anything", False),
        ("money back", "my MONEY\n  back!", True),
        ("devolución", "una DEVOLUCION", True),
        ("straße", "STRASSE", True),
        ("возврат", "ВОЗВРАТ денег", True),
        ("वापस", "वापसी", False),
        ("환불", "환불을 원해요", True),
        ("😡", "late😡", True),
    ],
)
def test_whole_word_matching(word, text, expected):
    assert contains_phrase(fold_phrase(text), fold_phrase(word)) is expected


def test_keyword_matches_in_human_mode(chat, keyword, owner_client):
    chat.send_message("Hello")
    send_owner_message(owner_client, chat.conversation, "Would you like a refund?")

    chat.send_message("Yes, a refund")

    assert list_excerpts(owner_client) == ["Yes, a refund"]


def test_keyword_matches_a_transcript(business, chat, keyword, owner_client):
    update_row(business, bot_paused=True)

    chat.send_message(media=create_voice_note("refund"))

    assert list_excerpts(owner_client) == ["refund"]


def test_edits_alert_once_per_message(chat, keyword, owner_client):
    chat.send_message("Hello")

    change_first_message(chat, MessageEdited, text="A refund")
    change_first_message(chat, MessageEdited, text="A refund, please")

    assert list_excerpts(owner_client) == ["A refund, please"]


def test_deleted_message_leaves_no_text_in_the_feed(chat, keyword, owner_client):
    chat.send_message("A refund")

    change_first_message(chat, MessageDeleted)

    assert list_excerpts(owner_client) == [""]


def test_blocked_contact_triggers_no_alert(chat, keyword, owner_client):
    chat.send_message("Hello")
    update_row(chat.conversation.contact, blocked=True)

    chat.send_message("A refund")

    assert list_excerpts(owner_client) == []


def test_keyword_of_another_business_triggers_no_alert(chat, owner_client):
    add_keyword(create_owner_client(BusinessFactory()), "refund")

    chat.send_message("A refund")

    assert list_excerpts(owner_client) == []


def test_deleted_keyword_triggers_no_alert(chat, keyword, owner_client):
    owner_client.delete(f"/api/v1/alert-keywords/{keyword['id']}")

    chat.send_message("A refund")

    assert list_excerpts(owner_client) == []


def test_another_spelling_adds_no_keyword(keyword, owner_client):
    add_keyword(owner_client, " REFUND ")

    assert owner_client.get("/api/v1/alert-keywords").json["items"] == [keyword]


@pytest.mark.parametrize("word", [" ", "\u0301", "x" * 101])
def test_invalid_keyword_is_refused(word, owner_client):
    assert get_error_fields(add_keyword(owner_client, word)) == ["word"]


def test_keyword_over_the_limit_is_refused(keyword, monkeypatch, owner_client):
    monkeypatch.setattr("shopbell.services.alerting.alert_keywords.MAX_KEYWORDS", 1)

    assert add_keyword(owner_client, "late").json["error"]["code"] == "keyword_limit_reached"
