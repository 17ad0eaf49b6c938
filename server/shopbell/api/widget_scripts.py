"""Serves the scripts that widget/build.mjs writes, with their precompressed variants."""

from hashlib import sha256
from pathlib import Path

from flask import Blueprint, Response, request, send_from_directory
from flask_cors import cross_origin

SCRIPT_DIRECTORY = Path(__file__).parent.parent / "static" / "widget"
SUFFIXES_BY_ENCODING = {"br": ".br", "gzip": ".gz"}
# The loader's URL is in every owner's page and cannot change, so it is revalidated often.
DEFAULT_MAX_AGE_SECONDS = 600
IMMUTABLE_MAX_AGE_SECONDS = 365 * 24 * 3600

blueprint = Blueprint("widget_scripts", __name__, url_prefix="/widget")


@blueprint.get("/<any('loader.js', 'panel.js'):file_name>")
@cross_origin(send_wildcard=True)
def get_widget_script(file_name: str) -> Response:
    encoding = request.accept_encodings.best_match(SUFFIXES_BY_ENCODING)
    response = send_from_directory(
        SCRIPT_DIRECTORY,
        file_name + (SUFFIXES_BY_ENCODING[encoding] if encoding else ""),
        mimetype="text/javascript",
        download_name=file_name,
        max_age=DEFAULT_MAX_AGE_SECONDS,
    )
    if encoding:
        response.content_encoding = encoding
    response.vary.add("Accept-Encoding")
    response.headers["Cross-Origin-Resource-Policy"] = "cross-origin"
    if is_current_version(file_name, request.args.get("v")):
        response.cache_control.max_age = IMMUTABLE_MAX_AGE_SECONDS
        response.cache_control.immutable = True
    return response


def is_current_version(file_name: str, content_hash: str | None) -> bool:
    path = SCRIPT_DIRECTORY / file_name
    return content_hash is not None and content_hash == sha256(path.read_bytes()).hexdigest()
