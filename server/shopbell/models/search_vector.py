"""Full-text search columns. PostgreSQL generates them, so every write keeps them current."""

from sqlalchemy import Computed, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import MappedColumn, mapped_column

from shopbell.core.text_folding import (
    BASE_LETTERS,
    OPTIONAL_MARKS,
    UNSPACED_CHARACTER,
    VARIANT_LETTERS,
)

ASCII_PUNCTUATION = r"[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]"
# Keeps a tsvector below PostgreSQL's limit of 1 MB.
MAX_INDEXED_LENGTH = 20_000


def build_words_sql(text_sql: str) -> str:
    """Return SQL that applies fold_text to `text_sql` and puts spaces between its words."""
    sql = f"normalize(left({text_sql}, {MAX_INDEXED_LENGTH}), NFKD)"
    sql = f"lower(normalize(regexp_replace({sql}, '{OPTIONAL_MARKS}', '', 'g'), NFC))"
    sql = f"replace(translate({sql}, '{VARIANT_LETTERS}', $${BASE_LETTERS}$$), 'ß', 'ss')"
    # The parser would keep an address or a handle as one word, and drop text in angle brackets.
    sql = f"regexp_replace({sql}, '{ASCII_PUNCTUATION}', ' ', 'g')"
    return rf"regexp_replace({sql}, '{UNSPACED_CHARACTER}', ' \& ', 'g')"


def create_search_column(*column_names: str) -> MappedColumn[str]:
    text_sql = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    expression = Computed(f"to_tsvector('simple', {build_words_sql(text_sql)})", persisted=True)
    return mapped_column(TSVECTOR, expression, deferred=True)


def create_search_index() -> Index:
    # Every search reads the whole pending list, so it is limited to 256 kB instead of 4 MB.
    return Index(
        None,
        "business_id",
        "search_vector",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
