"""Recognition of a message that only says "stop", in any language that has a locale file."""

from functools import cache

from shopbell.services.localization import DEFAULT_LANGUAGE, list_languages, load_topic
from shopbell.services.words import split_words

MAX_PHRASE_LENGTH = 60


@cache
def load_phrase_languages() -> dict[tuple[str, ...], list[str]]:
    phrase_languages: dict[tuple[str, ...], list[str]] = {}
    for language in list_languages():
        for phrase in load_topic(language, "follow_ups").get("opt_out_phrases", []):
            phrase_languages.setdefault(tuple(split_words(phrase)), []).append(language)
    return phrase_languages


def find_opt_out_language(text: str, contact_language: str = DEFAULT_LANGUAGE) -> str | None:
    """Return the language in which to acknowledge `text`, or None if it is not an opt-out."""
    if len(text) > MAX_PHRASE_LENGTH:
        return None
    languages = load_phrase_languages().get(tuple(split_words(text)))
    if languages is None:
        return None
    # Speakers of every language write the English "stop".
    return contact_language if {contact_language, DEFAULT_LANGUAGE} & {*languages} else languages[0]
