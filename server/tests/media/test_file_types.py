import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev import sample_media
from shopbell.services.media.file_types import DOCX, XLSX, build_file_name, detect_mime


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (sample_media.create_photo, "image/jpeg"),
        (lambda: sample_media.create_photo("heic", (64, 64)), "image/heic"),
        (sample_media.create_voice_note, "audio/ogg"),
        (sample_media.create_video, "video/mp4"),
        (sample_media.create_pdf, "application/pdf"),
        (sample_media.create_word_document, DOCX),
        (sample_media.create_spreadsheet, XLSX),
    ],
)
def test_type_is_detected_from_the_content(create_content, expected):
    assert detect_mime(create_content().data) == expected


@pytest.mark.parametrize(
    "data",
    [
        b"<html><script>alert(1)</script></html>",
        b'<svg xmlns="http://www.w3.org/2000/svg"/>',
        b"BMW 320i,45000",
        b"GIFT CARDS: $25",
        "Tarta de limón".encode("utf-16"),
    ],
    ids=["HTML", "SVG", "BMP signature", "GIF signature", "UTF-16"],
)
def test_all_text_is_plain_text(data):
    assert detect_mime(data) == "text/plain"


@pytest.mark.parametrize(
    ("claimed_name", "mime", "expected"),
    [
        ("Menú de día.PDF", "application/pdf", "Menú de día.PDF"),
        ("../../menu.pdf", "application/pdf", "menu.pdf"),
        ("C:\\Users\\ana\\menu.pdf", "application/pdf", "menu.pdf"),
        ("menu\r\n.pdf", "application/pdf", "menu.pdf"),
        ("photo\u202egpj.bin", "application/octet-stream", "photogpj.bin"),
        ("receipt.html", "image/png", "receipt.png"),
        ("photo.jpeg", "image/jpeg", "photo.jpeg"),
        ("Prices 01.2027", "application/pdf", "Prices 01.2027.pdf"),
        ("prices.csv", "text/plain", "prices.csv"),
        ("prices.numbers", "application/zip", "prices.numbers"),
        ("", "audio/ogg", "file.ogg"),
        ("..", "text/plain", "file.txt"),
    ],
)
def test_file_name_is_cleaned_and_matches_the_type(claimed_name, mime, expected):
    assert build_file_name(claimed_name, mime) == expected


@given(st.text(st.characters(), max_size=400))
def test_any_file_name_is_one_short_path_segment(claimed_name):
    file_name = build_file_name(claimed_name * 20, "text/plain")

    assert 0 < len(file_name.encode()) <= 255
    assert not set(file_name) & set("/\\\r\n\x00")
