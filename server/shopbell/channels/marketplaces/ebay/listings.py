"""A conversation's listing, from the Browse API."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

import structlog

from shopbell.channels.errors import ProviderError
from shopbell.channels.marketplaces.ebay.client import EbayClient
from shopbell.channels.marketplaces.errors import RequestRefusedError
from shopbell.channels.marketplaces.listings import (
    Variant,
    add_variants,
    build_description,
    strip_html,
)
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.models.listing import Listing

ITEM_PATH = "/buy/browse/v1/item"
ITEM_GROUP_ERROR_ID = 11006
# By `listingMarketplaceId`. The default is English.
SITE_LANGUAGES = {
    "EBAY_AT": "de",
    "EBAY_CH": "de",
    "EBAY_DE": "de",
    "EBAY_ES": "es",
    "EBAY_FR": "fr",
    "EBAY_IT": "it",
    "EBAY_NL": "nl",
    "EBAY_PL": "pl",
}

logger = structlog.get_logger()


@dataclass(frozen=True)
class ConversationSubject:
    listing: Listing | None = None
    seller_username: str | None = None


def fetch_subject(client: EbayClient, conversation: dict[str, Any]) -> ConversationSubject:
    item_id = conversation.get("referenceId")
    if not item_id:
        return ConversationSubject()
    try:
        with convert_malformed_response():
            items = fetch_items(client, item_id)
            seller = items[0].get("seller") or {}
            return ConversationSubject(parse_items(item_id, items), seller.get("username"))
    except ProviderError as error:
        # The Browse API has a daily quota of its own, which must not block messages.
        logger.warning("listing_unreadable", error=str(error))
        title = conversation.get("conversationTitle") or item_id
        return ConversationSubject(Listing(external_id=item_id, title=title))


def fetch_items(client: EbayClient, item_id: str) -> Any:
    """Return the listing's one item, or an item for each of its variations."""
    try:
        path = f"{ITEM_PATH}/get_item_by_legacy_id"
        return [client.call_as_application("GET", path, params={"legacy_item_id": item_id})]
    except RequestRefusedError as error:
        if error.code != ITEM_GROUP_ERROR_ID:
            raise
    path = f"{ITEM_PATH}/get_items_by_item_group"
    return client.call_as_application("GET", path, params={"item_group_id": item_id})["items"]


def parse_items(item_id: str, items: list[dict[str, Any]]) -> Listing:
    first_item = items[0]
    common_aspects = [
        aspect
        for aspect in format_aspects(first_item)
        if all(aspect in format_aspects(item) for item in items)
    ]
    summary = first_item.get("shortDescription") or strip_html(first_item.get("description") or "")
    price = first_item["price"]
    listing = Listing(
        external_id=item_id,
        title=first_item["title"],
        description=build_description([first_item.get("condition"), *common_aspects, summary]),
        currency=price.get("convertedFromCurrency") or price["currency"],
        url=first_item.get("itemWebUrl"),
    )
    language = SITE_LANGUAGES.get(first_item.get("listingMarketplaceId", ""), "en")
    return add_variants(listing, [parse_variant(item, common_aspects) for item in items], language)


def parse_variant(item: dict[str, Any], common_aspects: list[str]) -> Variant:
    availability = (item.get("estimatedAvailabilities") or [{}])[0]
    is_sold_out = availability.get("estimatedAvailabilityStatus") == "OUT_OF_STOCK"
    # `value` is converted to US dollars for a listing on another country's site.
    price = item["price"].get("convertedFromValue") or item["price"]["value"]
    return Variant(
        name=", ".join(aspect for aspect in format_aspects(item) if aspect not in common_aspects),
        price=Decimal(price),
        available_quantity=0 if is_sold_out else availability.get("estimatedAvailableQuantity"),
    )


def format_aspects(item: dict[str, Any]) -> list[str]:
    return [f"{aspect['name']}: {aspect['value']}" for aspect in item.get("localizedAspects") or []]
