from datetime import datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord


class Product(BusinessRecord):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("price >= 0", name="price"),
        CheckConstraint("stock >= 0", name="stock"),
        Index(None, "business_id", "name", "id"),
        Index(None, "business_id", "updated_at"),
    )

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    # Stored with the number of decimal places that its currency has.
    price: Mapped[Decimal]
    currency: Mapped[str]
    stock: Mapped[int] = mapped_column(default=0)
    unlimited: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
