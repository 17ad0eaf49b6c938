"""The words that carry the subject of a text."""

from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.language.words import split_words
from shopbell.bot.retrieval.terms import TOPIC_PREFIX

# The phrases of the other intents, such as "hello" and "do you have", name no subject.
SUBJECT_INTENTS = {"price", "price_list", "file", "quantity", "details"}


def extract_keywords(text: str, language: str) -> set[str]:
    """Replace synonyms by their topic, so that "ship" and "delivery" give one keyword."""
    lexicon = load_lexicon(language)
    words = [lexicon.correct_spelling(word) for word in split_words(text)]
    topics = lexicon.topics.find_matches(words)
    intents = lexicon.intents.find_matches(words)
    labels = {match.label for match in topics} | {
        match.label for match in intents
    } & SUBJECT_INTENTS
    phrase_indexes = {index for match in (*topics, *intents) for index in match.indexes}
    return {TOPIC_PREFIX + label for label in labels} | {
        word
        for index, word in enumerate(words)
        if index not in phrase_indexes and word not in lexicon.stop_words
    }
