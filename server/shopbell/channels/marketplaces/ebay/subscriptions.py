"""The Notification API: one destination for this server, and subscriptions that point at it."""

from collections.abc import Callable
from functools import partial
from typing import Any

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.marketplaces.ebay.client import EbayClient
from shopbell.channels.webhook_registration import build_webhook_url
from shopbell.core.settings import Settings
from shopbell.models.channel import Provider

API_PATH = "/commerce/notification/v1"
MESSAGE_TOPIC = "NEW_MESSAGE"
REVOCATION_TOPIC = "AUTHORIZATION_REVOCATION"
PAYLOAD_FORMAT = {"format": "JSON", "schemaVersion": "1.0", "deliveryProtocol": "HTTPS"}
LIST_QUERY = {"limit": 100}

# EbayClient.call_as_application, or call_as_seller bound to an account.
ApiCaller = Callable[..., Any]


class Subscriptions:
    def __init__(self, settings: Settings, client: EbayClient) -> None:
        self.settings = settings
        self.client = client

    def subscribe_application(self) -> None:
        destination_id = self.save_destination()
        replace_subscription(self.client.call_as_application, REVOCATION_TOPIC, destination_id)

    def subscribe_seller(self, account: ChannelAccount) -> None:
        destination = self.find_destination()
        is_enabled = destination.get("status") == "ENABLED"
        destination_id = destination["destinationId"] if is_enabled else self.save_destination()
        call_api = partial(self.client.call_as_seller, account)
        replace_subscription(call_api, MESSAGE_TOPIC, destination_id)

    def unsubscribe_seller(self, account: ChannelAccount) -> None:
        delete_subscriptions(partial(self.client.call_as_seller, account), MESSAGE_TOPIC)

    def find_destination(self) -> dict[str, Any]:
        """Return this server's destination, or an empty dict."""
        endpoint = build_webhook_url(self.settings, Provider.EBAY)
        page = self.client.call_as_application("GET", f"{API_PATH}/destination", params=LIST_QUERY)
        destinations = page.get("destinations") or []
        return next(
            (item for item in destinations if item["deliveryConfig"]["endpoint"] == endpoint), {}
        )

    def save_destination(self) -> str:
        """Create or re-enable the destination, which makes eBay challenge it. Return its id."""
        call_api = self.client.call_as_application
        call_api("PUT", f"{API_PATH}/config", json={"alertEmail": self.settings.ebay_alert_email})
        body = {
            "name": "Shopbell",
            "status": "ENABLED",
            "deliveryConfig": {
                "endpoint": build_webhook_url(self.settings, Provider.EBAY),
                "verificationToken": self.settings.ebay_verification_token.get_secret_value(),
            },
        }
        if destination := self.find_destination():
            call_api("PUT", f"{API_PATH}/destination/{destination['destinationId']}", json=body)
        else:
            call_api("POST", f"{API_PATH}/destination", json=body)
        return str((destination or self.find_destination())["destinationId"])


def replace_subscription(call_api: ApiCaller, topic_id: str, destination_id: str) -> None:
    """A topic takes one subscription, and an earlier one may be disabled or point elsewhere."""
    delete_subscriptions(call_api, topic_id)
    subscription = {
        "topicId": topic_id,
        "status": "ENABLED",
        "destinationId": destination_id,
        "payload": PAYLOAD_FORMAT,
    }
    call_api("POST", f"{API_PATH}/subscription", json=subscription)


def delete_subscriptions(call_api: ApiCaller, topic_id: str) -> None:
    page = call_api("GET", f"{API_PATH}/subscription", params=LIST_QUERY)
    for subscription in page.get("subscriptions") or []:
        if subscription["topicId"] == topic_id:
            call_api("DELETE", f"{API_PATH}/subscription/{subscription['subscriptionId']}")
