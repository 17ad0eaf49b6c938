import pytest

from dev.demo_data.catalog import seed_knowledge, seed_products
from shopbell.core.database import db


@pytest.fixture
def bakery(business):
    """A business with the demo bakery's products and knowledge."""
    seed_products(business)
    seed_knowledge(business)
    db.session.commit()
    return business
