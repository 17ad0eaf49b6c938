"""The labels of the locale files' intents and topics that the code refers to."""

from collections.abc import Set
from enum import StrEnum, auto


class Intent(StrEnum):
    GREETING = auto()
    INTRODUCTION = auto()
    THANKS = auto()
    PRAISE = auto()
    GOODBYE = auto()
    ACKNOWLEDGEMENT = auto()
    AFFIRMATION = auto()
    NEGATION = auto()
    CONDITION = auto()
    QUESTION = auto()
    IDENTITY = auto()
    PERSON = auto()
    TALK = auto()
    COMPLAINT = auto()
    PRICE = auto()
    LOWEST_PRICE = auto()
    HIGHEST_PRICE = auto()
    STOCK = auto()
    QUANTITY = auto()
    BUY = auto()
    DETAILS = auto()
    PRICE_LIST = auto()
    CATALOG = auto()
    FILE = auto()


# Every other intent, including one that a dialog's own locale file adds, marks a request.
SMALL_TALK_INTENTS = frozenset(
    {
        Intent.GREETING,
        Intent.INTRODUCTION,
        Intent.THANKS,
        Intent.PRAISE,
        Intent.GOODBYE,
        Intent.ACKNOWLEDGEMENT,
        Intent.AFFIRMATION,
        Intent.NEGATION,
    }
)
PRODUCT_INTENTS = frozenset(
    {Intent.PRICE, Intent.STOCK, Intent.QUANTITY, Intent.BUY, Intent.DETAILS}
)
COMPARISON_INTENTS = frozenset({Intent.LOWEST_PRICE, Intent.HIGHEST_PRICE})
LIST_INTENTS = frozenset({Intent.PRICE_LIST, Intent.CATALOG})

PRICE_TOPIC = "price"
CURRENCY_TOPIC = "currency"
HEALTH_TOPIC = "health"
HOURS_TOPIC = "hours"
HOLIDAY_TOPIC = "holiday"
# An amount in a sentence on one of these topics is not the price of a product that it names.
FEE_TOPICS = frozenset({"delivery", "discount", "refund", "cancellation", "deposit"})
# A text answers a question on one of these topics only if it has the same topic.
SENSITIVE_TOPICS = frozenset(
    {"allergy", "gluten", "nuts", "dairy", "egg", "vegan", "halal", "health", "refund", "discount"}
)


def select_required_topics(topics: Set[str]) -> set[str]:
    """Return the sensitive `topics`. A text about nuts answers "nut allergy" without "allergy"."""
    sensitive_topics = set(topics & SENSITIVE_TOPICS)
    return sensitive_topics - {"allergy"} or sensitive_topics
