from enum import Enum, auto


class Goal(Enum):
    """What a message asks the booking dialog to do."""

    BOOK = auto()
    RESCHEDULE = auto()
    CANCEL = auto()
    SHOW_STATUS = auto()
    ACKNOWLEDGE_ATTENDANCE = auto()
    REPORT_DELAY = auto()
    FORWARD = auto()
    DEFER = auto()
    ABANDON = auto()
