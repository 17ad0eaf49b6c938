from decimal import Decimal

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import BusinessRecord


class Service(BusinessRecord):
    __tablename__ = "services"
    __table_args__ = (
        CheckConstraint("price >= 0", name="price"),
        CheckConstraint("duration_min > 0", name="duration_min"),
        Index(None, "business_id", "name", "id"),
    )

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    duration_min: Mapped[int]
    price: Mapped[Decimal]
    currency: Mapped[str]
    prepaid: Mapped[bool] = mapped_column(default=False)
