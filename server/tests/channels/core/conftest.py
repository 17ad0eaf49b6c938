from dataclasses import replace

import pytest

from dev.simulator.services.meta.message_templates import add_server_templates
from tests.support.api_client import create_owner_client
from tests.support.connections import ConnectionFlow
from tests.support.factories import BusinessFactory


@pytest.fixture
def provider():
    return "messenger"


@pytest.fixture
def flow(provider, owner_client, simulator, worker):
    service = simulator.services[provider]
    account = service.create_account("Lemon Tree")
    if "templates" in account.details:
        # Saves 24 requests for each connection. meta/test_connection.py covers their creation.
        add_server_templates(account)
    return ConnectionFlow(owner_client, service, account, worker)


@pytest.fixture
def other_flow(flow):
    return replace(flow, owner_client=create_owner_client(BusinessFactory()))
