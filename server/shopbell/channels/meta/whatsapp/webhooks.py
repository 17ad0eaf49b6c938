"""Routing of WhatsApp's webhook fields."""

from collections.abc import Iterable
from functools import partial
from typing import Any

from shopbell.channels.events import (
    ChannelEvent,
)
from shopbell.channels.meta.whatsapp.account_updates import parse_account_update
from shopbell.channels.meta.whatsapp.contact_updates import parse_id_update, parse_saved_contact
from shopbell.channels.meta.whatsapp.history import parse_history
from shopbell.channels.meta.whatsapp.messages import MessageBatch
from shopbell.channels.parsing import parse_entries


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
