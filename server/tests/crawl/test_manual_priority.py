import pytest

from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource
from shopbell.services.training import knowledge_limits
from tests.support.database import list_rows
from tests.support.factories import KnowledgeItemFactory

ITEMS_PATH = "/api/v1/knowledge-items"


@pytest.fixture(autouse=True)
def three_page_site(website, monkeypatch):
    monkeypatch.setattr(knowledge_limits, "MAX_KNOWLEDGE_ITEMS", 3)
    website.add_linked_pages("/menu", "/news")


def test_crawl_stops_adding_pages_at_the_limit(website, business):
    manual_items = KnowledgeItemFactory.create_batch(2, business=business)

    state = website.run_crawl()

    assert state["limitReached"] == "knowledge_items"
    assert set(website.items_by_path) == {"/"}
    assert list_rows(KnowledgeItem, source=KnowledgeSource.MANUAL) == manual_items


def test_manual_entry_replaces_the_last_page_at_the_limit(website, owner_client):
    website.run_crawl()

    response = owner_client.post(ITEMS_PATH, json={"title": "Parking", "body": "It is free."})

    assert response.status_code == 201
    assert set(website.items_by_path) == {"/", "/menu"}
    assert website.get_state()["limitReached"] == "knowledge_items"


def test_refresh_keeps_an_edited_page_as_a_manual_entry(website, owner_client):
    website.run_crawl()
    item = website.items_by_path["/menu"]
    owner_client.patch(f"{ITEMS_PATH}/{item.id}", json={"body": "Tart $30"})

    website.run_crawl()

    assert (item.source, item.body) == (KnowledgeSource.MANUAL, "Tart $30")
    assert set(website.items_by_path) == {"/", "/news"}


def test_refresh_does_not_restore_a_deleted_page(website, owner_client):
    website.run_crawl()
    owner_client.delete(f"{ITEMS_PATH}/{website.items_by_path['/news'].id}")

    website.run_crawl()

    assert set(website.items_by_path) == {"/", "/menu"}
