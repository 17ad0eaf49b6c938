"""A file's type and name, from its content instead of the sender's claim."""

import codecs
import mimetypes
import re
from io import BytesIO
from zipfile import BadZipFile, ZipFile

import filetype
import regex

from shopbell.channels.outbound import MediaContent
from shopbell.models.message import MessageType
from shopbell.services.media.archives import count_members
from shopbell.services.media.limits import MAX_ARCHIVE_MEMBERS

JPEG = "image/jpeg"
PNG = "image/png"
GIF = "image/gif"
M4A = "audio/mp4"
MP4 = "video/mp4"
PDF = "application/pdf"
DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLS = "application/vnd.ms-excel"
ODT = "application/vnd.oasis.opendocument.text"
ODS = "application/vnd.oasis.opendocument.spreadsheet"
RTF = "application/rtf"
TEXT = "text/plain"
BINARY = "application/octet-stream"

PILLOW_FORMATS = {
    JPEG: "JPEG",
    PNG: "PNG",
    GIF: "GIF",
    "image/apng": "PNG",
    "image/avif": "AVIF",
    "image/bmp": "BMP",
    "image/heic": "HEIF",
    "image/tiff": "TIFF",
    "image/webp": "WEBP",
}
OFFICE_TYPES_BY_DIRECTORY = {"word": DOCX, "xl": XLSX}
# Workbook is last, since the other documents can embed one.
LEGACY_OFFICE_TYPES_BY_STREAM = {
    "WordDocument": "application/msword",
    "PowerPoint Document": "application/vnd.ms-powerpoint",
    "Workbook": XLS,
}

HEADER_BYTES = 8192
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# The "binary data bytes" of the WHATWG MIME Sniffing standard.
BINARY_BYTES = re.compile(rb"[\x00-\x08\x0b\x0e-\x1a\x1c-\x1f]")
# Bidirectional controls can make "photo<U+202E>gpj.exe" look like a JPEG.
UNSAFE_NAME_CHARACTERS = regex.compile(r'[\p{Cc}\p{Cs}\p{Bidi_Control}<>:"|?*]')
MAX_STEM_BYTES = 200
# Digits alone, as in "Prices 01.2027", are part of the name.
FILE_EXTENSION = re.compile(r"\.(?!\d+$)[A-Za-z\d]{1,10}$")


def identify_content(data: bytes, claimed_name: str | None) -> MediaContent:
    mime = detect_mime(data)
    return MediaContent(data=data, mime=mime, file_name=build_file_name(claimed_name or "", mime))


def detect_mime(data: bytes) -> str:
    """All text, HTML and SVG included, is text/plain."""
    header = data[:HEADER_BYTES]
    if header.lstrip().startswith(b"%PDF-"):
        return PDF
    if header.startswith(b"{\\rtf"):
        return RTF
    # Text comes before signatures: a list that starts with "BMW" or "GIFT" is no image.
    is_utf16 = header.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    if is_utf16 or not BINARY_BYTES.search(header):
        return TEXT
    office_mime = detect_office_mime(data) or detect_legacy_office_mime(data)
    return office_mime or filetype.guess_mime(header) or BINARY


def detect_office_mime(data: bytes) -> str | None:
    """Read the archive's index, since each office suite orders the members differently."""
    if not data.startswith(b"PK") or count_members(data) > MAX_ARCHIVE_MEMBERS:
        return None
    try:
        with ZipFile(BytesIO(data)) as archive:
            directories = {name.partition("/")[0] for name in archive.namelist()}
    except (BadZipFile, NotImplementedError, ValueError):
        return None
    if "[Content_Types].xml" not in directories:
        return None
    types = OFFICE_TYPES_BY_DIRECTORY.items()
    return next((mime for directory, mime in types if directory in directories), None)


def detect_legacy_office_mime(data: bytes) -> str | None:
    """The formats before Office 2007 share one signature, and differ in their streams' names."""
    if not data.startswith(COMPOUND_FILE_SIGNATURE):
        return None
    types = LEGACY_OFFICE_TYPES_BY_STREAM.items()
    return next((mime for stream, mime in types if stream.encode("utf-16-le") in data), None)


def build_file_name(claimed_name: str, mime: str) -> str:
    """Return a name without a path or control characters, whose extension agrees with `mime`."""
    base_name = re.split(r"[/\\]", claimed_name)[-1]
    name = " ".join(UNSAFE_NAME_CHARACTERS.sub("", base_name).split()).strip(". ")
    stem = FILE_EXTENSION.sub("", name)
    short_stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore") or "file"
    return short_stem + choose_suffix(name.removeprefix(stem), mime)


def choose_suffix(claimed_suffix: str, mime: str) -> str:
    if mime == TEXT:
        return claimed_suffix or ".txt"
    known_type = filetype.get_type(mime=mime) if mime != BINARY else None
    if known_type is None or mimetypes.types_map.get(claimed_suffix.lower()) == mime:
        return claimed_suffix
    # Many formats, such as .numbers and .apk, are ZIP archives under their own extension.
    if mime == "application/zip" and claimed_suffix:
        return claimed_suffix
    return f".{known_type.extension}"


def get_message_type(mime: str) -> MessageType:
    if mime in PILLOW_FORMATS:
        return MessageType.IMAGE
    if mime.startswith("audio/"):
        return MessageType.AUDIO
    if mime.startswith("video/"):
        return MessageType.VIDEO
    return MessageType.FILE
