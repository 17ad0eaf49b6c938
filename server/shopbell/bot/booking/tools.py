"""The booking tools of both engines. Each returns the text for the customer.

A change takes two calls: the first reads it back, and the same call in the next turn stages it if
`is_agreed`. Every `start` is naive, in the business's time zone.
"""

from collections.abc import Sequence
from datetime import date, datetime, time

from sqlalchemy.orm import Session

from shopbell.bot.booking.appointments import (
    AppointmentInfo,
    describe_unsaved_appointment,
    store_preview_appointments,
)
from shopbell.bot.booking.commands import (
    BookAppointment,
    CancelAppointment,
    RescheduleAppointment,
    build_booking_result,
)
from shopbell.bot.booking.dialog import BookingDialog
from shopbell.bot.booking.offers import SlotFinder
from shopbell.bot.booking.state import BookingQuestion
from shopbell.bot.booking.texts import format_local_starts, render_offer, render_read_back
from shopbell.bot.booking.visits import Visit
from shopbell.bot.commands import CommandResult
from shopbell.bot.dates.clock_times import TimeWindow
from shopbell.bot.retrieval.services import ServiceInfo, is_within_hours, load_opening_hours
from shopbell.core.database import db
from shopbell.services.appointments.errors import (
    BookingRefusal,
    BookingRefusedError,
    SlotUnavailableError,
)
from shopbell.services.appointments.local_times import convert_to_local
from shopbell.services.appointments.slots import SlotSearch, resolve_slot

# What a slot is for: a new appointment of a service, or an appointment that moves.
BookingTarget = ServiceInfo | AppointmentInfo
AGENDA_REFUSALS = (BookingRefusal.SLOT_CLOSED, BookingRefusal.SLOT_TAKEN)


class BookingTools(BookingDialog):
    def list_available_slots(
        self,
        target: BookingTarget,
        days: Sequence[date] = (),
        times: Sequence[time] = (),
        window: TimeWindow | None = None,
        prefers_latest: bool = False,
    ) -> str:
        """Offer free slots. Without `days`, they are on the first day that has any."""
        self.record_call("list_available_slots", target, days=list(map(str, days)))
        try:
            with Session(db.engine) as session:
                search, current_start = self.select_target(target), self.get_current_start(target)
                finder = SlotFinder(session, search, self.time_zone, current_start)
                starts = finder.find_offer(days, times, window or TimeWindow(), prefers_latest)
        except BookingRefusedError as error:
            return self.refuse_request(error, self.select_reason_key(error, days))
        self.state.offered_starts = starts
        key = "booking.offer" if days or times else "booking.earliest_offer"
        return self.ask_question(BookingQuestion.SLOT, render_offer(self.localizer, key, starts))

    def book_appointment(self, service: ServiceInfo, start: datetime, is_agreed: bool) -> str:
        self.record_call("book_appointment", service, start=start.isoformat(timespec="minutes"))
        try:
            self.select_target(service)
            visit = self.build_visit()
            with Session(db.engine) as session:
                appointments = visit.build_appointments(session, self.context.business.id, start)
        except BookingRefusedError as error:
            return self.refuse_start(error, service, start)
        text = render_read_back(self.localizer, visit, start)
        if not (is_agreed and self.was_asked_last(text)):
            return self.ask_to_confirm(start, text)

        booked_appointments = map(describe_unsaved_appointment, appointments)
        store_preview_appointments(self.tools, [*self.appointments, *booked_appointments])
        result = build_booking_result(self.localizer, appointments)
        return self.stage_commands(
            BookAppointment(visit=visit, start=start, state=self.state, expected_result=result)
        )

    def reschedule_appointment(
        self, appointment: AppointmentInfo, start: datetime, is_agreed: bool
    ) -> str:
        self.record_call(
            "reschedule_appointment", appointment, start=start.isoformat(timespec="minutes")
        )
        if start == self.get_local_start(appointment):
            self.end_dialog()
            return self.render_appointment("booking.unchanged", appointment)
        try:
            with Session(db.engine) as session:
                slot = resolve_slot(session, self.select_target(appointment), start)
        except BookingRefusedError as error:
            return self.refuse_start(error, appointment, start)
        new_time = format_local_starts(self.localizer, [start])
        text = self.render_appointment("booking.ask_move", appointment, new_time=new_time)
        if not (is_agreed and self.was_asked_last(text)):
            return self.ask_to_confirm(start, text)

        moved_appointment = appointment.model_copy(update={"start": slot.start})
        store_preview_appointments(self.tools, [*self.list_others(appointment), moved_appointment])
        key = "appointments.reserved" if appointment.is_unpaid else "appointments.rescheduled"
        result = CommandResult(self.render_appointment(key, moved_appointment))
        return self.stage_commands(
            RescheduleAppointment(
                appointment_id=appointment.id, start=start, state=self.state, expected_result=result
            )
        )

    def cancel_appointment(self, appointment: AppointmentInfo, is_agreed: bool) -> str:
        read_back = self.render_appointment("booking.ask_cancel", appointment)
        return self.cancel_appointments([appointment], read_back, is_agreed)

    def cancel_appointments(
        self, appointments: list[AppointmentInfo], read_back: str, is_agreed: bool
    ) -> str:
        for appointment in appointments:
            self.record_call("cancel_appointment", appointment)
        self.select_target(appointments[0])
        self.state.offered_starts = []
        self.state.option_ids = [str(appointment.id) for appointment in appointments]
        if not (is_agreed and self.was_asked_last(read_back)):
            return self.ask_question(BookingQuestion.CONFIRM_CANCELLATION, read_back)

        store_preview_appointments(self.tools, self.list_others(*appointments))
        return self.stage_commands(*map(self.build_cancellation, appointments))

    def build_cancellation(self, appointment: AppointmentInfo) -> CancelAppointment:
        result = CommandResult(self.render_appointment("appointments.cancelled", appointment))
        return CancelAppointment(
            appointment_id=appointment.id, state=self.state, expected_result=result
        )

    def select_target(self, target: BookingTarget) -> SlotSearch:
        """Make `target` the dialog's subject. Raise BookingRefusedError at the contact's limit."""
        state = self.state
        if target.id != state.service_id:
            state.added_service_ids, state.service_choices = [], []
        if isinstance(target, AppointmentInfo):
            state.service_id, state.appointment_id = None, target.id
            duration_min = target.duration_min
        else:
            state.service_id, state.appointment_id = target.id, None
            visit = self.build_visit()
            visit.check_limit(len(self.appointments))
            duration_min = visit.duration_min
            self.tools.add_source(target.source)
        return SlotSearch(
            business_id=self.context.business.id,
            duration_min=duration_min,
            excluded_appointment_id=state.appointment_id,
        )

    def get_current_start(self, target: BookingTarget) -> datetime | None:
        return self.get_local_start(target) if isinstance(target, AppointmentInfo) else None

    def build_visit(self) -> Visit:
        index = self.tools.service_index
        return Visit(index.list_services(self.state.service_ids), index.max_buffer_min)

    def refuse_start(
        self, error: BookingRefusedError, target: BookingTarget, start: datetime
    ) -> str:
        """If nothing on that day is near `start`, offer the same time of day on the next days."""
        if not (isinstance(error, SlotUnavailableError) and error.reason in AGENDA_REFUSALS):
            return self.refuse_request(error)
        day = start.date()
        if all(convert_to_local(item, self.time_zone).date() != day for item in error.alternatives):
            return self.list_available_slots(target, [day], [start.time()])
        is_too_long = error.reason is BookingRefusal.SLOT_CLOSED and is_within_hours(
            start.time(), load_opening_hours(self.context.business.id, day)
        )
        return self.refuse_request(error, "booking.too_long" if is_too_long else "")

    def select_reason_key(self, error: BookingRefusedError, days: Sequence[date]) -> str:
        """The default texts of these refusals speak of a single time, not of a period."""
        if error.reason not in AGENDA_REFUSALS:
            return ""
        is_open = any(load_opening_hours(self.context.business.id, day) for day in days)
        return "booking.day_closed" if days and not is_open else "booking.no_free_times"

    def ask_to_confirm(self, start: datetime, text: str) -> str:
        self.state.offered_starts = [start]
        return self.ask_question(BookingQuestion.CONFIRM_START, text)

    def list_others(self, *appointments: AppointmentInfo) -> list[AppointmentInfo]:
        return [item for item in self.appointments if item not in appointments]

    def record_call(self, name: str, target: BookingTarget, **arguments: object) -> None:
        id_name = "serviceId" if isinstance(target, ServiceInfo) else "appointmentId"
        self.tools.record_call(name, **{id_name: str(target.id)}, **arguments)
