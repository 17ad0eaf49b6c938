"""Reading of a seller's conversations through the Message API."""

from collections.abc import Iterator
from datetime import datetime
from functools import partial
from typing import Any
from urllib.parse import quote

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.events import ChannelEvent, Customer, MessageEchoed, MessageReceived
from shopbell.channels.marketplaces.ebay.client import EbayClient
from shopbell.channels.marketplaces.ebay.listings import ConversationSubject, fetch_subject
from shopbell.channels.marketplaces.errors import RequestRefusedError
from shopbell.channels.parsing import parse_entries
from shopbell.models.message import MessageType

API_PATH = "/commerce/message/v1"
MEMBER_CONVERSATION_TYPE = "FROM_MEMBERS"
PAGE_SIZE = 50
MAX_RESULT_COUNT = 10_000


class ConversationReader:
    def __init__(self, client: EbayClient, account: ChannelAccount, since: datetime) -> None:
        self.client = client
        self.account = account
        self.since = since

    def read_updates(self) -> list[ChannelEvent]:
        return [
            event
            for conversation in self.list_conversations()
            for event in self.build_events(conversation, self.list_messages(conversation))
        ]

    def read_notified_conversation(self, notification: dict[str, Any]) -> list[ChannelEvent]:
        """A notification lacks the listing, and any reply that the seller just wrote on eBay."""
        conversation_id = notification["conversationId"]
        conversation = next(
            (
                item
                for item in self.list_conversations()
                if item["conversationId"] == conversation_id
            ),
            {"conversationId": conversation_id},
        )
        messages = self.list_messages(conversation)
        if all(message["messageId"] != notification["messageId"] for message in messages):
            messages.append(notification)
        return self.build_events(conversation, messages)

    def list_conversations(self) -> Iterator[Any]:
        start_time = self.since.strftime("%Y-%m-%dT%H:%M:%S.000Z")
        return self.list_items("/conversation", "conversations", start_time=start_time)

    def list_messages(self, conversation: dict[str, Any]) -> list[Any]:
        """Return the messages from `since` on, oldest first. A deleted conversation has none."""
        path = f"/conversation/{quote(conversation['conversationId'], safe='')}"
        try:
            messages = sorted(self.list_items(path, "messages"), key=get_sent_time)
        except RequestRefusedError:
            return []
        return [message for message in messages if get_sent_time(message) >= self.since]

    def list_items(self, path: str, key: str, **filters: str) -> Iterator[Any]:
        query = {"conversation_type": MEMBER_CONVERSATION_TYPE, "limit": PAGE_SIZE, **filters}
        for offset in range(0, MAX_RESULT_COUNT, PAGE_SIZE):
            page = self.client.call_as_seller(
                self.account, "GET", API_PATH + path, params=query | {"offset": offset}
            )
            yield from page.get(key) or []
            if not page.get("next"):
                return

    def build_events(self, conversation: dict[str, Any], messages: list[Any]) -> list[ChannelEvent]:
        if not messages:
            return []
        subject = fetch_subject(self.client, conversation)
        parse_entry = partial(parse_message, self.account, conversation["conversationId"], subject)
        return parse_entries(messages, parse_entry)


def parse_message(
    account: ChannelAccount,
    conversation_id: str,
    subject: ConversationSubject,
    message: dict[str, Any],
) -> Iterator[ChannelEvent]:
    """Yield the text and each attachment as a message. The first one has eBay's own id."""
    sender = get_username(message, "sender")
    is_from_owner = is_own_username(account, sender)
    buyer = get_username(message, "recipient") if is_from_owner else sender
    parts: list[dict[str, Any]] = [{"text": text}] if (text := message.get("messageBody")) else []
    # A notification without an attachment can still have an entry with empty values.
    attachments = message.get("messageMedia") or []
    parts += [parse_attachment(media) for media in attachments if media.get("mediaUrl")]
    # The bot must not reply where the owner is the buyer.
    is_seller = subject.seller_username is None or is_own_username(account, subject.seller_username)
    create_received = partial(MessageReceived, expects_reply=is_seller)
    create_event = MessageEchoed if is_from_owner else create_received
    for index, part in enumerate(parts):
        yield create_event(
            external_account_id=account.external_account_id,
            customer=Customer(external_user_id=buyer, handle=buyer),
            external_id=f"{message['messageId']}:{index}" if index else message["messageId"],
            external_thread_id=conversation_id,
            sent_at=get_sent_time(message),
            listing=subject.listing,
            **part,
        )


def parse_attachment(media: dict[str, Any]) -> dict[str, Any]:
    return {
        "type": MessageType.IMAGE if media["mediaType"] == "IMAGE" else MessageType.FILE,
        "media_source": {"url": media["mediaUrl"], "file_name": media.get("mediaName") or "file"},
    }


def is_own_username(account: ChannelAccount, username: str) -> bool:
    """For some users, eBay puts the user id in username fields."""
    return username.lower() in account.provider_state["identifiers"]


def get_username(message: dict[str, Any], role: str) -> str:
    """Lists spell the key `Username`, and notifications `UserName`."""
    return str(message.get(f"{role}Username") or message[f"{role}UserName"])


def get_sent_time(message: dict[str, Any]) -> datetime:
    return datetime.fromisoformat(message["createdDate"])
