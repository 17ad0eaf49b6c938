from dataclasses import replace

import pytest

from dev.sample_media import (
    MENU_TEXT,
    create_pdf,
    create_photo,
    create_scanned_pdf,
    create_voice_note,
)
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.factories import BusinessFactory
from tests.support.media import (
    build_camera_exif,
    build_content,
    list_stored_paths,
    open_image,
    truncate_content,
    upload_asset,
)
from tests.support.model_server import enable_model


@pytest.fixture
def read_asset(owner_client, worker):
    """Return a function that uploads a file and returns the asset once the bot has read it."""

    def upload_and_read(content, **fields):
        asset_id = upload_asset(owner_client, content, **fields).json["id"]
        worker.run_queued_tasks()
        return owner_client.get(f"/api/v1/assets/{asset_id}").json

    return upload_and_read


def test_upload_returns_the_asset(owner_client):
    pdf = create_pdf()

    response = upload_asset(owner_client, pdf, name="Catering", tags=["menu", "events"])

    expected = {
        "name": "Catering",
        "tags": ["menu", "events"],
        "mime": "application/pdf",
        "sizeBytes": len(pdf.data),
        "readStatus": "pending",
    }
    assert response.status_code == 201
    assert {key: response.json[key] for key in expected} == expected
    assert owner_client.get(response.json["url"]).data == pdf.data


def test_name_defaults_to_the_file_name(owner_client):
    assert upload_asset(owner_client, create_pdf()).json["name"] == "menu"


def test_percent_encoded_file_name_is_decoded(owner_client):
    pdf = replace(create_pdf(), file_name="Men%C3%BA%20del%20d%C3%ADa.pdf")

    assert upload_asset(owner_client, pdf).json["name"] == "Menú del día"


@pytest.mark.parametrize(
    ("tags", "expected"), [([], []), (["menu"], ["menu"]), ([" Menu", "menu "], ["Menu"])]
)
def test_tags_are_trimmed_and_unique(owner_client, tags, expected):
    assert upload_asset(owner_client, create_pdf(), tags=tags).json["tags"] == expected


@pytest.mark.parametrize("form", [{"name": "Menu"}, {"file": "menu.pdf"}])
def test_upload_needs_a_file(owner_client, form):
    response = owner_client.post("/api/v1/assets", data=form, content_type="multipart/form-data")

    assert get_error_fields(response) == ["file"]


def test_upload_needs_a_token(client):
    assert upload_asset(client, create_pdf()).status_code == 401


def test_file_of_exactly_25_megabytes_is_accepted(owner_client):
    assert upload_asset(owner_client, build_content(bytes(25 * 2**20), "a.bin")).status_code == 201


def test_upload_past_the_count_limit_is_refused(owner_client, monkeypatch):
    monkeypatch.setattr("shopbell.services.training.assets.MAX_ASSETS", 1)
    upload_asset(owner_client, create_pdf())

    assert upload_asset(owner_client, create_pdf()).json["error"]["code"] == "limit_reached"


def test_text_in_a_legacy_code_page_is_refused_with_its_cause(owner_client):
    response = upload_asset(owner_client, build_content("Piña 2".encode("cp1252"), "prices.txt"))

    assert "Save it as UTF-8" in response.json["error"]["message"]


def test_document_is_read_in_the_background(read_asset, worker):
    asset = read_asset(create_pdf())

    assert (asset["readStatus"], asset["extractedText"]) == ("ready", MENU_TEXT)
    assert [item["readStatus"] for item in worker.get_payloads("asset.updated")] == ["ready"]


def test_bot_answers_from_an_uploaded_document(read_asset, chat):
    read_asset(create_pdf())

    chat.send_message("How many people does the breakfast box serve?")

    assert "serves ten people" in chat.replies[0]


def test_photo_is_read_by_the_model(read_asset, simulator, monkeypatch):
    enable_model(simulator, monkeypatch).queue_responses("Lemon tart $28")

    assert read_asset(create_photo())["extractedText"] == "Lemon tart $28"


def test_scanned_pdf_is_read_page_by_page(read_asset, simulator, monkeypatch):
    enable_model(simulator, monkeypatch).queue_responses("Lemon tart $28", "Coffee $3")

    asset = read_asset(create_scanned_pdf(page_count=2))

    assert asset["extractedText"] == "Lemon tart $28\nCoffee $3"


def test_reading_is_retried_after_a_model_failure(read_asset, simulator):
    simulator.services["transcription"].queued_responses.append(({"error": "timeout"}, 504))

    assert read_asset(create_voice_note("We open at nine"))["extractedText"] == "We open at nine"


def test_photo_is_stored_as_a_jpeg_without_its_location(read_asset, client):
    asset = read_asset(create_photo("heic", (160, 120), exif=build_camera_exif()))

    stored_image = open_image(client.get(asset["url"]).data)
    assert (stored_image.format, dict(stored_image.getexif())) == ("JPEG", {})


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (create_photo, "no_model"),
        (lambda: create_pdf(text=""), "unsupported"),
        (lambda: truncate_content(create_pdf(), 100), "unsupported"),
        (lambda: create_pdf(page_count=101), "too_large"),
        (lambda: build_content(b"Lemon tart\n" * 10_000, "long.txt"), "too_large"),
    ],
    ids=["photo", "no text", "corrupt", "too many pages", "too much text"],
)
def test_unread_file_is_kept_with_the_reason(read_asset, create_content, expected):
    asset = read_asset(create_content())

    assert (asset["readStatus"], asset["extractedText"]) == (expected, "")


def test_list_has_only_own_assets_newest_first(owner_client):
    upload_asset(create_owner_client(BusinessFactory()), create_pdf(), name="Foreign")
    for name in ("First", "Second"):
        upload_asset(owner_client, create_pdf(), name=name)

    items = owner_client.get("/api/v1/assets").json["items"]

    assert [item["name"] for item in items] == ["Second", "First"]


def test_update_changes_only_the_given_fields(owner_client):
    asset = upload_asset(owner_client, create_pdf(), name="Menu", tags=["menu"]).json

    owner_client.patch(f"/api/v1/assets/{asset['id']}", json={"tags": ["catering"]})

    stored_asset = owner_client.get(f"/api/v1/assets/{asset['id']}").json
    assert (stored_asset["name"], stored_asset["tags"]) == ("Menu", ["catering"])


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_asset_of_another_business_is_not_found(owner_client, method):
    asset = upload_asset(create_owner_client(BusinessFactory()), create_pdf()).json

    response = owner_client.open(f"/api/v1/assets/{asset['id']}", method=method, json={})

    assert response.status_code == 404


def test_deleting_an_asset_deletes_its_bytes(owner_client, business, worker):
    asset = upload_asset(owner_client, create_photo()).json

    owner_client.delete(f"/api/v1/assets/{asset['id']}")
    worker.run_queued_tasks()

    assert list_stored_paths(business.id) == []


def test_deleted_asset_still_opens_in_the_chat_where_it_was_sent(
    read_asset, chat, owner_client, worker
):
    asset = read_asset(create_pdf(), name="Catering brochure", tags=["brochure"])
    chat.send_message("Can you send me the catering brochure?")

    owner_client.delete(f"/api/v1/assets/{asset['id']}")
    worker.run_queued_tasks()

    [sent_file] = [message.media_file for message in chat.messages if message.media_file]
    assert owner_client.get(sent_file.url).mimetype == "application/pdf"
