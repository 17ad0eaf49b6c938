"""The enforced rate limits are exactly those of docs/limits.md."""

import pytest
from sqlalchemy.orm import Session

from tests.support.api_client import create_owner_client
from tests.support.chats import create_chat
from tests.support.factories import BusinessFactory, ChannelFactory
from tests.support.openapi import OPERATIONS
from tests.support.rate_limits import list_documented_limits, list_enforced_limits
from tests.support.sample_rows import create_sample_business
from tests.support.visitors import create_website_visitor

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def list_route_limits(client, build_request):
    return list_enforced_limits(
        lambda: client.open(**build_request(), buffered=True).status_code == 429
    )


def list_operation_limits(client, operation, ids):
    return list_route_limits(client, lambda: operation.build_request(ids))


def test_each_operation_has_its_documented_limits(simulator, worker, monkeypatch):
    sample = create_sample_business(simulator, worker)
    visitor = create_website_visitor(ChannelFactory(business=sample.business))
    actual, expected = {}, {}

    with monkeypatch.context() as patch:
        patch.setattr(Session, "commit", Session.flush)
        for operation in OPERATIONS:
            client = visitor.client if operation.path.startswith("/widget/") else sample.client
            name = operation.name
            actual[name] = list_operation_limits(client, operation, sample.get_ids(operation))
            expected[name] = list_documented_limits(f"`{name}`")
            if client is sample.client and not operation.is_public:
                expected[name] |= list_documented_limits("All owner operations")

    assert actual == expected
    assert all(actual.values())


@pytest.mark.parametrize(
    ("path", "subject"),
    [
        (f"/media/{UNKNOWN_ID}/original/menu.pdf", "Media downloads"),
        ("/connections/tiktok/callback/", "Connection and status pages"),
        ("/connections/google/callback/", "Connection and status pages"),
        (f"/connections/{UNKNOWN_ID}/confirmation", "Connection and status pages"),
        ("/meta/data-deletion/status", "Connection and status pages"),
    ],
)
def test_public_route_has_its_documented_limit(client, path, subject):
    [expected] = list_documented_limits(subject)

    assert list_route_limits(client, lambda: {"path": path}) == {expected}


def test_connector_events_have_their_documented_limit(business, simulator, worker):
    chat = create_chat(business, simulator.services["other_marketplace"], worker)
    [expected] = list_documented_limits("Marketplace connector events")

    def is_event_refused():
        return chat.service.post_event(chat.account, "answer.rejected", answerId="1") == 429

    assert list_enforced_limits(is_event_refused) == {expected}


def test_exhausted_account_limit_does_not_affect_another_account(owner_client):
    responses = [owner_client.post("/api/v1/website-crawl/refresh") for _ in range(21)]

    other_response = create_owner_client(BusinessFactory()).post("/api/v1/website-crawl/refresh")

    assert responses[-1].json["error"]["code"] == "rate_limited"
    assert int(responses[-1].headers["Retry-After"]) > 60
    assert other_response.status_code == responses[0].status_code
