from typing import Any

from flask.json.provider import DefaultJSONProvider

from shopbell.core.text import sanitize_json


class SanitizingJsonProvider(DefaultJSONProvider):
    """Decodes request bodies so that every string in them can be stored."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return sanitize_json(super().loads(s, **kwargs))
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit") from error
