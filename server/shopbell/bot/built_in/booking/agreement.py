"""Whether the customer agrees to what the bot read back."""

from shopbell.bot.built_in.booking.cues import PREFERENCE_CUES, Cue
from shopbell.bot.built_in.booking.message import BookingMessage
from shopbell.bot.language.answers import AGREEMENT, REFUSAL, label_answer, parse_yes_no
from shopbell.bot.language.labels import Intent
from shopbell.core.sentences import has_question_mark, split_sentences

QUALIFYING_CUES = (
    *PREFERENCE_CUES,
    Cue.OBJECTION,
    Cue.ABANDON,
    Cue.DEFERRAL,
    Cue.ADDITION,
    Cue.REMOVAL,
    Cue.RESTRICTION,
)


def read_answer(message: BookingMessage, language: str) -> bool | None:
    """Like parse_yes_no, but a yes may repeat the booking: "yes, Friday at 4 is fine"."""
    labels, other_words = label_answer(message.text, language)
    if message.has_cue(Cue.REJECTION, Cue.ABSENCE) or (REFUSAL in labels and not other_words):
        return False
    is_plain_yes = parse_yes_no(message.text, language) and not message.has_cue(Cue.OBJECTION)
    is_agreement = is_plain_yes or (AGREEMENT in labels and not is_qualified(message, language))
    return True if is_agreement else None


def agrees_to_cancellation(message: BookingMessage, language: str) -> bool:
    if message.has_cue(Cue.CANCEL):
        return not is_qualified(message, language)
    is_unclear = message.has_cue(Cue.REASSURANCE) and not message.has_intent(Intent.AFFIRMATION)
    return read_answer(message, language) is True and not is_unclear


def is_qualified(message: BookingMessage, language: str) -> bool:
    """True if `message` has anything that could take back an agreement in it."""
    return bool(
        message.has_other_words
        or message.has_cue(*QUALIFYING_CUES)
        or message.time.rejected_days
        or message.time.rejected_times
        or REFUSAL in label_answer(message.text, language)[0]
        or any(map(has_question_mark, split_sentences(message.text)))
    )
