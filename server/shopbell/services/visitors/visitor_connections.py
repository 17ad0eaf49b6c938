from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.core.events import VISITOR_NAMESPACE, SocketDisconnect, add_pending_event
from shopbell.models.business import Business
from shopbell.models.visitor_connection import VisitorConnection
from shopbell.services.records import select_owned

# A process that crashes leaves its rows behind.
RETENTION_PERIOD = timedelta(days=30)


def add_visitor_connection(business_id: UUID, socket_id: str) -> None:
    db.session.add(VisitorConnection(business_id=business_id, socket_id=socket_id))


def remove_visitor_connection(socket_id: str) -> None:
    db.session.execute(delete(VisitorConnection).filter_by(socket_id=socket_id))


def close_visitor_connections(business: Business) -> None:
    for connection in db.session.scalars(select_owned(VisitorConnection, business)):
        add_pending_event(SocketDisconnect(connection.socket_id, VISITOR_NAMESPACE))


def delete_stale_connections() -> None:
    is_stale = VisitorConnection.created_at < get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(VisitorConnection).where(is_stale))
