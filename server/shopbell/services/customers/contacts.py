from collections.abc import Sequence
from dataclasses import replace
from typing import Any

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from shopbell.channels.events import Customer
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.channel import Channel
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.services.messaging.conversations import publish_conversation
from shopbell.services.messaging.reply_scheduling import cancel_pending_reply
from shopbell.services.records import apply_changes, select_locked

MAX_NAME_LENGTH = 100
SELECT_BY_USER_IDS = (
    select(Contact)
    .where(Contact.channel_id == bindparam("channel_id"))
    .where(Contact.external_user_id.in_(bindparam("user_ids")))
    .order_by(Contact.external_user_id != bindparam("current_id"))
)
NEW_VALUES = insert(Contact).excluded
UPSERT_CONTACT = (
    insert(Contact)
    .on_conflict_do_update(
        index_elements=[Contact.channel_id, Contact.external_user_id],
        # Setting a column of the unique key would take FOR UPDATE, which blocks the foreign key
        # checks of a transaction that holds the conversation's lock, and so deadlocks with it.
        set_={
            name: func.coalesce(func.nullif(NEW_VALUES[name], ""), getattr(Contact, name))
            for name in ("display_name", "handle", "phone")
        },
    )
    .returning(Contact)
    .execution_options(populate_existing=True)
)


def find_contact(channel: Channel, customer: Customer) -> Contact | None:
    """Return the contact stored under the customer's current id, or else under a previous one."""
    user_ids = [customer.external_user_id, *customer.previous_user_ids]
    parameters = {"channel_id": channel.id, "user_ids": user_ids, "current_id": user_ids[0]}
    return db.session.scalar(SELECT_BY_USER_IDS, parameters)


def upsert_contact(channel: Channel, customer: Customer) -> Contact:
    """Create or update the contact and lock its row. Lock a contact before its conversations."""
    customer = resolve_phone_only_customer(channel, customer)
    if customer.previous_user_ids and (contact := find_contact(channel, customer)):
        contact.external_user_id = customer.external_user_id
    values = {
        "business_id": channel.business_id,
        "channel_id": channel.id,
        "external_user_id": customer.external_user_id,
        "display_name": customer.display_name.strip()[:MAX_NAME_LENGTH],
        "handle": customer.handle,
        "phone": customer.phone,
    }
    return db.session.scalars(UPSERT_CONTACT, values).one()


def resolve_phone_only_customer(channel: Channel, customer: Customer) -> Customer:
    """Some events identify a customer by phone number alone, though the contact has another id."""
    if customer.phone != f"+{customer.external_user_id}":
        return customer
    known_user_id = db.session.scalar(
        select(Contact.external_user_id)
        .filter_by(channel_id=channel.id, phone=customer.phone)
        .order_by(Contact.last_seen.desc())
    )
    if known_user_id is None:
        return customer
    return replace(customer, external_user_id=known_user_id, previous_user_ids=())


def update_contact(contact: Contact, changes: dict[str, Any]) -> None:
    if changes.get("blocked") and not contact.blocked:
        contact.blocked_at = get_current_time()
    apply_changes(contact, changes)
    for conversation in lock_contact_conversations(contact):
        if contact.blocked:
            cancel_pending_reply(conversation)
        publish_conversation(conversation)


def apply_owner_changes(contact: Contact, changes: dict[str, Any]) -> None:
    if changes.get("is_saved_contact", contact.is_saved_contact) != contact.is_saved_contact:
        contact.has_saved_override = True
    update_contact(contact, changes)


def lock_contact_conversations(contact: Contact) -> Sequence[Conversation]:
    statement = select_locked(Conversation).where(Conversation.contact_id == contact.id)
    return db.session.scalars(statement.order_by(Conversation.id)).all()
