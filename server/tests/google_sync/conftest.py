import pytest

from tests.support.appointments import prepare_bookings
from tests.support.google import connect_google


@pytest.fixture
def business(business, clock):
    prepare_bookings(business, clock)
    return business


@pytest.fixture
def google_service(simulator):
    return simulator.services["google_workspace"]


@pytest.fixture
def google_account(business, simulator):
    return connect_google(business, simulator)
