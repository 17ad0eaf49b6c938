from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from shopbell.api.support.authentication import authenticate_owner, get_current_business
from shopbell.core.redis_client import REDIS_TIMEOUT_SECONDS
from shopbell.core.settings import Settings

# A view takes one @limiter.limit, below @define_operation if its key needs authentication.
# A second limit on the same view uses the context manager form.
limiter = Limiter(get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True)
limit_public_pages = limiter.shared_limit("300 per minute", "public_pages")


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


@limiter.shared_limit("1200 per minute", "owner_requests", key_func=get_business_key)
def count_owner_request() -> None:
    """The decorator counts the call, and raises past the limit."""


def authorize_owner_request() -> None:
    authenticate_owner()
    count_owner_request()
