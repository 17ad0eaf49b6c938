from pydantic import SecretStr
from pydantic_settings import BaseSettings


class TelegramSettings(BaseSettings):
    telegram_bot_token: SecretStr | None = None
