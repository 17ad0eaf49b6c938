import pytest

from tests.support.chats import create_chat
from tests.support.owner_actions import send_owner_message
from tests.support.providers import DIRECT_MESSAGE_PROVIDERS


@pytest.mark.parametrize("provider", DIRECT_MESSAGE_PROVIDERS)
def test_bot_does_not_reply_after_the_owner_writes(
    provider, business, simulator, worker, owner_client
):
    chat = create_chat(business, simulator.services[provider], worker)
    chat.send_message("Hello")
    send_owner_message(owner_client, chat.conversation, "Hi, this is Anna")
    worker.run_queued_tasks()

    chat.send_message("Do you deliver?")

    assert chat.replies[1:] == ["Hi, this is Anna"]
    [conversation] = owner_client.get("/api/v1/conversations").json["items"]
    assert conversation["lastMessage"]["text"] == "Do you deliver?"
    assert conversation["mode"] == "human"
