"""The steps of taking an order. Each returns the text for the customer."""

from shopbell.bot.built_in.ordering.clarifications import (
    ask_for_clarification,
)
from shopbell.bot.built_in.ordering.editor import CartEditor
from shopbell.bot.built_in.ordering.items import ItemRequest
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.pickup_times import validate_pickup_time
from shopbell.bot.built_in.ordering.session import OrderSession, SessionState
from shopbell.bot.built_in.product_text import (
    find_similar_products,
    offer_alternatives,
)
from shopbell.bot.draft import join_paragraphs
from shopbell.bot.orders.cart import Cart, Fulfilment, OrderQuestion, OrderState
from shopbell.bot.orders.checkout import get_max_quantity
from shopbell.models.conversation import AttentionReason
from shopbell.services.orders.errors import OrderRefusedError

MAX_UNKNOWN_ITEM_COUNT = 3
MAX_QUOTE_LENGTH = 60


def apply_changes(message: OrderMessage, session: OrderSession, cart: Cart | None = None) -> str:
    """Apply `message` to `cart`, which defaults to the draft order's."""
    checkout, turn = session.checkout, session.turn
    previous_state = checkout.state
    editor = CartEditor(cart or checkout.cart, session.state.open_requests, turn)
    editor.apply_message(message)
    session.state = SessionState(open_requests=editor.open_requests)
    remarks = [validate_pickup_time(editor.cart, previous_state.cart, turn)]
    if editor.cart != Cart() or previous_state.cart.lines:
        remarks += [
            checkout.update_draft_order(editor.cart),
            offer_substitutes(editor.cart, session),
        ]
    remarks.append(report_unknown_items(message, session))
    if message.has_dietary_need:
        session.tools.request_handoff(AttentionReason.UNSURE)
        remarks.append(session.render_text("dietary_need"))
    if message.items or message.position:
        product_ids = [key for key in checkout.cart.product_ids if key in editor.stated_quantities]
        turn.remember_products([editor.products[key] for key in product_ids])
    return report_changes(message, previous_state, remarks, session)


def report_changes(
    message: OrderMessage, previous_state: OrderState, remarks: list[str], session: OrderSession
) -> str:
    """Return what changed since `previous_state`, then `remarks`, then the next question."""
    checkout = session.checkout
    cart, previous_lines = checkout.cart, previous_state.cart.lines
    if not session.has_draft and (previous_lines or any(remarks)):
        template = "ask_for_other_items" if any(remarks) else "ask_after_emptying"
        return join_sentences(*remarks, session.ask_question(OrderQuestion.ITEMS, template))

    question = ask_next_question(session)
    if checkout.state.quoted_total is not None and not session.state.open_requests:
        if any(remarks):
            return join_paragraphs(join_sentences(*remarks), question)
        is_revision = previous_state.quoted_total is not None and cart != previous_state.cart
        return join_sentences(session.render_text("changed") if is_revision else "", question)
    open_requests = session.state.open_requests
    has_new_detail = cart.note != previous_state.cart.note or (open_requests and message.fulfilment)
    if cart.lines and cart.lines != previous_lines:
        remarks.insert(0, session.render_text("noted", items=format_cart(cart, session)))
    elif has_new_detail and not (open_requests and message.items):
        remarks.insert(0, session.render_text("detail_noted"))
    return join_sentences(*remarks, question)


def changes_order(message: OrderMessage, session: OrderSession) -> bool:
    editor = CartEditor(session.checkout.cart, [], session.turn)
    editor.apply_message(message)
    is_unclear = any(request.is_named or request.qty for request in editor.open_requests)
    return is_unclear or editor.cart != session.checkout.cart


def join_sentences(*sentences: str) -> str:
    return " ".join(filter(None, sentences))


def format_cart(cart: Cart, session: OrderSession) -> str:
    products = session.tools.product_index.products_by_id
    return session.turn.localizer.format_list(
        [f"{line.qty} × {products[line.product_id].name}" for line in cart.lines]
    )


def report_unknown_items(message: OrderMessage, session: OrderSession) -> str:
    if not message.unknown_items:
        return ""
    names = [f"“{text[:MAX_QUOTE_LENGTH]}”" for text in message.unknown_items]
    items = session.turn.localizer.format_list(names[:MAX_UNKNOWN_ITEM_COUNT], "or")
    return session.render_text("unknown_items", items=items)


def offer_substitutes(requested_cart: Cart, session: OrderSession) -> str:
    """Offer the remaining units of a scarce product, and products like a sold-out one."""
    alternatives = []
    for line in requested_cart.lines:
        product = session.tools.product_index.products_by_id.get(line.product_id)
        max_quantity = get_max_quantity(product)
        if product is not None and not product.is_available:
            alternatives += find_similar_products(product, session.turn)
        elif session.checkout.state.cart.get_quantity(line.product_id) < max_quantity < line.qty:
            offer = ItemRequest(
                product_ids=[line.product_id],
                qty=max_quantity,
                is_suggestion=True,
                counts_packs=True,
            )
            session.state.open_requests.insert(0, offer)
    alternatives = [item for item in alternatives if item.id not in requested_cart.product_ids]
    return offer_alternatives(alternatives, session.turn).text


def ask_next_question(session: OrderSession) -> str:
    if session.state.open_requests:
        return ask_for_clarification(session.state.open_requests[0], session)
    if not session.has_draft:
        return session.ask_question(OrderQuestion.ITEMS, "ask_for_items")
    cart = session.checkout.cart
    # The customer has just read the long form of these questions.
    if session.question == OrderQuestion.FULFILMENT and cart.fulfilment is Fulfilment.UNDECIDED:
        return session.ask_question(OrderQuestion.FULFILMENT, "ask_fulfilment_again")
    is_address_missing = cart.fulfilment is Fulfilment.DELIVERY and not cart.address
    if session.question == OrderQuestion.ADDRESS and is_address_missing:
        return session.ask_question(OrderQuestion.ADDRESS, "ask_for_full_address")
    return session.checkout.ask_next_question()


def answer_yes_no(is_agreed: bool, session: OrderSession) -> str:
    open_requests = session.state.open_requests
    if session.question == OrderQuestion.CLARIFICATION and open_requests:
        if is_agreed:
            is_single = len(open_requests[0].product_ids) == 1
            return apply_changes(OrderMessage(position=1 if is_single else None), session)
        del open_requests[0]
        if session.has_draft:
            return resume_order(session)
        return session.ask_question(OrderQuestion.ITEMS, "ask_for_other_items")
    if session.question == OrderQuestion.CONFIRMATION and is_agreed and session.has_draft:
        session.turn.remember_products([])
        return session.checkout.submit_order()
    if is_agreed:
        return resume_order(session)
    if session.question == OrderQuestion.CHANGE or not session.has_draft:
        return abandon_order(session)
    return session.ask_question(OrderQuestion.CHANGE, "ask_for_change")


def resume_order(session: OrderSession) -> str:
    """Check the cart against the current stock, and ask the next question."""
    return apply_changes(OrderMessage(), session)


def summarize_order(session: OrderSession) -> str:
    """Give the items and their total, also before the read-back is due."""
    question = resume_order(session)
    cart = session.checkout.cart
    if session.checkout.state.quoted_total is not None or not (total := format_total(session)):
        return question
    subtotal = session.render_text("subtotal", items=format_cart(cart, session), total=total)
    # Without an address, the total does not include the fee yet.
    offer = render_delivery_offer(session) if cart.fulfilment is Fulfilment.DELIVERY else ""
    return join_sentences(subtotal, offer, question)


def format_total(session: OrderSession) -> str:
    """Return "" for a cart that cannot be ordered as it is."""
    if not session.checkout.state.cart.lines:
        return ""
    try:
        order = session.checkout.quote_cart()
    except OrderRefusedError:
        return ""
    return session.turn.localizer.format_money(order.total, order.currency)


def repeat_question(session: OrderSession) -> str:
    """After an answer to something else, say again what the order is waiting for."""
    question = session.tools.pending_question
    if question is None or not session.has_draft:
        return ""
    if question.name == OrderQuestion.CONFIRMATION and (total := format_total(session)):
        items = format_cart(session.checkout.cart, session)
        return session.ask_question(
            OrderQuestion.CONFIRMATION, "ask_to_place_again", items=items, total=total
        )
    return (
        ask_next_question(session) if question.name == OrderQuestion.FULFILMENT else question.text
    )


def render_delivery_offer(session: OrderSession) -> str:
    return session.render_text("delivery_offer", fee=session.checkout.format_delivery_fee())


def offer_delivery(session: OrderSession) -> str:
    return join_sentences(render_delivery_offer(session), repeat_question(session))


def abandon_order(session: OrderSession) -> str:
    had_draft = session.has_draft
    if had_draft:
        session.checkout.update_draft_order(Cart())
    session.checkout.discard_cart()
    session.state = SessionState()
    session.turn.remember_products([])
    return (
        session.checkout.render_text("discarded")
        if had_draft
        else session.turn.render_reply("acknowledgement")
    )
