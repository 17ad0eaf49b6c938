"""Simulate elapsed time for one business of a running server. The browser tests run this module.

The server keeps its real clock: the business's stored times move into the past instead.
"""

import os
import sys
from datetime import timedelta

import psycopg
from celery import Celery

from shopbell.core.settings import Settings
from shopbell.workers.celery_config import build_celery_config

# Importing dev.settings would load the whole simulator, which takes seconds.
SETTINGS = Settings.model_construct(
    database_url=os.environ["DATABASE_URL"],
    redis_url=os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
)
UPDATE_STATEMENTS = (
    """
    UPDATE conversations SET last_inbound_at = last_inbound_at - %(duration)s
    WHERE business_id = %(business_id)s
    """,
    """
    UPDATE appointments SET start = start - %(duration)s, "end" = "end" - %(duration)s,
        blocked_until = blocked_until - %(duration)s, scheduled_at = scheduled_at - %(duration)s
    WHERE business_id = %(business_id)s
    """,
)
PERIODIC_TASK_NAMES = ("enqueue_due_follow_ups", "enqueue_due_reminders")


def shift_stored_times(business_id, duration):
    with psycopg.connect(SETTINGS.database_url) as connection:
        for statement in UPDATE_STATEMENTS:
            connection.execute(statement, {"business_id": business_id, "duration": duration})


def enqueue_periodic_tasks():
    """Saves the wait for the scheduler's next run, which is up to 30 s away."""
    celery = Celery(config_source=build_celery_config(SETTINGS))
    for name in PERIODIC_TASK_NAMES:
        celery.send_task(name)


if __name__ == "__main__":
    business_id, minutes = sys.argv[1:]
    shift_stored_times(business_id, timedelta(minutes=float(minutes)))
    enqueue_periodic_tasks()
