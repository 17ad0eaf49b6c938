from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.core.database import db
from shopbell.schemas.contacts import AddressBookRequest, AddressBookResponse
from shopbell.services.customers import saved_contacts

blueprint = Blueprint("address_book", __name__, url_prefix="/api/v1/address-book")


@blueprint.get("")
@define_operation(tags=["AddressBook"])
def get_address_book() -> AddressBookResponse:
    """Return how many numbers were uploaded from the phone, and when."""
    return saved_contacts.get_address_book_status(get_current_business())


@blueprint.put("")
@define_operation(tags=["AddressBook", "Contacts"])
@limiter.limit("20 per hour", key_func=get_business_key)
def replace_address_book(json: AddressBookRequest) -> AddressBookResponse:
    """Replace the uploaded numbers. Only their keyed hashes are stored."""
    saved_contacts.replace_address_book(get_current_business(), json)
    db.session.commit()
    return saved_contacts.get_address_book_status(get_current_business())


@blueprint.delete("")
@define_operation(tags=["AddressBook", "Contacts"])
def clear_address_book() -> None:
    """Delete the uploaded numbers."""
    request = AddressBookRequest(phone_numbers=[])
    saved_contacts.replace_address_book(get_current_business(), request)
    db.session.commit()
