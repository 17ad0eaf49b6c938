from dataclasses import asdict, dataclass

from dev.simulator.channel import SimulatedChannel
from dev.simulator.state import SimulatedAccount, SimulatedCustomer
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, Provider
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from tests.support.database import list_rows
from tests.support.factories import ChannelFactory
from tests.support.worker import InlineWorker


@dataclass
class Chat:
    """One customer on one connected channel, driven through the simulator and its webhooks."""

    service: SimulatedChannel
    account: SimulatedAccount
    customer: SimulatedCustomer
    channel: Channel
    worker: InlineWorker

    def post_message(self, text="", **options):
        """Deliver the provider's webhook without running the worker."""
        return self.service.send_message(self.account, self.customer, text, **options)

    def send_message(self, text="", **options):
        """Deliver the provider's webhook and run the pipeline to its end."""
        message = self.post_message(text, **options)
        self.worker.run_queued_tasks()
        return message

    @property
    def replies(self):
        """The texts that the provider accepted from the server."""
        return [message.text for message in self.service.list_messages(self.account, "api")]

    @property
    def conversation(self):
        [conversation] = list_rows(Conversation, channel_id=self.channel.id)
        return conversation

    @property
    def messages(self):
        return list_rows(Message, channel_id=self.channel.id)


def create_chat(business, service, worker):
    account = service.create_account(business.name)
    channel = ChannelFactory(
        business=business,
        provider=Provider(service.name),
        kind=get_adapter(service.name).kind,
        allowed_domain=None,
        **asdict(service.grant_access(account)),
    )
    customer = SimulatedCustomer(name="Lucía Moreno", handle="lucia_moreno")
    return Chat(service, account, customer, channel, worker)
