from collections.abc import Mapping
from dataclasses import dataclass
from typing import cast

from flask import current_app

from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.public_http import PublicHttpClient
from shopbell.channels.registry import build_adapters
from shopbell.core.settings import Settings
from shopbell.integrations.expo_push import ExpoPushClient
from shopbell.integrations.google.oauth import GoogleOAuthClient
from shopbell.integrations.google_identity import GoogleTokenVerifier
from shopbell.integrations.mail import SmtpMailer
from shopbell.integrations.media_storage import MediaStorage
from shopbell.integrations.model_server import ModelClient
from shopbell.integrations.transcription import TranscriptionClient
from shopbell.integrations.web_pages import PageFetcher
from shopbell.models.channel import Provider


@dataclass(frozen=True)
class Integrations:
    """The clients of every external service except PostgreSQL and Redis."""

    adapters: Mapping[Provider, ChannelAdapter]
    google_oauth_client: GoogleOAuthClient
    google_token_verifier: GoogleTokenVerifier
    mailer: SmtpMailer
    media_storage: MediaStorage
    model_client: ModelClient
    page_fetcher: PageFetcher
    push_client: ExpoPushClient
    transcription_client: TranscriptionClient


def build_integrations(settings: Settings, public_http_client: PublicHttpClient) -> Integrations:
    return Integrations(
        adapters=build_adapters(settings, public_http_client),
        google_oauth_client=GoogleOAuthClient(settings),
        google_token_verifier=GoogleTokenVerifier(settings),
        mailer=SmtpMailer(settings),
        media_storage=MediaStorage(settings),
        model_client=ModelClient(settings),
        page_fetcher=PageFetcher(public_http_client),
        push_client=ExpoPushClient(settings),
        transcription_client=TranscriptionClient(settings),
    )


def get_integrations() -> Integrations:
    return cast(Integrations, current_app.extensions["integrations"])


def get_adapter(provider: Provider) -> ChannelAdapter:
    return get_integrations().adapters[provider]
