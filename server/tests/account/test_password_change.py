import pytest

from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.factories import PASSWORD

NEW_PASSWORD = "a different password"


def change_password(owner_client, **fields):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD} | fields
    return owner_client.put("/api/v1/account/password", json=body)


def test_only_the_new_password_signs_in(client, owner_client):
    email = owner_client.get("/api/v1/account").json["email"]

    change_password(owner_client)

    statuses = [
        client.post("/api/v1/auth/login", json={"email": email, "password": password}).status_code
        for password in (PASSWORD, NEW_PASSWORD)
    ]
    assert statuses == [401, 200]


def test_other_sessions_are_revoked(business, owner_client):
    other_client = create_owner_client(business)

    change_password(owner_client)

    assert other_client.get("/api/v1/business").status_code == 401
    assert owner_client.get("/api/v1/business").status_code == 200


@pytest.mark.parametrize("field", ["currentPassword", "newPassword"])
def test_wrong_or_short_password_is_a_field_error(owner_client, field):
    response = change_password(owner_client, **{field: "short"})

    assert (response.status_code, get_error_fields(response)) == (422, [field])


def test_password_change_and_deletion_share_a_rate_limit(owner_client):
    for _ in range(10):
        change_password(owner_client, currentPassword="wrong")

    assert owner_client.delete("/api/v1/account", json={"password": PASSWORD}).status_code == 429
