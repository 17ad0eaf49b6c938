from dataclasses import replace

import pytest

from dev.simulator.services.meta.whatsapp_payloads import build_contact, get_user_id, get_wa_id
from dev.simulator.state import SimulatedCustomer
from shopbell.models.contact import Contact
from tests.support.database import list_rows
from tests.support.meta import build_whatsapp_text, send_whatsapp_change
from tests.support.reports import export_contact_cells

# WhatsApp's id of a Brazilian, a Mexican and an Argentine number, and the number as it is dialled.
DIALLED_NUMBERS = {
    "551187654321": "+55 11 98765-4321",
    "5215512345678": "+52 55 1234 5678",
    "5491123456789": "+54 11 2345-6789",
}


def test_sender_without_a_phone_number_is_answered(chat):
    chat.customer = replace(chat.customer, phone=None)

    chat.send_message("Hello")

    [reply] = chat.service.list_messages(chat.account, "api")
    assert reply.customer == chat.customer


def test_sender_without_a_phone_number_can_be_blacklisted_by_username(chat, owner_client):
    chat.customer = replace(chat.customer, phone=None)
    entry = {"channelKind": "whatsapp", "identifier": "@Lucia_Moreno"}
    owner_client.post("/api/v1/blacklist-entries", json=entry)

    chat.send_message("Hello")

    assert [message.author for message in chat.messages] == ["customer"]


def test_sender_without_a_phone_number_is_listed(chat, owner_client):
    chat.customer = replace(chat.customer, phone=None)
    chat.send_message("Hello")

    [contact] = owner_client.get("/api/v1/contacts").json["items"]

    assert (contact["displayName"], contact["phone"]) == ("Lucía Moreno", None)


def test_sender_without_a_phone_number_is_exported(chat, owner_client):
    chat.customer = replace(chat.customer, phone=None)
    chat.send_message("Hello")

    [row] = export_contact_cells(owner_client)

    assert (row["Name"].value, row["Phone"].value) == ("Lucía Moreno", None)


@pytest.mark.parametrize("wa_id", DIALLED_NUMBERS)
def test_reply_is_sent_to_the_unchanged_wa_id(chat, wa_id):
    send_whatsapp_change(chat, "messages", {"messages": [build_whatsapp_text("Hola", wa_id)]})

    [reply] = chat.service.list_messages(chat.account, "api")
    assert reply.customer.phone == f"+{wa_id}"


@pytest.mark.parametrize(("wa_id", "dialled_number"), DIALLED_NUMBERS.items())
def test_number_blacklisted_as_dialled_gets_no_reply(chat, owner_client, wa_id, dialled_number):
    entry = {"channelKind": "whatsapp", "identifier": dialled_number}
    owner_client.post("/api/v1/blacklist-entries", json=entry)

    send_whatsapp_change(chat, "messages", {"messages": [build_whatsapp_text("Hola", wa_id)]})

    assert [message.author for message in chat.messages] == ["customer"]


def test_contact_stored_by_phone_number_moves_to_its_user_id(chat):
    message = build_whatsapp_text("Hello", sender=get_wa_id(chat.customer))
    send_whatsapp_change(chat, "messages", {"messages": [message]})

    chat.send_message("Hello again")

    assert chat.conversation.contact.external_user_id == get_user_id(chat.customer)


def test_echo_with_only_a_phone_number_takes_over_the_existing_chat(chat):
    chat.send_message("Hello")
    echo = build_whatsapp_text("On it", to=get_wa_id(chat.customer))

    send_whatsapp_change(chat, "smb_message_echoes", {"message_echoes": [echo]})

    assert chat.conversation.mode == "human"


def test_each_sender_in_a_batch_gets_their_own_name(chat):
    customers = [SimulatedCustomer(name="Ana"), SimulatedCustomer(name="Berta")]
    value = {
        "contacts": [build_contact(customer) for customer in reversed(customers)],
        "messages": [build_whatsapp_text("Hi", sender=get_wa_id(item)) for item in customers],
    }

    send_whatsapp_change(chat, "messages", value)

    names = {contact.phone: contact.display_name for contact in list_rows(Contact)}
    assert names == {customer.phone: customer.name for customer in customers}


def test_user_id_update_keeps_the_conversation(chat):
    chat.send_message("Hello")
    update = {"user_id": {"previous": get_user_id(chat.customer), "current": "ES.2"}}

    send_whatsapp_change(chat, "user_id_update", {"user_id_update": [update]})

    assert chat.conversation.contact.external_user_id == "ES.2"


def test_number_change_updates_the_contact(chat):
    chat.send_message("Hello")
    system = {
        "type": "user_changed_user_id",
        "previous_user_id": get_user_id(chat.customer),
        "user_id": "ES.2",
        "wa_id": "34600000002",
    }

    send_whatsapp_change(chat, "messages", {"messages": [{"type": "system", "system": system}]})

    assert chat.conversation.contact.phone == "+34600000002"
