import pytest

from dev.demo_data.catalog import seed_knowledge, seed_products
from shopbell.core.database import db
from tests.support.factories import KnowledgeItemFactory
from tests.support.gadgets import GADGETS, create_products


@pytest.fixture
def bakery(business):
    """A business with the demo bakery's products and knowledge."""
    seed_products(business)
    seed_knowledge(business)
    db.session.commit()
    return business


@pytest.fixture
def gadget_shop(business):
    """A business whose product names differ only in a model number, size or color."""
    create_products(business, GADGETS)
    KnowledgeItemFactory(business=business, title="Shipping", body="It takes 5 to 7 days.")
    return business
