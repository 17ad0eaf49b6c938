import pytest

from tests.support.built_in import generate_last_reply, generate_reply, list_source_titles
from tests.support.factories import KnowledgeItemFactory, ProductFactory


@pytest.fixture(autouse=True)
def shop(business):
    ProductFactory(business=business, name="Brownie", price=3)
    ProductFactory(business=business, name="Lemon tart", price=5)
    KnowledgeItemFactory(business=business, title="Allergens", body="The brownie is gluten free.")
    KnowledgeItemFactory(business=business, title="Hours", body="Open Tue-Sat 7am-4pm.")


@pytest.mark.parametrize(
    "texts", [["is the lemon tart gluten free?"], ["lemon tart price", "is it gluten free?"]]
)
def test_allergens_of_another_product_are_no_answer(business, texts):
    draft = generate_last_reply(business, *texts)

    assert draft.needs_attention
    assert "gluten free" not in draft.text


def test_allergens_of_the_named_product_are_quoted(business):
    assert "gluten free" in generate_reply(business, "is the brownie gluten free?").text


def test_product_in_a_quoted_entry_becomes_the_referent(business):
    draft = generate_last_reply(business, "anything gluten free?", "how much is it")

    assert list_source_titles(draft) == ["Brownie"]


def test_weekday_follow_up_repeats_the_hours(business):
    assert "Tue-Sat" in generate_last_reply(business, "when do you open", "and thursday?").text


def test_regular_hours_do_not_answer_for_a_holiday(business):
    assert generate_reply(business, "are you open on christmas day?").needs_attention


def test_health_entry_on_another_subject_is_no_answer(business):
    KnowledgeItemFactory(business=business, title="Lilies", body="Lilies are toxic to cats.")

    assert generate_reply(business, "are roses toxic to cats?").needs_attention


def test_sentence_with_every_word_is_quoted_although_another_page_has_one(business):
    events = (
        "We decorate weddings and parties. Consultations last about an hour. Bridal bouquets "
        "start at $120 and buttonholes at $8. We rent vases, arches and candle holders."
    )
    KnowledgeItemFactory(business=business, title="Events", body=events)
    KnowledgeItemFactory(business=business, title="Care", body="Most bouquets last a week.")

    assert "$120" in generate_reply(business, "how much is a bridal bouquet").text


def test_entry_on_pregnancy_does_not_answer_for_diabetes(business):
    KnowledgeItemFactory(business=business, title="Pregnancy", body="All our cakes are suitable.")

    assert generate_reply(business, "are your cakes suitable for diabetics?").needs_attention
