"""The decorator that authenticates, validates and documents an API route."""

from collections.abc import Callable, Sequence
from copy import deepcopy
from functools import wraps
from typing import Any, get_type_hints

import flask
from flask import request
from pydantic.alias_generators import to_camel
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from shopbell.api.support.rate_limits import authorize_owner_request
from shopbell.api.support.spectree_plugin import ApiPlugin, FileResponseSpec
from shopbell.schemas.common import ErrorResponse

View = Callable[..., Any]

api_spec = SpecTree(
    backend=ApiPlugin,
    title="Shopbell API",
    version="1",
    mode="strict",
    annotations=True,
    page_templates={},
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[
        SecurityScheme(
            name="bearerToken", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
)


def define_operation(
    *,
    tags: Sequence[str],
    status: int = 200,
    authenticate: Callable[[], None] | None = authorize_owner_request,
) -> Callable[[View], View]:
    """Turn a view into an OpenAPI operation named after it.

    The annotations of its `json`, `query` and `form` parameters and of its return value are the
    schemas. A view that returns None responds with 204. In the app, a mutation refetches the
    queries that share one of its `tags`. `authenticate=None` makes the operation public.
    """

    def decorate_view(view: View) -> View:
        annotations = get_type_hints(view)
        has_body = annotations["return"] is not type(None)

        @wraps(view)
        def call_view(**arguments: Any) -> Any:
            result = view(**arguments)
            return (result, status) if has_body else ("", 204)

        validate_and_call = api_spec.validate(
            resp=build_response_spec(annotations["return"], status),
            tags=tags,
            security={"bearerToken": []} if authenticate else None,
            operation_id=to_camel(view.__name__),
        )(call_view)

        @wraps(validate_and_call)
        def handle_request(**path_parameters: Any) -> Any:
            if authenticate is not None:
                authenticate()
            check_body_format(annotations)
            return validate_and_call(**path_parameters)

        return handle_request

    return decorate_view


def build_response_spec(return_type: Any, status: int) -> Response:
    """A view that returns flask.Response responds with a file."""
    if return_type is flask.Response:
        return FileResponseSpec()
    if return_type is type(None):
        return Response(HTTP_204=None)
    return Response(**{f"HTTP_{status}": return_type})


def check_body_format(annotations: dict[str, Any]) -> None:
    """Raise 415 or 400 for a body that spectree would silently treat as absent."""
    if "json" in annotations and not isinstance(request.get_json(), dict):
        raise BadRequest
    if "form" in annotations and request.mimetype != "multipart/form-data":
        raise UnsupportedMediaType


def build_openapi_document() -> dict[str, Any]:
    document: dict[str, Any] = deepcopy(api_spec.spec)
    for operations in document["paths"].values():
        for operation in operations.values():
            # Every error status has the body that spectree documents for 422.
            responses = operation["responses"]
            responses["default"] = responses.pop("422") | {"description": "Error"}
    return document
