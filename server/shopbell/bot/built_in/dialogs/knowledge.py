"""Answers quoted from the owner's entries, files and website."""

from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.evidence import check_coverage, find_answering_hits, has_literal_answer
from shopbell.bot.built_in.quoting import quote_hit
from shopbell.bot.built_in.request import CustomerRequest, parse_request
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.language.labels import Intent


def answer_from_knowledge(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    answers = (quote_hit(hit, request, turn) for hit in find_answering_hits(request, turn))
    return next(filter(None, answers), None)


def answer_main_clause(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Retry without the remarks around the question, which dilute its similarity."""
    if not request.main_clause:
        return None
    clause_request = parse_request(RequestText(request.main_clause), turn)
    if not clause_request.topics or clause_request.subject_words == request.subject_words:
        return None
    for hit in find_answering_hits(clause_request, turn):
        if has_literal_answer(hit, clause_request, turn):
            return quote_hit(hit, clause_request, turn)
    return None


def answer_follow_up(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Answer "and on Sunday?" or "how much is it?" from the previous answer's document."""
    referent = turn.state.referent
    if referent.source_id is None or request.topics or request.products:
        return None
    asks_for_price = request.has_intent(Intent.PRICE)
    if not (request.subject_words or asks_for_price):
        return None
    if request.subject_words and (answer := answer_from_knowledge(request, turn)):
        return answer
    for hit in turn.tools.search_knowledge(f"{referent.question} {request.text}"):
        if (
            hit.source.id == referent.source_id
            and check_coverage(hit, request, turn).has_all_subjects
        ):
            answer = quote_hit(hit, request, turn)
            return (
                answer
                if answer and (not asks_for_price or any(map(str.isdigit, answer.text)))
                else None
            )
    return None
