"""Questions about what costs least, most, or no more than an amount."""

from collections.abc import Sequence
from itertools import chain

from shopbell.bot.built_in.booking.service_names import find_service_mentions
from shopbell.bot.built_in.booking.targets import list_services
from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.product_lists import group_variants, join_variant_names
from shopbell.bot.built_in.product_text import (
    MAX_ALTERNATIVE_COUNT,
    describe_products,
    find_similar_products,
    format_price,
)
from shopbell.bot.built_in.request import CustomerRequest, parse_request
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.labels import COMPARISON_INTENTS, Intent
from shopbell.bot.language.lexicon import collect_phrase_indexes
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.bot.validation.amounts import find_amounts, normalize_digits
from shopbell.services.words import split_words


def answer_price_comparison(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not request.has_intent(*COMPARISON_INTENTS) or request.topics:
        return None
    candidates = list_candidates(request, turn)
    if len(candidates) == 1:
        candidates = find_similar_products(candidates[0], turn)
    prices = {
        item: item.price for item in candidates if item.is_available and item.price is not None
    }
    if len(prices) < 2:
        return describe_products(candidates, "price", turn) if len(candidates) > 1 else None
    if len({item.currency for item in prices}) > 1:
        return None

    is_lowest = request.has_intent(Intent.LOWEST_PRICE)
    price = min(prices.values()) if is_lowest else max(prices.values())
    products = [item for item in prices if item.price == price]
    template = "lowest_price" if is_lowest else "highest_price"
    return render_comparison(
        "same_price" if len(products) == len(prices) else template, products, turn
    )


def answer_price_limit(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Answer "any cakes under $20?"."""
    phrases = load_dialog_phrases(turn.lexicon.language, "comparison")
    if request.topics or not phrases.find_matches(request.words):
        return None
    text = normalize_digits(request.text)
    amounts = find_amounts(text)
    if len(amounts) != 1:
        return None
    words = split_words(f"{text[: amounts[0].start]} {text[amounts[0].end :]}")
    phrase_indexes = collect_phrase_indexes(phrases.find_matches(words))
    subject = " ".join(word for index, word in enumerate(words) if index not in phrase_indexes)
    products = [
        product
        for product in list_candidates(parse_request(RequestText(subject), turn), turn)
        if product.is_available
        and product.price is not None
        and product.price <= max(amounts[0].values, default=0)
    ]
    return describe_products(products, "price", turn) if products else None


def list_candidates(request: CustomerRequest, turn: DialogTurn) -> Sequence[ProductInfo]:
    """Return what `request` names, else what the last reply named, else the whole range."""
    product_index, service_index = turn.tools.product_index, turn.tools.service_index
    mentions = find_service_mentions(request.words, turn)
    if set(request.subject_words) - {request.words[index] for index in mentions.token_indexes}:
        return []
    return (
        mentions.services
        or request.products
        or list_previous_candidates(request, turn)
        or list_services(turn.state.referent.product_ids, turn)
        or (product_index if turn.tools.is_shop else service_index).products
    )


def list_previous_candidates(request: CustomerRequest, turn: DialogTurn) -> list[ProductInfo]:
    """If the last reply had one price, "which is cheaper?" includes the reply before it."""
    products = turn.previous_products
    if request.has_intent(Intent.QUESTION) and len({item.price for item in products}) == 1:
        return list(dict.fromkeys(turn.get_products(turn.state.earlier_product_ids) + products))
    return products or turn.tools.product_index.find_products(turn.state.referent.name_words)


def render_comparison(template: str, products: list[ProductInfo], turn: DialogTurn) -> Answer:
    groups = group_variants(products)[:MAX_ALTERNATIVE_COUNT]
    named_products = list(chain(*groups))
    names = list(map(join_variant_names, groups))
    if other_count := len(products) - len(named_products):
        names.append(turn.render_text("comparison.other_count", count=other_count))
    turn.remember_products(named_products)
    text = turn.render_text(
        f"comparison.{template}",
        price=format_price(products[0], turn),
        products=turn.localizer.format_list(names),
    )
    return Answer(text, [product.source for product in named_products])
