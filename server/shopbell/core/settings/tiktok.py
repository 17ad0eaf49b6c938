from pydantic import SecretStr
from pydantic_settings import BaseSettings


class TikTokSettings(BaseSettings):
    tiktok_app_secret: SecretStr | None = None
