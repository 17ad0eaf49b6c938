from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal

from markupsafe import Markup

from shopbell.models.listing import Listing

# The description is part of every prompt about the listing.
MAX_DESCRIPTION_LENGTH = 4000
# By the language of the marketplace's site.
SOLD_OUT_LABELS = {
    "de": "ausverkauft",
    "en": "sold out",
    "es": "agotado",
    "fr": "épuisé",
    "it": "esaurito",
    "nl": "uitverkocht",
    "pl": "wyprzedane",
    "tr": "tükendi",
}


@dataclass(frozen=True, kw_only=True)
class Variant:
    name: str
    price: Decimal
    available_quantity: int | None


def build_description(lines: Iterable[str | None]) -> str:
    return "\n".join(filter(None, lines))[:MAX_DESCRIPTION_LENGTH]


def strip_html(html: str) -> str:
    # The space keeps the words of adjacent elements apart. The result is never rendered as HTML.
    return Markup(html.replace("<", " <")).striptags()  # noqa: S704


def add_variants(listing: Listing, variants: Sequence[Variant], language: str) -> Listing:
    """Set the total stock, and the price if all variants share it. Describe each variant."""
    prices = {variant.price for variant in variants}
    quantities = [variant.available_quantity for variant in variants]
    is_stock_known = bool(variants) and None not in quantities
    lines = [
        describe_variant(variant, listing.currency, language)
        for variant in variants
        if variant.name
    ]
    return listing.model_copy(
        update={
            "price": prices.pop() if len(prices) == 1 else None,
            "available_quantity": sum(filter(None, quantities)) if is_stock_known else None,
            "description": build_description([*lines, listing.description]),
        }
    )


def describe_variant(variant: Variant, currency: str | None, language: str) -> str:
    availability = f" ({SOLD_OUT_LABELS[language]})" if variant.available_quantity == 0 else ""
    return f"{variant.name}: {variant.price} {currency}{availability}"
