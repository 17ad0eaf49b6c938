import os
import re
from typing import Any

from dev.simulator.app import list_service_classes
from dev.simulator.service import SimulatorAddress
from shopbell.core.settings import Settings

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///shopbell_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
API_PORT = int(os.environ.get("PORT", "8000"))
SIMULATOR_PORT = int(os.environ.get("SIMULATOR_PORT", "8001"))
SMTP_PORT = int(os.environ.get("SMTP_PORT", "1025"))
# The name under which a phone or a browser reaches this computer.
DEV_HOST = os.environ.get("DEV_HOST", "localhost")

SIMULATOR_ADDRESS = SimulatorAddress(
    api_url=f"http://127.0.0.1:{SIMULATOR_PORT}", browser_url=f"http://{DEV_HOST}:{SIMULATOR_PORT}"
)


def build_default_settings(simulator_address: SimulatorAddress) -> dict[str, Any]:
    """Return settings that point every provider at the simulator."""
    values = {
        "database_url": DATABASE_URL,
        "redis_url": REDIS_URL,
        "secret_key": "development-only-secret-key-0123456789",
        "public_url": f"http://{DEV_HOST}:{API_PORT}",
        "cors_origins": ["*"],
        # The installed app, Expo Go and the browser preview.
        "return_url_patterns": [
            r"shopbell://[\w/-]*",
            r"exps?://[\w.:/-]+",
            rf"http://(localhost|127\.0\.0\.1|{re.escape(DEV_HOST)}):\d+(/[\w./-]*)?",
        ],
        "smtp_host": "127.0.0.1",
        "smtp_port": SMTP_PORT,
        "smtp_starttls": False,
        "mail_sender": "Shopbell <no-reply@shopbell.example.com>",
    }
    for service_class in list_service_classes():
        values |= service_class.build_settings(simulator_address.append_path(service_class.name))
    return values


def load_dev_settings() -> Settings:
    """The environment overrides every default."""
    defaults = build_default_settings(SIMULATOR_ADDRESS) | {"log_level": "WARNING"}
    return Settings(
        **{name: value for name, value in defaults.items() if name.upper() not in os.environ}
    )
