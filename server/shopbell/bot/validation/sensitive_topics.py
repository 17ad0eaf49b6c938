"""Subjects on which a guess can harm the customer or cost the owner money."""

from shopbell.bot.context import ReplyContext
from shopbell.bot.language.lexicon import load_lexicon, select_lexicon
from shopbell.bot.language.words import split_words
from shopbell.bot.validation.claims import is_handoff_statement, split_clauses
from shopbell.bot.validation.evidence import Evidence
from shopbell.core.sentences import split_sentences

ALLERGEN_TOPICS = {"gluten", "nuts", "dairy"}
SENSITIVE_TOPICS = ALLERGEN_TOPICS | {"allergy", "vegan", "health", "refund", "discount"}


def find_uncovered_topics(context: ReplyContext, evidence: Evidence) -> set[str]:
    """Return the sensitive topics that the customer raises and the evidence does not mention."""
    lexicon = load_lexicon(context.language)
    question_words = [lexicon.correct_spelling(word) for word in split_words(context.customer_text)]
    topics = lexicon.find_topics(question_words) & SENSITIVE_TOPICS
    if topics & ALLERGEN_TOPICS:
        # "I am allergic to nuts" is answered by a statement on nuts.
        topics.discard("allergy")
    for text in evidence.texts if topics else ():
        words = split_words(text)
        topics -= lexicon.find_topics(words) | select_lexicon(words).find_topics(words)
    return topics


def has_statement_on_topics(text: str, topics: set[str], language: str) -> bool:
    """Return whether `text` says yes, or mentions a topic other than to leave it to a person."""
    lexicon = load_lexicon(language)
    clauses = [words for sentence in split_sentences(text) for words in split_clauses(sentence)]
    return any(
        topics & lexicon.find_topics(words)
        or any(match.label == "affirmation" for match in lexicon.intents.find_matches(words))
        for words in clauses
        if not is_handoff_statement(words, language)
    )
