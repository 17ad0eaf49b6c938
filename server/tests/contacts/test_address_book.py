import pytest

from shopbell.models.saved_identifier import SavedIdentifier
from tests.support.database import list_rows, update_row
from tests.support.factories import ContactFactory

PATH = "/api/v1/address-book"


def upload_numbers(owner_client, *phone_numbers, region=None):
    return owner_client.put(PATH, json={"phoneNumbers": phone_numbers, "region": region})


def test_uploaded_number_receives_no_reply(business, chat, owner_client):
    update_row(business, skip_saved_contacts=True)
    upload_numbers(owner_client, chat.customer.phone)

    chat.send_message("Hello")

    assert [message.text for message in chat.messages] == ["Hello"]


@pytest.mark.parametrize(
    ("stored_phone", "spelling", "region"),
    [("+5215512345678", "55 1234 5678", "MX"), ("+551187654321", "(11) 98765-4321", "BR")],
)
def test_upload_marks_an_existing_contact(stored_phone, spelling, region, business, owner_client):
    contact = ContactFactory(business=business, phone=stored_phone)

    upload_numbers(owner_client, spelling, region=region)

    assert contact.is_saved_contact


def test_upload_replaces_the_previous_numbers(business, owner_client):
    contact = ContactFactory(business=business, phone="+12025550114")
    upload_numbers(owner_client, contact.phone)

    upload_numbers(owner_client, "+12025550199")

    assert not contact.is_saved_contact


def test_owner_setting_overrides_the_address_book(chat, owner_client):
    upload_numbers(owner_client, chat.customer.phone)
    chat.send_message("Hello")
    contact = chat.conversation.contact
    owner_client.patch(f"/api/v1/contacts/{contact.id}", json={"isSavedContact": False})

    upload_numbers(owner_client, chat.customer.phone)
    chat.send_message("Hello again")

    assert not contact.is_saved_contact


def test_only_hashes_of_distinct_numbers_are_stored(owner_client):
    upload_numbers(owner_client, "+12025550114", "+1 202 555 0114", "*100#", "Mum", "")

    [row] = list_rows(SavedIdentifier)
    assert "2025550114" not in str(vars(row))
    assert owner_client.get(PATH).json["numberCount"] == 1


def test_clearing_deletes_every_number(owner_client):
    upload_numbers(owner_client, "+12025550114")

    owner_client.delete(PATH)

    assert owner_client.get(PATH).json == {"numberCount": 0, "uploadedAt": None}
