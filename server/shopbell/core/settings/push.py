from pydantic import SecretStr
from pydantic_settings import BaseSettings


class PushSettings(BaseSettings):
    expo_push_url: str = "https://exp.host/--/api/v2/push"
    expo_access_token: SecretStr | None = None
