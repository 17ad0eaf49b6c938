"""Random sequences of orders, receipts, reviews, stock edits and timeouts."""

from contextlib import contextmanager
from datetime import timedelta
from decimal import Decimal

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from shopbell.core.database import db
from shopbell.core.errors import ApiError
from shopbell.models.order import PAID_STATUSES, OrderStatus
from shopbell.models.payment import ReceiptStatus
from shopbell.schemas.orders import OrderUpdateRequest
from shopbell.services.orders.updates import update_order
from shopbell.services.payments.review import review_receipt
from shopbell.services.products import adjust_stock, update_product
from tests.support.factories import BusinessFactory, ConversationFactory, ProductFactory
from tests.support.orders import create_order, list_notices, receive_image, run_payment_expiry

INITIAL_STOCK = 6
DELIVERY_FEE = Decimal("4.50")
ORDER_ARGUMENTS = {"qty": st.integers(1, 4), "address": st.sampled_from([None, "18 Orchard Lane"])}


@contextmanager
def commit_unless_refused():
    try:
        yield
        db.session.commit()
    except ApiError:
        db.session.rollback()


class OrderStateMachine(RuleBasedStateMachine):
    def __init__(self, worker):
        super().__init__()
        business = BusinessFactory(
            payment_instructions="Pix: 555", delivery_enabled=True, delivery_fee=DELIVERY_FEE
        )
        self.worker = worker
        self.conversation = ConversationFactory(business=business)
        self.product = ProductFactory(business=business, stock=INITIAL_STOCK)
        self.expected_stock = INITIAL_STOCK
        self.expected_totals = {}
        self.approved_orders = set()
        self.receipts = []

    @initialize(**ORDER_ARGUMENTS)
    def place_first_orders(self, qty, address):
        self.place_order(qty=qty, address=address)
        self.send_image()
        self.place_order(qty=1, address=None)

    @rule(**ORDER_ARGUMENTS)
    def place_order(self, qty, address):
        with commit_unless_refused():
            order = create_order(self.conversation, self.product, qty, delivery_address=address)
            self.expected_totals[order] = self.product.price * qty + DELIVERY_FEE * bool(address)

    @precondition(lambda self: sum(item.status == "pending" for item in self.receipts) < 2)
    @rule()
    def send_image(self):
        if receipt := receive_image(self.conversation).receipt:
            self.receipts.append(receipt)

    @rule(data=st.data(), status=st.sampled_from([ReceiptStatus.APPROVED, ReceiptStatus.REJECTED]))
    def review_receipt(self, data, status):
        receipt = data.draw(st.sampled_from(self.receipts[-2:]))
        with commit_unless_refused():
            review_receipt(receipt, status)
            if status is ReceiptStatus.APPROVED:
                [order] = [item for item in self.expected_totals if item.payment is receipt.payment]
                self.record_approval(order)

    @rule(data=st.data(), status=st.sampled_from(OrderStatus), restock=st.booleans())
    def change_status(self, data, status, restock):
        order = data.draw(st.sampled_from(list(self.expected_totals)))
        was_paid = order.status is OrderStatus.PAID
        with commit_unless_refused():
            update_order(order, OrderUpdateRequest(status=status, restock=restock))
            if status is OrderStatus.PAID:
                self.record_approval(order)
            elif status is OrderStatus.CANCELLED and was_paid and restock:
                self.expected_stock += order.items[0].qty

    @rule(delta=st.integers(-6, 4), price=st.decimals(0, 99, places=2))
    def edit_product(self, delta, price):
        with commit_unless_refused():
            update_product(self.product, {"price": price})
            adjust_stock(self.product, delta)
            self.expected_stock += delta

    @rule(hours=st.sampled_from([13, 25]))
    def advance_clock(self, hours):
        self.worker.clock.shift(timedelta(hours=hours))
        run_payment_expiry(self.worker)

    def record_approval(self, order):
        if order not in self.approved_orders:
            self.approved_orders.add(order)
            self.expected_stock -= order.items[0].qty

    @invariant()
    def check_stock(self):
        orders = [order for order in self.expected_totals if order.status == "awaiting_payment"]
        assert self.product.stock == self.expected_stock
        assert self.product.reserved == sum(order.items[0].qty for order in orders)
        assert 0 <= self.product.reserved <= self.product.stock

    @invariant()
    def check_totals(self):
        for order, expected_total in self.expected_totals.items():
            assert order.total == order.payment.amount == expected_total

    @invariant()
    def check_confirmations(self):
        notices = "\n".join(list_notices(self.conversation))
        for order in self.expected_totals:
            is_approved = order in self.approved_orders
            assert notices.count(f"#{order.number} is confirmed") == int(is_approved)
            assert is_approved or order.status not in PAID_STATUSES


def test_random_operations_preserve_the_order_invariants(worker):
    run_state_machine_as_test(
        lambda: OrderStateMachine(worker),
        settings=settings(max_examples=8, stateful_step_count=16),
    )
