import pytest

from tests.support.api_client import get_error_fields


def test_update_changes_only_the_given_fields(owner_client):
    owner_client.patch("/api/v1/business", json={"timeZone": "Europe/Madrid"})

    business = owner_client.get("/api/v1/business").json

    assert (business["timeZone"], business["name"]) == ("Europe/Madrid", "Lemon Tree Bakery")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", None),
        ("language", "zz"),
        ("timeZone", "Mars/Olympus"),
        ("currency", "ZZZ"),
        ("characterId", 6),
        ("instructions", "a" * 2001),
        ("followUpMinutes", 29),
        ("takeoverMinutes", -1),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_field_is_named(owner_client, field, value):
    assert get_error_fields(owner_client.patch("/api/v1/business", json={field: value})) == [field]


@pytest.mark.parametrize(
    ("list_name", "value"),
    [("languages", "es"), ("timeZones", "America/Mexico_City"), ("currencies", "BRL")],
)
def test_locale_options_include_common_values(owner_client, list_name, value):
    options = owner_client.get("/api/v1/locale-options").json[list_name]

    assert value in [option["value"] for option in options]
