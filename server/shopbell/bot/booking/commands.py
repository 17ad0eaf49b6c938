"""Changes to appointments in the commit step, where a slot can turn out to be taken."""

from abc import abstractmethod
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from shopbell.bot.booking.state import BookingQuestion, BookingState
from shopbell.bot.booking.texts import render_offer
from shopbell.bot.booking.visits import Visit
from shopbell.bot.commands import Command, CommandResult
from shopbell.bot.draft import join_paragraphs
from shopbell.core.database import db
from shopbell.models.appointment import Appointment, AppointmentStatus
from shopbell.models.conversation import Conversation
from shopbell.services.appointments import customer_actions
from shopbell.services.appointments.errors import (
    BookingRefusal,
    BookingRefusedError,
    SlotUnavailableError,
)
from shopbell.services.appointments.local_times import convert_to_local
from shopbell.services.appointments.queries import list_open_appointments
from shopbell.services.appointments.texts import (
    build_values,
    render_appointment_text,
    render_booking,
    render_refusal,
    render_rescheduling,
)
from shopbell.services.localization import Localizer
from shopbell.services.records import lock_business


def build_booking_result(localizer: Localizer, appointments: list[Appointment]) -> CommandResult:
    """Confirmations precede payment requests."""
    first, *others = sorted(
        appointments, key=lambda item: item.status is AppointmentStatus.PENDING_PAYMENT
    )
    anonymous_localizer = replace(localizer, customer_name="")
    texts = [render_booking(localizer, first)] + [
        render_booking(anonymous_localizer, item)
        if item.status is AppointmentStatus.PENDING_PAYMENT
        else localizer.render_text("booking.also_confirmed", **build_values(localizer, item))
        for item in others
    ]
    unpaid_count = sum(item.status is AppointmentStatus.PENDING_PAYMENT for item in appointments)
    has_instructions = bool(first.business.payment_instructions)
    if unpaid_count > 1 and has_instructions:
        texts.append(localizer.render_text("booking_dialog.separate_receipts"))
    return CommandResult(
        join_paragraphs(*texts),
        needs_attention=unpaid_count > 0 and not has_instructions,
    )


def build_refusal_result(
    localizer: Localizer, error: BookingRefusedError, state: BookingState, reason_key: str = ""
) -> CommandResult:
    """A refusal with alternatives keeps the dialog open."""
    text = render_refusal(localizer, error)
    if not isinstance(error, SlotUnavailableError):
        needs_attention = error.reason is BookingRefusal.NOT_CHANGEABLE
        return CommandResult(text, is_refusal=True, needs_attention=needs_attention)
    if not error.alternatives:
        text = f"{text}\n{localizer.render_text('replies.forwarded')}"
        return CommandResult(text, is_refusal=True, needs_attention=True)

    starts = [convert_to_local(start, error.time_zone) for start in error.alternatives]
    reason = localizer.render_text(reason_key or f"appointments.{error.code}")
    offer = render_offer(localizer, "appointments.alternatives", starts)
    state = state.model_copy(update={"offered_starts": starts})
    return CommandResult(
        f"{reason} {offer}",
        is_refusal=True,
        dialog_state=state.build_entries(BookingQuestion.SLOT, offer),
    )


@dataclass(frozen=True, kw_only=True)
class AppointmentCommand(Command):
    # Restored if the slot is refused.
    state: BookingState

    def execute_command(self, conversation: Conversation, localizer: Localizer) -> CommandResult:
        try:
            return self.apply_change(conversation, localizer)
        except BookingRefusedError as error:
            return build_refusal_result(localizer, error, self.state)

    @abstractmethod
    def apply_change(self, conversation: Conversation, localizer: Localizer) -> CommandResult:
        """Call the service, which can raise BookingRefusedError."""


@dataclass(frozen=True, kw_only=True)
class BookAppointment(AppointmentCommand):
    visit: Visit
    start: datetime

    def apply_change(self, conversation: Conversation, localizer: Localizer) -> CommandResult:
        # Check the whole visit under the lock, so that a refusal leaves no part of it booked.
        lock_business(conversation.business)
        self.visit.check_limit(len(list_open_appointments(db.session(), conversation.contact_id)))
        drafts = self.visit.build_appointments(db.session(), conversation.business_id, self.start)
        appointments = [
            customer_actions.book_appointment(
                conversation, UUID(service.id), draft.start, self.state.note
            )
            for service, draft in zip(self.visit.services, drafts, strict=True)
        ]
        return build_booking_result(localizer, appointments)


@dataclass(frozen=True, kw_only=True)
class RescheduleAppointment(AppointmentCommand):
    appointment_id: UUID
    start: datetime

    def apply_change(self, conversation: Conversation, localizer: Localizer) -> CommandResult:
        appointment = customer_actions.reschedule_appointment(
            conversation, self.appointment_id, self.start
        )
        return CommandResult(render_rescheduling(localizer, appointment))


@dataclass(frozen=True, kw_only=True)
class CancelAppointment(AppointmentCommand):
    appointment_id: UUID

    def apply_change(self, conversation: Conversation, localizer: Localizer) -> CommandResult:
        appointment = customer_actions.cancel_appointment(conversation, self.appointment_id)
        text = render_appointment_text(localizer, appointment, "cancelled")
        if not appointment.is_paid:
            return CommandResult(text)
        # Only the owner can decide on a refund.
        refund_notice = localizer.render_text("booking.paid_cancellation")
        return CommandResult(f"{text} {refund_notice}", needs_attention=True)
