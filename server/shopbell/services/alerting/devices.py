from typing import Any

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from shopbell.core.database import db
from shopbell.models.device import Device
from shopbell.models.user import AuthSession
from shopbell.services.records import acquire_advisory_lock


def upsert_device(auth_session: AuthSession, changes: dict[str, Any]) -> Device:
    if push_token := changes.get("push_token"):
        release_push_token(push_token, auth_session)
    values = {"auth_session_id": auth_session.id, **changes}
    return db.session.scalars(
        insert(Device)
        .values(business_id=auth_session.user.business.id, **values)
        .on_conflict_do_update(index_elements=[Device.auth_session_id], set_=values)
        .returning(Device)
    ).one()


def release_push_token(push_token: str, new_session: AuthSession) -> None:
    """A phone that signed out while offline still has its token on the earlier session."""
    acquire_advisory_lock(f"push_token:{push_token}")
    db.session.execute(
        delete(Device).where(
            Device.push_token == push_token, Device.auth_session_id != new_session.id
        )
    )
