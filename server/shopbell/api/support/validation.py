"""Conversion of pydantic's errors to messages that the app shows beside a field."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from shopbell.core.errors import FieldError, InvalidInputError

REQUIRED_MESSAGE = "This is required."
MESSAGES_BY_ERROR_TYPE = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": "Use at least {min_length:,} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_long": "Add at most {max_length:,}.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than": "Enter less than {lt}.",
    "less_than_equal": "Enter {le} or less.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "decimal_parsing": "Enter an amount, like 12.50.",
    "enum": "Choose {expected}.",
    "literal_error": "Choose {expected}.",
    "value_error": "{error}",
}


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    details = [
        FieldError(field=".".join(map(str, detail["loc"])), message=describe_error(detail))
        for detail in error.errors()
    ]
    return InvalidInputError(f"Please check {details[0].field}. {details[0].message}", details)


def describe_error(detail: ErrorDetails) -> str:
    constraints = detail.get("ctx", {})
    if constraints.get("min_length") == 1:
        return REQUIRED_MESSAGE
    template = MESSAGES_BY_ERROR_TYPE.get(detail["type"], "This isn't a valid value.")
    return template.format(**constraints)
