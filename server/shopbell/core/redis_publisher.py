from dataclasses import dataclass
from datetime import datetime, timedelta

from celery import Celery
from flask_socketio import SocketIO

from shopbell.core.events import Event, SocketDisconnect, SocketEvent, TaskRequest

# A task that starts before its row is due does nothing, so allow for timer and clock error.
DUE_TIME_MARGIN = timedelta(milliseconds=5)


@dataclass(frozen=True)
class RedisEventPublisher:
    celery: Celery
    socketio: SocketIO

    def publish_event(self, pending_event: Event) -> None:
        match pending_event:
            case TaskRequest(name, arguments, datetime() as due_at):
                self.celery.tasks[name].apply_async(arguments, eta=due_at + DUE_TIME_MARGIN)
            case TaskRequest(name, arguments):
                self.celery.tasks[name].apply_async(arguments)
            case SocketEvent(name, payload, namespace, room):
                self.socketio.emit(name, payload, namespace=namespace, to=room)
            case SocketDisconnect(socket_id, namespace):
                self.socketio.server.disconnect(socket_id, namespace)
