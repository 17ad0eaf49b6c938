"""Routing of WhatsApp's webhook fields, and the fields about accounts and contacts."""

from collections.abc import Iterable, Iterator
from functools import partial
from typing import Any

from shopbell.channels.events import (
    AccessChanged,
    ChannelEvent,
    CustomerIdChanged,
    SavedContactChanged,
)
from shopbell.channels.meta.whatsapp.accounts import extract_digits
from shopbell.channels.meta.whatsapp.customers import build_customer
from shopbell.channels.meta.whatsapp.history import parse_history
from shopbell.channels.meta.whatsapp.messages import MessageBatch
from shopbell.channels.parsing import parse_entries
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


def parse_change(entry_id: str, app_id: str, change: Any) -> Iterable[ChannelEvent]:
    value = change["value"]
    if change["field"] == "account_update":
        return parse_account_update(entry_id, app_id, value)
    if "metadata" not in value:
        return []
    account_id = str(value["metadata"]["phone_number_id"])
    match change["field"]:
        case "messages" | "smb_message_echoes":
            return MessageBatch(account_id, value).parse_events()
        case "standby":
            return MessageBatch(account_id, value["standby"], is_standby=True).parse_events()
        case "history":
            return parse_history(account_id, value)
        case "smb_app_state_sync":
            return parse_entries(value["state_sync"], partial(parse_saved_contact, account_id))
        case "user_id_update":
            return parse_entries(value["user_id_update"], partial(parse_id_update, account_id))
    return []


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


def parse_saved_contact(account_id: str, item: Any) -> Iterator[ChannelEvent]:
    if item["type"] == "contact":
        contact = item["contact"]
        # The address book's name is the owner's private label, so the bot must never use it.
        customer = build_customer(
            contact.get("user_id"), contact.get("phone_number"), username=contact.get("username")
        )
        yield SavedContactChanged(
            external_account_id=account_id, customer=customer, is_saved=item["action"] != "remove"
        )


def parse_id_update(account_id: str, update: Any) -> Iterator[ChannelEvent]:
    user_id = update["user_id"]
    customer = build_customer(
        user_id["current"], update.get("wa_id"), previous_ids=[user_id["previous"]]
    )
    yield CustomerIdChanged(external_account_id=account_id, customer=customer)
