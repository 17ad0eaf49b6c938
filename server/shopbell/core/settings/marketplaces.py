from pydantic import SecretStr
from pydantic_settings import BaseSettings


class MarketplaceSettings(BaseSettings):
    mercado_libre_app_id: str = ""
    mercado_libre_app_secret: SecretStr = SecretStr("")
    mercado_libre_api_url: str = "https://api.mercadolibre.com"
    # {domain} is the marketplace's domain in the seller's country.
    mercado_libre_authorization_url: str = "https://auth.{domain}/authorization"

    ebay_client_id: str = ""
    ebay_client_secret: SecretStr = SecretStr("")
    ebay_ru_name: str = ""
    ebay_verification_token: SecretStr = SecretStr("")
    ebay_alert_email: str = ""
    ebay_api_url: str = "https://api.ebay.com"
    ebay_identity_api_url: str = "https://apiz.ebay.com"
    ebay_authorization_url: str = "https://auth.ebay.com/oauth2/authorize"

    trendyol_api_url: str = "https://apigw.trendyol.com/integration"
    trendyol_integrator_name: str = "Shopbell"
