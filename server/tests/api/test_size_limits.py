"""The size limits of docs/limits.md that the tests of their own feature do not cover."""

import pytest

from dev.sample_media import create_spreadsheet, create_video
from shopbell.services.media.decoding import decode_media
from shopbell.services.media.documents import read_document
from shopbell.services.media.errors import MediaLimitError
from tests.support.api_client import get_error_fields
from tests.support.appointments import ServiceFactory
from tests.support.factories import ChannelFactory
from tests.support.media import build_content, build_file_field
from tests.support.openapi import OPERATIONS, build_value, resolve_schema
from tests.support.sample_rows import create_sample_business
from tests.support.visitors import create_website_visitor


def list_oversized_values(operation, ids):
    """Yield (request argument, field, value) for each field that declares an upper bound."""
    for argument, parent in operation.schemas.items():
        for field, child in resolve_schema(parent).get("properties", {}).items():
            schema = resolve_schema(child)
            if "maxLength" in schema:
                yield argument, field, "a" * (schema["maxLength"] + 1)
            elif "maxItems" in schema:
                yield argument, field, build_value(schema, ids, field) * (schema["maxItems"] + 1)
            elif "maximum" in schema:
                yield argument, field, int(schema["maximum"]) + 1


def import_two_products(owner_client):
    file = build_file_field(build_content(b"name,price\nTart,5\nCake,9\n", "products.csv"))
    return owner_client.post("/api/v1/products/import", data={"file": file}).status_code


def test_field_past_its_declared_limit_is_refused_by_name(simulator, worker):
    sample = create_sample_business(simulator, worker)
    visitor = create_website_visitor(ChannelFactory(business=sample.business))
    is_refused = {}

    for operation in OPERATIONS:
        client = visitor.client if operation.path.startswith("/widget/") else sample.client
        ids = sample.get_ids(operation)
        for argument, field, value in list_oversized_values(operation, ids):
            request = operation.build_request(ids)
            request[argument][field] = value
            response = client.open(**request)
            error_fields = get_error_fields(response) if response.status_code == 422 else []
            is_refused[f"{operation.name}.{field}"] = field in error_fields

    assert is_refused["sendMessage.text"]
    assert [name for name in is_refused if not is_refused[name]] == []


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 403), (1, 413)])
def test_webhook_is_read_up_to_four_megabytes(client, extra_bytes, expected_status):
    response = client.post(
        "/webhooks/whatsapp",
        data=b" " * (4 * 1024 * 1024 + extra_bytes),
        headers={"X-Hub-Signature-256": "sha256=0"},
    )

    assert response.status_code == expected_status


def test_service_past_the_count_limit_is_refused(business, owner_client, monkeypatch):
    monkeypatch.setattr("shopbell.services.appointments.catalog.MAX_SERVICE_COUNT", 1)
    ServiceFactory(business=business)

    body = {"name": "Massage", "durationMin": 30, "price": "5"}
    response = owner_client.post("/api/v1/services", json=body)

    assert response.json["error"]["code"] == "service_limit_reached"


def test_time_off_past_the_count_limit_is_refused(owner_client, monkeypatch):
    monkeypatch.setattr("shopbell.services.appointments.time_off.MAX_TIME_OFF_COUNT", 1)
    body = {"start": "2060-06-01", "end": "2060-06-02"}

    statuses = [owner_client.post("/api/v1/time-off", json=body).status_code for _ in range(2)]

    assert statuses == [201, 409]


def test_product_past_the_count_limit_is_refused(owner_client, monkeypatch):
    monkeypatch.setattr("shopbell.services.products.MAX_PRODUCTS_PER_BUSINESS", 1)
    body = {"name": "Tart", "price": "5"}

    statuses = [owner_client.post("/api/v1/products", json=body).status_code for _ in range(2)]

    assert statuses == [201, 409]


@pytest.mark.parametrize(("limit", "expected_status"), [(1, 409), (2, 200)])
def test_import_counts_only_its_new_products(owner_client, monkeypatch, limit, expected_status):
    monkeypatch.setattr("shopbell.services.products.MAX_PRODUCTS_PER_BUSINESS", limit)

    assert [import_two_products(owner_client) for _ in range(2)] == [expected_status] * 2


def test_full_blacklist_refuses_only_a_new_entry(owner_client, monkeypatch):
    monkeypatch.setattr("shopbell.services.customers.blacklist.MAX_ENTRIES", 1)
    bodies = [{"channelKind": "tiktok", "identifier": name} for name in ("spam", "spam", "ads")]

    responses = [owner_client.post("/api/v1/blacklist-entries", json=body) for body in bodies]

    assert [response.status_code for response in responses] == [201, 201, 409]


@pytest.mark.parametrize("limit_name", ["table.MAX_PRODUCT_COUNT", "files.MAX_CELL_COUNT"])
def test_import_past_a_limit_is_refused(owner_client, monkeypatch, limit_name):
    monkeypatch.setattr(f"shopbell.services.product_import.{limit_name}", 1)

    assert import_two_products(owner_client) == 422


@pytest.mark.parametrize(
    ("limit_name", "create_content", "read_content"),
    [
        (
            "excel.MAX_WORKBOOK_CELLS",
            create_spreadsheet,
            lambda content: read_document(content, 1000),
        ),
        ("video.MAX_VIDEO_FRAME_PIXELS", create_video, decode_media),
    ],
)
def test_file_past_a_limit_is_not_read(monkeypatch, limit_name, create_content, read_content):
    monkeypatch.setattr(f"shopbell.services.media.{limit_name}", 1)

    with pytest.raises(MediaLimitError):
        read_content(create_content())
