import pytest

from tests.support.appointments import ServiceFactory, prepare_bookings
from tests.support.salon import SalonCustomer

HAIRCUTS = ["Kids cut (under 12)", "Men's haircut", "Women's haircut"]
NAMES = [*HAIRCUTS, "Wash & blow dry", "Wash", "Full colour", "Make-up"]


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("a cut", HAIRCUTS),
        ("mens cut", ["Men's haircut"]),
        ("a haircut, ladies", ["Women's haircut"]),
        ("kids cut", ["Kids cut (under 12)"]),
        ("wash and blowdry", ["Wash & blow dry"]),
        ("makeup", ["Make-up"]),
        ("colour for my hair", ["Full colour"]),
        ("make up instead of colour", ["Make-up"]),
        ("a wash, my kids are at school", ["Wash"]),
    ],
)
def test_customer_words_select_services(business, clock, text, expected_names):
    prepare_bookings(business, clock)
    for name in NAMES:
        ServiceFactory(business=business, name=name)
    customer = SalonCustomer(business)

    customer.send_messages(f"book {text}")

    assert sorted(source.title for source in customer.draft.sources) == expected_names
