"""Bot API errors, and the validation of a send's text or file."""

from io import BytesIO
from typing import Any, NoReturn

from flask import abort, make_response, request
from PIL import Image, UnidentifiedImageError

from shopbell.channels.outbound import MediaContent

MEGABYTE = 1024 * 1024


def raise_error(error_code: int, description: str, **parameters: int) -> NoReturn:
    body = {"ok": False, "error_code": error_code, "description": description}
    abort(make_response(body | ({"parameters": parameters} if parameters else {}), error_code))


def read_text(parameters: dict[str, Any]) -> str:
    text: str = parameters.get("text", "")
    if not text.strip():
        raise_error(400, "Bad Request: message text is empty")
    if len(text) > 4096:
        raise_error(400, "Bad Request: message is too long")
    return text


def read_upload(method_name: str) -> MediaContent:
    field_name = method_name.removeprefix("send").lower()
    if field_name not in request.files:
        raise_error(400, f"Bad Request: there is no {field_name} in the request")
    if len(request.form.get("caption", "")) > 1024:
        raise_error(400, "Bad Request: message caption is too long")
    upload = request.files[field_name]
    data = upload.read()
    if len(data) > (10 if field_name == "photo" else 50) * MEGABYTE:
        raise_error(413, "Request Entity Too Large")
    if field_name == "photo":
        check_photo(data)
    return MediaContent(data=data, mime=upload.mimetype, file_name=upload.filename or "")


def check_photo(data: bytes) -> None:
    try:
        short_side, long_side = sorted(Image.open(BytesIO(data)).size)
    except UnidentifiedImageError:
        raise_error(400, "Bad Request: IMAGE_PROCESS_FAILED")
    if short_side + long_side > 10_000 or long_side > 20 * short_side:
        raise_error(400, "Bad Request: PHOTO_INVALID_DIMENSIONS")
