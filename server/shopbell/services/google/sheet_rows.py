"""The spreadsheet row of a paid order."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from babel import Locale
from sqlalchemy import func, select, update

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.owner_text import OwnerText
from shopbell.integrations.google.sheets import Row
from shopbell.models.business import Business
from shopbell.models.order import Order
from shopbell.services.display_names import ORDER_STATUS_NAMES, PROVIDER_NAMES
from shopbell.services.google.sync_jobs import request_sync
from shopbell.services.orders.texts import format_items

TAB_TITLE = OwnerText("Orders")
KEY_HEADING = OwnerText("Order")
STATUS_HEADING = OwnerText("Status")
# By the attribute of Order.
EDITABLE_HEADINGS = {"delivery_address": OwnerText("Delivery address"), "note": OwnerText("Note")}
# A row takes three reads, and Google allows 60 a minute. Half of them stay free for new orders.
BACKFILL_INTERVAL = timedelta(seconds=6)


def build_row(order: Order, locale: Locale) -> Row:
    paid_at = (order.paid_at or order.created_at).astimezone(ZoneInfo(order.business.time_zone))
    channel = PROVIDER_NAMES[order.channel.provider].render_text(locale) if order.channel else ""
    cells: dict[OwnerText, str | float] = {
        KEY_HEADING: f"#{order.number}",
        OwnerText("Paid at"): f"{paid_at:%Y-%m-%d %H:%M}",
        STATUS_HEADING: ORDER_STATUS_NAMES[order.status].render_text(locale),
        OwnerText("Customer"): order.customer_name,
        OwnerText("Phone"): (order.contact.phone if order.contact else None) or "",
        OwnerText("Channel"): channel,
        OwnerText("Items"): format_items(order),
        OwnerText("Delivery fee"): float(order.delivery_fee),
        OwnerText("Total"): float(order.total),
        OwnerText("Currency"): order.currency,
        EDITABLE_HEADINGS["delivery_address"]: order.delivery_address or "",
        EDITABLE_HEADINGS["note"]: order.note,
    }
    return {heading.render_text(locale): value for heading, value in cells.items()}


def list_updated_headings(order: Order, locale: Locale) -> list[str]:
    """Return the columns to overwrite in an existing row. The others keep what the owner typed."""
    headings = [STATUS_HEADING, *(EDITABLE_HEADINGS[field] for field in order.sheet_stale_fields)]
    return [heading.render_text(locale) for heading in headings]


def request_cell_update(order: Order, field: str) -> None:
    """Call after an edit of `field`, a key of EDITABLE_HEADINGS."""
    order.sheet_stale_fields = sorted({*order.sheet_stale_fields, field})
    request_row_update(order)


def request_row_update(order: Order) -> None:
    """Call after a change of status. An order that was never paid has no row."""
    order.sheet_synced = False
    if order.paid_at is not None and order.business.sheet_id is not None:
        request_sync(order)


def schedule_missing_rows(business: Business, *, is_new_spreadsheet: bool) -> None:
    positions = (
        select(Order.id, (func.row_number().over(order_by=Order.paid_at) - 1).label("position"))
        .where(Order.business_id == business.id, Order.paid_at.is_not(None))
        .where(~Order.sheet_synced | is_new_spreadsheet)
        .subquery()
    )
    delay = positions.c.position * BACKFILL_INTERVAL
    db.session.execute(
        update(Order)
        .where(Order.id == positions.c.id)
        .values(sheet_synced=False, sync_failed_at=None, sync_due_at=get_current_time() + delay)
        .execution_options(synchronize_session=False)
    )
