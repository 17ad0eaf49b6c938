from functools import partial
from uuid import uuid4

import pytest

from shopbell.core.events import VISITOR_NAMESPACE
from shopbell.models.message import Message
from tests.support.api_client import get_error_fields
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows
from tests.support.factories import KnowledgeItemFactory
from tests.support.visitors import (
    create_website_visitor,
    send_owner_reply,
)


def test_bot_answers_the_visitor(business, visitor, worker):
    KnowledgeItemFactory(business=business)

    visitor.send_text("Do you deliver to the city centre?")
    worker.run_queued_tasks()

    reply = visitor.list_messages()[0]
    assert "$5" in reply["text"]
    assert worker.get_payloads("message.new", VISITOR_NAMESPACE)[-1] == reply


def test_typing_state_lasts_until_the_reply(visitor, worker):
    visitor.send_text()
    worker.run_queued_tasks()

    states = worker.get_payloads("typing", VISITOR_NAMESPACE)
    assert states == [{"isTyping": True}, {"isTyping": False}]


def test_first_message_arrives_unread_in_the_inbox(visitor, owner_client):
    visitor.send_text()

    [conversation] = owner_client.get("/api/v1/conversations").json["items"]
    assert conversation["unread"] is True


def test_concurrent_repeats_store_one_message(visitor):
    responses = run_concurrently([partial(visitor.send_text, client_id=uuid4())] * 4)

    assert {response.json["id"] for response in responses} == {str(list_rows(Message)[0].id)}


def test_visitors_with_the_same_client_id_see_only_their_own_chat(channel, visitor):
    other_visitor = create_website_visitor(channel)
    client_id = uuid4()
    visitor.send_text("My address is 3 Elm Road", client_id)

    response = other_visitor.send_text("Hello", client_id)

    assert response.json["text"] == "Hello"
    assert other_visitor.list_texts() == ["Hello"]


def test_history_is_paged_newest_first(visitor):
    for text in ("one", "two", "three"):
        visitor.send_text(text)

    first_page = visitor.client.get("/widget/messages?limit=2").json
    last_page = visitor.client.get(f"/widget/messages?cursor={first_page['nextCursor']}").json

    assert [item["text"] for item in first_page["items"]] == ["three", "two"]
    assert [item["text"] for item in last_page["items"]] == ["one"]
    assert last_page["nextCursor"] is None


def test_pending_reply_is_hidden(visitor, owner_client):
    visitor.send_text("Hello")

    send_owner_reply(owner_client, "Hi!")

    assert visitor.list_texts() == ["Hello"]


def test_owner_reply_arrives_without_its_client_id(visitor, owner_client, worker):
    visitor.send_text()
    send_owner_reply(owner_client, "Hi!")

    worker.run_queued_tasks()

    reply = visitor.list_messages()[0]
    assert (reply["text"], reply["clientId"]) == ("Hi!", None)


def test_owner_sees_which_replies_were_read(visitor, owner_client, worker):
    visitor.send_text()
    seen_reply = send_owner_reply(owner_client, "Yes")
    send_owner_reply(owner_client, "Until six")
    worker.run_queued_tasks()

    visitor.client.post("/widget/messages/read", json={"sequence": seen_reply["sequence"]})

    changes = worker.get_payloads("message.status")
    assert [change["text"] for change in changes if change["readAt"]] == ["Yes"]


@pytest.mark.parametrize("text", ["", " \x00\n", "a" * 50_000, None], ids=range(4))
def test_invalid_text_is_refused(visitor, text):
    assert get_error_fields(visitor.send_text(text)) == ["text"]


def test_unstorable_characters_are_removed(visitor):
    assert visitor.send_text("a\x00b\ud800c").json["text"] == "abc"
