from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.contact import Contact
from shopbell.schemas.contact_records import ContactDetailResponse
from shopbell.schemas.contacts import (
    ContactPage,
    ContactQuery,
    ContactUpdateRequest,
)
from shopbell.services.customers import contact_deletion, contact_records, contacts
from shopbell.services.records import get_owned_record, lock_owned_record

blueprint = Blueprint("contacts", __name__, url_prefix="/api/v1/contacts")


@blueprint.get("")
@define_operation(tags=["Contacts", "Blacklist"])
def list_contacts(query: ContactQuery) -> ContactPage:
    """List or search contacts, most recently seen first."""
    return contact_records.list_contacts(get_current_business(), query)


@blueprint.get("/<uuid:contact_id>")
@define_operation(tags=["Contacts", "Blacklist", "Orders", "Appointments"])
def get_contact(contact_id: UUID) -> ContactDetailResponse:
    """Return a contact with the owner's notes and its totals."""
    business = get_current_business()
    contact = get_owned_record(Contact, business, contact_id)
    return contact_records.serialize_contact_detail(business, contact)


@blueprint.patch("/<uuid:contact_id>")
@define_operation(tags=["Contacts"])
def update_contact(contact_id: UUID, json: ContactUpdateRequest) -> ContactDetailResponse:
    """Block or unblock a contact, mark it as saved, or change its notes."""
    business = get_current_business()
    contact = lock_owned_record(Contact, business, contact_id)
    contacts.apply_owner_changes(contact, json.get_changes())
    db.session.commit()
    return contact_records.serialize_contact_detail(business, contact)


@blueprint.delete("/<uuid:contact_id>")
@define_operation(
    tags=["Contacts", "Conversations", "InboxSummary", "Alerts", "Orders", "Appointments"]
)
def delete_contact(contact_id: UUID) -> None:
    """Delete a contact with its messages and media. Its orders and appointments are kept."""
    business = get_current_business()
    contact_deletion.delete_contact(business, lock_owned_record(Contact, business, contact_id))
    db.session.commit()
