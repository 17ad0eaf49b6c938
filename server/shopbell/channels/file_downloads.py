from shopbell.channels.errors import PermanentProviderError
from shopbell.channels.outbound import MediaContent
from shopbell.channels.public_http import PublicHttpClient
from shopbell.channels.response_checks import check_availability


def download_file(
    http_client: PublicHttpClient,
    url: str,
    *,
    file_name: str,
    max_bytes: int,
    mime: str | None = None,
    headers: dict[str, str] | None = None,
) -> MediaContent:
    """Download a message's file. `mime` defaults to the response's Content-Type."""
    response = http_client.send_request("GET", url, max_bytes=max_bytes, headers=headers)
    check_availability(response.status_code, response.headers, "file download")
    if response.status_code != 200:
        raise PermanentProviderError(f"file download failed with status {response.status_code}")
    content_type = response.headers.get("Content-Type", "application/octet-stream")
    return MediaContent(
        data=response.body, mime=mime or content_type.partition(";")[0], file_name=file_name
    )
