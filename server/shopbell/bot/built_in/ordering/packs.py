"""Products that contain several units: "Cupcakes (box of 6)", "Macarons, dozen"."""

from shopbell.bot.built_in.ordering.cues import LOCALE_TOPIC, Cue
from shopbell.bot.language.dialog_phrases import load_dialog_phrases
from shopbell.bot.language.numbers import find_numbers
from shopbell.services.words import split_words

# In words. One link fits between the container and the number: "box of 6".
MAX_DISTANCE = 2


def find_pack_size(product_name: str, language: str) -> int:
    """Return the unit count that `product_name` states, or 1."""
    words = split_words(product_name)
    matches = load_dialog_phrases(language, LOCALE_TOPIC).find_matches(words)
    labels = {(match.label, match.indexes.start) for match in matches}
    for number in find_numbers(words, language):
        start, stop = number.indexes.start, number.indexes.stop
        is_count = any(
            (cue, index) in labels
            for cue in (Cue.PACK, Cue.COUNT_UNIT)
            for index in range(start - MAX_DISTANCE, stop + 1)
        )
        if is_count and number.value > 1 and (Cue.MEASURE, stop) not in labels:
            return number.value
    return 1
