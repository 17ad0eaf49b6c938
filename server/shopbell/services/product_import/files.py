"""The cells of an uploaded .csv or .xlsx file."""

from shopbell.channels.outbound import MediaContent
from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.services.media.errors import (
    AmbiguousEncodingError,
    MediaError,
    MediaLimitError,
    convert_parser_errors,
)
from shopbell.services.media.file_types import TEXT, XLSX
from shopbell.services.media.tables import Row, limit_rows, parse_csv

MAX_CELL_COUNT = 500_000


def read_sheets(content: MediaContent, language: str) -> dict[str, list[Row]]:
    """Return the rows of each visible sheet by its title."""
    if content.mime not in (TEXT, XLSX):
        raise InvalidFieldError("file", OwnerText("Choose a .csv or .xlsx file."))
    try:
        with convert_parser_errors(limit_error=MediaLimitError):
            if content.mime == XLSX:
                return read_xlsx(content.data)
            return read_csv(content.data, language)
    except AmbiguousEncodingError as error:
        message = OwnerText(
            "We can't tell this file's text encoding. Save it as CSV UTF-8 or .xlsx."
        )
        raise InvalidFieldError("file", message) from error
    except MediaLimitError as error:
        raise InvalidFieldError(
            "file", OwnerText("This file is too big. Split it into several.")
        ) from error
    except MediaError as error:
        raise InvalidFieldError(
            "file", OwnerText("This file is damaged. Save it again.")
        ) from error


def read_csv(data: bytes, language: str) -> dict[str, list[Row]]:
    # The parsers are imported on first use, which keeps them out of every process's start time.
    from shopbell.services.media.plain_text import decode_text

    return {"": list(limit_rows(parse_csv(decode_text(data, language)), MAX_CELL_COUNT))}


def read_xlsx(data: bytes) -> dict[str, list[Row]]:
    from shopbell.services.media.excel import open_xlsx_sheets

    with open_xlsx_sheets(data) as sheets:
        return {title: list(limit_rows(rows, MAX_CELL_COUNT)) for title, rows in sheets.items()}
