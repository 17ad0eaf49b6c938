"""Division of a burst of messages into the separate requests that it makes."""

from dataclasses import dataclass

import regex

from shopbell.bot.language.labels import SMALL_TALK_INTENTS, Intent
from shopbell.bot.language.lexicon import Lexicon, collect_phrase_indexes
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
            if requests[-1].main_clause:
                requests.append(RequestText())
            requests[-1].main_clause = clause
        requests[-1].text += clause
    return [request for request in requests if request.text.strip()]


def split_clauses(text: str, lexicon: Lexicon) -> list[str]:
    clauses = []
    for sentence in split_prose(text):
        clauses.append("")
        for token in TOKEN.findall(sentence):
            if "".join(split_words(token)) in lexicon.conjunctions:
                clauses.append("")
            clauses[-1] += token
            if CLAUSE_END.search(token):
                clauses.append("")
    return [clause for clause in clauses if clause]


def is_main_clause(clause: str, lexicon: Lexicon, is_new_sentence: bool) -> bool:
    words = lexicon.correct_words(split_words(clause))
    matches = lexicon.intents.find_matches(words)
    intents = {match.label for match in matches}
    if intents - SMALL_TALK_INTENTS - {Intent.QUESTION} or lexicon.find_topics(words):
        return True
    phrase_indexes = collect_phrase_indexes(matches)
    has_content = any(
        index not in phrase_indexes and word not in lexicon.stop_words
        for index, word in enumerate(words)
    )
    is_question = Intent.QUESTION in intents or (is_new_sentence and has_question_mark(clause))
    return has_content and is_question
