"""A table in a spreadsheet that the owner can also edit, so no title or row index is stored."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from urllib.parse import quote

from openpyxl.utils import get_column_letter, quote_sheetname

from shopbell.integrations.google.errors import (
    GoogleAccessError,
    is_resource_unavailable,
    read_result,
)
from shopbell.integrations.google.oauth import GoogleSession
from shopbell.models.google_connection import GoogleErrorReason

# Unlike its title, a tab's id never changes.
TAB_ID = 1
HEADER_SEARCH_RANGE = "1:10"
# With USER_ENTERED, text that starts with "=" would run as a formula.
RAW_INPUT = {"valueInputOption": "RAW"}

# Cell values by column heading.
Row = Mapping[str, str | float]


@dataclass(frozen=True)
class Spreadsheet:
    id: str
    url: str
    tab_title: str


class SheetsClient:
    def __init__(self, session: GoogleSession) -> None:
        self.session = session
        self.url = f"{session.settings.google_sheets_url}/spreadsheets"

    def create_spreadsheet(self, title: str, tab_title: str, time_zone: str) -> Spreadsheet:
        tab = {"sheetId": TAB_ID, "title": tab_title, "gridProperties": {"frozenRowCount": 1}}
        body = {
            "properties": {"title": title, "timeZone": time_zone},
            "sheets": [{"properties": tab}],
        }
        result = read_result(self.session.send_request("POST", self.url, json=body))
        return Spreadsheet(result["spreadsheetId"], result["spreadsheetUrl"], tab_title)

    def find_spreadsheet(self, spreadsheet_id: str) -> Spreadsheet | None:
        """Return None if the spreadsheet or its tab is deleted, or access to it is lost."""
        response = self.session.send_request(
            "GET",
            f"{self.url}/{spreadsheet_id}",
            params={"fields": "spreadsheetUrl,sheets.properties(sheetId,title)"},
        )
        if is_resource_unavailable(response):
            return None
        result = read_result(response)
        for tab in (sheet["properties"] for sheet in result["sheets"]):
            if tab.get("sheetId") == TAB_ID:
                return Spreadsheet(spreadsheet_id, result["spreadsheetUrl"], tab["title"])
        return None

    def save_row(
        self, spreadsheet_id: str, row: Row, *, key_heading: str, updated_headings: Sequence[str]
    ) -> None:
        """Append `row` or, if a row has its key, write only the cells under `updated_headings`."""
        spreadsheet = self.find_spreadsheet(spreadsheet_id)
        if spreadsheet is None:
            raise GoogleAccessError(GoogleErrorReason.SPREADSHEET_MISSING)
        headings = self.prepare_headings(spreadsheet, list(row), key_heading)
        letters = {name: get_column_letter(index) for index, name in enumerate(headings, start=1)}
        keys = self.read_cells(spreadsheet, f"{letters[key_heading]}:{letters[key_heading]}")
        if [row[key_heading]] not in keys:
            self.append_row(spreadsheet, [row.get(name, "") for name in headings])
            return
        row_number = keys.index([row[key_heading]]) + 1
        for heading in updated_headings:
            if heading in letters:
                self.write_cells(spreadsheet, f"{letters[heading]}{row_number}", [row[heading]])

    def prepare_headings(
        self, spreadsheet: Spreadsheet, default_headings: list[str], key_heading: str
    ) -> list[str]:
        """Return the columns in the owner's order. An empty tab gets `default_headings`."""
        rows = self.read_cells(spreadsheet, HEADER_SEARCH_RANGE)
        if not rows:
            self.write_cells(spreadsheet, "A1", default_headings)
        headings = next((cells for cells in rows if key_heading in cells), default_headings)
        has_moved_column = any(
            name in headings and headings.index(name) != index
            for index, name in enumerate(default_headings)
        )
        # While no column has moved, an unknown heading is a renamed one.
        return headings if has_moved_column else default_headings

    def read_cells(self, spreadsheet: Spreadsheet, cell_range: str) -> list[list[Any]]:
        response = self.session.send_request("GET", self.build_range_url(spreadsheet, cell_range))
        return list(read_result(response).get("values", []))

    def write_cells(
        self, spreadsheet: Spreadsheet, cell_range: str, cells: Sequence[object]
    ) -> None:
        url = self.build_range_url(spreadsheet, cell_range)
        body = {"values": [cells]}
        read_result(self.session.send_request("PUT", url, params=RAW_INPUT, json=body))

    def append_row(self, spreadsheet: Spreadsheet, values: Sequence[str | float]) -> None:
        """Use appendCells, because values.append infers its first column from the empty cells."""
        request = {
            "sheetId": TAB_ID,
            "rows": [{"values": list(map(build_cell, values))}],
            "fields": "userEnteredValue",
        }
        url = f"{self.url}/{spreadsheet.id}:batchUpdate"
        body = {"requests": [{"appendCells": request}]}
        read_result(self.session.send_request("POST", url, json=body))

    def build_range_url(self, spreadsheet: Spreadsheet, cell_range: str) -> str:
        full_range = f"{quote_sheetname(spreadsheet.tab_title)}!{cell_range}"
        return f"{self.url}/{spreadsheet.id}/values/{quote(full_range, safe='')}"


def build_cell(value: str | float) -> dict[str, Any]:
    """Like RAW input, a `stringValue` is never parsed as a formula, a number or a date."""
    value_type = "stringValue" if isinstance(value, str) else "numberValue"
    return {} if value == "" else {"userEnteredValue": {value_type: value}}
