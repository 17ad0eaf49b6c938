import pytest

from shopbell.models.notification import CATEGORIES, NotificationType
from shopbell.services.alerting.alert_texts import BODIES, TITLES
from tests.support.api_client import create_owner_client
from tests.support.appointments import ServiceFactory, create_appointment, prepare_bookings
from tests.support.database import update_row
from tests.support.factories import BusinessFactory, ConversationFactory, ProductFactory
from tests.support.notifications import create_handoff_notification, list_alerts
from tests.support.orders import create_order, receive_image


def test_every_type_has_a_category_and_texts():
    assert set(NotificationType) <= CATEGORIES.keys() & TITLES.keys() & BODIES.keys()


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("es", "Un cliente te necesita"), ("fr", "A customer needs you")],
)
def test_text_follows_the_language_parameter(language, expected_title, business, owner_client):
    create_handoff_notification(business, contact_name="")

    assert list_alerts(owner_client, language=language)[0]["title"] == expected_title


def test_revoked_channel_opens_that_channel(chat, owner_client):
    chat.account.is_revoked = True
    chat.send_message("Hello")

    [alert] = [alert for alert in list_alerts(owner_client) if alert["type"] == "channel_error"]
    assert alert["title"] == "WhatsApp needs your attention"
    assert alert["target"] == {"type": "channel", "id": str(chat.channel.id), "messageId": None}


@pytest.mark.parametrize("field", ["ids", "until"])
def test_marking_seen_leaves_a_newer_alert_unseen(field, business, owner_client):
    create_handoff_notification(business, "1")
    [alert] = list_alerts(owner_client)
    create_handoff_notification(business, "2")

    value = {"ids": [alert["id"]], "until": alert["createdAt"]}[field]
    response = owner_client.post("/api/v1/alerts/seen", json={field: value})

    assert response.json == {"unseenCount": 1}
    assert [alert["seen"] for alert in list_alerts(owner_client)] == [False, True]


def test_feed_excludes_other_businesses(owner_client):
    create_handoff_notification(BusinessFactory())

    assert list_alerts(owner_client) == []
    assert owner_client.get("/api/v1/alerts/summary").json == {"unseenCount": 0}


def test_order_alert_names_the_customer_and_the_total(business, owner_client):
    order = create_order(ConversationFactory(business=business), ProductFactory(business=business))

    [alert] = list_alerts(owner_client)

    assert alert["body"].startswith("Maya Singh · $28.00")
    assert (alert["target"]["type"], alert["target"]["id"]) == ("order", str(order.id))


def test_order_number_has_no_thousands_separator(business, owner_client):
    create_order(ConversationFactory(business=business), ProductFactory(business=business))

    assert list_alerts(owner_client)[0]["title"] == "New order #1001"


def test_receipt_alert_opens_its_message(business, owner_client):
    update_row(business, payment_instructions="Pay by transfer.")
    conversation = ConversationFactory(business=business)
    create_order(conversation, ProductFactory(business=business))

    message = receive_image(conversation)

    assert list_alerts(owner_client)[0]["target"]["messageId"] == str(message.id)


def test_booking_alert_has_the_local_time(business, clock):
    update_row(business, time_zone="Europe/Madrid")
    prepare_bookings(business, clock)

    create_appointment(ConversationFactory(business=business), ServiceFactory(business=business))

    assert "10:00" in list_alerts(create_owner_client(business), language="es")[0]["body"]
