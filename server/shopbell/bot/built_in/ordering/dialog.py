"""The built-in engine's order dialog."""

from dataclasses import replace
from itertools import chain

from shopbell.bot.built_in.ordering import steps
from shopbell.bot.built_in.ordering.after_sale import AFTER_SALE_CUES, answer_after_sale
from shopbell.bot.built_in.ordering.amendments import amend_order
from shopbell.bot.built_in.ordering.attachments import apply_attachments, list_order_attachments
from shopbell.bot.built_in.ordering.cancellations import answer_cancellation_choice
from shopbell.bot.built_in.ordering.cues import LOCALE_TOPIC, Cue
from shopbell.bot.built_in.ordering.decisions import continue_order, start_order
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.built_in.ordering.parser import MessageParser
from shopbell.bot.built_in.ordering.repeats import copy_earlier_address, repeat_order
from shopbell.bot.built_in.ordering.session import OrderSession, SessionState
from shopbell.bot.built_in.ordering.tokenizer import tokenize_text
from shopbell.bot.built_in.ordering.tokens import (
    Token,
    has_cue,
    has_intent,
)
from shopbell.bot.built_in.turn import MAX_REMINDER_COUNT, Answer, DialogReply, DialogTurn
from shopbell.bot.draft import join_paragraphs
from shopbell.bot.language.answers import parse_yes_no
from shopbell.bot.language.labels import Intent
from shopbell.bot.orders.cart import OrderQuestion
from shopbell.bot.orders.checkout import can_take_orders
from shopbell.core.sentences import has_question_mark
from shopbell.services.localization import load_topic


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
        session.question, session.state = None, SessionState()
    if reply := answer_closed_question(text, tokens, session) or answer_placed_order(
        sentences, session
    ):
        return reply
    parser = MessageParser(session.language, session.question, session.has_draft)
    message = parser.parse_sentences(sentences)
    copy_earlier_address(message, session)
    if session.has_draft:
        answer = continue_order(text, message, tokens, session)
    else:
        answer = (
            repeat_order(message, tokens, session)
            or amend_order(message, tokens, session)
            or start_order(message, tokens, session)
        )
    if answer is not None:
        return build_reply(answer, "\n".join(message.questions))
    return None if has_intent(tokens, Intent.COMPLAINT) else remind_of_order(text, message, session)


def answer_closed_question(
    text: str, tokens: list[Token], session: OrderSession
) -> DialogReply | None:
    is_agreed = parse_yes_no(text, session.language)
    # Unlike "ok" or "great", a "yes" answers a question even if other messages came between.
    is_affirmed = bool(is_agreed) and has_intent(tokens, Intent.AFFIRMATION)
    # "No, that's all" and "not yet" refuse nothing.
    is_other_answer = session.has_draft and has_cue(tokens, Cue.DONE, Cue.POSTPONE, Cue.ABANDON)
    if is_agreed is None or (is_other_answer and not is_agreed):
        return None
    if session.question is not None:
        return build_reply(
            steps.answer_yes_no(is_agreed if session.has_draft else is_affirmed, session)
        )
    if is_affirmed and session.has_draft and session.is_asking:
        return build_reply(steps.resume_order(session))
    if is_affirmed and session.checkout.is_expired and session.tools.pending_question is None:
        session.checkout.discard_cart()
        return build_reply(session.ask_question(OrderQuestion.ITEMS, "ask_after_expiry"))
    return None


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


def remind_of_order(text: str, message: OrderMessage, session: OrderSession) -> DialogReply | None:
    if session.question is None or session.state.reminder_count >= MAX_REMINDER_COUNT:
        return None
    session.state.reminder_count += 1
    if session.question == OrderQuestion.ADDRESS and not message.questions:
        question = session.ask_question(OrderQuestion.ADDRESS, "ask_for_full_address")
        return DialogReply(Answer(question), is_reminder=True)
    if unknown_items := steps.report_unknown_items(message, session):
        text = "\n".join(message.questions)
    reminder = steps.join_sentences(unknown_items, steps.repeat_question(session))
    return DialogReply(Answer(reminder), text, is_reminder=True) if reminder else None
