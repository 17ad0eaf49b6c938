import pytest

from shopbell.channels.errors import (
    ChannelAccessError,
    PermanentProviderError,
    TemporaryProviderError,
    UnknownOutcomeError,
)
from shopbell.channels.meta.errors import convert_graph_error
from shopbell.integrations.container import get_adapter


def convert_error(provider, status_code=400, **error):
    return convert_graph_error(status_code, error, get_adapter(provider).error_rules)


@pytest.mark.parametrize(
    ("provider", "code", "subcode", "expected_class", "expected_reason"),
    [
        ("whatsapp", 190, 463, ChannelAccessError, "access_revoked"),
        ("whatsapp", 10, 0, ChannelAccessError, "permission_missing"),
        ("whatsapp", 131031, 0, ChannelAccessError, "account_restricted"),
        ("whatsapp", 131053, 0, PermanentProviderError, "media_rejected"),
        ("messenger", 10, 2018278, PermanentProviderError, "window_closed"),
        ("messenger", 10, 2018300, PermanentProviderError, "provider_rejected"),
        ("messenger", 200, 1545041, PermanentProviderError, "recipient_unavailable"),
        ("instagram", 200, 2534041, ChannelAccessError, "permission_missing"),
    ],
)
def test_code_and_subcode_select_the_reason(
    provider, code, subcode, expected_class, expected_reason
):
    error = convert_error(provider, code=code, error_subcode=subcode)

    assert (type(error), error.reason) == (expected_class, expected_reason)


@pytest.mark.parametrize(("code", "expected_seconds"), [(131056, 6), (80007, 60)])
def test_rate_limit_sets_the_retry_delay(code, expected_seconds):
    error = convert_error("whatsapp", code=code)

    assert (type(error), error.retry_after_seconds) == (TemporaryProviderError, expected_seconds)


def test_error_that_can_follow_a_successful_send_is_not_retried():
    error = convert_error("messenger", code=1, error_subcode=1357046)

    assert isinstance(error, UnknownOutcomeError)


def test_error_omits_the_providers_message():
    error = convert_error("whatsapp", code=190, message="Malformed access token EAAsecret")

    assert "EAAsecret" not in repr(error)
