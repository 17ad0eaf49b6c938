"""The console's pages and its JSON API, which the end-to-end tests also call."""

from collections.abc import Mapping
from dataclasses import asdict
from io import BytesIO
from typing import Any, Literal

from flask import Blueprint, redirect, render_template, request, send_file
from flask.typing import ResponseReturnValue
from flask_cors import CORS
from pydantic import Field, ValidationError
from werkzeug.exceptions import NotFound, UnprocessableEntity

from dev.simulator import console_state
from dev.simulator.channel import SAMPLE_POSTS, SimulatedChannel, SimulatedCommentChannel
from dev.simulator.service import SimulatedService
from dev.simulator.state import SimulatedAccount, SimulatorState
from shopbell.channels.outbound import MediaContent
from shopbell.core.schema import Schema

DEMO_WIDGET_KEY = "de0000000000000000000000"


class AccountRequest(Schema):
    provider: str
    name: str = Field(min_length=1)


class MessageRequest(Schema):
    customer_name: str = Field(min_length=1)
    text: str = ""
    author: Literal["customer", "owner"] = "customer"


class CommentRequest(Schema):
    customer_name: str = Field(min_length=1)
    text: str = Field(min_length=1)
    post_id: Literal[*SAMPLE_POSTS] = next(iter(SAMPLE_POSTS))


class Console:
    def __init__(
        self, state: SimulatorState, services: Mapping[str, SimulatedService], server_url: str
    ) -> None:
        self.state = state
        self.services = services
        self.server_url = server_url

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("console", __name__)
        CORS(blueprint)
        blueprint.register_error_handler(ValidationError, lambda error: (str(error), 422))
        blueprint.get("/")(self.show_console)
        blueprint.get("/shop")(self.show_shop)
        blueprint.get("/confirmations/<account_id>")(self.follow_confirmation_link)
        blueprint.get("/api/state")(self.get_state)
        blueprint.get("/api/mail")(self.list_mail)
        blueprint.get("/api/messages/<message_id>/media")(self.get_media)
        blueprint.post("/api/accounts")(self.create_account)
        blueprint.post("/api/accounts/<account_id>/messages")(self.send_message)
        blueprint.post("/api/accounts/<account_id>/comments")(self.post_comment)
        blueprint.post("/api/accounts/<account_id>/revoke")(self.revoke_access)
        return blueprint

    def show_console(self) -> str:
        return render_template("console.html")

    def show_shop(self) -> str:
        widget_key = request.args.get("widgetKey") or DEMO_WIDGET_KEY
        return render_template("shop.html", server_url=self.server_url, widget_key=widget_key)

    def follow_confirmation_link(self, account_id: str) -> ResponseReturnValue:
        url = self.get_account(account_id).details.get("confirmation_url")
        return redirect(url) if url else render_template("confirmation.html")

    def get_state(self) -> dict[str, Any]:
        return console_state.serialize_state(self.state, self.services)

    def list_mail(self) -> dict[str, Any]:
        return {"items": [asdict(mail) for mail in self.state.mail]}

    def get_media(self, message_id: str) -> ResponseReturnValue:
        for message in self.state.messages:
            if message.id == message_id and (media := message.media):
                return send_file(
                    BytesIO(media.data),
                    media.mime,
                    as_attachment=True,
                    download_name=media.file_name,
                )
        raise NotFound

    def create_account(self) -> dict[str, Any]:
        body = AccountRequest.model_validate(read_body())
        channel = self.services.get(body.provider)
        if not isinstance(channel, SimulatedChannel):
            raise NotFound
        return console_state.serialize_account(channel.create_account(body.name), channel)

    def send_message(self, account_id: str) -> dict[str, Any]:
        body = MessageRequest.model_validate(read_body())
        account = self.get_account(account_id)
        channel = self.services[account.provider]
        media = read_uploaded_file()
        if not body.text and media is None:
            raise UnprocessableEntity("text or file is required")
        customer = channel.resolve_customer(account, body.customer_name)
        message = channel.send_message(
            account, customer, body.text, media=media, author=body.author
        )
        return console_state.serialize_message(message)

    def post_comment(self, account_id: str) -> dict[str, Any]:
        body = CommentRequest.model_validate(read_body())
        account = self.get_account(account_id)
        channel = self.services[account.provider]
        if not isinstance(channel, SimulatedCommentChannel):
            raise NotFound
        customer = channel.resolve_customer(account, body.customer_name)
        comment = channel.post_comment(account, customer, body.text, body.post_id)
        return console_state.serialize_comment(comment)

    def revoke_access(self, account_id: str) -> dict[str, Any]:
        account = self.get_account(account_id)
        channel = self.services[account.provider]
        channel.revoke_access(account)
        return console_state.serialize_account(account, channel)

    def get_account(self, account_id: str) -> SimulatedAccount:
        for account in self.state.accounts:
            if account.id == account_id:
                return account
        raise NotFound


def read_body() -> Any:
    return request.get_json() if request.is_json else request.form.to_dict()


def read_uploaded_file() -> MediaContent | None:
    upload = request.files.get("file")
    if not upload:
        return None
    return MediaContent(data=upload.read(), mime=upload.mimetype, file_name=upload.filename)
