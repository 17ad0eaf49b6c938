from dataclasses import dataclass, replace
from datetime import timedelta

from sqlalchemy import select
from time_machine import Traveller

from dev.demo_data.media_files import read_media, store_with_preview
from dev.demo_data.scripts import Script
from dev.sample_media import create_receipt
from shopbell.channels.outbound import MediaContent
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.models.message import MediaStatus, Message, MessageAuthor, MessageStatus
from shopbell.models.message_details import EngineName, MessageContext, ReplySource, ReplyTrace
from shopbell.models.payment import Payment
from shopbell.services.media.file_types import get_message_type
from shopbell.services.messaging.message_triggers import apply_text_triggers
from shopbell.services.messaging.messages import append_message
from shopbell.services.payments.receipts import record_receipt
from shopbell.services.reports.periods import get_local_date

BOT_DELAY = timedelta(seconds=2)
HUMAN_DELAY = timedelta(seconds=50)


@dataclass(frozen=True)
class DemoChat:
    """Stores delivered messages in `conversation`, advancing `clock` before each one."""

    conversation: Conversation
    clock: Traveller

    def add_message(
        self, author: MessageAuthor, content: str | Script, *sources: ReplySource
    ) -> None:
        fields: Script = {"text": content} if isinstance(content, str) else content
        message = Message(
            author=author, text=fields.get("text"), transcript=fields.get("transcript")
        )
        if context := fields.get("context"):
            message.context = MessageContext(**context)
        if file_name := fields.get("file"):
            media = replace(read_media(file_name), file_name=fields.get("name", file_name))
            self.attach_media(message, media)
        if author is MessageAuthor.BOT:
            message.trace = build_trace(list(sources))
        self.store_message(message)

    def add_receipt(self, payment: Payment) -> None:
        business = self.conversation.business
        details = {
            "To": business.name,
            "From": self.conversation.contact.display_name,
            "Date": f"{get_local_date(business):%b %d, %Y}",
            "Memo": payment.label,
            "Confirmation": payment.id.hex[:10].upper(),
        }
        message = Message(author=MessageAuthor.CUSTOMER)
        self.attach_media(message, create_receipt(f"${payment.amount}", details))
        self.store_message(message)
        record_receipt(self.conversation, message)

    def attach_media(self, message: Message, content: MediaContent) -> None:
        message.media_file = store_with_preview(self.conversation.business, content)
        message.media_status = MediaStatus.READY
        message.type = get_message_type(content.mime)

    def store_message(self, message: Message) -> None:
        conversation = self.conversation
        self.clock.shift(BOT_DELAY if message.author is MessageAuthor.BOT else HUMAN_DELAY)
        message.sent_at = get_current_time()
        is_inbound = message.author is MessageAuthor.CUSTOMER
        message.status = MessageStatus.SENT if is_inbound else MessageStatus.PENDING
        append_message(conversation, message)
        if is_inbound:
            conversation.last_inbound_at = conversation.contact.last_seen = message.sent_at
            conversation.last_answered_sequence = message.sequence
            conversation.consecutive_sent_count = 0
            apply_text_triggers(conversation, message)

    def mark_delivered(self) -> None:
        """Also covers the notices that the order and appointment services queued."""
        conversation = self.conversation
        statement = select(Message).filter_by(
            conversation_id=conversation.id, status=MessageStatus.PENDING
        )
        for message in db.session.scalars(statement):
            message.status = MessageStatus.SENT
            message.delivered_at = message.read_at = message.sent_at
            if message.sequence > conversation.last_answered_sequence:
                conversation.consecutive_sent_count += 1


def build_trace(sources: list[ReplySource]) -> ReplyTrace:
    latency_ms = BOT_DELAY // timedelta(milliseconds=1)
    return ReplyTrace(
        engine=EngineName.BUILT_IN, sources=sources, tool_calls=[], latency_ms=latency_ms
    )
