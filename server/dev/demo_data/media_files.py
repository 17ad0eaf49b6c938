from pathlib import Path

from shopbell.channels.outbound import MediaContent
from shopbell.models.business import Business
from shopbell.models.media_file import MediaFile
from shopbell.services.media.decoding import decode_media
from shopbell.services.media.file_types import identify_content
from shopbell.services.media.files import store_media

MEDIA_DIRECTORY = Path(__file__).with_name("media")


def read_media(file_name: str) -> MediaContent:
    return identify_content((MEDIA_DIRECTORY / file_name).read_bytes(), file_name)


def store_with_preview(business: Business, content: MediaContent) -> MediaFile:
    return store_media(business.id, content, decode_media(content).preview)
