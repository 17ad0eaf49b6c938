"""Numbers that count no products: times of day, measures, amounts and identifiers."""

from collections.abc import Callable, Sequence

import regex

from shopbell.bot.built_in.ordering.cues import LOCALE_TOPIC, Cue
from shopbell.bot.built_in.ordering.names import NameMatch
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.labels import CURRENCY_TOPIC
from shopbell.bot.language.lexicon import Lexicon, PhraseMatch
from shopbell.bot.retrieval.model_numbers import parse_model_numbers
from shopbell.services.words import load_word_list

CLOCK_TIME = regex.compile(r"\d{1,2}:\d\d")
MIN_IDENTIFIER_LENGTH = 5
# In words.
MAX_AFFIX_LENGTH = 3


class NumeralClassifier:
    def __init__(
        self,
        words: Sequence[str],
        lexicon: Lexicon,
        find_name: Callable[[int], NameMatch | None],
    ) -> None:
        self.words = words
        self.phrases = load_dialog_phrases(lexicon.language, LOCALE_TOPIC)
        self.units = load_word_list(lexicon.language, "units")
        self.lexicon = lexicon
        self.find_name = find_name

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
            elif self.has_prefix(indexes, Cue.HOUR_PREFIX) or CLOCK_TIME.match(
                self.words[indexes.start]
            ):
                matches.append(PhraseMatch(Cue.TIME, indexes))
            elif self.has_prefix(indexes, Cue.DATE_PREFIX) and not self.precedes_name(indexes):
                matches.append(PhraseMatch(Cue.DAY, indexes))
            elif previous and self.continues_match(indexes, previous):
                matches.append(PhraseMatch(previous.label, indexes))
        return matches

    def is_measure(self, indexes: range) -> bool:
        word = self.words[indexes.start]
        next_words = self.words[indexes.stop :][:1]
        has_unit = not self.units.isdisjoint(next_words)
        if name := self.find_name(indexes.stop):
            # "2 kg" counts "Flour 1 kg", but "17 inch" does not count "Sleeve 13 inch".
            sizes = parse_model_numbers(name.products[0].name)
            return has_unit and any(size.digit_groups != ("1",) for size in sizes)
        return (
            (word.isdecimal() and len(word) >= MIN_IDENTIFIER_LENGTH)
            or has_unit
            or CURRENCY_TOPIC in self.lexicon.find_topics(next_words)
            or self.measure_suffix(indexes, Cue.MEASURE) > 0
        )

    def continues_match(self, indexes: range, previous: PhraseMatch) -> bool:
        """True for the second number of "between 3 and 4" and of "10h30"."""
        is_near = indexes.start - previous.indexes.stop <= 1
        return previous.label == Cue.TIME and is_near and not self.precedes_name(indexes)

    def precedes_name(self, indexes: range) -> bool:
        return any(map(self.find_name, range(indexes.stop, indexes.stop + MAX_AFFIX_LENGTH)))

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

    def has_prefix(self, indexes: range, cue: Cue) -> bool:
        """The prefix counts inside a longer phrase too, like the "at" of "deliver at"."""
        starts = range(max(indexes.start - MAX_AFFIX_LENGTH, 0), indexes.start)
        return any(
            match.label == cue and start + match.indexes.stop == indexes.start
            for start in starts
            for match in self.phrases.find_matches(self.words[start : indexes.start])
        )
