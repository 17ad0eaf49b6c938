"""Sheets API v4, for spreadsheets with one tab."""

import secrets
from itertools import dropwhile
from typing import Any

from flask import Blueprint, request
from openpyxl.utils import quote_sheetname, range_boundaries

from dev.simulator.services.google_workspace.accounts import SHEETS_SCOPE, abort_request
from dev.simulator.services.google_workspace.oauth import OAuthApi


def build_spreadsheet(body: dict[str, Any], browser_url: str) -> dict[str, Any]:
    return body | {
        "spreadsheetId": secrets.token_hex(22),
        "spreadsheetUrl": browser_url,
        "rows": [],
    }


class SheetsApi:
    def __init__(self, oauth: OAuthApi, console_url: str) -> None:
        self.oauth = oauth
        self.console_url = console_url

    def add_routes(self, blueprint: Blueprint) -> None:
        values_path = "/v4/spreadsheets/<spreadsheet_id>/values/<path:full_range>"
        blueprint.post("/v4/spreadsheets")(self.create_spreadsheet)
        blueprint.get("/v4/spreadsheets/<spreadsheet_id>")(self.get_spreadsheet)
        blueprint.get(values_path)(self.get_values)
        blueprint.put(values_path)(self.update_values)
        blueprint.post("/v4/spreadsheets/<spreadsheet_id>:batchUpdate")(self.append_cells)

    def create_spreadsheet(self) -> dict[str, Any]:
        account = self.oauth.authenticate_request(SHEETS_SCOPE)
        spreadsheet = build_spreadsheet(request.get_json(), self.console_url)
        account.spreadsheets[spreadsheet["spreadsheetId"]] = spreadsheet
        return self.get_spreadsheet(spreadsheet["spreadsheetId"])

    def get_spreadsheet(self, spreadsheet_id: str) -> dict[str, Any]:
        spreadsheet = self.load_spreadsheet(spreadsheet_id)
        return {name: value for name, value in spreadsheet.items() if name != "rows"}

    def get_values(self, spreadsheet_id: str, full_range: str) -> dict[str, Any]:
        rows, row_slice, column_slice = self.parse_range(spreadsheet_id, full_range)
        values = trim_end([trim_end(list(map(str, row[column_slice]))) for row in rows[row_slice]])
        result = {"range": full_range, "majorDimension": "ROWS"}
        return result | {"values": values} if values else result

    def update_values(self, spreadsheet_id: str, full_range: str) -> dict[str, Any]:
        rows, row_slice, column_slice = self.parse_range(spreadsheet_id, full_range)
        write_values(rows, row_slice.start, column_slice.start)
        return {"spreadsheetId": spreadsheet_id}

    def append_cells(self, spreadsheet_id: str) -> dict[str, Any]:
        spreadsheet = self.load_spreadsheet(spreadsheet_id)
        [update] = [item["appendCells"] for item in request.get_json()["requests"]]
        tab_id = spreadsheet["sheets"][0]["properties"]["sheetId"]
        if update["sheetId"] != tab_id or not update.get("fields"):
            abort_request(400, "INVALID_ARGUMENT", "Invalid requests[0].appendCells")
        new_rows = [list(map(read_cell, row["values"])) for row in update["rows"]]
        spreadsheet["rows"] = trim_end(spreadsheet["rows"]) + new_rows
        return {"spreadsheetId": spreadsheet_id, "replies": [{}]}

    def load_spreadsheet(self, spreadsheet_id: str) -> dict[str, Any]:
        spreadsheets = self.oauth.authenticate_request(SHEETS_SCOPE).spreadsheets
        if spreadsheet_id not in spreadsheets:
            abort_request(404, "NOT_FOUND", "Requested entity was not found.")
        return spreadsheets[spreadsheet_id]

    def parse_range(self, spreadsheet_id: str, full_range: str) -> tuple[list, slice, slice]:
        spreadsheet = self.load_spreadsheet(spreadsheet_id)
        title, _, cell_range = full_range.rpartition("!")
        if title != quote_sheetname(spreadsheet["sheets"][0]["properties"]["title"]):
            abort_request(400, "INVALID_ARGUMENT", f"Unable to parse range: {full_range}")
        min_column, min_row, max_column, max_row = range_boundaries(cell_range)
        row_slice = slice((min_row or 1) - 1, max_row)
        return spreadsheet["rows"], row_slice, slice((min_column or 1) - 1, max_column)


def read_cell(cell: dict[str, Any]) -> str | float:
    [(value_type, value)] = cell.get("userEnteredValue", {"stringValue": ""}).items()
    return "#ERROR!" if value_type == "formulaValue" else value


def trim_end(items: list) -> list:
    return list(dropwhile(lambda item: not item, reversed(items)))[::-1]


def write_values(rows: list[list], first_row_index: int, first_column_index: int) -> None:
    is_raw = request.args["valueInputOption"] == "RAW"
    for row_index, values in enumerate(request.get_json()["values"], start=first_row_index):
        rows.extend([] for _ in range(row_index + 1 - len(rows)))
        row = rows[row_index]
        row.extend([""] * (first_column_index + len(values) - len(row)))
        for column_index, value in enumerate(values, start=first_column_index):
            if value is not None:
                is_formula = not is_raw and str(value).startswith(("=", "+"))
                row[column_index] = "#ERROR!" if is_formula else value
