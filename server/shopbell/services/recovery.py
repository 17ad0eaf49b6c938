"""Requeueing of work whose task was lost. Every task is idempotent, so a duplicate is harmless."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Mapped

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
    replies = select_round_robin(
        Conversation.id, Conversation.business_id, Conversation.reply_due_at
    )
    requeue_rows(
        "generate_reply",
        replies.where(
            Conversation.reply_due_at <= now - GRACE_PERIOD,
            Conversation.lease_expires_at.is_(None) | (Conversation.lease_expires_at <= now),
        ),
    )
    deliveries = select_round_robin(
        Message.conversation_id, Message.business_id, Message.delivery_due_at
    )
    requeue_rows(
        "deliver_messages",
        deliveries.where(
            Message.status == MessageStatus.PENDING, Message.delivery_due_at <= now - GRACE_PERIOD
        ),
    )


def select_round_robin(
    row_id: Mapped[UUID], business_id: Mapped[UUID], due_at: Mapped[datetime | None]
) -> Select[UUID, UUID]:
    """Select each business's oldest row first, so that one backlog cannot fill a batch."""
    rank = func.row_number().over(partition_by=business_id, order_by=due_at)
    return select(row_id, business_id).order_by(rank, due_at)


def requeue_rows(task_name: str, task_arguments: Select[*tuple[UUID, ...]]) -> None:
    """Enqueue one task for each distinct row in a batch of `task_arguments`."""
    for row in dict.fromkeys(db.session.execute(task_arguments.limit(BATCH_SIZE))):
        enqueue_task(task_name, *row)
