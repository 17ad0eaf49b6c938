from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.meta.instagram import InstagramAdapter
from shopbell.channels.meta.messenger import MessengerAdapter
from shopbell.channels.meta.whatsapp.adapter import WhatsAppAdapter
from shopbell.channels.public_http import PublicHttpClient
from shopbell.core.settings import Settings


def build_meta_adapters(
    settings: Settings, public_http_client: PublicHttpClient
) -> list[ChannelAdapter]:
    adapter_classes = (WhatsAppAdapter, InstagramAdapter, MessengerAdapter)
    return [adapter_class(settings, public_http_client) for adapter_class in adapter_classes]
