"""Row locks are taken in this order: contact, conversation, subject, business, products by id.

The subject is an order or an appointment. Its lock also guards its payment and receipts.
"""

from typing import TypeVar
from uuid import UUID

from shopbell.core.errors import NotFoundError
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.payment import PayableRecord
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.customers.contacts import lock_contact_conversations
from shopbell.services.records import lock_owned_record, lock_record

SubjectT = TypeVar("SubjectT", bound=PayableRecord)


def lock_subject(subject: SubjectT) -> SubjectT:
    """Lock and reload the conversation of `subject`, then `subject` with its payment."""
    if subject.conversation_id is not None:
        lock_record(Conversation, subject.conversation_id)
    if lock_record(type(subject), subject.id) is None:
        raise NotFoundError
    return subject


def lock_customer(business: Business, contact_id: UUID) -> tuple[Contact, Conversation | None]:
    """Return the contact and its newest conversation, or None where a channel forbids orders."""
    contact = lock_owned_record(Contact, business, contact_id)
    if not get_capabilities(contact.channel).allows_orders:
        return contact, None
    conversations = lock_contact_conversations(contact)
    return contact, max(conversations, key=lambda item: item.last_message_at, default=None)
