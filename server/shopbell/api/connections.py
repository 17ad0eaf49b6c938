from uuid import UUID

import structlog
from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.locales import get_request_locale
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.channels.accounts import ChannelAccount, ConnectionRequest
from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.errors import ProviderError
from shopbell.core.database import db
from shopbell.models.channel import Channel
from shopbell.models.connection_attempt import ConnectionAttempt
from shopbell.schemas.channels import ChannelResponse
from shopbell.schemas.connections import (
    ConnectionCompletionRequest,
    ConnectionQuery,
    ConnectionResponse,
    ConnectionStartRequest,
    ProviderPage,
    ProviderResponse,
)
from shopbell.services.connections import channel_accounts, connection_attempts, connection_requests
from shopbell.services.connections.channels import serialize_channel
from shopbell.services.records import lock_owned_record

logger = structlog.get_logger()
blueprint = Blueprint("connections", __name__, url_prefix="/api/v1")


@blueprint.get("/providers")
@define_operation(tags=["Providers"])
def list_providers() -> ProviderPage:
    """List the platforms and marketplaces, with what connecting each one takes."""
    items = map(ProviderResponse.model_validate, connection_requests.list_connectable_adapters())
    return ProviderPage(items=list(items), next_cursor=None)


@blueprint.post("/connections")
@define_operation(tags=["Channels"], status=201)
@limiter.limit("30 per 10 minutes", key_func=get_business_key)
def start_connection(json: ConnectionStartRequest) -> ConnectionResponse:
    """Return the provider's authorization URL, or verify `fields` and connect at once."""
    business = get_current_business()
    adapter = connection_requests.get_configured_adapter(json.provider)
    connection_requests.check_return_url(json.return_url)
    request = connection_requests.build_connection_request(
        adapter, json.fields, get_request_locale()
    )
    authorization_url = adapter.build_authorization_url(request)
    channel = None if authorization_url else connect_with_fields(adapter, request)
    attempt = connection_attempts.open_attempt(
        ConnectionAttempt(provider=json.provider), business, request, json.return_url
    )
    if channel is not None:
        connection_attempts.complete_attempt(attempt, channel)
    db.session.commit()
    return connection_attempts.serialize_attempt(attempt, authorization_url=authorization_url)


@blueprint.get("/connections/<uuid:connection_id>")
@define_operation(tags=["Connection"])
def get_connection(connection_id: UUID, query: ConnectionQuery) -> ConnectionResponse:
    """Return an attempt's status and, with its confirmation code, the accounts to choose from."""
    attempt = lock_owned_record(ConnectionAttempt, get_current_business(), connection_id)
    connection_attempts.expire_if_due(attempt)
    db.session.commit()
    return connection_attempts.serialize_attempt(attempt, code=query.code)


@blueprint.post("/connections/<uuid:connection_id>/complete")
@define_operation(tags=["Channels"])
def complete_connection(connection_id: UUID, json: ConnectionCompletionRequest) -> ChannelResponse:
    """Connect the selected account. A repeated request returns the same channel."""
    attempt = lock_owned_record(ConnectionAttempt, get_current_business(), connection_id)
    channel = attempt.channel
    if channel is None or channel.external_account_id != json.external_account_id:
        account = connection_attempts.select_account(attempt, json.code, json.external_account_id)
        adapter = connection_requests.get_configured_adapter(attempt.provider)
        channel = connect_account(adapter, account)
        connection_attempts.complete_attempt(attempt, channel)
    db.session.commit()
    return serialize_channel(channel)


@blueprint.delete("/connections/<uuid:connection_id>")
@define_operation(tags=["Connection"])
def cancel_connection(connection_id: UUID) -> None:
    """Invalidate an unfinished attempt and erase the tokens that it obtained."""
    attempt = lock_owned_record(ConnectionAttempt, get_current_business(), connection_id)
    connection_attempts.cancel_attempt(attempt)
    db.session.commit()


def connect_with_fields(adapter: ChannelAdapter, request: ConnectionRequest) -> Channel:
    # Ends the transaction of the authentication query before the provider call.
    db.session.commit()
    try:
        [account] = adapter.list_accounts(request, {})
    except ProviderError as error:
        logger.info("verification_failed", provider=adapter.provider, error=repr(error))
        raise connection_requests.convert_provider_error(error) from None
    return connect_account(adapter, account)


def connect_account(adapter: ChannelAdapter, account: ChannelAccount) -> Channel:
    channel = channel_accounts.reserve_channel(get_current_business(), adapter.provider, account)
    db.session.commit()
    try:
        active_account = adapter.activate_account(account)
        # Access that the owner granted during an earlier connection may still be in force.
        access = adapter.fetch_access(channel.provider_state)
    except ProviderError as error:
        logger.warning("activation_failed", provider=adapter.provider, error=repr(error))
        channel_accounts.release_channel(channel)
        db.session.commit()
        raise connection_requests.convert_provider_error(error) from None
    channel_accounts.activate_channel(channel, active_account)
    if access is not None:
        channel_accounts.apply_access_change(channel, access)
    return channel
