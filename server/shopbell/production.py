from flask import Flask
from pydantic import ValidationError

from shopbell.api.support.socket_server import AsyncMode
from shopbell.app import create_app
from shopbell.channels.public_http import PublicHttpClient
from shopbell.core.settings import Settings
from shopbell.integrations.container import build_integrations


def create_production_app(async_mode: AsyncMode = "threading") -> Flask:
    """Build the app from the environment, or exit naming each missing or invalid variable."""
    try:
        settings = Settings()
    except ValidationError as error:
        problems = [
            # An error that spans several settings has no location.
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
        raise SystemExit("Invalid environment. " + "; ".join(problems)) from None
    return create_app(settings, build_integrations(settings, PublicHttpClient()), async_mode)
