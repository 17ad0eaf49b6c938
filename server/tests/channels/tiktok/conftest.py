import pytest

from tests.support.chats import create_chat


@pytest.fixture
def chat(business, simulator, worker):
    return create_chat(business, simulator.services["tiktok"], worker)
