"""A contact together with its conversations, orders and appointments."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, delete, select, update

from shopbell.core.database import db
from shopbell.core.errors import ConflictError
from shopbell.core.events import emit_to_owner
from shopbell.core.owner_text import OwnerText
from shopbell.models.appointment import OPEN_STATUSES, Appointment, AppointmentStatus
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.models.order import UNPAID_STATUSES, Order, OrderStatus
from shopbell.schemas.contact_records import ContactDeletion, ContactDetailResponse
from shopbell.schemas.contacts import ContactListItem, ContactPage, ContactQuery, ContactResponse
from shopbell.schemas.orders import CurrencyTotal
from shopbell.services.appointments.owner_actions import set_note
from shopbell.services.customers.blacklist import add_entry, is_blacklisted
from shopbell.services.customers.contacts import lock_contact_conversations
from shopbell.services.customers.identifiers import normalize_identifier
from shopbell.services.media.cleanup import release_files
from shopbell.services.messaging.search import search_contacts
from shopbell.services.orders.queries import count_orders, sum_paid_orders
from shopbell.services.payments.locks import lock_subject

OPEN_ORDER_STATUSES = (*UNPAID_STATUSES, OrderStatus.PAID)


def list_contacts(business: Business, query: ContactQuery) -> ContactPage:
    page = search_contacts(business, query)
    return ContactPage(items=serialize_contacts(*page.items), next_cursor=page.next_cursor)


def serialize_contacts(*contacts: Contact) -> list[ContactListItem]:
    rows = db.session.execute(
        select(Conversation.contact_id, Conversation.id)
        .where(Conversation.contact_id.in_([contact.id for contact in contacts]))
        .order_by(Conversation.last_message_at)
    )
    newest_conversation_ids: dict[UUID, UUID] = {row.contact_id: row.id for row in rows}
    return [
        ContactListItem(
            **dict(ContactResponse.model_validate(contact)),
            channel=contact.channel,
            conversation_id=newest_conversation_ids.get(contact.id),
        )
        for contact in contacts
    ]


def serialize_contact_detail(business: Business, contact: Contact) -> ContactDetailResponse:
    [list_item] = serialize_contacts(contact)
    appointments = list_appointments(contact)
    opt_outs = select(Conversation.id).filter_by(contact_id=contact.id, follow_ups_stopped=True)
    return ContactDetailResponse(
        **dict(list_item),
        notes=contact.notes,
        is_blacklisted=is_blacklisted(contact),
        follow_ups_stopped=db.session.scalar(opt_outs) is not None,
        order_count=count_orders(Order.contact_id == contact.id),
        appointment_count=len(appointments),
        total_spent=add_appointment_prices(
            sum_paid_orders(business, Order.contact_id == contact.id), appointments
        ),
    )


def list_appointments(contact: Contact) -> Sequence[Appointment]:
    return db.session.scalars(select(Appointment).filter_by(contact_id=contact.id)).all()


def add_appointment_prices(
    totals: list[CurrencyTotal], appointments: Sequence[Appointment]
) -> list[CurrencyTotal]:
    amounts = {total.currency: total.amount for total in totals}
    for item in appointments:
        is_prepaid = item.status is AppointmentStatus.CONFIRMED and item.is_paid
        if is_prepaid or item.status is AppointmentStatus.COMPLETED:
            amounts[item.currency] = amounts.get(item.currency, 0) + item.price
    return [CurrencyTotal(amount=amount, currency=code) for code, amount in amounts.items()]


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
        add_entry(business, contact.channel.kind, normalize_identifier(identifier))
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
