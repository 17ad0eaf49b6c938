"""The database steps of extracting a message's media. The slow work happens between them."""

from uuid import UUID

from shopbell.channels.outbound import MediaContent
from shopbell.core.database import db
from shopbell.integrations.container import get_integrations
from shopbell.models.conversation import Conversation
from shopbell.models.media_file import MediaFile
from shopbell.models.message import MediaStatus, Message
from shopbell.services.media.errors import MediaError
from shopbell.services.media.file_types import get_message_type
from shopbell.services.media.files import MediaPreview, apply_preview, write_variants
from shopbell.services.media.jobs import end_job
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.message_triggers import apply_text_triggers
from shopbell.services.messaging.messages import publish_message_change
from shopbell.services.messaging.reply_scheduling import enqueue_pending_reply
from shopbell.services.payments.receipts import record_receipt_download
from shopbell.services.records import lock_record


def record_download(message: Message, media_file: MediaFile) -> None:
    conversation = lock_undeleted_message(message)
    message.media_file = media_file
    # The provider's address can hold a credential.
    message.media_source = None
    record_receipt_download(message)
    publish_file_change(conversation, message)


def store_preview(media_file: MediaFile, content: MediaContent, preview: MediaPreview) -> None:
    """Call with no transaction open. `content` has the type that decoding confirmed."""
    write_variants(media_file, preview.variants)
    if lock_record(MediaFile, media_file.id) is None:
        # The purge may have run before the variants were written.
        get_integrations().media_storage.delete_directory(media_file.storage_key)
        raise MediaError("file was deleted during extraction")
    media_file.mime = content.mime
    media_file.file_name = content.file_name
    apply_preview(media_file, preview)


def record_preview(message: Message, media_file: MediaFile) -> None:
    """Show the preview while the model works. A photo sent as a document becomes an image."""
    conversation = lock_undeleted_message(message)
    message.type = get_message_type(media_file.mime)
    publish_file_change(conversation, message)


def record_result(
    job_id: UUID, message_id: UUID, status: MediaStatus, transcript: str | None
) -> None:
    message = db.session.get(Message, message_id, populate_existing=True)
    conversation = lock_record(Conversation, message.conversation_id) if message else None
    if message is None or conversation is None or not end_job(job_id):
        return
    db.session.refresh(message)
    message.media_status = status
    message.transcript = transcript
    message.media_source = None
    if transcript:
        apply_text_triggers(conversation, message)
    publish_message_change(message)
    enqueue_pending_reply(conversation)


def publish_file_change(conversation: Conversation, message: Message) -> None:
    publish_message_change(message)
    if message.sequence == conversation.last_sequence:
        publish_conversation(conversation)


def lock_undeleted_message(message: Message) -> Conversation:
    conversation = lock_record(Conversation, message.conversation_id)
    if conversation is not None:
        db.session.refresh(message)
    if conversation is None or message.deleted_at is not None:
        raise MediaError("message was deleted during extraction")
    return conversation
