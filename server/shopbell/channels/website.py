from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.capabilities import MEGABYTE, ChannelCapabilities
from shopbell.channels.outbound import OutboundMessage
from shopbell.models.channel import ChannelKind, Provider


class WebsiteAdapter(ChannelAdapter):
    provider = Provider.WEBSITE
    kind = ChannelKind.WEBSITE
    capabilities = ChannelCapabilities(
        text_limit=4096, media_limits={"*": 25 * MEGABYTE}, has_visitor_socket=True
    )

    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        """The bubble reads sent messages from this server, so there is no provider to call."""
        return str(message.id)
