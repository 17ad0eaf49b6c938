"""Requeueing of work whose task was lost. Every task is idempotent, so a duplicate is harmless."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageStatus
from shopbell.services.connections.webhook_events import requeue_unprocessed_events

# How long due work may wait for its own task.
GRACE_PERIOD = timedelta(seconds=2)
BATCH_SIZE = 500


def requeue_overdue_work() -> None:
    now = get_current_time()
    requeue_unprocessed_events(BATCH_SIZE)
    requeue_rows(
        "generate_reply",
        select(Conversation.id)
        .where(
            Conversation.reply_due_at <= now - GRACE_PERIOD,
            Conversation.lease_expires_at.is_(None) | (Conversation.lease_expires_at <= now),
        )
        .order_by(Conversation.reply_due_at),
    )
    requeue_rows(
        "deliver_messages",
        select(Message.conversation_id)
        .where(
            Message.status == MessageStatus.PENDING, Message.delivery_due_at <= now - GRACE_PERIOD
        )
        .distinct(),
    )


def requeue_rows(task_name: str, row_ids: Select[UUID]) -> None:
    for row_id in db.session.scalars(row_ids.limit(BATCH_SIZE)):
        enqueue_task(task_name, row_id)
