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
    RETRACTION = auto()
    ONLY = auto()
    # The words around a product's name.
    ARTICLE = auto()
    LINK = auto()
    PRONOUN = auto()
    PLURAL_PRONOUN = auto()
    OTHER = auto()
    EACH = auto()
    ASSORTMENT = auto()
    HALF = auto()
    PART = auto()
    SINGLE_PART = auto()
    PACK = auto()
    COUNT_UNIT = auto()
    OPTION = auto()
    MEASURE = auto()
    WITH = auto()
    RESTRICTION = auto()
    # Whether a clause is an order at all.
    POLITE_QUESTION = auto()
    PERMISSION = auto()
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
    DAY = auto()
    DAY_PREFIX = auto()
    DATE_PREFIX = auto()
    DAY_SUFFIX = auto()
    HOUR_PREFIX = auto()
    HOUR_SUFFIX = auto()
    INSCRIPTION = auto()
    DEDICATION = auto()
    # Has no phrases: the tokenizer assigns it to text in quotation marks.
    QUOTATION = auto()
    NOTE = auto()
    CLEAR_NOTE = auto()
    # The order as a whole.
    START = auto()
    REPEAT = auto()
    SAME_ADDRESS = auto()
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
    WILL_PAY = auto()
    SENT = auto()
    CASH = auto()
    HOW_TO_PAY = auto()


EDIT_CUES = (Cue.ADD, Cue.REMOVE, Cue.LESS, Cue.SWAP, Cue.CORRECTION)
FULFILMENT_CUES = (Cue.PICKUP, Cue.DELIVERY, Cue.ADDRESS)
# A word with one of these cues still tells the owner something.
DETAIL_CUES = (
    Cue.OPTION,
    Cue.MEASURE,
    Cue.HALF,
    Cue.TIME,
    Cue.DAY,
    Cue.DEDICATION,
    Cue.QUOTATION,
    Cue.STREET_PREFIX,
    Cue.STREET_SUFFIX,
)
# These cues matter only beside a number, a day or a payment. Their words keep any other meaning.
CONTEXT_CUES = (
    Cue.DAY_PREFIX,
    Cue.DATE_PREFIX,
    Cue.DAY_SUFFIX,
    Cue.HOUR_SUFFIX,
    Cue.COUNT_UNIT,
    Cue.CASH,
    Cue.PART,
)
IMPLIED_CUES: dict[str, Cue] = {
    Cue.DAY: Cue.TIME,
    Cue.DEDICATION: Cue.INSCRIPTION,
    Cue.QUOTATION: Cue.INSCRIPTION,
    Cue.RETRACTION: Cue.FILLER,
    Cue.SINGLE_PART: Cue.NOTE,
}
