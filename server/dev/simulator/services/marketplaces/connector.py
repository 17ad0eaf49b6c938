"""A seller's connector that implements docs/channels/other-marketplace.md."""

import hashlib
import hmac
import json
from typing import Any

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue
from werkzeug.http import parse_dict_header

from dev.simulator.channel import SendFault
from dev.simulator.services.marketplaces.questions import SimulatedQuestionChannel
from dev.simulator.state import SimulatedAccount, SimulatedMessage
from shopbell.channels.accounts import ChannelAccount
from shopbell.core.clock import get_current_time

LISTING = {
    "id": "marmalade-350",
    "title": "Lemon marmalade, 350 g",
    "description": "Handmade, in a glass jar. Keeps for twelve months unopened.",
    "price": "9.50",
    "currency": "EUR",
    "availableQuantity": 12,
}
FAULT_RESPONSES = {
    SendFault.RATE_LIMIT: ("", 429, {"Retry-After": "5"}),
    SendFault.TEMPORARY_ERROR: ("", 500, {}),
    SendFault.RECIPIENT_UNAVAILABLE: ("", 410, {}),
}


def get_secret(account: SimulatedAccount) -> str:
    return f"simulated-connector-secret-{account.id}"


def sign_data(account: SimulatedAccount, data: bytes) -> str:
    return hmac.new(get_secret(account).encode(), data, "sha256").hexdigest()


def build_headers(account: SimulatedAccount, body: bytes) -> dict[str, str]:
    timestamp = int(get_current_time().timestamp())
    digest = sign_data(account, b"%d.%b" % (timestamp, body))
    return {"Content-Type": "application/json", "Shopbell-Signature": f"t={timestamp},s={digest}"}


class SimulatedConnector(SimulatedQuestionChannel):
    name = "other_marketplace"

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.post("/<account_id>")(self.receive_event)

    def get_connection_fields(self, account: SimulatedAccount) -> dict[str, str]:
        return {
            "marketplaceName": account.name,
            "endpointUrl": f"{self.address.api_url}/{account.id}",
            "signingSecret": get_secret(account),
        }

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        endpoint_url = self.get_connection_fields(account)["endpointUrl"]
        account.details["account_id"] = hashlib.sha256(endpoint_url.encode()).hexdigest()[:24]
        return ChannelAccount(
            external_account_id=account.details["account_id"],
            display_name=account.name,
            credentials={"endpoint_url": endpoint_url, "secret": get_secret(account)},
        )

    def post_event(self, account: SimulatedAccount, event_type: str, **fields: Any) -> int:
        event = {"type": event_type, "accountId": account.details.get("account_id"), **fields}
        body = json.dumps(event).encode()
        return self.send_webhook("/webhooks/other_marketplace", body, build_headers(account, body))

    def publish_question(self, question: SimulatedMessage) -> None:
        answer = self.find_answer(question)
        if answer and answer.author == "owner":
            self.post_event(question.account, "question.answered", **build_fields(question, answer))
        else:
            fields = build_fields(question, question)
            self.post_event(question.account, "question.created", **fields, listing=LISTING)

    def reject_answer(self, answer: SimulatedMessage) -> None:
        answer.details["is_rejected"] = True
        self.post_event(answer.account, "answer.rejected", answerId=answer.details["answer_id"])

    def authenticate_account(self, account_id: str) -> SimulatedAccount:
        accounts = {account.id: account for account in self.list_accounts()}
        account = accounts.get(account_id) or abort(404)
        signature = parse_dict_header(request.headers.get("Shopbell-Signature", ""))
        timestamp = int(signature.get("t") or 0)
        expected = sign_data(account, b"%d.%b" % (timestamp, request.get_data()))
        is_recent = abs(get_current_time().timestamp() - timestamp) <= 300
        if account.is_revoked or not is_recent or signature.get("s") != expected:
            abort(401)
        return account

    def receive_event(self, account_id: str) -> ResponseReturnValue:
        account = self.authenticate_account(account_id)
        event = request.get_json()
        if event["type"] == "connection.verify":
            account.details["account_id"] = event["accountId"]
            return {"challengeResponse": sign_data(account, event["challenge"].encode())}
        if fault := self.pop_send_fault():
            return FAULT_RESPONSES[fault]
        question = self.find_question(account, event["threadId"]) or abort(410)
        if answer := self.find_answer(question):
            return "", 204 if answer.details.get("answer_id") == event["answerId"] else 409
        self.add_answer(question, event["text"]).details["answer_id"] = event["answerId"]
        return "", 204


def build_fields(question: SimulatedMessage, message: SimulatedMessage) -> dict[str, Any]:
    buyer = question.customer
    return {
        "questionId": question.id,
        "buyer": {"id": buyer.id, "name": buyer.name, "handle": buyer.handle},
        "text": message.text,
        "sentAt": message.created_at.isoformat(),
    }
