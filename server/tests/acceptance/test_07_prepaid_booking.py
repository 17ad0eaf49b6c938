from tests.support.api_client import create_owner_client
from tests.support.appointments import ServiceFactory, create_appointment, prepare_bookings
from tests.support.factories import ConversationFactory
from tests.support.google import connect_google


def test_unpaid_booking_stays_pending_without_a_calendar_event(business, simulator, worker, clock):
    prepare_bookings(business, clock)
    google_account = connect_google(business, simulator)
    service = ServiceFactory(business=business, prepaid=True)

    create_appointment(ConversationFactory(business=business), service)
    worker.run_queued_tasks()

    [appointment] = create_owner_client(business).get("/api/v1/appointments").json["items"]
    assert appointment["status"] == "pending_payment"
    assert appointment["calendarEventId"] is None
    assert google_account.events == {}
