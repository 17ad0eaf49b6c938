from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.comment import CommentReply
from shopbell.schemas.comments import (
    CommentPage,
    CommentQuery,
    CommentReplyRequest,
    CommentResponse,
    CommentSummaryResponse,
    CommentUpdateRequest,
    PostPage,
)
from shopbell.schemas.common import PageQuery
from shopbell.services.commenting import comment_moderation
from shopbell.services.commenting.comments import serialize_comment
from shopbell.services.records import get_owned_record, lock_owned_record

blueprint = Blueprint("comments", __name__, url_prefix="/api/v1/comments")


@blueprint.get("")
@define_operation(tags=["Comments"])
def list_comments(query: CommentQuery) -> CommentPage:
    """List comments with their replies, newest first."""
    page = comment_moderation.list_comments(get_current_business(), query)
    return CommentPage(items=list(map(serialize_comment, page.items)), next_cursor=page.next_cursor)


@blueprint.get("/posts")
@define_operation(tags=["CommentPosts"])
def list_comment_posts(query: PageQuery) -> PostPage:
    """List the posts that have comments, most recently commented first."""
    return PostPage.model_validate(comment_moderation.list_posts(get_current_business(), query))


@blueprint.get("/summary")
@define_operation(tags=["CommentSummary"])
def get_comment_summary() -> CommentSummaryResponse:
    """Count flagged comments."""
    flagged_count = comment_moderation.count_flagged_comments(get_current_business())
    return CommentSummaryResponse(needs_attention_count=flagged_count)


@blueprint.get("/<uuid:comment_id>")
@define_operation(tags=["Comments"])
def get_comment(comment_id: UUID) -> CommentResponse:
    """Return one comment by its `id`."""
    return serialize_comment(get_owned_record(CommentReply, get_current_business(), comment_id))


@blueprint.patch("/<uuid:comment_id>")
@define_operation(tags=["Comments", "CommentSummary"])
def update_comment(comment_id: UUID, json: CommentUpdateRequest) -> CommentResponse:
    """Clear a comment's flag."""
    comment = lock_owned_record(CommentReply, get_current_business(), comment_id)
    comment_moderation.clear_flag(comment)
    db.session.commit()
    return serialize_comment(comment)


@blueprint.put("/<uuid:comment_id>/reply")
@define_operation(tags=["Comments", "CommentSummary"])
def set_comment_reply(comment_id: UUID, json: CommentReplyRequest) -> CommentResponse:
    """Answer a comment, edit its reply or retry it. `comment.updated` reports the outcome."""
    comment = lock_owned_record(CommentReply, get_current_business(), comment_id)
    comment_moderation.set_reply_text(comment, json.text)
    db.session.commit()
    return serialize_comment(comment)


@blueprint.post("/<uuid:comment_id>/hide")
@define_operation(tags=["Comments", "CommentSummary"])
def hide_comment_reply(comment_id: UUID) -> CommentResponse:
    """Hide or delete the business's reply. `comment.updated` reports the outcome."""
    comment = lock_owned_record(CommentReply, get_current_business(), comment_id)
    comment_moderation.hide_reply(comment)
    db.session.commit()
    return serialize_comment(comment)
