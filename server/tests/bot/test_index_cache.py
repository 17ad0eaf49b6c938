from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from shopbell.bot.retrieval.index_cache import IndexCache
from shopbell.bot.retrieval.product_loading import build_product_index
from shopbell.models.product import Product
from tests.support.factories import ProductFactory


def test_least_recently_used_index_is_evicted():
    first_id, second_id, third_id = (row.business_id for row in ProductFactory.create_batch(3))
    cache = IndexCache([Product], build_product_index, max_size=2)

    for business_id in (first_id, second_id, first_id, third_id):
        cache.load_index(business_id)

    assert list(cache.entries) == [first_id, third_id]


def test_concurrent_threads_share_one_index(app):
    cache = IndexCache([Product], build_product_index, max_size=10)

    def load_index(business_id):
        with app.app_context():
            return cache.load_index(business_id)

    with ThreadPoolExecutor(4) as executor:
        indexes = set(executor.map(load_index, [uuid4()] * 8))

    assert len(indexes) == 1
