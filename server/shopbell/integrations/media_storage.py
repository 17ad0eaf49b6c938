import shutil
from contextlib import suppress
from pathlib import Path
from typing import IO, Protocol

from shopbell.core.media_urls import MediaVariant
from shopbell.core.settings import Settings


class FileStore(Protocol):
    """Every method raises OSError on failure."""

    def write_file(self, path: str, data: bytes) -> None: ...

    def open_file(self, path: str) -> IO[bytes]: ...

    def delete_directory(self, path: str) -> None: ...


class DirectoryStore:
    def __init__(self, root_path: str) -> None:
        self.root_directory = Path(root_path).expanduser().absolute()

    def write_file(self, path: str, data: bytes) -> None:
        file_path = self.root_directory / path
        file_path.parent.mkdir(parents=True, exist_ok=True)
        file_path.write_bytes(data)

    def open_file(self, path: str) -> IO[bytes]:
        return (self.root_directory / path).open("rb")

    def delete_directory(self, path: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.root_directory / path)


def create_file_store(url: str) -> FileStore:
    if not url.startswith("s3://"):
        return DirectoryStore(url)
    # Imported here, so that only a deployment with a bucket spends memory on boto3.
    from shopbell.integrations.s3_store import S3Store

    return S3Store(url)


class MediaStorage:
    """The directory or bucket at MEDIA_STORAGE_URL. A key starts with the business's id."""

    def __init__(self, settings: Settings) -> None:
        self.file_store = create_file_store(settings.media_storage_url)

    def write_variant(self, storage_key: str, variant: MediaVariant, data: bytes) -> None:
        self.file_store.write_file(f"{storage_key}/{variant}", data)

    def open_variant(self, storage_key: str, variant: MediaVariant) -> IO[bytes]:
        """Return a seekable file, or raise FileNotFoundError."""
        return self.file_store.open_file(f"{storage_key}/{variant}")

    def delete_directory(self, storage_key: str) -> None:
        self.file_store.delete_directory(storage_key)
