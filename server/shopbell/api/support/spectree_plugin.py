"""Extensions of spectree for validation errors, a DELETE with a body and file downloads."""

from typing import Any

import flask
from pydantic import ValidationError
from spectree import Response
from spectree.plugins.flask_plugin import FlaskPlugin

from shopbell.api.support.validation import convert_validation_error


class ApiPlugin(FlaskPlugin):
    def request_validation(self, request: Any, query: Any, json: Any, *models: Any) -> None:
        try:
            super().request_validation(request, query, json, *models)  # type: ignore[no-untyped-call]
            if json and request.method == "DELETE":
                body = json.model_validate(request.get_json())
                request.context = request.context._replace(json=body)
        except ValidationError as error:
            # spectree would serialize the input as JSON, which fails for an uploaded file.
            raise convert_validation_error(error) from None

    def validate_response(self, resp: Any, *arguments: Any, **options: Any) -> Any:
        """Pass a file through, which the base class would read into memory."""
        body, _status = resp
        if isinstance(body, flask.Response):
            return body, None
        return super().validate_response(resp, *arguments, **options)


class FileResponseSpec(Response):
    def generate_spec(self, *arguments: Any, **options: Any) -> dict[str, Any]:
        content = {"application/*": {"schema": {"type": "string", "format": "binary"}}}
        success = {"200": {"description": "OK", "content": content}}
        return success | super().generate_spec(*arguments, **options)
