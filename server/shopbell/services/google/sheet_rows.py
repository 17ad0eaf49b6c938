"""The spreadsheet row of a paid order."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, update

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.integrations.google.sheets import Row
from shopbell.models.business import Business
from shopbell.models.order import Order
from shopbell.services.google.sync_jobs import request_sync
from shopbell.services.orders.texts import format_items

TAB_TITLE = "Orders"
KEY_HEADING = "Order"
STATUS_HEADING = "Status"
# A row takes three reads, and Google allows 60 a minute. Half of them stay free for new orders.
BACKFILL_INTERVAL = timedelta(seconds=6)


def build_row(order: Order) -> Row:
    paid_at = (order.paid_at or order.created_at).astimezone(ZoneInfo(order.business.time_zone))
    return {
        KEY_HEADING: f"#{order.number}",
        "Paid at": f"{paid_at:%Y-%m-%d %H:%M}",
        STATUS_HEADING: order.status.capitalize(),
        "Customer": order.customer_name,
        "Phone": (order.contact.phone if order.contact else None) or "",
        "Channel": order.channel.provider if order.channel else "",
        "Items": format_items(order),
        "Delivery fee": float(order.delivery_fee),
        "Total": float(order.total),
        "Currency": order.currency,
        "Delivery address": order.delivery_address or "",
        "Note": order.note,
    }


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
