import webencodings

from shopbell.core.errors import InvalidFieldError
from shopbell.core.owner_text import OwnerText


def decode_text(data: bytes) -> str:
    """Decode UTF-8, or UTF-16 with a byte order mark. Raise UnicodeDecodeError for other bytes.

    A legacy code page is never guessed: most byte sequences are valid in several of them.
    """
    text, _encoding = webencodings.decode(data, "utf-8", errors="strict")
    return text


def decode_uploaded_text(data: bytes) -> str:
    try:
        return decode_text(data)
    except UnicodeDecodeError:
        message = OwnerText(
            "We can't tell this file's text encoding, so its accents could come out wrong. "
            "Save it as UTF-8 (in Excel, as CSV UTF-8 or .xlsx)."
        )
        raise InvalidFieldError("file", message) from None
