from shopbell.services.customers.blacklist import add_entry, is_blacklisted
from tests.support.factories import BusinessFactory, ContactFactory


def test_numeric_user_id_matches_in_a_business_with_a_phone_region():
    business = BusinessFactory(time_zone="America/New_York")
    contact = ContactFactory(business=business, external_user_id="699356817633")

    add_entry(business, contact.channel.kind, "699356817633")

    assert is_blacklisted(contact)
