from pydantic import SecretStr
from pydantic_settings import BaseSettings


class ModelSettings(BaseSettings):
    model_base_url: str | None = None
    model_name: str | None = None
    model_api_key: SecretStr | None = None
    model_deadline_seconds: float = 7.0
