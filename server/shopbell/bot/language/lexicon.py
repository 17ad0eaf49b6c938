"""The phrases of one language, merged from the `intents` and `topics` of its locale files."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence, Set
from dataclasses import dataclass
from functools import cache, lru_cache
from itertools import combinations

from rapidfuzz import process
from rapidfuzz.distance import OSA

from shopbell.services.localization import LOCALES_DIRECTORY, list_languages, load_topic
from shopbell.services.words import is_misspelling, load_stop_words, load_word_list, split_words

# Ends a word of a phrase that matches any suffix: "deliver*".
WILDCARD = "*"
MAX_STEM_LENGTH = 16
MAX_CACHED_WORD_COUNT = 5000

Phrase = tuple[str, ...]


@dataclass(frozen=True)
class PhraseMatch:
    label: str
    indexes: range


def collect_phrase_indexes(matches: Iterable[PhraseMatch]) -> set[int]:
    return {index for match in matches for index in match.indexes}


def parse_phrase(text: str) -> Phrase:
    words: list[str] = []
    for part in text.split():
        words += split_words(part)
        if part.endswith(WILDCARD):
            words[-1] += WILDCARD
    return tuple(words)


def list_patterns(word: str) -> list[str]:
    """Return every phrase word that would match `word`."""
    stem_lengths = range(2, min(len(word), MAX_STEM_LENGTH) + 1)
    return [word, *(word[:length] + WILDCARD for length in stem_lengths)]


class PhraseMatcher:
    def __init__(self, sections: Iterable[Mapping[str, str]]) -> None:
        """Each section maps a label to its comma-separated phrases."""
        self.phrases_by_first_word: dict[str, list[tuple[Phrase, str]]] = defaultdict(list)
        self.words: set[str] = set()
        for section in sections:
            for label, phrases in section.items():
                # Customers often omit apostrophes: "ill take it".
                spellings = ",".join([phrases, phrases.replace("'", "")]).split(",")
                for phrase in dict.fromkeys(map(parse_phrase, dict.fromkeys(spellings))):
                    self.phrases_by_first_word[phrase[0]].append((phrase, label))
                    self.words.update(phrase)

        self.find_patterns = lru_cache(MAX_CACHED_WORD_COUNT)(self.select_patterns)

    def select_patterns(self, word: str) -> tuple[str, ...]:
        return tuple(pattern for pattern in list_patterns(word) if pattern in self.words)

    def find_matches(
        self, words: Sequence[str], clause_starts: Set[int] = frozenset()
    ) -> list[PhraseMatch]:
        """Return the phrases in `words`, except those inside a longer one or across two clauses."""
        patterns = list(map(self.find_patterns, words))
        matches = [
            PhraseMatch(label, range(start, start + len(phrase)))
            for start, first_patterns in enumerate(patterns)
            for pattern in first_patterns
            for phrase, label in self.phrases_by_first_word.get(pattern, ())
            if start + len(phrase) <= len(words)
            and all(word in patterns[index] for index, word in enumerate(phrase, start))
            and clause_starts.isdisjoint(range(start + 1, start + len(phrase)))
        ]
        inner_ranges = {
            match.indexes[start:stop]
            for match in matches
            for start, stop in combinations(range(len(match.indexes) + 1), 2)
            if stop - start < len(match.indexes)
        }
        return [match for match in matches if match.indexes not in inner_ranges]


class Lexicon:
    def __init__(self, language: str) -> None:
        self.language = language
        paths = sorted((LOCALES_DIRECTORY / language).glob("*.yaml"))
        files = [load_topic(language, path.stem) for path in paths]
        self.intents = PhraseMatcher(file.get("intents", {}) for file in files)
        self.topics = PhraseMatcher(file.get("topics", {}) for file in files)
        self.conjunctions = load_word_list(language, "conjunctions")
        self.attribute_words = load_word_list(language, "attribute_words")
        self.stop_words = load_stop_words(language)
        self.special_characters = load_topic(language, "vocabulary").get("special_characters", "")
        self.known_words = self.stop_words.union(
            self.intents.words, self.topics.words, load_word_list(language, "common_words")
        )
        self.spellings = sorted(word.removesuffix(WILDCARD) for word in self.known_words)

    def contains_word(self, word: str) -> bool:
        return not self.known_words.isdisjoint(list_patterns(word))

    def correct_spelling(self, word: str) -> str:
        if self.contains_word(word):
            return word
        candidates = process.extract(word, self.spellings, scorer=OSA.distance, score_cutoff=1)
        return next((known for known, _, _ in candidates if is_misspelling(word, known)), word)

    def correct_words(self, words: Iterable[str]) -> list[str]:
        return [self.correct_spelling(word) for word in words]

    def find_intents(self, words: Sequence[str]) -> set[str]:
        return {match.label for match in self.intents.find_matches(words)}

    def find_topics(self, words: Sequence[str]) -> set[str]:
        return {match.label for match in self.topics.find_matches(words)}


@cache
def load_lexicon(language: str) -> Lexicon:
    """Return the language's lexicon, which is empty if it has no locale files."""
    return Lexicon(language)


def select_lexicon(words: Iterable[str]) -> Lexicon:
    """Return the lexicon that has most of `words`. Much faster than detect_language."""
    unique_words = set(words)
    lexicons = map(load_lexicon, list_languages())
    return max(lexicons, key=lambda lexicon: len(lexicon.known_words & unique_words))
