"""The bot's turn on a public comment."""

from dataclasses import replace
from datetime import timedelta

from shopbell.bot.context import BusinessProfile, HistoryMessage, ReplyContext
from shopbell.bot.draft import ReplyDraft, RequestHandoff
from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.core.clock import get_current_time
from shopbell.models.channel import Channel
from shopbell.models.comment import CommentReply, CommentStatus, CommentStep
from shopbell.models.conversation import AttentionReason
from shopbell.models.message import MessageAuthor
from shopbell.models.message_details import ContextKind, MessageContext, ReplyTrace
from shopbell.services.commenting.comment_steps import StepLease, lock_leased_comment
from shopbell.services.commenting.comments import (
    finish_step,
    flag_comment,
    get_comment_adapter,
    schedule_step,
)
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.messaging.text_splitting import split_text

# A public reply stays short even where the provider allows thousands of characters.
MAX_PUBLIC_REPLY_LENGTH = 300


def build_comment_context(comment: CommentReply) -> ReplyContext:
    business = comment.channel.business
    # The caption tells which product "price?" is about. It is blank until it has been fetched.
    caption = comment.post.caption
    post = MessageContext(kind=ContextKind.SHARED_POST, text=caption) if caption else None
    message = HistoryMessage(author=MessageAuthor.CUSTOMER, text=comment.comment_text, context=post)
    return ReplyContext(
        business=BusinessProfile.model_validate(business),
        channel_kind=comment.channel.kind,
        capabilities=build_public_capabilities(comment.channel),
        customer_name=comment.author_name,
        language=business.language,
        unanswered=[message],
        is_public=True,
    )


def build_public_capabilities(channel: Channel) -> ChannelCapabilities:
    text_limit = get_comment_adapter(channel).comment_capabilities.text_limit
    return replace(
        get_capabilities(channel),
        text_limit=min(text_limit, MAX_PUBLIC_REPLY_LENGTH),
        limits_text_in_bytes=False,
        media_limits={},
        allows_contact_details=False,
        allows_orders=False,
        allows_follow_ups=False,
        supports_catalog=False,
    )


def commit_comment_draft(lease: StepLease, draft: ReplyDraft) -> None:
    """Apply `draft`, unless the owner answered first. Publishing checks the reply rules again."""
    comment = lock_leased_comment(lease)
    if comment is None:
        return
    for action in draft.actions:
        if isinstance(action, RequestHandoff):
            flag_comment(comment, action.reason)
    parts = split_text(draft.text, build_public_capabilities(comment.channel).fits_text)
    if not parts:
        flag_comment(comment, comment.attention_reason or AttentionReason.UNSURE)
        finish_step(comment, CommentStatus.UNANSWERED)
        return
    comment.unsent_text = parts[0]
    comment.reply_author = MessageAuthor.BOT
    comment.trace = ReplyTrace(
        engine=draft.engine,
        sources=draft.sources,
        tool_calls=draft.tool_calls,
        fallback_reason=draft.fallback_reason,
        latency_ms=(get_current_time() - comment.created_at) // timedelta(milliseconds=1),
    )
    schedule_step(comment, CommentStep.CREATE)
