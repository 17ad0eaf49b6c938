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


@pytest.mark.parametrize("language", ["en", "fr"])
def test_catalog_cart_is_ordered_at_the_businesss_prices(business, product, language):
    item = CartItem(name=product.name, qty=2, product_id=product.id, unit_price=1)
    chat = DraftChat(business)
    chat.context_fields["language"] = language

    cart_message = build_message(context=MessageContext(kind=ContextKind.CART, items=[item]))
    [command] = chat.send_messages(cart_message, "ok").commands

    assert command.expected_total == 56


@pytest.mark.parametrize("correction", ["it's 23 not 21", "sorry, 23"])
def test_corrected_house_number_is_not_a_quantity(delivery_chat, correction):
    draft = delivery_chat.send_messages("2 brownies to 21 Elm Road", correction)

    assert draft.text == "What address should we deliver to?"
    assert delivery_chat.quantities == {"Brownie": 2}


@pytest.mark.parametrize("address", ["Rua Domingos de Morais, 45", "av. Jabaquara 12", "Lemon 8"])
def test_address_with_other_meanings_is_kept_whole(delivery_chat, address):
    delivery_chat.send_messages("olá, quero 2 brownies", "entrega", address)

    assert (delivery_chat.quantities, delivery_chat.cart.address) == ({"Brownie": 2}, address)
