"""The webhook of "Other" marketplaces, whose secret belongs to a channel, not to the operator."""

from flask import Blueprint, request
from pydantic import ValidationError

from shopbell.api.support.rate_limits import limiter
from shopbell.api.support.validation import convert_validation_error
from shopbell.channels.events import AccountEvent
from shopbell.channels.marketplaces.connector.adapter import verify_request
from shopbell.channels.marketplaces.connector.contract import AccountReference, parse_event
from shopbell.core.database import db
from shopbell.core.errors import ForbiddenError
from shopbell.core.owner_text import OwnerText
from shopbell.models.channel import Channel, Provider
from shopbell.services.connections.channel_events import list_event_channels
from shopbell.services.connections.channels import load_account
from shopbell.services.connections.webhook_events import store_webhook_event

CHANNEL_RATE_LIMIT = "600/minute"

blueprint = Blueprint("connector_webhooks", __name__)


@blueprint.post(f"/webhooks/{Provider.OTHER_MARKETPLACE}")
def receive_connector_event() -> str:
    channel = authenticate_channel()
    with limiter.limit(CHANNEL_RATE_LIMIT, key_func=lambda: str(channel.id)):
        try:
            parse_event(request.get_json(force=True))
        except ValidationError as error:
            raise convert_validation_error(error) from None
        store_webhook_event(channel.provider, request.get_data())
        db.session.commit()
    return ""


def authenticate_channel() -> Channel:
    """An unknown account gets the same response as a wrong signature."""
    refusal = ForbiddenError(
        "invalid_signature",
        OwnerText("The accountId, the signature or its timestamp is not valid."),
    )
    try:
        reference = AccountReference.model_validate(request.get_json(force=True, silent=True))
    except ValidationError:
        raise refusal from None
    event = AccountEvent(external_account_id=reference.account_id)
    for channel in list_event_channels(Provider.OTHER_MARKETPLACE, event):
        if verify_request(request, load_account(channel)):
            return channel
    raise refusal
