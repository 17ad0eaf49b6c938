from dataclasses import replace
from typing import Any

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.meta.graph import GraphClient
from shopbell.channels.meta.templates import resolve_template
from shopbell.channels.meta.whatsapp.customers import build_recipient_fields
from shopbell.channels.meta.whatsapp.errors import (
    TEMPLATE_CALLBACK_PREFIX,
    TEMPLATE_ERROR_RULES,
    UPLOAD_ERROR_RULES,
)
from shopbell.channels.outbound import MediaContent, OutboundMessage
from shopbell.channels.response_checks import mark_repeatable

INTERACTIVE_BODY_LIMIT = 1024


def send_whatsapp_message(
    client: GraphClient, account: ChannelAccount, message: OutboundMessage
) -> str:
    callback_data = str(message.id)
    if message.template is not None:
        client = replace(client, error_rules=TEMPLATE_ERROR_RULES)
        callback_data = TEMPLATE_CALLBACK_PREFIX + callback_data
    body = {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "biz_opaque_callback_data": callback_data,
        **build_recipient_fields(message.recipient),
        **prepare_content(client, account, message),
    }
    response = client.send_request("POST", f"{account.external_account_id}/messages", json=body)
    return str(response["messages"][0]["id"])


def prepare_content(
    client: GraphClient, account: ChannelAccount, message: OutboundMessage
) -> dict[str, Any]:
    if message.template is not None:
        template = resolve_template(client, account.provider_state["waba_id"], message.template)
        return {"type": "template", "template": template}
    if message.media is not None:
        media_id = upload_media(client, account, message.media)
        return build_media_content(media_id, message.media)
    if message.is_catalog:
        return build_catalog_content(account, message.text)
    return build_text_content(message.text)


def build_text_content(text: str) -> dict[str, Any]:
    return {"type": "text", "text": {"body": text, "preview_url": True}}


def build_catalog_content(account: ChannelAccount, text: str) -> dict[str, Any]:
    """Send a link for the Business app's catalog, which the API cannot attach."""
    if account.provider_state["is_on_business_app"] or not 0 < len(text) <= INTERACTIVE_BODY_LIMIT:
        url = f"https://wa.me/c/{account.provider_state['phone_number']}"
        return build_text_content(f"{text}\n{url}".strip())
    interactive = {
        "type": "catalog_message",
        "body": {"text": text},
        "action": {"name": "catalog_message"},
    }
    return {"type": "interactive", "interactive": interactive}


def build_media_content(media_id: str, media: MediaContent) -> dict[str, Any]:
    media_type = media.mime.partition("/")[0]
    fields = {"id": media_id}
    if media_type not in ("image", "audio", "video"):
        media_type = "document"
        fields["filename"] = media.file_name
    return {"type": media_type, media_type: fields}


@mark_repeatable()
def upload_media(client: GraphClient, account: ChannelAccount, media: MediaContent) -> str:
    response = replace(client, error_rules=UPLOAD_ERROR_RULES).send_request(
        "POST",
        f"{account.external_account_id}/media",
        data={"messaging_product": "whatsapp", "type": media.mime},
        files={"file": (media.file_name, media.data, media.mime)},
    )
    return str(response["id"])
