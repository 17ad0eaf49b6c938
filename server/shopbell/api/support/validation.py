"""Conversion of pydantic's errors to messages that the app shows beside a field."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from shopbell.core.errors import FieldError, InvalidInputError
from shopbell.core.owner_text import OwnerText

REQUIRED_MESSAGE = OwnerText("This is required.")
INVALID_MESSAGE = OwnerText("This isn't a valid value.")
MESSAGES_BY_ERROR_TYPE = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": OwnerText("Use at least {min_length} characters."),
    "string_too_long": OwnerText("Use at most {max_length} characters."),
    "too_long": OwnerText("Add at most {max_length}."),
    "greater_than": OwnerText("Enter more than {gt}."),
    "greater_than_equal": OwnerText("Enter {ge} or more."),
    "less_than": OwnerText("Enter less than {lt}."),
    "less_than_equal": OwnerText("Enter {le} or less."),
    "int_parsing": OwnerText("Enter a whole number."),
    "int_from_float": OwnerText("Enter a whole number."),
    "decimal_parsing": OwnerText("Enter an amount, like 12.50."),
    "enum": OwnerText("Choose one of the options."),
    "literal_error": OwnerText("Choose one of the options."),
}


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    details = [
        FieldError(field=".".join(map(str, detail["loc"])), message=describe_error(detail))
        for detail in error.errors()
    ]
    message = OwnerText("Check what you entered. {problem}", problem=details[0].message)
    return InvalidInputError(message, details)


def describe_error(detail: ErrorDetails) -> OwnerText:
    constraints = detail.get("ctx", {})
    if constraints.get("min_length") == 1:
        return REQUIRED_MESSAGE
    match constraints.get("error"):
        case ValueError(args=[OwnerText() as message]):
            return message
        case _:
            message = MESSAGES_BY_ERROR_TYPE.get(detail["type"], INVALID_MESSAGE)
            return message.bind_values(**constraints)
