from functools import partial

import pytest

from shopbell.core.database import db
from shopbell.models.knowledge_item import KnowledgeItem, KnowledgeSource
from tests.support.api_client import get_error_fields
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows
from tests.support.factories import KnowledgeItemFactory

ITEMS_PATH = "/api/v1/knowledge-items"


def create_entry(owner_client, **fields):
    return owner_client.post(ITEMS_PATH, json={"title": "Parking", "body": "It is free."} | fields)


def insert_entries(business, count):
    db.session.add_all(KnowledgeItemFactory.build_batch(count, business=business))
    db.session.commit()


def list_titles(owner_client, **query):
    page = owner_client.get(ITEMS_PATH, query_string=query).json
    return [item["title"] for item in page["items"]]


def test_created_entry_is_manual_and_keeps_its_scope(owner_client):
    item_id = create_entry(owner_client, channelKind="instagram").json["id"]

    item = owner_client.get(f"{ITEMS_PATH}/{item_id}").json

    assert (item["source"], item["channelKind"]) == ("manual", "instagram")


@pytest.mark.parametrize(
    "fields",
    [{"title": " "}, {"title": "a" * 201}, {"body": "a" * 20_001}, {"channelKind": "fax"}],
)
def test_invalid_field_is_named(owner_client, fields):
    assert get_error_fields(create_entry(owner_client, **fields)) == list(fields)


def test_update_changes_only_the_given_fields(owner_client):
    item_id = create_entry(owner_client, channelKind="instagram").json["id"]

    item = owner_client.patch(f"{ITEMS_PATH}/{item_id}", json={"channelKind": None}).json

    assert (item["title"], item["channelKind"]) == ("Parking", None)


def test_delete_removes_the_entry(owner_client):
    owner_client.delete(f"{ITEMS_PATH}/{create_entry(owner_client).json['id']}")

    assert list_rows(KnowledgeItem) == []


def test_list_is_paged_newest_first(owner_client):
    for title in ("First", "Second", "Third"):
        create_entry(owner_client, title=title)

    cursor = owner_client.get(f"{ITEMS_PATH}?limit=1").json["nextCursor"]

    assert list_titles(owner_client, cursor=cursor) == ["Second", "First"]


def test_list_filters_by_source(business, owner_client):
    KnowledgeItemFactory(business=business)
    KnowledgeItemFactory(business=business, title="Home", source=KnowledgeSource.WEBSITE)

    assert list_titles(owner_client, source="website") == ["Home"]


@pytest.mark.parametrize("search", ["CAFE", "%"])
def test_search_is_literal_and_ignores_case_and_accents(owner_client, search):
    create_entry(owner_client)
    create_entry(owner_client, title="Students", body="10% off in the café.")

    assert list_titles(owner_client, search=search) == ["Students"]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_entry_of_another_business_is_not_found(owner_client, method):
    item = KnowledgeItemFactory()

    response = owner_client.open(f"{ITEMS_PATH}/{item.id}", method=method, json={"title": "Mine"})

    assert response.status_code == 404
    assert item.title == "Delivery"


def test_entry_past_the_limit_is_refused_with_a_message(business, owner_client):
    insert_entries(business, 1000)

    response = create_entry(owner_client)

    assert response.status_code == 409
    assert response.json["error"]["message"] == (
        "Your bot holds up to 1,000 entries. Delete one to add another."
    )


def test_concurrent_entries_do_not_exceed_the_limit(business, owner_client):
    insert_entries(business, 999)

    responses = run_concurrently([partial(create_entry, owner_client)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
