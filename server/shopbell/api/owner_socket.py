"""The owner's Socket.IO namespace. Each phone joins the room of its business."""

from typing import Any

from flask_socketio import ConnectionRefusedError, join_room

from shopbell.api.support.socket_server import get_handshake_token, get_socket_id, socketio
from shopbell.core.database import db
from shopbell.core.errors import UnauthorizedError
from shopbell.core.events import OWNER_NAMESPACE
from shopbell.services.accounts import auth_sessions


def connect_owner(auth: Any = None) -> None:
    try:
        auth_session = auth_sessions.authenticate_owner_token(get_handshake_token(auth))
    except UnauthorizedError as error:
        raise ConnectionRefusedError(error.code) from error
    auth_sessions.add_socket_connection(auth_session, get_socket_id())
    db.session.commit()
    join_room(str(auth_session.user.business.id))


def disconnect_owner(_reason: str) -> None:
    auth_sessions.remove_socket_connection(get_socket_id())
    db.session.commit()


socketio.on_event("connect", connect_owner, OWNER_NAMESPACE)
socketio.on_event("disconnect", disconnect_owner, OWNER_NAMESPACE)
