from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from shopbell.api.support.authentication import get_current_business
from shopbell.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 1

# A view takes one @limiter.limit, below @define_operation if its key needs authentication.
# A second limit on the same view uses the context manager form.
limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)


def get_business_key() -> str:
    return str(get_current_business().id)
