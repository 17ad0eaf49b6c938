import mimetypes

from werkzeug.http import parse_options_header

from shopbell.channels.errors import PermanentProviderError, TemporaryProviderError
from shopbell.channels.meta.graph import mark_repeatable
from shopbell.channels.outbound import MediaContent
from shopbell.channels.public_http import PublicHttpClient


@mark_repeatable()
def download_file(
    http_client: PublicHttpClient, url: str, max_bytes: int, access_token: str | None = None
) -> MediaContent:
    if not url.startswith(("https://", "http://")):
        raise PermanentProviderError("media url has no HTTP scheme")
    headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
    response = http_client.send_request("GET", url, max_bytes=max_bytes, headers=headers)
    description = f"media download returned status {response.status_code}"
    if response.status_code == 429 or response.status_code >= 500:
        raise TemporaryProviderError(description)
    if response.status_code != 200:
        raise PermanentProviderError(description)
    mime, _ = parse_options_header(response.headers.get("Content-Type", "application/octet-stream"))
    _, disposition = parse_options_header(response.headers.get("Content-Disposition"))
    file_name = disposition.get("filename") or f"file{mimetypes.guess_extension(mime) or ''}"
    return MediaContent(data=response.body, mime=mime, file_name=file_name)
