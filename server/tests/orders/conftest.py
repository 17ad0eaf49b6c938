import pytest

from tests.support.factories import BusinessFactory, ProductFactory
from tests.support.orders import PAYMENT_INSTRUCTIONS, create_order


@pytest.fixture
def business():
    return BusinessFactory(payment_instructions=PAYMENT_INSTRUCTIONS)


@pytest.fixture
def product(business):
    return ProductFactory(business=business, stock=5)


@pytest.fixture
def order(conversation, product):
    """Two lemon tarts for $56.00, awaiting payment."""
    return create_order(conversation, product, qty=2)
