import pytest

from dev.demo_data.catalog import seed_knowledge, seed_products
from shopbell.core.database import db
from tests.support.factories import BusinessFactory, ProductFactory
from tests.support.ordering import DraftChat
from tests.support.orders import PAYMENT_INSTRUCTIONS


@pytest.fixture
def business():
    return BusinessFactory(payment_instructions=PAYMENT_INSTRUCTIONS)


@pytest.fixture
def product(business):
    """Five lemon tarts at $28.00."""
    return ProductFactory(business=business, stock=5)


@pytest.fixture
def bakery_chat(business):
    seed_products(business)
    seed_knowledge(business)
    db.session.commit()
    return DraftChat(business)


@pytest.fixture
def delivery_chat(bakery_chat, business):
    business.delivery_enabled, business.delivery_fee = True, 5
    db.session.commit()
    return bakery_chat
