import pytest

from tests.support.factories import ProductFactory
from tests.support.ordering import DraftChat

CUPCAKES = "Cupcakes (box of 6)"
BAGELS = ("Plain bagel", "Sesame bagel")


def create_chat(business, *names):
    for name in names:
        ProductFactory(business=business, name=name, stock=100)
    return DraftChat(business)


@pytest.mark.parametrize(
    ("name", "text", "expected_quantity"),
    [
        ("Cookie", "1/2 dozen cookies", 6),
        ("Cookie", "2 doz cookies", 24),
        ("Coxinha", "quero meia duzia de coxinha", 6),
        ("Bolillo", "quiero 2 docenas y media de bolillos", 30),
    ],
)
def test_dozens_are_counted(business, name, text, expected_quantity):
    chat = create_chat(business, name)

    chat.send_messages(text)

    assert chat.quantities == {name: expected_quantity}


@pytest.mark.parametrize(
    ("name", "text", "expected_quantity"),
    [
        (CUPCAKES, "12 cupcakes", 2),
        (CUPCAKES, "6 boxes of cupcakes", 6),
        ("Macarons - dozen", "a dozen macarons", 1),
        ("Coffee, bag of 250 g", "2 coffees", 2),
    ],
)
def test_units_are_converted_to_packs(business, name, text, expected_quantity):
    chat = create_chat(business, name)

    chat.send_messages(text)

    assert chat.quantities == {name: expected_quantity}


def test_part_of_a_pack_is_clarified(business):
    chat = create_chat(business, CUPCAKES)

    draft = chat.send_messages("4 cupcakes")

    assert f"We sell that as {CUPCAKES}" in draft.text
    assert chat.quantities == {}


@pytest.mark.parametrize("text", ["quiero un pastel de 3 leches", "quiero un tres leches"])
def test_number_in_a_name_is_no_quantity(business, text):
    chat = create_chat(business, "Pastel de tres leches")

    chat.send_messages(text)

    assert chat.quantities == {"Pastel de tres leches": 1}


@pytest.mark.parametrize(
    ("answer", "expected_quantities"),
    [
        ("half plain half sesame", (4, 4)),
        ("mixed", (4, 4)),
        ("5 and 3", (5, 3)),
        ("2 plain and the rest sesame", (2, 6)),
    ],
)
def test_quantity_is_divided_among_variants(business, answer, expected_quantities):
    chat = create_chat(business, *BAGELS)

    chat.send_messages("8 bagels", answer)

    assert chat.quantities == dict(zip(BAGELS, expected_quantities, strict=True))


def test_unassigned_units_are_offered(business):
    draft = create_chat(business, *BAGELS).send_messages("8 bagels", "5 plain")

    assert "Would you like 3 × Sesame bagel?" in draft.text


def test_further_item_does_not_answer_an_ambiguous_one(business):
    chat = create_chat(business, *BAGELS)

    chat.send_messages("10 bagels and 4 sesame bagels", "plain")

    assert chat.quantities == {"Plain bagel": 10, "Sesame bagel": 4}


@pytest.mark.parametrize(
    ("change", "expected_quantity"),
    [
        ("make one of them sesame", 1),
        ("can one of those be sesame", 1),
        ("make two of them sesame", 2),
    ],
)
def test_part_of_a_line_becomes_a_variant(bakery_chat, business, change, expected_quantity):
    for name in ("Onion bagel", "Sesame bagel"):
        ProductFactory(business=business, name=name, stock=9)

    bakery_chat.send_messages("5 onion bagels", change)

    assert bakery_chat.quantities == {
        "Onion bagel": 5 - expected_quantity,
        "Sesame bagel": expected_quantity,
    }


def test_line_stays_whole_if_the_variant_is_sold_out(bakery_chat, business):
    ProductFactory(business=business, name="Butter croissant", stock=9)

    bakery_chat.send_messages("3 butter croissants", "make one of them almond")

    assert bakery_chat.quantities == {"Butter croissant": 3}
