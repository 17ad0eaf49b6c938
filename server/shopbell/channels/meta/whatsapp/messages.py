"""The `messages`, `smb_message_echoes` and `standby` webhook fields."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import partial
from typing import Any

from shopbell.channels.content import is_answerable
from shopbell.channels.events import (
    ChannelEvent,
    Customer,
    CustomerIdChanged,
    MessageDeleted,
    MessageEchoed,
    MessageEdited,
    MessageReceived,
)
from shopbell.channels.meta.whatsapp.content import parse_content
from shopbell.channels.meta.whatsapp.customers import build_customer, resolve_customer
from shopbell.channels.meta.whatsapp.statuses import parse_status
from shopbell.channels.parsing import parse_entries, parse_timestamp

REVISION_TYPES = ("edit", "revoke")


@dataclass(frozen=True)
class MessageBatch:
    account_id: str
    value: Any
    # True while another responder, such as Meta's own agent, owns the chats.
    is_standby: bool = False

    def parse_events(self) -> list[ChannelEvent]:
        return [
            *parse_entries(self.get_list("messages"), self.parse_message),
            *parse_entries(self.get_list("message_echoes"), self.parse_echo),
            *parse_entries(self.get_list("statuses"), partial(parse_status, self.account_id)),
        ]

    def get_list(self, key: str) -> list[Any]:
        return list(self.value.get(key) or [])

    def get_customer(self, user_id: str | None, wa_id: str | None) -> Customer:
        message_count = len(self.get_list("messages")) + len(self.get_list("message_echoes"))
        return resolve_customer(user_id, wa_id, self.get_list("contacts"), message_count)

    def parse_message(self, message: Any) -> Iterator[ChannelEvent]:
        if message.get("type") in REVISION_TYPES:
            yield self.parse_revision(message)
        elif "system" in message:
            yield from self.parse_system_message(message)
        elif message.get("type") not in ("reaction", "request_welcome"):
            content = parse_content(message)
            is_own_chat = not self.is_standby and "group_id" not in message
            yield MessageReceived(
                external_account_id=self.account_id,
                customer=self.get_customer(message.get("from_user_id"), message.get("from")),
                external_id=message["id"],
                sent_at=parse_timestamp(message["timestamp"]),
                expects_reply=is_own_chat and is_answerable(content),
                **content,
            )

    def parse_echo(self, echo: Any) -> Iterator[ChannelEvent]:
        # A standby echo wraps the other responder's send request.
        message = echo.get("message", echo)
        if message.get("type") in REVISION_TYPES:
            yield self.parse_revision(message)
        elif message.get("type") != "reaction":
            user_id = message.get("to_user_id") or message.get("recipient")
            yield MessageEchoed(
                external_account_id=self.account_id,
                customer=self.get_customer(user_id, message.get("to")),
                external_id=echo["id"],
                sent_at=parse_timestamp(echo["timestamp"]),
                is_automatic=self.is_standby,
                **parse_content(message),
            )

    def parse_revision(self, message: Any) -> ChannelEvent:
        revision = message[message["type"]]
        external_id = revision["original_message_id"]
        if message["type"] == "revoke":
            return MessageDeleted(external_account_id=self.account_id, external_id=external_id)
        text = parse_content(revision["message"]).get("text") or ""
        return MessageEdited(
            external_account_id=self.account_id, external_id=external_id, text=text
        )

    def parse_system_message(self, message: Any) -> Iterator[ChannelEvent]:
        system = message["system"]
        if system.get("user_id") or system.get("wa_id"):
            previous_ids = [
                system.get("previous_user_id"),
                message.get("from_user_id"),
                message.get("from"),
            ]
            customer = build_customer(
                system.get("user_id"), system.get("wa_id"), previous_ids=previous_ids
            )
            yield CustomerIdChanged(external_account_id=self.account_id, customer=customer)
