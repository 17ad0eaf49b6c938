from enum import StrEnum, auto

DIALOG_TOPIC = "booking_dialog"


class Cue(StrEnum):
    """The labels of the phrases in booking_dialog.yaml."""

    BOOK = auto()
    APPOINTMENT = auto()
    OWN_APPOINTMENT = auto()
    AVAILABILITY = auto()
    RESCHEDULE = auto()
    CANCEL = auto()
    ABSENCE = auto()
    STATUS = auto()
    ATTENDANCE = auto()
    DELAY = auto()
    REASSURANCE = auto()
    PAYMENT = auto()
    ABANDON = auto()
    DEFERRAL = auto()
    WAITING_LIST = auto()
    EARLIER = auto()
    LATER = auto()
    EARLIEST = auto()
    LATEST = auto()
    ANY_TIME = auto()
    OTHER_DAY = auto()
    SAME_TIME = auto()
    DIRECTLY_AFTER = auto()
    REJECTION = auto()
    OBJECTION = auto()
    ADDITION = auto()
    REMOVAL = auto()
    RESTRICTION = auto()
    COMPANION = auto()
    HEAD_COUNT = auto()
    EVERY = auto()
    DURATION = auto()
    TOTAL = auto()
    SERVICE_LIST = auto()
    POLICY = auto()
    REMARK = auto()
    FILLER = auto()
    # The labels of its `context_phrases`.
    COMPLETION = auto()
    LONGEVITY = auto()
    OTHER_PERSON = auto()


REQUEST_CUES = (Cue.BOOK, Cue.AVAILABILITY, Cue.RESCHEDULE, Cue.CANCEL, Cue.ABSENCE)
PREFERENCE_CUES = (
    Cue.EARLIER,
    Cue.LATER,
    Cue.EARLIEST,
    Cue.LATEST,
    Cue.ANY_TIME,
    Cue.OTHER_DAY,
    Cue.SAME_TIME,
    Cue.DIRECTLY_AFTER,
)
# These cues modify a request, but do not make one.
MODIFIER_CUES = frozenset(
    {
        Cue.FILLER,
        Cue.OBJECTION,
        Cue.REASSURANCE,
        Cue.PAYMENT,
        Cue.ADDITION,
        Cue.REMOVAL,
        Cue.RESTRICTION,
        Cue.EVERY,
        Cue.TOTAL,
        Cue.COMPLETION,
        Cue.LONGEVITY,
        Cue.OTHER_PERSON,
    }
)
