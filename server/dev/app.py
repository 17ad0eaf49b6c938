import requests
from flask import Flask
from requests.adapters import HTTPAdapter

from dev.settings import SIMULATOR_ADDRESS, load_dev_settings
from dev.simulator.service import SimulatorAddress
from shopbell.api.support.socket_server import AsyncMode
from shopbell.app import create_app
from shopbell.channels.public_http import PublicHttpClient
from shopbell.integrations.container import build_integrations


class SimulatorHttpClient(PublicHttpClient):
    """Treats the simulator as a public host. Every other private address stays refused."""

    def __init__(self, simulator_address: SimulatorAddress) -> None:
        self.simulator_address = simulator_address

    def create_session(self) -> requests.Session:
        session = super().create_session()
        session.mount(f"{self.simulator_address.api_url}/", HTTPAdapter())
        session.mount(f"{self.simulator_address.browser_url}/", HTTPAdapter())
        return session


def create_dev_app(async_mode: AsyncMode = "threading") -> Flask:
    settings = load_dev_settings()
    integrations = build_integrations(settings, SimulatorHttpClient(SIMULATOR_ADDRESS))
    return create_app(settings, integrations, async_mode)
