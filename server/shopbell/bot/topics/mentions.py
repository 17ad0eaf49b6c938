"""Extraction of the questions and complaints in a customer's message."""

from collections.abc import Iterator
from itertools import dropwhile

import regex

from shopbell.bot.built_in.clauses import split_clauses, split_requests
from shopbell.bot.keywords import extract_keywords
from shopbell.bot.language.labels import LIST_INTENTS, SMALL_TALK_INTENTS, Intent
from shopbell.bot.language.lexicon import Lexicon, load_lexicon, select_lexicon
from shopbell.bot.retrieval.terms import TOPIC_PREFIX
from shopbell.bot.topics.redaction import (
    CAPITALIZED_WORD,
    PLACEHOLDER,
    load_matcher,
    mask_identifiers,
    mask_names,
    strip_opening,
)
from shopbell.core.sentences import has_question_mark, split_prose
from shopbell.models.report_snapshot import TopicKind
from shopbell.services.reports.snapshots import CustomerMessage, Mention
from shopbell.services.words import split_words

MAX_LABEL_LENGTH = 160
QUESTION_INTENTS = {*LIST_INTENTS, Intent.QUESTION, Intent.PRICE, Intent.STOCK, Intent.DETAILS}
CAUSES_TOPIC = "complaints"
FIRST_LETTER = regex.compile(r"^\W*\w")
TRAILING_SEPARATORS = regex.compile(r"(?r)[\s,;.，；。،]+\Z")


def extract_mentions(message: CustomerMessage) -> Iterator[Mention]:
    text = mask_identifiers(message.text)
    lexicon = choose_lexicon(text, message.language)
    for sentence in split_prose(text):
        masked_sentence = mask_names(sentence, message.customer_name, lexicon)
        for request in split_requests(masked_sentence, lexicon):
            label = format_label(request.text, lexicon)
            kind = classify_text(label, lexicon, has_question_mark(request.text))
            if kind and (keywords := extract_group_keywords(label, kind, lexicon)):
                yield Mention(message, kind, label, frozenset(keywords))


def choose_lexicon(text: str, contact_language: str) -> Lexicon:
    """The contact's language is that of their latest message, and `text` may be in another."""
    words = set(split_words(text))
    lexicon, other_lexicon = load_lexicon(contact_language), select_lexicon(words)
    min_count = max(sum(map(lexicon.contains_word, words)) + 1, len(words) / 2)
    return other_lexicon if sum(map(other_lexicon.contains_word, words)) >= min_count else lexicon


def format_label(text: str, lexicon: Lexicon) -> str:
    clauses = split_clauses(text, lexicon)
    # Trim the remarks at one end, then at the other.
    for _end in range(2):
        clauses = list(dropwhile(lambda clause: is_remark(clause, lexicon), reversed(clauses)))
    label = " ".join(strip_opening("".join(clauses), lexicon).split())
    label = FIRST_LETTER.sub(lambda match: match[0].upper(), TRAILING_SEPARATORS.sub("", label))
    return label if len(label) <= MAX_LABEL_LENGTH else label[: MAX_LABEL_LENGTH - 1] + PLACEHOLDER


def is_remark(clause: str, lexicon: Lexicon) -> bool:
    """Return whether `clause` has only small talk and proper names: "Hello, this is Ana"."""
    intents = lexicon.find_intents(split_words(clause))
    has_keywords = extract_keywords(CAPITALIZED_WORD.sub("", clause), lexicon.language)
    is_bare_question = has_question_mark(clause) and not intents
    return intents <= SMALL_TALK_INTENTS and not (has_keywords or is_bare_question)


def classify_text(text: str, lexicon: Lexicon, is_marked_question: bool) -> TopicKind | None:
    words = lexicon.correct_words(split_words(text))
    intents = lexicon.find_intents(words)
    has_cause = load_matcher(lexicon.language, CAUSES_TOPIC).find_matches(words)
    if (has_cause or Intent.COMPLAINT in intents) and Intent.CONDITION not in intents:
        return TopicKind.COMPLAINT
    is_enquiry = Intent.PRAISE not in intents and is_topic_enquiry(text, words, lexicon)
    is_question = is_marked_question or is_enquiry or intents & QUESTION_INTENTS
    return TopicKind.QUESTION if is_question else None


def is_topic_enquiry(text: str, words: list[str], lexicon: Lexicon) -> bool:
    """True for "opening hours". "Delivery, please" and "deliver it at 5" only answer the bot."""
    has_details = PLACEHOLDER in text or any(map(str.isdigit, words))
    is_single_word = len(set(words) - lexicon.stop_words) == 1
    return bool(lexicon.find_topics(words)) and not (has_details or is_single_word)


def extract_group_keywords(text: str, kind: TopicKind, lexicon: Lexicon) -> set[str]:
    words = lexicon.correct_words(split_words(text))
    if not any(map(str.isalpha, text)):
        return set()
    if not lexicon.stop_words:
        # Shared function words would pass for shared meaning, so only repeats are grouped.
        return {TOPIC_PREFIX + " ".join(words)}
    if kind is TopicKind.QUESTION:
        intents = lexicon.find_intents(words) & {Intent.IDENTITY, Intent.PERSON}
        return extract_keywords(text, lexicon.language) or {TOPIC_PREFIX + name for name in intents}
    if causes := load_matcher(lexicon.language, CAUSES_TOPIC).find_matches(words):
        # Every late delivery is one complaint, whatever was delivered.
        return {TOPIC_PREFIX + causes[0].label}
    return set(words) - lexicon.stop_words
