"""A website visitor's identity. It is held in the token, so a session stores no row."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.core.security import decode_token, encode_token
from shopbell.core.text import sanitize_text
from shopbell.models.channel import Channel, ChannelStatus, Provider

TOKEN_AUDIENCE = "visitor"  # noqa: S105
TOKEN_LIFETIME = timedelta(days=365)


@dataclass(frozen=True)
class Visitor:
    # The `external_user_id` of the visitor's contact, and the name of their Socket.IO room.
    id: str
    channel: Channel
    display_name: str


def get_website_channel(**filters: str | UUID) -> Channel:
    statement = select(Channel).filter_by(
        provider=Provider.WEBSITE, status=ChannelStatus.CONNECTED, **filters
    )
    channel = db.session.scalar(statement)
    if channel is None:
        raise NotFoundError
    return channel


def get_channel_by_widget_key(widget_key: str) -> Channel:
    return get_website_channel(external_account_id=sanitize_text(widget_key))


def create_visitor(channel: Channel, display_name: str) -> Visitor:
    return Visitor(uuid4().hex, channel, display_name)


def issue_visitor_token(visitor: Visitor) -> str:
    subject = f"{visitor.channel.id}:{visitor.id}:{visitor.display_name}"
    return encode_token(TOKEN_AUDIENCE, subject, get_current_time() + TOKEN_LIFETIME)


def authenticate_visitor_token(token: str) -> Visitor:
    """Raise NotFoundError while the channel is disconnected: the token is still valid later."""
    channel_id, visitor_id, display_name = decode_token(TOKEN_AUDIENCE, token).split(":", 2)
    return Visitor(visitor_id, get_website_channel(id=UUID(channel_id)), display_name)
