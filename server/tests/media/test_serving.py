from datetime import UTC, datetime, timedelta

import pytest

from dev.sample_media import create_pdf
from shopbell.core.database import db
from shopbell.services.media.file_types import identify_content
from shopbell.services.media.files import store_media

PDF = create_pdf()


def store_file(business, content):
    media_file = store_media(business.id, content)
    db.session.commit()
    return media_file


@pytest.fixture
def media_file(business):
    return store_file(business, PDF)


def test_signed_url_serves_the_file_without_a_token(client, media_file):
    response = client.get(media_file.url)

    assert (response.mimetype, response.data) == ("application/pdf", PDF.data)
    assert response.content_length == len(PDF.data)


def test_range_request_returns_that_part(client, media_file):
    response = client.get(media_file.url, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.data) == (206, PDF.data[10:20])
    assert response.headers["Content-Range"] == f"bytes 10-19/{len(PDF.data)}"


def test_range_past_the_end_is_refused(client, media_file):
    assert client.get(media_file.url, headers={"Range": "bytes=9999999-"}).status_code == 416


def test_cached_copy_is_revalidated(client, media_file):
    etag = client.get(media_file.url).headers["ETag"]

    assert client.get(media_file.url, headers={"If-None-Match": etag}).status_code == 304


def test_url_is_identical_throughout_a_day(media_file, clock):
    clock.move_to(datetime(2030, 5, 1, 1, tzinfo=UTC))
    morning_url = media_file.url
    clock.shift(timedelta(hours=22))

    assert media_file.url == morning_url


@pytest.mark.parametrize(("hours", "expected_status"), [(23.9, 200), (48, 403)])
def test_url_expires_after_one_to_two_days(client, media_file, clock, hours, expected_status):
    url = media_file.url
    clock.shift(timedelta(hours=hours))

    assert client.get(url).status_code == expected_status


@pytest.mark.parametrize(
    ("original", "replacement"),
    [
        ("expires=", "expires=9"),
        ("expires=", "expires=x"),
        ("signature=", "signature=é"),
        ("signature=", "other="),
        ("/original/", "/thumbnail/"),
    ],
)
def test_altered_url_is_refused(client, media_file, original, replacement):
    assert client.get(media_file.url.replace(original, replacement)).status_code == 403


def test_signature_of_one_file_does_not_open_another(client, business, media_file):
    other_file = store_file(business, PDF)

    url = media_file.url.replace(str(media_file.id), str(other_file.id))

    assert client.get(url).status_code == 403


@pytest.mark.parametrize(
    ("data", "file_name"),
    [(b"<html><script>alert(1)</script>", "page.html"), (b"<svg onload='alert(1)'/>", "logo.svg")],
)
def test_markup_is_served_as_an_inert_download(client, business, data, file_name):
    response = client.get(store_file(business, identify_content(data, file_name)).url)

    assert response.mimetype == "text/plain"
    assert response.headers["Content-Disposition"].startswith("attachment")
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in response.headers["Content-Security-Policy"]


def test_file_name_in_any_script_is_kept(client, business):
    response = client.get(store_file(business, identify_content(PDF.data, "菜单 #1 50%.pdf")).url)

    assert "%E8%8F%9C%E5%8D%95" in response.headers["Content-Disposition"]
