"""The contacts of a business as an Excel workbook, built in constant memory."""

import re
from datetime import datetime
from tempfile import TemporaryFile
from threading import BoundedSemaphore
from typing import IO, Any
from zoneinfo import ZoneInfo

import gevent
from babel import Locale
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import Select, SQLColumnExpression, select

from shopbell.core.database import db
from shopbell.core.owner_text import OwnerText
from shopbell.core.threads import run_in_thread
from shopbell.models.business import Business
from shopbell.models.channel import Channel, Provider
from shopbell.models.contact import Contact
from shopbell.services.display_names import PROVIDER_NAMES

# The value and the width in characters, by header.
COLUMNS: dict[OwnerText, tuple[SQLColumnExpression[Any], int]] = {
    OwnerText("Name"): (Contact.display_name, 28),
    OwnerText("Phone"): (Contact.phone, 18),
    OwnerText("Handle"): (Contact.handle, 20),
    OwnerText("Channel"): (Channel.provider, 18),
    OwnerText("Language"): (Contact.language, 10),
    OwnerText("First seen"): (Contact.first_seen, 18),
    OwnerText("Last seen"): (Contact.last_seen, 18),
    OwnerText("Saved contact"): (Contact.is_saved_contact, 14),
    OwnerText("Blocked"): (Contact.blocked, 10),
    OwnerText("Notes"): (Contact.notes, 40),
}
BATCH_SIZE = 500
# The highest priority of the event loop. At a lower one, a busy server would starve the export.
IDLE_PRIORITY = 2
DATE_FORMAT = "yyyy-mm-dd hh:mm"
TEXT_FORMAT = "@"
NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

# Each export holds a database connection while it runs.
export_semaphore = BoundedSemaphore(2)


def build_contacts_file(business: Business, locale: Locale) -> IO[bytes]:
    """Return a temporary file, which is deleted when it is closed."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(OwnerText("Contacts").render_text(locale))
    append_header(sheet, locale)
    time_zone = ZoneInfo(business.time_zone)
    with export_semaphore, db.engine.connect() as connection:
        for row in connection.execute(select_contacts(business)):
            sheet.append([create_cell(sheet, value, time_zone, locale) for value in row])
            # Run the event loop once, so that other requests wait for one row at most.
            gevent.idle(IDLE_PRIORITY)
    file = TemporaryFile()  # noqa: SIM115
    # Compression releases the GIL, so a thread keeps the event loop responsive.
    run_in_thread(lambda: workbook.save(file))
    return file


def select_contacts(business: Business) -> Select[*tuple[Any, ...]]:
    return (
        select(*(value for value, _width in COLUMNS.values()))
        .join(Contact.channel)
        .where(Contact.business_id == business.id)
        .order_by(Contact.first_seen, Contact.id)
        .execution_options(yield_per=BATCH_SIZE)
    )


def append_header(sheet: Any, locale: Locale) -> None:
    sheet.freeze_panes = "A2"
    cells = []
    for index, (title, (_value, width)) in enumerate(COLUMNS.items(), start=1):
        sheet.column_dimensions[get_column_letter(index)].width = width
        cells.append(WriteOnlyCell(sheet, title.render_text(locale)))
        cells[-1].font = Font(bold=True)
    sheet.append(cells)


def create_cell(sheet: Any, value: object, time_zone: ZoneInfo, locale: Locale) -> object:
    match value:
        case "":
            return None
        case Provider():
            return PROVIDER_NAMES[value].render_text(locale)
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
