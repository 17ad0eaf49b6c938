"""The phrase lists of locales/<language>/validation.yaml."""

from collections.abc import Sequence
from functools import cache

from shopbell.bot.language.lexicon import PhraseMatcher
from shopbell.services.localization import list_languages, load_topic


@cache
def load_matcher(language: str, key: str) -> PhraseMatcher:
    phrases = load_topic(language, "validation").get(key)
    return PhraseMatcher([{key: phrases}] if phrases else [])


def find_phrases(words: Sequence[str], language: str, key: str) -> list[range]:
    """Return the indexes in `words` of each phrase of the list `key`."""
    return [match.indexes for match in load_matcher(language, key).find_matches(words)]


def has_phrase_in_any_language(words: Sequence[str], key: str) -> bool:
    return bool(load_multilingual_matcher(key).find_matches(words))


@cache
def load_multilingual_matcher(key: str) -> PhraseMatcher:
    return PhraseMatcher([{key: ",".join(list_multilingual_phrases(key))}])


def list_phrases(language: str, key: str) -> list[str]:
    phrases = load_topic(language, "validation").get(key, "")
    return [phrase.strip() for phrase in phrases.split(",") if phrase]


def list_multilingual_phrases(key: str) -> list[str]:
    return [phrase for language in list_languages() for phrase in list_phrases(language, key)]
