from datetime import timedelta

from kombu.utils import json

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import OWNER_NAMESPACE, SocketEvent, TaskRequest


class InlineWorker:
    """Replaces the broker: records published events and runs the real tasks on request."""

    def __init__(self, app, clock):
        self.celery = app.extensions["celery"]
        self.clock = clock
        self.queued_tasks = []
        self.socket_events = []

    def publish_event(self, event):
        if isinstance(event, TaskRequest):
            self.queued_tasks.append(event)
        elif isinstance(event, SocketEvent):
            self.socket_events.append(event)

    def run_task(self, name, *arguments):
        self.celery.tasks[name](*json.loads(json.dumps(arguments)))
        db.session.expire_all()

    def run_queued_tasks(self, max_wait=timedelta(seconds=10)):
        """Run every task that is due within `max_wait`, moving the clock to each due time."""
        deadline = get_current_time() + max_wait
        while self.queued_tasks:
            now = get_current_time()
            task = min(self.queued_tasks, key=lambda task: max(task.due_at or now, now))
            if task.due_at and task.due_at > now:
                if task.due_at > deadline:
                    return
                self.clock.shift(task.due_at - now)
            self.queued_tasks.remove(task)
            self.run_task(task.name, *task.arguments)

    def run_periodic_task(self, name, delay=timedelta()):
        """Advance the clock by `delay`, then run the task and the tasks that it enqueues."""
        self.clock.shift(delay)
        self.run_task(name)
        self.run_queued_tasks()

    def get_payloads(self, name, namespace=OWNER_NAMESPACE):
        return [
            event.payload
            for event in self.socket_events
            if event.name == name and event.namespace == namespace
        ]
