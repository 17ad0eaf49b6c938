from tests.support.factories import KnowledgeItemFactory
from tests.support.follow_ups import run_follow_ups_after

FOLLOW_UP_TEXT = "Are you still interested?"


def test_silent_customer_receives_exactly_one_follow_up(business, chat, worker, owner_client):
    KnowledgeItemFactory(business=business)
    owner_client.patch(
        "/api/v1/business", json={"followUpMinutes": 30, "followUpText": FOLLOW_UP_TEXT}
    )
    chat.send_message("Do you deliver?")

    run_follow_ups_after(worker, minutes=29)
    assert chat.replies[1:] == []
    run_follow_ups_after(worker, minutes=2)
    assert chat.replies[1:] == [FOLLOW_UP_TEXT]
    run_follow_ups_after(worker, hours=2)
    assert chat.replies[1:] == [FOLLOW_UP_TEXT]
