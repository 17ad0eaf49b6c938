from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.marketplaces.connector.adapter import ConnectorAdapter
from shopbell.channels.marketplaces.ebay.adapter import EbayAdapter
from shopbell.channels.marketplaces.mercado_libre.adapter import MercadoLibreAdapter
from shopbell.channels.marketplaces.trendyol.adapter import TrendyolAdapter
from shopbell.channels.public_http import PublicHttpClient
from shopbell.core.settings import Settings


def build_marketplace_adapters(
    settings: Settings, public_http_client: PublicHttpClient
) -> list[ChannelAdapter]:
    return [
        MercadoLibreAdapter(settings),
        EbayAdapter(settings, public_http_client),
        TrendyolAdapter(settings),
        ConnectorAdapter(settings, public_http_client),
    ]
