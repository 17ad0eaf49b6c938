from abc import ABC, abstractmethod
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from flask import Blueprint

from dev.simulator.state import SimulatorState

# Posts (path, body, headers) to the server and returns the response's status code.
WebhookSender = Callable[[str, bytes, dict[str, str]], int]


@dataclass(frozen=True)
class SimulatorAddress:
    # For the server's calls.
    api_url: str
    # For pages that a phone or a browser opens.
    browser_url: str

    def append_path(self, name: str) -> "SimulatorAddress":
        return SimulatorAddress(f"{self.api_url}/{name}", f"{self.browser_url}/{name}")


@dataclass(frozen=True)
class ConsoleTable:
    title: str
    columns: list[str]
    rows: list[list[str]]


class SimulatedService(ABC):
    """One provider's HTTP API, served under /<name>."""

    name: str

    def __init__(
        self, state: SimulatorState, address: SimulatorAddress, send_webhook: WebhookSender
    ) -> None:
        self.state = state
        self.address = address
        self.send_webhook = send_webhook
        self.reset_state()

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        """Return the server settings that point at this service."""
        return {}

    @abstractmethod
    def add_routes(self, blueprint: Blueprint) -> None: ...

    def reset_state(self) -> None:
        """Initialize whatever this service keeps outside SimulatorState."""
        return

    def list_tables(self) -> list[ConsoleTable]:
        """Return what the console shows for this service, one panel for each table."""
        return []
