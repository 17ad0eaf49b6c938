"""Authorization codes and access tokens of Meta's three channels."""

import secrets
import time
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from urllib.parse import urlencode

from flask import redirect, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SimulatedChannel
from dev.simulator.consent import handle_consent
from dev.simulator.services.meta.graph import (
    META_APP_ID,
    get_access_token,
    get_meta_app_secret,
    raise_graph_error,
    raise_missing_object,
    require_parameter,
)
from dev.simulator.state import SimulatedAccount, generate_numeric_id


@dataclass(frozen=True)
class AuthorizationGrant:
    accounts: list[SimulatedAccount]
    redirect_uri: str | None
    expires_at: float


class MetaAuthorizationApi(SimulatedChannel):
    app_id = META_APP_ID
    code_lifetime: timedelta

    @classmethod
    def get_app_secret(cls) -> str:
        return get_meta_app_secret()

    def reset_state(self) -> None:
        super().reset_state()
        self.grants: dict[str, AuthorizationGrant] = {}

    def create_account(self, name: str) -> SimulatedAccount:
        account = super().create_account(name)
        account.details.update(owner_user_id=generate_numeric_id(), tokens={})
        return account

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

    def redeem_token(self) -> list[SimulatedAccount]:
        self.require_client_credentials()
        return self.authenticate_token(request.args["fb_exchange_token"])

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
