import pytest

from tests.support.built_in import generate_reply, list_source_titles
from tests.support.factories import BusinessFactory, KnowledgeItemFactory


@pytest.mark.parametrize(
    ("language", "title", "text"),
    [
        ("en", "Invoices", "can i get a receipt for my company"),
        ("en", "Authenticity", "is it legit?"),
        ("en", "Wholesale", "bulk pricing?"),
        ("en", "Seating", "can i eat in?"),
        ("es", "Retardos", "que pasa si llego tarde"),
        ("pt", "Nota fiscal", "vcs emitem nf?"),
    ],
)
def test_paraphrase_finds_the_entry_on_its_topic(language, title, text):
    business = BusinessFactory(language=language)
    KnowledgeItemFactory(business=business, title=title, body="OK.")

    assert list_source_titles(generate_reply(business, text)) == [title]


@pytest.mark.parametrize(
    ("other_title", "other_body", "text"),
    [
        ("International shipping", "We ship abroad. It takes a week.", "when will it arrive?"),
        ("Returns", "The buyer pays postage.", "how much is postage"),
    ],
)
def test_general_question_prefers_the_entry_named_after_its_topic(
    business, other_title, other_body, text
):
    KnowledgeItemFactory(business=business, title="Shipping", body="$5, in three days.")
    KnowledgeItemFactory(business=business, title=other_title, body=other_body)

    assert list_source_titles(generate_reply(business, text)) == ["Shipping"]
