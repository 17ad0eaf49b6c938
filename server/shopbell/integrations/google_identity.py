from dataclasses import dataclass
from functools import partial
from typing import cast

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token

from shopbell.core.errors import UnauthorizedError, UnavailableError
from shopbell.core.owner_text import OwnerText
from shopbell.core.settings import Settings

GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 10
CERTIFICATE_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str


class InvalidGoogleTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", OwnerText("Google couldn't confirm that account."))


class GoogleTokenVerifier:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        # Without the cache, every verification downloads Google's certificates.
        transport = Request(CacheControl(requests.Session()))
        self.send_request = cast(Request, partial(transport, timeout=CERTIFICATE_TIMEOUT_SECONDS))

    def verify_id_token(self, id_token: str) -> GoogleIdentity:
        if not self.settings.google_client_ids:
            raise UnavailableError(
                "not_configured", OwnerText("Google sign-in isn't set up on this server.")
            )
        try:
            claims = verify_token(
                id_token,
                self.send_request,
                audience=self.settings.google_client_ids,
                certs_url=self.settings.google_certificates_url,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            raise UnavailableError(
                "provider_unavailable",
                OwnerText("We couldn't reach Google. Try again in a moment."),
            ) from error
        except (GoogleAuthError, ValueError) as error:
            raise InvalidGoogleTokenError from error
        if claims.get("iss") not in GOOGLE_ISSUERS or claims.get("email_verified") is not True:
            raise InvalidGoogleTokenError
        return GoogleIdentity(subject=claims["sub"], email=claims["email"].lower())
