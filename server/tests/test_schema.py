from sqlalchemy import text

from shopbell.core.database import db

# An index serves a foreign key if it starts with the key's columns and omits no row that has one.
SELECT_UNINDEXED_FOREIGN_KEYS = text("""
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND NOT EXISTS (
        SELECT FROM pg_index
        WHERE indrelid = conrelid
          AND (CAST(indkey AS int2[]))[0 : cardinality(conkey) - 1] @> conkey
          AND (
              indpred IS NULL
              OR pg_get_expr(indpred, indrelid)
                 = '(' || pg_get_indexdef(indexrelid, 1, false) || ' IS NOT NULL)'
          )
    )
""")


def test_every_foreign_key_has_an_index():
    assert db.session.scalars(SELECT_UNINDEXED_FOREIGN_KEYS).all() == []
