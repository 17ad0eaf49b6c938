from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import joinedload

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.errors import UnauthorizedError
from shopbell.core.events import SocketDisconnect, add_pending_event
from shopbell.core.security import decode_token, encode_token
from shopbell.models.user import AuthSession, SocketConnection, User

OWNER_AUDIENCE = "owner"
SESSION_LIFETIME = timedelta(days=90)


def issue_owner_token(user: User) -> str:
    auth_session = AuthSession(user=user, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(auth_session)
    db.session.flush()
    # The app keys its offline data by `uid`, which outlives the session.
    return encode_token(
        OWNER_AUDIENCE, str(auth_session.id), auth_session.expires_at, uid=str(user.id)
    )


def authenticate_owner_token(token: str) -> AuthSession:
    auth_session = db.session.get(
        AuthSession,
        UUID(decode_token(OWNER_AUDIENCE, token)),
        options=[joinedload(AuthSession.user).joinedload(User.business)],
    )
    if auth_session is None:
        raise UnauthorizedError
    return auth_session


def revoke_session(auth_session: AuthSession) -> None:
    revoke_matching_sessions(AuthSession.id == auth_session.id)


def revoke_user_sessions(user: User) -> None:
    revoke_matching_sessions(AuthSession.user_id == user.id)


def revoke_expired_sessions() -> None:
    revoke_matching_sessions(AuthSession.expires_at <= get_current_time())


def revoke_matching_sessions(condition: ColumnElement[bool]) -> None:
    socket_ids = select(SocketConnection.socket_id).join(AuthSession).where(condition)
    for socket_id in db.session.scalars(socket_ids):
        add_pending_event(SocketDisconnect(socket_id))
    db.session.execute(delete(AuthSession).where(condition))


def add_socket_connection(auth_session: AuthSession, socket_id: str) -> None:
    db.session.add(SocketConnection(auth_session_id=auth_session.id, socket_id=socket_id))


def remove_socket_connection(socket_id: str) -> None:
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))
