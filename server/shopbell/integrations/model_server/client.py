import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import requests

from shopbell.channels.http import provider_session
from shopbell.core.settings import Settings
from shopbell.integrations.model_server.completions import parse_completion
from shopbell.integrations.model_server.deadline import Deadline
from shopbell.integrations.model_server.error_responses import (
    classify_error_response,
    get_retry_after_seconds,
    list_refused_parameters,
)
from shopbell.integrations.model_server.errors import ModelError, ModelFailure
from shopbell.integrations.model_server.messages import ChatMessage, Completion

RETRY_DELAYS_SECONDS = (0.1, 0.3)


class TemporaryModelError(ModelError):
    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(ModelFailure.UNAVAILABLE, message)
        self.retry_after_seconds = retry_after_seconds


class ModelClient:
    """Calls a server that implements the OpenAI-compatible chat protocol."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        # Optional parameters that the server refused, cached for the process's lifetime.
        self.refused_parameters: set[str] = set()

    @property
    def is_configured(self) -> bool:
        return self.settings.model_base_url is not None

    def create_completion(
        self,
        messages: Sequence[ChatMessage],
        deadline: Deadline,
        tools: Sequence[dict[str, Any]] = (),
    ) -> Completion:
        """Return the model's next message by `deadline`, or raise ModelError."""
        for delay_seconds in RETRY_DELAYS_SECONDS:
            try:
                return self.request_completion(messages, deadline, tools)
            except TemporaryModelError as error:
                wait_seconds = max(delay_seconds, error.retry_after_seconds)
                if wait_seconds >= deadline.get_remaining_seconds():
                    raise
                time.sleep(wait_seconds)
        return self.request_completion(messages, deadline, tools)

    def request_completion(
        self, messages: Sequence[ChatMessage], deadline: Deadline, tools: Sequence[dict[str, Any]]
    ) -> Completion:
        body = self.build_body(messages, tools)
        response = self.post_body(body, deadline)
        if response.ok:
            return parse_completion(response.content)
        if refused_parameters := list_refused_parameters(response) & body.keys():
            self.refused_parameters |= refused_parameters
            return self.request_completion(messages, deadline, tools)

        failure = classify_error_response(response)
        message = f"model server responded with status {response.status_code}"
        if failure is ModelFailure.UNAVAILABLE:
            raise TemporaryModelError(message, get_retry_after_seconds(response))
        raise ModelError(failure, message)

    def build_body(
        self, messages: Sequence[ChatMessage], tools: Sequence[dict[str, Any]]
    ) -> dict[str, Any]:
        body: dict[str, Any] = {
            "model": self.settings.model_name,
            "messages": list(messages),
            "max_tokens": self.settings.model_max_output_tokens,
            "temperature": self.settings.model_temperature,
            "reasoning_effort": self.settings.model_reasoning_effort,
        }
        if tools:
            body["tools"] = list(tools)
        if "max_tokens" in self.refused_parameters:
            body["max_completion_tokens"] = body["max_tokens"]
        return {name: value for name, value in body.items() if name not in self.refused_parameters}

    def post_body(self, body: dict[str, Any], deadline: Deadline) -> requests.Response:
        timeout_seconds = deadline.get_remaining_seconds()
        api_key = self.settings.model_api_key
        # The timeout of requests applies to each socket read, so a slowly sent response would
        # outlast it. Waiting on a thread bounds the whole call.
        executor = ThreadPoolExecutor(max_workers=1)
        future = executor.submit(
            provider_session.post,
            f"{str(self.settings.model_base_url).rstrip('/')}/chat/completions",
            json=body,
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            timeout=timeout_seconds,
        )
        executor.shutdown(wait=False)
        try:
            return future.result(timeout_seconds)
        except (TimeoutError, requests.Timeout):
            raise deadline.build_timeout_error() from None
        except requests.RequestException as error:
            raise TemporaryModelError(f"request failed with {type(error).__name__}") from None
