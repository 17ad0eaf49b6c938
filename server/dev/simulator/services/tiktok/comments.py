import json
from typing import Any

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.simulator.channel import SAMPLE_POSTS, SimulatedCommentChannel
from dev.simulator.services.tiktok.accounts import TikTokAccountApi, build_response, raise_error
from dev.simulator.state import SimulatedAccount, SimulatedComment, SimulatedCustomer

MAX_REPLY_LENGTH = 150


class TikTokCommentApi(TikTokAccountApi, SimulatedCommentChannel):
    def add_routes(self, blueprint: Blueprint) -> None:
        super().add_routes(blueprint)
        blueprint.get("/business/video/list/")(self.list_videos)
        blueprint.get("/business/comment/list/")(self.list_video_comments)
        blueprint.post("/business/comment/reply/create/")(self.create_reply)
        blueprint.post("/business/comment/delete/")(self.delete_own_comment)

    def publish_comments(self, comments: list[SimulatedComment], action: str = "insert") -> None:
        for comment in comments:
            # Ids are numbers here, and strings in the REST API.
            content = {
                "comment_id": int(comment.id),
                "video_id": int(comment.post_id),
                "comment_type": "reply" if comment.parent_id else "comment",
                "comment_action": action,
                "unique_identifier": get_author(comment).id,
                "timestamp": int(comment.created_at.timestamp() * 1000),
                "text": comment.text,
            }
            if comment.parent_id:
                content["parent_comment_id"] = int(comment.parent_id)
            self.post_event(comment.account, "comment.update", content)

    def remove_comment(self, comment: SimulatedComment) -> None:
        super().remove_comment(comment)
        self.publish_comments([comment], "delete")

    def get_comment(self, account: SimulatedAccount, comment_id: str) -> SimulatedComment:
        for comment in self.state.comments:
            if comment.account is account and comment.id == comment_id:
                return comment
        return raise_error(40007, "The comment does not exist.")

    def list_videos(self) -> ResponseReturnValue:
        account = self.authenticate_account()
        video_ids = json.loads(request.args.get("filters", "{}")).get("video_ids", SAMPLE_POSTS)
        profile_url = f"https://www.tiktok.com/@shop{account.id}"
        videos = [
            {"item_id": item_id, "caption": caption, "share_url": f"{profile_url}/video/{item_id}"}
            for item_id, caption in SAMPLE_POSTS.items()
            if item_id in video_ids
        ]
        return build_response(videos=videos, cursor=0, has_more=False)

    def list_video_comments(self) -> ResponseReturnValue:
        account = self.authenticate_account()
        comment_ids = json.loads(request.args.get("comment_ids", "[]"))
        comments = [
            build_comment(comment)
            for comment in self.state.comments
            if comment.account is account
            and comment.post_id == request.args["video_id"]
            and (not comment_ids or comment.id in comment_ids)
        ]
        return build_response(comments=comments[:20], cursor=20, has_more=len(comments) > 20)

    def create_reply(self) -> ResponseReturnValue:
        account = self.authenticate_account()
        self.raise_send_fault()
        body = request.get_json()
        parent = self.get_comment(account, body["comment_id"])
        if body["video_id"] != parent.post_id or not 0 < len(body["text"]) <= MAX_REPLY_LENGTH:
            raise_error(40002, "video_id or text is invalid.")
        reply = SimulatedComment(
            account=account,
            author="api",
            post_id=parent.post_id,
            parent_id=parent.id,
            text=body["text"],
        )
        self.add_comment(reply)
        return build_response(**build_comment(reply))

    def delete_own_comment(self) -> ResponseReturnValue:
        comment = self.get_comment(self.authenticate_account(), request.get_json()["comment_id"])
        if comment.author == "customer":
            raise_error(40002, "Only the account's own comments can be deleted.")
        self.remove_comment(comment)
        return build_response()


def get_author(comment: SimulatedComment) -> SimulatedCustomer:
    """The business's unique_identifier differs from its business_id."""
    account = comment.account
    return comment.customer or SimulatedCustomer(name=account.name, id=f"user-{account.id}")


def build_comment(comment: SimulatedComment) -> dict[str, Any]:
    author = get_author(comment)
    return {
        "comment_id": comment.id,
        "video_id": comment.post_id,
        "unique_identifier": author.id,
        "username": author.handle or f"user{author.id}",
        "display_name": author.name,
        "text": comment.text,
        "create_time": str(int(comment.created_at.timestamp())),
        "status": "HIDDEN" if comment.is_hidden else "PUBLIC",
        "owner": comment.author != "customer",
    } | ({"parent_comment_id": comment.parent_id} if comment.parent_id else {})
