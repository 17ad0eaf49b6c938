import secrets
from datetime import timedelta
from itertools import takewhile
from typing import Any

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue

from dev.simulator import token_grants
from dev.simulator.services.tiktok.accounts import TikTokAccountApi, build_response, raise_error
from dev.simulator.state import SimulatedAccount, SimulatedCustomer, SimulatedMessage
from shopbell.channels.outbound import MediaContent
from shopbell.core.clock import get_current_time

MESSAGING_WINDOW = timedelta(hours=48)
MAX_CONSECUTIVE_MESSAGES = 10
MAX_IMAGE_BYTES = 3 * 1024 * 1024


class TikTokMessageApi(TikTokAccountApi):
    def reset_state(self) -> None:
        super().reset_state()
        self.uploads: dict[str, MediaContent] = {}

    def add_routes(self, blueprint: Blueprint) -> None:
        super().add_routes(blueprint)
        blueprint.post("/business/message/send/")(self.accept_message)
        blueprint.post("/business/message/media/upload/")(self.upload_image)
        blueprint.post("/business/message/media/download/")(self.create_download_url)
        blueprint.get("/business/message/capabilities/get/")(self.get_capabilities)
        blueprint.get("/business/message/content/list/")(self.list_content)
        blueprint.get("/media/<media_id>")(self.download_media)

    def publish_message(self, message: SimulatedMessage) -> None:
        event = "im_receive_msg" if message.author == "customer" else "im_send_msg"
        self.post_event(message.account, event, build_message(message))

    def publish_read_receipt(self, account: SimulatedAccount, customer: SimulatedCustomer) -> None:
        timestamp = int(get_current_time().timestamp() * 1000)
        read = {"timestamp": timestamp, "read": {"last_read_timestamp": timestamp}}
        self.post_event(account, "im_mark_read_msg", build_parties(account, customer) | read)

    def get_conversation(
        self, account: SimulatedAccount, conversation_id: str
    ) -> list[SimulatedMessage]:
        return [
            message
            for message in self.list_messages(account)
            if build_conversation_id(message.customer) == conversation_id
        ] or raise_error(40007, "The conversation does not exist.")

    def accept_message(self) -> ResponseReturnValue:
        account = self.authenticate_account()
        self.raise_send_fault()
        body = request.get_json()
        if body.get("recipient_type") != "CONVERSATION":
            raise_error(40002, "recipient_type is invalid.")
        conversation = self.get_conversation(account, body["recipient"])
        check_message_rules(conversation)
        text, media = "", None
        if body["message_type"] == "IMAGE":
            media = self.uploads.get(body["image"]["media_id"])
        elif body["message_type"] == "TEXT":
            text = body["text"]["body"]
        if media is None and not 0 < len(text) <= 6000:
            raise_error(40002, "The message content is invalid.")
        customer = conversation[0].customer
        message = self.send_message(account, customer, text, media=media, author="api")
        return build_response(message={"message_id": message.id})

    def upload_image(self) -> ResponseReturnValue:
        self.authenticate_account()
        upload = request.files["file"]
        data = upload.read()
        if upload.mimetype not in ("image/jpeg", "image/png"):
            raise_error(40908, "The file type is not supported.")
        if request.form.get("media_type") != "IMAGE" or len(data) > MAX_IMAGE_BYTES:
            raise_error(40002, "media_type or the file size is invalid.")
        media_id = secrets.token_urlsafe()
        self.uploads[media_id] = MediaContent(
            data=data, mime=upload.mimetype, file_name=upload.filename or ""
        )
        return build_response(media_id=media_id)

    def get_media(self, account: SimulatedAccount, media_id: str) -> MediaContent:
        for message in self.list_messages(account):
            if message.id == media_id and message.media:
                return message.media
        return raise_error(40007, "The media does not exist.")

    def create_download_url(self) -> ResponseReturnValue:
        account = self.authenticate_account()
        body = request.get_json()
        self.get_conversation(account, body["conversation_id"])
        self.get_media(account, body["media_id"])
        if "message_id" not in body or body.get("media_type") not in ("IMAGE", "VIDEO"):
            raise_error(40002, "message_id or media_type is invalid.")
        return build_response(download_url=f"{self.address.api_url}/media/{body['media_id']}")

    def download_media(self, media_id: str) -> ResponseReturnValue:
        token = request.headers.get("x-user")
        account = token_grants.find_by_access_token(self.list_accounts(), token) or abort(403)
        media = self.get_media(account, media_id)
        return media.data, {"Content-Type": media.mime}

    def get_capabilities(self) -> ResponseReturnValue:
        account = self.authenticate_account()
        self.get_conversation(account, request.args["conversation_id"])
        can_send_images = account.details.get("can_send_images", True)
        capability = {"capability_type": "IMAGE_SEND", "capability_result": can_send_images}
        return build_response(capability_infos=[capability])

    def list_content(self) -> ResponseReturnValue:
        account = self.authenticate_account()
        conversation = self.get_conversation(account, request.args["conversation_id"])
        customer = conversation[0].customer
        participants = [
            {"id": account.id, "role": "BUSINESS_ACCOUNT", "display_name": account.name},
            {"id": customer.id, "role": "PERSONAL_ACCOUNT", "display_name": customer.name},
        ]
        messages = [build_message(message) for message in conversation[-20:]]
        return build_response(messages=messages, participants=participants)


def check_message_rules(conversation: list[SimulatedMessage]) -> None:
    inbound = [message for message in conversation if message.author == "customer"]
    unanswered = list(takewhile(lambda item: item.author != "customer", reversed(conversation)))
    is_window_open = inbound and get_current_time() - inbound[-1].created_at <= MESSAGING_WINDOW
    if not is_window_open or len(unanswered) >= MAX_CONSECUTIVE_MESSAGES:
        raise_error(40064, "The message is blocked by direct message rules.")


def build_conversation_id(customer: SimulatedCustomer) -> str:
    """Real ids are base64, so they have characters that a query string must encode."""
    return f"c+{customer.id}=="


def build_parties(
    account: SimulatedAccount, customer: SimulatedCustomer, is_inbound: bool = True
) -> dict[str, Any]:
    customer_side, business_side = ("from", "to") if is_inbound else ("to", "from")
    return {
        customer_side: customer.handle or f"user{customer.id}",
        business_side: f"shop{account.id}",
        f"{customer_side}_user": {"id": customer.id, "role": "personal_account"},
        f"{business_side}_user": {"id": account.id, "role": "business_account"},
        "unique_identifier": customer.id,
        "conversation_id": build_conversation_id(customer),
    }


def build_message(message: SimulatedMessage) -> dict[str, Any]:
    content_type = message.media.mime.partition("/")[0] if message.media else "text"
    if content_type in ("image", "video"):
        content = {"media_id": message.id}
    else:
        # TikTok has no audio or document messages.
        content_type, content = "text", {"body": message.text}
    return build_parties(message.account, message.customer, message.author == "customer") | {
        "message_id": message.id,
        "timestamp": int(message.created_at.timestamp() * 1000),
        "type": content_type,
        content_type: content,
        "is_follower": False,
        "message_tag": {"source": "API" if message.author == "api" else "APP"},
    }
