import re
from datetime import timedelta

import pytest

from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.factories import BusinessFactory

EMAIL = "ana@example.com"
NEW_PASSWORD = "a new password"


@pytest.fixture
def business():
    return BusinessFactory(owner__email=EMAIL)


@pytest.fixture
def mailed_code(business, client, worker, simulator):
    request_code(client)
    worker.run_queued_tasks()
    return re.search(r"\d{6}", simulator.state.mail[-1].body).group()


def request_code(client, email=EMAIL):
    return client.post("/api/v1/auth/password-reset-codes", json={"email": email})


def reset_password(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/api/v1/auth/password-resets", json=body)


def test_mailed_code_sets_the_new_password(client, mailed_code):
    reset_password(client, mailed_code)

    response = client.post("/api/v1/auth/login", json={"email": EMAIL, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_reset_revokes_earlier_tokens(client, business, mailed_code):
    earlier_client = create_owner_client(business)

    reset_password(client, mailed_code)

    assert earlier_client.get("/api/v1/account").status_code == 401


def test_code_works_once(client, mailed_code):
    reset_password(client, mailed_code)

    assert get_error_fields(reset_password(client, mailed_code)) == ["code"]


def test_code_expires(client, mailed_code, clock):
    clock.shift(timedelta(minutes=16))

    assert reset_password(client, mailed_code).status_code == 422


def test_code_is_invalid_after_five_wrong_attempts(client, mailed_code):
    for _ in range(5):
        reset_password(client, "wrong!")

    assert reset_password(client, mailed_code).status_code == 422


def test_code_is_invalid_for_another_account(client, mailed_code):
    BusinessFactory(owner__email="other@example.com")

    assert reset_password(client, mailed_code, "other@example.com").status_code == 422


def test_unknown_email_gets_success_and_no_mail(client, worker, simulator):
    response = request_code(client, "nobody@example.com")
    worker.run_queued_tasks()

    assert (response.status_code, simulator.state.mail) == (204, [])


def test_code_requests_are_limited_per_email(client):
    status_codes = [request_code(client).status_code for _ in range(4)]

    assert status_codes == [204, 204, 204, 429]


def test_reset_is_unavailable_without_smtp(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_host", "")

    assert request_code(client).status_code == 503
