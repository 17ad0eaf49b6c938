"""Waiting for the server to finish its work after the last fault."""

from datetime import timedelta

from sqlalchemy import ColumnElement, exists, or_, select, update

from benchmarks.stack import wait_until
from shopbell.channels.http import READ_TIMEOUT_SECONDS
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.appointment import Appointment
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageStatus
from shopbell.models.order import Order
from shopbell.models.webhook_event import WebhookEvent
from shopbell.services.google import sync_jobs

DRAIN_TIMEOUT_SECONDS = 240
# A provider call that started this long ago has timed out, or its worker was killed.
MAX_CALL_DURATION = timedelta(seconds=READ_TIMEOUT_SECONDS + 10)
PENDING_CONDITIONS: list[ColumnElement[bool]] = [
    WebhookEvent.processed_at.is_(None),
    Conversation.reply_due_at.is_not(None),
    Message.status == MessageStatus.PENDING,
    Order.confirmation_due_at.is_not(None),
    Order.sync_due_at.is_not(None),
    Appointment.sync_due_at.is_not(None),
]


def drain_pending_work() -> bool:
    """Return whether the server finished within the timeout."""

    def is_drained() -> bool:
        shorten_retry_delays()
        checks = [exists().where(condition) for condition in PENDING_CONDITIONS]
        has_pending_work = db.session.scalar(select(or_(*checks)))
        db.session.commit()
        return not has_pending_work

    try:
        wait_until(is_drained, DRAIN_TIMEOUT_SECONDS)
    except TimeoutError:
        return False
    return True


def shorten_retry_delays() -> None:
    """Skip the rest of an interrupted send's 90 s and of a failed Google write's hour."""
    now = get_current_time()
    db.session.execute(
        update(Message)
        .where(Message.delivery_started_at < now - MAX_CALL_DURATION, Message.delivery_due_at > now)
        .values(delivery_due_at=now)
    )
    db.session.commit()
    latest_retry_at = now - MAX_CALL_DURATION + sync_jobs.RETRY_INTERVAL
    for model in (Order, Appointment):
        db.session.execute(
            update(model)
            .where(model.sync_due_at.between(now, latest_retry_at))
            .values(sync_due_at=now - sync_jobs.GRACE_PERIOD, sync_lease_expires_at=None)
        )
        db.session.commit()
