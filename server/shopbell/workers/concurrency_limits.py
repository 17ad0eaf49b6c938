"""Fairness between businesses, which the first-in, first-out task queue does not give."""

from collections import OrderedDict
from collections.abc import Callable, Hashable
from dataclasses import dataclass, field
from threading import Event, Lock
from typing import Any, cast
from uuid import UUID

from celery.signals import worker_shutting_down
from sqlalchemy import QueuePool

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

    While the process is saturated, the limit is `saturated_running_count`. A further job waits in
    memory, without a slot. Waiting jobs can be lost to an error or a shutdown, so their rows must
    be ones that recovery requeues.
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
            self.groups.setdefault(key, JobGroup()).waiting_ids[row_id] = None
        while next_id := self.start_job(key):
            try:
                self.job(next_id)
                db.session.close()
            except BaseException:
                self.finish_job(key, discards_waiting_jobs=True)
                raise
            self.finish_job(key, discards_waiting_jobs=shutdown_requested.is_set())

    def count_waiting_jobs(self, key: Hashable) -> int:
        return len(self.groups.get(key, JobGroup()).waiting_ids)

    def start_job(self, key: Hashable) -> UUID | None:
        """Return the oldest waiting row of `key`, if the limit leaves it a slot."""
        limit = self.saturated_running_count if is_saturated() else self.max_running_count
        with self.lock:
            group = self.groups.get(key)
            if group is None or not group.waiting_ids or group.running_count >= limit:
                return None
            group.running_count += 1
            return group.waiting_ids.popitem(last=False)[0]

    def finish_job(self, key: Hashable, discards_waiting_jobs: bool) -> None:
        with self.lock:
            group = self.groups[key]
            group.running_count -= 1
            if discards_waiting_jobs:
                group.waiting_ids.clear()
            if group.running_count == 0 and not group.waiting_ids:
                del self.groups[key]


def is_saturated() -> bool:
    """No task holds a connection while it waits for a provider, so a busy pool means overload."""
    pool = cast(QueuePool, db.engine.pool)
    return pool.checkedout() > pool.size() / 2
