from functools import partial
from io import BytesIO
from types import SimpleNamespace
from uuid import uuid4

import av
import pytest
from PIL import Image

from dev import sample_media
from dev.sample_media import create_pdf, create_photo, create_video, create_voice_note
from shopbell.models.channel import ChannelKind, Provider
from shopbell.models.conversation import ConversationMode
from shopbell.models.media_file import MediaFile
from shopbell.models.message import FailureReason
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows
from tests.support.factories import ConversationFactory
from tests.support.media import (
    build_camera_exif,
    build_content,
    list_stored_paths,
    open_image,
    send_attachment,
    truncate_content,
)


@pytest.fixture
def conversation(chat):
    chat.send_message("Hello")
    return chat.conversation


@pytest.fixture
def deliver_file(chat, conversation, owner_client, worker):
    """Return a function that sends a file and returns what the customer receives."""

    def send_and_receive(content):
        assert send_attachment(owner_client, conversation, content).status_code == 201
        worker.run_queued_tasks()
        [received_file] = list_received_files(chat)
        return received_file

    return send_and_receive


def list_received_files(chat):
    return [item.media for item in chat.service.list_messages(chat.account, "api") if item.media]


def test_document_is_delivered_unchanged(deliver_file):
    pdf = create_pdf()

    assert deliver_file(pdf) == pdf


def test_attachment_takes_the_conversation_over(owner_client, conversation):
    send_attachment(owner_client, conversation, create_pdf())

    assert conversation.mode is ConversationMode.HUMAN


def test_photo_has_its_preview_in_the_response(owner_client, conversation):
    message = send_attachment(owner_client, conversation, create_photo(size=(400, 300))).json

    assert (message["type"], message["status"]) == ("image", "pending")
    assert (message["mediaFile"]["width"], message["mediaFile"]["height"]) == (400, 300)
    assert owner_client.get(message["mediaFile"]["thumbnailUrl"]).mimetype == "image/jpeg"


def test_concurrent_repeats_of_a_client_id_send_one_file(chat, business, conversation, worker):
    arguments = (SimpleNamespace(id=conversation.id), create_pdf(), uuid4())
    clients = [create_owner_client(business) for _ in range(3)]

    responses = run_concurrently([partial(send_attachment, item, *arguments) for item in clients])
    worker.run_queued_tasks()

    assert len({response.json["id"] for response in responses}) == 1
    assert len(list_received_files(chat)) == len(list_stored_paths(business.id)) == 1


@pytest.mark.parametrize("extension", ["heic", "webp", "gif"])
def test_photo_is_converted_to_a_type_that_the_channel_carries(deliver_file, extension):
    received_file = deliver_file(create_photo(extension, (160, 120)))

    assert (received_file.mime, open_image(received_file.data).format) == ("image/jpeg", "JPEG")


def test_oversized_photo_is_reduced(deliver_file):
    noise = Image.merge("RGB", [Image.effect_noise((1600, 1200), 90) for _ in range(3)])
    photo = sample_media.encode_image(noise, "noise.png", compress_level=0)
    assert len(photo.data) > 5 * 2**20

    assert len(deliver_file(photo).data) < 5_000_000


@pytest.mark.parametrize("extension", ["jpg", "png", "heic", "webp"])
def test_photo_arrives_upright_and_without_its_location(deliver_file, extension):
    photo = create_photo(extension, (160, 120), exif=build_camera_exif(orientation=6))

    received_image = open_image(deliver_file(photo).data)

    assert received_image.size == (120, 160)
    assert dict(received_image.getexif()) == {}


def test_video_arrives_without_its_location(deliver_file):
    video = create_video(speech="Hi", metadata={"location": "+40.4168-003.7038/"})
    assert "location" in av.open(BytesIO(video.data)).metadata

    container = av.open(BytesIO(deliver_file(video).data))

    assert "location" not in container.metadata
    assert [stream.codec_context.name for stream in container.streams] == ["h264", "aac"]


def test_wav_is_converted_to_aac(deliver_file):
    assert deliver_file(create_voice_note(extension="wav")).mime == "audio/mp4"


def test_owner_audio_gets_a_player_and_no_transcript(chat, deliver_file):
    deliver_file(create_voice_note())

    message = chat.messages[-1]
    assert (message.media_file.has_playback, message.transcript) == (True, None)


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (lambda: build_content(b"\x00\x01\x02", "menu.pdf", "application/pdf"), "this type"),
        (lambda: build_content(b"", "menu.pdf"), "empty"),
        (lambda: truncate_content(create_photo(), 2000), "damaged"),
        (lambda: truncate_content(create_video(), 2000), "damaged"),
    ],
    ids=["unsupported type", "empty", "corrupt photo", "corrupt video"],
)
def test_refused_file_changes_nothing(owner_client, conversation, create_content, expected):
    response = send_attachment(owner_client, conversation, create_content())

    assert (response.status_code, get_error_fields(response)) == (422, ["file"])
    assert expected in response.json["error"]["message"]
    assert conversation.mode is ConversationMode.BOT
    assert list_rows(MediaFile) == []


def test_file_over_the_channel_limit_is_refused_with_that_limit(owner_client, conversation):
    data = sample_media.create_noise(10, "mp3").data
    long_audio = build_content(data * (17 * 2**20 // len(data)), "podcast.mp3")

    response = send_attachment(owner_client, conversation, long_audio)

    assert "up to 16 MB" in response.json["error"]["message"]


@pytest.mark.parametrize("excess_bytes", [1, 2**20])
def test_file_over_25_megabytes_is_refused(owner_client, conversation, excess_bytes):
    content = build_content(bytes(25 * 2**20 + excess_bytes), "archive.bin")

    response = send_attachment(owner_client, conversation, content)

    assert response.status_code == 413
    assert "25 MB" in response.json["error"]["message"]


def test_text_only_channel_refuses_files(owner_client, business):
    conversation = ConversationFactory(
        business=business,
        contact__channel__kind=ChannelKind.MARKETPLACE,
        contact__channel__provider=Provider.TRENDYOL,
    )

    response = send_attachment(owner_client, conversation, create_pdf())

    assert "only send text" in response.json["error"]["message"]


def test_conversation_of_another_business_is_not_found(owner_client):
    assert send_attachment(owner_client, ConversationFactory(), create_pdf()).status_code == 404


def test_file_missing_from_the_storage_fails_the_message(chat, owner_client, conversation, worker):
    send_attachment(owner_client, conversation, create_pdf())
    for path in list_stored_paths(conversation.business_id):
        path.unlink()

    worker.run_queued_tasks()

    assert chat.messages[-1].failure_reason is FailureReason.MEDIA_REJECTED
