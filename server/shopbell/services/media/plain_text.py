from w3lib.encoding import html_to_unicode

from shopbell.services.media.errors import AmbiguousEncodingError

# The detector prefers a top-level domain's usual encoding. Without one, it reads "£2" as the
# Polish "Ł2". These languages have a code page other than Windows-1252.
DOMAINS_BY_LANGUAGE = {
    "ar": "sa",
    "az": "az",
    "bg": "bg",
    "cs": "cz",
    "el": "gr",
    "he": "il",
    "ja": "jp",
    "ko": "kr",
    "ro": "ro",
    "ru": "ru",
    "th": "th",
    "tr": "tr",
    "uk": "ua",
    "vi": "vn",
    "zh": "cn",
    # Their own domains prefer ISO 8859-2, but Windows saves their files in Windows-1250.
    "hu": "cz",
    "pl": "cz",
}
WINDOWS_1252_DOMAIN = "uk"
# Windows-1252 has these at the bytes of Windows-1254's Turkish letters.
ICELANDIC_LETTERS = frozenset("ðýþÐÝÞ")


def decode_text(data: bytes, language: str) -> str:
    """Use the byte order mark, UTF-8 if `data` is valid in it, or else detection by `language`."""
    domain = DOMAINS_BY_LANGUAGE.get(language, WINDOWS_1252_DOMAIN)
    encoding, text = html_to_unicode(None, data, url=f"https://example.{domain}")
    if encoding == "cp1252" and not ICELANDIC_LETTERS.isdisjoint(text):
        raise AmbiguousEncodingError("text is valid in both Windows-1252 and Windows-1254")
    return text
