import pytest

from shopbell.channels import events
from shopbell.models.channel import Channel, ChannelErrorReason, ChannelStatus
from shopbell.models.comment import CommentReply
from shopbell.models.contact import Contact
from shopbell.models.message import Message
from shopbell.models.notification import Notification
from shopbell.models.saved_identifier import SavedIdentifier
from shopbell.workers.ingestion import ingest_event
from tests.support.chats import create_chat
from tests.support.database import list_rows, update_row
from tests.support.factories import BusinessFactory
from tests.support.reports import PaidOrderFactory

on_whatsapp = pytest.mark.parametrize("provider", ["whatsapp"])


def ingest_account_event(chat, event_class, **fields):
    event = event_class(external_account_id=chat.channel.external_account_id, **fields)
    ingest_event(chat.channel.provider, event)


@on_whatsapp
def test_contact_saved_before_their_first_message_gets_no_reply(chat, business):
    update_row(business, skip_saved_contacts=True)
    chat.service.save_contact(chat.account, chat.customer)

    chat.send_message("Dinner tonight?")

    assert len(chat.messages) == 1
    assert chat.replies == []


@on_whatsapp
def test_contact_removed_from_the_address_book_is_answered(chat, business):
    update_row(business, skip_saved_contacts=True)
    chat.service.save_contact(chat.account, chat.customer)
    chat.send_message("Dinner tonight?")

    chat.service.save_contact(chat.account, chat.customer, is_saved=False)
    chat.send_message("Is it in stock?")

    assert chat.replies == ["Re: Is it in stock?"]


@on_whatsapp
def test_address_book_sync_stores_no_contact_or_number(chat, worker):
    chat.service.save_contact(chat.account, chat.customer)
    worker.run_queued_tasks()

    hashes = [row.identifier_hash for row in list_rows(SavedIdentifier)]
    assert hashes
    assert chat.customer.phone[1:] not in str(hashes)
    assert list_rows(Contact) == []


def test_changed_customer_id_keeps_the_contact(chat):
    chat.send_message("Hello")
    customer = events.Customer(external_user_id="new-id", previous_user_ids=(chat.customer.id,))

    ingest_account_event(chat, events.CustomerIdChanged, customer=customer)

    [contact] = list_rows(Contact)
    assert (contact.external_user_id, contact.display_name) == ("new-id", "Lucía Moreno")


def test_each_loss_of_access_notifies_once(chat):
    revoked = ChannelErrorReason.ACCESS_REVOKED

    for reason in [revoked, revoked, None, revoked, None]:
        ingest_account_event(chat, events.AccessChanged, error_reason=reason)

    assert len(list_rows(Notification)) == 2
    assert chat.channel.status is ChannelStatus.CONNECTED


@pytest.mark.parametrize("status", [ChannelStatus.CONNECTED, ChannelStatus.DISCONNECTED])
def test_account_deletion_removes_everything_from_that_account(chat, status):
    chat.send_message("Hello")
    chat.send_comment("How much?")
    update_row(chat.channel, status=status)

    ingest_account_event(chat, events.AccountDeletionRequested)

    assert [list_rows(model) for model in (Channel, Contact, Message, CommentReply)] == [[]] * 4


def test_customer_deletion_applies_to_that_customer_in_every_business(chat, worker):
    other_chat = create_chat(BusinessFactory(), chat.service, worker)
    chat.send_message("Hello")
    chat.send_comment("How much?")
    chat.service.send_message(other_chat.account, chat.customer, "Hello")
    other_chat.send_message("Hello")

    event = events.CustomerDeletionRequested(external_user_ids=(chat.customer.id,))
    ingest_event(chat.channel.provider, event)

    assert [row.external_user_id for row in list_rows(Contact)] == [other_chat.customer.id]
    assert list_rows(CommentReply) == []


def test_customer_deletion_erases_the_address_and_note_of_their_orders(chat, business):
    chat.send_message("Hello")
    contact = chat.conversation.contact
    order = PaidOrderFactory(
        business=business, contact=contact, delivery_address="5 Mill Lane", note="Ask for Lucía"
    )

    event = events.CustomerDeletionRequested(external_user_ids=(chat.customer.id,))
    ingest_event(chat.channel.provider, event)

    assert (order.delivery_address, order.note) == ("", "")
