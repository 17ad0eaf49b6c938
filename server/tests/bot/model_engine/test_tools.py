import json
from uuid import uuid4

import pytest

from dev.simulator.services.model_server import build_message_response, build_tool_call_response
from shopbell.bot.model_engine.tool import ModelTool
from shopbell.models.conversation import AttentionReason
from shopbell.models.message_details import CartItem
from tests.support.bot_replies import create_price_list
from tests.support.database import update_row
from tests.support.factories import KnowledgeItemFactory, ProductFactory


def list_tool_results(model):
    messages = model.requests[-1]["messages"]
    return [json.loads(message["content"]) for message in messages if message["role"] == "tool"]


def build_calls_response(*functions):
    return build_message_response(tool_calls=[{"function": function} for function in functions])


def test_price_from_tool_result_is_accepted(chat, model, business):
    ProductFactory.create_batch(25, business=business, name="Apple pie")
    ProductFactory(business=business, name="Zucchini bread", price=7)
    model.queue_responses(
        build_tool_call_response("search_products", query="zucchini"), "Cuesta $7.00."
    )

    chat.send_message("Hola, ¿cuánto cuesta el de calabacín?")

    assert chat.replies[0].startswith("Cuesta $7.00.")


def test_parallel_calls_without_ids_each_get_a_result(chat, model, business):
    KnowledgeItemFactory(business=business)
    ProductFactory(business=business)
    model.queue_responses(
        build_calls_response(
            {"name": "search_knowledge", "arguments": {"query": "delivery"}},
            {"name": "search_products", "arguments": ""},
        )
    )

    chat.send_message("Do you deliver?")

    knowledge_result, product_result = list_tool_results(model)
    assert knowledge_result["knowledge"][0]["title"] == "Delivery"
    assert product_result["products"][0]["name"] == "Lemon tart"


@pytest.mark.parametrize(
    ("name", "arguments", "expected_error"),
    [
        ("approve_payment", "{}", "name must be one of"),
        ("send_catalog", "{}", "name must be one of"),
        ("search_knowledge", '{"query": ', "arguments must be a JSON object"),
        ("search_knowledge", "{}", "query: Field required"),
        ("request_handoff", '{"reason": "send_failed"}', "reason: Input should be"),
    ],
)
def test_invalid_call_returns_error_to_model(chat, model, name, arguments, expected_error):
    model.queue_responses(build_calls_response({"name": name, "arguments": arguments}), "Hello!")

    chat.send_message("Hello")

    assert list_tool_results(model)[0]["error"].startswith(expected_error)
    assert chat.messages[-1].trace.engine == "model"


def test_handoff_call_flags_conversation(chat, model):
    model.queue_responses(build_tool_call_response("request_handoff", reason="complaint"), "Sorry!")

    chat.send_message("My cake was squashed")

    assert chat.conversation.attention_reason is AttentionReason.COMPLAINT


def test_asset_follows_text_which_has_the_trace(chat, model, owner_client):
    asset_id = create_price_list(owner_client)
    model.queue_responses(build_tool_call_response("send_asset", assetId=str(asset_id)), "Here!")

    chat.send_message("Price list, please")

    _, text_message, file_message = chat.messages
    assert (text_message.trace.engine, file_message.trace) == ("model", None)
    assert chat.service.list_messages(chat.account, "api")[1].media.file_name == "prices.txt"


def test_unknown_asset_is_not_sent(chat, model, owner_client):
    create_price_list(owner_client)
    model.queue_responses(build_tool_call_response("send_asset", assetId=str(uuid4())), "Sorry!")

    chat.send_message("Price list, please")

    assert "error" in list_tool_results(model)[0]
    assert len(chat.replies) == 1


def test_asset_deleted_during_generation_is_not_announced(chat, model, owner_client):
    asset_id = create_price_list(owner_client)

    def delete_asset(_body):
        owner_client.delete(f"/api/v1/assets/{asset_id}")
        return "Here it is!"

    model.queue_responses(
        build_tool_call_response("send_asset", assetId=str(asset_id)), delete_asset
    )

    chat.send_message("Price list, please")

    [reply] = chat.replies
    assert "Here it is!" not in reply
    assert chat.conversation.needs_attention


def test_catalog_follows_text(chat, model, business):
    update_row(business, catalog_enabled=True)
    model.queue_responses(build_tool_call_response("send_catalog"), "Here it is!")

    chat.send_message("Catalog, please")

    assert (chat.messages[-1].context.kind, chat.messages[-1].status) == ("catalog", "sent")


def test_catalog_disabled_during_generation_is_not_sent(chat, model, business, owner_client):
    update_row(business, catalog_enabled=True)

    def disable_catalog(_body):
        owner_client.patch("/api/v1/business", json={"catalogEnabled": False})
        return "Here it is!"

    model.queue_responses(build_tool_call_response("send_catalog"), disable_catalog)

    chat.send_message("Catalog, please")

    assert len(chat.replies) == 1
    assert chat.conversation.needs_attention


def test_definition_inlines_nested_schemas():
    class UpdateCartTool(ModelTool):
        description = "Replace the cart."
        items: list[CartItem]

    function = UpdateCartTool.build_definition()["function"]

    assert function["name"] == "update_cart"
    assert "productId" in function["parameters"]["properties"]["items"]["items"]["properties"]
