"""The labels of the `phrases` in locales/<language>/ordering.yaml."""

from enum import StrEnum, auto

LOCALE_TOPIC = "ordering"


class Cue(StrEnum):
    # What to do with a product.
    WANT = auto()
    ADD = auto()
    MORE = auto()
    REMOVE = auto()
    LESS = auto()
    NEGATION = auto()
    SWAP = auto()
    CORRECTION = auto()
    ONLY = auto()
    # The words around a product's name.
    ARTICLE = auto()
    LINK = auto()
    PRONOUN = auto()
    OTHER = auto()
    EACH = auto()
    OPTION = auto()
    MEASURE = auto()
    WITH = auto()
    RESTRICTION = auto()
    # Whether a clause is an order at all.
    POLITE_QUESTION = auto()
    PLEASE = auto()
    INQUIRY = auto()
    FILLER = auto()
    # The details of an order.
    PICKUP = auto()
    DELIVERY = auto()
    DELIVERY_QUESTION = auto()
    ADDRESS = auto()
    STREET_PREFIX = auto()
    STREET_SUFFIX = auto()
    TIME = auto()
    HOUR_PREFIX = auto()
    NOTE = auto()
    CLEAR_NOTE = auto()
    # The order as a whole.
    START = auto()
    KEEP = auto()
    SUMMARY = auto()
    DONE = auto()
    POSTPONE = auto()
    ABANDON = auto()
    CANCEL = auto()
    OWN_ORDER = auto()
    STATUS = auto()
    ARRIVAL = auto()
    PAID = auto()
    HOW_TO_PAY = auto()


EDIT_CUES = (Cue.ADD, Cue.REMOVE, Cue.LESS, Cue.SWAP, Cue.CORRECTION)
FULFILMENT_CUES = (Cue.PICKUP, Cue.DELIVERY, Cue.ADDRESS)
# A word with one of these cues still tells the owner something.
DETAIL_CUES = (Cue.OPTION, Cue.MEASURE, Cue.TIME, Cue.STREET_PREFIX, Cue.STREET_SUFFIX)
