"""An OpenAI-compatible chat server with no model behind it.

The server's settings do not point at it unless MODEL_BASE_URL is <simulator>/model/v1.
"""

import json
import re
import time
from collections import deque
from collections.abc import Callable
from typing import Any

from flask import Blueprint, Response, request

from dev.simulator.model_requests import list_images, list_rule_violations
from dev.simulator.service import SimulatedService

# A string is the assistant's text. A function receives the request body.
ScriptedResponse = str | Response | Callable[[dict[str, Any]], str | Response]

# The model "simulated-2000ms" answers after two seconds.
LATENCY_SUFFIX = re.compile(r"-(\d+)ms$")
BUSINESS_DATA = re.compile(r"<business_data>(.*?)</business_data>", re.DOTALL)
SUMMARY_LENGTH = 200


def build_message_response(
    content: str | None = None, *, finish_reason: str = "stop", **message_fields: Any
) -> Response:
    message = {"role": "assistant", "content": content, **message_fields}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    body = {"object": "chat.completion", "choices": [choice]}
    return Response(json.dumps(body), mimetype="application/json")


def build_tool_call_response(tool_name: str, /, **arguments: Any) -> Response:
    function = {"name": tool_name, "arguments": json.dumps(arguments)}
    tool_call = {"id": "call00001", "type": "function", "function": function}
    return build_message_response(finish_reason="tool_calls", tool_calls=[tool_call])


def build_error_response(
    status: int, message: str = "error", headers: dict[str, str] | None = None, **error_fields: Any
) -> Response:
    error = {"message": message, "type": "error", "param": None, "code": None} | error_fields
    return Response(json.dumps({"error": error}), status, headers, mimetype="application/json")


def build_default_answer(body: dict[str, Any]) -> str:
    """Quote the prompt: its first knowledge passage, else its first product, else its start."""
    if list_images(body):
        return "A photo. The simulated model does not look at images."
    prompt = [message for message in body["messages"] if message["role"] == "user"][-1]["content"]
    business_data_match = BUSINESS_DATA.search(prompt)
    if business_data_match is None:
        return str(prompt[:SUMMARY_LENGTH])
    business_data = json.loads(business_data_match[1])
    answers = [
        *(passage["text"] for passage in business_data["knowledge"]),
        *(f"{product['name']}: {product['price']}" for product in business_data["products"]),
        "I don't know that, so someone from our team will get back to you.",
    ]
    return str(answers[0])


class ModelServerService(SimulatedService):
    name = "model"

    def reset_state(self) -> None:
        self.queued_responses: deque[ScriptedResponse] = deque()
        self.default_response: ScriptedResponse = build_default_answer
        self.requests: deque[dict[str, Any]] = deque(maxlen=100)

    @property
    def base_url(self) -> str:
        return f"{self.address.api_url}/v1"

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.post("/v1/chat/completions")(self.create_completion)

    def queue_responses(self, *responses: ScriptedResponse) -> None:
        self.queued_responses.extend(responses)

    def create_completion(self) -> Response:
        body = request.get_json()
        self.requests.append(body)
        if violations := list_rule_violations(body):
            return build_error_response(400, "; ".join(violations), type="invalid_request_error")
        script = self.queued_responses.popleft() if self.queued_responses else self.default_response
        if latency_match := LATENCY_SUFFIX.search(body["model"]):
            time.sleep(int(latency_match[1]) / 1000)
        response = script if isinstance(script, str | Response) else script(body)
        return build_message_response(response) if isinstance(response, str) else response


SERVICE_CLASSES = [ModelServerService]
