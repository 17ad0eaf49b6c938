"""The Expo push service."""

import json
import re
from collections import deque
from typing import Any
from uuid import uuid4

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.simulator.service import ConsoleTable, SimulatedService, SimulatorAddress
from shopbell.core.clock import get_current_time

ACCESS_TOKEN = "simulated-expo-access-token"
PUSH_TOKEN = re.compile(r"Expo(nent)?PushToken\[.+\]|[0-9a-z-]{36}", re.IGNORECASE)
MAX_MESSAGE_COUNT = 100
MAX_RECEIPT_COUNT = 1000
MAX_PAYLOAD_BYTES = 4096


class ExpoPushService(SimulatedService):
    name = "expo_push"

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {"expo_push_url": address.api_url, "expo_access_token": ACCESS_TOKEN}

    def reset_state(self) -> None:
        # The messages that reached a phone, each with an added "time".
        self.pushes: list[dict[str, Any]] = []
        self.receipts: dict[str, dict[str, Any]] = {}
        # Each request consumes one status code, if there is any, and fails with it.
        self.failure_statuses: deque[int] = deque()
        # Error codes by push token.
        self.ticket_errors: dict[str, str] = {}
        self.receipt_errors: dict[str, str] = {}

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.before_request(self.check_request)
        blueprint.post("/send")(self.send_messages)
        blueprint.post("/getReceipts")(self.get_receipts)

    def check_request(self) -> ResponseReturnValue | None:
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return build_request_error("UNAUTHORIZED", 401)
        if self.failure_statuses:
            return build_request_error("SIMULATED_FAILURE", self.failure_statuses.popleft())
        return None

    def send_messages(self) -> ResponseReturnValue:
        body = request.get_json()
        if isinstance(body, dict):
            return {"data": self.create_ticket(body)}
        if len(body) > MAX_MESSAGE_COUNT:
            return build_request_error("PUSH_TOO_MANY_NOTIFICATIONS", 400)
        return {"data": [self.create_ticket(message) for message in body]}

    def create_ticket(self, message: dict[str, Any]) -> dict[str, Any]:
        token = message["to"]
        if token in self.ticket_errors or not PUSH_TOKEN.fullmatch(token):
            return build_result_error(self.ticket_errors.get(token, "DeviceNotRegistered"))
        is_too_large = len(json.dumps(message, ensure_ascii=False).encode()) > MAX_PAYLOAD_BYTES
        error = "MessageTooBig" if is_too_large else self.receipt_errors.get(token)
        ticket_id = str(uuid4())
        self.receipts[ticket_id] = build_result_error(error) if error else {"status": "ok"}
        if not error:
            self.pushes.append(message | {"time": f"{get_current_time():%H:%M:%S}"})
        return {"status": "ok", "id": ticket_id}

    def get_receipts(self) -> ResponseReturnValue:
        ticket_ids = request.get_json()["ids"]
        if len(ticket_ids) > MAX_RECEIPT_COUNT:
            return build_request_error("PUSH_TOO_MANY_RECEIPTS", 400)
        return {"data": {key: self.receipts[key] for key in ticket_ids if key in self.receipts}}

    def list_tables(self) -> list[ConsoleTable]:
        columns = {"time": "Time", "title": "Title", "body": "Body", "badge": "Badge", "to": "To"}
        rows = [[str(push.get(key, "")) for key in columns] for push in reversed(self.pushes)]
        return [ConsoleTable("Pushes", list(columns.values()), rows)]


def build_request_error(code: str, status: int) -> ResponseReturnValue:
    return {"errors": [{"code": code, "message": code}]}, status


def build_result_error(code: str) -> dict[str, Any]:
    return {"status": "error", "message": code, "details": {"error": code}}


SERVICE_CLASSES = [ExpoPushService]
