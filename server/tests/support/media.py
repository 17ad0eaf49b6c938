from dataclasses import replace
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from PIL import ExifTags, Image

from shopbell.channels.outbound import MediaContent
from shopbell.core.settings import get_settings


def build_file_field(content):
    return (BytesIO(content.data), content.file_name, content.mime)


def build_content(data, file_name, mime="application/octet-stream"):
    return MediaContent(data=data, mime=mime, file_name=file_name)


def truncate_content(content, size_bytes):
    return replace(content, data=content.data[:size_bytes])


def build_camera_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (40.0, 25.0, 0.0),
    }
    return exif.tobytes()


def open_image(data):
    return Image.open(BytesIO(data))


def upload_asset(owner_client, content, **fields):
    return owner_client.post("/api/v1/assets", data={"file": build_file_field(content), **fields})


def send_attachment(owner_client, conversation, content, client_id=None):
    form = {
        "conversationId": str(conversation.id),
        "clientId": str(client_id or uuid4()),
        "file": build_file_field(content),
    }
    return owner_client.post("/api/v1/messages/attachments", data=form)


def receive_media(chat, content, **options):
    """Send `content` as the chat's first message, and return its row after extraction."""
    chat.send_message(media=content, **options)
    return chat.messages[0]


def list_stored_paths(business_id):
    directory = Path(get_settings().media_storage_url, str(business_id))
    return [path for path in directory.rglob("*") if path.is_file()]
