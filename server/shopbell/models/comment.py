from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.core.clock import get_current_time
from shopbell.models.base import BusinessRecord
from shopbell.models.channel import Channel
from shopbell.models.column_types import PydanticJson
from shopbell.models.conversation import AttentionReason
from shopbell.models.message import FailureReason, MessageAuthor
from shopbell.models.message_details import ReplyTrace


class CommentStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    HIDDEN = auto()
    FAILED = auto()
    UNANSWERED = auto()


class CommentSkipReason(StrEnum):
    CONTACT_BLOCKED = auto()
    BLACKLISTED = auto()
    CHANNEL_UNAVAILABLE = auto()
    CHANNEL_PAUSED = auto()
    BOT_PAUSED = auto()
    STALE = auto()
    NO_TEXT = auto()
    OWNER_REPLIED = auto()
    THREAD_LIMIT = auto()
    DELETED = auto()


class CommentStep(StrEnum):
    DRAFT = auto()
    CREATE = auto()
    EDIT = auto()
    # Delete the reply, then continue with CREATE.
    REPLACE = auto()
    DELETE = auto()


class CommentPost(BusinessRecord):
    """A post of the business that has comments."""

    __tablename__ = "comment_posts"
    __table_args__ = (
        UniqueConstraint("channel_id", "post_id"),
        Index(None, "business_id", "last_comment_at", "id"),
        Index(None, "fetch_due_at", postgresql_where=text("fetch_due_at IS NOT NULL")),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    post_id: Mapped[str]
    caption: Mapped[str] = mapped_column(default="")
    url: Mapped[str | None]
    last_comment_at: Mapped[datetime]
    # When the caption and URL are requested. None once fetched or out of attempts.
    fetch_due_at: Mapped[datetime | None]
    fetch_attempt_count: Mapped[int] = mapped_column(default=0)

    channel: Mapped[Channel] = relationship(lazy="joined", innerjoin=True)


class CommentReply(BusinessRecord):
    """A customer's public comment, and the business's one reply to it."""

    __tablename__ = "comment_replies"
    __table_args__ = (
        UniqueConstraint("channel_id", "comment_id"),
        ForeignKeyConstraint(
            ["post_id", "channel_id"],
            ["comment_posts.post_id", "comment_posts.channel_id"],
            ondelete="CASCADE",
        ),
        Index(None, "business_id", "created_at", "id"),
        Index(None, "business_id", "post_id", "created_at", "id"),
        Index(None, "channel_id", "post_id"),
        Index(None, "channel_id", "thread_id"),
        Index(None, "channel_id", "reply_comment_id"),
        Index(None, "business_id", postgresql_where=text("attention_reason IS NOT NULL")),
        Index(None, "step_due_at", postgresql_where=text("step_due_at IS NOT NULL")),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    post_id: Mapped[str]
    comment_id: Mapped[str]
    parent_comment_id: Mapped[str | None]
    # The id of the top-level comment.
    thread_id: Mapped[str]
    comment_text: Mapped[str]
    commented_at: Mapped[datetime]
    author_external_id: Mapped[str]
    author_name: Mapped[str]
    author_handle: Mapped[str | None]

    status: Mapped[CommentStatus]
    # The text that the provider last accepted, and its id for as long as it is public.
    reply_text: Mapped[str] = mapped_column(default="")
    reply_comment_id: Mapped[str | None]
    # Text that the provider has not accepted yet. It is kept after a failure.
    unsent_text: Mapped[str | None]
    reply_author: Mapped[MessageAuthor | None]
    trace: Mapped[ReplyTrace | None] = mapped_column(PydanticJson(ReplyTrace))
    skip_reason: Mapped[CommentSkipReason | None]
    failure_reason: Mapped[FailureReason | None]
    attention_reason: Mapped[AttentionReason | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    pending_step: Mapped[CommentStep | None]
    # While lease_token is set, this is also when the lease expires.
    step_due_at: Mapped[datetime | None]
    step_attempt_count: Mapped[int] = mapped_column(default=0)
    lease_token: Mapped[UUID | None]

    channel: Mapped[Channel] = relationship(lazy="joined", innerjoin=True)
    post: Mapped[CommentPost] = relationship(lazy="joined", innerjoin=True, viewonly=True)

    @property
    def is_deleted(self) -> bool:
        return self.skip_reason is CommentSkipReason.DELETED

    @property
    def needs_attention(self) -> bool:
        return self.attention_reason is not None
