import pytest

from tests.support.appointments import ServiceFactory
from tests.support.factories import ProductFactory
from tests.support.ordering import DraftChat


@pytest.mark.parametrize(
    ("text", "expected_quantities"),
    [
        ("i wnat 2 lemn trats and 3 browneis", {"Lemon tart": 2, "Brownie": 3}),
        ("Could I get half a dozen cinnamon rolls?", {"Cinnamon roll": 6}),
        ("brownie x2\nsourdough 1", {"Brownie": 2, "Sourdough loaf": 1}),
        ("A birthday cake for 12 people at 5 please", {"Birthday cake": 1}),
        ("two coffees, one with oat milk and one black", {"Coffee": 2}),
        ("a coffee with milk and another without sugar", {"Coffee": 2}),
        ("3 brownies\nwait no\n4 brownies\nand a coffee", {"Brownie": 4, "Coffee": 1}),
        ("3 brownies actually 4", {"Brownie": 4}),
        ("do you have brownies?\ni want 3", {"Brownie": 3}),
        ("2 cinn rolls", {"Cinnamon roll": 2}),
        ("How much are 2 brownies?", {}),
        ("I bought 2 brownies yesterday", {}),
        ("I need the recipe for the lemon tart", {}),
        ("I don't want a coffee", {}),
    ],
)
def test_first_message_sets_the_items(bakery_chat, text, expected_quantities):
    bakery_chat.send_messages(text)

    assert bakery_chat.quantities == expected_quantities


@pytest.mark.parametrize(
    ("correction", "expected_quantities"),
    [
        ("make it three", {"Lemon tart": 3, "Coffee": 1}),
        ("too much lol make it 1", {"Lemon tart": 1, "Coffee": 1}),
        ("no coffee", {"Lemon tart": 2}),
        ("yes but just the tarts", {"Lemon tart": 2}),
        ("one less tart and another coffee", {"Lemon tart": 1, "Coffee": 2}),
        ("brownies instead of the tarts", {"Brownie": 2, "Coffee": 1}),
        ("remove the tarts and the coffee", {}),
        ("never mind", {}),
    ],
)
def test_correction_changes_the_items(bakery_chat, correction, expected_quantities):
    draft = bakery_chat.send_messages("two lemon tarts and a coffee", correction)

    assert bakery_chat.quantities == expected_quantities
    assert draft.actions == []


@pytest.mark.parametrize(
    ("name", "texts", "expected_heading"),
    [
        ("Pan", ["quiero dos panes por favor", "que sean tres"], "Este es tu pedido"),
        ("Pão de queijo", ["quero uma dúzia de pães de queijo", "muda para 3"], "o seu pedido"),
    ],
)
def test_order_is_taken_in_the_customers_language(business, name, texts, expected_heading):
    ProductFactory(business=business, name=name, stock=20)

    draft = DraftChat(business).send_messages(*texts)

    assert f"{expected_heading}:\n3 × {name}" in draft.text


def test_ambiguous_name_is_clarified_and_keeps_its_quantity(bakery_chat):
    question = bakery_chat.send_messages("2 carrot cakes please")
    bakery_chat.send_messages("the small one")

    assert "Carrot cake, large ($38.00) or Carrot cake, small ($24.00)?" in question.text
    assert bakery_chat.quantities == {"Carrot cake, small": 2}


@pytest.mark.parametrize("correction", ["no the small one", "ok the smaller one then"])
def test_variant_is_corrected(bakery_chat, correction):
    bakery_chat.send_messages("a large carrot cake", correction)

    assert bakery_chat.quantities == {"Carrot cake, small": 1}


@pytest.mark.parametrize("correction", ["swap one for a coffee", "2 brownies and a coffee instead"])
def test_part_of_a_line_is_replaced(bakery_chat, correction):
    bakery_chat.send_messages("3 brownies", correction)

    assert bakery_chat.quantities == {"Brownie": 2, "Coffee": 1}


@pytest.mark.parametrize(
    ("name", "text"), [("Café", "quiero 2 cafecitos"), ("Pão", "quero 2 pãezinhos")]
)
def test_diminutive_names_the_product(business, name, text):
    ProductFactory(business=business, name=name)

    assert f"2 × {name}" in DraftChat(business).send_messages(text).text


def test_model_number_selects_among_more_candidates_than_a_list_holds(business):
    for model in [*range(1, 20), "9 Pro"]:
        ProductFactory(business=business, name=f"Case Pixel {model}")
    chat = DraftChat(business)

    chat.send_messages("i need a case", "pixel 9")

    assert chat.quantities == {"Case Pixel 9": 1}


def test_size_that_no_product_has_is_no_quantity(business):
    ProductFactory(business=business, name="Sleeve 13 inch", stock=20)

    assert "17 ×" not in DraftChat(business).send_messages("i want 17 inch sleeve").text


def test_bare_name_of_another_model_starts_no_order(business):
    ProductFactory(business=business, name="HP 664 cartridge", unlimited=True)
    chat = DraftChat(business)

    chat.send_messages("hp 665 cartridge")

    assert chat.quantities == {}


def test_bare_name_after_a_retraction_replaces_the_product(bakery_chat):
    bakery_chat.send_messages("a birthday cake", "actually the lemon tart")

    assert bakery_chat.quantities == {"Lemon tart": 1}


def test_missing_quantity_is_requested(bakery_chat):
    question = bakery_chat.send_messages("I'd like some brownies")
    bakery_chat.send_messages("four")

    assert "how many" in question.text
    assert bakery_chat.quantities == {"Brownie": 4}


def test_quantity_applies_to_the_product_just_discussed(bakery_chat):
    bakery_chat.send_messages("How much is the sourdough?", "I'll take two")

    assert bakery_chat.quantities == {"Sourdough loaf": 2}


def test_similar_product_is_only_suggested(bakery_chat):
    draft = bakery_chat.send_messages("I want an apple tart")

    assert "The closest we have is Lemon tart" in draft.text
    assert bakery_chat.quantities == {}


def test_unknown_and_sold_out_items_are_named(bakery_chat):
    draft = bakery_chat.send_messages("a brownie, an almond croissant and a pizza please")

    assert "Almond croissant is sold out" in draft.text
    assert "couldn't find “a pizza”" in draft.text
    assert bakery_chat.quantities == {"Brownie": 1}


def test_excess_quantity_is_refused_with_the_available_count(bakery_chat):
    draft = bakery_chat.send_messages("10 lemon tarts please")

    assert "only have 6" in draft.text
    assert bakery_chat.quantities == {}


def test_available_count_can_be_accepted(bakery_chat):
    draft = bakery_chat.send_messages("10 lemon tarts please", "yes")

    assert bakery_chat.quantities == {"Lemon tart": 6}
    assert draft.commands == []


def test_service_is_not_ordered_as_a_product_with_a_similar_name(business):
    ProductFactory(business=business, name="Beard oil")
    ServiceFactory(business=business, name="Beard trim")

    draft = DraftChat(business).send_messages("I want a beard trim tomorrow")

    assert "Beard oil" not in draft.text


def test_instruction_after_a_price_starts_an_order(bakery_chat):
    assert "how many" in bakery_chat.send_messages("how much is the lemon tart", "ok do it").text


def test_acknowledgement_after_a_price_starts_no_order(bakery_chat):
    assert "how many" not in bakery_chat.send_messages("how much is the lemon tart", "ok").text


def test_item_after_an_unknown_verb_is_ordered_with_the_next(bakery_chat):
    bakery_chat.send_messages("hi snag 4 brownies and 2 coffees")

    assert bakery_chat.quantities == {"Brownie": 4, "Coffee": 2}


@pytest.mark.parametrize(
    ("text", "expected_quantities"),
    [
        ("can i take the lemon tart on a plane", {}),
        ("can i take the lemon tart", {"Lemon tart": 1}),
        ("can i take 2 lemon tarts for my mum", {"Lemon tart": 2}),
    ],
)
def test_question_about_using_a_product_is_no_order(bakery_chat, text, expected_quantities):
    bakery_chat.send_messages(text)

    assert bakery_chat.quantities == expected_quantities
