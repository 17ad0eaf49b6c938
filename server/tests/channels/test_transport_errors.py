import ssl
from unittest.mock import Mock

import pytest

from shopbell.channels.errors import ProviderError, TemporaryProviderError, UnknownOutcomeError
from shopbell.channels.http import send_request


@pytest.fixture
def url(simulator):
    return f"{simulator.address.api_url}/secret-token"


@pytest.fixture
def connection_error(url, monkeypatch):
    failing_call = Mock(side_effect=ConnectionRefusedError)
    monkeypatch.setattr("urllib3.util.connection.create_connection", failing_call)
    with pytest.raises(ProviderError) as raised:
        send_request("POST", url)
    return raised.value


def test_failure_to_connect_is_temporary(connection_error):
    assert isinstance(connection_error, TemporaryProviderError)


def test_error_omits_the_url_path(connection_error):
    assert "secret-token" not in repr(connection_error)


@pytest.mark.parametrize("error", [TimeoutError, ConnectionResetError, ssl.SSLEOFError])
def test_failure_while_reading_the_response_has_an_unknown_outcome(url, monkeypatch, error):
    monkeypatch.setattr("urllib3.connection.HTTPConnection.getresponse", Mock(side_effect=error))

    with pytest.raises(UnknownOutcomeError):
        send_request("POST", url)
