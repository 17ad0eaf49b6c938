from typing import Any, Literal

from pydantic import Field

from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.bot.model_engine.tool import ModelTool
from shopbell.models.conversation import AttentionReason


class RequestHandoffTool(ModelTool):
    description = "Ask the owner to answer this chat."

    reason: Literal["unsure", "complaint", "person_requested"] = Field(
        default="unsure", description="person_requested only if the customer asks for a person."
    )
    question: str = Field(default="", description="The open question, in the customer's words.")

    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        question = self.question or data.tools.context.customer_text
        data.tools.request_handoff(AttentionReason(self.reason), question)
        return {"result": "The owner will be notified. Tell the customer that a person will reply."}


MODEL_TOOLS = [RequestHandoffTool]
