from io import BytesIO
from zipfile import ZipFile

import pytest

from dev.sample_media import create_spreadsheet
from shopbell.services.media.documents import read_document
from shopbell.services.media.errors import MediaLimitError
from shopbell.services.media.file_types import identify_content
from shopbell.services.media.limits import MAX_ARCHIVE_MEMBERS


def read_workbook(member_count):
    file = BytesIO(create_spreadsheet([["Lemon tart"]]).data)
    with ZipFile(file, "a") as archive:
        for index in range(member_count - len(archive.namelist())):
            archive.writestr(f"xl/media/{index}", "")
    return read_document(identify_content(file.getvalue(), ""), 1000)


def test_workbook_at_the_member_limit_is_read():
    assert "Lemon tart" in read_workbook(MAX_ARCHIVE_MEMBERS)


def test_workbook_past_the_member_limit_is_refused():
    with pytest.raises(MediaLimitError, match="member count"):
        read_workbook(MAX_ARCHIVE_MEMBERS + 1)
