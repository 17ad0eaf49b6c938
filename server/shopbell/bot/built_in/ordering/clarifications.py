"""The question about an open request: which product, or how many."""

from shopbell.bot.built_in.ordering.items import ItemRequest, Operation
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.product_text import (
    MAX_LIST_LENGTH,
    format_price,
    summarize_products,
)
from shopbell.bot.orders.cart import Cart, OrderQuestion

MAX_INLINE_OPTIONS = 3
# Bounds the size of the dialog state.
MAX_CANDIDATE_COUNT = 1000


def ask_for_clarification(request: ItemRequest, session: OrderSession) -> str:
    turn = session.turn
    del request.product_ids[MAX_CANDIDATE_COUNT:]
    products = [session.tools.product_index.products_by_id[key] for key in request.product_ids]
    if len(products) > MAX_LIST_LENGTH:
        summary = summarize_products(products, turn)
        return session.checkout.ask_question(OrderQuestion.CLARIFICATION, summary.text)
    for product in products:
        session.tools.add_source(product.source)
    names = [f"{product.name} ({format_price(product, turn)})" for product in products]
    if len(products) > MAX_INLINE_OPTIONS:
        template, options = "ask_from_list", "\n".join(f"• {name}" for name in names)
    else:
        template = select_clarification_template(request, session.checkout.cart)
        options = turn.localizer.format_list(names, "or")
    return session.ask_question(
        OrderQuestion.CLARIFICATION,
        template,
        options=options,
        product=products[0].name,
        count=request.qty,
    )


def select_clarification_template(request: ItemRequest, cart: Cart) -> str:
    if len(request.product_ids) > 1:
        if request.is_remainder:
            return "ask_for_remainder"
        is_edit = request.operation is Operation.REMOVE or {*request.product_ids} <= {
            *cart.product_ids
        }
        return "ask_which_line" if is_edit else "ask_which_product"
    if not request.is_suggestion:
        return "ask_pack_count" if request.counts_packs else "ask_quantity"
    return "suggest_product" if request.is_partial_name else "suggest_quantity"
