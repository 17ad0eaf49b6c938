"""The pages through which a browser returns from a provider to the app."""

from uuid import UUID

import structlog
from flask import Blueprint, redirect, render_template, request
from werkzeug import Response

from shopbell.api.support.rate_limits import limit_public_pages
from shopbell.channels.errors import ProviderError
from shopbell.core.database import db
from shopbell.integrations.container import get_adapter
from shopbell.models.connection_attempt import ConnectionAttempt, ConnectionFailureReason
from shopbell.services.connections import connection_attempts
from shopbell.services.connections.connection_requests import get_failure_reason

logger = structlog.get_logger()
blueprint = Blueprint("connection_callbacks", __name__, url_prefix="/connections")


@blueprint.after_request
def add_privacy_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["Referrer-Policy"] = "no-referrer"
    return response


# TikTok accepts only a redirect URI that ends with a slash.
@blueprint.get("/<provider_name>/callback/")
@limit_public_pages
def receive_callback(provider_name: str) -> Response:
    attempt = connection_attempts.consume_state(
        ConnectionAttempt, request.args.get("state", ""), provider_name
    )
    db.session.commit()
    if attempt is None:
        return render_invalid_link()
    code = authorize_attempt(attempt) if connection_attempts.is_open(attempt) else None
    db.session.commit()
    return redirect(connection_attempts.build_return_url(attempt, code))


@blueprint.get("/<uuid:connection_id>/confirmation")
@limit_public_pages
def open_confirmation_link(connection_id: UUID) -> Response:
    """Change nothing, because chat apps request a link in order to preview it."""
    code = request.args.get("code", "")
    attempt = connection_attempts.find_by_code(connection_id, code)
    if attempt is None:
        return render_invalid_link()
    return redirect(connection_attempts.build_return_url(attempt, code))


def authorize_attempt(attempt: ConnectionAttempt) -> str | None:
    """Exchange the provider's code. Return the confirmation code, or None after a failure."""
    if "error" in request.args or not request.args.get("code"):
        connection_attempts.fail_attempt(attempt, ConnectionFailureReason.DENIED)
        return None
    try:
        accounts = get_adapter(attempt.provider).list_accounts(
            connection_attempts.load_request(attempt), request.args.to_dict()
        )
    except ProviderError as error:
        logger.warning("authorization_failed", provider=attempt.provider, error=repr(error))
        connection_attempts.fail_attempt(attempt, get_failure_reason(error))
        return None
    if not accounts:
        connection_attempts.fail_attempt(attempt, ConnectionFailureReason.NO_ACCOUNTS)
    elif connection_attempts.lock_if_open(attempt):
        return connection_attempts.record_authorization(attempt, accounts)
    return None


def render_invalid_link() -> Response:
    return Response(render_template("invalid_link.html"), status=400, mimetype="text/html")
