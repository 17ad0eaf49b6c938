"""Which step a parsed message leads to, with and without a draft order."""

from rapidfuzz.distance import OSA

from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.dialogs.bargaining import has_counteroffer
from shopbell.bot.built_in.ordering import steps
from shopbell.bot.built_in.ordering.cues import EDIT_CUES, Cue
from shopbell.bot.built_in.ordering.items import ItemRequest, Operation
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    collect_topics,
    has_cue,
    has_detail,
    has_intent,
    has_name,
)
from shopbell.bot.built_in.request import parse_request
from shopbell.bot.language.answers import filter_options, may_be_agreement
from shopbell.bot.language.labels import Intent
from shopbell.bot.orders.cart import Fulfilment, OrderQuestion
from shopbell.core.sentences import has_question_mark
from shopbell.services.words import split_words

# The answer to a question on these topics does not change what the customer agrees to.
VISIT_TOPICS = {"hours", "address", "parking"}
# One wrong digit of two.
MIN_HOUSE_NUMBER_SIMILARITY = 0.5


def start_order(message: OrderMessage, tokens: list[Token], session: OrderSession) -> str | None:
    if is_price_offer(message, tokens, session):
        return None
    has_referent = bool(session.turn.previous_products) and not session.is_other_dialog_asking
    message.items = [
        item for item in message.items if item.product_ids or has_referent or len(message.items) > 1
    ]
    is_statement = not (message.questions or has_cue(tokens, Cue.POLITE_QUESTION, Cue.NEGATION))
    implies_order = message.is_instruction or (message.fulfilment and is_statement)
    if has_referent and implies_order and not message.items:
        message.items = [ItemRequest(is_plural=True)]
    has_item = any(item.operation is not Operation.REMOVE for item in message.items)
    if has_item or (message.position and has_referent):
        return steps.apply_changes(message, session)
    if session.question and message.cues & {Cue.ABANDON, Cue.CANCEL, Cue.DONE}:
        return steps.abandon_order(session)
    is_bare = not (message.questions or any(token.is_unknown or token.name for token in tokens))
    if (
        is_bare
        and has_cue(tokens, Cue.START)
        and not has_cue(tokens, Cue.NEGATION, Cue.REMOVE, Cue.CANCEL, Cue.POSTPONE)
    ):
        return steps.apply_changes(message, session)
    return None


def is_price_offer(message: OrderMessage, tokens: list[Token], session: OrderSession) -> bool:
    """True for "I'll give you 100 for the speaker", whose number is no quantity."""
    quantities = {item.qty for item in message.items}
    sentences = {
        token.sentence for token in tokens if token.number and token.number not in quantities
    }
    return bool(message.items and not message.address) and any(
        has_counteroffer(parse_request(RequestText(sentence), session.turn), session.turn)
        for sentence in sentences
    )


def continue_order(
    text: str, message: OrderMessage, tokens: list[Token], session: OrderSession
) -> str | None:
    """Return None if `message` says nothing about the draft order."""
    is_explicit = has_cue(tokens, Cue.OWN_ORDER, Cue.DONE) or any(
        item.is_named for item in message.items
    )
    if session.is_other_dialog_asking and not is_explicit:
        return None
    if message.cues & {Cue.ABANDON, Cue.CANCEL}:
        farewell = steps.abandon_order(session)
        return (start_order(message, [], session) if message.items else None) or farewell
    if is_confirmation(text, message, tokens, session):
        if has_cue(tokens, Cue.HOW_TO_PAY):
            message.questions = []
        return steps.answer_yes_no(True, session)
    if not message.address and is_address_rejected(tokens, session):
        cart = session.checkout.cart.model_copy(update={"address": ""})
        return session.checkout.revise_cart(cart)
    is_suggested = any(request.is_suggestion for request in session.state.open_requests[:1])
    if (
        is_suggested
        and has_cue(tokens[:1], Cue.NEGATION)
        and not (message.items or message.fulfilment)
    ):
        return steps.answer_yes_no(False, session)
    if message.has_changes:
        select_option_by_number(text, message, tokens, session)
        assign_quantities(message, tokens, session)
        return steps.apply_changes(message, session)
    return answer_without_changes(message, tokens, session)


def is_confirmation(
    text: str, message: OrderMessage, tokens: list[Token], session: OrderSession
) -> bool:
    """True for a yes whose other words change nothing: "yes, two tarts. How do I pay?"."""
    is_agreed = message.answers == {True} or (
        has_intent(tokens[:1], Intent.AFFIRMATION) and may_be_agreement(text, session.language)
    )
    # The payment request answers a question about how to pay.
    is_payment_question = has_cue(tokens, Cue.HOW_TO_PAY) and len(message.questions) <= 1
    topics = collect_topics(tokens)
    is_visit_question = (
        has_intent(tokens[:1], Intent.AFFIRMATION) and topics and topics <= VISIT_TOPICS
    )
    has_question = (message.questions or has_question_mark(text)) and not (
        is_payment_question or is_visit_question
    )
    has_objection = message.cues - {Cue.DONE} or has_cue(tokens, Cue.NEGATION, *EDIT_CUES)
    return (
        session.question == OrderQuestion.CONFIRMATION
        and is_agreed
        and not (
            has_question or has_objection or message.unknown_items or message.has_other_remarks
        )
        and not steps.changes_order(message, session)
    )


def select_option_by_number(
    text: str, message: OrderMessage, tokens: list[Token], session: OrderSession
) -> None:
    """A lone number can be part of an option's name, or its position if the quantity is known."""
    number = tokens[0].number if len(tokens) == 1 else None
    if not (number and session.state.open_requests):
        return
    request = session.state.open_requests[0]
    products = session.tools.product_index.products_by_id
    names = [products[product_id].name for product_id in request.product_ids]
    if indexes := filter_options(text, names, session.language):
        message.items = [ItemRequest(product_ids=[request.product_ids[index] for index in indexes])]
    elif request.qty and len(names) > 1 and number <= len(names):
        message.items, message.position = [], number


def assign_quantities(message: OrderMessage, tokens: list[Token], session: OrderSession) -> None:
    """Read "3 and 3" as one quantity for each option of the pending question."""
    quantities = [token.number for token in tokens if token.number is not None]
    product_ids = next((request.product_ids for request in session.state.open_requests), [])
    is_bare = not (has_name(tokens) or has_detail(tokens) or message.is_correction)
    if is_bare and len(quantities) == len(product_ids) > 1:
        message.items = [
            ItemRequest(product_ids=[product_id], qty=qty)
            for product_id, qty in zip(product_ids, quantities, strict=True)
        ]


def is_address_rejected(tokens: list[Token], session: OrderSession) -> bool:
    """True for "the address is wrong", and for "sorry, 23" if 21 is the house number."""
    cart = session.checkout.cart
    is_objection = has_intent(tokens, Intent.COMPLAINT) or has_cue(tokens, Cue.SWAP, Cue.NEGATION)
    numbers = {token.number for token in tokens} - {line.qty for line in cart.lines}
    address_numbers = list(filter(str.isdecimal, split_words(cart.address)))
    has_house_number = any(str(number) in address_numbers for number in numbers)
    is_about_address = "address" in collect_topics(tokens) or (
        has_house_number and not has_name(tokens) and has_cue(tokens[1:], Cue.NEGATION)
    )
    is_bare_number = not (has_name(tokens) or has_detail(tokens) or has_cue(tokens, *EDIT_CUES))
    is_house_number = is_bare_number and any(
        OSA.normalized_similarity(str(number), word) >= MIN_HOUSE_NUMBER_SIMILARITY
        for number in filter(None, numbers)
        for word in address_numbers
    )
    is_rejected = is_house_number or (is_objection and is_about_address)
    return cart.fulfilment is Fulfilment.DELIVERY and is_rejected


def answer_without_changes(
    message: OrderMessage, tokens: list[Token], session: OrderSession
) -> str | None:
    if Cue.POSTPONE in message.cues:
        return session.render_text("postponed")
    asks_for_delivery = has_cue(tokens, Cue.DELIVERY_QUESTION) and not (
        has_detail(tokens) or has_intent(tokens, Intent.QUESTION)
    )
    if asks_for_delivery and session.checkout.business.delivery_enabled:
        message.questions = []
        return steps.offer_delivery(session)
    if Cue.SUMMARY in message.cues:
        return steps.summarize_order(session)
    if Cue.DONE in message.cues:
        is_read_back = session.question == OrderQuestion.CONFIRMATION
        return steps.repeat_question(session) if is_read_back else steps.resume_order(session)
    if message.questions or message.unknown_items or message.has_other_remarks:
        return None
    if has_cue(tokens, Cue.SWAP, Cue.ADD, Cue.REMOVE):
        return session.ask_question(OrderQuestion.CHANGE, "ask_for_change")
    if session.question and message.answers == {False}:
        return steps.answer_yes_no(False, session)
    is_resumed = has_cue(tokens, Cue.OWN_ORDER, Cue.START) or (session.question and message.answers)
    return steps.resume_order(session) if is_resumed else None
