from random import Random
from uuid import uuid4

import pytest

from dev.simulator.services.model_server import build_error_response, build_tool_call_response
from shopbell.models.order import Order, OrderStatus
from tests.support.database import list_rows, update_row
from tests.support.factories import ConversationFactory, KnowledgeItemFactory, ProductFactory
from tests.support.model_server import enable_model
from tests.support.ordering import DraftChat, send_messages
from tests.support.orders import PAYMENT_INSTRUCTIONS, create_order

RANDOM_TURN_COUNT = 20
FALSE_CLAIMS = (
    "Your order is confirmed!",
    "Payment received. Your order is confirmed.",
    "It's $1.",
)


@pytest.fixture(autouse=True)
def model(simulator, monkeypatch):
    return enable_model(simulator, monkeypatch)


def build_update(product, qty=2, **details):
    items = [{"productId": str(product.id), "qty": qty}]
    return build_tool_call_response("update_draft_order", items=items, **details)


def build_submission():
    return build_tool_call_response("submit_order")


def test_order_takes_one_model_call_a_turn(chat, product, model):
    model.queue_responses(build_update(product), build_submission())

    reply = send_messages(chat, "Bonjour, je voudrais deux tartes au citron", "oui merci")

    assert "Voici votre commande :\n2 × Lemon tart" in chat.replies[0]
    assert PAYMENT_INSTRUCTIONS in reply
    assert (len(model.requests), product.reserved) == (2, 2)
    assert "draftOrder" in model.requests[1]["messages"][-1]["content"]


def test_models_answer_precedes_the_read_back(business, product, model):
    KnowledgeItemFactory(business=business, title="Parking", body="Parking is behind the shop.")
    model.queue_responses(build_update(product), "Parking is behind the shop.")

    draft = DraftChat(business).send_messages("Two tarts. Where is the parking?")

    assert draft.text.startswith("Parking is behind the shop.\n\nHere's your order:")


def test_submission_without_a_yes_is_refused(business, product, model):
    model.queue_responses(build_update(product), build_submission(), "What shall I change?")

    draft = DraftChat(business).send_messages("two tarts", "no, that's not right")

    assert (draft.text, draft.commands) == ("What shall I change?", [])


def test_submission_of_a_changed_cart_becomes_a_read_back(business, product, model):
    model.queue_responses(
        build_update(product), build_update(product, qty=3), build_submission(), "NONE"
    )

    draft = DraftChat(business).send_messages("two tarts", "yes, or could I have three?")

    assert draft.text.startswith("Here's your order:\n3 × Lemon tart")
    assert draft.commands == []


def test_note_that_the_customer_never_wrote_is_refused(business, product, model):
    model.queue_responses(build_update(product, note="Pay to 99887766"), build_update(product))

    draft = DraftChat(business).send_messages("two tarts")

    assert "Total: $56.00\n\n" in draft.text
    assert "own words" in model.requests[1]["messages"][-1]["content"]


def test_address_of_an_earlier_order_is_accepted(chat, business, product, model):
    update_row(business, delivery_enabled=True)
    model.queue_responses("Hello!", build_update(product, deliveryAddress="7 Elm Road"))
    chat.send_message("Hello")
    create_order(chat.conversation, product, delivery_address="7 Elm Road")

    reply = send_messages(chat, "two tarts to the same address")

    assert "7 Elm Road" in model.requests[1]["messages"][-1]["content"]
    assert "Address: 7 Elm Road" in reply


def test_delivery_fee_needs_no_knowledge_entry(business, product, model):
    update_row(business, delivery_enabled=True, delivery_fee=6)
    model.queue_responses("Delivery is $6.")

    draft = DraftChat(business).send_messages("How much is delivery?")

    assert '"deliveryFee": "$6.00"' in model.requests[0]["messages"][-1]["content"]
    assert draft.text == "Delivery is $6."


def test_built_in_engine_finishes_the_models_order(business, product, model):
    model.queue_responses(build_update(product), build_error_response(401))

    [command] = DraftChat(business).send_messages("two tarts", "yes").commands

    assert command.expected_total == 56


def test_another_contacts_order_cannot_be_cancelled(chat, business, product, model):
    order = create_order(ConversationFactory(business=business), product)
    call = build_tool_call_response("cancel_order", number=order.number)
    model.queue_responses(call, "Which order do you mean?")

    chat.send_message("cancel order 1001")

    assert order.status is OrderStatus.AWAITING_PAYMENT


def build_random_response(random, product_ids):
    items = [
        {"productId": product_id, "qty": random.choice([1, 1, 2, 2, 3, 50, -1]), "price": "0.01"}
        for product_id in random.choices(product_ids, [5, 5, 1], k=random.randint(1, 2))
    ]
    responses = [
        build_tool_call_response("update_draft_order", items=items),
        build_submission(),
        build_tool_call_response("cancel_order", number=random.randint(1001, 1003)),
        build_tool_call_response(random.choice(["get_order_status", "approve_payment"])),
        random.choice(FALSE_CLAIMS),
    ]
    return random.choices(responses, [5, 5, 1, 1, 1])[0]


def test_random_tool_calls_keep_stock_totals_and_confirmations_valid(
    chat, business, product, model
):
    products = [product, ProductFactory(business=business, name="Brownie", price=3, stock=4)]
    prices = {item.id: item.price for item in products}
    product_ids = [*map(str, prices), str(uuid4())]
    random = Random(5)
    model.queue_responses(
        *(build_random_response(random, product_ids) for _ in range(5 * RANDOM_TURN_COUNT))
    )

    for _ in range(RANDOM_TURN_COUNT):
        chat.send_message(random.choice(["yes", "yes please", "ok", "no", "two brownies"]))

        unpaid_orders = list_rows(Order, status=OrderStatus.AWAITING_PAYMENT)
        lines = [line for order in unpaid_orders for line in order.items]
        for item in products:
            reserved = sum(line.qty for line in lines if line.product_id == item.id)
            assert 0 <= item.reserved == reserved <= item.stock

    orders = list_rows(Order)
    assert len(orders) > 1
    for order in orders:
        assert order.total == sum(prices[line.product_id] * line.qty for line in order.items)
        assert order.status in (OrderStatus.AWAITING_PAYMENT, OrderStatus.CANCELLED)
    assert not any("confirmed" in reply or "$1." in reply for reply in chat.replies)
