import logging
import os
import sys
from typing import Any

from shopbell.core.log_format import JsonFormatter

bind = f"0.0.0.0:{os.environ.get('PORT', '8000')}"
# Flask-SocketIO supports one worker per gunicorn. Scale by running more instances.
workers = 1
worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 10
control_socket_disable = True
# Longer than a proxy's usual 60 s, so that the client closes an idle connection first.
keepalive = 75


def on_starting(server: Any) -> None:
    """Log as JSON. `logconfig_dict` would also turn on the access log, which quotes each URL."""
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    server.log.error_log.handlers = [handler]
