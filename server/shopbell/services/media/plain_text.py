from w3lib.encoding import html_to_unicode

# The detector prefers a domain's usual encoding. Without one, it reads "£2" as the Polish "Ł2".
WINDOWS_1252_HINT_URL = "https://example.co.uk"


def decode_text(data: bytes) -> str:
    """Use the byte order mark, UTF-8 if `data` is valid in it, or else detection."""
    _encoding, text = html_to_unicode(None, data, url=WINDOWS_1252_HINT_URL)
    return text
