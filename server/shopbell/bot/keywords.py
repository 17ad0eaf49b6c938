"""The words that carry the subject of a text."""

from shopbell.bot.language.labels import LIST_INTENTS, Intent
from shopbell.bot.language.lexicon import collect_phrase_indexes, load_lexicon
from shopbell.bot.retrieval.terms import TOPIC_PREFIX
from shopbell.services.words import split_words

# The phrases of the other intents, such as "hello" and "do you have", name no subject.
SUBJECT_INTENTS = {*LIST_INTENTS, Intent.PRICE, Intent.FILE, Intent.QUANTITY, Intent.DETAILS}


def extract_keywords(text: str, language: str) -> set[str]:
    """Replace synonyms by their topic, so that "ship" and "delivery" give one keyword."""
    lexicon = load_lexicon(language)
    words = lexicon.correct_words(split_words(text))
    topics = lexicon.topics.find_matches(words)
    intents = lexicon.intents.find_matches(words)
    subject_intents = [match for match in intents if match.label in SUBJECT_INTENTS]
    labels = {match.label for match in (*topics, *subject_intents)}
    phrase_indexes = collect_phrase_indexes([*topics, *intents])
    return {TOPIC_PREFIX + label for label in labels} | {
        word
        for index, word in enumerate(words)
        if index not in phrase_indexes and word not in lexicon.stop_words
    }
