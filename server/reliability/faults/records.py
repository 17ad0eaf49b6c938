"""The end state of a run, as the providers and the database each recorded it."""

from dataclasses import dataclass, field

from sqlalchemy import select

from dev.simulator.state import SimulatorState
from reliability.faults.shops import INITIAL_STOCK, Shop
from reliability.faults.traffic import Customer
from shopbell.core.database import db
from shopbell.models.appointment import Appointment
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.models.order import Order
from shopbell.models.product import Product
from shopbell.services.google.sheet_rows import KEY_HEADING


@dataclass(kw_only=True)
class ChatRecord:
    name: str
    # At the provider.
    acknowledged_texts: list[str]
    delivered_texts: list[str]
    # In the database.
    needs_attention: bool = False
    messages: list[Message] = field(default_factory=list)
    orders: list[Order] = field(default_factory=list)
    appointments: list[Appointment] = field(default_factory=list)


@dataclass(kw_only=True)
class ShopRecord:
    name: str
    initial_stock: int
    # At Google.
    sheet_keys: list[str]
    calendar_event_ids: list[str]
    # In the database.
    product: Product
    orders: list[Order]
    appointments: list[Appointment]


def load_chat_record(customer: Customer, state: SimulatorState) -> ChatRecord:
    profile = customer.profile
    provider_messages = [item for item in state.messages if item.customer.id == profile.id]
    record = ChatRecord(
        name=f"{customer.account.provider} {profile.handle}",
        acknowledged_texts=[item.text for item in provider_messages if item.author == "customer"],
        delivered_texts=[item.text for item in provider_messages if item.author == "api"],
    )
    is_customer = (Contact.external_user_id == profile.id) | (Contact.phone == profile.phone)
    statement = select(Conversation).join(Conversation.contact).where(is_customer)
    if conversation := db.session.scalars(statement).one_or_none():
        record.needs_attention = conversation.needs_attention
        record.messages = list_rows(Message, conversation_id=conversation.id)
        record.messages.sort(key=lambda message: message.sequence)
        record.orders = list_rows(Order, conversation_id=conversation.id)
        record.appointments = list_rows(Appointment, conversation_id=conversation.id)
    return record


def load_shop_record(shop: Shop) -> ShopRecord:
    [product] = list_rows(Product, business_id=shop.business_id)
    return ShopRecord(
        name=f"business {shop.business_id}",
        initial_stock=INITIAL_STOCK,
        sheet_keys=[row[str(KEY_HEADING)] for row in shop.google_account.rows],
        calendar_event_ids=[event["id"] for event in shop.google_account.active_events],
        product=product,
        orders=list_rows(Order, business_id=shop.business_id),
        appointments=list_rows(Appointment, business_id=shop.business_id),
    )


def list_rows(model: type, **filters: object) -> list:
    return list(db.session.scalars(select(model).filter_by(**filters)))
