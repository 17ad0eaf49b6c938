from enum import StrEnum, auto


class ModelFailure(StrEnum):
    TIMEOUT = auto()
    # Unreachable or overloaded.
    UNAVAILABLE = auto()
    # A wrong key or model name, an exhausted quota, or input that the model does not support.
    REQUEST_REJECTED = auto()
    CONTEXT_OVERFLOW = auto()
    INVALID_OUTPUT = auto()
    STEP_LIMIT = auto()


class ModelError(Exception):
    """The model gave no usable answer. The message holds neither the prompt nor credentials."""

    def __init__(self, failure: ModelFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure
