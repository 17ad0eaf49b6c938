"""Files that the owner sends in a chat."""

from uuid import UUID

from werkzeug.datastructures import FileStorage

from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.channels.outbound import MediaContent
from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.conversation import Conversation
from shopbell.models.media_file import MediaFile
from shopbell.models.message import MediaStatus, Message, MessageAuthor, MessageType
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.media.cleanup import release_files
from shopbell.services.media.file_types import get_message_type
from shopbell.services.media.files import store_media
from shopbell.services.media.limits import MEGABYTE
from shopbell.services.media.owner_uploads import convert_upload
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.message_media import request_extraction
from shopbell.services.messaging.messages import find_by_client_id
from shopbell.services.messaging.outbound import queue_message
from shopbell.services.messaging.takeover import record_owner_reply


def store_attachment(conversation: Conversation, upload: FileStorage) -> MediaFile:
    """Store `upload` in a form that the channel carries. Call with no transaction open."""
    capabilities = get_capabilities(conversation.channel)
    if not capabilities.media_limits:
        raise InvalidFieldError("file", OwnerText("This channel can only send text."))
    converted = convert_upload(
        upload, lambda mime, size_bytes: size_bytes <= capabilities.get_media_limit(mime)
    )
    check_media_limit(capabilities, converted.content)
    return store_media(conversation.business_id, converted.content, converted.preview)


def send_owner_file(conversation: Conversation, client_id: UUID, media_file: MediaFile) -> Message:
    """The caller holds the conversation's row lock."""
    if existing_message := find_by_client_id(conversation, client_id):
        release_files([media_file.id])
        return existing_message
    message_type = get_message_type(media_file.mime)
    needs_preview = message_type in (MessageType.AUDIO, MessageType.VIDEO)
    message = Message(
        author=MessageAuthor.OWNER,
        type=message_type,
        client_id=client_id,
        media_file=media_file,
        media_status=MediaStatus.PENDING if needs_preview else MediaStatus.READY,
    )
    queue_message(conversation, message)
    if needs_preview:
        request_extraction(message, uses_model=False)
    record_owner_reply(conversation)
    publish_conversation(conversation)
    return message


def check_media_limit(capabilities: ChannelCapabilities, content: MediaContent) -> None:
    max_bytes = capabilities.get_media_limit(content.mime)
    if max_bytes == 0:
        raise InvalidFieldError("file", OwnerText("This channel can't send this type of file."))
    if len(content.data) > max_bytes:
        message = OwnerText(
            "This channel sends files of this type up to {size} MB.",
            size=round(max_bytes / MEGABYTE),
        )
        raise InvalidFieldError("file", message)
