from decimal import Decimal

import pytest

from shopbell.bot.draft import ReplyDraft
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.bot.validation.evidence import Evidence
from shopbell.bot.validation.replies import ReplyRejectedError, validate_reply
from shopbell.models.message_details import EngineName
from tests.support.built_in import build_context

PRODUCTS = [
    ProductInfo("1", "Lemon tart", "", Decimal("28.00"), "USD", 5),
    ProductInfo("2", "Coffee", "", Decimal("3.50"), "USD", None),
]
KNOWLEDGE = "We deliver for $5. We are open from 9 to 18."


@pytest.fixture
def get_rejection(business):
    """Return a function that validates a text and returns the RejectionReason, or None."""

    def validate_text(text, language="en", knowledge=KNOWLEDGE, question="?"):
        context = build_context(business, question, language=language, customer_name="Maya")
        draft = ReplyDraft(text=text, language=language, engine=EngineName.MODEL)
        try:
            validate_reply(draft, context, Evidence([knowledge], PRODUCTS))
        except ReplyRejectedError as error:
            return error.reason
        return None

    return validate_text
