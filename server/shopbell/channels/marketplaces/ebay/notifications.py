from typing import Any

from shopbell.channels import events
from shopbell.channels.marketplaces.ebay.messages import MEMBER_CONVERSATION_TYPE, get_username
from shopbell.channels.marketplaces.ebay.subscriptions import MESSAGE_TOPIC, REVOCATION_TOPIC
from shopbell.models.channel import ChannelErrorReason

DELETION_TOPIC = "MARKETPLACE_ACCOUNT_DELETION"


def parse_notification(payload: dict[str, Any]) -> list[events.ChannelEvent]:
    topic, notification = payload["metadata"]["topic"], payload["notification"]
    data = notification["data"]
    if topic == MESSAGE_TOPIC and data["conversationType"] == MEMBER_CONVERSATION_TYPE:
        state_match = {"identifiers": [get_username(data, "recipient").lower()]}
        message = {"createdDate": notification["eventDate"]} | data
        return [events.ResourceChanged(state_match=state_match, resource=message)]
    if topic == REVOCATION_TOPIC:
        reason = ChannelErrorReason.ACCESS_REVOKED
        return [events.AccessChanged(external_account_id=data["userId"], error_reason=reason)]
    if topic == DELETION_TOPIC:
        # The closed account can be a buyer's or a connected seller's.
        user_ids = tuple(filter(None, [data.get("username"), data["userId"]]))
        return [
            events.CustomerDeletionRequested(external_user_ids=user_ids),
            events.AccountDeletionRequested(external_account_id=data["userId"]),
        ]
    return []
