"""What customers write, and the tool calls with which the simulated model responds."""

import json
import re
from datetime import date, timedelta
from random import Random
from typing import Any

from flask import Response

from dev.simulator.services.model_server import (
    BUSINESS_DATA,
    build_default_answer,
    build_tool_call_response,
)
from reliability.faults.shops import SLOT_HOURS
from shopbell.bot.model_engine.business_data import EMPTY_REPLY
from shopbell.core.clock import get_current_time

QUESTIONS = ("Do you deliver?", "Is there parking?", "How much is the lemon tart?")
AGREEMENT = "Yes please"
DIALOG_LENGTH = 3
BOOKING_DAY: date = get_current_time().date() + timedelta(days=3)
ORDER_REQUEST = re.compile(r"I would like (\d) lemon tarts")
BOOKING_REQUEST = re.compile(r"Book a cake tasting on \w+ \d+ at (\d+)am")


def build_dialog(random: Random) -> list[str]:
    order_request = f"I would like {random.randint(1, 3)} lemon tarts"
    day = f"{BOOKING_DAY:%B} {BOOKING_DAY.day}"
    booking_request = f"Book a cake tasting on {day} at {random.choice(SLOT_HOURS)}am"
    questions = random.sample(QUESTIONS, DIALOG_LENGTH)
    dialogs = [
        [order_request, AGREEMENT, questions[0]],
        [booking_request, AGREEMENT, questions[0]],
        questions,
    ]
    return random.choices(dialogs, weights=[2, 2, 1])[0]


def build_model_response(body: dict[str, Any]) -> str | Response:
    if body["messages"][-1]["role"] == "tool":
        return EMPTY_REPLY
    prompts = [message["content"] for message in body["messages"] if message["role"] == "user"]
    prompt, history = prompts[-1], "\n".join(prompts)
    if (business_data_match := BUSINESS_DATA.search(prompt)) is None:
        return build_default_answer(body)
    business_data = json.loads(business_data_match[1])
    if order_request := ORDER_REQUEST.search(prompt):
        product_id = business_data["products"][0]["productId"]
        items = [{"productId": product_id, "qty": int(order_request[1])}]
        return build_tool_call_response("update_draft_order", items=items)
    if AGREEMENT in prompt and ORDER_REQUEST.search(history):
        return build_tool_call_response("submit_order")
    if booking_request := BOOKING_REQUEST.search(history if AGREEMENT in prompt else prompt):
        return build_tool_call_response(
            "book_appointment",
            serviceId=business_data["services"][0]["serviceId"],
            start=f"{BOOKING_DAY}T{int(booking_request[1]):02}:00",
        )
    return build_default_answer(body)
