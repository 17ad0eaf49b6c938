from typing import Any

from shopbell.models.business import Business
from shopbell.services.money import normalize_delivery_fee
from shopbell.services.records import apply_changes
from shopbell.services.reports.snapshots import invalidate_snapshot


def update_settings(business: Business, changes: dict[str, Any]) -> None:
    previous_time_zone = business.time_zone
    apply_changes(business, changes)
    business.delivery_fee = normalize_delivery_fee(business.delivery_fee, business.currency)
    if business.time_zone != previous_time_zone:
        # The rebuild recomputes the chat rollup, which the next report would otherwise wait for.
        invalidate_snapshot(business)
