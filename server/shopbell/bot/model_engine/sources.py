"""Which of the data in the prompt a model's reply drew on."""

from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.retrieval.knowledge import KnowledgeHit
from shopbell.bot.tools import BotTools
from shopbell.bot.validation.amounts import find_amounts, find_stated_prices
from shopbell.bot.validation.product_prices import list_named_products
from shopbell.models.message_details import ReplySource


def find_hits(tools: BotTools, text: str) -> list[KnowledgeHit]:
    """Search without adding a tool call or a source to the reply's trace."""
    return BotTools(tools.context, tools.indexes).search_knowledge(text)


def rank_sources(text: str, data: BusinessData) -> list[ReplySource]:
    """Return the sources that resemble the reply `text`, then those that match the question."""
    evidence = data.evidence
    products = list_named_products(text, evidence.products)
    if not products and (amounts := find_amounts(text)):
        # A translated product name is recognized by its price.
        values = {value for amount in amounts for value in amount.values}
        values -= find_stated_prices(evidence.join_statements())
        products = [product for product in evidence.products if product.price in values]
    sources = [
        *(product.source for product in products),
        *(
            hit.source
            for hit in find_hits(data.tools, text)
            if hit.is_relevant and hit.source in data.shown_sources
        ),
        *data.tools.sources,
    ]
    return list({(source.type, source.id): source for source in sources}.values())
