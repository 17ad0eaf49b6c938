import pytest

from shopbell.models.conversation import AttentionReason
from tests.support.built_in import generate_last_reply, generate_reply
from tests.support.factories import BusinessFactory


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("can I talk to someone", AttentionReason.PERSON_REQUESTED),
        ("human please", AttentionReason.PERSON_REQUESTED),
        ("I don't want to talk to a bot", AttentionReason.PERSON_REQUESTED),
        ("转人工", AttentionReason.PERSON_REQUESTED),
        ("This is unacceptable. Let me speak to the manager", AttentionReason.PERSON_REQUESTED),
        ("the tart was stale and your staff were rude", AttentionReason.COMPLAINT),
        ("mi pedido nunca llegó", AttentionReason.COMPLAINT),
    ],
)
def test_handoff_has_the_fitting_reason(bakery, text, expected_reason):
    assert generate_reply(bakery, text).handoff.reason is expected_reason


@pytest.mark.parametrize("text", ["do you sell human hair wigs", "price per person?"])
def test_word_for_a_person_does_not_stop_the_bot(bakery, text):
    assert generate_reply(bakery, text).handoff.reason is AttentionReason.UNSURE


def test_handoff_is_in_the_customers_language_whatever_the_instructions():
    business = BusinessFactory(language="zh", instructions="请始终用中文回答。")

    draft = generate_reply(business, "Vocês têm opções sem glúten?")

    assert "pessoa da equipe" in draft.text


def test_consecutive_handoffs_are_worded_differently(business):
    draft = generate_last_reply(business, "do you repair phones?", "do you unlock them?")

    assert draft.text.startswith("I've added that to my note")


def test_complaint_about_an_order_gets_no_offer(bakery):
    draft = generate_reply(bakery, "pedi 10 brownies y me faltaron 2")

    assert (draft.handoff.reason, draft.sources) == (AttentionReason.COMPLAINT, [])


def test_unanswered_fragment_before_another_question_is_handed_off(bakery):
    assert generate_reply(bakery, "Macarons? Do you deliver?").handoff.question == "Macarons?"


def test_hypothetical_problem_is_no_complaint(business):
    draft = generate_reply(business, "can i return it if its the wrong size")

    assert draft.handoff.reason is AttentionReason.UNSURE
