from datetime import timedelta

import jwt
import pytest

from shopbell.core.security import SIGNING_ALGORITHM, load_signing_key
from shopbell.models.user import User
from shopbell.services.accounts.auth_sessions import OWNER_AUDIENCE
from tests.support.api_client import create_bearer_client, get_error_fields
from tests.support.concurrency import run_concurrently
from tests.support.database import list_rows
from tests.support.factories import PASSWORD, BusinessFactory, UserFactory


def register_user(client, email="ana@example.com", password=PASSWORD):
    return client.post("/api/v1/auth/register", json={"email": email, "password": password})


def log_in_user(client, email, password=PASSWORD, **options):
    return client.post("/api/v1/auth/login", json={"email": email, "password": password}, **options)


def get_account(token):
    return create_bearer_client(token).get("/api/v1/account")


def test_registration_returns_a_working_token(client):
    token = register_user(client).json["token"]

    assert get_account(token).json["email"] == "ana@example.com"


def test_token_names_its_user(client):
    token = register_user(client).json["token"]

    claims = jwt.decode(token, load_signing_key(), [SIGNING_ALGORITHM], audience=OWNER_AUDIENCE)

    assert [claims["uid"]] == [str(user.id) for user in list_rows(User)]


def test_registration_creates_a_business_that_needs_onboarding(client):
    token = register_user(client).json["token"]

    response = create_bearer_client(token).get("/api/v1/business")

    assert response.json["onboardingCompleted"] is False


def test_registration_refuses_a_taken_email_in_any_letter_case(client):
    UserFactory(email="ana@example.com")

    response = register_user(client, email=" Ana@Example.com ")

    assert (response.status_code, get_error_fields(response)) == (409, ["email"])


def test_concurrent_registrations_create_one_user(app):
    responses = run_concurrently([lambda: register_user(app.test_client())] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(list_rows(User)) == 1


@pytest.mark.parametrize(("field", "value"), [("email", "ana"), ("password", "short")])
def test_registration_error_names_the_invalid_field(client, field, value):
    response = register_user(client, **{field: value})

    assert (response.status_code, get_error_fields(response)) == (422, [field])


def test_login_returns_a_working_token(client):
    user = UserFactory()
    BusinessFactory(owner=user)

    token = log_in_user(client, user.email.upper()).json["token"]

    assert get_account(token).json["id"] == str(user.id)


def test_wrong_password_and_unknown_email_get_the_same_error(client):
    wrong_password = log_in_user(client, UserFactory().email, "wrong password")
    unknown_email = log_in_user(client, "nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json["error"]["message"] == unknown_email.json["error"]["message"]


def test_login_attempts_are_limited_per_email_across_addresses(client):
    email = UserFactory().email
    for index in range(10):
        log_in_user(client, email, "wrong", environ_base={"REMOTE_ADDR": f"203.0.113.{index}"})

    response = log_in_user(client, email.upper())

    assert (response.status_code, response.json["error"]["code"]) == (429, "rate_limited")


def test_login_attempts_are_limited_per_address(client):
    for _ in range(30):
        log_in_user(client, "not an email")

    assert log_in_user(client, UserFactory().email).status_code == 429


def test_logout_revokes_only_its_own_token(client):
    email = "ana@example.com"
    BusinessFactory(owner__email=email)
    first_token, second_token = (log_in_user(client, email).json["token"] for _ in range(2))

    create_bearer_client(first_token).post("/api/v1/auth/logout")

    assert get_account(first_token).status_code == 401
    assert get_account(second_token).status_code == 200


def test_expired_token_is_refused(client, clock):
    token = log_in_user(client, UserFactory().email).json["token"]

    clock.shift(timedelta(days=91))

    assert get_account(token).status_code == 401


@pytest.mark.parametrize("token", ["", "garbage", "a.b.c", "é"])
def test_malformed_token_is_refused(token):
    assert get_account(token).status_code == 401
