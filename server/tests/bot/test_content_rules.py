from dataclasses import replace
from decimal import Decimal

import pytest

from shopbell.bot.content_rules import apply_content_rules
from shopbell.bot.draft import ReplyDraft
from shopbell.bot.replies import draft_reply
from shopbell.channels.marketplaces.rules import (
    MARKETPLACE_CAPABILITIES,
    SINGLE_ANSWER_CAPABILITIES,
)
from shopbell.models.listing import Listing
from shopbell.models.message_details import EngineName
from tests.support.built_in import CAPABILITIES, build_context
from tests.support.database import update_row
from tests.support.factories import KnowledgeItemFactory, ProductFactory
from tests.support.model_server import enable_model

ANSWER = "We ship daily."
LISTING = Listing(external_id="1", title="Fresh lemon tart", price=Decimal(31))


@pytest.fixture(params=list(EngineName))
def each_engine(request, simulator, monkeypatch):
    if request.param is EngineName.MODEL:
        enable_model(simulator, monkeypatch)


def filter_text(business, text, **fields):
    draft = ReplyDraft(text=text, language="en", engine=EngineName.BUILT_IN)
    return apply_content_rules(draft, build_context(business, "Do you ship?", **fields)).text


@pytest.mark.parametrize(
    "sentence",
    [
        "See lemontree.example.com/shipping.",
        "Call +1 555 010 9999.",
        "Write to hello@example.com.",
        "Message us on WhatsApp.",
        "Our address is 12 Main Street.",
        "Please pay by transfer to Banco Sol.",
        "Our lemon tart is $28.",
    ],
)
def test_marketplace_answer_omits_forbidden_sentence(business, sentence):
    update_row(business, payment_instructions="Pay by transfer to Banco Sol.")

    text = filter_text(
        business, f"{ANSWER} {sentence}", capabilities=MARKETPLACE_CAPABILITIES, listing=LISTING
    )

    assert text == ANSWER


@pytest.mark.parametrize(
    "sentence", ["The account is 0123 4567.", "Use pay.example.com/lemon.", "Ask ana@example.com."]
)
def test_public_reply_omits_payment_and_personal_details(business, sentence):
    update_row(business, payment_instructions="https://pay.example.com/lemon")

    assert filter_text(business, f"{ANSWER} {sentence}", is_public=True) == ANSWER


def test_direct_message_keeps_links_and_numbers(business):
    text = "See lemontree.example.com or call +1 555 010 9999."

    assert filter_text(business, text) == text


def test_public_reply_has_at_most_four_sentences(business):
    assert filter_text(business, f"{ANSWER} " * 10, is_public=True).count(ANSWER) == 4


def test_public_reply_ends_at_last_sentence_that_fits(business):
    capabilities = replace(CAPABILITIES, text_limit=20)

    assert (
        filter_text(business, f"{ANSWER} " * 3, is_public=True, capabilities=capabilities) == ANSWER
    )


def test_short_answer_reaches_minimum_length(business):
    capabilities = replace(SINGLE_ANSWER_CAPABILITIES, min_text_length=10)

    assert len(filter_text(business, "Yes.", capabilities=capabilities)) >= 10


@pytest.mark.usefixtures("each_engine")
def test_public_reply_has_no_disclosure(business):
    KnowledgeItemFactory(business=business)

    draft = draft_reply(
        build_context(business, "Do you deliver?", is_public=True, is_first_reply=True)
    )

    assert "assistant" not in draft.text


@pytest.mark.usefixtures("each_engine")
def test_wholly_forbidden_answer_is_handed_off(business):
    KnowledgeItemFactory(business=business, title="Phone number", body="Call +1 555 010 9999.")
    fields = {
        "capabilities": MARKETPLACE_CAPABILITIES,
        "is_first_reply": True,
        "customer_name": "Ana",
    }

    draft = draft_reply(build_context(business, "What is your phone number?", **fields))

    assert "555" not in draft.text
    assert draft.needs_attention


@pytest.mark.usefixtures("each_engine")
def test_unsure_bot_leaves_single_answer_to_owner(business):
    context = build_context(
        business, "Does it fit a 2009 Golf?", capabilities=SINGLE_ANSWER_CAPABILITIES
    )

    draft = draft_reply(context)

    assert (draft.text, draft.needs_attention) == ("", True)


@pytest.mark.usefixtures("each_engine")
def test_listing_price_outranks_product_price(business):
    ProductFactory(business=business)

    draft = draft_reply(build_context(business, "How much is the lemon tart?", listing=LISTING))

    assert "$31.00" in draft.text
