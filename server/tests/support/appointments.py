"""Builders for bookings. Call prepare_bookings before creating a chat or an owner's token."""

from datetime import UTC, datetime, time
from decimal import Decimal

from shopbell.core.database import db
from shopbell.models.appointment import Appointment
from shopbell.models.availability import Availability
from shopbell.models.conversation import Conversation
from shopbell.models.service import Service
from shopbell.services.appointments.customer_actions import book_appointment
from shopbell.services.records import lock_record
from tests.support.factories import BusinessRecordFactory
from tests.support.orders import PAYMENT_INSTRUCTIONS

MONDAY_MORNING = datetime(2030, 3, 4, 7, tzinfo=UTC)
TUESDAY = "2030-03-05"


class ServiceFactory(BusinessRecordFactory):
    class Meta:
        model = Service

    name = "Haircut"
    duration_min = 30
    price = Decimal("25.00")
    currency = "USD"


def prepare_bookings(business, clock, start=time(9), end=time(17), buffer_min=0):
    """Open `business` every day, and move the clock to MONDAY_MORNING."""
    move_clock(clock, MONDAY_MORNING)
    business.payment_instructions = PAYMENT_INSTRUCTIONS
    db.session.add_all(
        Availability(
            business_id=business.id, weekday=weekday, start=start, end=end, buffer_min=buffer_min
        )
        for weekday in range(7)
    )
    db.session.commit()


def move_clock(clock, target):
    clock.move_to(target.timestamp())


def create_appointment(conversation, service, start=f"{TUESDAY}T10:00"):
    """Book for a customer, as the bot's commit step does."""
    conversation = lock_record(Conversation, conversation.id)
    appointment = book_appointment(conversation, service.id, datetime.fromisoformat(start))
    db.session.commit()
    return appointment


def post_appointment(owner_client, service, start=f"{TUESDAY}T10:00", **fields):
    body = {"serviceId": service.id, "start": start, "customerName": "Sam Carter"} | fields
    return owner_client.post("/api/v1/appointments", json=body)


def create_walk_in(owner_client, service, start=f"{TUESDAY}T10:00", **fields):
    response = post_appointment(owner_client, service, start, **fields)
    return db.session.get(Appointment, response.json["id"])


def patch_appointment(owner_client, appointment, **fields):
    return owner_client.patch(f"/api/v1/appointments/{appointment.id}", json=fields)


def list_slot_times(owner_client, record, day=TUESDAY):
    """Return the slots of a service or an appointment on one local day, as HH:MM in UTC."""
    response = owner_client.get(
        f"/api/v1/{record.__tablename__}/{record.id}/slots",
        query_string={"firstDay": day, "lastDay": day},
    )
    return [start[11:16] for item in response.json["items"] for start in item["starts"]]
