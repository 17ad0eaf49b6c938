"""Uploads, and the expiring download URLs of the WhatsApp Cloud API."""

import hashlib
import time
from typing import Any

from flask import Blueprint, Response, abort, request

from dev.simulator.services.meta.channel import MEGABYTE, SimulatedMetaChannel
from dev.simulator.services.meta.graph import (
    get_access_token,
    raise_graph_error,
    raise_missing_object,
    require_parameter,
)
from dev.simulator.state import generate_numeric_id
from shopbell.channels.outbound import MediaContent

URL_LIFETIME_SECONDS = 300
OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument"
UPLOAD_TYPES = {
    "image": ["image/jpeg", "image/png"],
    "video": ["video/mp4", "video/3gpp"],
    "audio": ["audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg"],
    "document": [
        "text/plain",
        "application/pdf",
        "application/msword",
        "application/vnd.ms-excel",
        "application/vnd.ms-powerpoint",
        f"{OFFICE_PREFIX}.wordprocessingml.document",
        f"{OFFICE_PREFIX}.spreadsheetml.sheet",
        f"{OFFICE_PREFIX}.presentationml.presentation",
    ],
}
UPLOAD_MEGABYTES = {"image": 5, "video": 16, "audio": 16, "document": 100}


def get_media_type(media: MediaContent) -> str:
    media_type = media.mime.partition("/")[0]
    return media_type if media_type in UPLOAD_TYPES else "document"


class WhatsAppMediaApi:
    def __init__(self, channel: SimulatedMetaChannel) -> None:
        self.channel = channel
        self.uploads: dict[str, MediaContent] = {}

    def add_routes(self, blueprint: Blueprint, graph: Blueprint) -> None:
        blueprint.get("/attachments/<media_id>")(self.download_media)
        graph.post("/<account_id>/media")(self.upload_media)

    def upload_media(self, account_id: str) -> dict[str, str]:
        self.channel.authorize_account(account_id)
        require_parameter(request.form.get("messaging_product") == "whatsapp", "messaging_product")
        file = request.files["file"]
        media = MediaContent(data=file.read(), mime=file.mimetype, file_name=file.filename)
        media_type = get_media_type(media)
        require_parameter(media.mime in UPLOAD_TYPES[media_type], "file")
        if len(media.data) > UPLOAD_MEGABYTES[media_type] * MEGABYTE:
            raise_graph_error(131053, "Media upload error")
        media_id = generate_numeric_id()
        self.uploads[media_id] = media
        return {"id": media_id}

    def get_inbound_media(self, media_id: str) -> MediaContent:
        """An inbound file has the id of its message."""
        accounts = self.channel.authenticate_token(get_access_token())
        message = next((item for item in self.channel.state.messages if item.id == media_id), None)
        if message is None or message.media is None or message.account not in accounts:
            raise_missing_object(media_id)
        return message.media

    def describe_media(self, media_id: str) -> dict[str, Any]:
        media = self.get_inbound_media(media_id)
        expires_at = int(time.time()) + URL_LIFETIME_SECONDS
        return {
            "messaging_product": "whatsapp",
            "id": media_id,
            "url": f"{self.channel.address.api_url}/attachments/{media_id}?ext={expires_at}",
            "mime_type": media.mime,
            "sha256": hashlib.sha256(media.data).hexdigest(),
            "file_size": len(media.data),
        }

    def download_media(self, media_id: str) -> Response:
        media = self.get_inbound_media(media_id)
        if request.args.get("ext", 0, type=int) < time.time():
            abort(404)
        return Response(media.data, content_type=media.mime)
