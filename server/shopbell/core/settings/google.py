from pydantic import SecretStr
from pydantic_settings import BaseSettings


class GoogleSettings(BaseSettings):
    google_oauth_client_id: str = ""
    google_oauth_client_secret: SecretStr = SecretStr("")
    google_authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    google_oauth_url: str = "https://oauth2.googleapis.com"
    google_user_info_url: str = "https://openidconnect.googleapis.com/v1/userinfo"
    google_sheets_url: str = "https://sheets.googleapis.com/v4"
    google_calendar_url: str = "https://www.googleapis.com/calendar/v3"
