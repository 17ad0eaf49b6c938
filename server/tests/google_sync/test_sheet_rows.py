from datetime import timedelta
from functools import partial

import pytest

from shopbell.core.database import db
from shopbell.models.order import Order
from tests.support.api_client import set_language
from tests.support.concurrency import run_concurrently
from tests.support.database import update_row
from tests.support.factories import ConversationFactory, ProductFactory
from tests.support.google import complete_connection, connect_google, run_syncs_after
from tests.support.orders import list_notices, patch_order, post_order

RETRY_DELAY = timedelta(minutes=61)


@pytest.fixture
def create_paid_order(business, owner_client, worker):
    product = ProductFactory(business=business)

    def create_order(runs_tasks=True, **fields):
        response = post_order(owner_client, product, status="paid", **fields)
        if runs_tasks:
            worker.run_queued_tasks()
        return db.session.get(Order, response.json["id"])

    return create_order


def list_statuses(google_account):
    return [(row["Order"], row["Status"]) for row in google_account.rows]


def test_paid_order_is_written_as_plain_values(google_account, create_paid_order):
    order = create_paid_order(customerName="=1+1", qty=2)

    [row] = google_account.rows
    assert (row["Customer"], row["Items"], row["Total"]) == ("=1+1", "2 × Lemon tart", 56)
    assert order.sheet_synced


def test_concurrent_tasks_write_one_row(google_account, create_paid_order, worker):
    order = create_paid_order(runs_tasks=False)

    run_concurrently([partial(worker.run_task, "sync_sheet_row", order.id)] * 4)

    assert len(google_account.rows) == 1


def test_row_is_written_before_the_confirmation(
    business, google_account, create_paid_order, worker
):
    create_paid_order(contactId=ConversationFactory(business=business).contact_id)

    event_names = [
        event.name
        for event in worker.socket_events
        if event.name == "message.new" or event.payload.get("sheetSynced")
    ]
    assert event_names[:2] == ["order.updated", "message.new"]


def test_failure_does_not_prevent_the_confirmation(
    business, google_account, google_service, create_paid_order
):
    conversation = ConversationFactory(business=business)
    google_service.is_unavailable = True

    order = create_paid_order(contactId=conversation.contact_id)

    assert (order.sheet_synced, order.sheet_status) == (False, "failed")
    assert "is confirmed" in list_notices(conversation)[0]


def test_failed_row_is_retried_after_an_hour(
    google_account, google_service, create_paid_order, worker
):
    google_service.is_unavailable = True
    order = create_paid_order()
    google_service.is_unavailable = False

    run_syncs_after(worker, timedelta(minutes=59))
    assert google_account.rows == []
    run_syncs_after(worker, timedelta(minutes=2))

    assert list_statuses(google_account) == [("#1001", "Paid")]
    assert order.sheet_synced


def test_retry_after_a_lost_response_adds_no_second_row(
    google_account, google_service, create_paid_order, worker
):
    google_service.loses_responses = True
    order = create_paid_order()
    assert not order.sheet_synced
    google_service.loses_responses = False

    run_syncs_after(worker, RETRY_DELAY)

    assert (len(google_account.rows), order.sheet_synced) == (1, True)


def test_rows_stay_correct_after_the_owner_rearranges_the_tab(
    owner_client, google_account, create_paid_order
):
    first_order, second_order = create_paid_order(), create_paid_order()
    [spreadsheet] = google_account.spreadsheets.values()
    spreadsheet["sheets"][0]["properties"]["title"] = "Anna's 2030/31"
    headings, first_row, second_row = spreadsheet["rows"]
    spreadsheet["rows"] = [["Baker", *headings], ["Jo", *second_row], ["Al", *first_row]]

    patch_order(owner_client, first_order, status="fulfilled")
    patch_order(owner_client, second_order, status="cancelled")
    create_paid_order()

    expected = [("#1002", "Cancelled"), ("#1001", "Fulfilled"), ("#1003", "Paid")]
    assert list_statuses(google_account) == expected
    assert [row["Baker"] for row in google_account.rows] == ["Jo", "Al", ""]


def test_connection_adds_earlier_orders(business, simulator, create_paid_order, worker):
    create_paid_order()

    google_account = connect_google(business, simulator)
    run_syncs_after(worker, timedelta(minutes=1))

    assert list_statuses(google_account) == [("#1001", "Paid")]


def test_deleted_spreadsheet_is_replaced_on_reconnection(
    owner_client, google_account, create_paid_order, worker
):
    create_paid_order()
    google_account.spreadsheets.clear()
    create_paid_order()
    status = owner_client.get("/api/v1/google").json["spreadsheet"]
    assert status["errorReason"] == "spreadsheet_missing"

    complete_connection(owner_client)
    run_syncs_after(worker, timedelta(minutes=1))

    assert list_statuses(google_account) == [("#1001", "Paid"), ("#1002", "Paid")]


def test_edited_note_is_written_to_the_row(owner_client, google_account, create_paid_order, worker):
    order = create_paid_order()

    patch_order(owner_client, order, note="No nuts")
    worker.run_queued_tasks()

    assert [row["Note"] for row in google_account.rows] == ["No nuts"]


def test_edited_address_is_written_to_the_row(
    business, owner_client, google_account, create_paid_order, worker
):
    update_row(business, delivery_enabled=True)
    order = create_paid_order(deliveryAddress="1 Mill Lane")

    patch_order(owner_client, order, deliveryAddress="7 Mill Lane")
    worker.run_queued_tasks()

    assert [row["Delivery address"] for row in google_account.rows] == ["7 Mill Lane"]


def test_status_change_keeps_a_note_typed_in_the_spreadsheet(
    owner_client, google_account, create_paid_order, worker
):
    order = create_paid_order()
    patch_order(owner_client, order, note="No nuts")
    worker.run_queued_tasks()
    [spreadsheet] = google_account.spreadsheets.values()
    spreadsheet["rows"][1][-1] = "No nuts, no dairy"

    patch_order(owner_client, order, status="fulfilled")
    worker.run_queued_tasks()

    [row] = google_account.rows
    assert (row["Status"], row["Note"]) == ("Fulfilled", "No nuts, no dairy")


def test_new_spreadsheet_has_the_request_language(owner_client, google_account, create_paid_order):
    google_account.spreadsheets.clear()
    set_language(owner_client, "es-MX")
    complete_connection(owner_client)

    create_paid_order()

    assert [(row["Pedido"], row["Estado"]) for row in google_account.rows] == [("#1001", "Pagado")]


def test_reused_spreadsheet_keeps_its_language(owner_client, google_account, create_paid_order):
    create_paid_order()
    set_language(owner_client, "es-MX")
    complete_connection(owner_client)

    create_paid_order()

    assert list_statuses(google_account) == [("#1001", "Paid"), ("#1002", "Paid")]
