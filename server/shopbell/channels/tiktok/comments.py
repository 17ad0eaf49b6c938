from contextlib import suppress
from typing import Any

from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.comments import (
    CommentAdapter,
    CommentCapabilities,
    CommentReference,
    PostDetails,
)
from shopbell.channels.events import CommentReceived, Customer
from shopbell.channels.parsing import parse_timestamp
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.channels.tiktok.client import ObjectNotFoundError, TikTokClient


class TikTokComments(CommentAdapter):
    client: TikTokClient
    # TikTok has no edit endpoint, and does not document hiding the account's own reply.
    comment_capabilities = CommentCapabilities(text_limit=150, can_edit_reply=False)

    @convert_malformed_response()
    def fetch_comment(
        self, account: ChannelAccount, video_id: str, comment_id: str
    ) -> CommentReceived | None:
        """Return None for a comment that is deleted, hidden or the business's own."""
        try:
            data = self.client.get_data(
                account, "/business/comment/list/", video_id=video_id, comment_ids=[comment_id]
            )
        except ObjectNotFoundError:
            return None
        for comment in data.get("comments") or []:
            is_answerable = comment["status"] == "PUBLIC" and not comment.get("owner")
            if str(comment["comment_id"]) == comment_id and is_answerable:
                return parse_comment(account, comment)
        return None

    @convert_malformed_response()
    def fetch_post(self, account: ChannelAccount, post_id: str) -> PostDetails:
        data = self.client.get_data(
            account,
            "/business/video/list/",
            fields=["item_id", "caption", "share_url"],
            filters={"video_ids": [post_id]},
        )
        for video in data.get("videos") or []:
            if video["item_id"] == post_id:
                return PostDetails(caption=video.get("caption") or "", url=video.get("share_url"))
        return PostDetails(caption="", url=None)

    @convert_malformed_response()
    def create_reply(self, account: ChannelAccount, comment: CommentReference, text: str) -> str:
        reply = self.client.post_data(
            account,
            "/business/comment/reply/create/",
            video_id=comment.post_id,
            comment_id=comment.comment_id,
            text=text,
        )
        return str(reply["comment_id"])

    @convert_malformed_response()
    def delete_reply(self, account: ChannelAccount, reply: CommentReference) -> None:
        with suppress(ObjectNotFoundError):
            self.client.post_data(account, "/business/comment/delete/", comment_id=reply.comment_id)


def parse_comment(account: ChannelAccount, comment: dict[str, Any]) -> CommentReceived:
    parent_id = int(comment.get("parent_comment_id") or 0)
    return CommentReceived(
        external_account_id=account.external_account_id,
        customer=Customer(
            external_user_id=comment["unique_identifier"],
            display_name=comment.get("display_name") or "",
            handle=comment.get("username"),
        ),
        post_id=str(comment["video_id"]),
        comment_id=str(comment["comment_id"]),
        parent_comment_id=str(parent_id) if parent_id else None,
        text=comment.get("text") or "",
        sent_at=parse_timestamp(comment["create_time"]),
    )
