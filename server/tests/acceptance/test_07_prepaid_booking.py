from tests.support.api_client import create_owner_client
from tests.support.appointments import ServiceFactory, prepare_bookings
from tests.support.chats import create_chat
from tests.support.google import connect_google
from tests.support.orders import PAYMENT_INSTRUCTIONS


def test_unpaid_booking_stays_pending_without_a_calendar_event(business, simulator, worker, clock):
    prepare_bookings(business, clock)
    google_account = connect_google(business, simulator)
    ServiceFactory(business=business, prepaid=True)
    chat = create_chat(business, simulator.services["whatsapp"], worker)

    for text in ("Can I get a haircut tomorrow morning?", "The second one", "Yes please"):
        chat.send_message(text)

    [appointment] = create_owner_client(business).get("/api/v1/appointments").json["items"]
    assert appointment["start"].startswith("2030-03-05T10:00")
    assert appointment["status"] == "pending_payment"
    assert appointment["calendarEventId"] is None
    assert google_account.events == {}
    assert PAYMENT_INSTRUCTIONS in chat.replies[-1]
    assert "confirmed" not in " ".join(chat.replies)
