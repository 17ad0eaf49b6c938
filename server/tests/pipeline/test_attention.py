from datetime import timedelta

import pytest

from dev.simulator.channel import SendFault
from shopbell.bot.draft import RequestHandoff
from shopbell.models.conversation import AttentionReason
from shopbell.models.notification import Notification, NotificationType
from tests.support.database import list_rows


@pytest.fixture(autouse=True)
def handoff(engine):
    engine.actions = [RequestHandoff(AttentionReason.COMPLAINT)]


def count_alerts(notification_type):
    return len(list_rows(Notification, type=notification_type))


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(5, 1), (60, 2)])
def test_handoff_in_a_flagged_chat_notifies_after_the_interval(
    chat, clock, delay_minutes, expected_count
):
    chat.send_message("The cake was stale")
    clock.shift(timedelta(minutes=delay_minutes))

    chat.send_message("Nobody has answered me")

    assert count_alerts(NotificationType.HANDOFF) == expected_count


def test_handoff_after_the_flag_was_cleared_notifies_at_once(chat, owner_client):
    chat.send_message("The cake was stale")
    path = f"/api/v1/conversations/{chat.conversation.id}"
    owner_client.patch(path, json={"needsAttention": False})

    chat.send_message("So was the bread")

    assert count_alerts(NotificationType.HANDOFF) == 2


def test_handoff_flag_survives_a_failed_send_and_its_retry(chat, owner_client):
    chat.service.send_faults.append(SendFault.RECIPIENT_UNAVAILABLE)
    chat.send_message("The cake was stale")

    owner_client.post(f"/api/v1/messages/{chat.messages[-1].id}/retry")

    assert chat.conversation.attention_reason is AttentionReason.COMPLAINT
    assert count_alerts(NotificationType.SEND_FAILED) == 1
