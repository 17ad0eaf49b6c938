import pytest

from tests.support.built_in import generate_last_reply, generate_reply, list_source_titles
from tests.support.gadgets import CHARGER_DESCRIPTION


@pytest.mark.parametrize("text", ["does it come with a cable?", "works with iphone 14 pro?"])
def test_object_of_a_relation_is_looked_up_in_the_description(gadget_shop, text):
    draft = generate_last_reply(gadget_shop, "wall charger price", text)

    assert draft.text == f"Wall Charger 30W: {CHARGER_DESCRIPTION}"


@pytest.mark.parametrize("phone", ["iphone 14", "iphone 13 pro", "galaxy s23"])
def test_unlisted_compatibility_gets_the_description_and_a_handoff(gadget_shop, phone):
    draft = generate_reply(gadget_shop, f"does the wall charger work with the {phone}?")

    assert CHARGER_DESCRIPTION in draft.text
    assert draft.needs_attention


def test_relation_inside_a_name_selects_the_product(gadget_shop):
    draft = generate_reply(gadget_shop, "do you have a red case that fits iphone 13?")

    assert list_source_titles(draft) == ["Silicone Case iPhone 13 Red"]


def test_product_is_found_by_a_device_in_its_description(gadget_shop):
    draft = generate_reply(gadget_shop, "do you have an iphone 14 pro charger?")

    assert list_source_titles(draft) == ["Wall Charger 30W"]


def test_description_of_several_variants_is_quoted_once(gadget_shop):
    assert generate_reply(gadget_shop, "is the flip 6 waterproof?").text.count("Waterproof") == 1


def test_description_does_not_answer_a_question_about_the_business(gadget_shop):
    assert generate_last_reply(gadget_shop, "flip 6 price", "what are your hours?").sources == []
