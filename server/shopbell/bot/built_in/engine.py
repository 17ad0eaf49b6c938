"""The reply engine that needs no model."""

from dataclasses import replace

from shopbell.bot.built_in.attachments import answer_attachment, has_unreadable_media
from shopbell.bot.built_in.clauses import split_requests
from shopbell.bot.built_in.dialogs import REQUEST_HANDLERS
from shopbell.bot.built_in.dialogs.handoff import HANDOFF_KEY
from shopbell.bot.built_in.dialogs.small_talk import build_small_talk
from shopbell.bot.built_in.dialogs.unsure import answer_unsure
from shopbell.bot.built_in.request import CustomerRequest, parse_request
from shopbell.bot.built_in.task_dialogs import run_task_dialogs
from shopbell.bot.built_in.turn import STATE_KEY, Answer, DialogReply, DialogTurn, join_answers
from shopbell.bot.context import ReplyContext, truncate_middle
from shopbell.bot.draft import ReplyDraft, join_paragraphs
from shopbell.bot.language.labels import SENSITIVE_TOPICS, SMALL_TALK_INTENTS, Intent
from shopbell.bot.tools import BotTools
from shopbell.core.sentences import has_question_mark, split_sentences
from shopbell.models.message_details import EngineName
from shopbell.services.words import split_words

# Further requests in one burst go to the owner.
MAX_ANSWER_COUNT = 6
MAX_REQUEST_COUNT = 20
# The number of replies without a closing sentence between two that have one.
CLOSING_INTERVAL = 2


class BuiltInReplyEngine:
    def generate_reply(self, context: ReplyContext, tools: BotTools) -> ReplyDraft:
        turn = DialogTurn(context, tools)
        greeting = turn.render_reply("greeting") if is_greeting_due(turn) else ""
        answers, dialog_reply = answer_messages(turn)
        opening = [Answer(greeting), Answer("" if turn.is_disclosed else context.disclosure)]
        if dialog_reply is None:
            answers = select_answers(answers) or [build_small_talk("help_offer", turn)]
            reply = join_answers([*opening, *answers, Answer(render_closing(answers, turn))])
        else:
            answers = select_answers([answer for answer in answers if not answer.is_small_talk])
            reply = join_answers([*opening, append_paragraph(answers, dialog_reply.answer)])
        tools.dialog_state[STATE_KEY] = turn.state.model_dump()
        # The tools record every relevant hit. The draft cites only those that it quotes.
        return replace(tools.build_draft(reply.text, EngineName.BUILT_IN), sources=reply.sources)


def is_greeting_due(turn: DialogTurn) -> bool:
    intents = turn.lexicon.find_intents(split_words(turn.context.customer_text))
    return turn.is_opening or Intent.GREETING in intents


def append_paragraph(answers: list[Answer], paragraph: Answer) -> Answer:
    text = join_paragraphs(join_answers(answers).text if answers else "", paragraph.text)
    return replace(join_answers([*answers, paragraph]), text=text)


def answer_messages(turn: DialogTurn) -> tuple[list[Answer], DialogReply | None]:
    context = turn.context
    answers = list(filter(None, (answer_attachment(item, turn) for item in context.unanswered)))
    if dialog_reply := run_task_dialogs(context.customer_text, turn):
        text = dialog_reply.remaining_text
    else:
        text = context.customer_text or extract_media_questions(context)
    return answer_text(text, answers, turn), dialog_reply


def answer_text(text: str, attachment_answers: list[Answer], turn: DialogTurn) -> list[Answer]:
    answers = list(attachment_answers)
    is_media_unreadable = any(map(has_unreadable_media, turn.context.unanswered))
    has_complaint = Intent.COMPLAINT in turn.lexicon.find_intents(split_words(text))
    open_requests: list[CustomerRequest] = []
    for request_text in split_requests(text, turn.lexicon)[-MAX_REQUEST_COUNT:]:
        request = parse_request(request_text, turn)
        if is_media_unreadable and request.is_about_referent:
            continue
        if has_complaint and is_past_order(request):
            continue
        if len(answers) < MAX_ANSWER_COUNT and (answer := answer_request(request, turn)):
            answers.append(answer)
        else:
            open_requests.append(request)
    return answers + hand_off_requests(open_requests, answers, turn)


def is_past_order(request: CustomerRequest) -> bool:
    """Beside a complaint, "I ordered 10 rolls" asks for no offer."""
    return bool(request.products) and request.intents - SMALL_TALK_INTENTS == {Intent.BUY}


def extract_media_questions(context: ReplyContext) -> str:
    """Return the questions written in the customer's files and images."""
    text = truncate_middle("\n".join(message.transcript or "" for message in context.unanswered))
    return "".join(filter(has_question_mark, split_sentences(text)))


def answer_request(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    return next(filter(None, (handler(request, turn) for handler in REQUEST_HANDLERS)), None)


def hand_off_requests(
    requests: list[CustomerRequest], answers: list[Answer], turn: DialogTurn
) -> list[Answer]:
    if any(answer.key == HANDOFF_KEY for answer in answers):
        return []
    is_partial = not all(answer.is_small_talk for answer in answers)
    if is_partial:
        # A remark beside an answered question needs no answer of its own.
        requests = [item for item in requests if item.is_question or item.topics & SENSITIVE_TOPICS]
    return [answer_unsure(requests, turn, is_partial)] if requests else []


def select_answers(answers: list[Answer]) -> list[Answer]:
    substantial_answers = [answer for answer in answers if not answer.is_small_talk]
    unique_answers = {
        answer.key or answer.text: answer for answer in substantial_answers or answers
    }
    return list(unique_answers.values())


def render_closing(answers: list[Answer], turn: DialogTurn) -> str:
    """Return the character's closing sentence after some of the replies that inform."""
    state = turn.state
    is_informative = answers[-1].sources and not (turn.tools.actions or turn.context.is_public)
    closing = turn.render_reply("closing") if is_informative and not state.closing_delay else ""
    state.closing_delay = CLOSING_INTERVAL if closing else max(state.closing_delay - 1, 0)
    return closing
