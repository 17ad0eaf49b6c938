from datetime import timedelta
from decimal import Decimal
from io import BytesIO

import factory
from openpyxl import load_workbook

from shopbell.core.clock import get_current_time
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.message import MessageAuthor
from shopbell.models.message_details import EngineName, ReplyTrace
from shopbell.models.order import Order, OrderStatus
from shopbell.models.payment import Payment, PaymentKind, PaymentStatus
from tests.support.factories import BusinessRecordFactory, ConversationFactory
from tests.support.stored_messages import store_message

TRACE = ReplyTrace(engine=EngineName.BUILT_IN, sources=[], tool_calls=[], latency_ms=2000)


class PaidOrderFactory(BusinessRecordFactory):
    class Meta:
        model = Order

    number = factory.Sequence(int)
    status = OrderStatus.PAID
    currency = "USD"
    delivery_fee = 0
    total = Decimal("28.00")
    created_at = factory.LazyFunction(get_current_time)
    paid_at = factory.SelfAttribute("created_at")


class BookingPaymentFactory(BusinessRecordFactory):
    class Meta:
        model = Payment

    kind = PaymentKind.APPOINTMENT
    status = PaymentStatus.PAID
    subject_id = factory.SelfAttribute("..id")
    label = factory.SelfAttribute("..service_name")
    amount = factory.SelfAttribute("..price")
    currency = factory.SelfAttribute("..currency")
    due_at = closed_at = factory.SelfAttribute("..created_at")


class PaidBookingFactory(BusinessRecordFactory):
    class Meta:
        model = Appointment

    id = factory.Faker("uuid4", cast_to=None)
    service_name = "Bread class"
    status = AppointmentStatus.CONFIRMED
    price = Decimal("40.00")
    currency = "USD"
    created_at = factory.LazyFunction(get_current_time)
    start = factory.Sequence(lambda index: get_current_time() + timedelta(days=index + 1))
    end = blocked_until = factory.LazyAttribute(lambda booking: booking.start + timedelta(hours=1))
    payment = factory.SubFactory(
        BookingPaymentFactory, business=factory.SelfAttribute("..business")
    )


def add_exchange(conversation, sent_at, **reply_fields):
    """Add a customer's message and the bot's reply."""
    store_message(conversation, sent_at=sent_at)
    store_message(
        conversation, author=MessageAuthor.BOT, sent_at=sent_at, trace=TRACE, **reply_fields
    )
    return conversation


def start_chats(business, *texts):
    """Send each text from a new customer."""
    return [store_message(ConversationFactory(business=business), text=text) for text in texts]


def get_report(owner_client, days=7):
    return owner_client.get(f"/api/v1/reports?days={days}").json


def list_topics(owner_client, name="topQuestions", days=7):
    return [(topic["text"], topic["count"]) for topic in get_report(owner_client, days)[name]]


def export_contact_cells(owner_client):
    """Return each contact's cells by header."""
    with owner_client.get("/api/v1/contacts/export") as response:
        header, *rows = load_workbook(BytesIO(response.data)).active.rows
    return [{title.value: cell for title, cell in zip(header, row, strict=True)} for row in rows]
