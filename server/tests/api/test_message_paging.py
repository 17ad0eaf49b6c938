import pytest

from tests.support.factories import ConversationFactory
from tests.support.stored_messages import store_message


@pytest.fixture
def messages(business):
    conversation = ConversationFactory(business=business)
    return [store_message(conversation, "Hello") for _ in range(10)]


def fetch_page_around(owner_client, message, cursor=None):
    query = {"aroundMessageId": message.id, "limit": 3, "cursor": cursor}
    path = f"/api/v1/conversations/{message.conversation_id}/messages"
    return owner_client.get(path, query_string=query).json


def list_sequences(page):
    return [message["sequence"] for message in page["items"]]


@pytest.mark.parametrize(
    ("cursor_name", "expected_pages"),
    [("nextCursor", [[6, 5, 4], [3, 2, 1]]), ("previousCursor", [[6, 5, 4], [9, 8, 7], [10]])],
)
def test_paging_from_a_message(cursor_name, expected_pages, messages, owner_client):
    pages = [fetch_page_around(owner_client, messages[4])]
    while cursor := pages[-1][cursor_name]:
        pages.append(fetch_page_around(owner_client, messages[4], cursor))

    assert [list_sequences(page) for page in pages] == expected_pages


def test_newer_page_links_back_to_older_messages(messages, owner_client):
    centred_page = fetch_page_around(owner_client, messages[4])
    newer_page = fetch_page_around(owner_client, messages[4], centred_page["previousCursor"])

    older_page = fetch_page_around(owner_client, messages[0], newer_page["nextCursor"])

    assert list_sequences(older_page) == [6, 5, 4]


def test_message_of_another_conversation_is_not_found(business, owner_client):
    conversation = ConversationFactory(business=business)
    message = store_message(ConversationFactory(), "Hello")

    path = f"/api/v1/conversations/{conversation.id}/messages?aroundMessageId={message.id}"

    assert owner_client.get(path).status_code == 404
