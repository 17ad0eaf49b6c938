"""Profiles, posts and comments of Instagram accounts and Facebook Pages."""

import time
from abc import abstractmethod
from contextlib import suppress
from typing import Any

import requests
from flask import Blueprint

from dev.simulator.channel import SAMPLE_POSTS, SimulatedCommentChannel
from dev.simulator.services.meta.graph import (
    get_access_token,
    get_parameters,
    raise_graph_error,
    raise_missing_object,
    require_parameter,
    select_fields,
)
from dev.simulator.services.meta.messaging import SimulatedMessagingChannel
from dev.simulator.state import SimulatedAccount, SimulatedComment, SimulatedCustomer


class SimulatedSocialChannel(SimulatedMessagingChannel, SimulatedCommentChannel):
    scopes: tuple[str, ...]
    comment_scope: str
    comment_field: str
    comment_reply_edge: str
    comment_limit: int

    @abstractmethod
    def describe_customer(self, customer: SimulatedCustomer) -> dict[str, Any]: ...

    @abstractmethod
    def describe_post(self, post_id: str) -> dict[str, Any]: ...

    @abstractmethod
    def build_comment_value(self, comment: SimulatedComment) -> dict[str, Any]: ...

    def create_account(self, name: str) -> SimulatedAccount:
        account = super().create_account(name)
        account.details["declined_scopes"] = []
        return account

    def list_granted_scopes(self, account: SimulatedAccount) -> list[str]:
        return [scope for scope in self.scopes if scope not in account.details["declined_scopes"]]

    def require_scope(self, account: SimulatedAccount, scope: str) -> None:
        if scope not in self.list_granted_scopes(account):
            raise_graph_error(200, f"Requires {scope} permission", status_code=403)

    def add_social_routes(self, blueprint: Blueprint, graph: Blueprint) -> None:
        self.add_messaging_routes(blueprint, graph)
        graph.get("/<object_id>")(self.describe_object)
        graph.post(f"/<comment_id>/{self.comment_reply_edge}")(self.create_reply)
        graph.delete("/<comment_id>")(self.delete_comment)

    def get_token_account(self) -> SimulatedAccount:
        return self.authenticate_token(get_access_token())[0]

    def describe_object(self, object_id: str) -> dict[str, Any]:
        account = self.get_token_account()
        if object_id in SAMPLE_POSTS:
            return select_fields(self.describe_post(object_id))
        message = self.find_last_inbound_message(account, object_id)
        if message is None:
            raise_missing_object(object_id)
        return select_fields(self.describe_customer(message.customer))

    def authorize_comment(self, comment_id: str) -> SimulatedComment:
        account = self.get_token_account()
        self.require_scope(account, self.comment_scope)
        comment = next((item for item in self.state.comments if item.id == comment_id), None)
        if comment is None or comment.account is not account:
            raise_missing_object(comment_id)
        return comment

    def read_comment_text(self) -> str:
        text = get_parameters().get("message", "")
        require_parameter(0 < len(text) <= self.comment_limit, "message")
        return text

    def create_reply(self, comment_id: str) -> dict[str, str]:
        parent = self.authorize_comment(comment_id)
        self.raise_send_fault()
        reply = SimulatedComment(
            account=parent.account,
            author="api",
            post_id=parent.post_id,
            text=self.read_comment_text(),
            parent_id=parent.parent_id or parent.id,
        )
        with suppress(requests.RequestException):
            self.add_comment(reply)
        return {"id": reply.id}

    def delete_comment(self, comment_id: str) -> dict[str, bool]:
        comment = self.authorize_comment(comment_id)
        self.raise_send_fault()
        self.remove_comment(comment)
        return {"success": True}

    def publish_comments(self, comments: list[SimulatedComment]) -> None:
        entries = [
            self.build_comment_entry(comment)
            for comment in comments
            if self.comment_field in comment.account.details["subscribed_fields"]
        ]
        if entries:
            self.post_webhook({"object": self.webhook_object, "entry": entries})

    def build_comment_entry(self, comment: SimulatedComment, **overrides: Any) -> dict[str, Any]:
        change = {
            "field": self.comment_field,
            "value": self.build_comment_value(comment) | overrides,
        }
        return {"id": comment.account.id, "time": int(time.time()), "changes": [change]}
