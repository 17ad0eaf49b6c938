"""The contacts of a business as an Excel workbook, built in constant memory."""

import re
from datetime import datetime
from tempfile import TemporaryFile
from threading import BoundedSemaphore
from typing import IO, Any
from zoneinfo import ZoneInfo

import gevent
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import Select, SQLColumnExpression, case, select

from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import Channel, Provider
from shopbell.models.contact import Contact

PROVIDER_NAMES = {
    Provider.WHATSAPP: "WhatsApp",
    Provider.INSTAGRAM: "Instagram",
    Provider.MESSENGER: "Messenger",
    Provider.TIKTOK: "TikTok",
    Provider.TELEGRAM: "Telegram",
    Provider.WEBSITE: "Website",
    Provider.MERCADO_LIBRE: "Mercado Libre",
    Provider.EBAY: "eBay",
    Provider.TRENDYOL: "Trendyol",
    Provider.OTHER_MARKETPLACE: "Other marketplace",
}
# The value and the width in characters, by header.
COLUMNS: dict[str, tuple[SQLColumnExpression[Any], int]] = {
    "Name": (Contact.display_name, 28),
    "Phone": (Contact.phone, 18),
    "Handle": (Contact.handle, 20),
    "Channel": (case(PROVIDER_NAMES, value=Channel.provider), 18),
    "Language": (Contact.language, 10),
    "First seen": (Contact.first_seen, 18),
    "Last seen": (Contact.last_seen, 18),
    "Saved contact": (Contact.is_saved_contact, 14),
    "Blocked": (Contact.blocked, 10),
    "Notes": (Contact.notes, 40),
}
BATCH_SIZE = 500
# The highest priority of the event loop. At a lower one, a busy server would starve the export.
IDLE_PRIORITY = 2
DATE_FORMAT = "yyyy-mm-dd hh:mm"
TEXT_FORMAT = "@"
NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

# Each export holds a database connection while it runs.
export_semaphore = BoundedSemaphore(2)


def build_contacts_file(business: Business) -> IO[bytes]:
    """Return a temporary file, which is deleted when it is closed."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Contacts")
    append_header(sheet)
    time_zone = ZoneInfo(business.time_zone)
    hub = gevent.get_hub()
    with export_semaphore, db.engine.connect() as connection:
        for row in connection.execute(select_contacts(business)):
            sheet.append([create_cell(sheet, value, time_zone) for value in row])
            # Run the event loop once, so that other requests wait for one row at most.
            gevent.idle(IDLE_PRIORITY)
    file = TemporaryFile()  # noqa: SIM115
    # Compression releases the GIL, so a thread keeps the event loop responsive.
    hub.threadpool.apply(workbook.save, (file,))
    return file


def select_contacts(business: Business) -> Select[*tuple[Any, ...]]:
    return (
        select(*(value for value, _width in COLUMNS.values()))
        .join(Contact.channel)
        .where(Contact.business_id == business.id)
        .order_by(Contact.first_seen, Contact.id)
        .execution_options(yield_per=BATCH_SIZE)
    )


def append_header(sheet: Any) -> None:
    sheet.freeze_panes = "A2"
    cells = []
    for index, (title, (_value, width)) in enumerate(COLUMNS.items(), start=1):
        sheet.column_dimensions[get_column_letter(index)].width = width
        cells.append(WriteOnlyCell(sheet, title))
        cells[-1].font = Font(bold=True)
    sheet.append(cells)


def create_cell(sheet: Any, value: object, time_zone: ZoneInfo) -> object:
    match value:
        case "":
            return None
        case str():
            cell = WriteOnlyCell(sheet, NON_XML_CHARACTERS.sub("", value))
            # openpyxl infers a formula from "=1+1", and an error value from "#N/A".
            cell.data_type = "s"
            cell.number_format = TEXT_FORMAT
        case datetime():
            cell = WriteOnlyCell(sheet, value.astimezone(time_zone).replace(tzinfo=None))
            cell.number_format = DATE_FORMAT
        case _:
            return value
    return cell
