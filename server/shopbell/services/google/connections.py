"""The states of a business's spreadsheet and calendar connections."""

from typing import NamedTuple
from uuid import UUID

import structlog
from babel import Locale
from sqlalchemy import exists, func, select

from shopbell.channels.errors import ProviderError
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.owner_text import SOURCE_LOCALE, OwnerText
from shopbell.integrations.container import get_integrations
from shopbell.integrations.google.calendar import PRIMARY_CALENDAR_ID
from shopbell.integrations.google.oauth import GoogleGrant, GoogleSession
from shopbell.integrations.google.sheets import SheetsClient
from shopbell.models.business import Business
from shopbell.models.google_connection import (
    GoogleConnection,
    GoogleErrorReason,
    GoogleFeature,
    GoogleStatus,
)
from shopbell.models.notification import NotificationType
from shopbell.schemas.google import GoogleFeatureResponse, GoogleStatusResponse
from shopbell.services.alerting.notifications import notify_owner
from shopbell.services.google import busy_periods, calendar_events, sheet_rows

logger = structlog.get_logger()


class Resource(NamedTuple):
    id: str
    url: str | None = None
    language: str = SOURCE_LOCALE.language


def find_connection(business_id: UUID, feature: GoogleFeature) -> GoogleConnection | None:
    statement = select(GoogleConnection).filter_by(business_id=business_id, feature=feature)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def get_connection_locale(business_id: UUID, feature: GoogleFeature) -> Locale:
    connection = find_connection(business_id, feature)
    return Locale(connection.language) if connection else SOURCE_LOCALE


def serialize_status(business: Business) -> GoogleStatusResponse:
    def serialize_feature(feature: GoogleFeature) -> GoogleFeatureResponse:
        connection = find_connection(business.id, feature)
        if connection is None or connection.status is GoogleStatus.DISCONNECTED:
            return GoogleFeatureResponse()
        return GoogleFeatureResponse.model_validate(connection)

    return GoogleStatusResponse(
        is_configured=get_integrations().google_oauth_client.is_configured,
        spreadsheet=serialize_feature(GoogleFeature.SPREADSHEET),
        calendar=serialize_feature(GoogleFeature.CALENDAR),
    )


@convert_malformed_response()
def prepare_resource(
    business: Business,
    grant: GoogleGrant,
    feature: GoogleFeature,
    previous: GoogleConnection | None,
    locale: Locale,
) -> Resource:
    """Reuse the same account's spreadsheet, or create one. Call with no transaction open."""
    if feature is GoogleFeature.CALENDAR:
        return Resource(PRIMARY_CALENDAR_ID, language=locale.language)
    client = SheetsClient(GoogleSession(get_integrations().google_oauth_client, grant.credentials))
    if previous is not None and previous.account_id == grant.account_id:
        spreadsheet = client.find_spreadsheet(previous.resource_id)
        if spreadsheet is not None:
            return Resource(spreadsheet.id, spreadsheet.url, previous.language)
    title = OwnerText("{business} orders", business=business.name or "Shopbell")
    spreadsheet = client.create_spreadsheet(
        title.render_text(locale), sheet_rows.TAB_TITLE.render_text(locale), business.time_zone
    )
    return Resource(spreadsheet.id, spreadsheet.url, locale.language)


def connect_feature(
    business: Business, grant: GoogleGrant, feature: GoogleFeature, resource: Resource
) -> None:
    connection = find_connection(business.id, feature)
    connection = connection or GoogleConnection(business_id=business.id, feature=feature)
    # Orders and appointments precede the business in the lock order.
    if feature is GoogleFeature.SPREADSHEET:
        is_new = connection.resource_id != resource.id
        sheet_rows.schedule_missing_rows(business, is_new_spreadsheet=is_new)
        business.sheet_id = resource.id
    else:
        calendar_events.request_missing_events(business)
        db.session.flush()
        business.calendar_id = resource.id
        busy_periods.request_busy_check(business)
    connection.status, connection.error_reason = GoogleStatus.CONNECTED, None
    connection.connected_at = get_current_time()
    connection.account_id, connection.account_email = grant.account_id, grant.account_email
    connection.credentials = grant.credentials
    connection.resource_id, connection.resource_url, connection.language = resource
    connection.busy_checked_at = connection.busy_listed_at = None
    db.session.add(connection)


def record_access_error(connection: GoogleConnection, reason: GoogleErrorReason) -> None:
    connection.status, connection.error_reason = GoogleStatus.ERROR, reason
    # Revoking one account fails both features, which is one event for the owner.
    last_connected_at = db.session.scalar(
        select(func.max(GoogleConnection.connected_at)).filter_by(
            business_id=connection.business_id, account_id=connection.account_id
        )
    )
    notify_owner(
        connection.business_id,
        NotificationType.GOOGLE_ERROR,
        deduplication_key=f"{reason}:{last_connected_at}",
        parameters={"feature": connection.feature, "reason": reason},
    )


def disconnect_feature(business: Business, feature: GoogleFeature) -> str | None:
    """Erase the tokens. Return the refresh token if no other connection uses its account.

    Revoking a token withdraws the account's whole grant, for every feature and business.
    """
    connection = find_connection(business.id, feature)
    if connection is None or connection.status is GoogleStatus.DISCONNECTED:
        return None
    refresh_token: str = connection.credentials["refresh_token"]
    connection.status, connection.error_reason = GoogleStatus.DISCONNECTED, None
    connection.credentials = {}
    if feature is GoogleFeature.SPREADSHEET:
        business.sheet_id = None
    else:
        business.calendar_id = None
        busy_periods.delete_periods(business.id)
    is_account_in_use = exists().where(
        GoogleConnection.account_id == connection.account_id,
        GoogleConnection.status != GoogleStatus.DISCONNECTED,
    )
    return None if db.session.scalar(select(is_account_in_use)) else refresh_token


def revoke_grant(refresh_token: str) -> None:
    """Call with no transaction open. The server has no copy of the token left to retry with."""
    try:
        get_integrations().google_oauth_client.revoke_grant(refresh_token)
    except ProviderError as error:
        logger.warning("google_revocation_failed", error=repr(error))
