from datetime import timedelta

import pytest

from dev.simulator.services.google_workspace.calendar import PAGE_SIZE, store_event
from shopbell.integrations.google.calendar import CalendarClient
from tests.support.appointments import (
    TUESDAY,
    ServiceFactory,
    create_walk_in,
    list_slot_times,
    patch_appointment,
)
from tests.support.google import run_syncs_after

POLL_DELAY = timedelta(minutes=3)
RETRY_DELAY = timedelta(minutes=61)
NOON_EVENT = {
    "start": {"dateTime": f"{TUESDAY}T13:00:00+01:00"},
    "end": {"dateTime": f"{TUESDAY}T14:00:00+01:00"},
}


@pytest.fixture
def service(business, google_account):
    return ServiceFactory(business=business)


def list_event_starts(google_account):
    return [event["start"]["dateTime"][11:16] for event in google_account.active_events]


@pytest.fixture
def synced_appointment(owner_client, service, worker):
    appointment = create_walk_in(owner_client, service)
    worker.run_queued_tasks()
    return appointment


def test_booking_creates_an_event(google_account, synced_appointment):
    assert list_event_starts(google_account) == ["10:00"]


def test_rescheduling_moves_the_event(owner_client, google_account, synced_appointment, worker):
    patch_appointment(owner_client, synced_appointment, start=f"{TUESDAY}T10:15")
    worker.run_queued_tasks()

    assert list_event_starts(google_account) == ["10:15"]


def test_cancellation_deletes_the_event(owner_client, google_account, synced_appointment, worker):
    patch_appointment(owner_client, synced_appointment, status="cancelled")
    worker.run_queued_tasks()

    assert (list_event_starts(google_account), synced_appointment.calendar_event_id) == ([], None)


def test_note_is_escaped_in_the_description(owner_client, google_account, service, worker):
    create_walk_in(owner_client, service, note="<b>Short</b>")
    worker.run_queued_tasks()

    assert google_account.active_events[0]["description"].startswith("&lt;b&gt;Short")


def test_retry_after_a_lost_response_adds_no_second_event(
    owner_client, google_account, google_service, service, worker
):
    google_service.loses_responses = True
    appointment = create_walk_in(owner_client, service)
    worker.run_queued_tasks()
    assert appointment.calendar_status == "failed"
    google_service.loses_responses = False

    run_syncs_after(worker, RETRY_DELAY)

    assert (len(google_account.events), appointment.calendar_status) == (1, "synced")


def test_cancellation_during_the_insert_deletes_the_event(
    owner_client, google_account, service, worker, monkeypatch
):
    appointment = create_walk_in(owner_client, service)
    path = f"/api/v1/appointments/{appointment.id}"
    save_event = CalendarClient.save_event

    def cancel_and_save(*arguments):
        owner_client.patch(path, json={"status": "cancelled"})
        save_event(*arguments)

    monkeypatch.setattr(CalendarClient, "save_event", cancel_and_save)
    worker.run_queued_tasks()

    assert [event["status"] for event in google_account.events.values()] == ["cancelled"]


def test_own_event_does_not_block_rescheduling(owner_client, service, worker):
    appointment = create_walk_in(owner_client, service)
    worker.run_queued_tasks()

    run_syncs_after(worker, POLL_DELAY)

    assert "10:15" in list_slot_times(owner_client, appointment)


def test_owner_event_blocks_slots_until_it_is_deleted(
    owner_client, google_account, service, worker
):
    event = store_event(google_account, NOON_EVENT)
    run_syncs_after(worker, POLL_DELAY)
    assert list_slot_times(owner_client, service)[10:12] == ["11:30", "13:00"]

    store_event(google_account, event | {"status": "cancelled"})
    run_syncs_after(worker, POLL_DELAY)

    assert "12:00" in list_slot_times(owner_client, service)


def test_free_and_declined_events_block_nothing(owner_client, google_account, service, worker):
    attendees = [{"self": True, "responseStatus": "declined"}]
    store_event(google_account, NOON_EVENT | {"transparency": "transparent"})
    store_event(google_account, NOON_EVENT | {"attendees": attendees})

    worker.run_queued_tasks()

    assert "12:00" in list_slot_times(owner_client, service)


def test_all_day_event_on_a_later_page_blocks_its_day(
    owner_client, google_account, service, worker
):
    for _ in range(PAGE_SIZE):
        store_event(google_account, NOON_EVENT)
    store_event(google_account, {"start": {"date": TUESDAY}, "end": {"date": "2030-03-06"}})

    worker.run_queued_tasks()

    assert list_slot_times(owner_client, service) == []


def test_customer_message_refreshes_busy_times(
    owner_client, google_account, service, worker, chat, clock
):
    worker.run_queued_tasks()
    clock.shift(timedelta(seconds=10))
    store_event(google_account, NOON_EVENT)

    chat.send_message("Hello")

    assert "12:00" not in list_slot_times(owner_client, service)


def test_busy_times_apply_during_an_outage(
    owner_client, google_account, google_service, service, worker
):
    store_event(google_account, NOON_EVENT)
    worker.run_queued_tasks()

    google_service.is_unavailable = True
    run_syncs_after(worker, POLL_DELAY)

    assert "12:00" not in list_slot_times(owner_client, service)


def test_disconnection_deletes_the_busy_times(owner_client, google_account, service, worker):
    store_event(google_account, NOON_EVENT)
    worker.run_queued_tasks()
    assert "12:00" not in list_slot_times(owner_client, service)

    owner_client.delete("/api/v1/google/calendar")

    assert "12:00" in list_slot_times(owner_client, service)
