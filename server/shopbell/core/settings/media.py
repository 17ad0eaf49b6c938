from pydantic_settings import BaseSettings


class MediaSettings(BaseSettings):
    media_storage_url: str = "var/media"
