from uuid import UUID

from sqlalchemy import bindparam, exists, insert, select

from shopbell.core.database import db
from shopbell.core.errors import ConflictError, InvalidFieldError
from shopbell.core.owner_text import OwnerText
from shopbell.models.blacklist import BlacklistEntry, BlacklistItem
from shopbell.models.business import Business
from shopbell.models.channel import ChannelKind
from shopbell.models.contact import Contact
from shopbell.schemas.common import PageQuery
from shopbell.services.customers.contacts import update_contact
from shopbell.services.customers.identifiers import get_phone_region, normalize_identifier
from shopbell.services.pagination import RowPage, fetch_page
from shopbell.services.records import count_rows, lock_business, lock_owned_record, select_owned

MAX_ENTRIES = 10_000
SELECT_HAS_ENTRY = select(
    exists().where(
        BlacklistEntry.business_id == bindparam("business_id"),
        BlacklistEntry.channel_kind == bindparam("channel_kind"),
        BlacklistEntry.identifier.in_(bindparam("identifiers")),
    )
)


def list_items(business: Business, query: PageQuery) -> RowPage[BlacklistItem]:
    statement = select(BlacklistItem).filter_by(business_id=business.id)
    return fetch_page(statement, query, [BlacklistItem.created_at, BlacklistItem.id])


def remove_item(business: Business, item_id: UUID) -> None:
    if db.session.scalar(select_owned(Contact, business).filter_by(id=item_id, blocked=True)):
        update_contact(lock_owned_record(Contact, business, item_id), {"blocked": False})
    else:
        db.session.delete(lock_owned_record(BlacklistEntry, business, item_id))


def add_entry(business: Business, channel_kind: ChannelKind, identifier: str) -> BlacklistEntry:
    """Insert the entry, or return the existing one for another spelling of `identifier`."""
    normalized_identifier = normalize_identifier(identifier, get_phone_region(business))
    if not normalized_identifier:
        raise InvalidFieldError("identifier", OwnerText("Enter a phone number or a username."))
    key = {
        "business_id": business.id,
        "channel_kind": channel_kind,
        "identifier": normalized_identifier,
    }
    lock_business(business)
    if existing_entry := db.session.scalar(select(BlacklistEntry).filter_by(**key)):
        return existing_entry
    if count_rows(BlacklistEntry, business) >= MAX_ENTRIES:
        raise ConflictError(
            "blacklist_limit_reached",
            OwnerText(
                "Your blacklist holds up to {count} entries. Remove one to add another.",
                count=MAX_ENTRIES,
            ),
        )
    return db.session.scalars(insert(BlacklistEntry).values(key).returning(BlacklistEntry)).one()


def is_blacklisted(contact: Contact) -> bool:
    identifiers = filter(None, [contact.external_user_id, contact.handle, contact.phone])
    # A numeric id can parse as a local number, so use the same region as add_entry.
    region = get_phone_region(contact.channel.business)
    parameters = {
        "business_id": contact.business_id,
        "channel_kind": contact.channel.kind,
        "identifiers": [normalize_identifier(value, region) for value in identifiers],
    }
    return db.session.scalars(SELECT_HAS_ENTRY, parameters).one()
