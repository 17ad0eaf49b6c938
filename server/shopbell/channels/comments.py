from abc import ABC, abstractmethod
from dataclasses import dataclass

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.errors import PermanentProviderError
from shopbell.channels.events import Customer


@dataclass(frozen=True, kw_only=True)
class CommentCapabilities:
    text_limit: int
    can_edit_reply: bool


@dataclass(frozen=True, kw_only=True)
class CommentReference:
    post_id: str
    comment_id: str
    parent_comment_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class PostDetails:
    caption: str
    url: str | None


class CommentAdapter(ABC):
    """The comment API of a ChannelAdapter whose provider has public comments."""

    comment_capabilities: CommentCapabilities

    def is_own_author(self, account: ChannelAccount, author: Customer) -> bool:
        """Recognize the business's own comment where the webhook alone does not identify it."""
        return False

    @abstractmethod
    def fetch_post(self, account: ChannelAccount, post_id: str) -> PostDetails: ...

    @abstractmethod
    def create_reply(self, account: ChannelAccount, comment: CommentReference, text: str) -> str:
        """Reply to `comment` and return the reply's comment id."""

    @abstractmethod
    def delete_reply(self, account: ChannelAccount, reply: CommentReference) -> None:
        """Delete the business's `reply`. One that no longer exists counts as deleted."""

    def edit_reply(self, account: ChannelAccount, reply: CommentReference, text: str) -> None:
        raise PermanentProviderError("comment_capabilities.can_edit_reply is False")
