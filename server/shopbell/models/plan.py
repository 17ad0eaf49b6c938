from datetime import date
from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from shopbell.models.base import BusinessRecord


class PlanStatus(StrEnum):
    TRIAL = auto()
    ACTIVE = auto()
    PAST_DUE = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class Plan(BusinessRecord):
    __tablename__ = "plans"
    __table_args__ = (UniqueConstraint("business_id"),)

    name: Mapped[str]
    status: Mapped[PlanStatus]
    # The last day of the plan, in the business's time zone.
    ends_on: Mapped[date | None]
