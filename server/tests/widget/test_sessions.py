from datetime import timedelta

import pytest

from shopbell.models.channel import ChannelStatus
from shopbell.models.contact import Contact
from tests.support.api_client import get_error_fields
from tests.support.database import list_rows, update_row
from tests.support.visitors import ALLOWED_ORIGIN, create_website_visitor, request_session


def get_config(client, channel):
    return client.get(f"/widget/{channel.external_account_id}/config")


def list_contact_names():
    return [contact.display_name for contact in list_rows(Contact)]


def test_config_names_the_business(client, channel):
    assert get_config(client, channel).json == {
        "businessName": "Lemon Tree Bakery",
        "language": "en",
        "isBotActive": True,
    }


def test_config_reports_a_paused_channel(client, channel):
    update_row(channel, paused=True)

    assert get_config(client, channel).json["isBotActive"] is False


@pytest.mark.parametrize("widget_key", ["unknown", "%00"])
def test_unknown_widget_key_is_not_found(client, widget_key):
    assert client.get(f"/widget/{widget_key}/config").status_code == 404


def test_disconnected_channel_refuses_every_request(client, channel, visitor):
    update_row(channel, status=ChannelStatus.DISCONNECTED)

    assert get_config(client, channel).status_code == 404
    assert request_session(channel).status_code == 404
    assert visitor.send_text().status_code == 404


def test_session_without_a_message_creates_no_contact(visitor):
    visitor.client.put("/widget/visitor", json={"displayName": "Maya"})

    assert visitor.list_messages() == []
    assert list_rows(Contact) == []


def test_first_message_names_the_contact(channel):
    create_website_visitor(channel, displayName=" Dr: Lucía\x00 ").send_text()

    assert list_contact_names() == ["Dr: Lucía"]


def test_name_given_later_reaches_the_inbox(visitor, worker):
    visitor.send_text()

    visitor.client.put("/widget/visitor", json={"displayName": "Maya"})

    assert worker.get_payloads("conversation.updated")[-1]["contact"]["displayName"] == "Maya"


def test_name_given_before_the_first_message_is_in_the_new_token(visitor):
    token = visitor.client.put("/widget/visitor", json={"displayName": "Maya"}).json["token"]

    visitor.send_text(headers={"Authorization": f"Bearer {token}"})

    assert list_contact_names() == ["Maya"]


def test_earlier_token_does_not_revert_a_rename(channel):
    visitor = create_website_visitor(channel, displayName="May")
    visitor.send_text()
    visitor.client.put("/widget/visitor", json={"displayName": "Maya"})

    visitor.send_text()

    assert list_contact_names() == ["Maya"]


def test_long_name_is_refused(channel):
    assert get_error_fields(request_session(channel, displayName="a" * 101)) == ["displayName"]


def test_owner_api_refuses_a_visitor_token(visitor):
    assert visitor.client.get("/api/v1/conversations").status_code == 401


def test_widget_api_refuses_an_owner_token(owner_client):
    assert owner_client.get("/widget/messages").status_code == 401


def test_page_can_read_the_refusal_of_an_expired_token(visitor, clock):
    clock.shift(timedelta(days=366))

    response = visitor.send_text()

    assert response.status_code == 401
    assert response.access_control_allow_origin == ALLOWED_ORIGIN
