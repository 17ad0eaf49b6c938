"""One JSON object per log record, without credentials or message text.

gunicorn imports this module before gevent patches the process, so it uses no other package.
"""

import json
import logging
import re
import traceback
from datetime import UTC, datetime
from typing import Any

# The message of any other exception can quote a value, such as a row that violates a constraint.
TYPES_WITH_SAFE_MESSAGES = {
    "builtins.AttributeError",
    "builtins.ConnectionError",
    "builtins.ImportError",
    "builtins.NameError",
    "builtins.TypeError",
    "kombu.exceptions.OperationalError",
    "psycopg.OperationalError",
    "redis.exceptions.ConnectionError",
    "shopbell.channels.errors.ProviderError",
    "sqlalchemy.exc.TimeoutError",
}
# A query string, or gunicorn's quotation of a malformed request.
SENSITIVE_TEXT = re.compile(r"(\?)[\w-]+=\S*|^(Invalid request from ip=\S*: ).*", re.DOTALL)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        # Libraries pass the exception or the URL as arguments, so those are left unformatted.
        message = str(record.msg) if error else record.getMessage()
        entry = {
            "timestamp": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname.lower(),
            "logger": record.name,
            "pid": record.process,
            "event": SENSITIVE_TEXT.sub(r"\1\2[redacted]", message),
            **getattr(record, "context", {}),
            **getattr(record, "fields", {}),
        }
        if error:
            entry["exception"] = [describe_exception(cause) for cause in list_causes(error)]
        return json.dumps(entry, default=str)


def list_causes(error: BaseException | None) -> list[BaseException]:
    """Return `error` and its chain of causes, outermost first."""
    causes: list[BaseException] = []
    while error is not None and error not in causes:
        causes.append(error)
        error = error.__cause__ if error.__suppress_context__ else error.__context__
    return causes


def describe_exception(error: BaseException) -> dict[str, Any]:
    type_names = [f"{base.__module__}.{base.__qualname__}" for base in type(error).__mro__]
    has_safe_message = not TYPES_WITH_SAFE_MESSAGES.isdisjoint(type_names)
    return {
        "type": type_names[0],
        "message": str(error) if has_safe_message else "[redacted]",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
