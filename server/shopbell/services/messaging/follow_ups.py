"""One follow-up for a customer who stops writing after a bot reply."""

import re
from datetime import timedelta

from sqlalchemy import func, select

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.integrations.container import get_integrations
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.business import Business, Character
from shopbell.models.channel import Channel, ChannelStatus
from shopbell.models.conversation import Conversation
from shopbell.models.message import MessageAuthor, MessageStatus
from shopbell.schemas.follow_ups import FollowUpChannel, FollowUpOptionsResponse
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.localization import Localizer
from shopbell.services.messaging.notices import create_localizer, send_notice
from shopbell.services.messaging.reply_rules import get_reply_skip_reason
from shopbell.services.messaging.send_rules import get_send_refusal_reason
from shopbell.services.records import select_owned
from shopbell.services.recovery import requeue_rows

NAME_PLACEHOLDER = "{name}"
NAME_WITH_SEPARATOR = re.compile(r"^\{name\}[,\s]*|[,\s]*\{name\}")


def start_idle_period(conversation: Conversation) -> None:
    """Call after a bot reply. Any later message, a notice included, ends the period."""
    if conversation.business.follow_up_minutes is not None:
        conversation.follow_up_sequence = conversation.last_sequence


def enqueue_due_follow_ups() -> None:
    delay = func.coalesce(Business.follow_up_minutes, 0) * timedelta(minutes=1)
    requeue_rows(
        "send_follow_up",
        select(Conversation.id)
        .join(Business)
        .where(
            Conversation.follow_up_sequence.is_not(None),
            Conversation.last_inbound_at + delay <= get_current_time(),
        ),
    )


def is_follow_up_due(conversation: Conversation) -> bool:
    """With follow-ups disabled, an idle period is due at once, and ends without a message."""
    if conversation.follow_up_sequence is None or conversation.last_inbound_at is None:
        return False
    delay = timedelta(minutes=conversation.business.follow_up_minutes or 0)
    return conversation.last_inbound_at + delay <= get_current_time()


def is_follow_up_allowed(conversation: Conversation) -> bool:
    return (
        conversation.business.follow_up_minutes is not None
        and not conversation.follow_ups_stopped
        and conversation.receipt_to_check is None
        and get_capabilities(conversation.channel).allows_follow_ups
        and ends_with_bot_reply(conversation)
        and get_send_refusal_reason(conversation) is None
        and get_reply_skip_reason(conversation) is None
        and not has_just_booked(conversation)
    )


def ends_with_bot_reply(conversation: Conversation) -> bool:
    message = conversation.last_message
    return (
        message is not None
        and message.sequence == conversation.follow_up_sequence
        and message.author is MessageAuthor.BOT
        and message.status is MessageStatus.SENT
        and not message.is_notice
    )


def has_just_booked(conversation: Conversation) -> bool:
    """The bot's reply to a booking that needs no payment is itself a confirmation."""
    statement = select(Appointment.id).where(
        Appointment.conversation_id == conversation.id,
        Appointment.status == AppointmentStatus.CONFIRMED,
        Appointment.scheduled_at >= conversation.last_inbound_at,
    )
    return db.session.scalar(statement) is not None


def end_idle_period(conversation: Conversation, custom_text: str) -> None:
    """Send or skip the follow-up. The caller holds the conversation's row lock."""
    if is_follow_up_allowed(conversation):
        conversation.follow_up_sent_at = get_current_time()
        send_notice(conversation, render_follow_up(create_localizer(conversation), custom_text))
    conversation.follow_up_sequence = None


def render_follow_up(localizer: Localizer, custom_text: str) -> str:
    """The owner's text is not a format string: only {name} has a meaning in it."""
    if localizer.first_name:
        text = custom_text.replace(NAME_PLACEHOLDER, localizer.first_name)
    else:
        text = NAME_WITH_SEPARATOR.sub("", custom_text)
    return text.strip() or localizer.render_text("follow_ups.default")


def build_follow_up_options(business: Business) -> FollowUpOptionsResponse:
    channels = db.session.scalars(
        select_owned(Channel, business)
        .filter_by(status=ChannelStatus.CONNECTED)
        .order_by(Channel.created_at)
    )
    localizer = Localizer(business.language, Character(business.character_id))
    return FollowUpOptionsResponse(
        default_text=render_follow_up(localizer, custom_text=""),
        translates_custom_text=get_integrations().model_client.is_configured,
        channels=[describe_channel(channel) for channel in channels],
    )


def describe_channel(channel: Channel) -> FollowUpChannel:
    capabilities = get_capabilities(channel)
    window = capabilities.messaging_window
    return FollowUpChannel(
        channel=channel,
        allows_follow_ups=capabilities.allows_follow_ups,
        window_minutes=window // timedelta(minutes=1) if window else None,
    )
