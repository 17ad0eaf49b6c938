"""A customer's answer to a closed question: yes, no, or one of several options."""

from collections.abc import Sequence
from typing import TypeVar

import regex

from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.lexicon import collect_phrase_indexes
from shopbell.bot.language.numbers import find_numbers, find_ordinals
from shopbell.core.sentences import has_question_mark
from shopbell.services.words import contains_word_form, load_stop_words, split_words

AGREEMENT = "agreement"
REFUSAL = "refusal"
# An agreement that tells the business to act: "do it".
INSTRUCTION = "instruction"
AGREEMENT_EMOJI = regex.compile("[👍👌✅✔🆗]")
DOUBLED_LAST_LETTER = regex.compile(r"(\p{L})\1\Z")

OptionT = TypeVar("OptionT")


def label_answer(text: str, language: str) -> tuple[set[str], list[str]]:
    """Return the labels of answers.yaml that `text` has, and its other words."""
    phrases = load_dialog_phrases(language, "answers")
    words = [
        word if phrases.find_patterns(word) else DOUBLED_LAST_LETTER.sub(r"\1", word)
        for word in split_words(AGREEMENT_EMOJI.sub(" ok ", text))
    ]
    matches = phrases.find_matches(words)
    indexes = collect_phrase_indexes(matches)
    other_words = [word for index, word in enumerate(words) if index not in indexes]
    return {match.label for match in matches}, other_words


def parse_yes_no(text: str, language: str) -> bool | None:
    """Return None unless `text` is only a yes or only a no, apart from courtesies."""
    labels, other_words = label_answer(text, language)
    if other_words or has_question_mark(text) or (AGREEMENT in labels) == (REFUSAL in labels):
        return None
    return AGREEMENT in labels


def is_instruction(text: str, language: str) -> bool:
    return parse_yes_no(text, language) is True and INSTRUCTION in label_answer(text, language)[0]


def may_be_agreement(text: str, language: str) -> bool:
    """Check a model's reading of `text` as a yes. Without locale files, that reading stands."""
    if not load_dialog_phrases(language, "answers").words:
        return bool(text.strip())
    labels, _ = label_answer(text, language)
    return AGREEMENT in labels and REFUSAL not in labels


def filter_options(text: str, options: Sequence[str], language: str) -> list[int]:
    """Return the indexes of the `options` that `text` names best, by their words or position."""
    words = split_words(text)
    stop_words = load_stop_words(language)
    option_words = [set(split_words(option)) for option in options]
    scores = [
        sum(contains_word_form(candidates, word) for word in set(words) - stop_words)
        for candidates in option_words
    ]
    if len(set(scores)) > 1:
        return [index for index, score in enumerate(scores) if score == max(scores)]
    return select_by_position(range(len(options)), find_position(words, language))


def find_position(words: Sequence[str], language: str) -> int | None:
    """Read "the second one" or "option 2". A bare number could be a quantity or an hour."""
    markers = load_dialog_phrases(language, "numbers").find_matches(words)
    marker_ends = {marker.indexes.stop for marker in markers}
    positions = find_ordinals(words, language) or [
        number for number in find_numbers(words, language) if number.indexes.start in marker_ends
    ]
    return positions[0].value if len(positions) == 1 else None


def select_by_position(options: Sequence[OptionT], position: int | None) -> list[OptionT]:
    """`position` counts from 1, or from the end if negative. Return [] if it is out of range."""
    if position is None or not 0 < abs(position) <= len(options):
        return []
    return [options[position - 1 if position > 0 else position]]
