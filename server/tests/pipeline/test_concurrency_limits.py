from contextlib import ExitStack
from threading import Event

import pytest
from structlog.contextvars import bound_contextvars, get_contextvars

from shopbell.core.database import db
from shopbell.workers import concurrency_limits
from shopbell.workers.concurrency_limits import ConcurrencyLimit


class RecordedJobs:
    """Jobs with a limit of one per key. The job "first" calls `callback` before it finishes."""

    def __init__(self):
        self.limit = ConcurrencyLimit(self.run_job, max_running_count=1)
        self.finished_ids = []
        self.request_ids = []

    def run_job(self, row_id):
        if row_id == "first":
            self.callback()
        self.finished_ids.append(row_id)
        self.request_ids.append(get_contextvars()["request_id"])

    def submit_job(self, key, row_id):
        with bound_contextvars(request_id=f"{row_id} request"):
            self.limit.submit_job(key, row_id)

    def run_first_job(self, submissions, error=None):
        """Run a job of the key "bakery", during which each (key, row_id) is submitted."""

        def submit_jobs():
            for key, row_id in submissions:
                self.submit_job(key, row_id)
            if error:
                raise error

        self.callback = submit_jobs
        self.submit_job("bakery", "first")


@pytest.fixture
def jobs():
    return RecordedJobs()


def test_excess_jobs_run_in_order_after_the_running_one(jobs):
    jobs.run_first_job([("bakery", "second"), ("bakery", "third")])

    assert jobs.finished_ids == ["first", "second", "third"]


def test_job_of_another_key_does_not_wait(jobs):
    jobs.run_first_job([("salon", "other")])

    assert jobs.finished_ids == ["other", "first"]


def test_job_within_the_limit_does_not_wait(jobs):
    jobs.limit.max_running_count = 2

    jobs.run_first_job([("bakery", "second")])

    assert jobs.finished_ids == ["second", "first"]


def test_busy_connection_pool_lowers_the_limit(jobs, settings):
    jobs.limit.max_running_count = 2

    with ExitStack() as connections:
        for _ in range(settings.database_pool_size // 2 + 1):
            connections.enter_context(db.engine.connect())
        jobs.run_first_job([("bakery", "second")])

    assert jobs.finished_ids == ["first", "second"]


def test_requeued_waiting_job_runs_once(jobs):
    jobs.run_first_job([("bakery", "second"), ("bakery", "second")])

    assert jobs.finished_ids == ["first", "second"]


def test_waiting_job_logs_its_own_request_id(jobs):
    jobs.run_first_job([("bakery", "second")])

    assert jobs.request_ids == ["first request", "second request"]


def test_waiting_jobs_run_after_a_failed_one(jobs):
    jobs.run_first_job([("bakery", "second")], error=ConnectionError())

    assert jobs.finished_ids == ["second"]


def test_interrupted_job_releases_its_slot(jobs):
    with pytest.raises(KeyboardInterrupt):
        jobs.run_first_job([], error=KeyboardInterrupt())

    jobs.submit_job("bakery", "second")

    assert jobs.finished_ids == ["second"]


def test_shutdown_does_not_run_waiting_jobs(jobs, monkeypatch):
    monkeypatch.setattr(concurrency_limits, "shutdown_requested", Event())
    concurrency_limits.record_shutdown_request()

    jobs.run_first_job([("bakery", "second")])

    assert jobs.finished_ids == ["first"]


def test_idle_key_keeps_no_state(jobs):
    jobs.run_first_job([("bakery", "second")])

    assert jobs.limit.groups == {}
