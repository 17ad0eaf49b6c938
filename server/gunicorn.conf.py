import logging
import os
import sys
from typing import Any

from gunicorn.glogging import Logger

from shopbell.core.log_format import JsonFormatter


class JsonLogger(Logger):
    """Used in place of `logconfig_dict`, which also turns on the access log with its URLs."""

    def setup(self, cfg: Any) -> None:
        super().setup(cfg)
        handler = logging.StreamHandler(sys.stdout)
        handler.setFormatter(JsonFormatter())
        self.error_log.handlers = [handler]


bind = f"0.0.0.0:{os.environ.get('PORT', '8000')}"
# Flask-SocketIO supports one worker per gunicorn. Scale by running more instances.
workers = 1
worker_class = "gevent"
worker_connections = 10_000
graceful_timeout = 10
control_socket_disable = True
# Longer than a proxy's usual 60 s, so that the client closes an idle connection first.
keepalive = 75
logger_class = JsonLogger
