import subprocess
import sys
from io import SEEK_END
from uuid import uuid4

import pytest
from pydantic import ValidationError

from dev.ports import find_free_port
from dev.s3_server import serve_bucket
from shopbell.core.settings.media import MediaSettings
from shopbell.integrations.media_storage import create_file_store

GEVENT_FORK_SCRIPT = """
from gevent import monkey
monkey.patch_all()
import os, sys
from shopbell.integrations.s3_store import S3Store
store = S3Store(sys.argv[1])
if child_id := os.fork():
    os.waitpid(child_id, 0)
else:
    store.write_file("business/file", b"content")
"""


@pytest.fixture(scope="module")
def s3_variables():
    with serve_bucket("media") as variables:
        yield variables


@pytest.fixture
def bucket_url(s3_variables, monkeypatch):
    for name, value in s3_variables.items():
        monkeypatch.setenv(name, value)
    return f"s3://media/{uuid4()}"


@pytest.fixture(params=["tmp_path", "bucket_url"])
def store(request):
    return create_file_store(str(request.getfixturevalue(request.param)))


def test_stored_file_is_seekable(store):
    store.write_file("business/file", b"0123456789")

    with store.open_file("business/file") as file:
        assert file.seek(0, SEEK_END) == 10
        file.seek(4)
        assert file.read(3) == b"456"


def test_deletion_keeps_a_directory_with_a_longer_name(store):
    store.write_file("business/1/original", b"deleted")
    store.write_file("business/12/original", b"kept")

    store.delete_directory("business/1")
    store.delete_directory("business/1")

    with store.open_file("business/12/original") as file:
        assert file.read() == b"kept"
    with pytest.raises(FileNotFoundError):
        store.open_file("business/1/original")


def test_unreachable_bucket_is_not_reported_as_a_missing_file(bucket_url, monkeypatch):
    monkeypatch.setenv("AWS_ENDPOINT_URL_S3", f"http://127.0.0.1:{find_free_port()}")

    with pytest.raises(OSError, match="S3 request failed"):
        create_file_store(bucket_url).open_file("business/file")


def test_bucket_works_under_gevent_and_after_a_fork(bucket_url):
    command = [sys.executable, "-c", GEVENT_FORK_SCRIPT, bucket_url]
    subprocess.run(command, check=True)

    assert create_file_store(bucket_url).open_file("business/file").read() == b"content"


@pytest.mark.parametrize("url", ["gs://bucket/media", "s3://", ""])
def test_unsupported_storage_url_is_refused(url):
    with pytest.raises(ValidationError, match="directory path or s3://"):
        MediaSettings(media_storage_url=url)
