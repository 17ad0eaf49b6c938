from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.marketplaces import build_marketplace_adapters
from shopbell.channels.meta import build_meta_adapters
from shopbell.channels.public_http import PublicHttpClient
from shopbell.channels.telegram.adapter import TelegramAdapter
from shopbell.channels.tiktok.adapter import TikTokAdapter
from shopbell.channels.website import WebsiteAdapter
from shopbell.core.settings import Settings
from shopbell.models.channel import Provider


def build_adapters(
    settings: Settings, public_http_client: PublicHttpClient
) -> dict[Provider, ChannelAdapter]:
    adapters = [
        *build_meta_adapters(settings, public_http_client),
        TikTokAdapter(settings, public_http_client),
        TelegramAdapter(settings, public_http_client),
        WebsiteAdapter(),
        *build_marketplace_adapters(settings, public_http_client),
    ]
    return {adapter.provider: adapter for adapter in adapters}
