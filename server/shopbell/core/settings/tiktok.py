from pydantic import SecretStr
from pydantic_settings import BaseSettings


class TikTokSettings(BaseSettings):
    tiktok_app_id: str = ""
    tiktok_app_secret: SecretStr = SecretStr("")
    tiktok_api_url: str = "https://business-api.tiktok.com/open_api/v1.3"
    tiktok_authorization_url: str = "https://www.tiktok.com/v2/auth/authorize"
