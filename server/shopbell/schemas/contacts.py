from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.schemas.channels import ChannelSummary
from shopbell.schemas.common import CLEAN_TEXT, UNSET, Page, PageQuery, UpdateRequest

SearchText = Annotated[str, Field(max_length=100), CLEAN_TEXT]


class ContactQuery(PageQuery):
    search: SearchText = Field(default="", description="A name, a handle or digits of a phone.")


class ContactUpdateRequest(UpdateRequest):
    blocked: bool = UNSET
    is_saved_contact: bool = UNSET
    notes: Annotated[str, Field(max_length=2000), CLEAN_TEXT] = UNSET


class ContactResponse(Schema):
    id: UUID
    business_id: UUID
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


class ContactListItem(ContactResponse):
    channel: ChannelSummary
    conversation_id: UUID | None = Field(description="The contact's most recent conversation.")


class ContactPage(Page[ContactListItem]):
    pass


class AddressBookRequest(Schema):
    phone_numbers: list[str] = Field(max_length=10_000)
    region: str | None = Field(
        default=None,
        pattern="^[A-Z]{2}$",
        description="The country of numbers without a calling code. Default: the business's.",
    )


class AddressBookResponse(Schema):
    number_count: int
    uploaded_at: datetime | None
