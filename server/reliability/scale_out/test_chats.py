from io import BytesIO
from uuid import UUID, uuid4

from openpyxl import load_workbook
from sqlalchemy import select

from benchmarks.stack import wait_until
from shopbell.bot.language.detection import detect_language
from shopbell.core.database import db
from shopbell.models.channel import Provider
from shopbell.models.conversation import Conversation


def is_reply_pending(message):
    statement = select(Conversation.reply_due_at).filter_by(id=UUID(message["conversationId"]))
    return db.session.scalars(statement).one() is not None


def list_authors(owner, message):
    messages = owner.list_items(f"/conversations/{message['conversationId']}/messages")
    return [item["author"] for item in sorted(messages, key=lambda item: item["sequence"])]


def test_01_new_account_has_an_empty_inbox(owner):
    assert (owner.list_items("/conversations"), owner.list_items("/channels")) == ([], [])


def test_02_spanish_question_gets_a_spanish_reply_by_name(owner, product, chat):
    reply = chat.exchange_messages("Hola, ¿precio?")

    assert detect_language(reply, "en") == "es"
    assert "Lucía" in reply
    assert owner.wait_for_event("message.new", author="bot")["text"] == reply
    assert owner.list_items("/conversations")[0]["unread"]


def test_03_bot_does_not_reply_after_the_owner_writes(owner, chat):
    chat.exchange_messages("Hello")
    [conversation] = owner.list_items("/conversations")
    owner.post_json(
        "/messages", conversationId=conversation["id"], clientId=str(uuid4()), text="This is Anna"
    )
    assert chat.wait_for_reply(2) == "This is Anna"

    chat.send_message("Do you deliver?")

    message = owner.wait_for_event("message.new", text="Do you deliver?")
    assert not is_reply_pending(message)
    assert list_authors(owner, message) == ["customer", "bot", "owner", "customer"]
    assert owner.list_items("/conversations")[0]["mode"] == "human"


def test_04_blacklisted_contact_is_stored_without_a_reply(owner, chat):
    owner.post_json("/blacklist-entries", channelKind="whatsapp", identifier=chat.profile.phone)

    chat.send_message("Hello")

    message = owner.wait_for_event("message.new", text="Hello")
    assert not is_reply_pending(message)
    assert list_authors(owner, message) == ["customer"]


def test_10_keyword_sends_a_push_and_adds_an_alert(owner, chat, simulator):
    owner.patch_json("/device", pushToken="ExponentPushToken[first-phone]")
    keyword = owner.post_json("/alert-keywords", word="refund")

    chat.send_message("I want a Refund")

    alert = owner.wait_for_event("alert.new", type="keyword")
    pushes = simulator.services["expo_push"].pushes
    wait_until(lambda: any(push["channelId"] == "keywords" for push in list(pushes)))
    keyword_ids = {item["id"]: item["keywordId"] for item in owner.list_items("/alerts")}
    assert keyword_ids[alert["id"]] == keyword["id"]


def test_11_export_of_three_contacts_has_three_rows(owner, create_chat):
    for provider in (Provider.WHATSAPP, Provider.INSTAGRAM, Provider.TELEGRAM):
        create_chat(provider).send_message("Hello")
    wait_until(lambda: len(owner.list_payloads("message.new", author="customer")) == 3)

    content = owner.send_request("GET", "/contacts/export").content

    _header, *rows = load_workbook(BytesIO(content)).active.rows
    assert len(rows) == 3
