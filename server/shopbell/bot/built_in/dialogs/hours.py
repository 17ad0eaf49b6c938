"""Questions about opening hours, answered from the weekly hours and time off."""

from shopbell.bot.built_in.booking.message import parse_message
from shopbell.bot.built_in.booking.preferences import store_discussed_days
from shopbell.bot.built_in.clauses import RequestText
from shopbell.bot.built_in.dialogs.knowledge import answer_from_knowledge
from shopbell.bot.built_in.request import CustomerRequest, parse_request
from shopbell.bot.built_in.service_text import HOURS_SOURCE, describe_hours
from shopbell.bot.built_in.turn import Answer, DialogTurn, Referent
from shopbell.bot.dates.terms import WEEKDAYS, load_date_phrases
from shopbell.bot.language.labels import HOURS_TOPIC


def answer_weekday_follow_up(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Repeat the quoted hours for "and on Thursday?", a word that "Tue-Sat" does not have."""
    previous_question = turn.state.referent.question
    if not previous_question or request.topics or request.products:
        return None
    terms = load_date_phrases(turn.lexicon.language).find_matches(request.subject_words)
    if not 0 < len(request.subject_words) <= sum(term.label in WEEKDAYS for term in terms):
        return None
    previous_request = parse_request(RequestText(previous_question), turn)
    is_about_hours = HOURS_TOPIC in previous_request.topics
    return answer_from_knowledge(previous_request, turn) if is_about_hours else None


def answer_hours_question(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    referent = turn.state.referent
    is_follow_up = referent.source_id == HOURS_SOURCE.id and not request.topics
    is_on_topic = request.topics - {"booking"} == {HOURS_TOPIC}
    if not (turn.tools.service_index.weekly_hours and (is_on_topic or is_follow_up)):
        return None
    message = parse_message(request.text, turn)
    # The weekly hours say nothing about "Christmas".
    has_other_subject = not all(map(turn.lexicon.contains_word, message.unknown_words))
    if has_other_subject or not (is_on_topic or message.time.days):
        return None
    asks_for_shop_hours = turn.tools.is_shop and request.topics == {HOURS_TOPIC}
    if asks_for_shop_hours and (answer := answer_from_knowledge(request, turn)):
        return answer
    turn.state.referent = Referent(product_ids=referent.product_ids, source_id=HOURS_SOURCE.id)
    store_discussed_days(message.time.days, turn)
    return describe_hours(message.time.days, turn)
