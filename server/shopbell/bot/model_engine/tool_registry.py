"""The model's tools. Each module in tools/ lists its classes in MODEL_TOOLS."""

from functools import cache
from typing import Any

from pydantic import ValidationError

from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.bot.model_engine.tool import ModelTool
from shopbell.bot.tools import BotTools, ToolError
from shopbell.core.modules import import_submodules
from shopbell.integrations.model_server import ModelToolCall


@cache
def list_tool_classes() -> list[type[ModelTool]]:
    """Sorted, because the definitions are part of the prompt prefix that a server caches."""
    modules = import_submodules("shopbell.bot.model_engine.tools")
    tool_classes = [tool_class for module in modules for tool_class in module.MODEL_TOOLS]
    return sorted(tool_classes, key=lambda tool_class: tool_class.get_name())


def get_available_tools(tools: BotTools) -> dict[str, type[ModelTool]]:
    return {
        tool_class.get_name(): tool_class
        for tool_class in list_tool_classes()
        if tool_class.is_available(tools)
    }


def execute_tool_call(
    call: ModelToolCall, data: BusinessData, budget: TokenBudget
) -> dict[str, Any]:
    """Return the result. An error is a result too, so that the model can correct its call."""
    tool_classes = get_available_tools(data.tools)
    if call.name not in tool_classes:
        return {"error": f"name must be one of {', '.join(tool_classes)}"}
    if call.arguments is None:
        return {"error": "arguments must be a JSON object"}
    try:
        return tool_classes[call.name].model_validate(call.arguments).execute_call(data, budget)
    except ValidationError as error:
        first_error = error.errors()[0]
        return {"error": f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"}
    except ToolError as error:
        return {"error": str(error)}
