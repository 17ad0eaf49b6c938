"""What adapters report, in provider-neutral terms. A field of the wrong type raises ValueError."""

from dataclasses import field
from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from pydantic.dataclasses import dataclass

from shopbell.channels.accounts import ChannelAccount
from shopbell.models.channel import ChannelErrorReason
from shopbell.models.listing import Listing
from shopbell.models.message import FailureReason, MessageType
from shopbell.models.message_details import MessageContext


@dataclass(frozen=True, kw_only=True)
class Customer:
    external_user_id: str
    display_name: str = ""
    handle: str | None = None
    # With a leading "+", in the provider's own spelling.
    phone: str | None = None
    # Ids under which this customer may have been stored earlier.
    previous_user_ids: tuple[str, ...] = ()


@dataclass(frozen=True, kw_only=True)
class ChannelEvent:
    """Base class of all events."""


@dataclass(frozen=True, kw_only=True)
class AccountEvent(ChannelEvent):
    """An event for the channel with this `external_account_id`.

    Where the provider names the account by something else, `state_match` selects the channels
    whose `provider_state` contains those values instead.
    """

    external_account_id: str | None = None
    state_match: dict[str, Any] | None = None


@dataclass(frozen=True, kw_only=True)
class MessageEvent(AccountEvent):
    customer: Customer
    # Unique within the channel.
    external_id: str
    external_thread_id: str = ""
    sent_at: datetime
    type: MessageType = MessageType.TEXT
    text: str | None = field(default=None, repr=False)
    # JSON that ChannelAdapter.download_media receives. Set for every message with a file.
    media_source: dict[str, Any] | None = None
    context: MessageContext | None = None
    quoted_external_id: str | None = None
    listing: Listing | None = None
    # Imported history is stored, and causes no reply, unread flag or takeover.
    is_history: bool = False


@dataclass(frozen=True, kw_only=True)
class MessageReceived(MessageEvent):
    """A message from the customer."""

    # False for a sticker, or while another application owns the thread.
    expects_reply: bool = True


@dataclass(frozen=True, kw_only=True)
class MessageEchoed(MessageEvent):
    """A message from the business: one of our sends, or the owner's in the provider's own app."""

    # OutboundMessage.id, where the provider returns it.
    message_id: UUID | None = None
    # A greeting or away message of the provider's, which is not a takeover.
    is_automatic: bool = False


@dataclass(frozen=True, kw_only=True)
class MessageEdited(AccountEvent):
    external_id: str
    text: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class MessageDeleted(AccountEvent):
    external_id: str


class DeliveryState(StrEnum):
    SENT = auto()
    DELIVERED = auto()
    READ = auto()
    FAILED = auto()


@dataclass(frozen=True, kw_only=True)
class DeliveryUpdated(AccountEvent):
    external_id: str
    # OutboundMessage.id, where the provider returns it.
    message_id: UUID | None = None
    state: DeliveryState
    occurred_at: datetime
    failure_reason: FailureReason = FailureReason.PROVIDER_REJECTED


@dataclass(frozen=True, kw_only=True)
class DeliveryWatermark(AccountEvent):
    """Every message sent to the customer up to `watermark` was delivered or read."""

    external_user_id: str
    state: DeliveryState
    watermark: datetime


@dataclass(frozen=True, kw_only=True)
class ResourceChanged(AccountEvent):
    """A notification without content. ChannelAdapter.fetch_events resolves it."""

    resource: dict[str, Any]


@dataclass(frozen=True, kw_only=True)
class CustomerIdChanged(AccountEvent):
    customer: Customer


@dataclass(frozen=True, kw_only=True)
class SavedContactChanged(AccountEvent):
    """The owner added the customer to the address book, or removed them from it."""

    customer: Customer
    is_saved: bool


@dataclass(frozen=True, kw_only=True)
class CommentReceived(AccountEvent):
    """A public comment by someone other than the business. Adapters drop the business's own."""

    customer: Customer
    post_id: str
    comment_id: str
    parent_comment_id: str | None = None
    text: str = field(repr=False)
    sent_at: datetime


@dataclass(frozen=True, kw_only=True)
class CommentEdited(AccountEvent):
    """A customer changed the text of their comment."""

    comment_id: str
    text: str = field(repr=False)


@dataclass(frozen=True, kw_only=True)
class CommentDeleted(AccountEvent):
    """A customer's comment, or the business's reply to one, was deleted."""

    comment_id: str


@dataclass(frozen=True, kw_only=True)
class AccessChanged(AccountEvent):
    """Access to the account was lost (`error_reason` is set), granted or restored."""

    error_reason: ChannelErrorReason | None
    # Values to merge into the channel's provider_state.
    provider_state: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class AccountDeletionRequested(AccountEvent):
    """The provider requires that everything obtained through this account is deleted."""


@dataclass(frozen=True, kw_only=True)
class CustomerDeletionRequested(ChannelEvent):
    """The provider requires that this customer's data is deleted from every business."""

    external_user_ids: tuple[str, ...]


@dataclass(frozen=True, kw_only=True)
class AccountLinked(ChannelEvent):
    """The owner finished authorization inside the provider's app, so no browser returns.

    ChannelAdapter.send_confirmation_link gives the account's holder the link back to the app.
    Once the owner confirms there, the channel is `connecting` until AccessChanged grants access.
    """

    state: str = field(repr=False)
    account: ChannelAccount
