"""Stored files, served to whoever holds a signed URL."""

from os import SEEK_END
from typing import IO
from uuid import UUID

from flask import Blueprint, Response, request, send_file
from werkzeug.exceptions import RequestedRangeNotSatisfiable
from werkzeug.wsgi import FileWrapper

from shopbell.api.support.rate_limits import limiter
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import ForbiddenError, NotFoundError
from shopbell.core.media_urls import MediaVariant, compute_signature
from shopbell.core.owner_text import OwnerText
from shopbell.core.security import compare_secrets
from shopbell.integrations.container import get_integrations
from shopbell.models.media_file import MediaFile
from shopbell.models.message import MessageType
from shopbell.services.media.file_types import JPEG, M4A, build_file_name, get_message_type

CHUNK_BYTES = 256 * 1024
VARIANT_MIME_TYPES = {MediaVariant.THUMBNAIL: JPEG, MediaVariant.PLAYBACK: M4A}
RESPONSE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
    # The website bubble shows files on other origins. The signature is the only credential.
    "Access-Control-Allow-Origin": "*",
    "Cross-Origin-Resource-Policy": "cross-origin",
}

blueprint = Blueprint("media", __name__, url_prefix="/media")


@blueprint.get(f"/<uuid:file_id>/<any({','.join(MediaVariant)}):variant>/<file_name>")
@limiter.limit("6000 per minute")
def download_media(file_id: UUID, variant: MediaVariant, file_name: str) -> Response:
    remaining_seconds = verify_signature(file_id, variant)
    media_file = db.session.get(MediaFile, file_id)
    # Return the connection to the pool before the storage is read.
    db.session.commit()
    if media_file is None:
        raise NotFoundError
    try:
        file = get_integrations().media_storage.open_variant(media_file.storage_key, variant)
    except FileNotFoundError:
        raise NotFoundError from None

    mime = VARIANT_MIME_TYPES.get(variant, media_file.mime)
    response = send_file(
        file,
        mimetype=mime,
        as_attachment=get_message_type(mime) is MessageType.FILE,
        download_name=build_file_name(media_file.file_name, mime),
        etag=f"{file_id}-{variant}",
        conditional=False,
    )
    response.headers.update(RESPONSE_HEADERS)
    response.headers["Cache-Control"] = f"private, max-age={remaining_seconds}, immutable"
    apply_range(response, file)
    return response


def verify_signature(file_id: UUID, variant: MediaVariant) -> int:
    """Return the number of seconds for which the request's URL remains valid."""
    expires = request.args.get("expires", 0, type=int)
    signature = request.args.get("signature", "")
    is_authentic = compare_secrets(signature, compute_signature(file_id, variant, expires))
    remaining_seconds = expires - int(get_current_time().timestamp())
    if not is_authentic or remaining_seconds <= 0:
        raise ForbiddenError(
            "link_expired", OwnerText("This link has expired. Open the chat again.")
        )
    return remaining_seconds


def apply_range(response: Response, file: IO[bytes]) -> None:
    """send_file supports Range only for a local path, since it needs the size."""
    size_bytes = file.seek(0, SEEK_END)
    file.seek(0)
    # Unlike gunicorn's wrapper, this one seeks to the start of a range instead of reading to it.
    response.response = FileWrapper(file, CHUNK_BYTES)
    response.content_length = size_bytes
    response.accept_ranges = "bytes"
    try:
        response.make_conditional(request, accept_ranges=True, complete_length=size_bytes)
    except RequestedRangeNotSatisfiable:
        file.close()
        raise
