from shopbell.workers.schedule import TASK_INTERVALS_SECONDS, TASK_QUEUES


def test_every_scheduled_or_routed_task_exists(worker):
    task_names = TASK_INTERVALS_SECONDS.keys() | TASK_QUEUES.keys()

    assert task_names - worker.celery.tasks.keys() == set()
