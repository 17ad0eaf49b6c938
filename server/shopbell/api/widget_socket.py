"""The bubble's Socket.IO namespace. Each browser tab joins the room of its visitor."""

from typing import Any

import limits
from flask_limiter.util import get_remote_address
from flask_socketio import ConnectionRefusedError, emit, join_room

from shopbell.api.support.socket_server import (
    get_handshake_token,
    get_socket_id,
    limit_handshakes,
    socketio,
)
from shopbell.api.widget_access import authorize_visitor_token
from shopbell.core.database import db
from shopbell.core.errors import ApiError
from shopbell.core.events import VISITOR_NAMESPACE
from shopbell.services.visitors.visitor_chats import get_typing_state
from shopbell.services.visitors.visitor_connections import (
    add_visitor_connection,
    remove_visitor_connection,
)

VISITOR_CONNECTION_LIMIT = limits.parse("60 per minute")
ADDRESS_CONNECTION_LIMIT = limits.parse("300 per minute")


def connect_visitor(auth: Any = None) -> None:
    limit_handshakes(ADDRESS_CONNECTION_LIMIT, VISITOR_NAMESPACE, get_remote_address())
    try:
        visitor = authorize_visitor_token(get_handshake_token(auth))
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from error
    limit_handshakes(VISITOR_CONNECTION_LIMIT, VISITOR_NAMESPACE, visitor.id)
    add_visitor_connection(visitor.channel.business_id, get_socket_id())
    db.session.commit()
    join_room(visitor.id)
    emit("typing", get_typing_state(visitor).model_dump(mode="json"), ignore_queue=True)


def disconnect_visitor(_reason: str) -> None:
    remove_visitor_connection(get_socket_id())
    db.session.commit()


socketio.on_event("connect", connect_visitor, VISITOR_NAMESPACE)
socketio.on_event("disconnect", disconnect_visitor, VISITOR_NAMESPACE)
