from datetime import timedelta
from functools import partial

import pytest

from shopbell.models.device import PushDelivery
from shopbell.services.alerting.pushes import MAX_ATTEMPTS
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory
from tests.support.notifications import (
    PUSH_TOKEN,
    create_handoff_notification,
    list_alerts,
    register_device,
)

OTHER_TOKEN = "ExponentPushToken[second-phone]"


@pytest.fixture(autouse=True)
def device(owner_client):
    register_device(owner_client)


@pytest.fixture
def send_notification(business, worker):
    def create_and_send(**options):
        create_handoff_notification(business, **options)
        worker.run_queued_tasks()

    return create_and_send


def check_receipts(worker):
    worker.clock.shift(timedelta(minutes=16))
    worker.run_task("check_push_receipts")


def get_push_token(owner_client):
    return owner_client.get("/api/v1/device").json["pushToken"]


def test_each_phone_receives_the_push_in_its_language(business, expo, send_notification):
    register_device(create_owner_client(business), OTHER_TOKEN, language="es")

    send_notification()

    assert {push["to"]: push["body"] for push in expo.pushes} == {
        PUSH_TOKEN: "They asked to talk to a person.",
        OTHER_TOKEN: "Pidió hablar con una persona.",
    }


def test_repeated_event_sends_one_push(expo, send_notification):
    send_notification()
    send_notification()

    assert len(expo.pushes) == 1


def test_concurrent_tasks_send_one_push(business, expo, worker):
    create_handoff_notification(business)
    [task] = worker.queued_tasks

    run_concurrently([partial(worker.run_task, task.name, *task.arguments)] * 3)

    assert len(expo.pushes) == 1


def test_badge_counts_unseen_alerts(expo, owner_client, send_notification):
    send_notification(deduplication_key="1")
    send_notification(deduplication_key="2")
    owner_client.post("/api/v1/alerts/seen", json={})
    send_notification(deduplication_key="3")

    assert [push["badge"] for push in expo.pushes] == [1, 2, 1]


def test_muted_category_is_listed_but_not_pushed(expo, owner_client, send_notification):
    owner_client.patch("/api/v1/device", json={"mutedCategories": ["handoffs"]})
    register_device(owner_client)

    send_notification()

    assert expo.pushes == []
    assert len(list_alerts(owner_client)) == 1


def test_long_text_fits_the_payload_limit(expo, send_notification):
    send_notification(contact_name="🍋" * 5000)

    assert len(expo.pushes) == 1


def test_sign_out_cancels_a_queued_push(business, expo, owner_client, worker):
    create_handoff_notification(business)

    owner_client.post("/api/v1/auth/logout")
    worker.run_queued_tasks()

    assert expo.pushes == []


def test_token_registered_by_another_account_is_removed_from_the_first(expo, send_notification):
    other_business = BusinessFactory()
    register_device(create_owner_client(other_business))

    create_handoff_notification(other_business, contact_name="Tom")
    send_notification(contact_name="Maya")

    assert [push["title"] for push in expo.pushes] == ["Tom needs you"]


def test_malformed_token_is_refused(owner_client):
    assert get_error_fields(register_device(owner_client, "not a token")) == ["pushToken"]


def test_temporary_failures_are_retried(expo, send_notification):
    expo.failure_statuses.extend([429, 503])

    send_notification()

    assert len(expo.pushes) == 1


def test_permanent_failure_is_not_retried(expo, send_notification):
    expo.failure_statuses.append(400)

    send_notification()

    assert (expo.pushes, list_rows(PushDelivery)) == ([], [])


def test_retries_end_at_the_attempt_limit(business, expo, worker):
    expo.failure_statuses.extend([503] * MAX_ATTEMPTS)
    create_handoff_notification(business)

    worker.run_queued_tasks(max_wait=timedelta(days=1))

    assert (expo.pushes, list_rows(PushDelivery)) == ([], [])


def test_lost_task_is_requeued(business, clock, expo, worker):
    create_handoff_notification(business)
    worker.queued_tasks.clear()

    clock.shift(timedelta(seconds=10))
    worker.run_task("requeue_overdue_pushes")
    worker.run_queued_tasks()

    assert len(expo.pushes) == 1


def test_ticket_removes_an_unregistered_token(expo, owner_client, send_notification):
    expo.ticket_errors[PUSH_TOKEN] = "DeviceNotRegistered"

    send_notification()

    assert get_push_token(owner_client) is None


@pytest.mark.parametrize(
    ("error", "expected_token"),
    [(None, PUSH_TOKEN), ("InvalidCredentials", PUSH_TOKEN), ("DeviceNotRegistered", None)],
)
def test_receipt_removes_only_an_unregistered_token(
    error, expected_token, expo, owner_client, send_notification, worker
):
    expo.receipt_errors[PUSH_TOKEN] = error
    send_notification()

    check_receipts(worker)

    assert get_push_token(owner_client) == expected_token
    assert list_rows(PushDelivery) == []


def test_receipt_keeps_a_newer_token(expo, owner_client, send_notification, worker):
    expo.receipt_errors[PUSH_TOKEN] = "DeviceNotRegistered"
    send_notification()
    register_device(owner_client, OTHER_TOKEN)

    check_receipts(worker)

    assert get_push_token(owner_client) == OTHER_TOKEN


def test_rate_limited_receipt_sends_the_push_again(expo, send_notification, worker):
    expo.receipt_errors[PUSH_TOKEN] = "MessageRateExceeded"
    send_notification()
    expo.receipt_errors.clear()

    check_receipts(worker)
    worker.run_queued_tasks()

    assert len(expo.pushes) == 1
