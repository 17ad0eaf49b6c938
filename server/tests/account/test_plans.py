from datetime import UTC, datetime, timedelta

import pytest

from tests.support.factories import BusinessFactory, ConversationFactory, KnowledgeItemFactory
from tests.support.reports import add_exchange

EMAIL = "ana@example.com"
TOKYO_MONTH_START = datetime(2027, 2, 28, 15, tzinfo=UTC)


@pytest.fixture
def business(clock):
    clock.move_to(TOKYO_MONTH_START.timestamp())
    return BusinessFactory(owner__email=EMAIL, time_zone="Asia/Tokyo")


def run_set_plan(app, *arguments):
    return app.test_cli_runner().invoke(args=["set-plan", *arguments])


def get_plan(owner_client):
    return owner_client.get("/api/v1/account").json["plan"]


def test_new_account_has_the_default_plan(owner_client):
    assert get_plan(owner_client) == {"name": "Free", "status": "active", "endsOn": None}


def test_command_replaces_the_plan(app, owner_client):
    run_set_plan(app, EMAIL, "Starter")

    run_set_plan(app, EMAIL.upper(), "Pro", "--status=trial", "--ends-on=2027-03-01")

    assert get_plan(owner_client) == {"name": "Pro", "status": "trial", "endsOn": "2027-03-01"}


def test_plan_expires_after_its_last_local_day(app, owner_client):
    run_set_plan(app, EMAIL, "Pro", "--ends-on=2027-02-28")

    assert get_plan(owner_client)["status"] == "expired"


def test_command_refuses_an_unknown_email(app):
    result = run_set_plan(app, EMAIL, "Pro")

    assert result.exit_code == 2
    assert EMAIL in result.output


def test_usage_counts_the_local_month(business, owner_client):
    conversation = ConversationFactory(business=business)
    add_exchange(conversation, TOKYO_MONTH_START - timedelta(seconds=1))
    add_exchange(conversation, TOKYO_MONTH_START)
    KnowledgeItemFactory.create_batch(2, business=business)

    assert owner_client.get("/api/v1/account").json["usage"] == {
        "periodStart": "2027-03-01",
        "chatCount": 1,
        "botReplyCount": 1,
        "contactCount": 1,
        "channels": {"count": 1, "limit": 30},
        "knowledgeItems": {"count": 2, "limit": 1000},
        "files": {"count": 0, "limit": 200},
    }
