from pathlib import Path

from flask import Flask
from flask_cors import CORS
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from shopbell.api.support.error_handlers import register_error_handlers
from shopbell.api.support.json_provider import SanitizingJsonProvider
from shopbell.api.support.locales import configure_page_translation
from shopbell.api.support.rate_limits import configure_rate_limits
from shopbell.api.support.request_logging import configure_request_logging
from shopbell.api.support.socket_server import AsyncMode, configure_socket_server, socketio
from shopbell.core.connection_pool import FairQueuePool
from shopbell.core.database import build_engine_url, db
from shopbell.core.logging import configure_logging
from shopbell.core.modules import import_submodules
from shopbell.core.redis_publisher import RedisEventPublisher
from shopbell.core.settings import Settings
from shopbell.integrations.container import Integrations
from shopbell.workers.celery_app import create_celery

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# Routes that take webhooks or files raise this for their own request.
MAX_REQUEST_BYTES = 256 * 1024


def create_app(
    settings: Settings, integrations: Integrations, async_mode: AsyncMode = "threading"
) -> Flask:
    configure_logging(settings.log_level)
    app = Flask("shopbell", static_folder=None)
    app.json = SanitizingJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.extensions["settings"] = settings
    app.extensions["integrations"] = integrations

    configure_database(app, settings)
    configure_request_logging(app)
    register_error_handlers(app)
    configure_page_translation(app)
    configure_rate_limits(app, settings)
    register_blueprints(app)
    if settings.cors_origins:
        CORS(app, resources={r"/api/.*": {"origins": settings.cors_origins}}, max_age=3600)
    configure_socket_server(app, settings, async_mode)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    celery = create_celery(app, settings)
    app.extensions["celery"] = celery
    app.extensions["event_publisher"] = RedisEventPublisher(celery, socketio)
    return app


def configure_database(app: Flask, settings: Settings) -> None:
    import_submodules("shopbell.models")
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "poolclass": FairQueuePool,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_pre_ping": True,
        # Keeps message text and credentials out of exception messages, and so out of the logs.
        "hide_parameters": True,
        "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def register_blueprints(app: Flask) -> None:
    """Register the `blueprint` of each module in api/. The import registers socket handlers."""
    for module in import_submodules("shopbell.api"):
        if hasattr(module, "blueprint"):
            app.register_blueprint(module.blueprint)
