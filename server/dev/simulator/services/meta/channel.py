"""Message delivery and signed webhooks of Meta's three channels."""

import hmac
import json
import time
from base64 import urlsafe_b64encode
from contextlib import suppress
from datetime import timedelta
from typing import Any

import requests
from flask import Blueprint

from dev.simulator.channel import SendFault
from dev.simulator.services.meta.authorization import MetaAuthorizationApi
from dev.simulator.services.meta.graph import (
    raise_graph_error,
)
from dev.simulator.state import SimulatedAccount, SimulatedMessage
from shopbell.core.clock import get_current_time

MEGABYTE = 1024 * 1024
MESSAGING_WINDOW = timedelta(hours=24)


class SimulatedMetaChannel(MetaAuthorizationApi):
    webhook_object: str
    # The error code and HTTP status of each fault.
    fault_errors: dict[SendFault, tuple[int, int]]

    def create_account(self, name: str) -> SimulatedAccount:
        account = super().create_account(name)
        account.details.update(subscribed_fields=[], templates=[])
        return account

    def create_graph_blueprint(self) -> Blueprint:
        """Return a blueprint for routes under a version, such as /v26.0."""
        graph = Blueprint("graph", __name__, url_prefix="/v<float:version>")
        graph.url_value_preprocessor(lambda endpoint, values: values.pop("version"))
        return graph

    def raise_send_fault(self) -> None:
        if fault := self.pop_send_fault():
            code, status_code = self.fault_errors[fault]
            raise_graph_error(code, f"Simulated {fault}", status_code=status_code)

    def is_window_open(self, last_inbound_message: SimulatedMessage) -> bool:
        return get_current_time() - last_inbound_message.created_at < MESSAGING_WINDOW

    def deliver_message(self, message: SimulatedMessage) -> None:
        """Accept a send. Its webhook precedes the response, as it can in production."""
        self.state.messages.append(message)
        with suppress(requests.RequestException):
            self.publish_message(message)

    def post_entry(self, account: SimulatedAccount, field: str, entry: dict[str, Any]) -> None:
        if field in account.details["subscribed_fields"]:
            self.post_webhook({"object": self.webhook_object, "entry": [entry]})

    def post_webhook(self, payload: Any) -> int:
        """Sign and post any webhook body, and return the response's status code."""
        body = json.dumps(payload).encode()
        signature = hmac.digest(self.get_app_secret().encode(), body, "sha256").hex()
        headers = {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={signature}"}
        return self.send_webhook(f"/webhooks/{self.name}", body, headers)

    def build_signed_request(self, account: SimulatedAccount) -> str:
        """Return the form value of a deauthorization or data deletion callback."""
        claims = {
            "algorithm": "HMAC-SHA256",
            "issued_at": int(time.time()),
            "user_id": account.details["owner_user_id"],
        }
        payload = urlsafe_b64encode(json.dumps(claims).encode()).rstrip(b"=")
        signature = hmac.digest(self.get_app_secret().encode(), payload, "sha256")
        return b".".join([urlsafe_b64encode(signature).rstrip(b"="), payload]).decode()
