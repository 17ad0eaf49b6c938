import json
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.sample_media import create_photo
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import Provider
from shopbell.models.contact import Contact
from shopbell.models.user import User
from shopbell.models.webhook_event import WebhookEvent
from shopbell.services.connections.webhook_events import store_webhook_event
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.chats import create_chat
from tests.support.database import list_rows
from tests.support.factories import (
    PASSWORD,
    BusinessFactory,
    ContactFactory,
    KnowledgeItemFactory,
    ProductFactory,
)
from tests.support.google import connect_google
from tests.support.media import list_stored_paths, upload_asset
from tests.support.notifications import add_keyword, register_device
from tests.support.orders import PAYMENT_INSTRUCTIONS, create_order
from tests.support.reports import PaidBookingFactory, get_report


def delete_account(owner_client, **body):
    return owner_client.delete("/api/v1/account", json=body or {"password": PASSWORD})


def create_populated_business(simulator, worker):
    business = BusinessFactory(payment_instructions=PAYMENT_INSTRUCTIONS)
    owner_client = create_owner_client(business)
    register_device(owner_client, f"ExponentPushToken[{uuid4()}]")
    add_keyword(owner_client, "parking")
    upload_asset(owner_client, create_photo())
    KnowledgeItemFactory(business=business)
    PaidBookingFactory(business=business)
    chat = create_chat(business, simulator.services["instagram"], worker)
    chat.send_message("Is there parking?")
    chat.send_comment("Do you deliver?")
    create_order(chat.conversation, ProductFactory(business=business))
    chat.send_message(media=create_photo())
    get_report(owner_client)
    chat.post_message("This webhook is never ingested")
    worker.queued_tasks.clear()
    return business


def dump_tables():
    statements = {name: select(table) for name, table in db.metadata.tables.items()}
    # An ingested webhook keeps only its provider and times, and belongs to no business.
    statements["webhook_events"] = statements["webhook_events"].where(WebhookEvent.body != b"")
    return {name: sorted(map(repr, db.session.execute(rows))) for name, rows in statements.items()}


def is_deleted_by_cascade(table):
    return table in (User.__table__, Business.__table__) or any(
        key.ondelete == "CASCADE"
        and not key.parent.nullable
        and is_deleted_by_cascade(key.column.table)
        for key in table.foreign_keys
    )


def test_every_table_cascades_or_has_its_own_cleanup():
    names = {name for name, table in db.metadata.tables.items() if not is_deleted_by_cascade(table)}

    # A translation has a business_id, which cascades, unless it is of a shared template.
    assert names == {"storage_entries", "translations", "webhook_events"}


def test_deletion_removes_one_business_and_changes_nothing_of_another(simulator, worker):
    other_id = create_populated_business(simulator, worker).id
    expected_tables, expected_paths = dump_tables(), list_stored_paths(other_id)
    business = create_populated_business(simulator, worker)
    business_id = business.id
    assert list_stored_paths(business_id)

    delete_account(create_owner_client(business))
    worker.run_queued_tasks()

    assert dump_tables() == expected_tables
    assert (list_stored_paths(business_id), list_stored_paths(other_id)) == ([], expected_paths)


@pytest.fixture
def large_business(business, monkeypatch):
    monkeypatch.setattr("shopbell.services.accounts.account_deletion.CONTACT_BATCH_SIZE", 1)
    ContactFactory.create_batch(3, business=business)


@pytest.mark.usefixtures("large_business")
def test_worker_deletes_the_contacts_beyond_one_batch(owner_client, worker):
    delete_account(owner_client)
    assert (len(list_rows(Contact)), list_rows(User)) == (2, [])

    worker.run_queued_tasks()

    assert list_rows(Business) == []


@pytest.mark.usefixtures("large_business")
def test_lost_purge_is_requeued_for_the_deleted_business_only(owner_client, worker):
    other_business = BusinessFactory()
    delete_account(owner_client)
    worker.queued_tasks.clear()

    worker.run_task("requeue_business_purges")
    worker.run_queued_tasks()

    assert list_rows(Business) == [other_business]


def test_shared_webhook_still_reaches_the_other_business(chat, owner_client, worker):
    other_chat = create_chat(BusinessFactory(), chat.service, worker)
    chat.post_message("For the deleted business")
    other_chat.post_message("Hello")
    payload, other_payload = (json.loads(event.body) for event in list_rows(WebhookEvent))
    payload["entry"] += other_payload["entry"]
    db.session.execute(WebhookEvent.__table__.delete())
    store_webhook_event(Provider.WHATSAPP, json.dumps(payload).encode())
    db.session.commit()

    delete_account(owner_client)
    worker.run_queued_tasks()

    assert other_chat.messages[0].text == "Hello"
    assert not any(event.body for event in list_rows(WebhookEvent))


def test_providers_are_unsubscribed(chat, owner_client):
    assert chat.account.details["subscribed_fields"]

    delete_account(owner_client)

    assert chat.account.details["subscribed_fields"] == []


def test_google_grant_is_revoked(business, owner_client, simulator):
    google_account = connect_google(business, simulator)
    assert google_account.refresh_tokens

    delete_account(owner_client)

    assert not google_account.refresh_tokens


def test_provider_refusal_does_not_prevent_deletion(chat, owner_client):
    chat.account.is_revoked = True

    assert delete_account(owner_client).status_code == 204
    assert owner_client.get("/api/v1/account").status_code == 401


@pytest.mark.parametrize("password", ["wrong password", None, 5])
def test_missing_wrong_or_malformed_password_deletes_nothing(owner_client, password):
    response = delete_account(owner_client, password=password)

    assert (response.status_code, get_error_fields(response)) == (422, ["password"])
    assert len(list_rows(User)) == 1


@pytest.mark.parametrize(
    ("claims", "expected_status"),
    [({"sub": "1"}, 204), ({"sub": "2"}, 422), ({"sub": "1", "aud": "another-app"}, 422)],
)
def test_google_user_needs_their_own_valid_token(simulator, claims, expected_status):
    business = BusinessFactory(owner__password_hash=None, owner__google_subject="1")
    id_token = simulator.services["google"].issue_id_token("ana@example.com", **claims)

    response = delete_account(create_owner_client(business), idToken=id_token)

    assert response.status_code == expected_status
