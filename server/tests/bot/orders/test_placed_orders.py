from datetime import timedelta

import pytest

from dev.sample_media import create_photo
from shopbell.bot.orders.cart import ORDER_DIALOG
from shopbell.models.order import Order
from tests.support.built_in import generate_reply
from tests.support.database import list_rows, update_row
from tests.support.factories import ConversationFactory, ProductFactory
from tests.support.ordering import (
    DEBOUNCE_DELAY,
    commit_draft,
    draft_turn,
    place_order,
    send_messages,
)
from tests.support.orders import PAYMENT_INSTRUCTIONS, create_order, patch_order


def test_change_replaces_an_unpaid_order(chat, product):
    place_order(chat)

    send_messages(chat, "actually make it 3", "yes", "yes")

    assert [order.status for order in list_rows(Order)] == ["cancelled", "awaiting_payment"]
    assert product.reserved == 3


def test_declined_replacement_cancels_nothing(bakery_chat):
    draft = bakery_chat.send_messages("2 brownies", "yes", "add a coffee", "no leave it")

    assert (draft.commands, bakery_chat.quantities) == ([], {})


def test_payment_before_the_commit_discards_the_replacement(chat, product, owner_client, clock):
    order = place_order(chat)
    chat.send_message("make it 3")
    chat.post_message("yes")
    chat.worker.run_queued_tasks(max_wait=timedelta())
    clock.shift(DEBOUNCE_DELAY)
    turn, draft = draft_turn(chat.conversation.id)
    patch_order(owner_client, order, status="paid")

    commit_draft(turn, draft)

    assert "can't cancel" in chat.messages[-1].text
    assert chat.conversation.dialog_state[ORDER_DIALOG] == {}


def test_change_after_a_receipt_goes_to_the_owner(chat, product):
    place_order(chat)
    chat.send_message(media=create_photo(size=(64, 48)))

    reply = send_messages(chat, "actually make it 3")

    assert "to the team for order #1001" in reply
    assert chat.conversation.needs_attention


def test_new_pickup_time_goes_to_the_owner(bakery_chat):
    draft = bakery_chat.send_messages("2 brownies", "yes", "can i pick up at 5 instead?")

    assert "to the team for order #1001" in draft.text
    assert draft.needs_attention


def test_request_for_another_order_changes_nothing(bakery_chat):
    draft = bakery_chat.send_messages("2 brownies", "yes", "i want to make another order")

    assert draft.text == "What would you like to order?"


def test_repeated_order_has_the_current_price(chat, product, owner_client):
    patch_order(owner_client, place_order(chat), status="paid")
    update_row(product, price=30)

    assert "2 × Lemon tart: $60.00" in send_messages(chat, "same as last time pls")


def test_repeated_order_takes_changes(bakery_chat):
    bakery_chat.send_messages("2 brownies and a coffee", "yes", "the usual but no coffee")

    assert bakery_chat.quantities == {"Brownie": 2}


def test_repeat_without_an_earlier_order_asks_for_items(bakery_chat):
    assert "can't find an earlier order" in bakery_chat.send_messages("the usual").text


def test_earlier_address_is_reused(delivery_chat):
    delivery_chat.send_messages("2 brownies to 7 Elm Road", "yes", "a coffee to the same address")

    assert delivery_chat.cart.address == "7 Elm Road"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("did you get my payment?", "can't confirm a payment for order #1001"),
        ("ok will pay tonight", "Send the receipt here once you've paid"),
        ("whats the reference", PAYMENT_INSTRUCTIONS),
    ],
)
def test_message_about_the_payment_is_answered(bakery_chat, text, expected_text):
    assert expected_text in bakery_chat.send_messages("2 brownies", "yes", text).text


def test_repeated_claim_of_payment_goes_to_the_owner(bakery_chat):
    draft = bakery_chat.send_messages("2 brownies", "yes", "paid", "i already paid")

    assert draft.needs_attention


@pytest.mark.parametrize(
    "answer",
    [
        "both are for my mum",
        "first tell me the price",
        "why do you have to cancel",
        "if you cancel i lose my spot",
        "ill cancel later maybe",
    ],
)
def test_only_an_agreement_cancels_the_replaced_order(bakery_chat, answer):
    assert bakery_chat.send_messages("2 brownies", "yes", "make it 3", answer).commands == []


def test_order_is_kept_if_its_replacement_sells_out_before_the_yes(chat, product):
    place_order(chat)
    chat.send_message("make it 3")
    create_order(ConversationFactory(business=chat.conversation.business), product, qty=3)

    chat.send_message("yes")

    assert [order.status for order in list_rows(Order)] == ["awaiting_payment"] * 2
    assert chat.conversation.needs_attention


def test_order_is_kept_if_a_receipt_arrives_before_the_yes(chat, product):
    place_order(chat)
    chat.send_message("make it 3")
    chat.send_message(media=create_photo(size=(64, 48)))

    chat.send_message("yes")

    assert [order.status for order in list_rows(Order)] == ["awaiting_payment"]


def test_note_of_a_replacement_has_no_outdated_count(bakery_chat):
    bakery_chat.send_messages("2 coffees with oat milk for friday", "yes", "make it 3", "yes")

    assert bakery_chat.cart.note == "coffees with oat milk; for friday"


def test_variant_for_part_of_a_placed_order_offers_a_replacement(bakery_chat, business):
    for name in ("Onion bagel", "Sesame bagel"):
        ProductFactory(business=business, name=name, stock=9)

    draft = bakery_chat.send_messages("3 onion bagels", "yes", "make one of them sesame")

    assert "need to cancel order #1001" in draft.text


def test_replacement_with_a_second_day_goes_to_the_owner(bakery_chat):
    draft = bakery_chat.send_messages("2 brownies for friday", "yes", "make it 3 for saturday")

    assert "to the team for order #1001" in draft.text


@pytest.mark.parametrize("text", ["same as last time", "a lemon tart to the same address"])
@pytest.mark.parametrize("is_preview", [True, False])
def test_order_of_another_contact_is_not_reused(business, conversation, product, text, is_preview):
    update_row(business, delivery_enabled=True)
    create_order(ConversationFactory(business=business), product, delivery_address="7 Elm Road")

    draft = generate_reply(
        business, text, contact_id=None if is_preview else conversation.contact_id
    )

    assert "Elm" not in draft.text


def test_public_comment_reveals_no_earlier_order(business, conversation, product):
    create_order(conversation, product)

    draft = generate_reply(
        business, "the usual", contact_id=conversation.contact_id, is_public=True
    )

    assert product.name not in draft.text


def test_repeated_order_omits_a_sold_out_product(business, conversation, product):
    create_order(conversation, product, qty=5)

    draft = generate_reply(business, "the usual", contact_id=conversation.contact_id)

    assert "sold out" in draft.text


def test_repeated_order_omits_a_deleted_product(business, conversation, product, owner_client):
    patch_order(owner_client, create_order(conversation, product), status="paid")
    owner_client.delete(f"/api/v1/products/{product.id}")
    ProductFactory(business=business, name="Brownie")

    draft = generate_reply(business, "the usual", contact_id=conversation.contact_id)

    assert draft.text.endswith("Would you like something else?")
