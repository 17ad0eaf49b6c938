"""Text of LibreOffice's documents (.odt) and spreadsheets (.ods)."""

from io import BytesIO
from xml.etree.ElementTree import Element, fromstring
from zipfile import ZipFile

from shopbell.services.media.archives import check_archive_limits
from shopbell.services.media.errors import UnreadableMediaError
from shopbell.services.media.tables import Row, format_table

OFFICE, STYLE, TABLE, TEXT = (
    f"{{urn:oasis:names:tc:opendocument:xmlns:{name}:1.0}}"
    for name in ("office", "style", "table", "text")
)
SKIPPED_TAGS = {f"{OFFICE}annotation", f"{TEXT}tracked-changes", f"{TABLE}tracked-changes"}
PARAGRAPH_TAGS = {f"{TEXT}p", f"{TEXT}h", f"{TEXT}line-break"}
SPACE_TAGS = {f"{TEXT}s", f"{TEXT}tab"}
# A row ends in one empty cell that is repeated up to the sheet's last column.
MAX_REPEAT_COUNT = 50


def read_open_document_lines(data: bytes) -> list[str]:
    check_archive_limits(data)
    with ZipFile(BytesIO(data)) as archive:
        xml = archive.read("content.xml").decode()
    if "<!DOCTYPE" in xml:
        raise UnreadableMediaError("content.xml has a DTD")
    root = fromstring(xml)  # noqa: S314 (without a DTD there is no entity to expand)
    hidden_styles = {
        style.attrib[f"{STYLE}name"]
        for style in root.findall(f".//{STYLE}table-properties[@{TABLE}display='false']/..")
    }
    for table in root.iter(f"{TABLE}table"):
        if table.get(f"{TABLE}style-name") in hidden_styles:
            table.clear()
    return read_text(root).splitlines()


def read_text(element: Element) -> str:
    if element.tag in SKIPPED_TAGS:
        return ""
    if element.tag in SPACE_TAGS:
        return " "
    if element.tag == f"{TABLE}table":
        rows = map(read_row, element.iter(f"{TABLE}table-row"))
        return "".join(f"{line}\n" for line in format_table(rows))
    text = (element.text or "") + "".join(read_text(item) + (item.tail or "") for item in element)
    return f"\n{text}\n" if element.tag in PARAGRAPH_TAGS else text


def read_row(row: Element) -> Row:
    values: Row = []
    for cell in row:
        repeat_count = int(cell.get(f"{TABLE}number-columns-repeated", 1))
        values += [read_text(cell)] * min(repeat_count, MAX_REPEAT_COUNT)
    return values
