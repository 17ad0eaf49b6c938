from typing import Any, Literal

import structlog
from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO
from limits import RateLimitItem

from shopbell.api.support.authentication import get_bearer_token
from shopbell.api.support.rate_limits import limiter
from shopbell.core.settings import Settings

AsyncMode = Literal["threading", "gevent"]

# Clients only listen, so the handshake is the largest message that they send.
MAX_CLIENT_MESSAGE_BYTES = 4096

logger = structlog.get_logger()
socketio = SocketIO()


def configure_socket_server(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    socketio.on_error_default(handle_socket_error)
    socketio.init_app(
        app,
        async_mode=async_mode,
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}socketio",
        # Without the polling transport, a load balancer needs no sticky sessions.
        transports=["websocket"],
        # Sockets authenticate by token and never by cookie, so a foreign origin gains nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )


def handle_socket_error(error: Exception) -> bool:
    """Return False, because any other result accepts a handshake that raised `error`."""
    logger.error("socket_event_failed", exc_info=error)
    return False


def get_handshake_token(auth: Any) -> str:
    """Read the token from the Socket.IO `auth` object, or else from the bearer header."""
    if isinstance(auth, dict) and isinstance(token := auth.get("token"), str):
        return token
    return get_bearer_token()


def limit_handshakes(limit: RateLimitItem, namespace: str, key: str) -> None:
    """Count the handshake directly: Flask-Limiter's decorators apply only to routes."""
    if limiter.enabled and not limiter.limiter.hit(limit, key, f"socket:{namespace}"):
        raise ConnectionRefusedError("rate_limited")


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
