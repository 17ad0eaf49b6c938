"""Checks that a text speaks of what the customer asked."""

from collections.abc import Iterable

from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.context import ReplyContext
from shopbell.bot.language.detection import detect_language
from shopbell.bot.language.labels import select_required_topics
from shopbell.bot.language.lexicon import Lexicon
from shopbell.bot.retrieval.model_numbers import parse_model_numbers
from shopbell.services.words import contains_word_form, split_words

# An owner's text is rarely in another language than the business's, however many brands it names.
OWNER_LANGUAGE_WEIGHT = 6.0


class TextCoverage:
    def __init__(self, texts: Iterable[str], request: CustomerRequest, lexicon: Lexicon) -> None:
        self.text = "\n".join(texts)
        words = split_words(self.text)
        unique_words = set(words)
        self.request = request
        self.topics = request.topics & lexicon.find_topics(words) if request.topics else frozenset()
        synonyms = {
            request.words[index]
            for match in lexicon.topics.find_matches(request.words)
            if match.label in self.topics
            for index in match.indexes
        }
        self.missing_words = [
            word
            for word in request.subject_words
            if word not in synonyms and not contains_word_form(unique_words, word)
        ]

    @property
    def has_sensitive_topics(self) -> bool:
        return select_required_topics(self.request.topics) <= self.topics

    @property
    def has_all_numbers(self) -> bool:
        """A text on the "iPhone 14 Pro" says nothing on the "iPhone 14" or the "iPhone 15 Pro"."""
        return all(
            any(map(number.refers_to, parse_model_numbers(self.text)))
            for number in self.request.numbers
            if number.digit_groups[0] in self.request.subject_words
        )

    @property
    def has_any_subject(self) -> bool:
        return bool(self.topics) or len(self.missing_words) < len(self.request.subject_words)

    @property
    def has_most_subjects(self) -> bool:
        has_most_words = 2 * len(self.missing_words) <= len(self.request.subject_words)
        return has_most_words and self.topics == self.request.topics and self.has_all_numbers

    @property
    def has_all_subjects(self) -> bool:
        return not self.missing_words and self.has_most_subjects


def is_in_reply_language(text: str, context: ReplyContext) -> bool:
    """The engine cannot translate. A text too short to identify suits every language."""
    is_owner_language = context.language == context.business.language
    prior_weight = OWNER_LANGUAGE_WEIGHT if is_owner_language else 0
    return detect_language(text, context.language, prior_weight) == context.language
