"""Headers and cell values, from locales/<language>/product_import.yaml."""

from functools import cache

import regex

from shopbell.services.localization import list_languages, load_topic
from shopbell.services.words import normalize_text

MAX_PHRASE_LENGTH = 60
SEPARATORS = regex.compile(r"[\W_]+")


def normalize_phrase(text: str) -> str:
    return SEPARATORS.sub("", normalize_text(text))


@cache
def load_keys_by_phrase(section: str) -> dict[str, str]:
    return {
        normalize_phrase(phrase): key
        for language in list_languages()
        for key, phrases in load_topic(language, "product_import").get(section, {}).items()
        for phrase in phrases.split(",")
    }


def find_vocabulary_key(section: str, text: str) -> str | None:
    if len(text) > MAX_PHRASE_LENGTH:
        return None
    return load_keys_by_phrase(section).get(normalize_phrase(text))
