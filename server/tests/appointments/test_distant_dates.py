import pytest

from shopbell.services.appointments.errors import SlotUnavailableError
from tests.support.appointments import ServiceFactory, create_appointment
from tests.support.factories import ConversationFactory


@pytest.mark.parametrize(
    ("start", "expected_reason"),
    [("0001-01-01T00:00+23:59", "slot_past"), ("9999-12-31T23:59", "slot_too_far")],
)
def test_date_at_the_limit_of_datetime_is_refused(business, start, expected_reason):
    conversation = ConversationFactory(business=business)

    with pytest.raises(SlotUnavailableError) as refusal:
        create_appointment(conversation, ServiceFactory(business=business), start)

    assert refusal.value.reason == expected_reason
