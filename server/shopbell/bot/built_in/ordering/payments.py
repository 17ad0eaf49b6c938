"""Messages about the payment of a placed order."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering.cues import FULFILMENT_CUES, Cue
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    collect_topics,
    has_cue,
    has_intent,
)
from shopbell.bot.language.labels import Intent
from shopbell.bot.orders.placed_orders import get_order_status
from shopbell.models.order import UNPAID_STATUSES, Order, OrderStatus
from shopbell.services.payments.lifecycle import render_payment_request
from shopbell.services.words import split_words


def names_payment_method(tokens: Sequence[Token], session: OrderSession) -> bool:
    """True for "what's your Venmo?" and "Venmo sent", if the instructions have that word."""
    instructions = session.turn.context.business.payment_instructions
    words = {word for token in tokens if token.is_detail or token.name for word in token.words}
    is_question = has_intent(tokens, Intent.QUESTION, Intent.FILE) and collect_topics(tokens) <= {
        "payment"
    }
    is_relevant = (is_question and bool(words)) or has_cue(tokens, Cue.SENT)
    return is_relevant and words <= set(split_words(instructions))


def ask_for_receipt(order: Order, session: OrderSession) -> str:
    """A customer who insists may have no receipt, so the owner then checks the payment."""
    text = session.render_text("ask_for_receipt", number=order.number)
    is_repeated = any(text in (message.text or "") for message in session.turn.context.history[-1:])
    return session.turn.forward_to_owner().text if is_repeated else text


def answer_payment(tokens: Sequence[Token], order: Order, session: OrderSession) -> str | None:
    is_due = order.status is OrderStatus.AWAITING_PAYMENT and not order.has_receipt_to_check
    instructions = session.turn.context.business.payment_instructions
    if has_cue(tokens, Cue.PAID, Cue.SENT):
        if order.status not in (*UNPAID_STATUSES, OrderStatus.PAID):
            return None
        status = get_order_status(session.tools, order.number)
        return ask_for_receipt(order, session) if is_due else status
    if not (is_due and instructions) or session.has_draft:
        return None
    if has_cue(tokens, Cue.WILL_PAY) and not has_cue(tokens, Cue.HOW_TO_PAY):
        # Only the owner can agree to a payment at pickup or on delivery.
        is_deferred = has_cue(tokens, Cue.CASH, *FULFILMENT_CUES)
        return (
            session.turn.forward_to_owner().text
            if is_deferred
            else session.render_text("payment_awaited")
        )
    return render_payment_request(session.turn.localizer, order.total, order.currency, instructions)
