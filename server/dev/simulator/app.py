"""The provider simulator. Each module in services/ lists its classes in SERVICE_CLASSES."""

from flask import Blueprint, Flask

from dev.simulator.console import Console
from dev.simulator.service import SimulatedService, SimulatorAddress, WebhookSender
from dev.simulator.state import SimulatorState
from shopbell.core.modules import import_submodules


def list_service_classes() -> list[type[SimulatedService]]:
    modules = import_submodules("dev.simulator.services")
    return [service_class for module in modules for service_class in module.SERVICE_CLASSES]


class Simulator:
    def __init__(
        self, address: SimulatorAddress, send_webhook: WebhookSender, server_url: str = ""
    ) -> None:
        self.address = address
        self.state = SimulatorState()
        self.app = Flask("dev.simulator")
        self.services = {
            service_class.name: service_class(
                self.state, address.append_path(service_class.name), send_webhook
            )
            for service_class in list_service_classes()
        }
        for name, service in self.services.items():
            blueprint = Blueprint(name, __name__, url_prefix=f"/{name}")
            service.add_routes(blueprint)
            self.app.register_blueprint(blueprint)
        console = Console(self.state, self.services, server_url)
        self.app.register_blueprint(console.create_blueprint())

    def reset_state(self) -> None:
        for collection in vars(self.state).values():
            collection.clear()
        for service in self.services.values():
            service.reset_state()
