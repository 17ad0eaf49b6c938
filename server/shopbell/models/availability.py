from datetime import datetime, time

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shopbell.models.base import BusinessRecord


class Availability(BusinessRecord):
    """One range of weekly hours, in the business's local time."""

    __tablename__ = "availability"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
        CheckConstraint("buffer_min >= 0", name="buffer_min"),
        UniqueConstraint("business_id", "weekday", "start"),
    )

    # 0 is Monday.
    weekday: Mapped[int]
    start: Mapped[time]
    # 00:00 is the end of the day.
    end: Mapped[time]
    buffer_min: Mapped[int] = mapped_column(default=0)


class TimeOff(BusinessRecord):
    __tablename__ = "time_off"
    __table_args__ = (
        CheckConstraint('start < "end"', name="period"),
        Index(None, "business_id", "end"),
    )

    start: Mapped[datetime]
    end: Mapped[datetime]
    note: Mapped[str] = mapped_column(default="")


class BusyPeriod(BusinessRecord):
    """The time of an event in the owner's calendar that is not one of the appointments."""

    __tablename__ = "busy_periods"
    __table_args__ = (Index(None, "business_id", "start"),)

    start: Mapped[datetime]
    end: Mapped[datetime]
