import pytest

from dev.simulator.services.meta.message_templates import add_server_templates
from tests.support.chats import create_chat
from tests.support.connections import ConnectionFlow


@pytest.fixture
def provider():
    """Parametrize this name to run a test on other providers."""
    return "messenger"


@pytest.fixture
def chat(provider, business, simulator, worker):
    return create_chat(business, simulator.services[provider], worker)


@pytest.fixture
def flow(provider, owner_client, simulator, worker):
    service = simulator.services[provider]
    account = service.create_account("Lemon Tree")
    if "templates" in account.details:
        # Saves 24 requests for each connection. meta/test_connection.py covers their creation.
        add_server_templates(account)
    return ConnectionFlow(owner_client, service, account, worker)
