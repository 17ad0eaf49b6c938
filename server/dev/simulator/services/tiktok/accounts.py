"""TikTok's response envelope, authorization and webhook signature."""

import hmac
import json
import secrets
from typing import Any, NoReturn

from flask import Blueprint, abort, make_response, request
from flask.typing import ResponseReturnValue

from dev.simulator import token_grants
from dev.simulator.channel import SendFault, SimulatedChannel
from dev.simulator.service import SimulatorAddress
from dev.simulator.state import SimulatedAccount
from shopbell.channels.accounts import ChannelAccount
from shopbell.core.clock import get_current_time

APP_ID = "7300000000000000001"
APP_SECRET = "simulated-tiktok-app-secret"
TOKEN_LIFETIME_SECONDS = 86400
FAULT_ERRORS = {
    SendFault.RATE_LIMIT: (40100, "Requests made too frequently."),
    SendFault.TEMPORARY_ERROR: (51065, "System error."),
    SendFault.RECIPIENT_UNAVAILABLE: (40064, "The message is blocked by direct message rules."),
}


def build_response(**data: Any) -> dict[str, Any]:
    return {"code": 0, "message": "OK", "request_id": secrets.token_hex(16), "data": data}


def raise_error(code: int, message: str) -> NoReturn:
    abort(make_response(build_response() | {"code": code, "message": message}))


class TikTokAccountApi(SimulatedChannel):
    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "tiktok_app_id": APP_ID,
            "tiktok_app_secret": APP_SECRET,
            "tiktok_api_url": address.api_url,
            "tiktok_authorization_url": f"{address.browser_url}/authorize",
        }

    def reset_state(self) -> None:
        super().reset_state()
        self.callback_urls: dict[str, str] = {}

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.route("/authorize", methods=["GET", "POST"])(self.authorize_app)
        blueprint.post("/tt_user/oauth2/token/")(self.exchange_code)
        blueprint.post("/tt_user/oauth2/refresh_token/")(self.refresh_tokens)
        blueprint.post("/tt_user/oauth2/revoke/")(self.revoke_tokens)
        blueprint.post("/business/webhook/update/")(self.update_webhook)
        blueprint.get("/business/get/")(self.get_profile)

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        return token_grants.grant_token_pair(account, TOKEN_LIFETIME_SECONDS)

    def post_webhook(self, payload: Any) -> int:
        body = json.dumps(payload).encode()
        timestamp = int(get_current_time().timestamp())
        digest = hmac.new(APP_SECRET.encode(), b"%d.%b" % (timestamp, body), "sha256").hexdigest()
        headers = {
            "Content-Type": "application/json",
            "Tiktok-Signature": f"t={timestamp},s={digest}",
        }
        return self.send_webhook("/webhooks/tiktok", body, headers)

    def post_event(self, account: SimulatedAccount, event: str, content: dict[str, Any]) -> int:
        payload = {
            "client_key": APP_ID,
            "event": event,
            "create_time": int(get_current_time().timestamp()),
            "user_openid": account.id,
            "content": json.dumps(content),
        }
        return self.post_webhook(payload)

    def authenticate_account(self) -> SimulatedAccount:
        token = request.headers.get("Access-Token") or raise_error(40104, "Access token is empty.")
        account = token_grants.find_by_access_token(self.list_accounts(), token)
        if account is None:
            raise_error(40105, "Access token is incorrect or has been revoked.")
        if (request.get_json(silent=True) or request.values).get("business_id") != account.id:
            raise_error(40001, "No permission to operate this business_id.")
        return account

    def raise_send_fault(self) -> None:
        if fault := self.pop_send_fault():
            raise_error(*FAULT_ERRORS[fault])

    def authorize_app(self) -> ResponseReturnValue:
        if request.args["client_key"] != APP_ID or request.args["response_type"] != "code":
            abort(400, "client_key or response_type is invalid")
        if not request.args["redirect_uri"].endswith("/"):
            abort(400, "redirect_uri must end with a slash")
        return token_grants.handle_authorization(self, request.args["redirect_uri"])

    def exchange_code(self) -> ResponseReturnValue:
        body = read_client_request()
        account = token_grants.redeem_code(
            self.list_accounts(), body.get("auth_code"), body.get("redirect_uri")
        )
        if account is None or body.get("grant_type") != "authorization_code":
            raise_error(40110, "The authorization code is invalid.")
        return issue_tokens(account)

    def refresh_tokens(self) -> ResponseReturnValue:
        body = read_client_request()
        token = body.get("refresh_token")
        account = token_grants.find_by_refresh_token(self.list_accounts(), token)
        if account is None or body.get("grant_type") != "refresh_token":
            raise_error(40107, "The refresh token is invalid.")
        return issue_tokens(account)

    def revoke_tokens(self) -> ResponseReturnValue:
        token = read_client_request().get("access_token")
        account = token_grants.find_by_access_token(self.list_accounts(), token)
        if account is None:
            raise_error(40105, "Access token is incorrect or has been revoked.")
        token_grants.delete_tokens(account)
        return build_response()

    def update_webhook(self) -> ResponseReturnValue:
        body = read_client_request("app_id", "secret")
        if body.get("event_type") not in ("DIRECT_MESSAGE", "COMMENT"):
            raise_error(40002, "event_type is invalid.")
        self.callback_urls[body["event_type"]] = body["callback_url"]
        return build_response(event_type=body["event_type"], callback_url=body["callback_url"])

    def get_profile(self) -> ResponseReturnValue:
        account = self.authenticate_account()
        profile = {"username": f"shop{account.id}", "display_name": account.name}
        fields = json.loads(request.args["fields"])
        return build_response(**{name: profile[name] for name in fields})


def read_client_request(id_key: str = "client_id", secret_key: str = "client_secret") -> Any:
    body = request.get_json()
    if (body.get(id_key), body.get(secret_key)) != (APP_ID, APP_SECRET):
        raise_error(40101, "The secret does not match the app.")
    return body


def issue_tokens(account: SimulatedAccount) -> dict[str, Any]:
    requested_scopes = account.details.get("grant", {}).get("scope", "").split(",")
    declined_scopes = account.details.get("declined_scopes", [])
    return build_response(
        **token_grants.issue_token_pair(account, TOKEN_LIFETIME_SECONDS),
        open_id=account.id,
        scope=",".join(scope for scope in requested_scopes if scope not in declined_scopes),
        refresh_token_expires_in=365 * 86400,
    )
