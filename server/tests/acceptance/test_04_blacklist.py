import pytest

from tests.support.chats import create_chat
from tests.support.providers import DIRECT_MESSAGE_PROVIDERS


@pytest.mark.parametrize("provider", DIRECT_MESSAGE_PROVIDERS)
def test_blacklisted_contact_is_stored_without_a_reply(
    provider, business, simulator, worker, owner_client
):
    chat = create_chat(business, simulator.services[provider], worker)
    # Messenger reveals neither a phone number nor a handle.
    identifiers = {"whatsapp": chat.customer.phone, "messenger": chat.customer.id}
    identifier = identifiers.get(provider, f"@{chat.customer.handle}")
    owner_client.post(
        "/api/v1/blacklist-entries", json={"channelKind": provider, "identifier": identifier}
    )

    chat.send_message("Hello")

    assert chat.replies == []
    assert [message.text for message in chat.messages] == ["Hello"]
