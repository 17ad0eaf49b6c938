"""A bucket on S3 or a compatible server. boto3 reads its AWS_* environment variables.

Clients that run on asyncio, such as s3fs, fail under gevent and after a fork.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO, cast
from urllib.parse import urlsplit

import boto3
import smart_open.s3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=100,
)


@contextmanager
def convert_client_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise OSError(f"S3 request failed: {error}") from error


class S3Store:
    def __init__(self, url: str) -> None:
        parts = urlsplit(url)
        self.bucket = parts.netloc
        self.prefix = f"{parts.path.rstrip('/')}/".lstrip("/")
        # It connects on first use, so a forked worker inherits no socket.
        self.client = boto3.Session().client("s3", config=CLIENT_CONFIG)

    @convert_client_errors()
    def write_file(self, path: str, data: bytes) -> None:
        self.client.put_object(Bucket=self.bucket, Key=self.prefix + path, Body=data)

    @convert_client_errors()
    def open_file(self, path: str) -> IO[bytes]:
        try:
            file = smart_open.s3.open(self.bucket, self.prefix + path, "rb", client=self.client)
        except OSError as error:
            if isinstance(getattr(error, "backend_error", None), self.client.exceptions.NoSuchKey):
                raise FileNotFoundError(path) from error
            raise
        return cast(IO[bytes], file)

    @convert_client_errors()
    def delete_directory(self, path: str) -> None:
        paginator = self.client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self.bucket, Prefix=f"{self.prefix}{path}/"):
            for item in page.get("Contents", []):
                self.client.delete_object(Bucket=self.bucket, Key=item["Key"])
