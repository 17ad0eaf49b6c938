from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.schemas.search import MessageMatchPage, MessageSearchQuery
from shopbell.services.messaging import search

blueprint = Blueprint("search", __name__, url_prefix="/api/v1")


@blueprint.get("/messages/search")
@define_operation(tags=["Contacts"])
@limiter.limit("300 per minute", key_func=get_business_key)
def search_messages(query: MessageSearchQuery) -> MessageMatchPage:
    """Search the text and transcripts of all messages, newest first."""
    return search.search_messages(get_current_business(), query)
