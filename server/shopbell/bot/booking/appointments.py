"""The upcoming appointments of the current contact, or those booked earlier in a preview."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict
from sqlalchemy.orm import Session

from shopbell.bot.tools import BotTools
from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.services.appointments.queries import list_open_appointments

PREVIEW_KEY = "preview_appointments"


class AppointmentInfo(BaseModel):
    model_config = ConfigDict(from_attributes=True, frozen=True)

    id: UUID
    service_name: str
    status: AppointmentStatus
    start: datetime
    duration_min: int
    price: Decimal
    currency: str
    has_receipt_to_check: bool

    @property
    def is_unpaid(self) -> bool:
        return self.status is AppointmentStatus.PENDING_PAYMENT


def describe_unsaved_appointment(appointment: Appointment) -> AppointmentInfo:
    appointment.id = uuid4()
    return AppointmentInfo.model_validate(appointment)


def load_appointments(tools: BotTools) -> list[AppointmentInfo]:
    contact_id = tools.context.contact_id
    if contact_id is None:
        return list(map(AppointmentInfo.model_validate, tools.dialog_state.get(PREVIEW_KEY, [])))
    with Session(db.engine) as session:
        appointments = list_open_appointments(session, contact_id)
        return list(map(AppointmentInfo.model_validate, appointments))


def store_preview_appointments(tools: BotTools, appointments: list[AppointmentInfo]) -> None:
    """A preview executes no command, so its dialog state stands in for the agenda."""
    if tools.context.contact_id is None:
        tools.dialog_state[PREVIEW_KEY] = [
            appointment.model_dump(mode="json")
            for appointment in sorted(appointments, key=lambda appointment: appointment.start)
        ]
