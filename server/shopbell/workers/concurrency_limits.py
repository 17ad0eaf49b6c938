"""Fairness between businesses, which the first-in, first-out task queue does not give."""

from collections import OrderedDict
from collections.abc import Callable, Hashable
from dataclasses import dataclass, field
from threading import Event, Lock
from typing import Any
from uuid import UUID

from celery.signals import worker_shutting_down

from shopbell.core.database import db

shutdown_requested = Event()


@worker_shutting_down.connect
def record_shutdown_request(**signal_arguments: Any) -> None:
    shutdown_requested.set()


@dataclass
class JobGroup:
    running_count: int = 0
    # An ordered set, because recovery requeues rows that are already waiting.
    waiting_ids: OrderedDict[UUID, None] = field(default_factory=OrderedDict)


class ConcurrencyLimit:
    """Lets the jobs of one key occupy at most `max_running_count` slots of a worker process.

    A further job waits in memory, without a slot, and runs after one of those. Waiting jobs can be
    lost to an error or a shutdown, so their rows must be ones that recovery requeues.
    """

    def __init__(self, job: Callable[[UUID], None], max_running_count: int) -> None:
        self.job = job
        self.max_running_count = max_running_count
        self.groups: dict[Hashable, JobGroup] = {}
        self.lock = Lock()

    def submit_job(self, key: Hashable, row_id: UUID) -> None:
        next_id = row_id if self.acquire_slot(key, row_id) else None
        while next_id is not None:
            try:
                self.job(next_id)
                db.session.close()
            except BaseException:
                self.finish_job(key, can_continue=False)
                raise
            next_id = self.finish_job(key, can_continue=not shutdown_requested.is_set())

    def acquire_slot(self, key: Hashable, row_id: UUID) -> bool:
        """Take a slot of `key` if one is free. Otherwise `row_id` waits."""
        with self.lock:
            group = self.groups.setdefault(key, JobGroup())
            if group.running_count >= self.max_running_count:
                group.waiting_ids[row_id] = None
                return False
            group.running_count += 1
            return True

    def finish_job(self, key: Hashable, can_continue: bool) -> UUID | None:
        """Return the oldest waiting row, which inherits the slot, or else release the slot."""
        with self.lock:
            group = self.groups[key]
            if can_continue and group.waiting_ids:
                return group.waiting_ids.popitem(last=False)[0]
            group.running_count -= 1
            if group.running_count == 0:
                del self.groups[key]
            return None
