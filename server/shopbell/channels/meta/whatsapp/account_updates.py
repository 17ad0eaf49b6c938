"""The `account_update` webhook field."""

from collections.abc import Iterator
from typing import Any

from shopbell.channels.events import (
    AccessChanged,
    ChannelEvent,
)
from shopbell.channels.meta.whatsapp.accounts import extract_digits
from shopbell.models.channel import ChannelErrorReason

# By the `event` of an account update, or by its `waba_ban_state`. None restores access.
ACCESS_CHANGES = {
    "PARTNER_REMOVED": ChannelErrorReason.ACCESS_REVOKED,
    "PARTNER_APP_UNINSTALLED": ChannelErrorReason.ACCESS_REVOKED,
    "ACCOUNT_OFFBOARDED": ChannelErrorReason.ACCESS_REVOKED,
    "ACCOUNT_DELETED": ChannelErrorReason.ACCESS_REVOKED,
    "DISABLE": ChannelErrorReason.ACCOUNT_RESTRICTED,
    "ACCOUNT_RECONNECTED": None,
    "REINSTATE": None,
}


def parse_account_update(entry_id: str, app_id: str, value: Any) -> Iterator[ChannelEvent]:
    change_name = value.get("ban_info", {}).get("waba_ban_state") or value.get("event")
    waba_info = value.get("waba_info", {})
    is_about_other_app = str(waba_info.get("partner_app_id", app_id)) != app_id
    if change_name not in ACCESS_CHANGES or is_about_other_app:
        return
    state_match = {"waba_id": str(waba_info.get("waba_id", entry_id))}
    if value.get("phone_number"):
        state_match["phone_number"] = extract_digits(value["phone_number"])
    yield AccessChanged(state_match=state_match, error_reason=ACCESS_CHANGES[change_name])
