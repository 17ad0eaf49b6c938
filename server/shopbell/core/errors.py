"""Errors that become an HTTP response. Their messages are shown to the user as written."""

from dataclasses import dataclass


@dataclass(frozen=True)
class FieldError:
    field: str
    message: str


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, details: list[FieldError] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or []


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str = "unauthorized", message: str = "Please sign in again.") -> None:
        super().__init__(code, message)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self) -> None:
        super().__init__("not_found", "We couldn't find that. It may have been deleted.")


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422

    def __init__(self, message: str, details: list[FieldError]) -> None:
        super().__init__("validation_error", message, details)


class InvalidFieldError(InvalidInputError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(message, [FieldError(field, message)])


class UnavailableError(ApiError):
    status_code = 503
