"""Facebook Login for Business, Messenger and Page comments. An account is a Page."""

from datetime import timedelta
from typing import Any

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SAMPLE_POSTS
from dev.simulator.service import SimulatorAddress
from dev.simulator.services.meta import message_templates
from dev.simulator.services.meta.channel import MEGABYTE
from dev.simulator.services.meta.graph import (
    build_page,
    get_access_token,
    get_parameters,
    omit_empty_values,
    raise_graph_error,
    require_parameter,
)
from dev.simulator.services.meta.messaging import classify_attachment, get_mid, get_timestamp_ms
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

CONFIG_ID = "480000000000003"
PAGE_INBOX_APP_ID = 263902037430900
PAGE_TASKS = ["MESSAGING", "MODERATE", "MANAGE"]


class SimulatedMessenger(SimulatedSocialChannel):
    name = "messenger"
    webhook_object = "page"
    code_lifetime = timedelta(minutes=10)
    scopes = (
        "pages_show_list",
        "pages_manage_metadata",
        "pages_messaging",
        "pages_read_engagement",
        "pages_read_user_content",
        "pages_manage_engagement",
        "pages_utility_messaging",
    )
    webhook_fields = (
        "feed",
        "message_deliveries",
        "message_echoes",
        "message_edits",
        "message_reactions",
        "message_reads",
        "messages",
        "messaging_handovers",
        "messaging_policy_enforcement",
        "messaging_postbacks",
        "messaging_referrals",
        "standby",
    )
    echo_field = "message_echoes"
    edit_field = "message_edits"
    unknown_user_subcode = 2018001
    closed_window_subcode = 2018278
    comment_scope = "pages_manage_engagement"
    comment_field = "feed"
    comment_reply_edge = "comments"
    comment_limit = 8000

    @classmethod
    def build_settings(cls, address: SimulatorAddress) -> dict[str, Any]:
        return {
            "messenger_config_id": CONFIG_ID,
            "messenger_api_url": address.api_url,
            "messenger_login_url": address.browser_url,
        }

    def add_routes(self, blueprint: Blueprint) -> None:
        graph = self.create_graph_blueprint()
        self.add_social_routes(blueprint, graph)
        graph.route("/dialog/oauth", methods=["GET", "POST"])(self.show_dialog)
        graph.get("/oauth/access_token")(self.issue_user_token)
        graph.get("/me")(self.describe_user)
        graph.get("/me/permissions")(self.list_permissions)
        graph.get("/me/accounts")(self.list_pages)
        graph.route("/<page_id>/message_templates", methods=["GET", "POST"])(self.handle_templates)
        graph.post("/<comment_id>")(self.update_comment)
        blueprint.register_blueprint(graph)

    def show_dialog(self) -> ResponseReturnValue:
        require_parameter(request.args.get("config_id") == CONFIG_ID, "config_id")
        return self.show_consent(request.args["redirect_uri"])

    def issue_user_token(self) -> dict[str, Any]:
        is_long_lived = request.args.get("grant_type") == "fb_exchange_token"
        accounts = self.redeem_token() if is_long_lived else self.redeem_code()
        return self.build_token_response(accounts, is_long_lived=is_long_lived)

    def describe_user(self) -> dict[str, str]:
        return {"id": self.get_token_account().details["owner_user_id"]}

    def list_permissions(self) -> dict[str, Any]:
        granted_scopes = self.list_granted_scopes(self.get_token_account())
        permissions = [
            {"permission": scope, "status": "granted" if scope in granted_scopes else "declined"}
            for scope in self.scopes
        ]
        return {"data": permissions}

    def list_pages(self) -> dict[str, Any]:
        lifetime = None if self.get_token_details().get("is_long_lived") else timedelta(hours=1)
        pages = [
            {
                "id": account.id,
                "name": account.name,
                "access_token": self.issue_token([account], lifetime, is_page_token=True),
                "tasks": account.details.get("tasks", PAGE_TASKS),
            }
            for account in self.authenticate_token(get_access_token())
        ]
        return build_page(pages)

    def authorize_account(self, account_id: str) -> SimulatedAccount:
        if not self.get_token_details().get("is_page_token"):
            raise_graph_error(210, "A page access token is required to request this resource")
        return super().authorize_account(account_id)

    def handle_templates(self, page_id: str) -> dict[str, Any]:
        account = self.authorize_account(page_id)
        self.require_scope(account, "pages_utility_messaging")
        return message_templates.handle_template_request(account)

    def grant_access(self, account: SimulatedAccount) -> ChannelAccount:
        account.details["subscribed_fields"] = list(self.webhook_fields)
        message_templates.add_server_templates(account)
        return ChannelAccount(
            external_account_id=account.id,
            display_name=account.name,
            credentials={"access_token": self.issue_token([account], is_page_token=True)},
            provider_state={"owner_user_ids": [account.details["owner_user_id"]]},
            refresh_due_at=get_current_time() + timedelta(hours=25),
        )

    def read_content(self, message: SimulatedMessage, content: Any) -> None:
        messaging_types = ["UTILITY"] if "template" in content else ["RESPONSE", "UPDATE"]
        messaging_type = get_parameters().get("messaging_type")
        require_parameter(messaging_type in messaging_types, "messaging_type")
        require_parameter(len(content.get("metadata", "")) < 1000, "message[metadata]")
        message.details["metadata"] = content.get("metadata")
        if template := content.get("template"):
            message.text = message_templates.render_template_message(message.account, template)
            message.details["template"] = template["name"]
        elif "attachment" in content:
            message.media = read_upload(content["attachment"]["type"])
        else:
            message.text = content["text"]
            require_parameter(0 < len(message.text) < 2000, "message[text]")

    def build_content(self, message: SimulatedMessage) -> dict[str, Any]:
        app_id = {"api": int(self.app_id), "owner": PAGE_INBOX_APP_ID}.get(message.author)
        echo_fields = {"app_id": app_id, "metadata": message.details.get("metadata")}
        return omit_empty_values(echo_fields) | super().build_content(message)

    def publish_message(self, message: SimulatedMessage) -> None:
        super().publish_message(message)
        if message.author == "api":
            event = {"delivery": {"mids": [get_mid(message)], "watermark": get_timestamp_ms()}}
            self.publish_event(message.account, message.customer, "message_deliveries", event)

    def publish_read_receipt(self, message: SimulatedMessage) -> None:
        event = {"read": {"watermark": int(message.created_at.timestamp() * 1000)}}
        self.publish_event(message.account, message.customer, "message_reads", event)

    def describe_customer(self, customer: SimulatedCustomer) -> dict[str, Any]:
        return {"id": customer.id, "name": customer.name}

    def describe_post(self, post_id: str) -> dict[str, Any]:
        url = f"https://www.facebook.com/{post_id}"
        return {"id": post_id, "message": SAMPLE_POSTS[post_id], "permalink_url": url}

    def build_comment_value(self, comment: SimulatedComment) -> dict[str, Any]:
        author = comment.customer or comment.account
        return {
            "item": "comment",
            "verb": "add",
            "comment_id": comment.id,
            "post_id": comment.post_id,
            "parent_id": comment.parent_id or comment.post_id,
            "from": {"id": author.id, "name": author.name},
            "message": comment.text,
            "created_time": int(comment.created_at.timestamp()),
        }

    def edit_comment(self, comment: SimulatedComment, text: str) -> None:
        comment.text = text
        self.post_entry(comment.account, "feed", self.build_comment_entry(comment, verb="edited"))

    def remove_comment(self, comment: SimulatedComment) -> None:
        super().remove_comment(comment)
        self.post_entry(comment.account, "feed", self.build_comment_entry(comment, verb="remove"))

    def update_comment(self, comment_id: str) -> dict[str, bool]:
        comment = self.authorize_comment(comment_id)
        self.raise_send_fault()
        if comment.customer is not None or "is_hidden" in get_parameters():
            raise_graph_error(200, "Can not edit or hide this comment", status_code=403)
        self.edit_comment(comment, self.read_comment_text())
        return {"success": True}


def read_upload(attachment_type: str) -> MediaContent:
    file = request.files["filedata"]
    media = MediaContent(data=file.read(), mime=file.mimetype, file_name=file.filename)
    if attachment_type not in ("file", classify_attachment(media)):
        raise_graph_error(100, "Upload attachment failure", subcode=2018047)
    if len(media.data) > 25 * MEGABYTE:
        raise_graph_error(100, "Attachment size exceeds allowable limit", subcode=2018109)
    return media
