"""Each occurrence of a product's name in a sentence."""

from collections.abc import Sequence, Set
from dataclasses import dataclass
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from shopbell.bot.built_in.ordering.cues import LOCALE_TOPIC
from shopbell.bot.built_in.turn import DialogTurn
from shopbell.bot.language.numbers import list_number_spellings
from shopbell.bot.retrieval.model_numbers import ModelNumber
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.services.localization import load_topic
from shopbell.services.words import MIN_STEM_LENGTH, is_inflection, split_words

# Looser than for a question, because the customer sees the order before it is placed.
MIN_TYPO_SIMILARITY = 0.75
MAX_GAP_LENGTH = 2
MIN_PLURAL_LENGTH = 4
MIN_ABBREVIATION_LENGTH = 4


@dataclass(frozen=True)
class NameMatch:
    indexes: range
    # Every product that the words can stand for.
    products: list[ProductInfo]
    is_full_name: bool


def list_singulars(word: str, language: str) -> list[str]:
    """Return the words whose plural `word` can be."""
    endings = load_topic(language, LOCALE_TOPIC)["plural_endings"]
    return [
        word.removesuffix(plural) + singular
        for plural, singular in endings.items()
        if word.endswith(plural) and len(word) >= MIN_PLURAL_LENGTH
    ]


def list_stems(word: str, language: str) -> list[str]:
    """Return `word` without each diminutive ending that it has: "cafe" for "cafecitos"."""
    endings = load_topic(language, LOCALE_TOPIC)["diminutive_endings"].split()
    return [
        form.removesuffix(ending)
        for form in (word, *list_singulars(word, language))
        for ending in endings
        if form.endswith(ending) and len(form) - len(ending) >= MIN_STEM_LENGTH
    ]


class NameFinder:
    def __init__(
        self,
        words: Sequence[str],
        known_indexes: Set[int],
        model_numbers: Sequence[ModelNumber],
        turn: DialogTurn,
    ) -> None:
        """The words at `known_indexes` have a meaning of their own, so they are not typos."""
        self.words = words
        self.index = turn.tools.product_index
        self.lexicon = lexicon = turn.lexicon
        self.other_models = self.index.find_other_models(model_numbers)
        self.spellings = [
            self.find_spellings(word, word_index in known_indexes or lexicon.contains_word(word))
            for word_index, word in enumerate(words)
        ]

    def find_spellings(self, word: str, is_known: bool) -> set[str]:
        if word in self.lexicon.stop_words or not word.isalpha():
            # A name has "15.6" as two words.
            forms = {*word.split("."), *list_number_spellings(word, self.lexicon.language)}
            return forms & self.index.postings.keys()
        forms = {word, *list_singulars(word, self.lexicon.language)}
        spellings = self.index.find_spellings(word)
        inflections = {spelling for spelling in spellings if is_inflection(word, spelling)}
        inflections |= forms & self.index.postings.keys()
        if is_known or inflections:
            return inflections or self.index.find_aliases(word)
        return (
            set(spellings)
            or self.find_full_forms(word)
            or {spelling for form in forms for spelling in self.find_similar_words(form)}
        )

    def find_full_forms(self, word: str) -> set[str]:
        """Return the name words for an abbreviation ("choc") or a diminutive ("conchita")."""
        language = self.lexicon.language
        stems = list_stems(word, language)
        # A plural can keep its stem: "pães" gives "pãezinhos".
        stems += [form for stem in stems for form in list_singulars(f"{stem}s", language)]
        return {
            spelling
            for spelling in self.index.spellings
            if (len(word) >= MIN_ABBREVIATION_LENGTH and spelling.startswith(word))
            or spelling in stems
            or spelling[:-1] in stems
        }

    def find_similar_words(self, word: str) -> list[str]:
        matches = process.extract(
            word,
            self.index.spellings,
            scorer=OSA.normalized_similarity,
            score_cutoff=MIN_TYPO_SIMILARITY,
        )
        return [spelling for spelling, _, _ in matches if spelling[0] == word[0]]

    def find_product_indexes(self, word_index: int, used_words: Set[str]) -> set[int]:
        spellings = self.spellings[word_index] - used_words
        return {
            index
            for spelling in spellings
            for index in self.index.select_postings(spelling, self.other_models)
        }

    def list_matches(self, start: int, stop_indexes: Set[int]) -> list[NameMatch]:
        """Return the ever longer names that begin at `start`. No gap has any of `stop_indexes`."""
        candidates = self.find_product_indexes(start, set())
        if not candidates:
            return []
        used_words = set(self.spellings[start])
        matches = [self.build_match(range(start, start + 1), candidates, used_words)]
        for word_index in range(start + 1, len(self.words)):
            narrowed = candidates & self.find_product_indexes(word_index, used_words)
            gap_length = word_index + 1 - matches[-1].indexes.stop
            # A stop word is significant only where a number is all that precedes it: "7 Up".
            is_significant = self.words[word_index] not in self.lexicon.stop_words or (
                "".join(self.words[start:word_index]).isdecimal()
            )
            if narrowed and is_significant:
                candidates = narrowed
                used_words |= self.spellings[word_index]
                matches.append(
                    self.build_match(range(start, word_index + 1), candidates, used_words)
                )
            elif not narrowed and (word_index in stop_indexes or gap_length > MAX_GAP_LENGTH):
                break
        return matches

    def starts_word_pair(self, match: NameMatch) -> bool:
        """True if the first two words are adjacent in a name too: "tres leches"."""
        start = match.indexes.start
        return len(match.indexes) > 1 and any(
            first in self.spellings[start] and second in self.spellings[start + 1]
            for first, second in pairwise(split_words(match.products[0].name))
        )

    def build_match(self, indexes: range, candidates: Set[int], used_words: Set[str]) -> NameMatch:
        covered_words = self.lexicon.stop_words.union(used_words)
        full_names = [
            index for index in candidates if covered_words.issuperset(self.index.name_words[index])
        ]
        products = [self.index.products[index] for index in sorted(full_names or candidates)]
        return NameMatch(indexes, products, bool(full_names))
