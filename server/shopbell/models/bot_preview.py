from datetime import datetime
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import BusinessRecord
from shopbell.models.channel import ChannelKind


class BotPreview(BusinessRecord):
    """A chat in which the owner writes as a customer. It is in no inbox or report."""

    __tablename__ = "bot_previews"
    __table_args__ = (Index(None, "business_id", "updated_at"),)

    customer_name: Mapped[str]
    channel_kind: Mapped[ChannelKind]
    language: Mapped[str]
    history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    dialog_state: Mapped[dict[str, Any]]
    # Of the latest reply.
    fallback_reason: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(index=True)
