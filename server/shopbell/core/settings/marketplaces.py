from pydantic_settings import BaseSettings


class MarketplaceSettings(BaseSettings):
    ebay_client_id: str | None = None
