"""The words of a sentence with their offsets, and their standard spellings."""

import regex
from rapidfuzz import process
from rapidfuzz.distance import OSA

from shopbell.bot.built_in.ordering.cues import LOCALE_TOPIC
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.lexicon import Lexicon
from shopbell.bot.language.quotations import QUOTATION
from shopbell.bot.retrieval.products import ProductIndex
from shopbell.services.localization import load_topic
from shopbell.services.words import is_misspelling, split_words

# A time, a date, a fraction, a percentage, an amount or a negative number.
NON_QUANTITY = r"½|\d+(?:[.,:/]\d+)+|\d+ ?%|(?:\p{Sc}|#|(?<!\S)-)\d+"
CHUNK = regex.compile(rf"({NON_QUANTITY})|[\p{{L}}\p{{M}}\p{{N}}'’]+")
# The one word that stands for a whole quotation.
QUOTATION_PLACEHOLDER = '""'

Span = tuple[int, int]


def locate_words(sentence: str, index: ProductIndex) -> list[tuple[str, Span]]:
    """A quotation that is not a product's name counts as one word."""
    quotations = [
        match.span()
        for match in QUOTATION.finditer(sentence)
        if not index.find_products(split_words(match[0]))
    ]
    words = [
        (word, chunk.span())
        for chunk in CHUNK.finditer(sentence)
        if not any(start <= chunk.start() < end for start, end in quotations)
        for word in ([chunk[1]] if chunk[1] else split_words(chunk[0]))
    ]
    words += [(QUOTATION_PLACEHOLDER, span) for span in quotations]
    return sorted(words, key=lambda word: word[1])


def correct_spelling(word: str, lexicon: Lexicon, index: ProductIndex) -> str:
    abbreviations = load_topic(lexicon.language, LOCALE_TOPIC)["abbreviations"]
    if word in abbreviations and word not in index.postings:
        return str(abbreviations[word])
    phrases = load_dialog_phrases(lexicon.language, LOCALE_TOPIC)
    cardinals = load_dialog_phrases(lexicon.language, "numbers", "cardinals")
    is_phrase_word = phrases.find_patterns(word) or cardinals.find_patterns(word)
    if is_phrase_word or lexicon.contains_word(word) or index.find_spellings(word):
        return word
    candidates = process.extract(word, sorted(phrases.words), scorer=OSA.distance, score_cutoff=1)
    corrections = (
        known
        for known, _, _ in candidates
        if is_misspelling(word, known) or sorted(word) == sorted(known)
    )
    return next(corrections, None) or lexicon.correct_spelling(word)
