import pytest

from tests.support.database import update_row


@pytest.fixture
def contact(chat):
    chat.send_message("Hello")
    return chat.conversation.contact


def test_blocked_contact_receives_no_reply(chat, contact):
    update_row(contact, blocked=True)

    chat.send_message("Again")

    assert chat.replies == ["Re: Hello"]


def test_messages_from_a_blocked_period_stay_unanswered(chat, contact):
    update_row(contact, blocked=True)
    chat.send_message("Ignored")
    update_row(contact, blocked=False)

    chat.send_message("Again")

    assert chat.replies[-1] == "Re: Again"


@pytest.mark.parametrize(("skip_saved_contacts", "reply_count"), [(True, 1), (False, 2)])
def test_setting_decides_replies_to_a_saved_contact(
    chat, business, contact, skip_saved_contacts, reply_count
):
    update_row(business, skip_saved_contacts=skip_saved_contacts)
    update_row(contact, is_saved_contact=True)

    chat.send_message("Again")

    assert len(chat.replies) == reply_count


def test_paused_channel_stores_the_message_without_a_reply(chat):
    update_row(chat.channel, paused=True)

    chat.send_message("Hello")

    assert [message.text for message in chat.messages] == ["Hello"]


def test_paused_bot_sends_no_reply(chat, business):
    update_row(business, bot_paused=True)

    chat.send_message("Hello")

    assert chat.replies == []


def test_blacklist_entry_applies_only_to_its_channel_kind(chat, owner_client):
    entry = {"channelKind": "telegram", "identifier": chat.customer.phone}
    owner_client.post("/api/v1/blacklist-entries", json=entry)

    chat.send_message("Hello")

    assert chat.replies == ["Re: Hello"]


def test_deleted_blacklist_entry_no_longer_applies(chat, owner_client):
    entry = {"channelKind": "whatsapp", "identifier": chat.customer.phone}
    entry_id = owner_client.post("/api/v1/blacklist-entries", json=entry).json["id"]
    chat.send_message("Ignored")

    owner_client.delete(f"/api/v1/blacklist-entries/{entry_id}")
    chat.send_message("Hello")

    assert chat.replies == ["Re: Hello"]
