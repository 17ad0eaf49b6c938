from uuid import UUID

from pydantic import Field

from shopbell.core.schema import Schema
from shopbell.schemas.contacts import ContactListItem
from shopbell.schemas.orders import CurrencyTotal


class ContactDetailResponse(ContactListItem):
    notes: str
    is_blacklisted: bool = Field(description="A blacklist entry matches, whatever `blocked` is.")
    follow_ups_stopped: bool = Field(description="The customer opted out of follow-ups.")
    order_count: int
    appointment_count: int
    total_spent: list[CurrencyTotal] = Field(description="The business's currency comes first.")


class ContactDeletion(Schema):
    id: UUID
    conversation_ids: list[UUID]
