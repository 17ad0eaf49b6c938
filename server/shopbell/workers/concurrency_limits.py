"""Fairness between businesses, which the first-in, first-out task queue does not give."""

from collections import OrderedDict
from collections.abc import Callable, Hashable
from contextlib import closing
from dataclasses import dataclass, field
from threading import Event, Lock
from typing import Any, cast
from uuid import UUID

import structlog
from celery.signals import worker_shutting_down
from sqlalchemy import QueuePool
from structlog.contextvars import bound_contextvars, get_contextvars

from shopbell.core.database import db

LogContext = dict[str, Any]

logger = structlog.get_logger()
shutdown_requested = Event()


@worker_shutting_down.connect
def record_shutdown_request(**signal_arguments: Any) -> None:
    shutdown_requested.set()


@dataclass
class JobGroup:
    running_count: int = 0
    # By row id, because recovery requeues rows that are already waiting.
    waiting_jobs: OrderedDict[UUID, LogContext] = field(default_factory=OrderedDict)


class ConcurrencyLimit:
    """Lets the jobs of one key occupy at most `max_running_count` slots of a worker process.

    While the process is saturated, the limit is `saturated_running_count`. A further job waits in
    memory, without a slot. A failed job is not repeated and a shutdown discards the waiting ones,
    so their rows must be ones that recovery requeues.
    """

    def __init__(
        self, job: Callable[[UUID], None], max_running_count: int, saturated_running_count: int = 1
    ) -> None:
        self.job = job
        self.max_running_count = max_running_count
        self.saturated_running_count = saturated_running_count
        self.groups: dict[Hashable, JobGroup] = {}
        self.lock = Lock()

    def submit_job(self, key: Hashable, row_id: UUID) -> None:
        """Add the job, then run the waiting jobs of `key` for as long as the limit allows."""
        with self.lock:
            group = self.groups.setdefault(key, JobGroup())
            group.waiting_jobs.setdefault(row_id, get_contextvars())
        while next_job := self.start_job(key):
            try:
                self.run_job(*next_job)
            finally:
                self.finish_job(key)

    def run_job(self, row_id: UUID, log_context: LogContext) -> None:
        """`log_context` is that of the task that submitted the job."""
        with bound_contextvars(**log_context):
            try:
                with closing(db.session):
                    self.job(row_id)
            except Exception:
                # Raising would end the task that runs the waiting jobs.
                logger.exception("job_failed", row_id=str(row_id))

    def count_waiting_jobs(self, key: Hashable) -> int:
        return len(self.groups.get(key, JobGroup()).waiting_jobs)

    def start_job(self, key: Hashable) -> tuple[UUID, LogContext] | None:
        """Return the oldest waiting job of `key`, if the limit leaves it a slot."""
        limit = self.saturated_running_count if is_saturated() else self.max_running_count
        with self.lock:
            group = self.groups.get(key)
            if group is None or not group.waiting_jobs or group.running_count >= limit:
                return None
            group.running_count += 1
            return group.waiting_jobs.popitem(last=False)

    def finish_job(self, key: Hashable) -> None:
        with self.lock:
            group = self.groups[key]
            group.running_count -= 1
            if shutdown_requested.is_set():
                group.waiting_jobs.clear()
            if group.running_count == 0 and not group.waiting_jobs:
                del self.groups[key]


def is_saturated() -> bool:
    """No task holds a connection while it waits for a provider, so a busy pool means overload."""
    pool = cast(QueuePool, db.engine.pool)
    return pool.checkedout() > pool.size() / 2
