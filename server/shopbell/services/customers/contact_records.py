"""A contact together with its conversations, orders and appointments."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.order import Order
from shopbell.schemas.contact_records import ContactDetailResponse
from shopbell.schemas.contacts import ContactListItem, ContactPage, ContactQuery, ContactResponse
from shopbell.schemas.orders import CurrencyTotal
from shopbell.services.customers.blacklist import is_blacklisted
from shopbell.services.messaging.search import search_contacts
from shopbell.services.orders.queries import count_orders, sum_paid_orders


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
