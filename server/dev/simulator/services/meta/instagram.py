"""The Instagram API with Instagram Login."""

import os
import re
import time
from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit

import requests
from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from werkzeug.http import parse_options_header

from dev.simulator.channel import SAMPLE_POSTS
from dev.simulator.service import SimulatorAddress
from dev.simulator.services.meta.channel import MEGABYTE
from dev.simulator.services.meta.graph import (
    omit_empty_values,
    raise_graph_error,
    require_parameter,
    select_fields,
)
from dev.simulator.services.meta.messaging import classify_attachment, get_mid
from dev.simulator.services.meta.social import SimulatedSocialChannel
from dev.simulator.state import (
    SimulatedAccount,
    SimulatedComment,
    SimulatedCustomer,
    SimulatedMessage,
)
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.outbound import MediaContent
from shopbell.core.clock import get_current_time

TEXT_LIMIT_BYTES = 1000
MIN_REFRESH_AGE_SECONDS = 24 * 3600
ATTACHMENT_MIME_PATTERN = re.compile(
    r"image/(png|jpeg)|audio/(aac|mp4|x-m4a|wav|x-wav)"
    r"|video/(mp4|ogg|x-msvideo|quicktime|webm)|application/pdf"
)


def build_username(name: str) -> str:
    return re.sub(r"\W+", "_", name.lower())


def get_customer_username(customer: SimulatedCustomer) -> str:
    return customer.handle or build_username(customer.name)


class SimulatedInstagram(SimulatedSocialChannel):
    name = "instagram"
    app_id = "480000000000004"
    webhook_object = "instagram"
    code_lifetime = timedelta(hours=1)
    scopes = (
        "instagram_business_basic",
        "instagram_business_manage_comments",
        "instagram_business_manage_messages",
    )
    webhook_fields = (
        "comments",
        "live_comments",
        "message_edit",
        "message_reactions",
        "messages",
        "messaging_postbacks",
        "messaging_referral",
        "messaging_seen",
        "standby",
    )
    echo_field = "messages"
    edit_field = "message_edit"
    unknown_user_subcode = 2534014
    closed_window_subcode = 2534022
    comment_scope = "instagram_business_manage_comments"
    comment_field = "comments"
    comment_reply_edge = "replies"
    comment_limit = 2200

    @classmethod
    def get_app_secret(cls) -> str:
        return os.environ.get("INSTAGRAM_APP_SECRET") or super().get_app_secret()

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "instagram_app_id": cls.app_id,
            "instagram_app_secret": cls.get_app_secret(),
            "instagram_api_url": address.api_url,
            "instagram_authorization_url": f"{address.browser_url}/oauth/authorize",
            "instagram_code_exchange_url": f"{address.api_url}/oauth/access_token",
        }

    def add_routes(self, blueprint: Blueprint) -> None:
        blueprint.route("/oauth/authorize", methods=["GET", "POST"])(self.show_dialog)
        blueprint.post("/oauth/access_token")(self.exchange_code)
        blueprint.get("/access_token")(self.exchange_token)
        blueprint.get("/refresh_access_token")(self.refresh_token)
        graph = self.create_graph_blueprint()
        self.add_social_routes(blueprint, graph)
        graph.get("/me")(self.describe_account)
        blueprint.register_blueprint(graph)

    def show_dialog(self) -> ResponseReturnValue:
        require_parameter(set(request.args["scope"].split(",")) == set(self.scopes), "scope")
        return self.show_consent(request.args["redirect_uri"])

    def issue_code(self, accounts: list[SimulatedAccount]) -> str:
        """A login is for one account."""
        return super().issue_code(accounts[:1])

    def exchange_code(self) -> dict[str, Any]:
        [account] = self.redeem_code()
        grant = {
            "access_token": self.issue_token([account], timedelta(hours=1)),
            "user_id": account.details["owner_user_id"],
            "permissions": ",".join(self.list_granted_scopes(account)),
        }
        return {"data": [grant]}

    def exchange_token(self) -> dict[str, Any]:
        require_parameter(request.args.get("grant_type") == "ig_exchange_token", "grant_type")
        self.require_client_secret()
        return self.build_token_response([self.get_token_account()], is_long_lived=True)

    def refresh_token(self) -> dict[str, Any]:
        require_parameter(request.args.get("grant_type") == "ig_refresh_token", "grant_type")
        details = self.get_token_details()
        has_minimum_age = time.time() - details["issued_at"] >= MIN_REFRESH_AGE_SECONDS
        require_parameter(details.get("is_long_lived") and has_minimum_age, "access_token")
        return self.build_token_response([self.get_token_account()], is_long_lived=True)

    def describe_account(self) -> dict[str, Any]:
        account = self.get_token_account()
        profile = {
            "id": account.details["owner_user_id"],
            "user_id": account.id,
            "username": build_username(account.name),
        }
        return select_fields(profile)

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        account.details["subscribed_fields"] = list(self.webhook_fields)
        token = self.build_token_response([account], is_long_lived=True)["access_token"]
        return ChannelAccount(
            external_account_id=account.id,
            display_name=f"@{build_username(account.name)}",
            credentials={"access_token": token, "issued_at": get_current_time().isoformat()},
            provider_state={"owner_user_ids": [account.details["owner_user_id"], account.id]},
            refresh_due_at=get_current_time() + timedelta(hours=25),
        )

    def read_content(self, message: SimulatedMessage, content: Any) -> None:
        if "attachment" in content:
            message.media = read_attachment(content["attachment"])
            return
        message.text = content.get("text", "")
        if not 0 < len(message.text.encode()) <= TEXT_LIMIT_BYTES:
            raise_graph_error(100, "Invalid message data", subcode=2534015)

    def publish_read_receipt(self, message: SimulatedMessage) -> None:
        event = {"read": {"mid": get_mid(message)}}
        self.publish_event(message.account, message.customer, "messaging_seen", event)

    def describe_customer(self, customer: SimulatedCustomer) -> dict[str, Any]:
        username = get_customer_username(customer)
        return {"id": customer.id, "name": customer.name or None, "username": username}

    def describe_post(self, post_id: str) -> dict[str, Any]:
        url = f"https://www.instagram.com/p/{post_id}/"
        return {"id": post_id, "caption": SAMPLE_POSTS[post_id], "permalink": url}

    def build_comment_value(self, comment: SimulatedComment) -> dict[str, Any]:
        if customer := comment.customer:
            author = {"id": customer.id, "username": get_customer_username(customer)}
        else:
            author = {"id": comment.account.id, "username": build_username(comment.account.name)}
        value = {
            "id": comment.id,
            "text": comment.text,
            "parent_id": comment.parent_id,
            "from": author,
            "media": {"id": comment.post_id, "media_product_type": "FEED"},
        }
        return omit_empty_values(value)


def read_attachment(attachment: Any) -> MediaContent:
    media = fetch_attachment(attachment["payload"].get("url") or "")
    if media is None:
        raise_graph_error(100, "Failed to fetch the file from the url", subcode=2018008)
    attachment_type = classify_attachment(media)
    if not ATTACHMENT_MIME_PATTERN.fullmatch(media.mime) or attachment["type"] != attachment_type:
        raise_graph_error(100, "Upload attachment failure", subcode=2018047)
    if len(media.data) > (8 if attachment_type == "image" else 25) * MEGABYTE:
        raise_graph_error(100, "Attachment size exceeds allowable limit", subcode=2018109)
    return media


def fetch_attachment(url: str) -> MediaContent | None:
    # A development server always has a port. Without one, PUBLIC_URL names no running server.
    if urlsplit(url).port is None:
        return None
    try:
        response = requests.get(url, timeout=10)
        response.raise_for_status()
    except requests.RequestException:
        return None
    mime, _ = parse_options_header(response.headers.get("Content-Type"))
    _, disposition = parse_options_header(response.headers.get("Content-Disposition"))
    file_name = disposition.get("filename", "attachment")
    return MediaContent(data=response.content, mime=mime, file_name=file_name)
