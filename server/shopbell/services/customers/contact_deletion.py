from sqlalchemy import case, delete, select, update

from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.core.events import emit_to_owner
from shopbell.core.owner_text import OwnerText
from shopbell.models.appointment import OPEN_STATUSES
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.message import Message
from shopbell.models.order import UNPAID_STATUSES, Order, OrderStatus
from shopbell.schemas.contact_records import ContactDeletion
from shopbell.services.appointments.owner_actions import set_note
from shopbell.services.customers.blacklist import add_entry
from shopbell.services.customers.contact_records import list_appointments
from shopbell.services.customers.contacts import lock_contact_conversations
from shopbell.services.media.cleanup import release_files
from shopbell.services.orders.queries import count_orders
from shopbell.services.payments.locks import lock_subject

OPEN_ORDER_STATUSES = (*UNPAID_STATUSES, OrderStatus.PAID)


def delete_contact(business: Business, contact: Contact) -> None:
    """Erase the locked `contact` for the owner, unless it has open records."""
    conversations = lock_contact_conversations(contact)
    if has_open_records(contact) or any(item.receipt_to_check for item in conversations):
        raise ConflictError(
            "contact_has_open_records",
            OwnerText("Finish or cancel this contact's open orders, bookings and receipts first."),
        )
    if contact.blocked:
        # Otherwise the next message would create a new, unblocked contact.
        identifier = contact.phone or contact.handle or contact.external_user_id
        add_entry(business, contact.channel.kind, identifier)
    erase_contact(contact)


def erase_contact(contact: Contact) -> None:
    """Delete the locked `contact` and its chats. Its orders and appointments become anonymous."""
    conversation_ids = [conversation.id for conversation in lock_contact_conversations(contact)]
    file_ids = db.session.scalars(
        select(Message.media_file_id)
        .where(Message.conversation_id.in_(conversation_ids))
        .distinct()
    ).all()
    erase_personal_details(contact)
    db.session.execute(delete(Contact).filter_by(id=contact.id))
    release_files([file_id for file_id in file_ids if file_id])
    deletion = ContactDeletion(id=contact.id, conversation_ids=conversation_ids)
    emit_to_owner(contact.business_id, "contact.deleted", deletion)


def has_open_records(contact: Contact) -> bool:
    if any(appointment.status in OPEN_STATUSES for appointment in list_appointments(contact)):
        return True
    return count_orders(Order.contact_id == contact.id, Order.status.in_(OPEN_ORDER_STATUSES)) > 0


def erase_personal_details(contact: Contact) -> None:
    # An empty address still means delivery, and NULL pickup.
    address = case((Order.delivery_address.is_not(None), ""))
    db.session.execute(
        update(Order).filter_by(contact_id=contact.id).values(note="", delivery_address=address)
    )
    for appointment in list_appointments(contact):
        set_note(lock_subject(appointment), "")
