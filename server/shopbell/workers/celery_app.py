"""The Celery application. It registers every module of this package.

A module can define two mappings by task name: PERIODIC_TASKS gives an interval in seconds, and
TASK_QUEUES a queue other than the default.
"""

from collections import ChainMap
from typing import Any

from celery import Celery, Task
from celery.signals import worker_process_init
from flask import Flask

from shopbell.core.database import db
from shopbell.core.modules import import_submodules
from shopbell.core.settings import Settings

# Tasks that mostly wait for the network, on a gevent pool. This is the default queue.
REPLIES_QUEUE = "replies"
# CPU-bound tasks with time limits, on process pools.
MEDIA_QUEUE = "media"
BACKGROUND_QUEUE = "background"

REDIS_TIMEOUT_SECONDS = 2


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    def discard_inherited_connections(**signal_arguments: Any) -> None:
        with app.app_context():
            db.engine.dispose(close=False)

    celery: Celery[Any] = Celery("shopbell", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_keepalive": True,
            # A request fails fast while Redis is down; recovery requeues its task.
            "max_retries": 0,
            # With emulation, a worker that loses Redis while it holds a scheduled task can exit
            # (Kombu 5.7). Recovery requeues lost tasks from PostgreSQL instead.
            "ack_emulation": False,
        },
        task_default_queue=REPLIES_QUEUE,
        task_routes={
            name: {"queue": queue} for name, queue in collect_mapping("TASK_QUEUES").items()
        },
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        beat_schedule=build_schedule(),
    )
    celery.set_default()
    worker_process_init.connect(discard_inherited_connections, weak=False)
    return celery


def build_schedule() -> dict[str, dict[str, Any]]:
    return {
        # A run that is still queued when the next is due is dropped.
        name: {"task": name, "schedule": seconds, "options": {"expires": seconds}}
        for name, seconds in collect_mapping("PERIODIC_TASKS").items()
    }


def collect_mapping(attribute_name: str) -> dict[str, Any]:
    modules = import_submodules("shopbell.workers")
    return dict(ChainMap(*(getattr(module, attribute_name, {}) for module in modules)))
