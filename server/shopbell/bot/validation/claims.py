"""Statements in a model's reply that the server has to refuse or to act on."""

from collections.abc import Sequence

import regex

from shopbell.bot.validation.phrases import find_phrases
from shopbell.core.sentences import has_question_mark, split_sentences
from shopbell.services.localization import list_languages
from shopbell.services.words import split_words

CLAUSE_BOUNDARY = regex.compile(r"[,;:،，；：—–]| - ")
# How many words before a claim a qualifier can be: "has NOT yet been confirmed".
QUALIFIER_DISTANCE = 3


def split_clauses(sentence: str) -> list[list[str]]:
    """Return the words of each clause, except a final clause that asks a question."""
    clauses = [split_words(clause) for clause in CLAUSE_BOUNDARY.split(sentence)]
    return clauses[:-1] if has_question_mark(sentence) else clauses


def has_confirmation_claim(text: str, reply_language: str) -> bool:
    """Check the phrases of every language, because a model can ignore `reply_language`."""
    for language in list_languages():
        completions = find_asserting_clauses(text, "completion_words", language, reply_language)
        if find_asserting_clauses(text, "confirmation_claims", language, reply_language) or any(
            find_phrases(words, language, "transactions") for words in completions
        ):
            return True
    return False


def has_assertion(text: str, key: str, language: str) -> bool:
    return bool(find_asserting_clauses(text, key, language, language))


def find_asserting_clauses(
    text: str, key: str, language: str, reply_language: str
) -> list[list[str]]:
    """Return the clauses that state a phrase of the list `key` as a present fact."""
    clauses = []
    for sentence in split_sentences(text):
        earlier_words: list[str] = []
        for words in split_clauses(sentence):
            for claim in find_phrases(words, language, key):
                if not any(
                    is_qualified(words, claim, code)
                    or is_conditional(earlier_words, words, claim, code)
                    for code in {language, reply_language}
                ):
                    clauses.append(words)
            earlier_words += words
    return clauses


def is_qualified(words: Sequence[str], claim: range, language: str) -> bool:
    preceding_words = words[max(claim.start - QUALIFIER_DISTANCE, 0) : claim.start]
    return bool(find_phrases(preceding_words, language, "qualifiers"))


def is_conditional(
    earlier_words: Sequence[str], words: Sequence[str], claim: range, language: str
) -> bool:
    if find_phrases([*earlier_words, *words[: claim.start]], language, "conditions"):
        return True
    later_conditions = find_phrases(words[claim.stop :], language, "conditions")
    return any(condition.start == 0 for condition in later_conditions)


def has_handoff_statement(text: str, language: str) -> bool:
    return any(
        is_handoff_statement(split_words(sentence), language) for sentence in split_sentences(text)
    )


def is_handoff_statement(words: Sequence[str], language: str) -> bool:
    """Return whether `words` promise a person, or admit that the answer is unknown."""
    promises_person = find_phrases(words, language, "staff") and find_phrases(
        words, language, "handoff_verbs"
    )
    return bool(promises_person or find_phrases(words, language, "uncertainty"))
