from contextlib import suppress

from kombu import Consumer, Queue
from kombu.common import ignore_errors

from dev.ports import find_free_port
from reliability.cluster import define_redis


def test_connection_with_an_unacknowledged_task_closes_after_redis_stops(app, tmp_path):
    port = find_free_port()
    connection = app.extensions["celery"].connection_for_read(f"redis://127.0.0.1:{port}")
    messages = []
    with define_redis(port, tmp_path) as redis:
        redis.wait_until_ready()
        # As in a worker, two channels wait for messages when Redis stops.
        channels = {"tasks": connection.default_channel, "control": connection.channel()}
        for name, channel in channels.items():
            Consumer(channel, [Queue(name)], on_message=messages.append).consume()
        connection.Producer().publish("task", routing_key="tasks")
        connection.drain_events(timeout=30)
        with suppress(TimeoutError):
            connection.drain_events(timeout=0.01)

    # Celery's cleanup before it reconnects. An exception here ends the worker.
    connection.collect()
    ignore_errors(connection, connection.close)

    assert not messages[0].acknowledged
    assert not connection.connected
