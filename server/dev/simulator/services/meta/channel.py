"""Authorization codes, tokens, subscriptions and signed webhooks of Meta's three channels."""

import hmac
import json
import secrets
import time
from base64 import urlsafe_b64encode
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode

import requests
from flask import Blueprint, redirect, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SendFault, SimulatedChannel
from dev.simulator.consent import handle_consent
from dev.simulator.services.meta.graph import (
    META_APP_ID,
    get_access_token,
    get_meta_app_secret,
    raise_graph_error,
    raise_missing_object,
    require_parameter,
)
from dev.simulator.state import SimulatedAccount, SimulatedMessage, generate_numeric_id
from shopbell.core.clock import get_current_time

MEGABYTE = 1024 * 1024
MESSAGING_WINDOW = timedelta(hours=24)


@dataclass(frozen=True)
class AuthorizationGrant:
    accounts: list[SimulatedAccount]
    redirect_uri: str | None
    expires_at: float


class SimulatedMetaChannel(SimulatedChannel):
    app_id = META_APP_ID
    webhook_object: str
    code_lifetime: timedelta
    # The error code and HTTP status of each fault.
    fault_errors: dict[SendFault, tuple[int, int]]

    @classmethod
    def get_app_secret(cls) -> str:
        return get_meta_app_secret()

    def reset_state(self) -> None:
        super().reset_state()
        self.grants: dict[str, AuthorizationGrant] = {}

    def create_account(self, name: str) -> SimulatedAccount:
        account = super().create_account(name)
        account.details.update(
            owner_user_id=generate_numeric_id(), tokens={}, subscribed_fields=[], templates=[]
        )
        return account

    def create_graph_blueprint(self) -> Blueprint:
        """Return a blueprint for routes under a version, such as /v26.0."""
        graph = Blueprint("graph", __name__, url_prefix="/v<float:version>")
        graph.url_value_preprocessor(lambda endpoint, values: values.pop("version"))
        return graph

    def show_consent(self, redirect_uri: str) -> ResponseReturnValue:
        require_parameter(request.args.get("client_id") == self.app_id, "client_id")
        require_parameter(request.args.get("response_type") == "code", "response_type")

        def redirect_with(**parameters: str) -> ResponseReturnValue:
            query = urlencode(parameters | {"state": request.args.get("state", "")})
            return redirect(f"{redirect_uri}?{query}")

        return handle_consent(
            self,
            on_allow=lambda accounts: redirect_with(code=self.issue_code(accounts)),
            on_deny=lambda: redirect_with(error="access_denied", error_reason="user_denied"),
        )

    def issue_code(self, accounts: list[SimulatedAccount]) -> str:
        require_parameter(accounts, "account_names")
        for account in accounts:
            account.details["owner_user_id"] = accounts[0].details["owner_user_id"]
        code = secrets.token_urlsafe()
        expires_at = time.time() + self.code_lifetime.total_seconds()
        self.grants[code] = AuthorizationGrant(
            accounts, request.args.get("redirect_uri"), expires_at
        )
        return code

    def require_client_credentials(self) -> None:
        require_parameter(request.values.get("client_id") == self.app_id, "client_id")
        self.require_client_secret()

    def require_client_secret(self) -> None:
        is_valid = request.values.get("client_secret") == self.get_app_secret()
        require_parameter(is_valid, "client_secret")

    def redeem_code(self) -> list[SimulatedAccount]:
        self.require_client_credentials()
        grant = self.grants.pop(request.values.get("code", ""), None)
        if grant is None or grant.expires_at < time.time():
            raise_graph_error(100, "This authorization code has expired", subcode=36007)
        require_parameter(request.values.get("redirect_uri") == grant.redirect_uri, "redirect_uri")
        return grant.accounts

    def issue_token(
        self, accounts: list[SimulatedAccount], lifetime: timedelta | None = None, **details: Any
    ) -> str:
        token = f"EAA{secrets.token_hex(24)}"
        expires_at = time.time() + lifetime.total_seconds() if lifetime else None
        for account in accounts:
            account.details["tokens"][token] = {
                "issued_at": time.time(),
                "expires_at": expires_at,
                **details,
            }
        return token

    def build_token_response(
        self, accounts: list[SimulatedAccount], *, is_long_lived: bool
    ) -> dict[str, Any]:
        lifetime = timedelta(days=60) if is_long_lived else timedelta(hours=1)
        return {
            "access_token": self.issue_token(accounts, lifetime, is_long_lived=is_long_lived),
            "token_type": "bearer",
            "expires_in": int(lifetime.total_seconds()),
        }

    def authenticate_token(self, token: str) -> list[SimulatedAccount]:
        accounts = [
            account
            for account in self.list_accounts()
            if token in account.details["tokens"] and not account.is_revoked
        ]
        if not accounts:
            raise_graph_error(190, "Error validating access token", subcode=458, status_code=401)
        expires_at = accounts[0].details["tokens"][token]["expires_at"]
        if expires_at is not None and expires_at < time.time():
            raise_graph_error(190, "Session has expired", subcode=463, status_code=401)
        return accounts

    def get_token_details(self) -> dict[str, Any]:
        token = get_access_token()
        return self.authenticate_token(token)[0].details["tokens"][token]

    def authorize_account(self, account_id: str) -> SimulatedAccount:
        accounts = {account.id: account for account in self.authenticate_token(get_access_token())}
        if account_id not in accounts:
            raise_missing_object(account_id)
        return accounts[account_id]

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
