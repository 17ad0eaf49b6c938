"""Numbers with the letters and words that distinguish models: "A54", "1.5m", "14 Pro"."""

from dataclasses import dataclass
from functools import cache

import regex

from shopbell.core.text_folding import fold_text
from shopbell.services.words import list_vocabulary_entries

DIGIT = regex.compile(r"\d")


@dataclass(frozen=True, slots=True)
class ModelNumber:
    # The words that split_words makes of the number: ("1", "5") for "1.5".
    digit_groups: tuple[str, ...]
    # The one or two letters before the number.
    prefix: str
    is_prefix_joined: bool
    # The letters joined to the end of the number, usually a unit.
    suffix: str
    qualifiers: tuple[str, ...]

    def refers_to(self, other: "ModelNumber") -> bool:
        """A customer can omit the prefix or suffix of `other`, but not its qualifiers."""
        return (
            (self.digit_groups, self.qualifiers) == (other.digit_groups, other.qualifiers)
            and (not self.is_prefix_joined or self.prefix == other.prefix)
            and (self.suffix.startswith(other.suffix) or other.suffix.startswith(self.suffix))
        )


@cache
def load_model_qualifiers() -> frozenset[str]:
    return frozenset(list_vocabulary_entries("model_qualifiers"))


@cache
def compile_number_pattern() -> regex.Pattern[str]:
    return regex.compile(
        r"(?<=(?<!\p{Latin})(?P<prefix>\p{Latin}{1,2})(?P<separator>[ -]?)|)"
        r"(?P<digits>\d+)(?:[.,](?P<digits>\d+))?"
        r"(?=(?: ?(?P<qualifier>\L<qualifiers>))+\b|(?P<suffix>\p{Latin}*))",
        qualifiers=load_model_qualifiers(),
    )


def parse_model_numbers(text: str) -> tuple[ModelNumber, ...]:
    if not DIGIT.search(text):
        return ()
    return tuple(
        ModelNumber(
            digit_groups=tuple(match.captures("digits")),
            prefix=match["prefix"] or "",
            is_prefix_joined=match["separator"] == "",
            suffix=match["suffix"] or "",
            qualifiers=tuple(match.captures("qualifier")),
        )
        for match in compile_number_pattern().finditer(fold_text(text))
    )
