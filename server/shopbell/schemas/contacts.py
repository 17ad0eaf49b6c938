from datetime import datetime
from uuid import UUID

from shopbell.core.schema import Schema
from shopbell.schemas.common import UNSET, UpdateRequest


class ContactUpdateRequest(UpdateRequest):
    blocked: bool = UNSET
    is_saved_contact: bool = UNSET


class ContactResponse(Schema):
    id: UUID
    channel_id: UUID
    external_user_id: str
    display_name: str
    handle: str | None
    phone: str | None
    language: str | None
    is_saved_contact: bool
    blocked: bool
    first_seen: datetime
    last_seen: datetime
