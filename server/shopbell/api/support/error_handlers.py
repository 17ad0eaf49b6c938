"""Every failure leaves the server as the same JSON body."""

import structlog
from flask import Flask, Response, g, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from shopbell.api.support.locales import get_request_locale
from shopbell.core.errors import ApiError, NotFoundError
from shopbell.core.owner_text import OwnerText
from shopbell.schemas.common import ErrorBody, ErrorDetail, ErrorResponse

INTERNAL_ERROR = ApiError(
    "internal_error", OwnerText("Something went wrong on our side. Please try again.")
)
ERRORS_BY_STATUS = {
    400: ApiError("bad_request", OwnerText("The request couldn't be read.")),
    403: ApiError("forbidden", OwnerText("That isn't allowed.")),
    404: NotFoundError(),
    405: ApiError("method_not_allowed", OwnerText("That action isn't available here.")),
    413: ApiError("too_large", OwnerText("That is too large to send.")),
    415: ApiError("unsupported_media_type", OwnerText("The request has the wrong content type.")),
    416: ApiError("range_not_satisfiable", OwnerText("That part of the file doesn't exist.")),
    429: ApiError("rate_limited", OwnerText("Too many tries. Please wait a few minutes.")),
    503: ApiError(
        "unavailable", OwnerText("Shopbell is busy right now. Please try again in a moment.")
    ),
}

logger = structlog.get_logger()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)
    app.register_error_handler(Exception, handle_unexpected_error)


def handle_api_error(error: ApiError) -> Response:
    return build_error_response(error, error.status_code)


def handle_http_error(error: HTTPException) -> Response:
    status_code = error.code or 500
    response = build_error_response(ERRORS_BY_STATUS.get(status_code, INTERNAL_ERROR), status_code)
    # Keeps Allow for 405, and Content-Range for 416.
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def handle_database_error(error: Exception) -> Response:
    logger.error("database_unavailable", exc_info=error)
    return build_error_response(ERRORS_BY_STATUS[503], 503)


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("request_failed", exc_info=error)
    return build_error_response(INTERNAL_ERROR, 500)


def build_error_response(error: ApiError, status_code: int) -> Response:
    locale = get_request_locale()
    body = ErrorBody(
        code=error.code,
        message=error.message.render_text(locale),
        details=[
            ErrorDetail(field=detail.field, message=detail.message.render_text(locale))
            for detail in error.details
        ],
        request_id=g.request_id,
    )
    response = jsonify(ErrorResponse(error=body).model_dump(mode="json"))
    response.status_code = status_code
    return response
