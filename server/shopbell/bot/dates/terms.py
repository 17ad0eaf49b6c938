"""Translation of a message into the language-neutral terms that the date patterns match."""

from collections.abc import Sequence
from functools import cache

import regex
from babel import Locale, localedata

from shopbell.bot.language.lexicon import PhraseMatcher
from shopbell.bot.language.numbers import find_numbers
from shopbell.core.sentences import split_prose
from shopbell.services.localization import DEFAULT_LANGUAGE, load_topic
from shopbell.services.words import load_stop_words, split_words

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
CLAUSE_BOUNDARY = ","
NEGATION = regex.compile(r"\bnot\b|\bno ?\Z")
STOP_WORD = "~"
CONTENT_WORD = "_"
PUNCTUATION_TERMS = {
    "-": "dash",
    "@": "at",
    **dict.fromkeys("&+", "and"),
    **dict.fromkeys(",;?!\n", CLAUSE_BOUNDARY),
}
# A numeric date, a clock time, the dash of a range, or other punctuation.
LITERAL = regex.compile(
    r"(\d+-\d+-\d+|\d+(?:[:./]\d+)+|(?<=\d ?(?:[ap]m|h)? ?)-(?= ?\d)|[,;?!\n@&+])", regex.ASCII
)


def split_tokens(text: str) -> list[str]:
    """Like split_words, but keep each LITERAL whole."""
    parts = LITERAL.split("\n".join(split_prose(text)))
    return [
        token
        for index, part in enumerate(parts)
        for token in ([part] if index % 2 else split_words(part))
    ]


@cache
def load_date_phrases(language: str) -> PhraseMatcher:
    """Combine the names of weekdays and months in CLDR with locales/<language>/dates.yaml."""
    locale = Locale(language if localedata.exists(language) else DEFAULT_LANGUAGE)
    weekday_names, month_names = locale.days["format"], locale.months["format"]
    names = {term: weekday_names["wide"][index] for index, term in enumerate(WEEKDAYS)} | {
        term: f"{month_names['wide'][number]}, {month_names['abbreviated'][number]}"
        for number, term in enumerate(MONTHS, start=1)
    }
    return PhraseMatcher([names, load_topic(language, "dates").get("terms", {})])


def translate_tokens(tokens: Sequence[str], language: str) -> list[tuple[str, range]]:
    """Return the terms of `tokens` in order, each with the indexes of its tokens."""
    phrases = [
        *((item.label, item.indexes) for item in load_date_phrases(language).find_matches(tokens)),
        *(
            # "One" is also an article and a pronoun.
            ("one" if item.value == 1 else str(item.value), item.indexes)
            for item in find_numbers(tokens, language)
            if not tokens[item.indexes.start].isdecimal()
        ),
    ]
    longest_phrases = {
        indexes.start: (term, indexes)
        for term, indexes in sorted(phrases, key=lambda phrase: len(phrase[1]))
    }
    terms: list[tuple[str, range]] = []
    for index, token in enumerate(tokens):
        if not terms or index not in terms[-1][1]:
            single_token = (classify_token(token, language), range(index, index + 1))
            terms.append(longest_phrases.get(index, single_token))
    return terms


def classify_token(token: str, language: str) -> str:
    if token[0].isdecimal():
        return token
    word_class = STOP_WORD if token in load_stop_words(language) else CONTENT_WORD
    return PUNCTUATION_TERMS.get(token, word_class)
