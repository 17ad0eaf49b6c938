import pytest

from tests.support.appointments import create_appointment
from tests.support.salon import SalonCustomer, create_salon


@pytest.fixture
def services(business, clock):
    return create_salon(business, clock)


@pytest.fixture
def customer(business, services):
    return SalonCustomer(business)


@pytest.fixture
def booked_customer(customer, services):
    """A customer with a haircut on Tuesday 5 March at 10:00."""
    create_appointment(customer.conversation, services["Haircut"])
    return customer
