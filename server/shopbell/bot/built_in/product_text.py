"""Sentences about products, rendered from their rows."""

from collections.abc import Sequence
from itertools import chain, groupby, islice

from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.services.words import split_words

MAX_LIST_LENGTH = 15
MAX_LISTED_PRODUCT_COUNT = 50
MAX_ALTERNATIVE_COUNT = 3


def format_price(product: ProductInfo, turn: DialogTurn, quantity: int = 1) -> str:
    if product.price is None or product.currency is None:
        return ""
    return turn.localizer.format_money(quantity * product.price, product.currency)


def describe_products(products: Sequence[ProductInfo], template: str, turn: DialogTurn) -> Answer:
    """Offer the available `products` and name the others. `template` renders a single product."""
    available = [product for product in products if product.is_available]
    sold_out = [product for product in products if not product.is_available]
    sold_out = [] if len(available) > MAX_LIST_LENGTH else sold_out[:MAX_ALTERNATIVE_COUNT]
    lines = (
        [render_product_list(available, turn)]
        if len(available) > 1
        else [
            turn.render_reply(template, product=product.name, price=format_price(product, turn))
            for product in available
        ]
    )
    lines += [turn.render_reply("sold_out", product=product.name) for product in sold_out]

    described_products = [*chain(*group_variants(available)), *sold_out]
    turn.remember_products(described_products)
    return Answer(
        "\n".join(lines),
        [product.source for product in described_products],
        key=",".join(product.id for product in described_products),
    )


def group_variants(products: Sequence[ProductInfo]) -> list[list[ProductInfo]]:
    """Return each line's products. A long list joins names that differ only in the last word."""
    if len(products) <= MAX_LIST_LENGTH:
        return [[product] for product in products]

    def build_key(product: ProductInfo) -> object:
        return (product.name.rpartition(" ")[0] or product.id, product.price, product.currency)

    groups = (list(group) for _, group in groupby(products[:MAX_LISTED_PRODUCT_COUNT], build_key))
    return list(islice(groups, MAX_LIST_LENGTH))


def render_product_list(products: Sequence[ProductInfo], turn: DialogTurn) -> str:
    lines = [turn.render_reply("product_list")]
    groups = group_variants(products)
    for product, *variants in groups:
        name = " / ".join([product.name, *(item.name.rpartition(" ")[2] for item in variants)])
        lines.append(f"• {name}: {format_price(product, turn)}")
    if len(products) > MAX_LIST_LENGTH:
        lines.append(turn.render_reply("more_products"))
    return "\n".join(lines)


def offer_alternatives(products: Sequence[ProductInfo], turn: DialogTurn) -> Answer:
    """Return an empty answer if none of `products` is available."""
    offers = [product for product in products if product.is_available and product.price is not None]
    offers = offers[:MAX_ALTERNATIVE_COUNT]
    if not offers:
        return Answer("")
    names = [f"{product.name} ({format_price(product, turn)})" for product in offers]
    text = turn.render_reply("alternatives", products=turn.localizer.format_list(names))
    return Answer(text, [product.source for product in offers])


def find_similar_products(product: ProductInfo, turn: DialogTurn) -> list[ProductInfo]:
    words = split_words(product.name)
    matches = turn.tools.product_index.find_matches(words, turn.lexicon.stop_words)
    return [match.product for match in matches if match.name_coverage >= 0.5]
