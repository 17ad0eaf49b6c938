"""Errors that become an HTTP response. Their messages are shown in the request's locale."""

from dataclasses import dataclass

from shopbell.core.owner_text import OwnerText

SIGN_IN_MESSAGE = OwnerText("Please sign in again.")


@dataclass(frozen=True)
class FieldError:
    field: str
    message: OwnerText


class ApiError(Exception):
    status_code = 400

    def __init__(
        self, code: str, message: OwnerText, details: list[FieldError] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or []


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str = "unauthorized", message: OwnerText = SIGN_IN_MESSAGE) -> None:
        super().__init__(code, message)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self) -> None:
        super().__init__("not_found", OwnerText("We couldn't find that. It may have been deleted."))


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422

    def __init__(self, message: OwnerText, details: list[FieldError]) -> None:
        super().__init__("validation_error", message, details)


class InvalidFieldError(InvalidInputError):
    def __init__(self, field: str, message: OwnerText) -> None:
        super().__init__(message, [FieldError(field, message)])


class UnavailableError(ApiError):
    status_code = 503
