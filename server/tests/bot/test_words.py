import pytest

from shopbell.services.words import split_words


@pytest.mark.parametrize("text", ["can't", "CAN’T", "cant"])
def test_negating_contraction_stays_in_its_word(text):
    assert split_words(text) == ["cant"]


def test_other_contraction_is_dropped():
    assert split_words("I'll take Ana's") == ["i", "take", "ana"]
