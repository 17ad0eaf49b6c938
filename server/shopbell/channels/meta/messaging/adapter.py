from abc import abstractmethod
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import replace
from functools import partial
from typing import Any

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.comments import CommentAdapter, CommentReference, PostDetails
from shopbell.channels.events import ChannelEvent, Customer
from shopbell.channels.http import CUSTOMER_LOOKUP_TIMEOUT
from shopbell.channels.meta.adapter import MetaAdapter
from shopbell.channels.meta.errors import MissingObjectError
from shopbell.channels.meta.graph import GraphClient
from shopbell.channels.meta.messaging.errors import FEATURE_ERROR_RULES, MESSAGING_ERROR_RULES
from shopbell.channels.meta.messaging.webhooks import MessagingEventParser
from shopbell.channels.outbound import MediaContent
from shopbell.channels.parsing import parse_entries
from shopbell.channels.response_checks import convert_malformed_response, mark_repeatable


class MessagingAdapter(MetaAdapter, CommentAdapter):
    """The Messenger Platform and the comment API, which Instagram and Facebook Pages share."""

    error_rules = MESSAGING_ERROR_RULES
    subscribed_fields: tuple[str, ...]
    profile_fields: str
    post_caption_field: str
    post_url_field: str
    comment_reply_edge: str

    @abstractmethod
    def parse_comment(self, entry: Any, change: Any) -> Iterable[ChannelEvent]:
        """Return the event for `change` if it concerns a customer's comment or deletes a reply."""

    def create_feature_client(self, account: ChannelAccount) -> GraphClient:
        return replace(self.create_client(account), error_rules=FEATURE_ERROR_RULES)

    def subscribe_account(self, account: ChannelAccount) -> None:
        self.create_client(account).send_request(
            "POST",
            f"{account.external_account_id}/subscribed_apps",
            params={"subscribed_fields": ",".join(self.subscribed_fields)},
        )

    def deactivate_account(self, account: ChannelAccount) -> None:
        path = f"{account.external_account_id}/subscribed_apps"
        self.create_client(account).send_request("DELETE", path)

    def parse_entry(self, entry: Any) -> Iterable[ChannelEvent]:
        parser = MessagingEventParser(str(entry["id"]), self.settings.meta_app_id)
        standby_parser = replace(parser, is_standby=True)
        changes = [entry] if "field" in entry else entry.get("changes") or []
        return [
            *parse_entries(entry.get("messaging") or [], parser.parse_event),
            *parse_entries(entry.get("standby") or [], standby_parser.parse_event),
            *parse_entries(changes, partial(self.parse_comment, entry)),
        ]

    @convert_malformed_response()
    def fetch_customer(
        self, account: ChannelAccount, customer: Customer, external_thread_id: str
    ) -> Customer:
        profile = self.create_feature_client(account).send_request(
            "GET",
            customer.external_user_id,
            params={"fields": self.profile_fields},
            timeout=CUSTOMER_LOOKUP_TIMEOUT,
        )
        name = profile.get("name") or ""
        return replace(customer, display_name=name, handle=profile.get("username"))

    @convert_malformed_response()
    def download_media(
        self, account: ChannelAccount, media_source: dict[str, Any], max_bytes: int
    ) -> MediaContent:
        return self.download_url(media_source["url"], max_bytes)

    @convert_malformed_response()
    def fetch_post(self, account: ChannelAccount, post_id: str) -> PostDetails:
        post = self.create_feature_client(account).fetch_object(
            post_id, fields=f"{self.post_caption_field},{self.post_url_field}"
        )
        caption = post.get(self.post_caption_field) or ""
        return PostDetails(caption=caption, url=post.get(self.post_url_field))

    @convert_malformed_response()
    def create_reply(self, account: ChannelAccount, comment: CommentReference, text: str) -> str:
        # Threads are one level deep.
        path = f"{comment.parent_comment_id or comment.comment_id}/{self.comment_reply_edge}"
        client = self.create_feature_client(account)
        return str(client.send_request("POST", path, data={"message": text})["id"])

    @mark_repeatable()
    def delete_reply(self, account: ChannelAccount, reply: CommentReference) -> None:
        with suppress(MissingObjectError):
            self.create_feature_client(account).send_request("DELETE", reply.comment_id)


def get_attachment_type(media: MediaContent) -> str:
    media_type = media.mime.partition("/")[0]
    return media_type if media_type in ("image", "audio", "video") else "file"
