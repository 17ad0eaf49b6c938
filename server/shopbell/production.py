from flask import Flask

from shopbell.api.support.socket_server import AsyncMode
from shopbell.app import create_app
from shopbell.channels.public_http import PublicHttpClient
from shopbell.core.settings import load_settings
from shopbell.integrations.container import build_integrations


def create_production_app(async_mode: AsyncMode = "threading") -> Flask:
    settings = load_settings()
    return create_app(settings, build_integrations(settings, PublicHttpClient()), async_mode)
