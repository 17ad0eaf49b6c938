"""Questions about the price, stock or description of particular products."""

from shopbell.bot.built_in.coverage import TextCoverage
from shopbell.bot.built_in.descriptions import quote_descriptions, select_description_excerpt
from shopbell.bot.built_in.dialogs.knowledge import answer_from_knowledge
from shopbell.bot.built_in.ordering.packs import find_pack_size
from shopbell.bot.built_in.product_lists import get_base_name
from shopbell.bot.built_in.product_text import (
    MAX_ALTERNATIVE_COUNT,
    describe_products,
    find_similar_products,
    format_price,
    offer_alternatives,
)
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn, join_answers
from shopbell.bot.language.labels import (
    COMPARISON_INTENTS,
    PRODUCT_INTENTS,
    SENSITIVE_TOPICS,
    Intent,
)
from shopbell.bot.retrieval.products import ProductInfo

OFFER_INTENTS = (Intent.PRICE, Intent.STOCK, Intent.BUY)


def answer_product_question(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    asks_for_file = request.has_intent(Intent.FILE) and not request.has_intent(Intent.PRICE)
    if request.topics or asks_for_file or request.has_intent(*COMPARISON_INTENTS):
        return None
    if request.relation:
        return None
    if request.products:
        # Other words can change a stock question ("in blue?"), but a price only by adjoining.
        is_understood = (
            not request.subject_words
            or asks_for_variants(request, turn)
            or (
                request.has_intent(Intent.PRICE, Intent.BUY)
                and not (request.has_product_modifier or request.has_intent(Intent.QUESTION))
            )
        )
    else:
        has_only_numbers = all(word.isdigit() for word in request.subject_words)
        is_understood = request.has_intent(*PRODUCT_INTENTS) and (
            has_only_numbers if request.has_intent(Intent.BUY) else not request.subject_words
        )
    products = request.products or turn.previous_products
    return offer_products(products, request, turn) if is_understood and products else None


def asks_for_variants(request: CustomerRequest, turn: DialogTurn) -> bool:
    """True for "which sizes does the jacket come in?", if several products have that name."""
    has_variants = len(request.products) > 1 and not request.has_full_names
    return has_variants and turn.lexicon.attribute_words.issuperset(request.subject_words)


def answer_delivered_price(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Answer both parts of "how much is the tart with delivery?"."""
    is_specific = 0 < len(request.products) <= MAX_ALTERNATIVE_COUNT and request.name_words
    if not (is_specific and request.has_intent(Intent.PRICE) and request.topics == {"delivery"}):
        return None
    if (terms := answer_from_knowledge(request, turn)) is None:
        return None
    return join_answers([offer_products(request.products, request, turn) or Answer(""), terms])


def answer_variant_question(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Answer "what other colors are there?" about the previous product."""
    words = set(request.subject_words)
    if request.products or request.topics or not (words and words <= turn.lexicon.attribute_words):
        return None
    # A name of two words ("Lemon tart", "Lemon cake") does not end with a variant.
    base_names = {name for name in map(get_base_name, turn.previous_products) if " " in name}
    variants = [
        item for item in turn.tools.product_index.products if get_base_name(item) in base_names
    ]
    return offer_products(variants, request, turn) if len(variants) > len(base_names) else None


def answer_category_question(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Offer products whose names have the word of a topic: "do you have anything for dogs?"."""
    if not request.has_intent(*OFFER_INTENTS) or request.topics & SENSITIVE_TOPICS:
        return None
    products = [
        product
        for product in request.products
        if TextCoverage([product.name], request, turn.lexicon).has_all_subjects
    ]
    return offer_products(products, request, turn) if products and request.topics else None


def offer_products(
    products: list[ProductInfo], request: CustomerRequest, turn: DialogTurn
) -> Answer | None:
    asks_for_price = request.has_intent(Intent.PRICE)
    product = products[0]
    if asks_for_price and product.price is None:
        return None
    turn.tools.record_call("search_products", query=request.text)
    is_price_only = asks_for_price and not request.has_intent(Intent.STOCK)
    answers = [describe_products(products, "price" if is_price_only else "in_stock", turn)]
    if request.has_intent(Intent.DETAILS):
        answers.append(describe_details(products, request, turn))
    if not any(product.is_available for product in products):
        answers.append(offer_alternatives(find_similar_products(product, turn), turn))
        return join_answers(answers)
    if len(products) == 1:
        answers.append(Answer(render_quantity(product, request, turn)))
    if request.intents & PRODUCT_INTENTS == {Intent.BUY}:
        answers.append(refer_order(products, request, turn))
    return join_answers(answers)


def render_quantity(product: ProductInfo, request: CustomerRequest, turn: DialogTurn) -> str:
    """Return the stock if it is asked for or too low, else the total of several units, else ""."""
    # "12 cupcakes" are not 12 of "Cupcakes (box of 6)".
    quantity = request.quantity if find_pack_size(product.name, turn.lexicon.language) == 1 else 1
    count = product.available_quantity
    if count is not None and (request.has_intent(Intent.QUANTITY) or quantity > count):
        return turn.render_reply("stock_count", count=count)
    if request.has_intent(Intent.PRICE) and quantity > 1:
        return f"{quantity} × {product.name}: {format_price(product, turn, quantity)}"
    return ""


def refer_order(products: list[ProductInfo], request: CustomerRequest, turn: DialogTurn) -> Answer:
    """Say what follows an order that the order dialog did not take."""
    if turn.context.is_public:
        return Answer(turn.render_reply("order_by_message"))
    is_unambiguous = len(products) == 1 or request.has_full_names
    if is_unambiguous and turn.context.capabilities.allows_orders:
        return turn.forward_to_owner()
    return Answer("")


def describe_details(
    products: list[ProductInfo], request: CustomerRequest, turn: DialogTurn
) -> Answer:
    if len(products) > 1:
        return quote_descriptions(products, request, turn) or Answer("")
    return Answer(select_description_excerpt(products[0], request, turn))
