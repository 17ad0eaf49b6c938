"""Defaults, limits and rules at their real values, through the API."""

from datetime import datetime, timedelta

import pytest
from flask import request, request_started

from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.alert_keyword import AlertKeyword
from shopbell.models.conversation import ConversationMode
from tests.support.appointments import (
    ServiceFactory,
    create_appointment,
    move_clock,
    prepare_bookings,
)
from tests.support.chats import create_chat
from tests.support.database import update_row
from tests.support.media import build_content, upload_asset
from tests.support.notifications import add_keyword
from tests.support.orders import list_notices
from tests.support.owner_actions import send_owner_message
from tests.support.providers import DIRECT_MESSAGE_PROVIDERS


def test_reminder_lead_time_defaults_to_one_day(owner_client):
    assert owner_client.get("/api/v1/business").json["reminderLeadMinutes"] == 1440


@pytest.mark.parametrize(
    ("field_name", "last_valid_value", "first_invalid_value"),
    [
        ("followUpMinutes", 30, 29),
        ("followUpMinutes", 10_080, 10_081),
        ("characterId", 1, 0),
        ("characterId", 5, 6),
        pytest.param("instructions", "a" * 2000, "a" * 2001, id="instructions"),
    ],
)
def test_setting_is_accepted_up_to_its_limit(
    field_name, last_valid_value, first_invalid_value, owner_client
):
    status_codes = [
        owner_client.patch("/api/v1/business", json={field_name: value}).status_code
        for value in (last_valid_value, first_invalid_value)
    ]

    assert status_codes == [200, 422]


def test_business_has_at_most_200_keywords(business, owner_client):
    db.session.add_all(
        AlertKeyword(business_id=business.id, word=word, folded_word=word)
        for word in map(str, range(199))
    )
    db.session.commit()

    assert add_keyword(owner_client, "refund").status_code == 201
    assert add_keyword(owner_client, "late").json["error"]["code"] == "keyword_limit_reached"


def test_asset_over_25_megabytes_is_refused(owner_client):
    response = upload_asset(owner_client, build_content(bytes(25 * 2**20 + 1), "a.bin"))

    assert response.json["error"]["message"] == "Files can be up to 25 MB."


def test_owner_message_sets_human_since(chat, clock, owner_client):
    chat.send_message("Hello")
    expected_time = get_current_time().replace(microsecond=0) + timedelta(minutes=5)
    clock.move_to(expected_time.timestamp(), tick=False)

    send_owner_message(owner_client, chat.conversation, "Hi, this is Anna")

    [conversation] = owner_client.get("/api/v1/conversations").json["items"]
    assert datetime.fromisoformat(conversation["humanSince"]) == expected_time


@pytest.mark.parametrize("provider", DIRECT_MESSAGE_PROVIDERS)
def test_bot_sends_no_read_receipt_or_typing_indicator(provider, business, simulator, worker):
    chat = create_chat(business, simulator.services[provider], worker)
    methods = []

    with request_started.connected_to(lambda _: methods.append(request.method), simulator.app):
        chat.send_message("Hello")

    assert methods.count("POST") == len(chat.replies) == 1


def test_reminder_is_sent_in_human_mode(business, conversation, clock, worker):
    prepare_bookings(business, clock)
    update_row(business, takeover_minutes=0)
    update_row(conversation, mode=ConversationMode.HUMAN)
    service = ServiceFactory(business=business)
    appointment = create_appointment(conversation, service, "2030-03-08T10:00")

    move_clock(clock, appointment.start - timedelta(hours=23))
    worker.run_periodic_task("enqueue_due_reminders")

    [notice] = list_notices(conversation)
    assert "reminder" in notice
