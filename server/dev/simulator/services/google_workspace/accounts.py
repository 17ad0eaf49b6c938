"""Simulated Google accounts, their tokens, and the errors that Google's APIs share."""

import secrets
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any, NoReturn

from flask import abort, make_response

from dev.simulator.state import generate_numeric_id
from dev.simulator.token_grants import get_bearer_token
from shopbell.core.clock import get_current_time

SHEETS_SCOPE = "https://www.googleapis.com/auth/drive.file"
CALENDAR_SCOPE = "https://www.googleapis.com/auth/calendar.events.owned"
TOKEN_LIFETIME_SECONDS = 3599


@dataclass(kw_only=True)
class GoogleAccount:
    email: str
    id: str = field(default_factory=generate_numeric_id)
    time_zone: str = "America/New_York"
    # Scopes by refresh token, and scopes with the expiry time by access token.
    refresh_tokens: dict[str, list[str]] = field(default_factory=dict)
    access_tokens: dict[str, tuple[list[str], datetime]] = field(default_factory=dict)
    spreadsheets: dict[str, dict[str, Any]] = field(default_factory=dict)
    events: dict[str, dict[str, Any]] = field(default_factory=dict)

    @property
    def rows(self) -> list[dict[str, Any]]:
        """The rows of the newest spreadsheet, by heading."""
        spreadsheets = list(self.spreadsheets.values())
        headings, *rows = (spreadsheets and spreadsheets[-1]["rows"]) or [[]]
        return [dict(zip(headings, row, strict=False)) for row in rows]

    @property
    def active_events(self) -> list[dict[str, Any]]:
        return [event for event in self.events.values() if event["status"] != "cancelled"]

    def issue_access_token(self, scopes: list[str]) -> dict[str, Any]:
        token = f"access-{secrets.token_hex(16)}"
        expires_at = get_current_time() + timedelta(seconds=TOKEN_LIFETIME_SECONDS)
        self.access_tokens[token] = (scopes, expires_at)
        return {
            "access_token": token,
            "expires_in": TOKEN_LIFETIME_SECONDS,
            "token_type": "Bearer",
            "scope": " ".join(scopes),
        }

    def issue_token_pair(self, scopes: list[str]) -> dict[str, Any]:
        refresh_token = f"refresh-{secrets.token_hex(16)}"
        self.refresh_tokens[refresh_token] = scopes
        return self.issue_access_token(scopes) | {"refresh_token": refresh_token}

    def revoke_access(self) -> None:
        self.refresh_tokens.clear()
        self.access_tokens.clear()


def authenticate_request(accounts: Iterable[GoogleAccount], scope: str) -> GoogleAccount:
    token = get_bearer_token()
    account = next((account for account in accounts if token in account.access_tokens), None)
    scopes, expires_at = account.access_tokens[token] if account else ([], None)
    if account is None or expires_at <= get_current_time():
        abort_request(401, "authError", "Invalid Credentials")
    if scope not in scopes:
        is_sheets = scope == SHEETS_SCOPE
        reason = "ACCESS_TOKEN_SCOPE_INSUFFICIENT" if is_sheets else "insufficientPermissions"
        abort_request(403, reason, "Request had insufficient authentication scopes.")
    return account


def abort_request(status_code: int, reason: str, message: str) -> NoReturn:
    """Calendar lists camelCase reasons in `errors`, and Sheets uppercase ones in `details`."""
    error = {"code": status_code, "message": message}
    error["details" if reason.isupper() else "errors"] = [{"reason": reason}]
    abort(make_response({"error": error}, status_code))
