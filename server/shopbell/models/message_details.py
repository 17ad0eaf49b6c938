"""Values that a message stores as JSON."""

from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema


class ContextKind(StrEnum):
    QUOTE = auto()
    STORY_REPLY = auto()
    STORY_MENTION = auto()
    SHARED_POST = auto()
    AD = auto()
    LOCATION = auto()
    CONTACT_CARD = auto()
    CART = auto()
    CATALOG = auto()
    STICKER = auto()
    UNSUPPORTED = auto()


class CartItem(Schema):
    # The provider's retailer id, until ingestion matches it to a product.
    name: str
    qty: int
    product_id: UUID | None = None
    unit_price: Decimal | None = None
    currency: str | None = None


class MessageContext(Schema):
    """Content that is neither the message's own text nor a media file."""

    kind: ContextKind
    text: str | None = None
    url: str | None = None
    items: list[CartItem] = Field(default_factory=list)
    # The quoted message.
    message_id: UUID | None = None


class TemplateName(StrEnum):
    ORDER_CONFIRMATION = auto()
    APPOINTMENT_CONFIRMATION = auto()
    APPOINTMENT_REMINDER = auto()


class MessageTemplate(Schema):
    """The approved template that replaces a message's text once the messaging window closes."""

    name: TemplateName
    language: str
    parameters: dict[str, str]


class EngineName(StrEnum):
    MODEL = auto()
    BUILT_IN = auto()


class SourceType(StrEnum):
    KNOWLEDGE = auto()
    PRODUCT = auto()
    ASSET = auto()
    SERVICE = auto()
    AVAILABILITY = auto()
    LISTING = auto()


class ReplySource(Schema):
    type: SourceType
    id: str
    title: str


class ToolCall(Schema):
    name: str
    arguments: dict[str, Any]


class ReplyTrace(Schema):
    """How the bot produced a message."""

    engine: EngineName
    sources: list[ReplySource]
    tool_calls: list[ToolCall]
    # Why the model's draft was not used, when the built-in engine answered in its place.
    fallback_reason: str | None = None
    # From the first message of the customer's burst to the stored reply.
    latency_ms: int
