"""Division of a burst of messages into the separate requests that it makes."""

from dataclasses import dataclass

import regex

from shopbell.bot.language.labels import SMALL_TALK_INTENTS, Intent
from shopbell.bot.language.lexicon import Lexicon, collect_phrase_indexes
from shopbell.bot.retrieval.model_numbers import load_model_qualifiers
from shopbell.core.sentences import has_question_mark, split_prose
from shopbell.services.words import split_words

TOKEN = regex.compile(r"[^\s，；]+[\s，；]*")
CLAUSE_END = regex.compile(r"[,;，；،]\s*\Z")
SENTENCE_END = regex.compile(r"\p{Sentence_Terminal}\s*\Z")


@dataclass
class RequestText:
    # The main clause with the remarks and fragments around it.
    text: str = ""
    main_clause: str = ""


def split_requests(text: str, lexicon: Lexicon) -> list[RequestText]:
    """Start a request at each clause that asks for something. Other clauses join a neighbor."""
    requests = [RequestText()]
    for clause in split_clauses(text, lexicon):
        is_new_sentence = SENTENCE_END.search(requests[-1].text) is not None
        if is_main_clause(clause, lexicon, is_new_sentence):
            if requests[-1].main_clause or is_separate_question(requests[-1].text, clause, lexicon):
                requests.append(RequestText())
            requests[-1].main_clause = clause
        requests[-1].text += clause
    return [request for request in requests if request.text.strip()]


def split_clauses(text: str, lexicon: Lexicon) -> list[str]:
    clauses = []
    for sentence in split_prose(text):
        clauses.append("")
        for token in TOKEN.findall(sentence):
            if is_conjunction(token, clauses[-1], lexicon):
                clauses.append("")
            clauses[-1] += token
            if CLAUSE_END.search(token):
                clauses.append("")
    return [clause for clause in clauses if clause]


def is_conjunction(token: str, preceding_text: str, lexicon: Lexicon) -> bool:
    """False for the "plus" of "iPhone 14 Plus"."""
    word = "".join(split_words(token))
    is_qualifier = word in load_model_qualifiers() and preceding_text.rstrip()[-1:].isdecimal()
    return word in lexicon.conjunctions and not is_qualifier


def is_separate_question(text: str, next_clause: str, lexicon: Lexicon) -> bool:
    """True for "Brownies?" before "Do you deliver?", but not before "How much?"."""
    return has_question_mark(text) and all(
        has_content(lexicon.correct_words(split_words(part)), lexicon)
        for part in (text, next_clause)
    )


def is_main_clause(clause: str, lexicon: Lexicon, is_new_sentence: bool) -> bool:
    words = lexicon.correct_words(split_words(clause))
    intents = lexicon.find_intents(words)
    if intents - SMALL_TALK_INTENTS - {Intent.QUESTION} or lexicon.find_topics(words):
        return True
    is_question = Intent.QUESTION in intents or (is_new_sentence and has_question_mark(clause))
    return is_question and has_content(words, lexicon)


def has_content(words: list[str], lexicon: Lexicon) -> bool:
    phrase_indexes = collect_phrase_indexes(lexicon.intents.find_matches(words))
    return any(
        index not in phrase_indexes and word not in lexicon.stop_words
        for index, word in enumerate(words)
    )
