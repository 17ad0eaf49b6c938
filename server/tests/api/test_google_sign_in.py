import pytest

from tests.support.api_client import create_bearer_client
from tests.support.factories import UserFactory


@pytest.fixture
def log_in_with_google(client, simulator):
    def post_id_token(email="ana@example.com", **claims):
        id_token = simulator.services["google"].issue_id_token(email, **claims)
        return client.post("/api/v1/auth/google", json={"idToken": id_token})

    return post_id_token


def get_account(response):
    return create_bearer_client(response.json["token"]).get("/api/v1/account").json


def test_first_sign_in_creates_an_account_without_a_password(log_in_with_google):
    account = get_account(log_in_with_google())

    assert (account["email"], account["hasPassword"]) == ("ana@example.com", False)


def test_same_subject_reaches_the_same_account_after_an_email_change(log_in_with_google):
    first_account = get_account(log_in_with_google("ana@example.com", sub="1"))
    second_account = get_account(log_in_with_google("ana.new@example.com", sub="1"))

    assert first_account["id"] == second_account["id"]


@pytest.mark.parametrize(
    "claims",
    [{"aud": "another-app"}, {"email_verified": False}, {"iss": "https://example.com"}, {"exp": 1}],
)
def test_token_with_an_invalid_claim_is_refused(log_in_with_google, claims):
    assert log_in_with_google(**claims).status_code == 401


@pytest.mark.parametrize("id_token", ["garbage", "e30.e30.e30", "W10.W10.W10"])
def test_malformed_token_is_refused(client, id_token):
    assert client.post("/api/v1/auth/google", json={"idToken": id_token}).status_code == 401


def test_password_account_is_not_linked_by_email(log_in_with_google):
    assert log_in_with_google(UserFactory().email).status_code == 409


def test_sign_in_is_unavailable_without_client_ids(log_in_with_google, settings, monkeypatch):
    monkeypatch.setattr(settings, "google_client_ids", [])

    assert log_in_with_google().status_code == 503


def test_google_account_has_no_password_login(client, log_in_with_google):
    log_in_with_google("ana@example.com")

    response = client.post("/api/v1/auth/login", json={"email": "ana@example.com", "password": " "})

    assert response.status_code == 401
