import pytest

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
    return ConnectionFlow(owner_client, service, service.create_account("Lemon Tree"), worker)
