"""Google's authorization code flow, and requests with the tokens that it grants."""

from collections.abc import Sequence
from typing import Any
from urllib.parse import urlencode

import requests
from pydantic import BaseModel, Field

from shopbell.channels.accounts import ConnectionRequest
from shopbell.channels.errors import PermanentProviderError
from shopbell.channels.http import read_json, send_request
from shopbell.channels.response_checks import check_availability, convert_malformed_response
from shopbell.core.settings import Settings
from shopbell.integrations.google.errors import GoogleAccessError, read_result
from shopbell.models.google_connection import GoogleErrorReason, GoogleFeature

FEATURE_SCOPES = {
    GoogleFeature.SPREADSHEET: "https://www.googleapis.com/auth/drive.file",
    GoogleFeature.CALENDAR: "https://www.googleapis.com/auth/calendar.events.owned",
}


class GoogleGrant(BaseModel):
    account_id: str
    account_email: str
    credentials: dict[str, str] = Field(repr=False)
    # The requested features that the user allowed.
    features: list[GoogleFeature]


class GoogleOAuthClient:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    @property
    def is_configured(self) -> bool:
        settings = self.settings
        return bool(settings.google_oauth_client_id and settings.google_oauth_client_secret)

    def build_authorization_url(
        self, request: ConnectionRequest, features: Sequence[GoogleFeature]
    ) -> str:
        parameters = {
            "client_id": self.settings.google_oauth_client_id,
            "redirect_uri": request.redirect_uri,
            "response_type": "code",
            "scope": " ".join(["openid", "email", *(FEATURE_SCOPES[name] for name in features)]),
            "state": request.state,
            "access_type": "offline",
            # Without `consent`, only the first authorization returns a refresh token.
            "prompt": "consent select_account",
            "code_challenge": request.code_challenge,
            "code_challenge_method": "S256",
        }
        return f"{self.settings.google_authorization_url}?{urlencode(parameters)}"

    @convert_malformed_response()
    def exchange_code(
        self, request: ConnectionRequest, code: str, features: Sequence[GoogleFeature]
    ) -> GoogleGrant:
        tokens = self.request_tokens(
            grant_type="authorization_code",
            code=code,
            redirect_uri=request.redirect_uri,
            code_verifier=request.code_verifier,
        )
        credentials = {name: tokens[name] for name in ("access_token", "refresh_token")}
        session = GoogleSession(self, credentials)
        user = read_result(session.send_request("GET", self.settings.google_user_info_url))
        scopes = tokens["scope"].split()
        return GoogleGrant(
            account_id=user["sub"],
            account_email=user["email"],
            credentials=session.credentials,
            features=[feature for feature in features if FEATURE_SCOPES[feature] in scopes],
        )

    def request_tokens(self, **parameters: str) -> Any:
        client = {
            "client_id": self.settings.google_oauth_client_id,
            "client_secret": self.settings.google_oauth_client_secret.get_secret_value(),
        }
        url = f"{self.settings.google_oauth_url}/token"
        response = send_request("POST", url, data=client | parameters)
        check_availability(response.status_code, response.headers, "Google token request")
        body = read_json(response)
        if response.ok:
            return body
        if body["error"] == "invalid_grant":
            raise GoogleAccessError(GoogleErrorReason.ACCESS_REVOKED)
        raise PermanentProviderError(f"Google token request failed with {body['error']}")

    def revoke_grant(self, refresh_token: str) -> None:
        """Withdraw every scope of the account. Status 400 means that it was already withdrawn."""
        url = f"{self.settings.google_oauth_url}/revoke"
        response = send_request("POST", url, data={"token": refresh_token})
        check_availability(response.status_code, response.headers, "Google token revocation")


class GoogleSession:
    """Sends requests for one account. A refresh replaces `credentials`."""

    def __init__(self, oauth_client: GoogleOAuthClient, credentials: dict[str, str]) -> None:
        self.oauth_client = oauth_client
        self.settings = oauth_client.settings
        self.credentials = credentials

    def send_request(self, method: str, url: str, **options: Any) -> requests.Response:
        response = send_request(method, url, headers=self.build_headers(), **options)
        if response.status_code != 401:
            return response
        tokens = self.oauth_client.request_tokens(
            grant_type="refresh_token", refresh_token=self.credentials["refresh_token"]
        )
        self.credentials = self.credentials | {"access_token": tokens["access_token"]}
        return send_request(method, url, headers=self.build_headers(), **options)

    def build_headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.credentials['access_token']}"}
