"""Recognition of messages that only tell the business something about an appointment."""

from shopbell.bot.booking.dialog import BookingDialog
from shopbell.bot.built_in.booking.cues import MODIFIER_CUES, REQUEST_CUES, Cue
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.built_in.booking.targets import filter_by_last_message


def answers_announcement(dialog: BookingDialog) -> bool:
    """True directly after a reminder or a confirmation."""
    return dialog.tools.pending_question is None and bool(filter_by_last_message(dialog))


def is_change_interrupted(dialog: BookingDialog) -> bool:
    """True if a reminder followed the question about moving or cancelling its appointment."""
    announced_ids = [appointment.id for appointment in filter_by_last_message(dialog)]
    return dialog.latest_question is None and dialog.state.appointment_id in announced_ids


def is_delay_notice(message: BookingMessage, dialog: BookingDialog) -> bool:
    is_request = message.has_cue(*REQUEST_CUES) or (message.mentions.items and message.is_question)
    if is_request or not message.has_cue(Cue.DELAY):
        return False
    # The appointment can have started already, or have been booked by phone.
    return bool(dialog.appointments) or not (dialog.tools.is_shop or message.unknown_words)


def is_attendance_notice(
    message: BookingMessage, answer: bool | None, dialog: BookingDialog
) -> bool:
    """True for "I'll be there", and for a plain yes to a reminder or a confirmation."""
    has_request = message.cues - MODIFIER_CUES - {Cue.ATTENDANCE, Cue.STATUS}
    if has_request or message.is_question or message.mentions.items or message.time.has_preference:
        return False
    if message.has_cue(Cue.ATTENDANCE):
        return bool(dialog.appointments)
    return answer is True and answers_announcement(dialog)
