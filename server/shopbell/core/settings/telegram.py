from pydantic import SecretStr
from pydantic_settings import BaseSettings


class TelegramSettings(BaseSettings):
    telegram_bot_token: SecretStr = SecretStr("")
    telegram_bot_username: str = ""
    telegram_webhook_secret: SecretStr = SecretStr("")
    telegram_api_url: str = "https://api.telegram.org"
    telegram_link_url: str = "https://t.me"
