from datetime import timedelta


def run_follow_ups_after(worker, **duration):
    worker.clock.shift(timedelta(**duration))
    worker.run_task("enqueue_due_follow_ups")
    worker.run_queued_tasks()
