from functools import partial
from uuid import uuid4

import pytest

from dev.sample_media import create_pdf, create_photo, create_voice_note
from shopbell.channels.outbound import MediaContent
from shopbell.core.events import VISITOR_NAMESPACE
from shopbell.models.media_file import MediaFile
from shopbell.models.message import Message
from tests.support.database import list_rows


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
