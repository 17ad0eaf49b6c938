from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.models.comment import CommentSkipReason, CommentStatus
from shopbell.models.conversation import AttentionReason
from shopbell.models.message import FailureReason, MessageAuthor
from shopbell.models.message_details import ReplyTrace
from shopbell.schemas.channels import ChannelSummary
from shopbell.schemas.common import CLEAN_TEXT, Page, PageQuery, Title


class CommentQuery(PageQuery):
    post_id: Title | None = None
    needs_attention: bool | None = None


class CommentReplyRequest(Schema):
    text: Annotated[str, Field(min_length=1, max_length=8000), CLEAN_TEXT]


class CommentUpdateRequest(Schema):
    needs_attention: Literal[False]


class PostSummary(Schema):
    post_id: str = Field(description="The provider's id, which filters the list of comments.")
    caption: str = Field(description="Empty until it is fetched, or if the post has none.")
    url: str | None


class PostResponse(PostSummary):
    id: UUID
    channel: ChannelSummary
    last_comment_at: datetime


class PostPage(Page[PostResponse]):
    pass


class CommentReplyRules(Schema):
    text_limit: int
    can_edit_reply: bool = Field(description="If false, an edit deletes the reply and reposts it.")


class CommentDetails(Schema):
    id: UUID
    channel_id: UUID
    channel: ChannelSummary
    post_id: str
    post: PostSummary
    comment_id: str
    comment_text: str
    commented_at: datetime
    author_name: str
    author_handle: str | None
    status: CommentStatus
    reply_text: str = Field(description="The text last published. Empty if there was none.")
    unsent_text: str | None = Field(description="Text that is being published, or failed to be.")
    reply_author: MessageAuthor | None
    trace: ReplyTrace | None
    skip_reason: CommentSkipReason | None = Field(description="Why the bot did not reply.")
    failure_reason: FailureReason | None = Field(
        description="Why the last reply, edit or hide failed. A reply still public stays `sent`."
    )
    needs_attention: bool
    attention_reason: AttentionReason | None
    created_at: datetime
    updated_at: datetime


class CommentResponse(CommentDetails):
    reply_rules: CommentReplyRules


class CommentPage(Page[CommentResponse]):
    pass


class CommentSummaryResponse(Schema):
    needs_attention_count: int
