from typing import Any

from pydantic import Field

from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.bot.model_engine.tool import ModelTool

MAX_PASSAGE_COUNT = 4


class SearchKnowledgeTool(ModelTool):
    description = "Search the business's notes, files and website for what `knowledge` lacks."

    query: str = Field(min_length=1, description="Keywords in the business's language.")

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        hits = data.tools.search_knowledge(self.query)[:MAX_PASSAGE_COUNT]
        return {
            "knowledge": data.present_knowledge(hits, budget),
            "products": data.present_products(data.repriced_products, budget),
        }


class SearchProductsTool(ModelTool):
    description = "Get the price and stock of products that are not in `products`."

    query: str = Field(default="", description="Words of the name. Blank lists available products.")

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        return {"products": data.present_products(data.tools.search_products(self.query), budget)}


MODEL_TOOLS = [SearchKnowledgeTool, SearchProductsTool]
