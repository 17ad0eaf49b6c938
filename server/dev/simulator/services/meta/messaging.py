"""The Messenger Platform, which Instagram and Facebook Pages share."""

import json
import time
from abc import abstractmethod
from datetime import timedelta
from typing import Any, ClassVar
from urllib.parse import quote

from flask import Blueprint, Response, abort, request

from dev.simulator.channel import SendFault
from dev.simulator.services.meta.channel import SimulatedMetaChannel
from dev.simulator.services.meta.graph import (
    get_parameters,
    omit_empty_values,
    raise_graph_error,
    require_parameter,
)
from dev.simulator.state import SimulatedAccount, SimulatedCustomer, SimulatedMessage
from shopbell.channels.outbound import MediaContent
from shopbell.core.clock import get_current_time

ATTACHMENT_URL_LIFETIME = timedelta(hours=1)


def get_mid(message: SimulatedMessage) -> str:
    return f"m_{message.id}"


def get_timestamp_ms() -> int:
    return int(time.time() * 1000)


def classify_attachment(media: MediaContent) -> str:
    return next(
        (kind for kind in ("image", "audio", "video") if media.mime.startswith(kind)), "file"
    )


def get_object_parameter(name: str) -> Any:
    """A multipart request has its objects as JSON strings."""
    value = get_parameters().get(name)
    require_parameter(value, name)
    return json.loads(value) if isinstance(value, str) else value


class SimulatedMessagingChannel(SimulatedMetaChannel):
    fault_errors: ClassVar = {
        SendFault.RATE_LIMIT: (613, 400),
        SendFault.TEMPORARY_ERROR: (2, 500),
        SendFault.RECIPIENT_UNAVAILABLE: (551, 400),
    }
    webhook_fields: tuple[str, ...]
    echo_field: str
    edit_field: str
    unknown_user_subcode: int
    closed_window_subcode: int

    @abstractmethod
    def read_content(self, message: SimulatedMessage, content: Any) -> None:
        """Validate the `message` parameter of a send, and copy it to `message`."""

    def add_messaging_routes(self, blueprint: Blueprint, graph: Blueprint) -> None:
        blueprint.get("/attachments/<message_id>/<path:file_name>")(self.download_attachment)
        graph.post("/<account_id>/messages")(self.handle_send)
        graph.post("/<account_id>/subscribed_apps")(self.subscribe_account)
        graph.delete("/<account_id>/subscribed_apps")(self.unsubscribe_account)

    def subscribe_account(self, account_id: str) -> dict[str, bool]:
        account = self.authorize_account(account_id)
        fields = request.values.get("subscribed_fields", "").split(",")
        require_parameter(set(fields) <= set(self.webhook_fields), "subscribed_fields")
        account.details["subscribed_fields"] = fields
        return {"success": True}

    def unsubscribe_account(self, account_id: str) -> dict[str, bool]:
        self.authorize_account(account_id).details["subscribed_fields"] = []
        return {"success": True}

    def find_last_inbound_message(
        self, account: SimulatedAccount, customer_id: str
    ) -> SimulatedMessage | None:
        messages = reversed(self.list_messages(account, "customer"))
        return next((message for message in messages if message.customer.id == customer_id), None)

    def handle_send(self, account_id: str) -> dict[str, str]:
        account = self.authorize_account(account_id)
        self.raise_send_fault()
        content = get_object_parameter("message")
        inbound = self.find_last_inbound_message(account, get_object_parameter("recipient")["id"])
        if inbound is None:
            raise_graph_error(100, "No matching user found", subcode=self.unknown_user_subcode)
        if "template" not in content and not self.is_window_open(inbound):
            description = "This message is sent outside of allowed window"
            raise_graph_error(10, description, subcode=self.closed_window_subcode)
        require_parameter(len(content.keys() & {"text", "attachment", "template"}) == 1, "message")
        message = SimulatedMessage(account=account, customer=inbound.customer, author="api")
        self.read_content(message, content)
        self.deliver_message(message)
        return {"recipient_id": message.customer.id, "message_id": get_mid(message)}

    def download_attachment(self, message_id: str, file_name: str) -> Response:
        message = next((item for item in self.state.messages if item.id == message_id), None)
        if message is None or message.media is None or message.details.get("is_deleted"):
            abort(404)
        if get_current_time() - message.created_at > ATTACHMENT_URL_LIFETIME:
            abort(403)
        return Response(message.media.data, content_type=message.media.mime)

    def build_content(self, message: SimulatedMessage) -> dict[str, Any]:
        content = {
            "mid": get_mid(message),
            "text": message.text,
            "is_echo": message.author != "customer",
        }
        if media := message.media:
            url = f"{self.address.api_url}/attachments/{message.id}/{quote(media.file_name)}"
            content["attachments"] = [{"type": classify_attachment(media), "payload": {"url": url}}]
        return omit_empty_values(content) | message.details.get("content", {})

    def publish_message(self, message: SimulatedMessage) -> None:
        field = "messages" if message.author == "customer" else self.echo_field
        timestamp = int(message.created_at.timestamp() * 1000)
        event = {"timestamp": timestamp, "message": self.build_content(message)}
        self.publish_author_event(message, field, event)

    def edit_message(self, message: SimulatedMessage, text: str) -> None:
        message.text = text
        edit = {"mid": get_mid(message), "text": text, "num_edit": 1}
        self.publish_author_event(message, self.edit_field, {"message_edit": edit})

    def delete_message(self, message: SimulatedMessage) -> None:
        message.details["is_deleted"] = True
        deletion = {"mid": get_mid(message), "is_deleted": True}
        self.publish_author_event(message, "messages", {"message": deletion})

    def publish_author_event(
        self, message: SimulatedMessage, field: str, event: dict[str, Any]
    ) -> None:
        account, customer = message.account, message.customer
        if message.author != "customer":
            event = event | {"sender": {"id": account.id}, "recipient": {"id": customer.id}}
        self.publish_event(account, customer, field, event)

    def publish_event(
        self,
        account: SimulatedAccount,
        customer: SimulatedCustomer,
        field: str,
        event: dict[str, Any],
    ) -> None:
        timestamp = get_timestamp_ms()
        defaults = {
            "sender": {"id": customer.id},
            "recipient": {"id": account.id},
            "timestamp": timestamp,
        }
        key = "standby" if field == "standby" else "messaging"
        entry = {"id": account.id, "time": timestamp, key: [defaults | event]}
        self.post_entry(account, field, entry)
