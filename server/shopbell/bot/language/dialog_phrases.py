"""The `phrases` of a dialog's locale file. Unlike `intents`, they stay out of the lexicon."""

from functools import cache

from shopbell.bot.language.lexicon import PhraseMatcher
from shopbell.services.localization import load_topic

# The topic and section of each list of phrases.
DIALOG_SECTIONS = (
    ("ordering", "phrases"),
    ("booking_dialog", "phrases"),
    ("dates", "terms"),
    ("numbers", "cardinals"),
)


@cache
def load_dialog_phrases(language: str, topic: str, section: str = "phrases") -> PhraseMatcher:
    return PhraseMatcher([load_topic(language, topic).get(section, {})])


def is_dialog_word(word: str, language: str) -> bool:
    return any(
        load_dialog_phrases(language, topic, section).find_patterns(word)
        for topic, section in DIALOG_SECTIONS
    )
