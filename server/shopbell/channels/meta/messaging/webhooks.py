"""The `messaging` and `standby` events that Instagram and Messenger share."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from typing import Any

from shopbell.channels.content import MessageContent, is_answerable
from shopbell.channels.events import (
    AccessChanged,
    ChannelEvent,
    Customer,
    DeliveryState,
    DeliveryUpdated,
    DeliveryWatermark,
    MessageDeleted,
    MessageEchoed,
    MessageEdited,
    MessageEvent,
    MessageReceived,
)
from shopbell.channels.meta.messaging.content import parse_parts
from shopbell.channels.outbound import parse_message_id
from shopbell.channels.parsing import parse_timestamp
from shopbell.models.channel import ChannelErrorReason

# By the `action` of a policy enforcement. None restores access.
ACCESS_CHANGES = {"block": ChannelErrorReason.ACCOUNT_RESTRICTED, "unblock": None}


@dataclass(frozen=True)
class MessagingEventParser:
    account_id: str
    app_id: str
    # True while another application owns the thread.
    is_standby: bool = False

    def parse_event(self, event: Any) -> Iterator[ChannelEvent]:
        match event:
            case {"message": {"is_self": True}}:
                return
            case {"message": {"mid": mid, "is_deleted": True}}:
                yield MessageDeleted(external_account_id=self.account_id, external_id=mid)
            case {"message": {"mid": _} as message}:
                yield from self.parse_message(event, message)
            case {"message_edit": {"mid": mid, "text": text}}:
                yield MessageEdited(external_account_id=self.account_id, external_id=mid, text=text)
            # A website plugin's postback has a `user_ref` instead of a sender id, and no chat.
            case {"postback": postback, "sender": {"id": _}}:
                yield from self.parse_message(event, convert_postback(event, postback))
            case {"delivery": receipt}:
                yield from self.parse_receipt(event, receipt, DeliveryState.DELIVERED)
            case {"read": receipt}:
                yield from self.parse_receipt(event, receipt, DeliveryState.READ)
            case {"policy-enforcement": policy} | {"policy_enforcement": policy}:
                yield from self.parse_policy_action(policy["action"])

    def parse_message(self, event: Any, message: Any) -> Iterator[ChannelEvent]:
        for index, content in enumerate(parse_parts(message)):
            yield self.get_event_factory(message, content)(
                external_account_id=self.account_id,
                customer=Customer(external_user_id=self.get_customer_id(event)),
                external_id=f"{message['mid']}#{index}" if index else message["mid"],
                sent_at=parse_timestamp(event["timestamp"]),
                **content,
            )

    def get_event_factory(
        self, message: Any, content: MessageContent
    ) -> Callable[..., MessageEvent]:
        if not message.get("is_echo"):
            expects_reply = not self.is_standby and is_answerable(content)
            return partial(MessageReceived, expects_reply=expects_reply)
        if str(message.get("app_id")) != self.app_id:
            return MessageEchoed
        message_id = parse_message_id(message.get("metadata"))
        return partial(MessageEchoed, message_id=message_id, is_automatic=True)

    def get_customer_id(self, event: Any) -> str:
        sender_id = str(event["sender"]["id"])
        return str(event["recipient"]["id"]) if sender_id == self.account_id else sender_id

    def parse_receipt(
        self, event: Any, receipt: Any, state: DeliveryState
    ) -> Iterator[ChannelEvent]:
        occurred_at = parse_timestamp(receipt.get("watermark") or event["timestamp"])
        mids = [receipt["mid"]] if "mid" in receipt else receipt.get("mids") or []
        for mid in mids:
            yield DeliveryUpdated(
                external_account_id=self.account_id,
                external_id=mid,
                state=state,
                occurred_at=occurred_at,
            )
        if "watermark" in receipt:
            yield DeliveryWatermark(
                external_account_id=self.account_id,
                external_user_id=self.get_customer_id(event),
                state=state,
                watermark=occurred_at,
            )

    def parse_policy_action(self, action: str) -> Iterator[ChannelEvent]:
        if action in ACCESS_CHANGES:
            yield AccessChanged(
                external_account_id=self.account_id, error_reason=ACCESS_CHANGES[action]
            )


def convert_postback(event: Any, postback: Any) -> dict[str, Any]:
    """Return a button tap as the message that the customer's own chat shows."""
    return {
        "mid": postback.get("mid") or f"postback:{event['sender']['id']}:{event['timestamp']}",
        "text": postback.get("title") or postback.get("payload"),
        "referral": postback.get("referral"),
    }
