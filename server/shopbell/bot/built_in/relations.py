"""Phrases that relate a product to something else: "works with", "comes with"."""

from collections.abc import Sequence

from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.lexicon import Lexicon, PhraseMatch


def find_relations(words: Sequence[str], lexicon: Lexicon) -> list[PhraseMatch]:
    return load_dialog_phrases(lexicon.language, "vocabulary", "relations").find_matches(words)
