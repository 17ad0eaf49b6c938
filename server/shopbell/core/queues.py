from flask import current_app


def list_queue_names() -> list[str]:
    """Return every Celery queue that a task is routed to."""
    celery = current_app.extensions["celery"]
    names = {
        celery.conf.task_default_queue,
        *(route["queue"] for route in celery.conf.task_routes.values()),
        *(getattr(task, "queue", None) for task in celery.tasks.values()),
    }
    return sorted(filter(None, names))


def count_queued_tasks() -> dict[str, int]:
    with current_app.extensions["celery"].connection_for_read() as connection:
        return {
            name: connection.default_channel.queue_declare(name).message_count
            for name in list_queue_names()
        }
