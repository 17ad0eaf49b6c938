from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.meta.whatsapp.adapter import WhatsAppAdapter
from shopbell.channels.public_http import PublicHttpClient
from shopbell.core.settings import Settings


def build_meta_adapters(
    settings: Settings, public_http_client: PublicHttpClient
) -> list[ChannelAdapter]:
    return [WhatsAppAdapter(settings, public_http_client)]
