from datetime import timedelta


def run_follow_ups_after(worker, **duration):
    worker.run_periodic_task("enqueue_due_follow_ups", timedelta(**duration))
