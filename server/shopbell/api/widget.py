from collections.abc import Callable

from flask import Blueprint

from shopbell.api.support.operations import View, define_operation
from shopbell.api.support.rate_limits import limiter
from shopbell.api.support.uploads import define_upload_operation
from shopbell.api.widget_access import (
    apply_cors_policy,
    authenticate_visitor,
    authorize_widget_key,
    get_current_visitor,
)
from shopbell.core.database import db
from shopbell.schemas.common import PageQuery
from shopbell.schemas.widget import (
    ReadState,
    VisitorAttachmentForm,
    VisitorMessagePage,
    VisitorMessageRequest,
    VisitorMessageResponse,
    VisitorSessionRequest,
    VisitorSessionResponse,
    VisitorUpdateRequest,
    WidgetConfigResponse,
)
from shopbell.services.media.files import store_upload
from shopbell.services.visitors import visitor_chats
from shopbell.services.visitors.visitor_sessions import create_visitor, issue_visitor_token

blueprint = Blueprint("widget", __name__, url_prefix="/widget")
blueprint.after_request(apply_cors_policy)


def limit_rate(*, per_visitor: str, per_address: str) -> Callable[[View], View]:
    """An address has the higher limit, because a mobile network shares one among many people."""
    limit_visitor = limiter.limit(per_visitor, key_func=lambda: get_current_visitor().id)
    limit_address = limiter.limit(per_address)
    return lambda view: limit_visitor(limit_address(view))


@blueprint.get("/<widget_key>/config")
@define_operation(tags=["Widget"], authenticate=None)
@limiter.limit("600 per minute")
def get_widget_config(widget_key: str) -> WidgetConfigResponse:
    """Return what the bubble shows before a chat starts. After an error it stays hidden."""
    channel = authorize_widget_key(widget_key)
    return WidgetConfigResponse(
        business_name=channel.business.name,
        language=channel.business.language,
        is_bot_active=not (channel.paused or channel.business.bot_paused),
    )


@blueprint.post("/<widget_key>/sessions")
@define_operation(tags=["Widget"], status=201, authenticate=None)
@limiter.limit("20 per minute;200 per hour")
def create_visitor_session(widget_key: str, json: VisitorSessionRequest) -> VisitorSessionResponse:
    """Issue a new visitor's token. The inbox shows nothing until the visitor writes."""
    visitor = create_visitor(authorize_widget_key(widget_key), json.display_name or "")
    return VisitorSessionResponse(token=issue_visitor_token(visitor))


@blueprint.put("/visitor")
@define_operation(tags=["Widget"], authenticate=authenticate_visitor)
@limit_rate(per_visitor="10 per minute", per_address="60 per minute")
def update_visitor(json: VisitorUpdateRequest) -> VisitorSessionResponse:
    """Set the visitor's name and return a token that carries it."""
    visitor = visitor_chats.rename_visitor(get_current_visitor(), json.display_name)
    db.session.commit()
    return VisitorSessionResponse(token=issue_visitor_token(visitor))


@blueprint.get("/messages")
@define_operation(tags=["Widget"], authenticate=authenticate_visitor)
@limit_rate(per_visitor="300 per minute", per_address="1200 per minute")
def list_visitor_messages(query: PageQuery) -> VisitorMessagePage:
    """List the visitor's chat, newest first."""
    page = visitor_chats.list_messages(get_current_visitor(), query)
    return VisitorMessagePage.model_validate(page)


@blueprint.post("/messages")
@define_operation(tags=["Widget"], status=201, authenticate=authenticate_visitor)
@limit_rate(per_visitor="20 per minute;200 per hour", per_address="60 per minute;1000 per hour")
def send_visitor_message(json: VisitorMessageRequest) -> VisitorMessageResponse:
    """Send the visitor's text."""
    message = visitor_chats.send_message(get_current_visitor(), json.client_id, json.text)
    db.session.commit()
    return VisitorMessageResponse.model_validate(message)


@limit_rate(per_visitor="10 per minute;30 per day", per_address="20 per minute;100 per day")
def count_upload() -> None:
    """The decorator counts the call, and raises past a limit."""


def authorize_upload() -> None:
    """Apply the rate limits before the body is read. A limit on the view applies after it."""
    authenticate_visitor()
    count_upload()


@blueprint.post("/attachments")
@define_upload_operation(tags=["Widget"], authenticate=authorize_upload)
def send_visitor_attachment(form: VisitorAttachmentForm) -> VisitorMessageResponse:
    """Send the visitor's file, of at most 25 MB."""
    visitor = get_current_visitor()
    message = visitor_chats.find_sent_message(visitor, form.client_id)
    db.session.commit()
    if message is None:
        media_file = store_upload(visitor.channel.business_id, form.file)
        message = visitor_chats.send_message(visitor, form.client_id, media_file=media_file)
        db.session.commit()
    return VisitorMessageResponse.model_validate(message)


@blueprint.post("/messages/read")
@define_operation(tags=["Widget"], authenticate=authenticate_visitor)
@limit_rate(per_visitor="120 per minute", per_address="600 per minute")
def mark_visitor_messages_read(json: ReadState) -> None:
    """Record that the visitor saw the business's messages up to `sequence`."""
    visitor_chats.mark_messages_read(get_current_visitor(), json)
    db.session.commit()
