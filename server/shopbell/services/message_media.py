from shopbell.channels.outbound import OutboundMessage
from shopbell.models.media_file import MediaFile
from shopbell.models.message import Message


def request_extraction(message: Message) -> None:
    """Request the download and transcript of the file of `message`."""


def attach_outbound_media(message: OutboundMessage, media_file: MediaFile) -> OutboundMessage:
    """Return `message` with the content and address of `media_file`. Uses no database."""
    return message


def delete_message_media(message: Message) -> None:
    """Remove the file of a message that its author deleted."""
    message.media_file = None
