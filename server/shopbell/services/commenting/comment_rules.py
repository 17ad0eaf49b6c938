"""Whether the bot may reply to a public comment."""

import re

from sqlalchemy import exists, or_, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.channel import ChannelStatus
from shopbell.models.comment import CommentReply, CommentSkipReason
from shopbell.models.contact import Contact
from shopbell.models.message import MessageAuthor
from shopbell.services.customers.blacklist import is_blacklisted
from shopbell.services.messaging.inbound import MAX_ANSWERABLE_AGE

# Another bot, or an argument between customers, would otherwise receive unlimited replies.
MAX_REPLIES_PER_THREAD = 3
MENTION_PATTERN = re.compile(r"@[\w.]+")


def get_skip_reason(comment: CommentReply) -> CommentSkipReason | None:
    """Check the rules whose result can change while a reply is drafted or retried."""
    channel = comment.channel
    author = Contact(
        business_id=comment.business_id,
        channel=channel,
        external_user_id=comment.author_external_id,
        handle=comment.author_handle,
    )
    if comment.is_deleted:
        return CommentSkipReason.DELETED
    if is_author_blocked(comment):
        return CommentSkipReason.CONTACT_BLOCKED
    if is_blacklisted(author):
        return CommentSkipReason.BLACKLISTED
    if channel.status is not ChannelStatus.CONNECTED:
        return CommentSkipReason.CHANNEL_UNAVAILABLE
    if channel.paused:
        return CommentSkipReason.CHANNEL_PAUSED
    if channel.business.bot_paused:
        return CommentSkipReason.BOT_PAUSED
    if get_current_time() - comment.commented_at > MAX_ANSWERABLE_AGE:
        return CommentSkipReason.STALE
    return None


def get_content_skip_reason(comment: CommentReply) -> CommentSkipReason | None:
    """Check a new comment's text and thread. The caller holds the lock on its post."""
    if not any(char.isalpha() for char in MENTION_PATTERN.sub("", comment.comment_text)):
        return CommentSkipReason.NO_TEXT
    if comment.parent_comment_id is None:
        return None
    reply_authors = db.session.scalars(
        select(CommentReply.reply_author).where(
            CommentReply.channel_id == comment.channel_id,
            CommentReply.thread_id == comment.thread_id,
            CommentReply.id != comment.id,
            CommentReply.skip_reason.is_(None),
        )
    ).all()
    if MessageAuthor.OWNER in reply_authors:
        return CommentSkipReason.OWNER_REPLIED
    if len(reply_authors) >= MAX_REPLIES_PER_THREAD:
        return CommentSkipReason.THREAD_LIMIT
    return None


def is_author_blocked(comment: CommentReply) -> bool:
    is_author = Contact.external_user_id == comment.author_external_id
    if comment.author_handle:
        is_author = or_(is_author, Contact.handle == comment.author_handle)
    is_blocked = exists().where(
        Contact.channel_id == comment.channel_id, Contact.blocked, is_author
    )
    return db.session.scalars(select(is_blocked)).one()
