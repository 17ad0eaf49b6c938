"""Weekly hours. Changing them leaves existing appointments as they are."""

from datetime import time
from itertools import pairwise

from babel.dates import get_day_names
from sqlalchemy import delete

from shopbell.core.database import db
from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.availability import Availability
from shopbell.models.business import Business
from shopbell.schemas.availability import (
    AvailabilityRequest,
    AvailabilityResponse,
    HoursRange,
)
from shopbell.services.records import lock_business, select_owned


def serialize_availability(business: Business) -> AvailabilityResponse:
    rows = db.session.scalars(
        select_owned(Availability, business).order_by(Availability.weekday, Availability.start)
    )
    return AvailabilityResponse(
        business_id=business.id,
        items=[HoursRange.model_validate(row) for row in rows],
        minimum_notice_minutes=business.minimum_notice_minutes,
    )


def replace_availability(business: Business, request: AvailabilityRequest) -> None:
    check_ranges(request.items)
    lock_business(business)
    db.session.execute(delete(Availability).filter_by(business_id=business.id))
    db.session.add_all(
        Availability(business_id=business.id, **dict(item)) for item in request.items
    )
    if request.minimum_notice_minutes is not None:
        business.minimum_notice_minutes = request.minimum_notice_minutes


def check_ranges(ranges: list[HoursRange]) -> None:
    for index, hours in enumerate(ranges):
        if get_closing_time(hours) <= hours.start:
            raise InvalidFieldError(
                f"items.{index}.end",
                OwnerText(
                    "Choose an end after the start. Add hours past midnight to the next day."
                ),
            )
    sorted_ranges = sorted(enumerate(ranges), key=lambda item: (item[1].weekday, item[1].start))
    for (_, previous), (index, hours) in pairwise(sorted_ranges):
        if previous.weekday == hours.weekday and hours.start < get_closing_time(previous):
            raise InvalidFieldError(f"items.{index}.start", describe_overlap(hours.weekday))


def describe_overlap(weekday: int) -> OwnerText:
    return OwnerText(
        "Your hours on {day} overlap.", day=lambda locale: get_day_names(locale=locale)[weekday]
    )


def get_closing_time(hours: HoursRange) -> time:
    return time.max if hours.end == time.min else hours.end
