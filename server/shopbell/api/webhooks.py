from flask import Blueprint, request
from werkzeug import Response

from shopbell.channels.adapter import ChannelAdapter
from shopbell.core.database import db
from shopbell.core.errors import ApiError, ForbiddenError, NotFoundError
from shopbell.core.owner_text import OwnerText
from shopbell.integrations.container import get_integrations
from shopbell.services.connections.webhook_events import store_webhook_event

# Meta's batches are the largest, at up to 3 MB.
MAX_WEBHOOK_BYTES = 4 * 1024 * 1024

blueprint = Blueprint("webhooks", __name__, url_prefix="/webhooks")


@blueprint.get("/<provider_name>")
def answer_challenge(provider_name: str) -> Response:
    response = get_named_adapter(provider_name).answer_challenge(request)
    if response is None:
        raise ForbiddenError(
            "invalid_challenge", OwnerText("The verification request is not valid.")
        )
    return response


@blueprint.post("/<provider_name>")
def receive_webhook(provider_name: str) -> str:
    request.max_content_length = MAX_WEBHOOK_BYTES
    adapter = get_named_adapter(provider_name)
    if not adapter.verify_webhook(request):
        error = ApiError("invalid_signature", OwnerText("The signature is not valid."))
        error.status_code = adapter.invalid_signature_status
        raise error
    store_webhook_event(adapter.provider, request.get_data())
    db.session.commit()
    return ""


def get_named_adapter(provider_name: str) -> ChannelAdapter:
    for provider, adapter in get_integrations().adapters.items():
        if provider == provider_name:
            return adapter
    raise NotFoundError
