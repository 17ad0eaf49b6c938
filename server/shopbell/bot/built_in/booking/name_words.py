"""The words of service names that each of a customer's words can stand for."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise

import regex
from rapidfuzz.distance import Prefix

from shopbell.bot.built_in.booking.cues import DIALOG_TOPIC
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.retrieval.products import MAX_QUERY_WORD_COUNT
from shopbell.services.words import load_stop_words, split_words

MAX_CACHED_BUSINESS_COUNT = 256
MIN_STEM_LENGTH = 4
MIN_COMPOUND_PART_LENGTH = 3
PARENTHESIS = regex.compile(r"(?<=\S.*)\(.*\)")


@dataclass(frozen=True)
class WordReadings:
    """Each set includes the previous one."""

    # The word, its inflections and its correct spelling.
    spellings: set[str]
    # "Ladies" for "women".
    synonyms: set[str]
    # A compound's part ("hair") or a derived verb ("cortarme").
    related_words: set[str]


def list_word_readings(tokens: Sequence[str], turn: DialogTurn) -> list[WordReadings]:
    tokens = tokens[:MAX_QUERY_WORD_COUNT]
    synonyms_by_index = find_phrase_words(tokens, turn.lexicon.language, "service_synonyms")
    hints_by_index = find_phrase_words(tokens, turn.lexicon.language, "service_hints")
    readings = []
    for index, token in enumerate(tokens):
        # Both words of "hair cut" stand for "haircut".
        pairs = pairwise(tokens[max(index - 1, 0) : index + 2])
        spellings = {first + second for first, second in pairs if (first + second).isalpha()}
        if token.isalnum() and token not in turn.lexicon.stop_words:
            spellings |= {token, *turn.tools.service_index.find_spellings(token)}
        synonyms = spellings | synonyms_by_index[index]
        related_words = synonyms | hints_by_index[index] | find_related_words(token, turn)
        readings.append(WordReadings(spellings, synonyms, related_words))
    return readings


def find_phrase_words(tokens: Sequence[str], language: str, section: str) -> dict[int, set[str]]:
    """Map the index of each token to the words of the labels that `section` gives it."""
    words_by_index: dict[int, set[str]] = defaultdict(set)
    for match in load_dialog_phrases(language, DIALOG_TOPIC, section).find_matches(tokens):
        for index in match.indexes:
            words_by_index[index].update(split_words(match.label))
    return words_by_index


def find_related_words(word: str, turn: DialogTurn) -> set[str]:
    if len(word) < MIN_COMPOUND_PART_LENGTH or turn.lexicon.contains_word(word):
        return set()
    return {
        name_word
        for name_word in turn.tools.service_index.spellings
        if name_word.startswith(word)
        or name_word.endswith(word)
        or Prefix.similarity(word, name_word)
        >= max(MIN_STEM_LENGTH, min(len(word), len(name_word)) - 2)
    }


@lru_cache(MAX_CACHED_BUSINESS_COUNT)
def list_required_words(names: tuple[str, ...], language: str) -> list[frozenset[str]]:
    """Return the words that name each service. "(under 12)" counts only if it tells two apart."""
    short_names = [select_content_words(PARENTHESIS.sub("", name), language) for name in names]
    name_counts = Counter(short_names)
    return [
        words if name_counts[words] == 1 else select_content_words(name, language)
        for name, words in zip(names, short_names, strict=True)
    ]


def select_content_words(name: str, language: str) -> frozenset[str]:
    """A name that has only stop words, such as "Make-up", is one compound."""
    words = split_words(name)
    return frozenset(words) - load_stop_words(language) or frozenset({"".join(words) or name})
