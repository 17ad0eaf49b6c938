"""Server settings. Each field is read from the environment variable of the same name."""

from typing import Annotated, Literal, cast

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict
from sqlalchemy import make_url

from shopbell.core.settings.connections import ConnectionSettings
from shopbell.core.settings.google import GoogleSettings
from shopbell.core.settings.marketplaces import MarketplaceSettings
from shopbell.core.settings.media import MediaSettings
from shopbell.core.settings.meta import MetaSettings
from shopbell.core.settings.model import ModelSettings
from shopbell.core.settings.push import PushSettings
from shopbell.core.settings.telegram import TelegramSettings
from shopbell.core.settings.tiktok import TikTokSettings

BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]
LongSecret = Annotated[SecretStr, Field(min_length=32)]


class Settings(
    ModelSettings,
    MediaSettings,
    PushSettings,
    ConnectionSettings,
    MetaSettings,
    TikTokSettings,
    TelegramSettings,
    MarketplaceSettings,
    GoogleSettings,
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    redis_url: str = Field(repr=False)
    secret_key: LongSecret
    public_url: BaseUrl

    # Defaults to secret_key.
    encryption_key: LongSecret | None = None
    encryption_fallback_keys: list[LongSecret] = Field(default_factory=list)
    metrics_token: LongSecret | None = None
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    database_pool_size: int = Field(default=10, ge=1)
    ratelimit_enabled: bool = True
    trusted_proxy_count: int = Field(default=0, ge=0)
    # Browser origins that may call the owner API. The phone app needs none.
    cors_origins: list[str] = Field(default_factory=list)

    google_client_ids: list[str] = Field(default_factory=list)
    google_certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"

    smtp_host: str = ""
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str = ""

    reply_debounce_seconds: float = Field(default=1.5, ge=0)
    reply_max_delay_seconds: float = Field(default=4.0, ge=0)

    @property
    def redis_key_prefix(self) -> str:
        """Separate deployments that share a Redis, whose pub/sub ignores the database number."""
        return f"{make_url(self.database_url).database}:"


def load_settings() -> Settings:
    """Read the environment, or exit naming each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            # An error that spans several settings has no location.
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
        raise SystemExit("Invalid environment. " + "; ".join(problems)) from None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
