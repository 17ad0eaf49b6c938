"""The processes of docs/deployment.md, with a private Redis and a scratch database."""

import os
import shutil
import signal
import sys
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from functools import partial
from pathlib import Path

from flask import current_app
from kombu.exceptions import OperationalError
from redis import Redis, RedisError

from benchmarks.stack import REPLIES_CONCURRENCY, Stack, create_stack, is_responding
from dev.ports import find_free_port
from reliability.processes import START_TIMEOUT_SECONDS, ManagedProcess

LOG_ROOT = Path(__file__).parent.parent / "var" / "reliability"
API_COUNT = 2
REPLIES_WORKER_COUNT = 2
# Keeps the cluster within a third of PostgreSQL's default connection limit.
DATABASE_POOL_SIZE = 5


class Cluster:
    def __init__(self, stack: Stack, redis: ManagedProcess, api_ports: list[int]) -> None:
        self.stack = stack
        self.redis = redis
        self.log_directory = redis.log_directory
        self.api_urls = [f"http://127.0.0.1:{port}" for port in api_ports]
        self.apis = [self.define_api(f"api{index}", port) for index, port in enumerate(api_ports)]
        self.workers = [
            self.define_worker(
                f"replies{index}", f"-Q replies --pool gevent -c {REPLIES_CONCURRENCY}"
            )
            for index in range(REPLIES_WORKER_COUNT)
        ]
        self.media_worker = self.define_worker("media", "-Q media,background -c 1")
        beat_command = "celery --app shopbell.scheduler beat --scheduler celery.beat:Scheduler"
        self.scheduler = self.define_process("scheduler", beat_command, lambda: True)
        self.processes = [*self.apis, *self.workers, self.media_worker, self.scheduler]

    def define_process(
        self, name: str, command: str, is_ready: Callable[[], object]
    ) -> ManagedProcess:
        arguments = [sys.executable, "-m", *command.split()]
        return ManagedProcess(name, arguments, self.stack.environment, self.log_directory, is_ready)

    def define_api(self, name: str, port: int) -> ManagedProcess:
        address = f"127.0.0.1:{port}"
        command = f"gunicorn shopbell.wsgi:app --bind {address} --timeout {START_TIMEOUT_SECONDS}"
        return self.define_process(
            name, command, partial(is_responding, f"http://{address}/health")
        )

    def define_worker(self, name: str, options: str) -> ManagedProcess:
        command = f"celery --app shopbell.worker --quiet worker -n {name}@localhost {options}"
        return self.define_process(name, command, lambda: fetch_task_count(name) is not None)

    def wait_until_ready(self) -> None:
        for process in self.processes:
            process.wait_until_ready()


def fetch_task_count(worker_name: str) -> int | None:
    """Return how many tasks the worker has accepted, or None if it does not respond."""
    node_name = f"{worker_name}@localhost"
    inspector = current_app.extensions["celery"].control.inspect([node_name], timeout=2)
    try:
        statistics = inspector.stats()
    except (OperationalError, RedisError):
        # A pooled connection fails once after Redis restarts.
        return None
    return sum(statistics[node_name]["total"].values()) if statistics else None


def is_redis_responding(port: int) -> bool:
    try:
        with Redis("127.0.0.1", port, retry=None) as client:
            return client.ping()
    except RedisError:
        return False


def define_redis(port: int, log_directory: Path) -> ManagedProcess:
    arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    arguments += ["--dir", str(log_directory)]
    is_ready = partial(is_redis_responding, port)
    return ManagedProcess("redis", arguments, dict(os.environ), log_directory, is_ready)


@contextmanager
def start_cluster(name: str, **setting_overrides: object) -> Iterator[Cluster]:
    """Each process writes its output to a file in LOG_ROOT / `name`.

    A `model_name` among `setting_overrides` enables the simulated model.
    """
    # The children have their own sessions, so SIGTERM must unwind this context to stop them.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    log_directory = LOG_ROOT / name
    shutil.rmtree(log_directory, ignore_errors=True)
    log_directory.mkdir(parents=True)
    with ExitStack() as resources:
        redis_port = find_free_port()
        redis = resources.enter_context(define_redis(redis_port, log_directory))
        redis.wait_until_ready()
        api_ports = [find_free_port() for _ in range(API_COUNT)]
        stack = resources.enter_context(
            create_stack(
                api_ports[0],
                redis_url=f"redis://127.0.0.1:{redis_port}/0",
                database_pool_size=DATABASE_POOL_SIZE,
                **setting_overrides,
            )
        )
        if "model_name" in setting_overrides:
            stack.environment["MODEL_BASE_URL"] = stack.simulator.services["model"].base_url
        cluster = Cluster(stack, redis, api_ports)
        for process in cluster.processes:
            resources.enter_context(process)
        cluster.wait_until_ready()
        yield cluster
