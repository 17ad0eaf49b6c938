"""A WhatsApp user has a business-scoped user id, a phone number (`wa_id`), or both."""

from collections.abc import Iterable
from typing import Any

from shopbell.channels.events import Customer


def build_customer(
    user_id: str | None,
    wa_id: str | None,
    *,
    name: str | None = None,
    username: str | None = None,
    previous_ids: Iterable[str | None] = (),
) -> Customer:
    """Identify the customer by `user_id` where there is one, because `wa_id` can disappear."""
    wa_id = str(wa_id).removeprefix("+") if wa_id else None
    external_user_id = user_id or wa_id
    if not external_user_id:
        raise ValueError("user_id and wa_id are both empty")
    other_ids = dict.fromkeys(filter(None, [wa_id, *previous_ids]))
    return Customer(
        external_user_id=external_user_id,
        display_name=name or "",
        handle=username.removeprefix("@") if username else None,
        phone=f"+{wa_id}" if wa_id and wa_id.isdecimal() else None,
        previous_user_ids=tuple(other for other in other_ids if other != external_user_id),
    )


def resolve_customer(
    user_id: str | None, wa_id: str | None, contacts: list[Any], message_count: int
) -> Customer:
    """Complete the ids on one of `message_count` messages from the webhook's `contacts`."""
    matching_contacts = (
        contact
        for contact in contacts
        if (user_id and contact.get("user_id") == user_id)
        or (wa_id and contact.get("wa_id") == wa_id)
    )
    # A message can omit its sender, or spell the number differently from its only contact.
    is_unambiguous = len(contacts) == message_count == 1
    contact: Any = contacts[0] if is_unambiguous else next(matching_contacts, {})
    profile = contact.get("profile") or {}
    return build_customer(
        user_id or contact.get("user_id"),
        wa_id or contact.get("wa_id"),
        name=profile.get("name"),
        username=profile.get("username"),
    )


def build_recipient_fields(customer: Customer) -> dict[str, str]:
    if customer.external_user_id.isdecimal():
        # Without the "+", WhatsApp can prepend the business's country code.
        return {"to": f"+{customer.external_user_id}"}
    return {"recipient": customer.external_user_id}
