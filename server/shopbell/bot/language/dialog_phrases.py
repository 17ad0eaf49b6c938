"""The `phrases` of a dialog's locale file. Unlike `intents`, they stay out of the lexicon."""

from functools import cache

from shopbell.bot.language.lexicon import PhraseMatcher
from shopbell.services.localization import load_topic


@cache
def load_dialog_phrases(language: str, topic: str, section: str = "phrases") -> PhraseMatcher:
    return PhraseMatcher([load_topic(language, topic).get(section, {})])
