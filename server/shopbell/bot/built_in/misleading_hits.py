"""Documents that resemble a question, but whose text would mislead as its answer."""

from shopbell.bot.built_in.coverage import TextCoverage
from shopbell.bot.built_in.quoting import find_named_products
from shopbell.bot.built_in.request import CustomerRequest, select_phrase_indexes
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.labels import (
    HEALTH_TOPIC,
    HOLIDAY_TOPIC,
    HOURS_TOPIC,
    SENSITIVE_TOPICS,
    Intent,
)
from shopbell.bot.retrieval.knowledge import KnowledgeHit
from shopbell.core.sentences import split_prose
from shopbell.services.words import contains_word_form, split_words

MAX_CHECKED_LENGTH = 3000


def is_misleading(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    checks = (
        is_about_other_product,
        is_about_other_health_matter,
        lacks_holiday_hours,
        is_about_other_model,
    )
    return any(check(hit, request, turn) for check in checks)


def is_about_other_product(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    """A text that calls only the brownie gluten free does not say whether the tart is."""
    topics = request.topics & SENSITIVE_TOPICS
    products = request.products or (
        [] if request.has_intent(Intent.STOCK) else turn.previous_products
    )
    if not (topics and products):
        return False
    subjects = [
        set(find_named_products(sentence, turn))
        for sentence in split_prose(hit.build_excerpt(MAX_CHECKED_LENGTH))
        if topics & turn.lexicon.find_topics(split_words(sentence))
    ]
    return bool(subjects) and all(subject and subject.isdisjoint(products) for subject in subjects)


def is_about_other_health_matter(
    hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn
) -> bool:
    """The health topic's words are no synonyms: a text on pregnancy says nothing on diabetes."""
    if HEALTH_TOPIC not in request.topics:
        return False
    text = build_checked_text(hit)
    words = set(split_words(text))
    indexes = select_phrase_indexes(turn.lexicon.topics.find_matches(request.words), {HEALTH_TOPIC})
    if not any(contains_word_form(words, request.words[index]) for index in indexes):
        return True
    is_general_entry = HEALTH_TOPIC in turn.lexicon.find_topics(split_words(hit.source.title))
    return not is_general_entry and bool(TextCoverage([text], request, turn.lexicon).missing_words)


def lacks_holiday_hours(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    """The regular hours do not answer "are you open at Christmas?"."""
    if not request.topics >= {HOURS_TOPIC, HOLIDAY_TOPIC}:
        return False
    return HOLIDAY_TOPIC not in turn.lexicon.find_topics(split_words(build_checked_text(hit)))


def is_about_other_model(hit: KnowledgeHit, request: CustomerRequest, turn: DialogTurn) -> bool:
    """Neither "7 days" nor "Flip 7 Pro" says anything on the "Flip 7"."""
    is_about_product = request.products or turn.previous_products
    if request.topics or not (request.numbers and is_about_product):
        return False
    text = build_checked_text(hit)
    shared_words = set(split_words(text)).intersection(request.words) - turn.lexicon.stop_words
    has_all_numbers = TextCoverage([text], request, turn.lexicon).has_all_numbers
    return not has_all_numbers or "".join(shared_words).isdecimal()


def build_checked_text(hit: KnowledgeHit) -> str:
    return f"{hit.source.title}\n{hit.build_excerpt(MAX_CHECKED_LENGTH)}"
