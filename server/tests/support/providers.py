"""Lists of providers to parametrize tests with."""

from dev.settings import load_dev_settings
from shopbell.channels.comments import CommentAdapter
from shopbell.channels.public_http import PublicHttpClient
from shopbell.channels.registry import build_adapters
from shopbell.models.channel import ChannelKind

ADAPTERS = build_adapters(load_dev_settings(), PublicHttpClient()).values()


def list_providers(predicate=lambda adapter: True):
    """Return the names of the external providers whose adapter satisfies `predicate`."""
    return [
        adapter.provider.value
        for adapter in ADAPTERS
        if adapter.kind is not ChannelKind.WEBSITE and predicate(adapter)
    ]


PROVIDERS = list_providers()
DIRECT_MESSAGE_PROVIDERS = list_providers(
    lambda adapter: adapter.kind is not ChannelKind.MARKETPLACE
)
COMMENT_PROVIDERS = list_providers(lambda adapter: isinstance(adapter, CommentAdapter))
CREDENTIAL_PROVIDERS = ["trendyol", "other_marketplace"]
AUTHORIZATION_PROVIDERS = [name for name in PROVIDERS if name not in CREDENTIAL_PROVIDERS]
