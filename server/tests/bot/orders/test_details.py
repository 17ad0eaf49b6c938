import pytest

from shopbell.models.message_details import CartItem, ContextKind, MessageContext
from tests.support.built_in import build_message
from tests.support.ordering import DraftChat


def test_delivery_adds_the_fee_and_the_address(delivery_chat):
    draft = delivery_chat.send_messages("2 brownies", "delivery", "12 Lemon Street, apt 3")

    assert "Delivery: $5.00\nTotal: $11.00\nAddress: 12 Lemon Street, apt 3" in draft.text


def test_one_message_can_give_every_detail(delivery_chat):
    draft = delivery_chat.send_messages("3 brownies, deliver to 45 Oak Ave tomorrow at 5pm")

    assert "Total: $14.00\nAddress: 45 Oak Ave\nNote: tomorrow at 5pm" in draft.text


def test_change_to_pickup_removes_the_fee(delivery_chat):
    draft = delivery_chat.send_messages("2 brownies to 7 Elm Road", "actually I'll pick them up")

    assert "for pickup:\n2 × Brownie: $6.00\nTotal: $6.00\n\n" in draft.text


def test_foreign_street_name_keeps_the_language(delivery_chat):
    draft = delivery_chat.send_messages("2 brownies delivered", "Calle de la Luna 5, en el centro")

    assert draft.language == "en"
    assert delivery_chat.cart.address == "Calle de la Luna 5, en el centro"


def test_shared_location_becomes_the_address(delivery_chat):
    location = MessageContext(kind=ContextKind.LOCATION, text="Sol", url="https://example.com/1")

    draft = delivery_chat.send_messages("2 brownies", build_message(context=location))

    assert "Address: Sol https://example.com/1" in draft.text
    assert not draft.needs_attention


def test_corrected_day_replaces_the_earlier_one(bakery_chat):
    bakery_chat.send_messages("a lemon tart for Saturday", "no, for Sunday")

    assert bakery_chat.cart.note == "for Sunday"


def test_dedication_is_kept_whole(bakery_chat):
    bakery_chat.send_messages("a lemon tart", 'write "Happy birthday, Tom"')

    assert bakery_chat.cart.note == 'write "Happy birthday, Tom"'
    assert bakery_chat.quantities == {"Lemon tart": 1}


def test_dietary_need_is_noted_and_reaches_the_owner(bakery_chat):
    draft = bakery_chat.send_messages("4 brownies without nuts")

    assert bakery_chat.cart.note == "4 brownies without nuts"
    assert draft.needs_attention


@pytest.mark.parametrize("language", ["en", "fr"])
def test_catalog_cart_is_ordered_at_the_businesss_prices(business, product, language):
    item = CartItem(name=product.name, qty=2, product_id=product.id, unit_price=1)
    chat = DraftChat(business)
    chat.context_fields["language"] = language

    cart_message = build_message(context=MessageContext(kind=ContextKind.CART, items=[item]))
    [command] = chat.send_messages(cart_message, "ok").commands

    assert command.expected_total == 56


def test_corrected_house_number_is_not_a_quantity(delivery_chat):
    draft = delivery_chat.send_messages("2 brownies to 21 Elm Road", "it's 23 not 21")

    assert draft.text == "What address should we deliver to?"
    assert delivery_chat.quantities == {"Brownie": 2}


def test_phone_number_becomes_a_note(bakery_chat):
    bakery_chat.send_messages("2 brownies", "0612345678")

    assert (bakery_chat.quantities, bakery_chat.cart.note) == ({"Brownie": 2}, "0612345678")
