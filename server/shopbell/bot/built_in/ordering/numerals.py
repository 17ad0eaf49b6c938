"""Numbers that count no products: times of day, measures, amounts and identifiers."""

from collections.abc import Callable, Sequence, Set

import regex

from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.language.lexicon import PhraseMatch, PhraseMatcher

CLOCK_TIME = regex.compile(r"\d{1,2}:\d\d")
MIN_IDENTIFIER_LENGTH = 5
# In words.
MAX_AFFIX_LENGTH = 3


class NumeralClassifier:
    def __init__(
        self,
        words: Sequence[str],
        phrases: PhraseMatcher,
        currency_indexes: Set[int],
        starts_name: Callable[[int], object],
    ) -> None:
        self.words = words
        self.phrases = phrases
        self.currency_indexes = currency_indexes
        self.starts_name = starts_name

    def classify_numerals(self, numerals: Sequence[range]) -> list[PhraseMatch]:
        """Return a TIME or MEASURE match for each of `numerals` that is no quantity."""
        matches: list[PhraseMatch] = []
        for indexes in numerals:
            previous = matches[-1] if matches else None
            if suffix_length := self.measure_suffix(indexes, Cue.HOUR_SUFFIX):
                indexes = range(indexes.start, indexes.stop + suffix_length)
                matches.append(PhraseMatch(Cue.TIME, indexes))
            elif self.is_measure(indexes):
                matches.append(PhraseMatch(Cue.MEASURE, indexes))
            elif self.has_hour_prefix(indexes) or CLOCK_TIME.match(self.words[indexes.start]):
                matches.append(PhraseMatch(Cue.TIME, indexes))
            elif previous and self.continues_match(indexes, previous):
                matches.append(PhraseMatch(previous.label, indexes))
        return matches

    def is_measure(self, indexes: range) -> bool:
        word = self.words[indexes.start]
        return not self.starts_name(indexes.stop) and (
            (word.isdecimal() and len(word) >= MIN_IDENTIFIER_LENGTH)
            or indexes.stop in self.currency_indexes
            or self.measure_suffix(indexes, Cue.MEASURE) > 0
        )

    def continues_match(self, indexes: range, previous: PhraseMatch) -> bool:
        """True for the second number of "between 3 and 4" and of "10h30"."""
        next_indexes = range(indexes.stop, indexes.stop + MAX_AFFIX_LENGTH)
        is_near = indexes.start - previous.indexes.stop <= 1
        return (
            previous.label == Cue.TIME and is_near and not any(map(self.starts_name, next_indexes))
        )

    def measure_suffix(self, indexes: range, cue: Cue) -> int:
        """Return the word count of the `cue` phrase that follows `indexes`, or 0."""
        matches = self.phrases.find_matches(self.words[indexes.stop :][:MAX_AFFIX_LENGTH])
        return next(
            (
                len(match.indexes)
                for match in matches
                if (match.label, match.indexes.start) == (cue, 0)
            ),
            0,
        )

    def has_hour_prefix(self, indexes: range) -> bool:
        """The prefix counts inside a longer phrase too, like the "at" of "deliver at"."""
        starts = range(max(indexes.start - MAX_AFFIX_LENGTH, 0), indexes.start)
        return any(
            match.label == Cue.HOUR_PREFIX and start + match.indexes.stop == indexes.start
            for start in starts
            for match in self.phrases.find_matches(self.words[start : indexes.start])
        )
