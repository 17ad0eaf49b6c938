import pytest

from shopbell.models.appointment import AppointmentStatus
from shopbell.models.media_file import MediaFile
from shopbell.models.message import Message
from shopbell.models.order import OrderStatus
from shopbell.services.customers.blacklist import is_blacklisted
from tests.support.api_client import create_owner_client
from tests.support.appointments import ServiceFactory, create_appointment, prepare_bookings
from tests.support.database import list_rows, update_row
from tests.support.factories import ContactFactory, ProductFactory
from tests.support.orders import create_order, receive_image


@pytest.fixture
def owner_client(business, clock):
    prepare_bookings(business, clock)
    return create_owner_client(business)


@pytest.fixture
def path(conversation):
    return f"/api/v1/contacts/{conversation.contact_id}"


def test_list_links_each_contact_to_its_chat(conversation, owner_client):
    [contact] = owner_client.get("/api/v1/contacts").json["items"]

    assert contact["conversationId"] == str(conversation.id)


def test_notes_are_saved(owner_client, path):
    owner_client.patch(path, json={"notes": "Prefers pickup"})

    assert owner_client.get(path).json["notes"] == "Prefers pickup"


def test_total_spent_has_one_amount_per_currency(business, conversation, owner_client, path):
    tart = ProductFactory(business=business)
    cake = ProductFactory(business=business, name="Cake", currency="EUR")
    create_order(conversation, tart)
    for product in (tart, cake):
        order = create_order(conversation, product)
        update_row(order, status=OrderStatus.PAID, paid_at=order.created_at)
    appointment = create_appointment(conversation, ServiceFactory(business=business))
    update_row(appointment, status=AppointmentStatus.COMPLETED)

    assert owner_client.get(path).json["totalSpent"] == [
        {"amount": "53.00", "currency": "USD"},
        {"amount": "28.00", "currency": "EUR"},
    ]


def test_deletion_removes_messages_and_media(conversation, owner_client, path):
    receive_image(conversation)

    owner_client.delete(path)

    assert (list_rows(Message), list_rows(MediaFile)) == ([], [])


def test_deletion_keeps_a_past_order_without_personal_details(
    business, conversation, owner_client, path
):
    order = create_order(conversation, ProductFactory(business=business), note="Ring twice")
    update_row(
        order, status=OrderStatus.FULFILLED, paid_at=order.created_at, delivery_address="1 Elm St"
    )

    owner_client.delete(path)

    detail = owner_client.get(f"/api/v1/orders/{order.id}").json
    assert detail["total"] == "28.00"
    assert [detail[name] for name in ("customerName", "note", "deliveryAddress")] == [""] * 3


@pytest.mark.parametrize(
    ("create_record", "factory"),
    [(create_order, ProductFactory), (create_appointment, ServiceFactory)],
)
def test_open_record_prevents_deletion(
    create_record, factory, business, conversation, owner_client, path
):
    create_record(conversation, factory(business=business))

    assert owner_client.delete(path).json["error"]["code"] == "contact_has_open_records"


def test_deleted_contact_stays_blocked(owner_client, chat):
    chat.send_message("Hello")
    contact = chat.conversation.contact
    update_row(contact, blocked=True)
    owner_client.delete(f"/api/v1/contacts/{contact.id}")

    chat.send_message("Hello again")

    assert [message.text for message in chat.messages] == ["Hello again"]


def test_deleted_contact_with_only_a_numeric_id_stays_blocked(business, owner_client):
    update_row(business, time_zone="America/Mexico_City")
    contact = ContactFactory(business=business, external_user_id="5512345678", blocked=True)

    owner_client.delete(f"/api/v1/contacts/{contact.id}")

    assert is_blacklisted(ContactFactory(business=business, external_user_id="5512345678"))


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_contact_of_another_business_is_not_found(method, owner_client):
    path = f"/api/v1/contacts/{ContactFactory().id}"

    assert owner_client.open(path, method=method).status_code == 404
