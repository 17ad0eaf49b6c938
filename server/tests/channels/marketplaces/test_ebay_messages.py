from datetime import timedelta
from decimal import Decimal

import pytest

from dev.simulator.services.marketplaces.ebay_messages import ITEM
from dev.simulator.state import SimulatedCustomer
from shopbell.channels.outbound import MediaContent
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import ChannelStatus, Provider
from shopbell.models.contact import Contact
from shopbell.models.conversation import ConversationMode
from shopbell.services.connections.channels import load_account
from tests.support.adapter_calls import send_through_adapter
from tests.support.database import list_rows

PDF = MediaContent(data=b"%PDF-1.4", mime="application/pdf", file_name="label.pdf")


@pytest.fixture
def chat(connect_marketplace):
    return connect_marketplace("ebay")


def poll_events(chat):
    return get_adapter(Provider.EBAY).poll_events(load_account(chat.channel)).events


def test_message_carries_its_listing(chat):
    chat.send_message("How much is it?")

    listing = chat.conversation.listing
    assert (listing.price, listing.available_quantity) == (Decimal("11.50"), 8)


def test_ended_listing_keeps_the_conversations_title(chat, worker):
    chat.post_message("How much is it?").details["item_id"] = "404"
    worker.run_queued_tasks()

    listing = chat.conversation.listing
    assert (listing.title, listing.price) == (ITEM["title"], None)


def test_notified_message_is_stored_before_ebay_lists_it(chat, worker):
    chat.service.state.messages.remove(chat.post_message("How much is it?"))

    worker.run_queued_tasks()

    assert [message.text for message in chat.messages] == ["How much is it?"]


def test_notification_with_an_empty_attachment_and_no_date_is_one_message(chat, worker):
    chat.service.post_notification(
        "NEW_MESSAGE",
        conversationId="1",
        conversationType="FROM_MEMBERS",
        messageId="2",
        messageBody="Hello",
        senderUserName="buyer",
        recipientUserName=chat.account.name,
        messageMedia=[{"mediaName": "", "mediaType": "", "mediaUrl": ""}],
    )
    worker.run_queued_tasks()

    assert [message.text for message in chat.messages] == ["Hello"]


def test_reply_written_on_ebay_is_a_takeover_before_the_next_poll(chat):
    chat.send_message("How much is it?")
    chat.post_message("Let me check", author="owner")

    chat.send_message("Thanks")

    assert chat.conversation.mode is ConversationMode.HUMAN


@pytest.mark.parametrize("seller_username", ["lucia_moreno", "immutable-user-id"])
def test_message_about_another_sellers_listing_expects_no_reply(chat, monkeypatch, seller_username):
    monkeypatch.setitem(ITEM, "seller", {"username": seller_username})
    chat.post_message("Your order has shipped")

    [event] = poll_events(chat)

    assert not event.expects_reply


@pytest.mark.parametrize("account_field", ["name", "id"])
def test_message_about_the_owners_listing_expects_a_reply(chat, monkeypatch, account_field):
    monkeypatch.setitem(ITEM, "seller", {"username": getattr(chat.account, account_field)})
    chat.post_message("How much is it?")

    [event] = poll_events(chat)

    assert event.expects_reply


def test_text_and_attachment_become_separate_messages(chat):
    chat.post_message("Here is the label", media=PDF)

    assert [event.type for event in poll_events(chat)] == ["text", "file"]


def test_file_is_sent_by_its_url(chat):
    chat.send_message("Is there a manual?")

    send_through_adapter(chat, "", media=PDF, media_url="https://example.com/label.pdf")

    [sent] = chat.service.list_messages(chat.account, "api")
    assert sent.media.data == b"https://example.com/label.pdf"


def test_poll_reads_every_page(chat, monkeypatch):
    monkeypatch.setattr("shopbell.channels.marketplaces.ebay.messages.PAGE_SIZE", 2)
    for index in range(5):
        chat.service.send_message(chat.account, SimulatedCustomer(name=f"buyer{index}"), "Hello")

    assert len(poll_events(chat)) == 5


def test_poll_skips_messages_from_before_the_connection(chat):
    chat.post_message("An old question").created_at -= timedelta(days=1)
    chat.post_message("A new question")

    assert [event.text for event in poll_events(chat)] == ["A new question"]


def test_account_deletion_removes_the_buyer(chat, worker):
    chat.send_message("How much is it?")

    chat.service.post_notification(
        "MARKETPLACE_ACCOUNT_DELETION", username=chat.customer.handle, userId="buyer-1"
    )
    worker.run_queued_tasks()

    assert list_rows(Contact) == []


def test_account_deletion_of_the_seller_removes_its_buyers(chat, worker):
    chat.send_message("How much is it?")

    chat.service.post_notification(
        "MARKETPLACE_ACCOUNT_DELETION", username=chat.account.name, userId=chat.account.id
    )
    worker.run_queued_tasks()

    assert list_rows(Contact) == []


def test_revocation_notification_sets_the_channel_error(chat, worker):
    chat.service.revoke_access(chat.account)
    worker.run_queued_tasks()

    assert chat.channel.status is ChannelStatus.ERROR
