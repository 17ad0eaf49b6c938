from werkzeug.utils import cached_property

from shopbell.bot.context import ReplyContext
from shopbell.bot.retrieval.documents import build_listing_document
from shopbell.bot.retrieval.knowledge import KnowledgeIndex
from shopbell.bot.retrieval.knowledge_loading import load_knowledge_index
from shopbell.bot.retrieval.product_loading import build_listing_product, product_indexes
from shopbell.bot.retrieval.products import ProductIndex
from shopbell.bot.retrieval.services import ServiceIndex, load_service_index


class ReplyIndexes:
    """The search indexes of one reply. Each is checked against PostgreSQL once, on first use.

    In Python 3.11, functools.cached_property holds one lock for all instances, which would make
    every reply of the process wait for this one's queries. Werkzeug's has no lock.
    """

    def __init__(self, context: ReplyContext) -> None:
        self.context = context

    @cached_property
    def products(self) -> ProductIndex:
        """On a marketplace the listing is the only product, so its price and quantity apply."""
        business, listing = self.context.business, self.context.listing
        if listing is not None:
            return ProductIndex([build_listing_product(listing, business.currency)])
        return product_indexes.load_index(business.id)

    @cached_property
    def services(self) -> ServiceIndex:
        if self.context.listing is not None:
            return ServiceIndex([], [])
        return load_service_index(self.context.business.id)

    @cached_property
    def documents(self) -> list[KnowledgeIndex]:
        indexes = [load_knowledge_index(self.context.business.id, self.context.customer_text)]
        if self.context.listing is not None and self.context.listing.description.strip():
            indexes.append(KnowledgeIndex([build_listing_document(self.context.listing)]))
        return indexes
