from shopbell.models.channel import ChannelStatus
from tests.support.factories import ChannelFactory


def test_disconnecting_unsubscribes_at_the_provider(flow):
    flow.disconnect_channel(flow.connect_chat().channel)

    assert flow.account.details["subscribed_fields"] == []


def test_disconnecting_succeeds_when_the_provider_refuses(flow):
    channel = flow.connect_chat().channel
    flow.account.is_revoked = True

    assert flow.disconnect_channel(channel).json["status"] == "disconnected"


def test_channel_of_another_business_cannot_be_disconnected(chat, other_flow):
    assert other_flow.disconnect_channel(chat.channel).status_code == 404


def test_disconnected_account_moves_to_another_business_without_its_history(flow, other_flow):
    chat = flow.connect_chat()
    chat.send_message("Hello")
    flow.disconnect_channel(chat.channel)

    other_chat = other_flow.connect_chat()

    assert other_chat.channel.status is ChannelStatus.CONNECTED
    assert other_chat.messages == []


def test_reconnected_bubble_keeps_its_widget_key(flow, business, owner_client):
    channel = ChannelFactory(business=business)
    flow.disconnect_channel(channel)

    body = {"kind": "website", "allowedDomain": channel.allowed_domain}
    response = owner_client.post("/api/v1/channels", json=body)

    assert response.json["widgetKey"] == channel.external_account_id
    assert channel.status is ChannelStatus.CONNECTED
