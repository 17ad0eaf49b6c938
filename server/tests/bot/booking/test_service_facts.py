from datetime import datetime
from string import Formatter

from shopbell.core.database import db
from shopbell.models.availability import TimeOff
from shopbell.services.localization import list_languages, load_topic
from tests.support.factories import KnowledgeItemFactory, ProductFactory

OUTDATED_HOURS = "We're open Monday to Friday from 7 am to 3 pm."


def test_service_row_outranks_text(customer, business):
    KnowledgeItemFactory(business=business, title="Haircut", body="A haircut costs $18.")

    reply = customer.send_messages("How much is a haircut?")

    assert "Haircut is $25.00 and takes 30 minutes." in reply
    assert [source.type for source in customer.draft.sources] == ["service"]


def test_outdated_duration_in_a_quoted_entry_is_replaced(customer, business):
    body = "Parking is behind the salon. A haircut takes 50 minutes."
    KnowledgeItemFactory(business=business, title="Parking", body=body)

    reply = customer.send_messages("Is there parking?")

    assert "Parking is behind the salon. Haircut is $25.00 and takes 30 minutes." in reply


def test_price_list_has_the_services(customer):
    assert "• Hair colour: $80.00, 1 hour and 30 minutes" in customer.send_messages("Prices?")


def test_weekly_hours_outrank_text(customer, business):
    KnowledgeItemFactory(business=business, title="Opening hours", body=OUTDATED_HOURS)

    reply = customer.send_messages("What are your opening hours?")

    assert reply.endswith("Monday–Saturday: 9:00 AM–6:00 PM\nSunday: closed")
    assert OUTDATED_HOURS not in reply


def test_shop_keeps_its_own_opening_hours(customer, business):
    ProductFactory.create_batch(6, business=business)
    KnowledgeItemFactory(business=business, title="Opening hours", body="We open at 7 am.")

    assert "We open at 7 am." in customer.send_messages("What are your opening hours?")


def test_hours_of_a_day_exclude_time_off(customer, business):
    start, end = (datetime.fromisoformat(f"2030-03-{day}T13:00Z") for day in ("05", "09"))
    db.session.add(TimeOff(business_id=business.id, start=start, end=end))

    reply = customer.send_messages("Are you open tomorrow?")

    assert reply.endswith("Tuesday, March 5, 2030: 9:00 AM–1:00 PM")


def list_placeholders(language):
    return {
        (key, field)
        for key, template in load_topic(language, "booking").items()
        for text in (template.values() if isinstance(template, dict) else [template])
        for field in [None, *(field for _, field, _, _ in Formatter().parse(text))]
    }


def test_every_locale_has_the_english_booking_templates():
    for language in list_languages():
        assert list_placeholders(language) == list_placeholders("en"), language


def test_how_long_a_result_lasts_is_not_the_duration(customer):
    assert "1 hour" not in customer.send_messages("How long does a gel manicure last")


def test_how_long_a_result_lasts_is_quoted_from_the_knowledge(customer, business):
    body = "A gel manicure lasts about three weeks."
    KnowledgeItemFactory(business=business, title="Aftercare", body=body)

    assert body in customer.send_messages("How long does a gel manicure last")
