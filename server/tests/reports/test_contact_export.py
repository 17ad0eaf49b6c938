from datetime import UTC, datetime

from tests.support.database import update_row
from tests.support.factories import ContactFactory
from tests.support.reports import export_contact_cells


def test_response_is_a_named_attachment_with_a_length(owner_client):
    with owner_client.get("/api/v1/contacts/export") as response:
        assert response.headers["Content-Disposition"].endswith(".xlsx")
        assert response.content_length == len(response.data)


def test_export_requires_a_token(client):
    assert client.get("/api/v1/contacts/export").status_code == 401


def test_contacts_of_another_business_are_excluded(owner_client):
    ContactFactory()

    assert export_contact_cells(owner_client) == []


def test_dates_are_date_cells_in_the_business_time_zone(business, owner_client):
    update_row(business, time_zone="Asia/Tokyo")
    ContactFactory(business=business, first_seen=datetime(2026, 5, 1, 20, 30, tzinfo=UTC))

    [row] = export_contact_cells(owner_client)

    assert row["First seen"].value.isoformat() == "2026-05-02T05:30:00"


def test_phone_is_text_and_optional(business, owner_client):
    ContactFactory(business=business, phone="+12025550114")
    ContactFactory(business=business, phone=None)

    phone, missing_phone = (row["Phone"] for row in export_contact_cells(owner_client))

    assert (phone.value, phone.number_format, missing_phone.value) == ("+12025550114", "@", None)


def test_names_that_look_like_formulas_stay_text(business, owner_client):
    names = ["=1+1", "+1", "-1", "@SUM(A1)", "#N/A", "007", "<b>&amp;", "أميرة 🍋"]
    for name in names:
        ContactFactory(business=business, display_name=name)

    cells = [row["Name"] for row in export_contact_cells(owner_client)]

    assert [(cell.value, cell.data_type) for cell in cells] == [(name, "s") for name in names]


def test_characters_that_xml_forbids_are_removed(business, owner_client):
    ContactFactory(business=business, display_name="\x01=Ana\x0b\x1b\uffff")

    [row] = export_contact_cells(owner_client)

    assert (row["Name"].value, row["Name"].data_type) == ("=Ana", "s")
