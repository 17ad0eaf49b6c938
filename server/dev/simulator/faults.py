"""WSGI middleware that makes a seeded share of the requests to simulated services fail."""

import time
from collections import Counter
from collections.abc import Iterable, Mapping
from enum import StrEnum, auto
from random import Random
from threading import Lock
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug import Response

from dev.simulator.channel import SendFault
from dev.simulator.service import SimulatedService


class RequestFault(StrEnum):
    # Responses of a gateway, without the provider's error body.
    STATUS_429 = auto()
    STATUS_500 = auto()
    # A channel's next send fails in that provider's own error format.
    PROVIDER_RATE_LIMIT = auto()
    PROVIDER_ERROR = auto()
    # The caller cannot tell these two apart.
    TIMEOUT_BEFORE_PROCESSING = auto()
    TIMEOUT_AFTER_PROCESSING = auto()


class FaultInjector:
    """Injects each of `faults` once in every `cycle_length` requests to `services`."""

    def __init__(
        self,
        app: WSGIApplication,
        services: Mapping[str, SimulatedService],
        *,
        faults: Iterable[RequestFault],
        cycle_length: int,
        stall_seconds: float,
        seed: int,
    ) -> None:
        self.app = app
        self.services = services
        self.cycle: list[RequestFault | None] = [*faults]
        self.cycle += [None] * (cycle_length - len(self.cycle))
        self.stall_seconds = stall_seconds
        self.random = Random(seed)
        self.is_enabled = True
        self.fault_counts: Counter[RequestFault] = Counter()
        self.remaining_faults: list[RequestFault | None] = []
        self.lock = Lock()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        service = self.services.get(environ["PATH_INFO"].split("/")[1])
        handler = self.app
        match self.pop_fault() if service and self.is_enabled else None:
            case RequestFault.STATUS_429:
                handler = Response("Too Many Requests", 429, {"Retry-After": "1"})
            case RequestFault.STATUS_500:
                handler = Response("Internal Server Error", 500)
            case RequestFault.PROVIDER_RATE_LIMIT:
                service.send_faults.append(SendFault.RATE_LIMIT)
            case RequestFault.PROVIDER_ERROR:
                service.send_faults.append(SendFault.TEMPORARY_ERROR)
            case RequestFault.TIMEOUT_BEFORE_PROCESSING:
                handler = self.stall_response()
            case RequestFault.TIMEOUT_AFTER_PROCESSING:
                Response.from_app(self.app, environ, buffered=True)
                handler = self.stall_response()
        return handler(environ, start_response)

    def pop_fault(self) -> RequestFault | None:
        with self.lock:
            if not self.remaining_faults:
                self.remaining_faults = self.random.sample(self.cycle, len(self.cycle))
            if fault := self.remaining_faults.pop():
                self.fault_counts[fault] += 1
            return fault

    def stall_response(self) -> Response:
        time.sleep(self.stall_seconds)
        return Response("Gateway Timeout", 504)
