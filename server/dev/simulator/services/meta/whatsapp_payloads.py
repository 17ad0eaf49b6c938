"""The `value` objects of WhatsApp's webhooks."""

import time
from typing import Any

from dev.simulator.services.meta.graph import omit_empty_values
from dev.simulator.services.meta.whatsapp_media import get_media_type
from dev.simulator.state import SimulatedCustomer, SimulatedMessage


def get_user_id(customer: SimulatedCustomer) -> str:
    return f"ES.{customer.id}"


def get_wa_id(customer: SimulatedCustomer) -> str | None:
    return customer.phone.removeprefix("+") if customer.phone else None


def get_wamid(message: SimulatedMessage) -> str:
    return f"wamid.{message.id}"


def build_contact(customer: SimulatedCustomer) -> dict[str, Any]:
    profile = omit_empty_values({"name": customer.name, "username": customer.handle})
    return omit_empty_values(
        {"profile": profile, "wa_id": get_wa_id(customer), "user_id": get_user_id(customer)}
    )


def build_content(message: SimulatedMessage) -> dict[str, Any]:
    if "content" in message.details:
        return message.details["content"]
    if message.media is None:
        return {"type": "text", "text": {"body": message.text}}
    media_type = get_media_type(message.media)
    media = {
        "id": message.id,
        "mime_type": message.media.mime,
        "caption": message.text if media_type != "audio" else None,
        "filename": message.media.file_name if media_type == "document" else None,
    }
    return {"type": media_type, media_type: omit_empty_values(media)}


def build_message_value(message: SimulatedMessage) -> dict[str, Any]:
    """Describe the customer's message, or the echo of the owner's."""
    customer = message.customer
    if message.author == "customer":
        key = "messages"
        parties = {"from": get_wa_id(customer), "from_user_id": get_user_id(customer)}
    else:
        key = "message_echoes"
        parties = {
            "from": message.account.details["phone_number"],
            "to": get_wa_id(customer),
            "to_user_id": get_user_id(customer),
        }
    item = {
        **omit_empty_values(parties),
        "id": get_wamid(message),
        "timestamp": str(int(message.created_at.timestamp())),
        **build_content(message),
    }
    return {"contacts": [build_contact(customer)], key: [item]}


def build_status(
    message: SimulatedMessage, status: str, error_code: int | None = None
) -> dict[str, Any]:
    return omit_empty_values(
        {
            "id": get_wamid(message),
            "status": status,
            "timestamp": str(int(time.time())),
            "recipient_id": get_wa_id(message.customer),
            "recipient_user_id": get_user_id(message.customer),
            "biz_opaque_callback_data": message.details.get("callback_data"),
            "errors": error_code and [{"code": error_code, "title": "Message failed to send"}],
        }
    )
