"""The owner's address books, stored as keyed hashes of normalized identifiers."""

import re
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from shopbell.channels.events import Customer, SavedContactChanged
from shopbell.core.database import db
from shopbell.core.security import compute_keyed_hash
from shopbell.core.threads import run_in_thread
from shopbell.models.business import Business
from shopbell.models.channel import Channel
from shopbell.models.contact import Contact
from shopbell.models.saved_identifier import SavedIdentifier
from shopbell.schemas.contacts import AddressBookRequest, AddressBookResponse
from shopbell.services.customers.contacts import find_contact, update_contact, upsert_contact
from shopbell.services.customers.identifiers import get_phone_region, normalize_identifier
from shopbell.services.records import select_owned

PHONE_SOURCE = "phone"
E164_NUMBER = re.compile(r"\+[0-9]{7,15}")
MAX_NUMBER_LENGTH = 40
# normalize_identifier never changes this many final digits of a number.
SUFFIX_LENGTH = 7
SELECT_HAS_IDENTIFIER = select(
    exists().where(
        SavedIdentifier.business_id == bindparam("business_id"),
        SavedIdentifier.identifier_hash.in_(bindparam("hashes")),
    )
)


def hash_identifier(business_id: UUID, normalized_identifier: str) -> str:
    """Include `business_id`, so that one number cannot be correlated across businesses."""
    return compute_keyed_hash(f"{business_id}:{normalized_identifier}")


def list_customer_hashes(channel: Channel, customer: Customer) -> list[str]:
    user_ids = [customer.external_user_id, *customer.previous_user_ids]
    identifiers = {f"{channel.provider}:{user_id}" for user_id in user_ids}
    if customer.phone:
        identifiers.add(normalize_identifier(customer.phone))
    return sorted(hash_identifier(channel.business_id, identifier) for identifier in identifiers)


def add_identifiers(business_id: UUID, source: str, hashes: Collection[str]) -> None:
    rows = [
        {"business_id": business_id, "source": source, "identifier_hash": identifier_hash}
        for identifier_hash in hashes
    ]
    if rows:
        db.session.execute(insert(SavedIdentifier).on_conflict_do_nothing(), rows)


def delete_channel_identifiers(channel: Channel, hashes: Collection[str] | None = None) -> None:
    """Delete `hashes` from the channel's address book, or all of it if `hashes` is None."""
    statement = delete(SavedIdentifier).filter_by(
        business_id=channel.business_id, source=str(channel.id)
    )
    if hashes is not None:
        statement = statement.where(SavedIdentifier.identifier_hash.in_(hashes))
    db.session.execute(statement)


def is_saved_customer(channel: Channel, customer: Customer) -> bool:
    hashes = list_customer_hashes(channel, customer)
    parameters = {"business_id": channel.business_id, "hashes": hashes}
    return db.session.scalars(SELECT_HAS_IDENTIFIER, parameters).one()


def mark_contact_if_saved(channel: Channel, customer: Customer) -> None:
    """Apply the address books to a customer who was saved before writing for the first time."""
    if is_saved_customer(channel, customer):
        contact = upsert_contact(channel, customer)
        if not contact.has_saved_override:
            contact.is_saved_contact = True
        db.session.flush()


def apply_saved_contact_change(channel: Channel, event: SavedContactChanged) -> None:
    customer = event.customer
    hashes = list_customer_hashes(channel, customer)
    if event.is_saved:
        add_identifiers(channel.business_id, str(channel.id), hashes)
    else:
        delete_channel_identifiers(channel, hashes)
    contact = find_contact(channel, customer)
    if contact is None and customer.phone:
        statement = select(Contact).filter_by(channel_id=channel.id, phone=customer.phone)
        contact = db.session.scalar(statement)
    if contact is not None and not contact.has_saved_override:
        update_contact(contact, {"is_saved_contact": is_saved_customer(channel, customer)})


def get_address_book_status(business: Business) -> AddressBookResponse:
    number_count, uploaded_at = db.session.execute(
        select(func.count(), func.max(SavedIdentifier.created_at)).where(
            SavedIdentifier.business_id == business.id, SavedIdentifier.source == PHONE_SOURCE
        )
    ).one()
    return AddressBookResponse(number_count=number_count, uploaded_at=uploaded_at)


def replace_address_book(business: Business, request: AddressBookRequest) -> None:
    """Replace the numbers uploaded from the phone. Service codes and other text are skipped."""
    region = request.region or get_phone_region(business)
    spellings = {text for text in request.phone_numbers if len(text) <= MAX_NUMBER_LENGTH}
    identifiers = run_in_thread(lambda: {normalize_identifier(text, region) for text in spellings})
    numbers = list(filter(E164_NUMBER.fullmatch, identifiers))
    db.session.execute(
        delete(SavedIdentifier).filter_by(business_id=business.id, source=PHONE_SOURCE)
    )
    hashes = sorted(hash_identifier(business.id, number) for number in numbers)
    add_identifiers(business.id, PHONE_SOURCE, hashes)
    update_saved_flags(business, {number[-SUFFIX_LENGTH:] for number in numbers})


def update_saved_flags(business: Business, phone_suffixes: Collection[str]) -> None:
    """Recompute is_saved_contact where it is set, or the phone ends in one of `phone_suffixes`."""
    statement = select(SavedIdentifier.identifier_hash).filter_by(business_id=business.id)
    saved_hashes = set(db.session.scalars(statement))
    has_suffix = func.right(Contact.phone, SUFFIX_LENGTH).in_(phone_suffixes)
    candidates = select_owned(Contact, business).where(
        Contact.phone.is_not(None),
        ~Contact.has_saved_override,
        Contact.is_saved_contact | has_suffix,
    )
    for contact in db.session.scalars(candidates).all():
        customer = Customer(external_user_id=contact.external_user_id, phone=contact.phone)
        hashes = list_customer_hashes(contact.channel, customer)
        contact.is_saved_contact = not saved_hashes.isdisjoint(hashes)
