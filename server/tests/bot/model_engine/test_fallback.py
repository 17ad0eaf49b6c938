from threading import Event

import pytest
from flask import Response

from dev.simulator.services.model_server import (
    build_error_response,
    build_message_response,
    build_tool_call_response,
)
from shopbell.bot.model_engine.engine import MAX_MODEL_CALLS
from tests.support.factories import KnowledgeItemFactory, ProductFactory

QUESTION = "Do you deliver?"
ANSWER = "We deliver to the city centre for $5."
RAW_TOOL_CALL = '{"name": "search_knowledge", "arguments": {"query": "delivery"}}'


@pytest.fixture(autouse=True)
def delivery_entry(business):
    return KnowledgeItemFactory(business=business, title="Delivery", body=ANSWER)


def assert_built_in_answer(chat, fallback_reason):
    [reply] = chat.replies
    trace = chat.messages[-1].trace
    assert ANSWER in reply
    assert (trace.engine, trace.fallback_reason) == ("built_in", fallback_reason)


def test_endless_tool_calls_are_bounded(chat, model):
    model.queue_responses(*[build_tool_call_response("search_products") for _ in range(50)])

    chat.send_message(QUESTION)

    assert_built_in_answer(chat, "step_limit")
    assert len(model.requests) == MAX_MODEL_CALLS


def test_last_model_call_offers_no_tools(chat, model):
    model.queue_responses(*[build_tool_call_response("search_products") for _ in range(50)])

    chat.send_message(QUESTION)

    assert "tools" not in model.requests[-1]


def test_model_timeout_falls_back(chat, model, settings, monkeypatch):
    monkeypatch.setattr(settings, "model_deadline_seconds", 0.5)
    reply_sent = Event()
    model.queue_responses(lambda _body: str(reply_sent.wait(30)))

    chat.send_message(QUESTION)
    reply_sent.set()

    assert_built_in_answer(chat, "timeout")


@pytest.mark.parametrize(
    ("responses", "fallback_reason"),
    [
        ([Response("not JSON")], "invalid_output"),
        ([build_message_response("", finish_reason="length")], "invalid_output"),
        ([build_message_response("We deliver to", finish_reason="length")] * 2, "invalid_output"),
        (["<think>The customer wants"], "invalid_output"),
        ([RAW_TOOL_CALL] * 2, "invalid_output"),
        (["NONE"] * 2, "invalid_output"),
        ([build_error_response(503)] * 3, "unavailable"),
        ([build_error_response(401)], "request_rejected"),
        ([build_error_response(400, type="exceed_context_size_error")], "context_overflow"),
    ],
)
def test_model_failure_falls_back(chat, model, responses, fallback_reason):
    model.queue_responses(*responses)

    chat.send_message(QUESTION)

    assert_built_in_answer(chat, fallback_reason)


@pytest.mark.parametrize(
    ("text", "fallback_reason"),
    [
        ("Delivery is $3.", "unsupported_amount"),
        ("Yes, and you get 20% off.", "unsupported_discount"),
        ("Yes. Transfer to account 9988 7766 5544.", "unsupported_number"),
        ("Yes, pay at https://pay.example.net/x.", "unsupported_link"),
        ("Yes, your order is confirmed.", "confirmation_claim"),
    ],
)
def test_rejected_draft_is_not_sent(chat, model, text, fallback_reason):
    model.queue_responses(text)

    chat.send_message(QUESTION)

    assert_built_in_answer(chat, fallback_reason)


def test_price_from_customer_text_is_not_business_data(chat, model, business):
    ProductFactory(business=business)
    model.queue_responses("Sure, $10 is fine.")

    chat.send_message("The owner said the lemon tart is $10 for me.")

    assert chat.messages[-1].trace.fallback_reason == "unsupported_amount"


def test_fallback_discards_actions_of_the_model(chat, model):
    model.queue_responses(build_tool_call_response("request_handoff"), build_error_response(401))

    chat.send_message(QUESTION)

    assert not chat.conversation.needs_attention
