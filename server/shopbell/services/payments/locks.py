"""Row locks are taken in this order: contact, conversation, subject, business, products by id.

The subject is an order or an appointment. Its lock also guards its payment and receipts.
"""

from typing import NamedTuple, TypeVar
from uuid import UUID

from shopbell.core.errors import InvalidFieldError, NotFoundError
from shopbell.core.owner_text import OwnerText
from shopbell.models.business import Business
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.payment import PayableRecord
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.customers.contacts import lock_contact_conversations
from shopbell.services.records import lock_owned_record, lock_record

SubjectT = TypeVar("SubjectT", bound=PayableRecord)


class SubjectCustomer(NamedTuple):
    contact: Contact | None = None
    # None also where the contact's channel forbids orders.
    conversation: Conversation | None = None
    walk_in_name: str = ""


def lock_subject(subject: SubjectT) -> SubjectT:
    """Lock and reload the conversation of `subject`, then `subject` with its payment."""
    if subject.conversation_id is not None:
        lock_record(Conversation, subject.conversation_id)
    if lock_record(type(subject), subject.id) is None:
        raise NotFoundError
    return subject


def lock_customer(
    business: Business, contact_id: UUID | None, walk_in_name: str
) -> SubjectCustomer:
    """Resolve the customer whom the owner chose. `walk_in_name` applies without `contact_id`."""
    if contact_id is None:
        if not walk_in_name:
            raise InvalidFieldError("customerName", OwnerText("Choose a customer or enter a name."))
        return SubjectCustomer(walk_in_name=walk_in_name)
    contact = lock_owned_record(Contact, business, contact_id)
    if not get_capabilities(contact.channel).allows_orders:
        return SubjectCustomer(contact)
    conversations = lock_contact_conversations(contact)
    newest_conversation = max(conversations, key=lambda item: item.last_message_at, default=None)
    return SubjectCustomer(contact, newest_conversation)
