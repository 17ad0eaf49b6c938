from abc import ABC, abstractmethod

from shopbell.core.settings import Settings
from shopbell.models.channel import Provider


class WebhookRegistrar(ABC):
    """A ChannelAdapter whose provider takes the application's webhook URL through its API."""

    @abstractmethod
    def register_webhooks(self) -> None:
        """Point the provider's webhooks at this server. Repeatable."""


def build_webhook_url(settings: Settings, provider: Provider) -> str:
    return f"{settings.public_url}/webhooks/{provider}"
