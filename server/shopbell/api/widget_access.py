"""Authentication, the Origin check and CORS for the website bubble."""

from typing import cast

from flask import Response, g, request
from flask_cors import cross_origin

from shopbell.api.support.authentication import get_bearer_token
from shopbell.core.errors import ForbiddenError
from shopbell.core.owner_text import OwnerText
from shopbell.models.channel import Channel
from shopbell.services.visitors import visitor_origins, visitor_sessions
from shopbell.services.visitors.visitor_sessions import Visitor

PREFLIGHT_MAX_AGE_SECONDS = 7200


def check_origin(channel: Channel) -> None:
    """Accept a request without Origin: a browser sends it whenever another site's script calls."""
    origin = request.origin
    g.is_origin_allowed = origin is None or visitor_origins.is_origin_allowed(channel, origin)
    if not g.is_origin_allowed:
        raise ForbiddenError(
            "origin_not_allowed", OwnerText("This chat isn't set up for this website.")
        )


def authorize_widget_key(widget_key: str) -> Channel:
    channel = visitor_sessions.get_channel_by_widget_key(widget_key)
    check_origin(channel)
    return channel


def authorize_visitor_token(token: str) -> Visitor:
    visitor = visitor_sessions.authenticate_visitor_token(token)
    check_origin(visitor.channel)
    return visitor


def authenticate_visitor() -> None:
    g.visitor = authorize_visitor_token(get_bearer_token())


def get_current_visitor() -> Visitor:
    return cast(Visitor, g.visitor)


@cross_origin(
    allow_headers=["Authorization", "Content-Type"],
    methods=["GET", "POST", "PUT"],
    max_age=PREFLIGHT_MAX_AGE_SECONDS,
    automatic_options=False,
)
def allow_request_origin(response: Response) -> Response:
    return response


def apply_cors_policy(response: Response) -> Response:
    """Owners change their domains at run time, so Flask-CORS is applied per response.

    A preflight has no token, and an expired token names no channel. The page may read such a
    response, which holds no data, if any bubble allows its origin.
    """
    response.vary.add("Origin")
    response.cache_control.no_store = True
    if request.origin is None:
        return response
    is_allowed = g.get("is_origin_allowed")
    # After a server error, the database may be unusable.
    if is_allowed is None and response.status_code < 500:
        is_allowed = visitor_origins.is_origin_registered(request.origin)
    return allow_request_origin(response) if is_allowed else response
