from pydantic import SecretStr
from pydantic_settings import BaseSettings


class MetaSettings(BaseSettings):
    meta_app_id: str = ""
    meta_app_secret: SecretStr | None = None
    meta_verify_token: SecretStr | None = None
    meta_api_version: str = "v26.0"

    whatsapp_config_id: str = ""
    whatsapp_api_url: str = "https://graph.facebook.com"
    whatsapp_sdk_url: str = "https://connect.facebook.net/en_US/sdk.js"

    messenger_config_id: str = ""
    messenger_api_url: str = "https://graph.facebook.com"
    messenger_login_url: str = "https://www.facebook.com"

    instagram_app_id: str = ""
    instagram_app_secret: SecretStr | None = None
    instagram_api_url: str = "https://graph.instagram.com"
    instagram_authorization_url: str = "https://www.instagram.com/oauth/authorize"
    instagram_code_exchange_url: str = "https://api.instagram.com/oauth/access_token"
