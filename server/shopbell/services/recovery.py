"""Requeueing of work whose task was lost. Every task is idempotent, so a duplicate is harmless."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import Mapped, aliased

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import enqueue_task
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageStatus
from shopbell.services.connections.webhook_events import requeue_unprocessed_events

# How long due work may wait for its own task.
GRACE_PERIOD = timedelta(seconds=2)
BATCH_SIZE = 500
# Most of a flooded business's overdue rows are not lost, but waiting in a worker.
MAX_ROWS_PER_BUSINESS = 50


def requeue_overdue_work() -> None:
    requeue_unprocessed_events(BATCH_SIZE)
    lease_expires_at = Conversation.lease_expires_at
    unleased_conversations = select(Conversation.id, Conversation.business_id).where(
        lease_expires_at.is_(None) | (lease_expires_at <= get_current_time())
    )
    requeue_overdue_rows("generate_reply", unleased_conversations, Conversation.reply_due_at)
    requeue_overdue_rows("deliver_messages", select_next_deliveries(), Message.delivery_due_at)


def select_next_deliveries() -> Select[UUID, UUID]:
    """Select each conversation's oldest pending message, for which its other ones wait."""
    earlier_message = aliased(Message)
    is_waiting = exists().where(
        earlier_message.conversation_id == Message.conversation_id,
        earlier_message.status == MessageStatus.PENDING,
        earlier_message.sequence < Message.sequence,
    )
    return select(Message.conversation_id, Message.business_id).where(
        Message.status == MessageStatus.PENDING, ~is_waiting
    )


def requeue_overdue_rows(
    task_name: str, task_arguments: Select[UUID, UUID], due_at: Mapped[datetime | None]
) -> None:
    """Requeue the oldest rows of each business. `task_arguments` selects an id and business_id."""
    business_id = task_arguments.selected_columns.business_id
    rank = func.row_number().over(partition_by=business_id, order_by=due_at)
    overdue_rows = task_arguments.where(due_at <= get_current_time() - GRACE_PERIOD)
    *arguments, row_rank = overdue_rows.add_columns(rank).subquery().columns
    statement = select(*arguments).where(row_rank <= MAX_ROWS_PER_BUSINESS).order_by(row_rank)
    requeue_rows(task_name, statement)


def requeue_rows(task_name: str, task_arguments: Select[*tuple[UUID, ...]]) -> None:
    """Enqueue one task for each distinct row in a batch of `task_arguments`."""
    for row in dict.fromkeys(db.session.execute(task_arguments.limit(BATCH_SIZE))):
        enqueue_task(task_name, *row)
