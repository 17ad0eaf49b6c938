from typing import Any

from shopbell.core.settings import Settings
from shopbell.workers.schedule import REPLIES_QUEUE, TASK_INTERVALS_SECONDS, TASK_QUEUES

REDIS_TIMEOUT_SECONDS = 2


def build_celery_config(settings: Settings) -> dict[str, Any]:
    return {
        "broker_url": settings.redis_url,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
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
        "task_default_queue": REPLIES_QUEUE,
        "task_routes": {name: {"queue": queue} for name, queue in TASK_QUEUES.items()},
        "task_ignore_result": True,
        "worker_prefetch_multiplier": 1,
        "beat_schedule": {
            # A run that is still queued when the next is due is dropped.
            name: {"task": name, "schedule": seconds, "options": {"expires": seconds}}
            for name, seconds in TASK_INTERVALS_SECONDS.items()
        },
    }
