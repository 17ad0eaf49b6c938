"""Crashes and outages. They reach only the cluster's own processes, Redis and database."""

import time
from collections.abc import Callable
from functools import partial
from random import Random
from threading import Timer

from redis import Redis
from sqlalchemy import make_url

from benchmarks.stack import wait_until
from dev.databases import connect_to_server
from dev.simulator.app import Simulator
from dev.simulator.faults import FaultInjector, RequestFault
from reliability.cluster import Cluster, fetch_task_count
from reliability.faults.shops import PROVIDERS
from reliability.processes import ManagedProcess
from shopbell.channels.http import READ_TIMEOUT_SECONDS
from shopbell.core.settings import get_settings

# Each disruption happens once in this many messages, and at least once in a run.
MESSAGES_PER_ROUND = 500
REDIS_OUTAGE_SECONDS = 3
# Repeated, because one attempt rarely finds a connection inside a transaction.
TERMINATION_COUNT = 5
TERMINATION_INTERVAL_SECONDS = 0.1
GATEWAY_FAULTS = (
    RequestFault.STATUS_429,
    RequestFault.STATUS_500,
    RequestFault.TIMEOUT_BEFORE_PROCESSING,
    RequestFault.TIMEOUT_AFTER_PROCESSING,
)


class Disruptor:
    def __init__(self, cluster: Cluster) -> None:
        self.cluster = cluster
        self.redis_timer: Timer | None = None
        self.actions: dict[str, Callable[[], None]] = {
            f"kill {process.name}": partial(self.restart_process, process)
            for process in [*cluster.apis, *cluster.workers, cluster.scheduler]
        } | {
            "terminate database connections": self.terminate_connections,
            "flush Redis": self.flush_redis,
            "restart Redis": self.restart_redis,
        }

    def build_schedule(self, message_count: int, random: Random) -> dict[int, str]:
        """Return the action's name by the index of the message that it follows."""
        names = list(self.actions) * max(1, message_count // MESSAGES_PER_ROUND)
        random.shuffle(names)
        interval = message_count / (len(names) + 1)
        return {int(interval * number): name for number, name in enumerate(names, start=1)}

    def restart_process(self, process: ManagedProcess) -> None:
        if process in self.cluster.workers:
            # A restart would hide that an earlier disruption stopped this worker's consumer.
            self.wait_until_consuming(process)
        process.kill_process()
        process.start_process()

    def flush_redis(self) -> None:
        self.wait_for_redis()
        with Redis.from_url(get_settings().redis_url) as client:
            client.flushdb()

    def restart_redis(self) -> None:
        """Traffic continues during the outage, and Redis starts again with no data."""
        self.wait_for_redis()
        self.cluster.redis.kill_process()
        self.redis_timer = Timer(REDIS_OUTAGE_SECONDS, self.cluster.redis.start_process)
        self.redis_timer.start()

    def terminate_connections(self) -> None:
        database_url = get_settings().database_url
        with connect_to_server(database_url) as connection:
            for _ in range(TERMINATION_COUNT):
                connection.execute(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                    " WHERE datname = %s AND usename = current_user",
                    [make_url(database_url).database],
                )
                time.sleep(TERMINATION_INTERVAL_SECONDS)

    def wait_for_redis(self) -> None:
        if self.redis_timer is not None:
            self.redis_timer.join()
        self.cluster.redis.wait_until_ready()

    def wait_until_consuming(self, worker: ManagedProcess) -> None:
        """A worker can answer control commands while it no longer takes tasks."""
        self.wait_for_redis()
        task_counts: set[int | None] = set()

        def has_task_count_changed() -> bool:
            task_counts.add(fetch_task_count(worker.name))
            return len(task_counts - {None}) > 1

        try:
            worker.wait_until_ready()
            wait_until(has_task_count_changed)
        except TimeoutError as error:
            raise TimeoutError(f"{worker.name} takes no tasks; see {worker.log_path}") from error


def install_fault_injectors(simulator: Simulator, seed: int) -> dict[str, FaultInjector]:
    model_timeout_seconds = get_settings().model_deadline_seconds
    plans = {
        "channels": (PROVIDERS, RequestFault, 50, READ_TIMEOUT_SECONDS),
        "model": (["model"], GATEWAY_FAULTS, 20, model_timeout_seconds),
        "Google": (["google_workspace"], GATEWAY_FAULTS, 20, READ_TIMEOUT_SECONDS),
    }
    injectors = {}
    for title, (service_names, faults, cycle_length, timeout_seconds) in plans.items():
        injectors[title] = simulator.app.wsgi_app = FaultInjector(
            simulator.app.wsgi_app,
            {name: simulator.services[name] for name in service_names},
            faults=faults,
            cycle_length=cycle_length,
            stall_seconds=timeout_seconds + 2,
            seed=seed,
        )
    return injectors
