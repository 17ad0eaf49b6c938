from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from html import escape
from typing import Any
from urllib.parse import quote
from uuid import UUID
from zoneinfo import ZoneInfo

from shopbell.integrations.google.errors import read_result
from shopbell.integrations.google.oauth import GoogleSession

PRIMARY_CALENDAR_ID = "primary"
# The private property that marks a business's own events.
BUSINESS_PROPERTY = "shopbellBusinessId"
MAX_PAGE_SIZE = 2500
# Titles, descriptions and guests' addresses are never requested.
LIST_FIELDS = (
    "nextPageToken,timeZone,"
    "items(start,end,transparency,attendees(self,responseStatus),extendedProperties/private)"
)


@dataclass(frozen=True, kw_only=True)
class CalendarEvent:
    title: str
    description: str
    start: datetime
    end: datetime
    time_zone: str


class CalendarClient:
    def __init__(self, session: GoogleSession, calendar_id: str, business_id: UUID) -> None:
        self.session = session
        self.business_id = str(business_id)
        self.url = f"{session.settings.google_calendar_url}/calendars/{quote(calendar_id)}/events"

    def save_event(self, event_id: str, event: CalendarEvent) -> None:
        """Create the event or, if `event_id` exists, move it and undo any deletion."""
        body = {
            "status": "confirmed",
            "summary": event.title,
            # Google renders a description as HTML.
            "description": escape(event.description, quote=False),
            "start": {"dateTime": event.start.isoformat(), "timeZone": event.time_zone},
            "end": {"dateTime": event.end.isoformat(), "timeZone": event.time_zone},
            "extendedProperties": {"private": {BUSINESS_PROPERTY: self.business_id}},
        }
        response = self.session.send_request("POST", self.url, json=body | {"id": event_id})
        if response.status_code == 409:
            response = self.session.send_request("PATCH", f"{self.url}/{event_id}", json=body)
        read_result(response)

    def delete_event(self, event_id: str) -> None:
        response = self.session.send_request("DELETE", f"{self.url}/{event_id}")
        if response.status_code not in (404, 410):
            read_result(response)

    def has_changes(self, since: datetime) -> bool:
        page = self.fetch_page(
            updatedMin=since.isoformat(), maxResults=1, fields="nextPageToken,items(id)"
        )
        return bool(page.get("items") or page.get("nextPageToken"))

    def list_busy_periods(
        self, start: datetime, end: datetime
    ) -> Iterator[tuple[datetime, datetime]]:
        """Use events.list, because freeBusy cannot exclude the business's own events."""
        page_token = None
        while True:
            page = self.fetch_page(
                timeMin=start.isoformat(),
                timeMax=end.isoformat(),
                singleEvents="true",
                maxResults=MAX_PAGE_SIZE,
                fields=LIST_FIELDS,
                pageToken=page_token,
            )
            time_zone = ZoneInfo(page["timeZone"])
            for event in filter(self.is_blocking, page.get("items", [])):
                yield parse_time(event["start"], time_zone), parse_time(event["end"], time_zone)
            if not (page_token := page.get("nextPageToken")):
                return

    def fetch_page(self, **parameters: object) -> Any:
        return read_result(self.session.send_request("GET", self.url, params=parameters))

    def is_blocking(self, event: dict[str, Any]) -> bool:
        properties = event.get("extendedProperties", {}).get("private", {})
        is_own = properties.get(BUSINESS_PROPERTY) == self.business_id
        is_declined = any(
            attendee.get("self") and attendee.get("responseStatus") == "declined"
            for attendee in event.get("attendees", [])
        )
        return not (is_own or is_declined or event.get("transparency") == "transparent")


def parse_time(value: dict[str, str], calendar_time_zone: ZoneInfo) -> datetime:
    """An all-day event has a `date`, which starts at midnight in the calendar's time zone."""
    parsed_time = datetime.fromisoformat(value.get("dateTime") or value["date"])
    return parsed_time.replace(tzinfo=parsed_time.tzinfo or calendar_time_zone).astimezone(UTC)
