"""Sentences about products, rendered from their rows."""

from collections.abc import Sequence

from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.services.words import split_words

MAX_LIST_LENGTH = 15
MAX_ALTERNATIVE_COUNT = 3


def format_price(product: ProductInfo, turn: DialogTurn) -> str:
    if product.price is None or product.currency is None:
        return ""
    return turn.localizer.format_money(product.price, product.currency)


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

    described_products = available[:MAX_LIST_LENGTH] + sold_out
    turn.remember_products(described_products)
    return Answer(
        "\n".join(lines),
        [product.source for product in described_products],
        key=",".join(product.id for product in described_products),
    )


def render_product_list(products: Sequence[ProductInfo], turn: DialogTurn) -> str:
    lines = [turn.render_reply("product_list")]
    for product in products[:MAX_LIST_LENGTH]:
        lines.append(f"• {product.name}: {format_price(product, turn)}")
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
