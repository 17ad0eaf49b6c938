from dataclasses import asdict, dataclass

from dev.simulator.channel import SAMPLE_POSTS, SimulatedChannel
from dev.simulator.state import SimulatedAccount, SimulatedCustomer
from shopbell.integrations.container import get_adapter
from shopbell.models.channel import Channel, Provider
from shopbell.models.comment import CommentReply
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from tests.support.database import list_rows
from tests.support.factories import ChannelFactory
from tests.support.worker import InlineWorker

POST_IDS = list(SAMPLE_POSTS)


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
        self.run_pipeline()
        return message

    def post_comment(self, text, post_id=POST_IDS[0]):
        return self.service.post_comment(self.account, self.customer, text, post_id)

    def send_comment(self, text, post_id=POST_IDS[0]):
        comment = self.post_comment(text, post_id)
        self.run_pipeline()
        return comment

    def run_pipeline(self):
        """Run the queued tasks. If no webhook arrived, wait for the provider's next poll."""
        poll_interval = get_adapter(self.service.name).poll_interval
        if poll_interval and not self.worker.queued_tasks:
            self.worker.clock.shift(poll_interval)
            self.worker.run_task("enqueue_due_polls")
        self.worker.run_queued_tasks()

    @property
    def comment_replies(self):
        """The texts of the server's comments that are public at the provider."""
        return [
            comment.text
            for comment in self.service.state.comments
            if comment.account is self.account and comment.author == "api" and not comment.is_hidden
        ]

    @property
    def comment(self):
        [comment] = list_rows(CommentReply, channel_id=self.channel.id)
        return comment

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
