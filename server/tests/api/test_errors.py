from io import BytesIO
from unittest.mock import ANY

import pytest

from tests.support.api_client import get_error_fields

PRODUCTS_PATH = "/api/v1/products"


def test_validation_error_has_the_standard_body(owner_client):
    response = owner_client.post(PRODUCTS_PATH, json={"name": " ", "price": "1"})

    assert response.json == {
        "error": {
            "code": "validation_error",
            "message": "Check what you entered. This is required.",
            "details": [{"field": "name", "message": "This is required."}],
            "requestId": ANY,
        }
    }


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff\xfe\xfd", b"[" * 100_000, b'{"a":' * 600 + b"1" + b"}" * 600],
    ids=["truncated", "array", "null", "not text", "deep array", "deep object"],
)
def test_body_that_is_not_a_json_object_is_refused(owner_client, body):
    response = owner_client.post(PRODUCTS_PATH, data=body, content_type="application/json")

    assert (response.status_code, response.json["error"]["code"]) == (400, "bad_request")


def test_form_body_on_a_json_route_is_refused(owner_client):
    assert owner_client.post(PRODUCTS_PATH, data={"name": "Tart"}).status_code == 415


def test_upload_without_a_required_field_names_it(owner_client):
    response = owner_client.post("/api/v1/assets", data={"other": (BytesIO(b"Menu"), "menu.txt")})

    assert (response.status_code, get_error_fields(response)) == (422, ["file"])


def test_oversized_body_is_refused(owner_client):
    assert owner_client.post(PRODUCTS_PATH, json={"name": "a" * 300_000}).status_code == 413


def test_unknown_route_has_the_standard_body(client):
    assert client.get("/api/v1/unknown").json["error"]["code"] == "not_found"


def test_unsupported_method_lists_the_allowed_ones(client):
    assert "PATCH" in client.delete("/api/v1/business").allow


def test_authentication_is_checked_before_the_body(client):
    assert client.post(PRODUCTS_PATH, json={}).status_code == 401


@pytest.mark.parametrize(("field", "value"), [("cursor", "a\x00b"), ("limit", "0"), ("limit", "x")])
def test_invalid_paging_parameter_is_named(owner_client, field, value):
    assert get_error_fields(owner_client.get(PRODUCTS_PATH, query_string={field: value})) == [field]


def test_nul_and_lone_surrogates_are_removed_from_text(owner_client):
    response = owner_client.post(PRODUCTS_PATH, json={"name": "Ta\x00r\ud83dt", "price": "1"})

    assert response.json["name"] == "Tart"
