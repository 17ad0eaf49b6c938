import pytest

from dev.sample_media import MENU_TEXT, create_pdf, create_photo, create_scanned_pdf, create_video
from dev.simulator.services.model_server import build_error_response
from shopbell.models.message import MediaStatus, MessageType
from tests.support.media import build_content, open_image, receive_media


def count_images(request):
    return sum(part["type"] == "image_url" for part in request["messages"][-1]["content"])


def test_image_description_reaches_the_reply_prompt(chat, model):
    model.queue_responses("A lemon tart on a plate.")

    message = receive_media(chat, create_photo())

    assert message.transcript == "A lemon tart on a plate."
    assert count_images(model.requests[0]) == 1
    assert "A lemon tart on a plate." in model.requests[1]["messages"][-1]["content"]


def test_heic_photo_sent_as_a_document_is_shown_as_a_jpeg(chat, client):
    data = create_photo("heic", (160, 120)).data

    message = receive_media(chat, build_content(data, "IMG_0001.HEIC"))

    thumbnail = open_image(client.get(message.media_file.thumbnail_url).data)
    assert message.type is MessageType.IMAGE
    assert (thumbnail.format, thumbnail.size) == ("JPEG", (160, 120))


@pytest.mark.parametrize("create_content", [create_photo, create_video])
def test_picture_without_a_model_gets_a_request_for_text(chat, create_content):
    message = receive_media(chat, create_content())

    assert message.media_status is MediaStatus.NO_MODEL
    assert message.media_file.has_thumbnail
    assert "as text" in chat.replies[0]


def test_model_without_vision_counts_as_no_model(chat, model):
    model.queue_responses(build_error_response(400, "model does not support images"))

    assert receive_media(chat, create_photo()).media_status is MediaStatus.NO_MODEL


def test_video_is_described_from_its_frames_and_speech(chat, model):
    model.queue_responses("A tart turns on a plate.")

    message = receive_media(chat, create_video(speech="Is this one vegan?"))

    assert message.transcript == "A tart turns on a plate.\nIs this one vegan?"
    assert count_images(model.requests[0]) == 3


def test_video_has_its_size_and_duration(chat):
    media_file = receive_media(chat, create_video(size=(320, 240))).media_file

    assert (media_file.width, media_file.height, media_file.duration_seconds) == (320, 240, 2)


def test_document_is_summarised_as_user_content(chat, model):
    model.queue_responses("A catering menu.")

    message = receive_media(chat, create_pdf())

    assert message.transcript == "A catering menu."
    assert model.requests[0]["messages"][1] == {"role": "user", "content": MENU_TEXT}


def test_document_without_a_model_gets_an_excerpt_of_whole_words(chat):
    message = receive_media(chat, build_content(b"$28000 " * 500, "quote.txt"))

    assert message.transcript == ("$28000 " * 57).strip() + "…"


def test_document_gets_an_excerpt_when_the_model_fails(chat, model):
    model.queue_responses(build_error_response(401, "invalid key"))

    assert receive_media(chat, create_pdf()).transcript == MENU_TEXT


def test_scanned_pdf_is_summarised_from_its_pages(chat, model):
    model.queue_responses("A bank receipt for $56.00.")

    message = receive_media(chat, create_scanned_pdf(page_count=2))

    assert message.transcript == "A bank receipt for $56.00."
    assert count_images(model.requests[0]) == 2
