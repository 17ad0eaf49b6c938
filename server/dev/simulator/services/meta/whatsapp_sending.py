"""The send endpoint of the WhatsApp Cloud API."""

import re
from typing import TYPE_CHECKING, Any

from flask import request

from dev.simulator.services.meta.graph import raise_graph_error, require_parameter
from dev.simulator.services.meta.message_templates import render_template_message
from dev.simulator.services.meta.whatsapp_media import get_media_type
from dev.simulator.services.meta.whatsapp_payloads import get_user_id, get_wamid
from dev.simulator.state import SimulatedAccount, SimulatedCustomer, SimulatedMessage

if TYPE_CHECKING:
    from dev.simulator.services.meta.whatsapp import SimulatedWhatsApp

TEXT_LIMIT = 4096
CAPTION_LIMIT = 1024
CALLBACK_DATA_LIMIT = 512


def read_recipient(body: Any) -> str:
    if "to" in body:
        require_parameter(re.fullmatch(r"\+\d{7,15}", body["to"]), "to")
        return body["to"]
    require_parameter(re.fullmatch(r"[A-Z]{2}\.\S{1,128}", body.get("recipient", "")), "recipient")
    return body["recipient"]


class WhatsAppSendApi:
    def __init__(self, channel: "SimulatedWhatsApp") -> None:
        self.channel = channel

    def handle_send(self, account_id: str) -> dict[str, Any]:
        account = self.channel.authorize_account(account_id)
        if not account.details["is_registered"]:
            raise_graph_error(133010, "Account not registered")
        self.channel.raise_send_fault()
        body = request.get_json()
        require_parameter(body.get("messaging_product") == "whatsapp", "messaging_product")
        callback_data = body.get("biz_opaque_callback_data", "")
        require_parameter(len(callback_data) <= CALLBACK_DATA_LIMIT, "biz_opaque_callback_data")
        recipient = read_recipient(body)
        customer, is_window_open = self.resolve_recipient(account, recipient)
        message = SimulatedMessage(
            account=account,
            customer=customer,
            author="api",
            details={"callback_data": callback_data},
        )
        self.read_content(message, body)
        is_allowed = is_window_open or body["type"] == "template"
        # WhatsApp accepts the request and reports these failures as a status.
        error_code = account.details.get("delivery_error_code") if is_allowed else 131047
        if error_code:
            self.channel.publish_status(message, "failed", error_code)
        else:
            self.channel.deliver_message(message)
        return {
            "messaging_product": "whatsapp",
            "contacts": [{"input": recipient, "user_id": get_user_id(customer)}],
            "messages": [{"id": get_wamid(message)}],
        }

    def resolve_recipient(
        self, account: SimulatedAccount, recipient: str
    ) -> tuple[SimulatedCustomer, bool]:
        """Return the customer, and whether their messaging window is open."""
        messages = [
            message
            for message in self.channel.list_messages(account)
            if recipient in (message.customer.phone, get_user_id(message.customer))
            and message.author != "api"
        ]
        if not messages:
            # The sender of a webhook that a developer posted directly, whose window is unknown.
            phone = recipient if recipient.startswith("+") else None
            return SimulatedCustomer(name=recipient, phone=phone, id=recipient), True
        is_window_open = any(
            message.author == "customer" and self.channel.is_window_open(message)
            for message in reversed(messages)
        )
        return messages[-1].customer, is_window_open

    def read_content(self, message: SimulatedMessage, body: Any) -> None:
        content = body.get(body.get("type"))
        require_parameter(content, "type")
        match body["type"]:
            case "text":
                message.text = content["body"]
                require_parameter(0 < len(message.text) <= TEXT_LIMIT, "text.body")
            case "template":
                waba_id = message.account.details["waba_id"]
                template_owner = self.channel.management_api.authorize_waba(waba_id)[0]
                message.text = render_template_message(template_owner, content)
                message.details["template"] = content["name"]
            case "interactive":
                self.read_catalog(message, content)
            case media_type:
                self.read_media(message, media_type, content)

    def read_catalog(self, message: SimulatedMessage, content: Any) -> None:
        require_parameter(content["type"] == content["action"]["name"] == "catalog_message", "type")
        message.text = content["body"]["text"]
        require_parameter(0 < len(message.text) <= CAPTION_LIMIT, "body.text")
        if message.account.details["is_on_biz_app"]:
            raise_graph_error(131009, "No catalog is linked to the WhatsApp Business Account")
        message.details["is_catalog"] = True

    def read_media(self, message: SimulatedMessage, media_type: str, content: Any) -> None:
        message.media = self.channel.media_api.uploads.get(content.get("id"))
        require_parameter(message.media and get_media_type(message.media) == media_type, "id")
        message.text = content.get("caption", "")
        caption_limit = 0 if media_type == "audio" else CAPTION_LIMIT
        require_parameter(len(message.text) <= caption_limit, "caption")
        require_parameter(media_type == "document" or "filename" not in content, "filename")
