from contextlib import suppress
from typing import IO, cast

import fsspec

from shopbell.core.media_urls import MediaVariant
from shopbell.core.settings import Settings


class MediaStorage:
    """The directory or bucket at MEDIA_STORAGE_URL. A key starts with the business's id."""

    def __init__(self, settings: Settings) -> None:
        self.filesystem, self.root_path = fsspec.url_to_fs(settings.media_storage_url)

    def write_variant(self, storage_key: str, variant: MediaVariant, data: bytes) -> None:
        directory = self.get_directory(storage_key)
        self.filesystem.makedirs(directory, exist_ok=True)
        self.filesystem.pipe_file(f"{directory}/{variant}", data)

    def open_variant(self, storage_key: str, variant: MediaVariant) -> IO[bytes]:
        """Return a seekable file, or raise FileNotFoundError."""
        path = f"{self.get_directory(storage_key)}/{variant}"
        return cast(IO[bytes], self.filesystem.open(path, "rb"))

    def delete_directory(self, storage_key: str) -> None:
        with suppress(FileNotFoundError):
            self.filesystem.rm(self.get_directory(storage_key), recursive=True)

    def get_directory(self, storage_key: str) -> str:
        return f"{self.root_path}/{storage_key}"
