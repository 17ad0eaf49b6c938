"""Subjects on which a guess can harm the customer or cost the owner money."""

from shopbell.bot.context import ReplyContext
from shopbell.bot.language.labels import Intent, select_required_topics
from shopbell.bot.language.lexicon import load_lexicon, select_lexicon
from shopbell.bot.validation.claims import is_handoff_statement, split_clauses
from shopbell.bot.validation.evidence import Evidence
from shopbell.core.sentences import split_sentences
from shopbell.services.words import split_words


def find_uncovered_topics(context: ReplyContext, evidence: Evidence) -> set[str]:
    """Return the sensitive topics that the customer raises and the evidence does not mention."""
    lexicon = load_lexicon(context.language)
    question_words = lexicon.correct_words(split_words(context.customer_text))
    topics = select_required_topics(lexicon.find_topics(question_words))
    for text in evidence.texts if topics else ():
        words = split_words(text)
        topics -= lexicon.find_topics(words) | select_lexicon(words).find_topics(words)
    return topics


def has_statement_on_topics(text: str, topics: set[str], language: str) -> bool:
    """Return whether `text` says yes, or mentions a topic other than to leave it to a person."""
    lexicon = load_lexicon(language)
    clauses = [words for sentence in split_sentences(text) for words in split_clauses(sentence)]
    return any(
        topics & lexicon.find_topics(words) or Intent.AFFIRMATION in lexicon.find_intents(words)
        for words in clauses
        if not is_handoff_statement(words, language)
    )
