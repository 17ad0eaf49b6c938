"""Sentences about products, rendered from their rows."""

from collections.abc import Sequence
from itertools import chain

from shopbell.bot.built_in.product_lists import (
    ProductGroup,
    find_common_name,
    group_families,
    group_variants,
    join_variant_names,
)
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.retrieval.model_numbers import parse_model_numbers
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.services.words import split_words

MAX_LIST_LENGTH = 15
# With the greeting and the heading, this fills a public reply.
MAX_PUBLIC_LIST_LENGTH = 2
# A list that would omit more lines than it shows is replaced by a summary.
MAX_TRUNCATED_LIST_LENGTH = 2 * MAX_LIST_LENGTH
MAX_ALTERNATIVE_COUNT = 3
MIN_SIMILAR_NAME_COVERAGE = 0.5


def format_price(product: ProductInfo, turn: DialogTurn, quantity: int = 1) -> str:
    if product.price is None or product.currency is None:
        return ""
    return turn.localizer.format_money(quantity * product.price, product.currency)


def format_price_range(products: Sequence[ProductInfo], turn: DialogTurn) -> str:
    products_by_price = {product.price or 0: product for product in products}
    bounds = sorted({min(products_by_price), max(products_by_price)})
    return " – ".join(format_price(products_by_price[price], turn) for price in bounds)


def describe_products(products: Sequence[ProductInfo], template: str, turn: DialogTurn) -> Answer:
    """Offer the available `products` and name the others. `template` renders a single product."""
    available = [product for product in products if product.is_available]
    groups = group_list_lines(available, turn)
    max_length = MAX_PUBLIC_LIST_LENGTH if turn.context.is_public else MAX_TRUNCATED_LIST_LENGTH
    if len(groups) > max_length:
        return summarize_products(available, turn)

    lines = []
    if len(available) == 1:
        price = format_price(available[0], turn)
        lines.append(turn.render_reply(template, product=available[0].name, price=price))
    elif available:
        lines.append(render_product_list(groups, turn))
    is_long = len(available) > MAX_LIST_LENGTH
    sold_out = [] if is_long else [product for product in products if not product.is_available]
    if sold_out_groups := group_variants(sold_out)[:MAX_ALTERNATIVE_COUNT]:
        lines.append(render_sold_out(sold_out_groups, turn))

    described_products = list(chain(*groups[:MAX_LIST_LENGTH], *sold_out_groups))
    turn.remember_products(described_products)
    return Answer(
        "\n".join(lines),
        [product.source for product in described_products],
        key=",".join(product.id for product in described_products),
    )


def group_list_lines(products: Sequence[ProductInfo], turn: DialogTurn) -> list[ProductGroup]:
    """Give variants one line if the list is too long otherwise, or mostly repeats itself."""
    groups = group_variants(products)
    is_long = len(products) > (1 if turn.context.is_public else MAX_LIST_LENGTH)
    is_repetitive = len(products) > 2 * len(groups)
    return groups if is_long or is_repetitive else [[product] for product in products]


def render_product_list(groups: list[ProductGroup], turn: DialogTurn) -> str:
    lines = [turn.render_reply("product_list")]
    for variants in groups[:MAX_LIST_LENGTH]:
        lines.append(f"• {join_variant_names(variants)}: {format_price(variants[0], turn)}")
    if len(groups) > MAX_LIST_LENGTH:
        lines.append(turn.render_reply("more_products"))
    return "\n".join(lines)


def render_sold_out(groups: list[ProductGroup], turn: DialogTurn) -> str:
    names = turn.localizer.format_list([join_variant_names(variants) for variants in groups])
    if sum(map(len, groups)) == 1:
        return turn.render_reply("sold_out", product=names)
    return turn.render_reply("sold_out_list", products=names)


def summarize_products(products: Sequence[ProductInfo], turn: DialogTurn) -> Answer:
    """Give the price ranges of too many `products` to list, and ask which one is meant."""
    families = group_families(products)[:MAX_LIST_LENGTH]
    if turn.context.is_public:
        lines = [turn.render_reply("price_range", prices=format_price_range(products, turn))]
    else:
        lines = [turn.render_reply("product_list")]
        for family in families:
            count = f" ({len(family)})" if len(family) > 1 else ""
            lines.append(f"• {find_common_name(family)}{count}: {format_price_range(family, turn)}")
    turn.remember_common_words(products)
    text = "\n".join([*lines, turn.render_reply("which_variant")])
    return Answer(text, [family[0].source for family in families])


def offer_alternatives(products: Sequence[ProductInfo], turn: DialogTurn) -> Answer:
    """Return an empty answer if none of `products` is available."""
    offers = [product for product in products if product.is_available and product.price is not None]
    groups = group_variants(offers)[:MAX_ALTERNATIVE_COUNT]
    if not groups:
        return Answer("")
    names = [f"{join_variant_names(group)} ({format_price(group[0], turn)})" for group in groups]
    text = turn.render_reply("alternatives", products=turn.localizer.format_list(names))
    return Answer(text, [product.source for product in chain(*groups)])


def find_similar_products(product: ProductInfo, turn: DialogTurn) -> list[ProductInfo]:
    """Prefer the same model numbers, because a case for another phone is no substitute."""
    words = split_words(product.name)
    numbers = parse_model_numbers(product.name)
    matches = turn.tools.product_index.find_matches(words, turn.lexicon.stop_words, numbers=numbers)
    matches = [match for match in matches if match.name_coverage >= MIN_SIMILAR_NAME_COVERAGE]
    same_model = [match for match in matches if parse_model_numbers(match.product.name) == numbers]
    coverages = [
        match.name_coverage
        for match in same_model
        if match.product.is_available and match.product != product
    ]
    if numbers and coverages:
        matches = [match for match in same_model if match.name_coverage >= max(coverages)]
    return [match.product for match in matches]
