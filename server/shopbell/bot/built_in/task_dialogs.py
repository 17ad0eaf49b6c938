"""Dialogs that last several turns. They read the whole burst before the request handlers do."""

from collections.abc import Callable

from shopbell.bot.booking.state import BOOKING_DIALOG
from shopbell.bot.built_in.booking.dialog import answer_booking, names_booking
from shopbell.bot.built_in.clauses import split_requests
from shopbell.bot.built_in.dialogs.handoff import is_complaint, is_person_request
from shopbell.bot.built_in.ordering.dialog import answer_order
from shopbell.bot.built_in.request import parse_request
from shopbell.bot.built_in.turn import DialogReply, DialogTurn
from shopbell.bot.language.labels import Intent
from shopbell.bot.orders.cart import ORDER_DIALOG
from shopbell.services.words import split_words

TaskDialog = Callable[[str, DialogTurn], DialogReply | None]

# Each key is the `dialog` of that dialog's PendingQuestion.
TASK_DIALOGS: dict[str, TaskDialog] = {ORDER_DIALOG: answer_order, BOOKING_DIALOG: answer_booking}
HANDOFF_INTENTS = (Intent.PERSON, Intent.TALK, Intent.COMPLAINT)


def run_task_dialogs(text: str, turn: DialogTurn) -> DialogReply | None:
    """Return the first reply that is more than a reminder."""
    if needs_person(text, turn):
        return None
    first_name = select_first_dialog(text, turn)
    reminder = None
    for name in sorted(TASK_DIALOGS, key=lambda name: name != first_name):
        reply = TASK_DIALOGS[name](text, turn)
        if reply is not None and not reply.is_reminder:
            return reply
        reminder = reminder or reply
    return reminder


def select_first_dialog(text: str, turn: DialogTurn) -> str:
    if question := turn.tools.pending_question:
        return question.dialog
    # The order dialog would read the service "Beard trim" as the product "Beard oil".
    return BOOKING_DIALOG if names_booking(text, turn) else ORDER_DIALOG


def needs_person(text: str, turn: DialogTurn) -> bool:
    if turn.lexicon.find_intents(split_words(text)).isdisjoint(HANDOFF_INTENTS):
        return False
    requests = [parse_request(part, turn) for part in split_requests(text, turn.lexicon)]
    # In answer to a read-back, "the address is wrong" is a correction.
    has_complaint = turn.tools.pending_question is None and any(map(is_complaint, requests))
    return has_complaint or any(map(is_person_request, requests))
