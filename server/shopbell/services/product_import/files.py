"""The cells of an uploaded .csv or .xlsx file."""

from collections.abc import Iterator
from contextlib import contextmanager

from shopbell.channels.outbound import MediaContent
from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.services.media.errors import MediaError, MediaLimitError, convert_parser_errors
from shopbell.services.media.file_types import TEXT, XLSX
from shopbell.services.media.plain_text import decode_uploaded_text
from shopbell.services.media.tables import CellCounter, Row, parse_csv

MAX_CELL_COUNT = 500_000


def read_sheets(content: MediaContent) -> dict[str, list[Row]]:
    """Return the rows of each visible sheet by its title."""
    if content.mime == XLSX:
        return read_xlsx(content.data)
    if content.mime == TEXT:
        return {"": read_csv(decode_uploaded_text(content.data))}
    raise InvalidFieldError("file", OwnerText("Choose a .csv or .xlsx file."))


def read_csv(text: str) -> list[Row]:
    with convert_read_errors():
        return list(CellCounter(MAX_CELL_COUNT).limit_rows(parse_csv(text)))


def read_xlsx(data: bytes) -> dict[str, list[Row]]:
    # Imported on first use, which keeps the parsers out of every process's start time.
    from shopbell.services.media.excel import open_xlsx_sheets

    with convert_read_errors(), open_xlsx_sheets(data, MAX_CELL_COUNT) as sheets:
        return {title: list(rows) for title, rows in sheets.items()}


@contextmanager
def convert_read_errors() -> Iterator[None]:
    try:
        with convert_parser_errors(limit_error=MediaLimitError):
            yield
    except MediaLimitError as error:
        message = OwnerText("This file is too big. Split it into several.")
        raise InvalidFieldError("file", message) from error
    except MediaError as error:
        message = OwnerText("This file is damaged. Save it again.")
        raise InvalidFieldError("file", message) from error
