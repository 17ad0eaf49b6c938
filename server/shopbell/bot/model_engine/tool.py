from abc import abstractmethod
from functools import cache
from typing import Any, ClassVar

from pydantic.alias_generators import to_snake

from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.bot.tools import BotTools
from shopbell.core.schema import Schema


class ModelTool(Schema):
    """A function that the model can call. The class names it, and the fields are its arguments."""

    description: ClassVar[str]

    @classmethod
    def is_available(cls, tools: BotTools) -> bool:
        return True

    @abstractmethod
    def execute_call(self, data: BusinessData, budget: TokenBudget) -> dict[str, Any]:
        """Return the result, or raise ToolError. Amounts in it also go to `data.evidence`."""

    @classmethod
    def get_name(cls) -> str:
        return to_snake(cls.__name__.removesuffix("Tool"))

    @classmethod
    @cache
    def build_definition(cls) -> dict[str, Any]:
        schema = cls.model_json_schema()
        definitions = schema.pop("$defs", {})
        parameters = flatten_schema(schema, definitions)
        return {
            "type": "function",
            "function": {
                "name": cls.get_name(),
                "description": cls.description,
                "parameters": parameters,
            },
        }


def flatten_schema(node: Any, definitions: dict[str, Any]) -> Any:
    """Replace each $ref by its definition, because not every server resolves references."""
    if isinstance(node, list):
        return [flatten_schema(item, definitions) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        node = definitions[node["$ref"].rpartition("/")[2]] | node
    return {key: flatten_schema(value, definitions) for key, value in node.items() if key != "$ref"}
