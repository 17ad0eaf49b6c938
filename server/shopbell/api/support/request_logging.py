"""The id and the log entry of each request."""

from time import perf_counter
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

REQUEST_ID_HEADER = "X-Request-ID"
# Machines call these constantly, so only their failures are logged.
HIGH_VOLUME_BLUEPRINTS = {"connector_webhooks", "health", "metrics", "webhooks"}

logger = structlog.get_logger()


def configure_request_logging(app: Flask) -> None:
    app.before_request(assign_request_id)
    app.after_request(log_response)


def assign_request_id() -> None:
    g.request_id = str(uuid4())
    g.request_start_time = perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    if response.status_code >= 400 or request.blueprint not in HIGH_VOLUME_BLUEPRINTS:
        logger.info(
            "request_finished",
            method=request.method,
            # The URL itself can hold a signature, an authorization code or a search text.
            route=request.url_rule.rule if request.url_rule else None,
            status=response.status_code,
            duration_ms=round((perf_counter() - g.request_start_time) * 1000, 1),
        )
    return response
