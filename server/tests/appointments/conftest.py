import pytest

from tests.support.appointments import ServiceFactory, prepare_bookings
from tests.support.factories import ConversationFactory


@pytest.fixture
def business(business, clock):
    prepare_bookings(business, clock)
    return business


@pytest.fixture
def service(business):
    return ServiceFactory(business=business)


@pytest.fixture
def prepaid_service(business):
    return ServiceFactory(business=business, name="Colour", prepaid=True)


@pytest.fixture
def conversation(business):
    return ConversationFactory(business=business)
