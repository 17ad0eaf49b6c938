"""Text of a PDF, and the page images of a scanned one."""

import unicodedata
from collections.abc import Iterator, Sequence
from io import BytesIO

import regex
from pypdf import PageObject, PdfReader

from shopbell.services.media.images import THUMBNAIL_SIDE, decode_image, encode_jpeg
from shopbell.services.media.limits import (
    MAX_PDF_PAGE_BYTES,
    MAX_PDF_PAGES,
    MAX_SCANNED_PAGES,
    check_limit,
)

# Latin ligatures and the positional forms of Arabic letters, which PDF fonts map their glyphs to.
PRESENTATION_FORMS = regex.compile("[\ufb00-\ufdff\ufe70-\ufefc]+")


def read_pdf_lines(data: bytes) -> Iterator[str]:
    for page in list_pages(data):
        contents = page.get_contents()
        if contents is not None:
            check_limit("decompressed page size", len(contents.get_data()), MAX_PDF_PAGE_BYTES)
            yield from PRESENTATION_FORMS.sub(normalize_match, page.extract_text()).splitlines()


def read_scanned_pages(data: bytes) -> list[bytes]:
    """Return each page's largest JPEG, which is how scanners and scanning apps store a page."""
    jpeg_pages = []
    for page in list_pages(data):
        if jpeg_data := max(list_jpeg_images(page), key=len, default=None):
            image = decode_image(jpeg_data, THUMBNAIL_SIDE).pixels
            jpeg_pages.append(
                encode_jpeg(image.rotate(-page.rotation, expand=True), THUMBNAIL_SIDE)
            )
            check_limit("scanned page count", len(jpeg_pages), MAX_SCANNED_PAGES)
    return jpeg_pages


def list_pages(data: bytes) -> Sequence[PageObject]:
    pages = PdfReader(BytesIO(data)).pages
    check_limit("page count", len(pages), MAX_PDF_PAGES)
    return pages


def list_jpeg_images(page: PageObject) -> list[bytes]:
    """Unlike `page.images`, this decodes no image before its pixel count is checked."""
    resources = page.get_inherited("/Resources", {})
    references = resources["/XObject"].values() if "/XObject" in resources else []
    streams = [reference.get_object() for reference in references]
    return [stream.get_data() for stream in streams if "/DCTDecode" in stream.get("/Filter", ())]


def normalize_match(match: regex.Match[str]) -> str:
    return unicodedata.normalize("NFKC", match[0])
