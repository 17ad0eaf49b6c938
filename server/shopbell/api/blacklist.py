from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.core.database import db
from shopbell.schemas.blacklist import (
    BlacklistEntryPage,
    BlacklistEntryRequest,
    BlacklistEntryResponse,
)
from shopbell.schemas.common import PageQuery
from shopbell.services.customers import blacklist

blueprint = Blueprint("blacklist", __name__, url_prefix="/api/v1/blacklist-entries")


@blueprint.get("")
@define_operation(tags=["Blacklist", "Contacts"])
def list_blacklist_entries(query: PageQuery) -> BlacklistEntryPage:
    """List the blacklist entries and the blocked contacts, newest first."""
    return BlacklistEntryPage.model_validate(blacklist.list_items(get_current_business(), query))


@blueprint.post("")
@define_operation(tags=["Blacklist"], status=201)
def create_blacklist_entry(json: BlacklistEntryRequest) -> BlacklistEntryResponse:
    """Add a phone number, handle or profile address."""
    entry = blacklist.add_entry(get_current_business(), json.channel_kind, json.identifier)
    db.session.commit()
    return BlacklistEntryResponse.model_validate(entry)


@blueprint.delete("/<uuid:entry_id>")
@define_operation(tags=["Blacklist"])
def delete_blacklist_entry(entry_id: UUID) -> None:
    """Remove an entry, or unblock the contact that has this id."""
    blacklist.remove_item(get_current_business(), entry_id)
    db.session.commit()
