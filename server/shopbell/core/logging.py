"""Sends the records of structlog, Celery and every other library to stdout as JSON."""

import logging
import sys
from functools import cache
from typing import Any

import structlog
from celery.signals import before_task_publish, setup_logging, task_prerun
from structlog.contextvars import bind_contextvars, clear_contextvars, get_contextvars
from structlog.typing import EventDict

from shopbell.core.log_format import JsonFormatter

application_logger = logging.getLogger("shopbell")


def configure_logging(level: str) -> None:
    logging.getLogger().addHandler(get_stdout_handler())
    logging.captureWarnings(True)
    # Libraries stay at WARNING: their lower levels quote URLs and payloads.
    application_logger.setLevel(level)
    structlog.configure(
        processors=[build_record_arguments],
        logger_factory=lambda *_arguments: application_logger,
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )


@cache
def get_stdout_handler() -> logging.Handler:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    handler.addFilter(attach_context)
    return handler


def attach_context(record: logging.LogRecord) -> bool:
    record.context = get_contextvars()
    return True


def build_record_arguments(_logger: Any, _method_name: str, fields: EventDict) -> EventDict:
    return {
        "msg": fields.pop("event"),
        "exc_info": fields.pop("exc_info", None),
        "extra": {"fields": fields},
    }


@setup_logging.connect
def keep_logging_configuration(**_arguments: Any) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""


@before_task_publish.connect
def forward_request_id(headers: dict[str, Any], **_arguments: Any) -> None:
    if request_id := get_contextvars().get("request_id"):
        headers["request_id"] = request_id


@task_prerun.connect
def bind_task_context(task_id: str, task: Any, **_arguments: Any) -> None:
    clear_contextvars()
    bind_contextvars(task=task.name, task_id=task_id, request_id=task.request.get("request_id"))
