"""Calendar API v3, for the primary calendar and without recurring events."""

import re
from datetime import datetime
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from flask import Blueprint, request

from dev.simulator.services.google_workspace.accounts import (
    CALENDAR_SCOPE,
    GoogleAccount,
    abort_request,
)
from dev.simulator.services.google_workspace.oauth import OAuthApi
from shopbell.core.clock import get_current_time

EVENT_ID = re.compile(r"[a-v0-9]{5,1024}")
# Google can return fewer events than maxResults.
PAGE_SIZE = 50


def store_event(account: GoogleAccount, values: dict[str, Any]) -> dict[str, Any]:
    event = {"id": uuid4().hex, "status": "confirmed", **values}
    account.events[event["id"]] = event | {"updated": get_current_time().isoformat()}
    return account.events[event["id"]]


def get_event_time(account: GoogleAccount, value: dict[str, str]) -> datetime:
    if "dateTime" in value:
        return datetime.fromisoformat(value["dateTime"]).astimezone(ZoneInfo(account.time_zone))
    return datetime.fromisoformat(value["date"]).replace(tzinfo=ZoneInfo(account.time_zone))


class CalendarApi:
    def __init__(self, oauth: OAuthApi) -> None:
        self.oauth = oauth

    def add_routes(self, blueprint: Blueprint) -> None:
        path = "/calendar/v3/calendars/primary/events"
        blueprint.get(path)(self.list_events)
        blueprint.post(path)(self.insert_event)
        blueprint.patch(f"{path}/<event_id>")(self.patch_event)
        blueprint.delete(f"{path}/<event_id>")(self.delete_event)

    def list_events(self) -> dict[str, Any]:
        account = self.oauth.authenticate_request(CALENDAR_SCOPE)
        events = account.active_events
        if updated_min := read_time_parameter("updatedMin"):
            events = [
                event
                for event in account.events.values()
                if datetime.fromisoformat(event["updated"]) >= updated_min
            ]
        if time_min := read_time_parameter("timeMin"):
            events = [item for item in events if get_event_time(account, item["end"]) > time_min]
        if time_max := read_time_parameter("timeMax"):
            events = [item for item in events if get_event_time(account, item["start"]) < time_max]
        start_index = request.args.get("pageToken", 0, type=int)
        end_index = start_index + min(request.args.get("maxResults", 250, type=int), PAGE_SIZE)
        page = {"timeZone": account.time_zone, "items": events[start_index:end_index]}
        return page | {"nextPageToken": str(end_index)} if end_index < len(events) else page

    def insert_event(self) -> dict[str, Any]:
        account = self.oauth.authenticate_request(CALENDAR_SCOPE)
        event = {"id": uuid4().hex} | request.get_json()
        if not EVENT_ID.fullmatch(event["id"]):
            abort_request(400, "invalid", "Invalid resource id value.")
        if get_event_time(account, event["end"]) < get_event_time(account, event["start"]):
            abort_request(400, "timeRangeEmpty", "The specified time range is empty.")
        if event["id"] in account.events:
            abort_request(409, "duplicate", "The requested identifier already exists.")
        return store_event(account, event)

    def patch_event(self, event_id: str) -> dict[str, Any]:
        account, event = self.load_event(event_id)
        return store_event(account, event | request.get_json())

    def delete_event(self, event_id: str) -> tuple[str, int]:
        account, event = self.load_event(event_id)
        if event["status"] == "cancelled":
            abort_request(410, "deleted", "Resource has been deleted")
        store_event(account, event | {"status": "cancelled"})
        return "", 204

    def load_event(self, event_id: str) -> tuple[GoogleAccount, dict[str, Any]]:
        account = self.oauth.authenticate_request(CALENDAR_SCOPE)
        if event_id not in account.events:
            abort_request(404, "notFound", "Not Found")
        return account, account.events[event_id]


def read_time_parameter(name: str) -> datetime | None:
    value = request.args.get(name, type=datetime.fromisoformat)
    if name in request.args and (value is None or value.tzinfo is None):
        abort_request(400, "badRequest", "Bad Request")
    return value
