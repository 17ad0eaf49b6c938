import pytest

from tests.support.api_client import get_error_fields


@pytest.mark.parametrize("address", ["rosa@example.com", "www.com", "*.example.com"])
def test_bubble_needs_a_website_address(owner_client, address):
    body = {"kind": "website", "allowedDomain": address}

    assert get_error_fields(owner_client.post("/api/v1/channels", json=body)) == ["allowedDomain"]
