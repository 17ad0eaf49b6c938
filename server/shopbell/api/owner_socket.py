"""The owner's Socket.IO namespace. Each phone joins the room of its business."""

from typing import Any

import limits
from flask_limiter.util import get_remote_address
from flask_socketio import ConnectionRefusedError, join_room

from shopbell.api.support.socket_server import (
    get_handshake_token,
    get_socket_id,
    limit_handshakes,
    socketio,
)
from shopbell.core.database import db
from shopbell.core.errors import UnauthorizedError
from shopbell.core.events import OWNER_NAMESPACE
from shopbell.services.accounts import auth_sessions

ACCOUNT_CONNECTION_LIMIT = limits.parse("120 per minute")
ADDRESS_CONNECTION_LIMIT = limits.parse("1200 per minute")


def connect_owner(auth: Any = None) -> None:
    limit_handshakes(ADDRESS_CONNECTION_LIMIT, OWNER_NAMESPACE, get_remote_address())
    try:
        auth_session = auth_sessions.authenticate_owner_token(get_handshake_token(auth))
    except UnauthorizedError as error:
        raise ConnectionRefusedError(error.code) from error
    business_id = str(auth_session.user.business.id)
    limit_handshakes(ACCOUNT_CONNECTION_LIMIT, OWNER_NAMESPACE, business_id)
    auth_sessions.add_socket_connection(auth_session, get_socket_id())
    db.session.commit()
    join_room(business_id)


def disconnect_owner(_reason: str) -> None:
    auth_sessions.remove_socket_connection(get_socket_id())
    db.session.commit()


socketio.on_event("connect", connect_owner, OWNER_NAMESPACE)
socketio.on_event("disconnect", disconnect_owner, OWNER_NAMESPACE)
