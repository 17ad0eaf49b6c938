"""One spelling for texts that differ only in letter case or accents.

The character classes are valid in both Python's and PostgreSQL's regular expressions.
"""

import re
import unicodedata

# Accents, Hebrew and Arabic vowel marks, tatweel, the nukta, and emoji variation selectors.
OPTIONAL_MARKS = r"[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f\u0670\u0640\u093c\ufe0f]"
# Thai, Lao, Burmese, Khmer, kana and Han have no spaces. Hangul attaches particles to its words.
UNSPACED_CHARACTER = (
    r"[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]"
)
# Letters that Unicode does not decompose, and their base letters.
VARIANT_LETTERS = "ıłøđςةى’"
BASE_LETTERS = "ilodσهي'"
LETTER_TABLE = str.maketrans(VARIANT_LETTERS, BASE_LETTERS)


def fold_text(text: str) -> str:
    unmarked_text = re.sub(OPTIONAL_MARKS, "", unicodedata.normalize("NFKD", text))
    lowercase_text = unicodedata.normalize("NFC", unmarked_text).lower()
    return lowercase_text.translate(LETTER_TABLE).replace("ß", "ss")
