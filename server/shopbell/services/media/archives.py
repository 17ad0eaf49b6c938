from io import BytesIO
from zipfile import ZipFile

from shopbell.services.media.limits import (
    MAX_ARCHIVE_MEMBERS,
    MAX_DECOMPRESSED_BYTES,
    MAX_DECOMPRESSED_XML_BYTES,
    check_limit,
)

MEDIA_DIRECTORIES = ("word/media/", "xl/media/", "Pictures/")
ZIP_INDEX_ENTRY_SIGNATURE = b"PK\x01\x02"


def count_members(data: bytes) -> int:
    """Return an upper bound without parsing the index, which takes memory for every member."""
    return data.count(ZIP_INDEX_ENTRY_SIGNATURE)


def check_archive_limits(data: bytes) -> None:
    """The declared sizes are reliable: zipfile stops reading a member at its declared size."""
    check_limit("member count", count_members(data), MAX_ARCHIVE_MEMBERS)
    with ZipFile(BytesIO(data)) as archive:
        members = archive.infolist()
    xml_members = [item for item in members if not item.filename.startswith(MEDIA_DIRECTORIES)]
    total_size = sum(member.file_size for member in members)
    xml_size = sum(member.file_size for member in xml_members)
    check_limit("decompressed size", total_size, MAX_DECOMPRESSED_BYTES)
    check_limit("decompressed size without media", xml_size, MAX_DECOMPRESSED_XML_BYTES)
