import gzip
from hashlib import sha256

import pytest

from shopbell.api import widget_scripts

SCRIPT = b"console.log('bubble')"


@pytest.fixture(autouse=True)
def script_directory(tmp_path, monkeypatch):
    for file_name in ("loader.js", "panel.js"):
        (tmp_path / file_name).write_bytes(SCRIPT)
        (tmp_path / f"{file_name}.gz").write_bytes(gzip.compress(SCRIPT))
    monkeypatch.setattr(widget_scripts, "SCRIPT_DIRECTORY", tmp_path)


def test_script_is_compressed_when_accepted(client):
    response = client.get("/widget/loader.js", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert "Accept-Encoding" in response.vary
    assert gzip.decompress(response.data) == SCRIPT


def test_script_is_plain_utf8_by_default(client):
    response = client.get("/widget/loader.js")

    assert response.content_type == "text/javascript; charset=utf-8"
    assert response.data == SCRIPT


def test_unchanged_loader_is_not_sent_again(client):
    etag = client.get("/widget/loader.js").headers["ETag"]

    assert client.get("/widget/loader.js", headers={"If-None-Match": etag}).status_code == 304


def test_panel_is_immutable_only_under_its_own_hash(client):
    assert client.get(f"/widget/panel.js?v={sha256(SCRIPT).hexdigest()}").cache_control.immutable
    assert not client.get("/widget/panel.js?v=other").cache_control.immutable


def test_any_page_may_import_the_panel(client):
    response = client.get("/widget/panel.js", headers={"Origin": "https://example.org"})

    assert response.access_control_allow_origin == "*"
