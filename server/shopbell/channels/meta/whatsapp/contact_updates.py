"""The `smb_app_state_sync` and `user_id_update` webhook fields."""

from collections.abc import Iterator
from typing import Any

from shopbell.channels.events import (
    ChannelEvent,
    CustomerIdChanged,
    SavedContactChanged,
)
from shopbell.channels.meta.whatsapp.customers import build_customer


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
