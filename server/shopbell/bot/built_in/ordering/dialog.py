"""The built-in engine's order dialog: which step a customer's message leads to."""

from dataclasses import replace
from itertools import chain

from shopbell.bot.built_in.labels import Intent
from shopbell.bot.built_in.ordering import steps
from shopbell.bot.built_in.ordering.after_sale import (
    AFTER_SALE_CUES,
    answer_after_sale,
    answer_cancellation_choice,
)
from shopbell.bot.built_in.ordering.attachments import apply_attachments, list_order_attachments
from shopbell.bot.built_in.ordering.cues import EDIT_CUES, LOCALE_TOPIC, Cue
from shopbell.bot.built_in.ordering.items import Operation
from shopbell.bot.built_in.ordering.parser import MessageParser, OrderMessage
from shopbell.bot.built_in.ordering.session import OrderSession
from shopbell.bot.built_in.ordering.tokenizer import tokenize_text
from shopbell.bot.built_in.ordering.tokens import Token, collect_topics, has_cue, has_intent
from shopbell.bot.built_in.turn import Answer, DialogReply, DialogTurn
from shopbell.bot.draft import join_paragraphs
from shopbell.bot.language.answers import may_be_agreement, parse_yes_no
from shopbell.bot.orders.cart import Fulfilment, OrderQuestion
from shopbell.bot.orders.checkout import can_take_orders
from shopbell.core.sentences import has_question_mark
from shopbell.services.localization import load_topic
from shopbell.services.words import split_words

# After this many replies about something else, the bot stops mentioning the open order.
MAX_REMINDER_COUNT = 2


def answer_order(text: str, turn: DialogTurn) -> DialogReply | None:
    if not can_take_orders(turn.context) or not turn.tools.product_index.products:
        return None
    session = OrderSession(turn)
    is_supported = bool(load_topic(session.language, LOCALE_TOPIC))
    if attachments := list_order_attachments(turn):
        refusals = apply_attachments(attachments, session.checkout, turn)
        reply = answer_attachment_text(text, is_supported, session)
        reply = build_reply(join_paragraphs(refusals, reply.answer.text), reply.remaining_text)
    elif found_reply := (answer_text if is_supported else answer_unsupported_text)(text, session):
        reply = found_reply
    else:
        return None
    session.save_state()
    return replace(reply, answer=Answer(reply.answer.text, list(turn.tools.sources)))


def build_reply(text: str, remaining_text: str = "") -> DialogReply:
    return DialogReply(Answer(text), remaining_text)


def answer_attachment_text(text: str, is_supported: bool, session: OrderSession) -> DialogReply:
    if not is_supported or not session.has_draft:
        return build_reply(session.checkout.revise_cart(session.checkout.cart), text)
    parser = MessageParser(session.language, OrderQuestion.CHANGE, has_draft=True)
    message = parser.parse_sentences(tokenize_text(text, session.turn))
    if not message.has_changes:
        return build_reply(steps.ask_next_question(session), text)
    return build_reply(steps.apply_changes(message, session), "\n".join(message.questions))


def answer_unsupported_text(text: str, session: OrderSession) -> DialogReply | None:
    """Finish an order that a catalog cart or the model began, or else pass it to the owner."""
    if session.question is None or not session.has_draft:
        return None
    if session.question == OrderQuestion.CONFIRMATION and parse_yes_no(text, session.language):
        return build_reply(session.checkout.submit_order())
    return build_reply(session.turn.forward_to_owner().text)


def answer_text(text: str, session: OrderSession) -> DialogReply | None:
    sentences = tokenize_text(text, session.turn)
    tokens = list(chain(*sentences))
    if session.question == OrderQuestion.CANCELLATION:
        if (answer := answer_cancellation_choice(text, tokens, session)) is not None:
            return build_reply(answer)
        session.question = None
    if reply := answer_closed_question(text, session) or answer_placed_order(sentences, session):
        return reply
    parser = MessageParser(session.language, session.question, session.has_draft)
    message = parser.parse_sentences(sentences)
    if session.has_draft:
        answer = continue_order(text, message, tokens, session)
    else:
        answer = start_order(message, tokens, session)
    if answer is not None:
        return build_reply(answer, "\n".join(message.questions))
    return remind_of_order(text, message, session)


def answer_closed_question(text: str, session: OrderSession) -> DialogReply | None:
    is_agreed = parse_yes_no(text, session.language)
    if is_agreed is not None and session.question is not None:
        # After "would you like something else?", an "ok" closes the conversation.
        is_agreed = is_agreed and (session.has_draft or has_affirmation(text, session))
        return build_reply(steps.answer_yes_no(is_agreed, session))
    if not is_agreed or not has_affirmation(text, session):
        return None
    if session.has_draft and session.is_asking:
        return build_reply(steps.resume_order(session))
    if session.checkout.is_expired and session.tools.pending_question is None:
        session.checkout.discard_cart()
        return build_reply(session.ask_question(OrderQuestion.ITEMS, "ask_after_expiry"))
    return None


def has_affirmation(text: str, session: OrderSession) -> bool:
    """Unlike "ok" or "great", a "yes" answers a question even if other messages came between."""
    matches = session.turn.lexicon.intents.find_matches(split_words(text))
    return any(match.label == Intent.AFFIRMATION for match in matches)


def answer_placed_order(sentences: list[list[Token]], session: OrderSession) -> DialogReply | None:
    for tokens in sentences:
        if (answer := answer_after_sale(tokens, session)) is not None:
            questions = [
                other[0].sentence
                for other in sentences
                if has_question_mark(other[0].sentence) and not has_cue(other, *AFTER_SALE_CUES)
            ]
            return build_reply(answer, "".join(questions))
    return None


def start_order(message: OrderMessage, tokens: list[Token], session: OrderSession) -> str | None:
    has_referent = bool(session.turn.previous_products)
    message.items = [
        item for item in message.items if item.product_ids or has_referent or len(message.items) > 1
    ]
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


def continue_order(
    text: str, message: OrderMessage, tokens: list[Token], session: OrderSession
) -> str | None:
    """Return None if `message` says nothing about the draft order."""
    is_other_dialog = not session.is_asking and session.tools.pending_question is not None
    is_explicit = has_cue(tokens, Cue.OWN_ORDER, Cue.DONE) or any(
        item.is_named for item in message.items
    )
    if is_other_dialog and not is_explicit:
        return None
    if message.cues & {Cue.ABANDON, Cue.CANCEL}:
        farewell = steps.abandon_order(session)
        return (start_order(message, [], session) if message.items else None) or farewell
    if is_confirmation(text, message, tokens, session):
        message.questions = []
        return steps.answer_yes_no(True, session)
    if not message.address and is_address_rejected(tokens, session):
        cart = session.checkout.cart.model_copy(update={"address": ""})
        return session.checkout.revise_cart(cart)
    if message.has_changes:
        select_option_by_number(message, tokens, session)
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
    has_question = len(message.questions) > has_cue(tokens, Cue.HOW_TO_PAY)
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
    message: OrderMessage, tokens: list[Token], session: OrderSession
) -> None:
    """A lone "2" chooses the second option if the quantity is already known."""
    if session.question != OrderQuestion.CLARIFICATION or len(tokens) > 1:
        return
    for request in session.state.open_requests[:1]:
        number = tokens[0].number
        if request.qty and number and max(number, 2) <= len(request.product_ids):
            message.items, message.position = [], number


def is_address_rejected(tokens: list[Token], session: OrderSession) -> bool:
    is_objection = has_intent(tokens, Intent.COMPLAINT) or has_cue(tokens, Cue.SWAP, Cue.NEGATION)
    is_delivery = session.checkout.cart.fulfilment is Fulfilment.DELIVERY
    return is_delivery and is_objection and "address" in collect_topics(tokens)


def answer_without_changes(
    message: OrderMessage, tokens: list[Token], session: OrderSession
) -> str | None:
    if Cue.POSTPONE in message.cues:
        return session.render_text("postponed")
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


def remind_of_order(text: str, message: OrderMessage, session: OrderSession) -> DialogReply | None:
    if session.question is None or session.state.reminder_count >= MAX_REMINDER_COUNT:
        return None
    session.state.reminder_count += 1
    if unknown_items := steps.report_unknown_items(message, session):
        text = "\n".join(message.questions)
    reminder = steps.join_sentences(unknown_items, steps.repeat_question(session))
    return DialogReply(Answer(reminder), text, is_reminder=True) if reminder else None
