import pytest

from tests.support.chats import create_chat
from tests.support.database import update_row


@pytest.fixture
def connect_marketplace(business, simulator, worker):
    """Connect a paused channel, so that only the test answers its questions."""

    def connect_marketplace(provider):
        chat = create_chat(business, simulator.services[provider], worker)
        update_row(chat.channel, paused=True, poll_due_at=chat.channel.connected_at)
        return chat

    return connect_marketplace
