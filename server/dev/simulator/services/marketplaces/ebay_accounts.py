"""eBay's error format, authorization and Identity API."""

from typing import Any, NoReturn

from flask import Blueprint, abort, make_response, request
from flask.typing import ResponseReturnValue

from dev.settings import API_PORT, DEV_HOST
from dev.simulator import token_grants
from dev.simulator.channel import SimulatedChannel
from dev.simulator.service import SimulatorAddress
from dev.simulator.state import SimulatedAccount
from shopbell.channels.accounts import ChannelAccount
from shopbell.core.clock import get_current_time

CLIENT_ID = "Shopbell-Dev-PRD-0001"
CLIENT_SECRET = "simulated-ebay-client-secret"
RU_NAME = "Shopbell-Dev-RuName"
RU_NAME_CALLBACK_URL = f"http://{DEV_HOST}:{API_PORT}/connections/ebay/callback/"
APPLICATION_TOKEN = "simulated-ebay-application-token"
VERIFICATION_TOKEN = "simulated-ebay-verification-token-0001"
TOKEN_LIFETIME_SECONDS = 7200
BASE_SCOPE = "https://api.ebay.com/oauth/api_scope"


def raise_error(status: int, error_id: int, message: str) -> NoReturn:
    error = {"errorId": error_id, "domain": "API", "category": "REQUEST", "message": message}
    abort(make_response({"errors": [error]}, status))


class EbayAccountApi(SimulatedChannel):
    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "ebay_client_id": CLIENT_ID,
            "ebay_client_secret": CLIENT_SECRET,
            "ebay_ru_name": RU_NAME,
            "ebay_verification_token": VERIFICATION_TOKEN,
            "ebay_alert_email": "operator@shopbell.example.com",
            "ebay_api_url": address.api_url,
            "ebay_identity_api_url": f"{address.api_url}/apiz",
            "ebay_authorization_url": f"{address.browser_url}/oauth2/authorize",
        }

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.route("/oauth2/authorize", methods=["GET", "POST"])(self.authorize_app)
        blueprint.post("/identity/v1/oauth2/token")(self.issue_tokens)
        blueprint.get("/apiz/commerce/identity/v1/user/")(self.get_user)

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        return token_grants.grant_token_pair(
            account,
            TOKEN_LIFETIME_SECONDS,
            identifiers=[account.id, account.name.lower()],
            poll_cursor=get_current_time().isoformat(timespec="seconds"),
        )

    def authenticate_seller(self, scope: str) -> SimulatedAccount:
        token = token_grants.get_bearer_token()
        account = token_grants.find_by_access_token(self.list_accounts(), token)
        if account is None:
            raise_error(401, 1001, "Invalid access token")
        grant = account.details.get("grant")
        if grant and f"{BASE_SCOPE}/{scope}" not in grant["scope"].split():
            raise_error(403, 1100, "Access denied")
        return account

    def authorize_app(self) -> ResponseReturnValue:
        if (request.args["client_id"], request.args["redirect_uri"]) != (CLIENT_ID, RU_NAME):
            abort(400, "client_id is unknown, or redirect_uri is not its RuName")
        return token_grants.handle_authorization(self, RU_NAME_CALLBACK_URL)

    def issue_tokens(self) -> ResponseReturnValue:
        form, login, accounts = request.form, request.authorization, self.list_accounts()
        if not login or (login.username, login.password) != (CLIENT_ID, CLIENT_SECRET):
            return {"error": "invalid_client"}, 401
        if form["grant_type"] == "client_credentials" and form["scope"] == BASE_SCOPE:
            return {"access_token": APPLICATION_TOKEN, "expires_in": TOKEN_LIFETIME_SECONDS}
        if form["grant_type"] == "refresh_token":
            if account := token_grants.find_by_refresh_token(accounts, form["refresh_token"]):
                return token_grants.issue_access_token(account, TOKEN_LIFETIME_SECONDS)
        elif account := token_grants.redeem_code(accounts, form["code"], form["redirect_uri"]):
            return token_grants.issue_token_pair(account, TOKEN_LIFETIME_SECONDS)
        return {"error": "invalid_grant"}, 400

    def get_user(self) -> ResponseReturnValue:
        account = self.authenticate_seller("commerce.identity.readonly")
        return {"userId": account.id, "username": account.name}


def authenticate_application() -> None:
    if token_grants.get_bearer_token() != APPLICATION_TOKEN:
        raise_error(401, 1001, "Invalid access token")
