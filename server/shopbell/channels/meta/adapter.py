import mimetypes
from abc import abstractmethod
from collections.abc import Iterable
from dataclasses import replace
from datetime import timedelta
from pathlib import PurePosixPath
from typing import Any
from urllib.parse import unquote, urlsplit

from werkzeug import Request, Response

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.content import is_web_url
from shopbell.channels.errors import ChannelAccessError, PermanentProviderError
from shopbell.channels.events import ChannelEvent
from shopbell.channels.file_downloads import download_file
from shopbell.channels.meta.errors import ErrorRules
from shopbell.channels.meta.graph import GraphClient
from shopbell.channels.meta.owner_callbacks import OWNER_CALLBACK_OBJECT, parse_owner_callback
from shopbell.channels.meta.signatures import verify_body_signature
from shopbell.channels.outbound import MediaContent
from shopbell.channels.parsing import parse_entries
from shopbell.channels.public_http import PublicHttpClient
from shopbell.channels.response_checks import mark_repeatable
from shopbell.core.clock import get_current_time
from shopbell.core.security import compare_secrets
from shopbell.core.settings import Settings

# Meta unsubscribes an account after an hour of failed webhooks, so subscriptions are renewed daily.
# The extra hour exceeds the age below which Instagram refuses to refresh a token.
REFRESH_INTERVAL = timedelta(hours=25)


class MetaAdapter(ChannelAdapter):
    """The webhook transport and API access that WhatsApp, Instagram and Messenger share."""

    # The `object` of this provider's webhook bodies.
    webhook_object: str
    error_rules: ErrorRules

    def __init__(self, settings: Settings, public_http_client: PublicHttpClient) -> None:
        self.settings = settings
        self.public_http_client = public_http_client

    @property
    @abstractmethod
    def api_url(self) -> str: ...

    @abstractmethod
    def parse_entry(self, entry: Any) -> Iterable[ChannelEvent]: ...

    @property
    def app_secrets(self) -> list[str]:
        """The secrets that may sign a webhook or callback. The first is the OAuth client secret."""
        secret = self.settings.meta_app_secret
        return [secret.get_secret_value()] if secret else []

    def answer_challenge(self, request: Request) -> Response | None:
        verify_token = self.settings.meta_verify_token
        if not verify_token or request.args.get("hub.mode") != "subscribe":
            return None
        received_token = request.args.get("hub.verify_token", "")
        if not compare_secrets(received_token, verify_token.get_secret_value()):
            return None
        return Response(request.args.get("hub.challenge", ""), mimetype="text/plain")

    def verify_webhook(self, request: Request) -> bool:
        signature = request.headers.get("X-Hub-Signature-256", "")
        return verify_body_signature(request.get_data(), signature, self.app_secrets)

    def parse_webhook(self, payload: Any) -> Iterable[ChannelEvent]:
        if payload["object"] == OWNER_CALLBACK_OBJECT:
            return [parse_owner_callback(payload)]
        if payload["object"] == self.webhook_object:
            return parse_entries(payload["entry"], self.parse_entry)
        return []

    def create_token_client(self, access_token: str | None) -> GraphClient:
        base_url = f"{self.api_url}/{self.settings.meta_api_version}"
        return GraphClient(base_url, access_token, self.error_rules)

    def create_client(self, account: ChannelAccount) -> GraphClient:
        if "access_token" not in account.credentials:
            raise ChannelAccessError("account.credentials has no access_token")
        return self.create_token_client(account.credentials["access_token"])

    def fetch_facebook_token(self, **grant: str) -> str:
        response = self.create_token_client(None).fetch_object(
            "oauth/access_token",
            client_id=self.settings.meta_app_id,
            client_secret=self.app_secrets[0],
            **grant,
        )
        return str(response["access_token"])

    @mark_repeatable()
    def download_url(
        self, url: str, max_bytes: int, headers: dict[str, str] | None = None
    ) -> MediaContent:
        if not is_web_url(url):
            raise PermanentProviderError("media url has no HTTP scheme")
        path = PurePosixPath(unquote(urlsplit(url).path))
        media = download_file(
            self.public_http_client, url, file_name=path.name, max_bytes=max_bytes, headers=headers
        )
        if path.suffix:
            return media
        return replace(media, file_name=f"file{mimetypes.guess_extension(media.mime) or ''}")


def schedule_refresh(account: ChannelAccount) -> ChannelAccount:
    return replace(account, refresh_due_at=get_current_time() + REFRESH_INTERVAL)
