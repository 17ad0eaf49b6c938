"""Google's OAuth, Sheets and Calendar APIs."""

from threading import Lock
from typing import Any
from urllib.parse import urljoin

from flask import Blueprint, Response, request

from dev.simulator.service import ConsoleTable, SimulatedService, SimulatorAddress
from dev.simulator.services.google_workspace.accounts import (
    CALENDAR_SCOPE,
    SHEETS_SCOPE,
    GoogleAccount,
    abort_request,
)
from dev.simulator.services.google_workspace.calendar import (
    CalendarApi,
    get_event_time,
    store_event,
)
from dev.simulator.services.google_workspace.oauth import CLIENT_ID, CLIENT_SECRET, OAuthApi
from dev.simulator.services.google_workspace.sheets import SheetsApi, build_spreadsheet
from shopbell.integrations.google.oauth import GoogleGrant
from shopbell.integrations.google.sheets import TAB_ID
from shopbell.models.business import Business
from shopbell.models.google_connection import GoogleFeature
from shopbell.services.google.connections import Resource, connect_feature

CONSOLE_HEADINGS = ["Order", "Status", "Customer", "Items", "Total", "Currency"]


class GoogleWorkspaceService(SimulatedService):
    name = "google_workspace"

    def __init__(self, *arguments: Any) -> None:
        super().__init__(*arguments)
        self.oauth = OAuthApi(self.state)
        self.console_url = urljoin(self.address.browser_url, "/")
        # Google applies each request atomically.
        self.request_lock = Lock()

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "google_oauth_client_id": CLIENT_ID,
            "google_oauth_client_secret": CLIENT_SECRET,
            "google_authorization_url": f"{address.browser_url}/o/oauth2/v2/auth",
            "google_oauth_url": address.api_url,
            "google_user_info_url": f"{address.api_url}/v1/userinfo",
            "google_sheets_url": f"{address.api_url}/v4",
            "google_calendar_url": f"{address.api_url}/calendar/v3",
        }

    def reset_state(self) -> None:
        self.request_count = 0
        self.is_unavailable = False
        # If true, a POST takes effect and then reports status 500.
        self.loses_responses = False

    def add_routes(self, blueprint: Blueprint) -> None:
        for api in (self.oauth, SheetsApi(self.oauth, self.console_url), CalendarApi(self.oauth)):
            api.add_routes(blueprint)
        blueprint.post("/accounts/<email>/events")(self.create_owner_event)
        blueprint.post("/accounts/<email>/revoke")(self.revoke_access)
        blueprint.before_request(self.start_request)
        blueprint.after_request(self.finish_request)
        blueprint.teardown_request(lambda _error: self.request_lock.release())

    def start_request(self) -> None:
        self.request_lock.acquire()
        self.request_count += 1
        if self.is_unavailable:
            abort_request(503, "backendError", "The service is currently unavailable.")

    def finish_request(self, response: Response) -> Response:
        is_lost = self.loses_responses and request.method == "POST"
        return Response(status=500) if is_lost else response

    def create_owner_event(self, email: str) -> dict[str, Any]:
        return store_event(self.oauth.get_account(email), request.get_json())

    def revoke_access(self, email: str) -> tuple[str, int]:
        self.oauth.get_account(email).revoke_access()
        return "", 204

    def connect_business(self, business: Business, email: str) -> GoogleAccount:
        """Connect the spreadsheet and the calendar without a request. The caller commits."""
        account = self.oauth.get_account(email)
        tokens = account.issue_token_pair([SHEETS_SCOPE, CALENDAR_SCOPE])
        grant = GoogleGrant(
            account_id=account.id,
            account_email=email,
            credentials={name: tokens[name] for name in ("access_token", "refresh_token")},
            features=list(GoogleFeature),
        )
        tab = {"properties": {"sheetId": TAB_ID, "title": "Orders"}}
        spreadsheet = build_spreadsheet({"sheets": [tab]}, self.console_url)
        resource = Resource(spreadsheet["spreadsheetId"], self.console_url)
        account.spreadsheets[resource.id] = spreadsheet
        connect_feature(business, grant, GoogleFeature.SPREADSHEET, resource)
        connect_feature(business, grant, GoogleFeature.CALENDAR, Resource("primary"))
        return account

    def list_tables(self) -> list[ConsoleTable]:
        with self.request_lock:
            accounts = self.oauth.accounts.values()
            rows = [
                [str(row.get(heading, "")) for heading in CONSOLE_HEADINGS]
                for account in accounts
                for row in account.rows
            ]
            events = [
                [
                    f"{get_event_time(account, event['start']):%Y-%m-%d %H:%M}",
                    f"{get_event_time(account, event['end']):%H:%M %Z}",
                    event.get("summary", ""),
                    account.email,
                ]
                for account in accounts
                for event in account.active_events
            ]
        return [
            ConsoleTable("Spreadsheet rows", CONSOLE_HEADINGS, rows),
            ConsoleTable("Calendar events", ["Start", "End", "Title", "Account"], sorted(events)),
        ]
