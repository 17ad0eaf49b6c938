from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.models.contact import Contact
from shopbell.schemas.contacts import ContactResponse, ContactUpdateRequest
from shopbell.services import contacts
from shopbell.services.records import lock_owned_record

blueprint = Blueprint("contacts", __name__, url_prefix="/api/v1/contacts")


@blueprint.patch("/<uuid:contact_id>")
@define_operation(tags=["Contacts"])
def update_contact(contact_id: UUID, json: ContactUpdateRequest) -> ContactResponse:
    """Block or unblock a contact, or mark it as saved."""
    contact = lock_owned_record(Contact, get_current_business(), contact_id)
    contacts.update_contact(contact, json.get_changes())
    db.session.commit()
    return ContactResponse.model_validate(contact)
