"""Questions about the price, stock or description of particular products."""

from shopbell.bot.built_in.coverage import TextCoverage
from shopbell.bot.built_in.descriptions import quote_descriptions, select_description_excerpt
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
    if len(products) > 1 and not request.has_full_names:
        return join_answers(answers)

    if not any(product.is_available for product in products):
        answers.append(offer_alternatives(find_similar_products(product, turn), turn))
        return join_answers(answers)
    if len(products) == 1 and is_count_relevant(product, request):
        answers.append(Answer(turn.render_reply("stock_count", count=product.available_quantity)))
    elif len(products) == 1 and asks_for_price and request.quantity > 1:
        total = format_price(product, turn, request.quantity)
        answers.append(Answer(f"{request.quantity} × {product.name}: {total}"))
    is_order = request.intents & PRODUCT_INTENTS == {Intent.BUY}
    if is_order and turn.context.capabilities.allows_orders:
        answers.append(turn.forward_to_owner())
    return join_answers(answers)


def describe_details(
    products: list[ProductInfo], request: CustomerRequest, turn: DialogTurn
) -> Answer:
    if len(products) > 1:
        return quote_descriptions(products, request, turn) or Answer("")
    return Answer(select_description_excerpt(products[0], request, turn))


def is_count_relevant(product: ProductInfo, request: CustomerRequest) -> bool:
    if product.available_quantity is None:
        return False
    return request.has_intent(Intent.QUANTITY) or request.quantity > product.available_quantity


def answer_from_description(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not request.has_subject or request.has_intent(Intent.FILE):
        return None
    is_offer = request.has_intent(*OFFER_INTENTS)
    products = []
    for product in request.products or turn.previous_products[:MAX_ALTERNATIVE_COUNT]:
        coverage = TextCoverage([product.description], request, turn.lexicon)
        if coverage.has_all_subjects if is_offer else coverage.has_most_subjects:
            products.append(product)
    description = quote_descriptions(products, request, turn)
    if description is None:
        return None
    turn.tools.record_call("search_products", query=request.text)
    turn.remember_products(products)
    if is_offer or not all(product.is_available for product in products):
        return join_answers([description, describe_products(products, "in_stock", turn)])
    return description
