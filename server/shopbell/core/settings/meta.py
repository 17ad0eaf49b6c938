from pydantic import SecretStr
from pydantic_settings import BaseSettings


class MetaSettings(BaseSettings):
    meta_app_secret: SecretStr | None = None
