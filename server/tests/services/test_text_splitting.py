from hypothesis import given
from hypothesis import strategies as st

from shopbell.services.messaging.text_splitting import split_text


def test_text_is_split_at_sentence_boundaries():
    parts = split_text("It costs $3.50. We deliver. See you!", lambda text: len(text) <= 30)

    assert parts == ["It costs $3.50. We deliver.", "See you!"]


def test_text_within_the_limit_is_unchanged():
    assert split_text("One.\n\nTwo.", lambda text: len(text) <= 30) == ["One.\n\nTwo."]


@given(text=st.text(alphabet="ab .?\n。é😀\u0301"), limit=st.integers(4, 40))
def test_parts_fit_and_lose_only_whitespace(text, limit):
    parts = split_text(text, lambda part: len(part.encode()) <= limit)

    assert all(len(part.encode()) <= limit for part in parts)
    assert "".join("".join(parts).split()) == "".join(text.split())
