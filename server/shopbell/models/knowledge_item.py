from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord
from shopbell.models.channel import ChannelKind


class KnowledgeSource(StrEnum):
    WEBSITE = auto()
    MANUAL = auto()


class KnowledgeItem(BusinessRecord):
    __tablename__ = "knowledge_items"
    __table_args__ = (Index(None, "business_id", "updated_at", "id"),)

    source: Mapped[KnowledgeSource] = mapped_column(default=KnowledgeSource.MANUAL)
    channel_kind: Mapped[ChannelKind | None]
    title: Mapped[str]
    body: Mapped[str]
    # The crawled page's address.
    url: Mapped[str | None]
    # The order in which the crawl reached the page. The start page is 0.
    crawl_index: Mapped[int | None]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
