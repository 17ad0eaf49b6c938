import pytest

from tests.support.chats import create_chat


@pytest.fixture
def instagram_chat(business, simulator, worker):
    return create_chat(business, simulator.services["instagram"], worker)


@pytest.fixture
def messenger_chat(business, simulator, worker):
    return create_chat(business, simulator.services["messenger"], worker)


@pytest.fixture(params=["instagram", "messenger"])
def messaging_chat(request, business, simulator, worker):
    return create_chat(business, simulator.services[request.param], worker)


@pytest.fixture(params=["whatsapp", "instagram", "messenger"])
def meta_chat(request, business, simulator, worker):
    return create_chat(business, simulator.services[request.param], worker)
