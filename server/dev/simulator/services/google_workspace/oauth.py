import secrets
from typing import Any
from urllib.parse import urlencode

from flask import Blueprint, abort, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.simulator.services.google_workspace.accounts import (
    CALENDAR_SCOPE,
    SHEETS_SCOPE,
    GoogleAccount,
    authenticate_request,
)
from dev.simulator.state import SimulatorState
from dev.simulator.token_grants import has_valid_code_verifier

CLIENT_ID = "shopbell-server-dev.apps.googleusercontent.com"
CLIENT_SECRET = "google-client-secret"
IDENTITY_SCOPES = ["openid", "email"]
SCOPE_LABELS = {
    SHEETS_SCOPE: "Create and edit its own spreadsheet",
    CALENDAR_SCOPE: "See and edit the events of your calendar",
}


class OAuthApi:
    def __init__(self, state: SimulatorState) -> None:
        self.state = state
        self.grants_by_code: dict[str, dict[str, Any]] = {}

    @property
    def accounts(self) -> dict[str, GoogleAccount]:
        return self.state.service_data.setdefault("google_accounts", {})

    def get_account(self, email: str) -> GoogleAccount:
        return self.accounts.setdefault(email, GoogleAccount(email=email))

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.route("/o/oauth2/v2/auth", methods=["GET", "POST"])(self.handle_consent)
        blueprint.post("/token")(self.issue_tokens)
        blueprint.post("/revoke")(self.revoke_token)
        blueprint.get("/v1/userinfo")(self.get_user_info)

    def handle_consent(self) -> ResponseReturnValue:
        query = request.args
        requested_scopes = [name for name in query["scope"].split() if name not in IDENTITY_SCOPES]
        if (query["client_id"], query["response_type"]) != (CLIENT_ID, "code"):
            abort(400, "client_id or response_type is invalid")
        if set(requested_scopes) - set(SCOPE_LABELS):
            abort(400, "scope is invalid")
        if request.method == "GET":
            labels = {scope: SCOPE_LABELS[scope] for scope in requested_scopes}
            email = next(reversed(self.accounts), "owner@example.com")
            return render_template("google_consent.html", labels=labels, email=email)
        result = {"error": "access_denied"}
        if request.form["decision"] == "allow":
            result = {"code": secrets.token_urlsafe()}
            scopes = [name for name in request.form.getlist("scope") if name in requested_scopes]
            self.grants_by_code[result["code"]] = query.to_dict() | {
                "account": self.get_account(request.form["email"]),
                "scopes": IDENTITY_SCOPES + scopes,
            }
        return redirect(f"{query['redirect_uri']}?{urlencode(result | {'state': query['state']})}")

    def issue_tokens(self) -> ResponseReturnValue:
        if (request.form["client_id"], request.form["client_secret"]) != (CLIENT_ID, CLIENT_SECRET):
            return {"error": "invalid_client"}, 401
        is_refresh = request.form["grant_type"] == "refresh_token"
        tokens = self.refresh_tokens() if is_refresh else self.redeem_code()
        return tokens or ({"error": "invalid_grant", "error_description": "Bad Request"}, 400)

    def redeem_code(self) -> dict[str, Any] | None:
        grant = self.grants_by_code.pop(request.form["code"], None)
        if grant is None or grant["redirect_uri"] != request.form["redirect_uri"]:
            return None
        if not has_valid_code_verifier(grant["code_challenge"]):
            return None
        account = grant["account"]
        is_new_consent = not account.refresh_tokens or "consent" in grant.get("prompt", "")
        if grant.get("access_type") == "offline" and is_new_consent:
            return account.issue_token_pair(grant["scopes"])
        return account.issue_access_token(grant["scopes"])

    def refresh_tokens(self) -> dict[str, Any] | None:
        for account in self.accounts.values():
            if scopes := account.refresh_tokens.get(request.form["refresh_token"]):
                return account.issue_access_token(scopes)
        return None

    def revoke_token(self) -> ResponseReturnValue:
        for account in self.accounts.values():
            if request.form["token"] in account.refresh_tokens:
                account.revoke_access()
                return {}
        return {"error": "invalid_token"}, 400

    def get_user_info(self) -> dict[str, Any]:
        account = self.authenticate_request("openid")
        return {"sub": account.id, "email": account.email, "email_verified": True}

    def authenticate_request(self, scope: str) -> GoogleAccount:
        return authenticate_request(self.accounts.values(), scope)
