import pytest

from shopbell.bot.retrieval import knowledge_loading
from shopbell.bot.retrieval.knowledge_loading import build_executor, load_knowledge_index
from shopbell.models.knowledge_item import KnowledgeSource
from tests.support.factories import KnowledgeItemFactory

PAGES = {"Visit": "Parking is free.", "Story": "We opened in 1990.", "Team": "Ana bakes."}


def wait_for_builds():
    build_executor.submit(lambda: None).result()


def load_titles(business, query):
    return {item.source.title for item in load_knowledge_index(business.id, query).documents}


@pytest.fixture(autouse=True)
def large_website(business, monkeypatch):
    monkeypatch.setattr(knowledge_loading, "MAX_INLINE_BUILD_BYTES", 10)
    monkeypatch.setattr(knowledge_loading, "MAX_INTERIM_CHARACTERS", 10)
    for title, body in PAGES.items():
        KnowledgeItemFactory(
            business=business, title=title, body=body, source=KnowledgeSource.WEBSITE
        )
    yield
    wait_for_builds()


def test_interim_index_has_the_page_with_the_words_of_the_query(business):
    assert load_titles(business, "Any parking?") == {"Visit"}


def test_full_index_replaces_the_interim_one(business):
    load_titles(business, "")
    wait_for_builds()

    assert load_titles(business, "") == set(PAGES)


def test_new_entry_applies_before_the_full_index_is_rebuilt(business):
    load_titles(business, "")
    wait_for_builds()

    KnowledgeItemFactory(business=business, title="Car park", body="It is closed this week.")

    assert load_titles(business, "Any parking?") == {"Car park", "Visit"}
