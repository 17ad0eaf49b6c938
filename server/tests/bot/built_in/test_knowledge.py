import pytest

from shopbell.bot.draft import RequestHandoff
from shopbell.models.channel import ChannelKind
from shopbell.models.conversation import AttentionReason
from shopbell.models.knowledge_item import KnowledgeSource
from tests.support.built_in import (
    generate_last_reply,
    generate_reply,
    list_source_titles,
)
from tests.support.factories import BusinessFactory, KnowledgeItemFactory

PAGE = (
    "The bakery was founded in 2012. We bake everything by hand each morning.\n"
    "Do you cater for events?\nYes, for up to 200 guests.\n"
    "Do you have seating?\nThere are six tables inside."
)


@pytest.mark.parametrize(
    ("text", "expected_answer"),
    [
        ("do you deliver?", "We deliver across town"),
        ("delivry?", "We deliver across town"),
        ("what time do u shut", "7 am to 6 pm"),
        ("wheres the shop", "42 Maple Street"),
        ("where are you", "42 Maple Street"),
        ("is there somewhere to leave the car", "free parking"),
        ("do you take visa", "by card or cash"),
        (
            "We're driving in from the coast with the whole family, is there parking?",
            "free parking",
        ),
        ("are the brownies gluten free?", "kitchen that handles wheat"),
    ],
)
def test_paraphrase_is_answered_from_its_entry(bakery, text, expected_answer):
    draft = generate_reply(bakery, text)

    assert expected_answer in draft.text
    assert not draft.needs_attention


@pytest.mark.parametrize(
    ("language", "title", "text"),
    [
        ("en", "Hours", "when are you open"),
        ("es", "Horario", "a que hora abren"),
        ("pt", "Horário", "que horas voces abrem"),
        ("fr", "Horaires", "vous etes ouverts ?"),
        ("de", "Öffnungszeiten", "wann habt ihr offen"),
        ("it", "Orari", "quando siete aperti"),
        ("tr", "Çalışma saatleri", "kacta aciliyor"),
        ("ar", "ساعات العمل", "متى تفتحون"),
        ("ru", "Режим работы", "до скольки работаете"),
        ("id", "Jam operasional", "buka jam berapa"),
        ("hi", "समय", "दुकान कब खुलती है"),
        ("zh", "营业时间", "你们几点开门"),
    ],
)
def test_entry_without_shared_words_answers_its_topic(language, title, text):
    business = BusinessFactory(language=language)
    KnowledgeItemFactory(business=business, title=title, body="9:00-17:00")

    assert "9:00-17:00" in generate_reply(business, text).text


def test_page_is_quoted_only_where_it_answers(business):
    KnowledgeItemFactory(business=business, title="About us", body=PAGE)

    assert generate_reply(business, "is there seating?").text == "Hi! There are six tables inside."


def test_alternative_wording_is_matched_but_not_quoted(business):
    body = "Can you bake a cake shaped like a car?\nYes, send us a drawing."
    KnowledgeItemFactory(business=business, title="Do you do custom designs?", body=body)

    draft = generate_reply(business, "can you bake a cake shaped like a car")

    assert draft.text == "Hi! Yes, send us a drawing."


@pytest.mark.parametrize(
    ("channel_kind", "expected_fee"), [(ChannelKind.INSTAGRAM, "$3"), (ChannelKind.WHATSAPP, "$5")]
)
def test_channel_entry_outranks_manual_entry_and_website(business, channel_kind, expected_fee):
    page = "Do you deliver? We deliver for $9."
    KnowledgeItemFactory(business=business, body=page, source=KnowledgeSource.WEBSITE)
    KnowledgeItemFactory(business=business, body="Our courier brings it for $5.")
    KnowledgeItemFactory(
        business=business, body="Followers: $3.", channel_kind=ChannelKind.INSTAGRAM
    )

    draft = generate_reply(business, "do you deliver?", channel_kind=channel_kind)

    assert expected_fee in draft.text


@pytest.mark.parametrize(
    "text",
    [
        "does the lemon tart contain nuts?",
        "is the birthday cake vegan?",
        "are the brownies safe for diabetics?",
        "can I get a refund if I pay by card?",
        "is there a discount on delivery?",
        "what's the weather like?",
    ],
)
def test_uncovered_question_is_handed_off_without_a_guess(bakery, text):
    draft = generate_reply(bakery, text)

    assert draft.handoff == RequestHandoff(AttentionReason.UNSURE, text)
    assert draft.sources == []


def test_knowledge_in_another_language_gets_a_localized_handoff(bakery):
    draft = generate_reply(bakery, "¿Hacen delivery?")

    assert draft.needs_attention
    assert "persona del equipo" in draft.text


@pytest.mark.parametrize(
    ("texts", "expected_answer"),
    [
        (["are you open?", "and monday?"], "closed on Mondays"),
        (["do you deliver", "how much?"], "$5.00"),
    ],
)
def test_follow_up_refers_to_the_previous_entry(bakery, texts, expected_answer):
    assert expected_answer in generate_last_reply(bakery, *texts).text


def test_burst_of_fragments_gets_one_answer(bakery):
    draft = generate_reply(bakery, "hi", "do you deliver", "to the centre?")

    assert draft.text.count("We deliver") == 1
    assert not draft.needs_attention


def test_two_questions_in_one_message_are_both_answered(bakery):
    draft = generate_reply(bakery, "how much is the lemon tart and do you deliver?")

    assert list_source_titles(draft) == ["Lemon tart", "Delivery"]


def test_only_the_unanswered_question_is_handed_off(bakery):
    draft = generate_reply(bakery, "Do you deliver? Is there a loyalty scheme?")

    assert "We deliver" in draft.text
    assert draft.handoff.question == "Is there a loyalty scheme?"
