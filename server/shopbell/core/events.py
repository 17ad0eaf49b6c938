"""Tasks and socket events that are published only after the current transaction commits."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

import structlog
from flask import current_app
from kombu.exceptions import OperationalError
from pydantic import BaseModel
from redis import RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from shopbell.core.database import db

OWNER_NAMESPACE = "/"
VISITOR_NAMESPACE = "/widget"
PENDING_EVENTS_KEY = "pending_events"

logger = structlog.get_logger()


@dataclass(frozen=True)
class TaskRequest:
    name: str
    arguments: tuple[Any, ...]
    due_at: datetime | None = None


@dataclass(frozen=True)
class SocketEvent:
    name: str
    payload: dict[str, Any]
    namespace: str
    room: str


@dataclass(frozen=True)
class SocketDisconnect:
    socket_id: str
    namespace: str = OWNER_NAMESPACE


Event = TaskRequest | SocketEvent | SocketDisconnect


class EventPublisher(Protocol):
    def publish_event(self, pending_event: Event) -> None: ...


def enqueue_task(name: str, *arguments: Any, due_at: datetime | None = None) -> None:
    add_pending_event(TaskRequest(name, arguments, due_at))


def emit_to_owner(business_id: UUID, name: str, payload: BaseModel) -> None:
    add_pending_event(
        SocketEvent(name, payload.model_dump(mode="json"), OWNER_NAMESPACE, str(business_id))
    )


def emit_to_visitor(visitor_id: str, name: str, payload: BaseModel) -> None:
    add_pending_event(
        SocketEvent(name, payload.model_dump(mode="json"), VISITOR_NAMESPACE, visitor_id)
    )


def add_pending_event(pending_event: Event) -> None:
    db.session.info.setdefault(PENDING_EVENTS_KEY, []).append(pending_event)


@event.listens_for(db.session, "after_commit")
def publish_pending_events(session: Session) -> None:
    # SQLAlchemy also reports the release of a savepoint as a commit.
    if session.in_nested_transaction():
        return
    publisher: EventPublisher = current_app.extensions["event_publisher"]
    try:
        for pending_event in session.info.pop(PENDING_EVENTS_KEY, []):
            publisher.publish_event(pending_event)
    except (OperationalError, RedisError):
        # The rows are committed: recovery requeues their tasks, and clients refetch.
        logger.exception("event_publish_failed")


@event.listens_for(db.session, "after_transaction_end")
def discard_pending_events(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_EVENTS_KEY, None)
