"""Removal of greetings and personal details from a customer's sentence."""

import regex

from shopbell.bot.built_in.labels import Intent
from shopbell.bot.language.lexicon import Lexicon
from shopbell.bot.validation.identifiers import ADDRESS, LINK
from shopbell.services.words import UNSPACED_SCRIPTS, split_words

PLACEHOLDER = "…"
PLACEHOLDER_RUN = regex.compile(rf"{PLACEHOLDER}(?:[\s,.'’-]*{PLACEHOLDER})+")
# A phone, card or order number, or a postcode.
LONG_NUMBER = regex.compile(r"#\d+|[+(]*[A-Za-z-]*\d(?:[ ().-]{0,2}\d){3,}[A-Za-z]*")
TOKEN = regex.compile(rf"[{UNSPACED_SCRIPTS}]|[[\w'’]--[{UNSPACED_SCRIPTS}]]+", regex.V1)
COURTESY_INTENTS = {Intent.GREETING, Intent.THANKS, Intent.GOODBYE, Intent.INTRODUCTION}
# With one of these topics, a number is taken for part of a street address.
LOCATION_TOPICS = {"delivery", "address"}
MAX_NAME_WORD_COUNT = 3


def mask_identifiers(text: str) -> str:
    for pattern in (ADDRESS, LINK, LONG_NUMBER):
        text = pattern.sub(PLACEHOLDER, text)
    return text


def mask_names(sentence: str, customer_name: str, lexicon: Lexicon) -> str:
    """Mask the contact's name, a name that the customer introduces, and a street address."""
    words = split_words(sentence)
    name_words = set(split_words(customer_name))
    for match in lexicon.intents.find_matches(words):
        if match.label == Intent.INTRODUCTION:
            name_words.update(words[match.indexes.stop :][:MAX_NAME_WORD_COUNT])
    if lexicon.find_topics(words) & LOCATION_TOPICS and any(map(str.isdigit, words)):
        name_words.update(words)
    private_words = {word for word in name_words if not lexicon.contains_word(word)}

    def mask_token(token: regex.Match[str]) -> str:
        return token[0] if private_words.isdisjoint(split_words(token[0])) else PLACEHOLDER

    return PLACEHOLDER_RUN.sub(PLACEHOLDER, TOKEN.sub(mask_token, sentence))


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
