from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    Text,
    column,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord
from shopbell.models.media_file import MediaFile

MAX_STOCK = 10**9
LOW_STOCK_THRESHOLD = 3


def build_search_key(value: ColumnElement[str]) -> ColumnElement[str]:
    """Remove case and accents. Unlike unaccent(), these functions are allowed in an index."""
    decomposed_value = func.normalize(value, text("NFKD"))
    return func.lower(func.regexp_replace(decomposed_value, r"[\u0300-\u036f]", "", "g"))


class Product(BusinessRecord):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("price >= 0", name="price"),
        CheckConstraint("stock >= 0", name="stock"),
        CheckConstraint("reserved >= 0 AND (unlimited OR reserved <= stock)", name="reserved"),
        Index(None, "business_id", "search_name", "id"),
        Index(None, "business_id", "updated_at"),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(None, "image_id", postgresql_where=text("image_id IS NOT NULL")),
    )

    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed(build_search_key(column("name", Text)), persisted=True)
    )
    description: Mapped[str] = mapped_column(default="")
    # Stored with the number of decimal places that its currency has.
    price: Mapped[Decimal]
    currency: Mapped[str]
    stock: Mapped[int] = mapped_column(default=0)
    # Units in orders that await payment. Also counted while unlimited, which can be turned off.
    reserved: Mapped[int] = mapped_column(server_default="0")
    unlimited: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id", ondelete="SET NULL"))
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    image: Mapped[MediaFile | None] = relationship()

    @property
    def available_quantity(self) -> int | None:
        return None if self.unlimited else self.stock - self.reserved

    @property
    def is_low_stock(self) -> bool:
        return not self.unlimited and self.stock - self.reserved <= LOW_STOCK_THRESHOLD
