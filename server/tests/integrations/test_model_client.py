from threading import Event

import pytest
from flask import Response, request
from pydantic import SecretStr, ValidationError

from dev.ports import find_free_port
from dev.simulator.services.model_server import build_error_response, build_message_response
from shopbell.core.settings.model import ModelSettings
from shopbell.integrations.container import get_integrations
from shopbell.integrations.model_server import (
    Deadline,
    ModelError,
    ModelFailure,
    build_user_message,
)
from tests.support.model_server import enable_model


@pytest.fixture
def model(simulator, monkeypatch):
    return enable_model(simulator, monkeypatch)


def create_completion(timeout_seconds=5, jpeg_images=()):
    messages = [build_user_message("Hello", jpeg_images)]
    return get_integrations().model_client.create_completion(messages, Deadline(timeout_seconds))


def get_failure(**options):
    with pytest.raises(ModelError) as error:
        create_completion(**options)
    return error.value.failure


def build_tool_response(arguments, **call_fields):
    function = {"name": "search_products", "arguments": arguments}
    return build_message_response("", tool_calls=[{"function": function, **call_fields}])


def test_client_is_not_configured_by_default():
    assert not get_integrations().model_client.is_configured


def test_base_url_requires_model_name():
    with pytest.raises(ValidationError, match="MODEL_NAME"):
        ModelSettings(model_base_url="http://127.0.0.1:11434/v1")


def test_api_key_is_sent_as_bearer_token(model, settings, monkeypatch):
    monkeypatch.setattr(settings, "model_api_key", SecretStr("key"))
    model.queue_responses(lambda _body: request.headers["Authorization"])

    assert create_completion().text == "Bearer key"


def test_image_is_sent_as_data_url(model):
    create_completion(jpeg_images=[b"abc"])

    image_part = model.requests[0]["messages"][0]["content"][0]
    assert image_part["image_url"] == {"url": "data:image/jpeg;base64,YWJj"}


@pytest.mark.parametrize(
    "message_fields",
    [
        {"content": "Hi", "reasoning": "secret"},
        {"content": "Hi", "reasoning_content": "secret"},
        {"content": "<think>secret</think>\nHi"},
        {"content": "secret</think>Hi"},
        {"content": "[THINK]secret[/THINK]Hi"},
        {"content": "<|channel>thought secret <channel|>Hi"},
        {"content": "```text\nHi\n```"},
        {"content": "H\x00i", "tool_calls": None},
    ],
)
def test_completion_holds_only_the_answer(model, message_fields):
    model.queue_responses(build_message_response(**message_fields))

    assert create_completion().text == "Hi"


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        ('{"query": "tart"}', {"query": "tart"}),
        ({"query": "tart"}, {"query": "tart"}),
        ('```json\n{"query": "tart"}\n```', {"query": "tart"}),
        ('{"query": "ta\\u0000rt"}', {"query": "tart"}),
        ("", {}),
        (None, {}),
        ('{"query": ', None),
        ("[1]", None),
    ],
)
def test_tool_arguments_are_normalized(model, arguments, expected):
    model.queue_responses(build_tool_response(arguments, id="call00001"))

    assert create_completion().tool_calls[0].arguments == expected


@pytest.mark.parametrize("call_fields", [{}, {"id": ""}, {"id": None}])
def test_missing_tool_call_id_is_generated(model, call_fields):
    model.queue_responses(build_tool_response("{}", **call_fields))

    assert len(create_completion().tool_calls[0].id) == 9


@pytest.mark.parametrize(
    "response",
    [
        Response("<html>Welcome to nginx</html>"),
        Response('{"choices": []}'),
        Response('{"error": "no model"}'),
        build_message_response(None),
        build_message_response("", finish_reason="length", reasoning="secret"),
        build_message_response("<think>secret"),
    ],
)
def test_unusable_success_response_is_invalid_output(model, response):
    model.queue_responses(response)

    assert get_failure() is ModelFailure.INVALID_OUTPUT


@pytest.mark.parametrize("status", [408, 409, 429, 500, 503])
def test_temporary_error_is_retried(model, status):
    model.queue_responses(build_error_response(status), "Hi")

    assert create_completion().text == "Hi"


def test_retries_are_bounded(model):
    model.queue_responses(*[build_error_response(503) for _ in range(10)])

    assert (get_failure(), len(model.requests)) == (ModelFailure.UNAVAILABLE, 3)


@pytest.mark.parametrize(
    "headers",
    [
        {"Retry-After": "60"},
        {"retry-after-ms": "60000"},
        {"Retry-After": "Fri, 01 Jan 2100 00:00:00 GMT"},
    ],
)
def test_retry_delay_beyond_deadline_fails_without_retry(model, headers):
    model.queue_responses(build_error_response(503, headers=headers))

    assert get_failure() is ModelFailure.UNAVAILABLE


@pytest.mark.parametrize(
    "response",
    [
        build_error_response(401, code=401),
        build_error_response(429, code="insufficient_quota"),
        Response('{"error": "model not found"}', 404),
    ],
)
def test_permanent_error_is_not_retried(model, response):
    model.queue_responses(response)

    assert get_failure() is ModelFailure.REQUEST_REJECTED


@pytest.mark.parametrize(
    "response",
    [
        build_error_response(400, "the prompt is longer than the context length"),
        build_error_response(400, type="exceed_context_size_error"),
        build_error_response(400, "max_tokens is too large: the maximum context length is 4096"),
        build_error_response(400, code="context_length_exceeded"),
    ],
)
def test_context_overflow_is_recognized(model, response):
    model.queue_responses(response)

    assert get_failure() is ModelFailure.CONTEXT_OVERFLOW


@pytest.mark.parametrize("parameter", ["max_tokens", "temperature", "reasoning_effort"])
def test_refused_parameter_is_omitted_from_later_requests(model, parameter):
    model.queue_responses(build_error_response(400, code="unsupported_parameter", param=parameter))

    create_completion()
    create_completion()

    assert [parameter in body for body in model.requests] == [True, False, False]


def test_refused_max_tokens_is_replaced_by_max_completion_tokens(model):
    model.queue_responses(build_error_response(400, param="max_tokens"))

    create_completion()

    assert model.requests[1]["max_completion_tokens"] == model.requests[0]["max_tokens"]


def test_unreachable_server_is_unavailable(model, settings, monkeypatch):
    monkeypatch.setattr(settings, "model_base_url", f"http://127.0.0.1:{find_free_port()}/v1")

    assert get_failure() is ModelFailure.UNAVAILABLE


def test_deadline_applies_to_a_body_that_keeps_arriving(model):
    test_finished = Event()

    def generate_whitespace():
        while not test_finished.wait(0.02):
            yield " "

    model.queue_responses(Response(generate_whitespace()))

    failure = get_failure(timeout_seconds=0.5)
    test_finished.set()

    assert failure is ModelFailure.TIMEOUT
