"""Connection of the spreadsheet and the calendar, with the confirmation code that channels use."""

from uuid import UUID

import structlog
from flask import Blueprint, redirect, request
from werkzeug import Response

from shopbell.api.connection_callbacks import add_privacy_headers, render_invalid_link
from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.locales import get_request_locale
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limit_public_pages, limiter
from shopbell.channels.errors import ProviderError
from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.core.owner_text import OwnerText
from shopbell.integrations.container import get_integrations
from shopbell.integrations.google.oauth import GoogleGrant
from shopbell.models.connection_attempt import ConnectionFailureReason, ConnectionStatus
from shopbell.models.google_connection import GoogleAttempt, GoogleFeature
from shopbell.schemas.google import (
    GoogleCompletionRequest,
    GoogleStartRequest,
    GoogleStartResponse,
    GoogleStatusResponse,
)
from shopbell.services.connections import connection_attempts, connection_requests
from shopbell.services.google import connections
from shopbell.services.records import lock_owned_record

CHANGE_TAGS = ["Google", "Business", "Orders", "Appointments"]

logger = structlog.get_logger()
blueprint = Blueprint("google", __name__)
blueprint.after_request(add_privacy_headers)


@blueprint.get("/api/v1/google")
@define_operation(tags=["Google"])
def get_google_status() -> GoogleStatusResponse:
    """Return the state of the spreadsheet and of the calendar."""
    return connections.serialize_status(get_current_business())


@blueprint.post("/api/v1/google/connections")
@define_operation(tags=["Google"], status=201)
@limiter.limit("30 per 10 minutes", key_func=get_business_key)
def start_google_connection(json: GoogleStartRequest) -> GoogleStartResponse:
    """Return the address of Google's consent page."""
    oauth_client = get_integrations().google_oauth_client
    if not oauth_client.is_configured:
        raise ConflictError(
            "provider_not_configured", OwnerText("Google isn't set up on this server yet.")
        )
    connection_requests.check_return_url(json.return_url)
    fields = {"features": " ".join(dict.fromkeys(json.features))}
    connection_request = connection_requests.generate_connection_request(
        "google", fields, get_request_locale()
    )
    attempt = connection_attempts.open_attempt(
        GoogleAttempt(), get_current_business(), connection_request, json.return_url
    )
    db.session.commit()
    url = oauth_client.build_authorization_url(connection_request, json.features)
    return GoogleStartResponse(id=attempt.id, authorization_url=url)


@blueprint.get("/connections/google/callback/")
@limit_public_pages
def receive_google_callback() -> Response:
    state = request.args.get("state", "")
    attempt = connection_attempts.consume_state(GoogleAttempt, state, provider=None)
    db.session.commit()
    if attempt is None:
        return render_invalid_link()
    code = store_grant(attempt) if connection_attempts.is_open(attempt) else None
    db.session.commit()
    return redirect(connection_attempts.build_return_url(attempt, code))


@blueprint.post("/api/v1/google/connections/<uuid:connection_id>/complete")
@define_operation(tags=CHANGE_TAGS)
def complete_google_connection(
    connection_id: UUID, json: GoogleCompletionRequest
) -> GoogleStatusResponse:
    """Connect the features that the owner allowed. A repeated request changes nothing."""
    attempt = lock_owned_record(GoogleAttempt, get_current_business(), connection_id)
    if attempt.status is not ConnectionStatus.COMPLETED:
        connection_attempts.check_confirmation_code(attempt, json.code)
        grant = GoogleGrant.model_validate(attempt.secret_data)
        for feature in grant.features:
            connect_feature(attempt, grant, feature)
        attempt.status, attempt.secret_data = ConnectionStatus.COMPLETED, {}
    response = connections.serialize_status(get_current_business())
    db.session.commit()
    return response


@blueprint.delete("/api/v1/google/<any(spreadsheet, calendar):feature>")
@define_operation(tags=CHANGE_TAGS)
def disconnect_google(feature: str) -> None:
    """Stop writing to the spreadsheet or the calendar. Its rows or events stay."""
    deactivate_feature(GoogleFeature(feature))


def deactivate_feature(feature: GoogleFeature) -> None:
    refresh_token = connections.disconnect_feature(get_current_business(), feature)
    db.session.commit()
    if refresh_token is not None:
        connections.revoke_grant(refresh_token)


def store_grant(attempt: GoogleAttempt) -> str | None:
    """Return the confirmation code, or None after a failure."""
    result = fetch_grant(attempt)
    if isinstance(result, ConnectionFailureReason):
        connection_attempts.fail_attempt(attempt, result)
        return None
    attempt.secret_data = result.model_dump(mode="json")
    return connection_attempts.issue_confirmation_code(attempt)


def fetch_grant(attempt: GoogleAttempt) -> GoogleGrant | ConnectionFailureReason:
    if not request.args.get("code"):
        return ConnectionFailureReason.DENIED
    connection_request = connection_attempts.load_request(attempt)
    features = list(map(GoogleFeature, connection_request.fields["features"].split()))
    try:
        grant = get_integrations().google_oauth_client.exchange_code(
            connection_request, request.args["code"], features
        )
    except ProviderError as error:
        logger.warning("authorization_failed", provider="google", error=repr(error))
        return connection_requests.get_failure_reason(error)
    return grant if grant.features else ConnectionFailureReason.PERMISSION_MISSING


def connect_feature(attempt: GoogleAttempt, grant: GoogleGrant, feature: GoogleFeature) -> None:
    business = get_current_business()
    previous = connections.find_connection(business.id, feature)
    db.session.commit()
    try:
        resource = connections.prepare_resource(
            business, grant, feature, previous, get_request_locale()
        )
    except ProviderError as error:
        logger.warning("activation_failed", provider="google", error=repr(error))
        raise connection_requests.convert_provider_error(error) from None
    # The lock serializes concurrent requests to complete one attempt.
    if connection_attempts.is_open(lock_owned_record(GoogleAttempt, business, attempt.id)):
        connections.connect_feature(business, grant, feature, resource)
    db.session.commit()
