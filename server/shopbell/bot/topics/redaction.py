"""Removal of greetings and personal details from a customer's sentence."""

from collections.abc import Iterator
from functools import cache
from itertools import takewhile

import regex

from shopbell.bot.language.labels import Intent
from shopbell.bot.language.lexicon import Lexicon, PhraseMatcher
from shopbell.bot.validation.identifiers import ADDRESS, LINK
from shopbell.services.localization import load_topic
from shopbell.services.words import UNSPACED_SCRIPTS, split_words

PLACEHOLDER = "…"
PLACEHOLDER_RUN = regex.compile(rf"{PLACEHOLDER}(?:[\s,.'’-]*{PLACEHOLDER})+")
# A phone, card or order number, or a postcode.
LONG_NUMBER = regex.compile(r"#\d+|[+(]*[A-Za-z-]*\d(?:[ ().-]{0,2}\d){3,}[A-Za-z]*")
TOKEN = regex.compile(rf"[{UNSPACED_SCRIPTS}]|[[\w'’]--[{UNSPACED_SCRIPTS}]]+", regex.V1)
CAPITALIZED_WORD = regex.compile(r"\b\p{Lu}\p{Ll}+\b")
COURTESY_INTENTS = {Intent.GREETING, Intent.THANKS, Intent.GOODBYE, Intent.INTRODUCTION}
# With one of these phrases, a number is taken for part of a street address.
LOCATION_LABELS = {"delivery", "address"}
NAME_LABEL = "name"
MAX_NAME_WORD_COUNT = 3


def mask_identifiers(text: str) -> str:
    for pattern in (ADDRESS, LINK, LONG_NUMBER):
        text = pattern.sub(PLACEHOLDER, text)
    return text


def mask_names(sentence: str, customer_name: str, lexicon: Lexicon) -> str:
    """Mask the contact's name, any other name that a phrase introduces, and a street address."""
    candidates = [*split_words(customer_name), *find_personal_words(sentence, lexicon)]
    private_words = {word for word in candidates if not lexicon.contains_word(word)}

    def mask_token(token: regex.Match[str]) -> str:
        return token[0] if private_words.isdisjoint(split_words(token[0])) else PLACEHOLDER

    return PLACEHOLDER_RUN.sub(PLACEHOLDER, TOKEN.sub(mask_token, sentence))


def find_personal_words(sentence: str, lexicon: Lexicon) -> Iterator[str]:
    words = split_words(sentence)
    capitalized_words = split_words(" ".join(CAPITALIZED_WORD.findall(sentence)))
    matchers = (lexicon.intents, lexicon.topics, load_matcher(lexicon.language, "personal_details"))
    for match in (match for matcher in matchers for match in matcher.find_matches(words)):
        next_words = words[match.indexes.stop :][:MAX_NAME_WORD_COUNT]
        if match.label == Intent.INTRODUCTION:
            yield from next_words
        elif match.label == NAME_LABEL:
            yield from takewhile(lambda word: word in capitalized_words, next_words)
        elif match.label in LOCATION_LABELS and any(map(str.isdigit, words)):
            yield from words


@cache
def load_matcher(language: str, topic: str) -> PhraseMatcher:
    return PhraseMatcher([load_topic(language, topic)])


def strip_opening(text: str, lexicon: Lexicon) -> str:
    """Remove the greetings and conjunctions that `text` starts with: "hi and how much is it"."""
    words = split_words(text)
    opening_indexes = {index for index, word in enumerate(words) if word in lexicon.conjunctions}
    for match in lexicon.intents.find_matches(words):
        if match.label in COURTESY_INTENTS:
            opening_indexes.update(match.indexes)
    word_count = start = 0
    for token in TOKEN.finditer(text):
        word_count += len(split_words(token[0]))
        if not opening_indexes.issuperset(range(word_count)):
            break
        start = token.end()
    return regex.sub(r"^[^\w¿¡]+", "", text[start:])
