"""The simulated providers' side of the demo business, saved for the simulator to load."""

import json

from dev.settings import DATABASE_URL, SIMULATOR_ADDRESS
from dev.simulator.app import Simulator
from dev.simulator.channel import SimulatedChannel
from dev.simulator.persistence import get_state_path, save_state
from shopbell.channels.events import ChannelEvent
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Provider


class DemoProviders:
    """A simulator that records its webhooks, because the server is not running yet."""

    def __init__(self) -> None:
        self.simulator = Simulator(SIMULATOR_ADDRESS, self.record_webhook)
        self.last_webhook_body = b""

    def record_webhook(self, path: str, body: bytes, headers: dict[str, str]) -> int:
        self.last_webhook_body = body
        return 200

    def get_service(self, provider: Provider) -> SimulatedChannel:
        return self.simulator.services[provider]

    def parse_last_webhook(self, provider: Provider) -> ChannelEvent:
        [event] = get_adapter(provider).parse_webhook(json.loads(self.last_webhook_body))
        return event

    def save_state(self) -> None:
        save_state(self.simulator.state, get_state_path(DATABASE_URL))
