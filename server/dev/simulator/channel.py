"""What the console and the contract tests can do on any simulated channel."""

from abc import abstractmethod
from collections import deque
from enum import StrEnum, auto

from werkzeug.utils import secure_filename

from dev.simulator.service import SimulatedService
from dev.simulator.state import (
    Author,
    SimulatedAccount,
    SimulatedComment,
    SimulatedCustomer,
    SimulatedMessage,
)
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.outbound import MediaContent

PROVIDER_TITLES = {"whatsapp": "WhatsApp", "tiktok": "TikTok", "ebay": "eBay"}


class SendFault(StrEnum):
    """A failure that the service reports in its provider's own error format."""

    RATE_LIMIT = auto()
    TEMPORARY_ERROR = auto()
    RECIPIENT_UNAVAILABLE = auto()


class SimulatedChannel(SimulatedService):
    """`name` is the channel's Provider value."""

    @property
    def title(self) -> str:
        return PROVIDER_TITLES.get(self.name, self.name.replace("_", " ").title())

    def reset_state(self) -> None:
        # Each send call consumes one fault, if there is any, and fails with it.
        self.send_faults: deque[SendFault] = deque()

    def create_account(self, name: str) -> SimulatedAccount:
        account = SimulatedAccount(provider=self.name, name=name)
        self.state.accounts.append(account)
        return account

    def list_accounts(self) -> list[SimulatedAccount]:
        return [account for account in self.state.accounts if account.provider == self.name]

    def list_messages(
        self, account: SimulatedAccount, author: Author | None = None
    ) -> list[SimulatedMessage]:
        return [
            message
            for message in self.state.messages
            if message.account is account and author in (None, message.author)
        ]

    def resolve_customer(self, account: SimulatedAccount, name: str) -> SimulatedCustomer:
        """Return the customer of `account` who is called `name`, or else a new one."""
        for entry in [*self.state.messages, *self.state.comments]:
            if entry.account is account and entry.customer and entry.customer.name == name:
                return entry.customer
        return SimulatedCustomer(name=name, handle=secure_filename(name).lower() or None)

    def revoke_access(self, account: SimulatedAccount) -> None:
        """Remove Shopbell's access, as the owner would in the provider's settings."""
        account.is_revoked = True

    def pop_send_fault(self) -> SendFault | None:
        return self.send_faults.popleft() if self.send_faults else None

    def send_message(
        self,
        account: SimulatedAccount,
        customer: SimulatedCustomer,
        text: str = "",
        *,
        media: MediaContent | None = None,
        author: Author = "customer",
    ) -> SimulatedMessage:
        """Write as the customer, or as the owner in the provider's own app."""
        message = SimulatedMessage(
            account=account, customer=customer, author=author, text=text, media=media
        )
        self.state.messages.append(message)
        self.publish_message(message)
        return message

    @abstractmethod
    def publish_message(self, message: SimulatedMessage) -> None:
        """Send the webhook that the provider sends for `message`, if any. Repeatable."""

    @abstractmethod
    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        """Skip the connection flow and return what it would have stored."""

    def get_connection_fields(self, account: SimulatedAccount) -> dict[str, str]:
        """Return what the owner of `account` would type into the connection form."""
        return {}


class SimulatedCommentChannel(SimulatedChannel):
    def post_comment(
        self, account: SimulatedAccount, customer: SimulatedCustomer | None, text: str, post_id: str
    ) -> SimulatedComment:
        """Comment on a post of SAMPLE_POSTS as `customer`, or as the owner if that is None."""
        author = "customer" if customer else "owner"
        comment = SimulatedComment(
            account=account, author=author, post_id=post_id, text=text, customer=customer
        )
        self.add_comment(comment)
        return comment

    def add_comment(self, comment: SimulatedComment) -> None:
        self.state.comments.append(comment)
        self.publish_comments([comment])

    def remove_comment(self, comment: SimulatedComment) -> None:
        """A subclass whose provider reports deletions also sends that webhook."""
        self.state.comments.remove(comment)

    @abstractmethod
    def publish_comments(self, comments: list[SimulatedComment]) -> None:
        """Send the webhooks for `comments`, as one batch where the provider batches. Repeatable."""


SAMPLE_POSTS = {
    "7100000000000000001": "Lemon tarts are back this weekend 🍋",
    "7100000000000000002": "Saturday's sourdough, fresh from the oven",
    "7100000000000000003": "Behind the scenes: our carrot cake",
}
