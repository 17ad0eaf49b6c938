"""A periodic task on every queue, which shows that the scheduler and its workers are running."""

from celery import shared_task

from shopbell.core.clock import get_current_time
from shopbell.core.metrics import store_queue_heartbeat
from shopbell.core.queues import list_queue_names


@shared_task(name="enqueue_heartbeats")
def enqueue_heartbeats() -> None:
    timestamp = get_current_time().timestamp()
    for queue_name in list_queue_names():
        record_heartbeat.apply_async((queue_name, timestamp), queue=queue_name)


@shared_task(name="record_heartbeat")
def record_heartbeat(queue_name: str, timestamp: float) -> None:
    store_queue_heartbeat(queue_name, timestamp)
