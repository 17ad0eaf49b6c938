"""Access to every operation of openapi.json. A new kind of id needs a row in sample_rows.py."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from shopbell.core.database import db
from shopbell.services.visitors.visitor_sessions import create_visitor, issue_visitor_token
from tests.support.api_client import create_bearer_client, create_owner_token
from tests.support.factories import ChannelFactory
from tests.support.openapi import OPERATIONS
from tests.support.sample_rows import create_sample_business

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if not operation.is_public]
VISITOR_OPERATIONS = [item for item in PRIVATE_OPERATIONS if item.path.startswith("/widget/")]
OWNER_OPERATIONS = [item for item in PRIVATE_OPERATIONS if item not in VISITOR_OPERATIONS]


@pytest.fixture
def own(simulator, worker):
    return create_sample_business(simulator, worker)


@pytest.fixture
def other(simulator, worker):
    return create_sample_business(simulator, worker)


@pytest.fixture
def visitor_token(business):
    return issue_visitor_token(create_visitor(ChannelFactory(business=business), "Maya"))


def dump_rows():
    tables = db.metadata.tables.values()
    return {repr(row) for table in tables for row in db.session.execute(select(table))}


def list_authorized_operations(client, operations):
    return [
        operation.name
        for operation in operations
        if send_request(client, operation, dict.fromkeys(operation.id_fields, uuid4())).status_code
        != 401
    ]


def send_request(client, operation, ids):
    return client.open(**operation.build_request(ids), buffered=True)


def get_outcome(response):
    body = response.json
    body.get("error", {}).pop("requestId", None)
    return response.status_code, body


def test_only_sign_in_and_the_start_of_a_chat_are_public():
    assert {operation.name for operation in OPERATIONS if operation.is_public} == {
        "createVisitorSession",
        "getWidgetConfig",
        "logInWithGoogle",
        "logInWithPassword",
        "registerUser",
        "requestResetCode",
        "resetPassword",
    }


def test_missing_token_is_refused(client):
    assert list_authorized_operations(client, PRIVATE_OPERATIONS) == []


def test_expired_owner_token_is_refused(owner_client, clock):
    clock.shift(timedelta(days=91))

    assert list_authorized_operations(owner_client, OWNER_OPERATIONS) == []


def test_expired_visitor_token_is_refused(visitor_token, clock):
    clock.shift(timedelta(days=366))

    assert list_authorized_operations(create_bearer_client(visitor_token), VISITOR_OPERATIONS) == []


def test_visitor_token_is_refused_by_owner_operations(visitor_token):
    assert list_authorized_operations(create_bearer_client(visitor_token), OWNER_OPERATIONS) == []


def test_owner_token_is_refused_by_visitor_operations(owner_client):
    assert list_authorized_operations(owner_client, VISITOR_OPERATIONS) == []


def test_sample_ids_are_accepted_from_their_own_business(own, monkeypatch):
    """Otherwise the refusal of another business's id would prove nothing."""
    # Each request is rolled back, so none deletes the row of the next.
    monkeypatch.setattr(Session, "commit", Session.flush)
    statuses = {
        operation.name: send_request(own.client, operation, own.get_ids(operation)).status_code
        for operation in OWNER_OPERATIONS
        if operation.id_fields
    }
    monkeypatch.undo()

    # These find their row, and then refuse because of its state.
    assert {name: status for name, status in statuses.items() if status >= 400} == {
        "completeConnection": 403,
        "completeGoogleConnection": 403,
        "deleteContact": 409,
        "requestAppointmentPayment": 409,
        "retryMessage": 409,
    }


def test_id_of_another_business_is_treated_as_missing_and_changes_nothing(own, other):
    expected_rows = dump_rows()

    for operation in PRIVATE_OPERATIONS:
        own_ids = own.get_ids(operation)
        for field, other_id in other.get_ids(operation).items():
            response = send_request(own.client, operation, own_ids | {field: other_id})
            expected = send_request(own.client, operation, own_ids | {field: uuid4()})
            assert get_outcome(response) == get_outcome(expected), f"{operation.name}.{field}"

    assert dump_rows() == expected_rows


def test_own_requests_reveal_and_change_no_row_of_another_business(other, request):
    other_rows = dump_rows()
    own = request.getfixturevalue("own")
    # Deletions come last, and the account's at the very end.
    operations = sorted(
        OWNER_OPERATIONS, key=lambda item: (item.method == "DELETE", item.name == "deleteAccount")
    )

    for operation in operations:
        client = create_bearer_client(create_owner_token(own.business))
        response = send_request(client, operation, own.get_ids(operation))
        assert response.status_code not in (401, 500), operation.name
        revealed_ids = [item for item in other.ids.values() if str(item).encode() in response.data]
        assert revealed_ids == [], operation.name

    assert other_rows <= dump_rows()
