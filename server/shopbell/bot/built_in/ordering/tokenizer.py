from collections.abc import Iterable

import regex

from shopbell.bot.built_in.ordering.cues import (
    CONTEXT_CUES,
    DETAIL_CUES,
    IMPLIED_CUES,
    LOCALE_TOPIC,
    Cue,
)
from shopbell.bot.built_in.ordering.names import NameFinder, NameMatch
from shopbell.bot.built_in.ordering.numerals import NumeralClassifier
from shopbell.bot.built_in.ordering.tokens import Token, has_cue
from shopbell.bot.built_in.ordering.words import (
    QUOTATION_PLACEHOLDER,
    correct_spelling,
    locate_words,
)
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.lexicon import PhraseMatch, collect_phrase_indexes
from shopbell.bot.language.numbers import find_numbers
from shopbell.bot.language.quotations import split_outside_quotations
from shopbell.bot.retrieval.model_numbers import parse_model_numbers

PUNCTUATION = regex.compile(r"[,;.!+&(—–]| - ")
NAME_PUNCTUATION = regex.compile(r"[^\w\s]")


def tokenize_text(text: str, turn: DialogTurn) -> list[list[Token]]:
    """Return the tokens of each sentence that has any."""
    sentences: list[list[Token]] = []
    for sentence in split_outside_quotations(text):
        # The period of "av." ends no sentence. A second prefix is not joined, to bound the work.
        if (
            sentences
            and sentences[-1][-1].has_cue(Cue.STREET_PREFIX)
            and not has_cue(sentences[-1][:-1], Cue.STREET_PREFIX)
        ):
            sentence = sentences.pop()[0].sentence + sentence
        if tokens := Tokenizer(sentence, turn).list_tokens():
            sentences.append(tokens)
    return sentences


def select_labels(matches: Iterable[PhraseMatch], index: int) -> frozenset[str]:
    return frozenset(match.label for match in matches if index in match.indexes)


class Tokenizer:
    def __init__(self, sentence: str, turn: DialogTurn) -> None:
        self.sentence = sentence
        self.lexicon = turn.lexicon
        self.product_index = turn.tools.product_index
        self.phrases = load_dialog_phrases(self.lexicon.language, LOCALE_TOPIC)
        chunks = locate_words(sentence, self.product_index)
        self.words = [
            correct_spelling(word, self.lexicon, self.product_index) for word, _ in chunks
        ]
        self.spans = [span for _, span in chunks]
        clause_starts = set(filter(self.follows_punctuation, range(len(self.words))))
        self.cues = self.phrases.find_matches(self.words, clause_starts)
        self.cues += [
            PhraseMatch(Cue.QUOTATION, range(index, index + 1))
            for index, word in enumerate(self.words)
            if word == QUOTATION_PLACEHOLDER
        ]
        self.intents = self.lexicon.intents.find_matches(self.words)
        self.topics = self.lexicon.topics.find_matches(self.words)
        self.numbers = find_numbers(self.words, self.lexicon.language)
        self.number_indexes = {index for number in self.numbers for index in number.indexes}
        self.instruction_indexes = self.number_indexes | collect_phrase_indexes(
            match
            for match in self.cues
            if match.label not in (*DETAIL_CUES, *CONTEXT_CUES, Cue.LINK)
        )
        self.service_matches = turn.tools.service_index.find_matches(
            self.words, self.lexicon.stop_words
        )
        known_indexes = self.number_indexes | collect_phrase_indexes(self.cues)
        self.names = NameFinder(self.words, known_indexes, parse_model_numbers(sentence), turn)
        self.non_quantities = self.find_non_quantities()

    def find_non_quantities(self) -> list[PhraseMatch]:
        numerals = [number.indexes for number in self.numbers] + [
            range(index, index + 1)
            for index, word in enumerate(self.words)
            if word[0].isdecimal() and index not in self.number_indexes
        ]
        classifier = NumeralClassifier(self.words, self.lexicon, self.find_name)
        return classifier.classify_numerals(sorted(numerals, key=lambda indexes: indexes.start))

    def list_tokens(self) -> list[Token]:
        tokens: list[Token] = []
        phrases = [match for match in self.cues if match.label not in CONTEXT_CUES]
        ranges = [match.indexes for match in phrases + self.non_quantities]
        ranges += [number.indexes for number in self.numbers]
        start = 0
        while start < len(self.words):
            name = self.find_name(start)
            stops = [indexes.stop for indexes in ranges if indexes.start == start]
            indexes = name.indexes if name else range(start, max(stops, default=start + 1))
            tokens.append(self.build_token(indexes, name))
            start = indexes.stop
        return tokens

    def find_name(self, start: int) -> NameMatch | None:
        if start >= len(self.words) or not self.names.spellings[start]:
            return None
        stop_indexes = self.instruction_indexes.union(
            (index for index, word in enumerate(self.words) if word in self.lexicon.conjunctions),
            collect_phrase_indexes(
                match for match in self.cues if match.label in (Cue.HALF, Cue.DAY)
            ),
        )
        matches = self.names.list_matches(start, stop_indexes)
        return next(filter(self.is_plausible_name, reversed(matches)), None)

    def is_plausible_name(self, name: NameMatch) -> bool:
        start = name.indexes.start
        if self.is_service_name(name):
            return False
        if start in self.number_indexes and len(name.indexes) > 1:
            return self.names.starts_word_pair(name)
        if self.words[start] in self.lexicon.stop_words:
            return False
        if any(map(self.follows_punctuation, name.indexes[1:])):
            return NAME_PUNCTUATION.search(name.products[0].name) is not None
        if name.is_full_name:
            return not all(self.words[index].isdecimal() for index in name.indexes)
        is_phrase = start in self.instruction_indexes or select_labels(self.intents, start)
        return len(name.indexes) > 1 or not is_phrase

    def is_service_name(self, name: NameMatch) -> bool:
        """Leave "beard trim" to the booking dialog, although a product is named "Beard oil"."""
        return any(
            not match.word_indexes.isdisjoint(name.indexes)
            and (len(match.word_indexes), match.name_coverage == 1)
            >= (len(name.indexes), name.is_full_name)
            for match in self.service_matches
        )

    def follows_punctuation(self, index: int) -> bool:
        gap = self.sentence[self.spans[index - 1][1] : self.spans[index][0]] if index else ""
        return PUNCTUATION.search(gap) is not None

    def build_token(self, indexes: range, name: NameMatch | None) -> Token:
        word = self.words[indexes.start]
        cues = {match.label for match in self.cues if match.indexes == indexes and not name}
        values = [number.value for number in self.numbers if number.indexes == indexes]
        number = values[0] if values and not name else None
        if not name and (number_cues := select_labels(self.non_quantities, indexes.start)):
            number, cues = None, set(number_cues)
        if Cue.DAY_SUFFIX in cues and Cue.DAY in select_labels(self.cues, indexes.start - 1):
            cues.add(Cue.TIME)
        if not name and Cue.DATE_PREFIX in select_labels(self.cues, indexes.start):
            cues.add(Cue.DAY_PREFIX)
        cues |= {IMPLIED_CUES[cue] for cue in cues & IMPLIED_CUES.keys()}
        is_plain = not (name or cues.difference(CONTEXT_CUES) or values)
        intents = select_labels(self.intents, indexes.start) if not name else frozenset()
        is_content = is_plain and not (
            intents or Cue.DAY_PREFIX in cues or word in self.lexicon.stop_words
        )
        return Token(
            sentence=self.sentence,
            start=self.spans[indexes.start][0],
            end=self.spans[indexes[-1]][1],
            words=tuple(self.words[indexes.start : indexes.stop]),
            name=name,
            number=number,
            cues=frozenset(cues),
            intents=intents if is_plain else frozenset(),
            topics=frozenset() if name else select_labels(self.topics, indexes.start),
            is_detail=is_content or not cues.isdisjoint(DETAIL_CUES),
            is_conjunction=len(indexes) == 1 and word in self.lexicon.conjunctions,
            follows_punctuation=self.follows_punctuation(indexes.start),
        )
