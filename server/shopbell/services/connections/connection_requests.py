"""Validation of what the owner submits to start a connection, and of the provider's answer."""

import re
import secrets
from collections.abc import Mapping

from babel import Locale

from shopbell.channels.accounts import ConnectionField, ConnectionRequest
from shopbell.channels.adapter import ChannelAdapter
from shopbell.channels.errors import (
    ChannelAccessError,
    ConnectionFieldError,
    PermanentProviderError,
    ProviderError,
)
from shopbell.core.errors import (
    ApiError,
    ConflictError,
    FieldError,
    InvalidFieldError,
    InvalidInputError,
    UnavailableError,
)
from shopbell.core.owner_text import OwnerText
from shopbell.core.settings import get_settings
from shopbell.integrations.container import get_integrations
from shopbell.models.channel import ChannelErrorReason, Provider
from shopbell.models.connection_attempt import ConnectionFailureReason

REFUSAL_MESSAGES = {
    ConnectionFailureReason.PROVIDER_REJECTED: (
        OwnerText("The platform didn't accept this account. Check your details and try again.")
    ),
    ConnectionFailureReason.PERMISSION_MISSING: (
        OwnerText("Shopbell needs every permission it asks for. Connect again and allow them all.")
    ),
    ConnectionFailureReason.ACCOUNT_RESTRICTED: (
        OwnerText("The platform has restricted this account. Check it there, then try again.")
    ),
}


def list_connectable_adapters() -> list[ChannelAdapter]:
    """Exclude the website bubble, which has no external account."""
    adapters = get_integrations().adapters.values()
    return [adapter for adapter in adapters if not adapter.capabilities.has_visitor_socket]


def get_configured_adapter(provider: Provider) -> ChannelAdapter:
    for adapter in list_connectable_adapters():
        if adapter.provider is provider and adapter.is_configured:
            return adapter
    raise ConflictError(
        "provider_not_configured", OwnerText("This channel isn't set up on this server yet.")
    )


def check_return_url(return_url: str) -> None:
    if not any(pattern.fullmatch(return_url) for pattern in get_settings().return_url_patterns):
        raise InvalidFieldError(
            "returnUrl", OwnerText("This app isn't allowed to connect accounts.")
        )


def build_connection_request(
    adapter: ChannelAdapter, values: Mapping[str, str], locale: Locale
) -> ConnectionRequest:
    fields = {field.name: values.get(field.name, "") for field in adapter.connection_fields}
    errors = [
        FieldError(f"fields.{field.name}", message)
        for field in adapter.connection_fields
        if (message := get_field_error(field, fields[field.name]))
    ]
    if errors:
        raise InvalidInputError(OwnerText("Check the highlighted fields."), errors)
    return generate_connection_request(adapter.provider, fields, locale)


def generate_connection_request(
    provider_name: str, fields: dict[str, str], locale: Locale
) -> ConnectionRequest:
    return ConnectionRequest(
        state=secrets.token_urlsafe(32),
        redirect_uri=f"{get_settings().public_url}/connections/{provider_name}/callback/",
        code_verifier=secrets.token_urlsafe(48),
        fields=fields,
        language=locale.language,
    )


def get_field_error(field: ConnectionField, value: str) -> OwnerText | None:
    if field.options:
        return None if value in field.options else OwnerText("Choose one of the options.")
    if re.fullmatch(field.pattern, value):
        return None
    if not value:
        return OwnerText("Fill this in.")
    return OwnerText("This doesn't look right. Check it and try again.")


def get_failure_reason(error: ProviderError) -> ConnectionFailureReason:
    match error:
        case ChannelAccessError(reason=ChannelErrorReason.PERMISSION_MISSING):
            return ConnectionFailureReason.PERMISSION_MISSING
        case ChannelAccessError(reason=ChannelErrorReason.ACCESS_REVOKED):
            return ConnectionFailureReason.PROVIDER_REJECTED
        case ChannelAccessError():
            return ConnectionFailureReason.ACCOUNT_RESTRICTED
        case PermanentProviderError():
            return ConnectionFailureReason.PROVIDER_REJECTED
        case _:
            return ConnectionFailureReason.PROVIDER_UNAVAILABLE


def convert_provider_error(error: ProviderError) -> ApiError:
    if isinstance(error, ConnectionFieldError):
        return InvalidFieldError(f"fields.{error.field_name}", error.message)
    reason = get_failure_reason(error)
    if reason is ConnectionFailureReason.PROVIDER_UNAVAILABLE:
        return UnavailableError(
            reason, OwnerText("The platform isn't responding. Try again in a minute.")
        )
    return ConflictError(reason, REFUSAL_MESSAGES[reason])
