from collections.abc import Callable
from dataclasses import replace
from typing import Any

from dev import sample_media
from shopbell.channels.outbound import MediaContent
from shopbell.models.conversation import Conversation
from shopbell.models.message import MediaStatus, Message, MessageAuthor, MessageStatus
from shopbell.models.message_details import MessageContext
from shopbell.services.media.decoding import decode_media
from shopbell.services.media.file_types import get_message_type
from shopbell.services.media.files import store_media

# Each function receives the message's transcript.
SAMPLE_FACTORIES: dict[str, Callable[[str], MediaContent]] = {
    "voice_note": sample_media.create_voice_note,
    "photo": lambda _transcript: sample_media.create_photo(),
    "video": lambda _transcript: sample_media.create_video(),
    "pdf": lambda _transcript: replace(sample_media.create_pdf(), file_name="Menu.pdf"),
}


def build_message(
    conversation: Conversation, author: MessageAuthor, content: str | dict[str, Any]
) -> Message:
    """`content` is the text, or a mapping with any of text, context, sample and transcript."""
    fields: dict[str, Any] = {"text": content} if isinstance(content, str) else content
    message = Message(
        author=author,
        status=MessageStatus.SENT,
        text=fields.get("text"),
        transcript=fields.get("transcript"),
    )
    if context := fields.get("context"):
        message.context = MessageContext(**context)
    if sample_name := fields.get("sample"):
        sample = SAMPLE_FACTORIES[sample_name](message.transcript or "")
        preview = decode_media(sample).preview
        message.media_file = store_media(conversation.business_id, sample, preview)
        message.media_status = MediaStatus.READY
        message.type = get_message_type(sample.mime)
    return message
