from functools import partial
from uuid import uuid4

import pytest

from dev.sample_media import create_pdf, create_photo, create_voice_note
from shopbell.channels.outbound import MediaContent
from shopbell.core.events import VISITOR_NAMESPACE
from shopbell.models.media_file import MediaFile
from shopbell.models.message import Message
from tests.support.api_client import get_error_fields
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows
from tests.support.factories import KnowledgeItemFactory
from tests.support.visitors import (
    ALLOWED_ORIGIN,
    create_website_visitor,
    request_session,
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


@pytest.mark.parametrize(
    ("create_content", "expected_type"),
    [
        (create_photo, "image"),
        (partial(create_voice_note, "Hello"), "audio"),
        (partial(create_pdf, "Receipt"), "file"),
    ],
)
def test_uploaded_file_can_be_downloaded(client, visitor, create_content, expected_type):
    content = create_content()

    message = visitor.send_file(content).json

    assert message["type"] == expected_type
    assert client.get(message["mediaFile"]["url"]).data == content.data


def test_repeated_upload_stores_one_file(visitor):
    client_id = uuid4()

    responses = [visitor.send_file(create_photo(), client_id) for _ in range(2)]

    assert responses[0].json["id"] == responses[1].json["id"]
    assert len(list_rows(MediaFile)) == 1


def test_oversized_file_is_refused(visitor):
    content = MediaContent(data=bytes(26 * 1024 * 1024), mime="video/mp4", file_name="tour.mp4")

    response = visitor.send_file(content)

    assert response.status_code == 413
    assert list_rows(Message) == []


def test_transcript_and_trace_are_hidden(visitor, worker):
    visitor.send_file(create_voice_note("Hello there"))
    worker.run_queued_tasks()

    voice_note, reply = list_rows(Message)
    payloads = visitor.list_messages() + worker.get_payloads("message.new", VISITOR_NAMESPACE)
    assert voice_note.transcript
    assert reply.trace
    assert {key for payload in payloads for key in payload}.isdisjoint({"transcript", "trace"})


def test_rate_limit_applies_per_visitor(channel, visitor):
    responses = [visitor.send_text() for _ in range(21)]

    assert [response.status_code for response in responses] == [201] * 20 + [429]
    assert responses[-1].access_control_allow_origin == ALLOWED_ORIGIN
    assert create_website_visitor(channel).send_text().status_code == 201


def test_rate_limit_applies_per_address(channel, visitor):
    other_visitors = [create_website_visitor(channel) for _ in range(4)]
    responses = [other_visitor.send_text() for other_visitor in other_visitors * 15]

    assert {response.status_code for response in responses} == {201}
    assert visitor.send_text().status_code == 429
    assert visitor.send_text(environ_overrides={"REMOTE_ADDR": "192.0.2.7"}).status_code == 201


def test_uploads_are_rate_limited(visitor):
    content = create_pdf("Receipt")

    status_codes = [visitor.send_file(content).status_code for _ in range(11)]

    assert status_codes == [201] * 10 + [429]


def test_sessions_are_limited_per_address(channel):
    status_codes = [request_session(channel).status_code for _ in range(21)]

    assert status_codes == [201] * 20 + [429]
