from typing import Any
from uuid import UUID

from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.bot.model_engine.tool import ModelTool
from shopbell.bot.tools import BotTools


class SendAssetTool(ModelTool):
    description = "Attach one of `files`, such as a price list, when the customer asks for it."

    asset_id: UUID

    @classmethod
    def is_available(cls, tools: BotTools) -> bool:
        return bool(tools.list_assets())

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        asset = data.tools.send_asset(self.asset_id)
        data.evidence.texts.append(f"{asset.name}.")
        return {"result": f"{asset.name} will follow your reply."}


class SendCatalogTool(ModelTool):
    description = "Attach the product catalog when the customer asks to see it."

    @classmethod
    def is_available(cls, tools: BotTools) -> bool:
        return tools.can_send_catalog

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        data.tools.send_catalog()
        return {"result": "The catalog will follow your reply."}


MODEL_TOOLS = [SendAssetTool, SendCatalogTool]
