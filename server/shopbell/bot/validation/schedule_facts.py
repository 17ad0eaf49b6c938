"""Detection of a sentence that the service and availability rows supersede."""

import regex

from shopbell.bot.dates.terms import CONTENT_WORD, MONTHS, WEEKDAYS, split_tokens, translate_tokens
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.labels import HOURS_TOPIC
from shopbell.bot.language.lexicon import select_lexicon
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.bot.retrieval.services import ServiceIndex
from shopbell.bot.tools import BotTools
from shopbell.bot.validation.product_prices import find_contradicted_products, parse_label
from shopbell.services.words import split_words

DURATION = regex.compile(r"(?<!\S)(\d{1,3}) (minute|hour)\b")
# A longer period is a notice period, or how long a result lasts.
MAX_STATED_DURATION_MIN = 6 * 60
WEEKLY_HOURS = regex.compile(rf"\b(?:{'|'.join(WEEKDAYS)}|weekend|am|pm|oclock)\b|\d:\d\d")


def find_contradicted_services(
    sentence: str, index: ServiceIndex, *, ignores_other_words: bool, title: str
) -> list[ProductInfo]:
    """Return the services to which `sentence` gives another price or duration."""
    if not (index.services and any(map(str.isdecimal, sentence))):
        return []
    return find_contradicted_products(
        sentence, index, ignores_other_words=ignores_other_words, title=title
    ) or find_contradicted_durations(sentence, index)


def find_contradicted_durations(sentence: str, index: ServiceIndex) -> list[ProductInfo]:
    tokens = split_tokens(sentence)
    language = select_lexicon(tokens).language
    cues = load_dialog_phrases(language, "booking_dialog", "statements").find_matches(tokens)
    durations = DURATION.findall(join_terms(tokens, language)) if cues else []
    duration_min = sum(int(count) * (60 if unit == "hour" else 1) for count, unit in durations)
    if not 0 < duration_min <= MAX_STATED_DURATION_MIN:
        return []
    return [
        service
        for service in parse_label(sentence, index).products
        if index.services_by_id[service.id].duration_min != duration_min
    ]


def is_superseded_by_weekly_hours(sentence: str, title: str, tools: BotTools) -> bool:
    """True for a sentence on regular opening hours, but not for one on a holiday or a date."""
    if not tools.service_index.weekly_hours or tools.is_shop:
        return False
    tokens, title_words = split_tokens(sentence), split_words(title)
    lexicon = select_lexicon([*tokens, *title_words])
    if (lexicon.find_topics(tokens) or lexicon.find_topics(title_words)) != {HOURS_TOPIC}:
        return False
    terms = translate_tokens(tokens, lexicon.language)
    has_other_subject = any(
        term in MONTHS or (term == CONTENT_WORD and not lexicon.contains_word(tokens[indexes[0]]))
        for term, indexes in terms
    )
    names_weekdays = sum(term in WEEKDAYS for term, _ in terms) > 1
    states_hours = WEEKLY_HOURS.search(join_terms(tokens, lexicon.language)) is not None
    return names_weekdays or (states_hours and not has_other_subject)


def join_terms(tokens: list[str], language: str) -> str:
    return " ".join(term for term, _ in translate_tokens(tokens, language))
