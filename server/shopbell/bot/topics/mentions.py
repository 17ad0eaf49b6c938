"""Extraction of the questions and complaints in a customer's message."""

from collections.abc import Iterator
from functools import cache
from itertools import dropwhile

import regex

from shopbell.bot.built_in.clauses import split_clauses, split_requests
from shopbell.bot.built_in.labels import LIST_INTENTS, SMALL_TALK_INTENTS, Intent
from shopbell.bot.keywords import extract_keywords
from shopbell.bot.language.lexicon import Lexicon, PhraseMatcher, load_lexicon, select_lexicon
from shopbell.bot.retrieval.terms import TOPIC_PREFIX
from shopbell.bot.topics.redaction import PLACEHOLDER, mask_identifiers, mask_names, strip_opening
from shopbell.core.sentences import has_question_mark, split_prose
from shopbell.models.report_snapshot import TopicKind
from shopbell.services.localization import load_topic
from shopbell.services.reports.snapshots import CustomerMessage, Mention
from shopbell.services.words import split_words

MAX_LABEL_LENGTH = 160
# Without a question mark, a longer text that only names a topic is a statement.
MAX_FRAGMENT_WORD_COUNT = 4
QUESTION_INTENTS = {*LIST_INTENTS, Intent.QUESTION, Intent.PRICE, Intent.STOCK, Intent.DETAILS}
CAPITALIZED_WORD = regex.compile(r"\b\p{Lu}\p{Ll}+\b")
TRAILING_SEPARATORS = regex.compile(r"(?r)[\s,;.，；。،]+\Z")


def extract_mentions(message: CustomerMessage) -> Iterator[Mention]:
    text = mask_identifiers(message.text)
    lexicon = choose_lexicon(text, message.language)
    for sentence in split_prose(text):
        masked_sentence = mask_names(sentence, message.customer_name, lexicon)
        for request in split_requests(masked_sentence, lexicon):
            label = format_label(request.text, lexicon)
            kind = classify_text(label, lexicon, has_question_mark(request.text))
            if kind is TopicKind.COMPLAINT:
                keywords = extract_complaint_keywords(label, lexicon)
            else:
                keywords = extract_keywords(label, lexicon.language)
            if kind and not all(map(str.isdigit, keywords)):
                yield Mention(message, kind, label, frozenset(keywords))


def choose_lexicon(text: str, contact_language: str) -> Lexicon:
    words = set(split_words(text))
    lexicons = (load_lexicon(contact_language), select_lexicon(words))
    return max(lexicons, key=lambda lexicon: sum(map(lexicon.contains_word, words)))


def format_label(text: str, lexicon: Lexicon) -> str:
    clauses = split_clauses(text, lexicon)
    # Trim the remarks at one end, then at the other.
    for _end in range(2):
        clauses = list(dropwhile(lambda clause: is_remark(clause, lexicon), reversed(clauses)))
    label = " ".join(strip_opening("".join(clauses), lexicon).split())
    label = TRAILING_SEPARATORS.sub("", label[:1].upper() + label[1:])
    return label if len(label) <= MAX_LABEL_LENGTH else label[: MAX_LABEL_LENGTH - 1] + PLACEHOLDER


def is_remark(clause: str, lexicon: Lexicon) -> bool:
    """Return whether `clause` has only small talk and proper names: "Hello, this is Ana"."""
    intents = find_intents(split_words(clause), lexicon)
    has_keywords = extract_keywords(CAPITALIZED_WORD.sub("", clause), lexicon.language)
    is_bare_question = has_question_mark(clause) and not intents
    return intents <= SMALL_TALK_INTENTS and not (has_keywords or is_bare_question)


def find_intents(words: list[str], lexicon: Lexicon) -> set[str]:
    return {match.label for match in lexicon.intents.find_matches(words)}


def classify_text(text: str, lexicon: Lexicon, is_marked_question: bool) -> TopicKind | None:
    words = lexicon.correct_words(split_words(text))
    intents = find_intents(words, lexicon)
    has_cause = load_cause_matcher(lexicon.language).find_matches(words)
    if (has_cause or Intent.COMPLAINT in intents) and Intent.CONDITION not in intents:
        return TopicKind.COMPLAINT
    is_fragment = len(words) <= MAX_FRAGMENT_WORD_COUNT and not intents and PLACEHOLDER not in text
    names_topic = is_fragment and lexicon.find_topics(words)
    is_question = is_marked_question or names_topic or intents & QUESTION_INTENTS
    return TopicKind.QUESTION if is_question else None


def extract_complaint_keywords(text: str, lexicon: Lexicon) -> set[str]:
    """Return the cause alone if the locale knows it, so that every late delivery is one group."""
    words = lexicon.correct_words(split_words(text))
    if causes := load_cause_matcher(lexicon.language).find_matches(words):
        return {TOPIC_PREFIX + causes[0].label}
    return set(words) - lexicon.stop_words


@cache
def load_cause_matcher(language: str) -> PhraseMatcher:
    return PhraseMatcher([load_topic(language, "complaints")])
