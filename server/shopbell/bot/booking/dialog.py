"""The records and the pending question of one turn of a booking."""

from datetime import datetime
from zoneinfo import ZoneInfo

from werkzeug.utils import cached_property

from shopbell.bot.booking.appointments import AppointmentInfo, load_appointments
from shopbell.bot.booking.commands import AppointmentCommand, build_refusal_result
from shopbell.bot.booking.state import BOOKING_DIALOG, BookingQuestion, BookingState
from shopbell.bot.booking.texts import format_local_starts
from shopbell.bot.dialogs import Dialog
from shopbell.bot.tools import BotTools
from shopbell.models.conversation import AttentionReason
from shopbell.services.appointments.errors import BookingRefusedError
from shopbell.services.appointments.local_times import convert_to_local


def allows_bookings(tools: BotTools) -> bool:
    context, index = tools.context, tools.service_index
    has_agenda = bool(index.services or index.weekly_hours)
    return has_agenda and context.capabilities.allows_orders and not context.is_public


class BookingDialog(Dialog):
    key = BOOKING_DIALOG

    def __init__(self, tools: BotTools) -> None:
        super().__init__(tools)
        self.time_zone = ZoneInfo(tools.context.business.time_zone)
        self.now = tools.context.local_time
        self.state = BookingState.model_validate(
            tools.context.dialog_state.get(BOOKING_DIALOG, {}) if self.question else {}
        )

    @cached_property
    def appointments(self) -> list[AppointmentInfo]:
        return load_appointments(self.tools)

    def was_asked_last(self, text: str) -> bool:
        """Equal texts mean that the customer has read this service, price, date and time."""
        question = self.latest_question
        return question is not None and question.text == text

    def get_local_start(self, appointment: AppointmentInfo) -> datetime:
        return convert_to_local(appointment.start, self.time_zone)

    def render_appointment(self, key: str, appointment: AppointmentInfo, **values: str) -> str:
        time = format_local_starts(self.localizer, [self.get_local_start(appointment)])
        return self.localizer.render_text(
            key, service=appointment.service_name, time=time, **values
        )

    def ask_question(self, name: BookingQuestion, text: str) -> str:
        self.tools.has_progress |= self.question is None or self.question.text != text
        self.tools.dialog_state |= self.state.build_entries(name, text)
        return text

    def renew_question(self) -> None:
        if self.question is not None:
            self.ask_question(BookingQuestion(self.question.name), self.question.text)

    def stage_commands(self, *commands: AppointmentCommand) -> str:
        """Return no text: the commit step renders each command's outcome."""
        self.end_dialog()
        self.tools.has_progress = True
        # One agreement covers one read-back, however often a model repeats its call.
        if not any(isinstance(action, AppointmentCommand) for action in self.tools.actions):
            for command in commands:
                self.tools.stage_action(command)
        return ""

    def refuse_request(self, error: BookingRefusedError, reason_key: str = "") -> str:
        result = build_refusal_result(self.localizer, error, self.state, reason_key)
        self.end_dialog()
        self.tools.dialog_state |= result.dialog_state
        if result.needs_attention:
            self.tools.request_handoff(AttentionReason.UNSURE)
        return result.text
