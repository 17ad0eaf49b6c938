import pytest

from tests.support.appointments import ServiceFactory, prepare_bookings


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
