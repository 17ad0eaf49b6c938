import pytest

from tests.support.factories import ProductFactory


@pytest.mark.parametrize(
    ("correction", "expected_note"),
    [
        ("no, for Sunday", "for Sunday at 8"),
        ("on the 20", "on the 20 at 8"),
        ("9am", "for Saturday 9am"),
        ("pick up between 3 and 4", "for Saturday between 3 and 4"),
    ],
)
def test_day_and_time_are_corrected_separately(bakery_chat, correction, expected_note):
    bakery_chat.send_messages("a lemon tart for Saturday at 8", correction)

    assert (bakery_chat.quantities, bakery_chat.cart.note) == ({"Lemon tart": 1}, expected_note)


def test_greeting_is_no_time(bakery_chat):
    bakery_chat.send_messages("Good afternoon, a lemon tart for Saturday morning")

    assert bakery_chat.cart.note == "for Saturday morning"


@pytest.mark.parametrize(
    "text",
    [
        'write "Happy birthday, Tom"',
        'can it say "Well done! 5 years and no coffee"',
        "write Happy 30 Ana and Luis",
    ],
)
def test_inscription_is_kept_whole(bakery_chat, text):
    bakery_chat.send_messages("a lemon tart", text)

    assert (bakery_chat.quantities, bakery_chat.cart.note) == ({"Lemon tart": 1}, text)


def test_new_inscription_replaces_the_earlier_one(bakery_chat):
    bakery_chat.send_messages("a lemon tart", "write Congrats Tom", "write Congrats Thom")

    assert bakery_chat.cart.note == "write Congrats Thom"


def test_note_is_acknowledged_before_a_shorter_question(delivery_chat):
    draft = delivery_chat.send_messages("2 brownies", "tomorrow at 8")

    assert draft.text == "Noted. Is that for pickup or delivery?"


@pytest.mark.parametrize("wish", ["without sugar", "no sugar"])
def test_omitted_ingredient_is_noted_although_it_is_in_a_name(bakery_chat, business, wish):
    ProductFactory(business=business, name="Sugar donut")

    bakery_chat.send_messages(f"a coffee {wish}")

    assert bakery_chat.cart.note.endswith(wish)


def test_polite_remark_becomes_a_note(bakery_chat):
    bakery_chat.send_messages("2 brownies", "toasted pls")

    assert bakery_chat.cart.note == "toasted"


def test_dietary_need_is_noted_and_reaches_the_owner(bakery_chat):
    draft = bakery_chat.send_messages("4 brownies without nuts")

    assert bakery_chat.cart.note == "4 brownies without nuts"
    assert draft.needs_attention


@pytest.mark.parametrize("text", ["0612345678", "gate code is 4412", "apt 5"])
def test_number_that_is_no_quantity_becomes_a_note(bakery_chat, text):
    bakery_chat.send_messages("2 brownies", text)

    assert (bakery_chat.quantities, bakery_chat.cart.note) == ({"Brownie": 2}, text)


@pytest.mark.parametrize(
    ("change", "expected_note"),
    [
        ("make it 3", "coffees with oat milk"),
        ("remove one", "coffees with oat milk"),
        ("add a coffee", "2 coffees with oat milk"),
    ],
)
def test_note_keeps_its_count_only_while_it_is_true(bakery_chat, change, expected_note):
    bakery_chat.send_messages("2 coffees with oat milk", change)

    assert bakery_chat.cart.note == expected_note
