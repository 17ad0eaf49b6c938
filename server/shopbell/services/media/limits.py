from shopbell.core.errors import ApiError
from shopbell.core.owner_text import OwnerText
from shopbell.services.media.errors import MediaLimitError

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 25 * MEGABYTE
MAX_IMAGE_PIXELS = 64_000_000
MAX_VIDEO_FRAME_PIXELS = 4096 * 4096
MAX_AUDIO_SECONDS = 30 * 60
MAX_TRANSCRIPTION_SECONDS = 5 * 60
MAX_PDF_PAGES = 100
MAX_SCANNED_PAGES = 4
MAX_ARCHIVE_MEMBERS = 5000
MAX_PDF_PAGE_BYTES = 5 * MEGABYTE
MAX_WORKBOOK_CELLS = 2_000_000
MAX_DECOMPRESSED_BYTES = 100 * MEGABYTE
# Parsed XML takes many times its size in memory.
MAX_DECOMPRESSED_XML_BYTES = 20 * MEGABYTE
MAX_TEXT_LENGTH = 100_000


class UploadTooLargeError(ApiError):
    status_code = 413

    def __init__(self) -> None:
        message = OwnerText("Files can be up to {size} MB.", size=MAX_FILE_BYTES // MEGABYTE)
        super().__init__("too_large", message)


def check_limit(name: str, value: float, limit: float) -> None:
    if value > limit:
        raise MediaLimitError(f"{name} must be at most {limit}, got {value}")
