from datetime import timedelta

import pytest

from dev.simulator.services.model_server import build_error_response
from shopbell.bot.topics import snapshots as snapshot_builder
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.message import MessageType
from shopbell.services.messaging.message_edits import erase_content
from shopbell.services.reports import snapshots
from tests.support.api_client import create_owner_client
from tests.support.factories import BusinessFactory, ConversationFactory
from tests.support.model_server import enable_model
from tests.support.reports import get_report, list_topics, start_chats
from tests.support.stored_messages import store_message


@pytest.fixture
def small_provisional_limit(monkeypatch):
    monkeypatch.setattr(snapshot_builder, "MAX_PROVISIONAL_MESSAGE_COUNT", 1)


def get_chats_path(owner_client):
    return f"/api/v1/reports/topics/{get_report(owner_client)['topQuestions'][0]['id']}/chats"


def test_first_results_need_no_worker(business, owner_client):
    get_report(owner_client)

    start_chats(business, "how much is delivery?", "delivery cost", "Parking?", "My cake is late")

    assert list_topics(owner_client) == [("How much is delivery?", 2), ("Parking?", 1)]
    assert list_topics(owner_client, "topComplaints") == [("My cake is late", 1)]


def test_list_has_ten_topics(business, owner_client):
    foods = [
        "figs",
        "tea",
        "jam",
        "soup",
        "pies",
        "rye",
        "oats",
        "honey",
        "bagels",
        "scones",
        "muffins",
    ]
    start_chats(business, " ".join(f"Do you have {food}?" for food in foods))

    assert len(list_topics(owner_client)) == 10


def test_chat_that_repeats_a_question_counts_and_is_listed_once(business, owner_client):
    conversation = ConversationFactory(business=business)
    store_message(conversation, text="Do you deliver? Do you deliver?")
    store_message(conversation, text="Do you ship?")

    [item] = owner_client.get(get_chats_path(owner_client)).json["items"]

    assert get_report(owner_client)["topQuestions"][0]["count"] == 1
    assert (item["text"], item["conversation"]["id"]) == ("Do you ship?", str(conversation.id))


def test_topics_belong_to_the_period(business, owner_client):
    sent_at = get_current_time() - timedelta(days=10)
    store_message(ConversationFactory(business=business), text="Parking?", sent_at=sent_at)

    assert (list_topics(owner_client), list_topics(owner_client, days=30)) == (
        [],
        [("Parking?", 1)],
    )


def test_only_audio_transcripts_are_read(business, owner_client):
    conversation = ConversationFactory(business=business)
    store_message(conversation, type=MessageType.AUDIO, text=None, transcript="Do you deliver?")
    store_message(conversation, type=MessageType.FILE, text=None, transcript="Is there parking?")

    assert list_topics(owner_client) == [("Do you deliver?", 1)]


def test_topic_id_is_stable_across_a_rebuild(business, owner_client, worker):
    start_chats(business, "Do you deliver?")
    path = get_chats_path(owner_client)
    start_chats(business, "Do you ship?")

    worker.run_queued_tasks()

    assert len(owner_client.get(path).json["items"]) == 2


def test_topic_of_another_business_is_not_found(business, owner_client):
    start_chats(business, "Do you deliver?")
    path = get_chats_path(owner_client)

    assert create_owner_client(BusinessFactory()).get(path).status_code == 404


@pytest.mark.usefixtures("small_provisional_limit")
def test_worker_completes_a_truncated_snapshot(business, owner_client, worker):
    start_chats(business, "Parking?", "Parking?")
    assert get_report(owner_client)["topicsSince"] is not None

    worker.run_queued_tasks()

    report = get_report(owner_client)
    assert (report["topQuestions"][0]["count"], report["topicsSince"]) == (2, None)
    assert worker.get_payloads("report.updated") == [{"generatedAt": report["generatedAt"]}]


def test_lost_rebuild_is_repeated_until_the_snapshot_is_current(business, worker, clock):
    start_chats(business, "Parking?")
    worker.run_task("request_report_snapshots")
    worker.queued_tasks.clear()

    for _ in range(2):
        clock.shift(timedelta(hours=1))
        worker.run_task("request_report_snapshots")
        worker.run_queued_tasks()

    assert len(worker.get_payloads("report.updated")) == 1


@pytest.mark.usefixtures("small_provisional_limit")
def test_deletions_update_the_snapshot_without_a_rebuild(business, owner_client, worker):
    conversation = ConversationFactory(business=business)
    store_message(conversation, text="Do you deliver?")
    label_message, _message = start_chats(business, "Parking?", "Is there parking?")
    worker.run_task("rebuild_report_snapshot", business.id)

    owner_client.delete(f"/api/v1/contacts/{conversation.contact_id}")
    erase_content(label_message)
    db.session.commit()

    assert list_topics(owner_client) == [("Is there parking?", 1)]


def test_message_deleted_during_a_rebuild_is_not_stored(business, owner_client):
    [message] = start_chats(business, "Parking?")
    sample = snapshots.load_message_sample(business)
    groups = snapshot_builder.group_messages(sample, uses_model=False)
    erase_content(message)

    snapshots.store_snapshot(business, sample, groups, is_provisional=False)
    db.session.commit()

    assert list_topics(owner_client) == []


@pytest.mark.parametrize(
    ("response", "expected_counts"),
    [
        ("0, 1\n1, 0, 99", [2]),
        ("Neither 0, 1 nor others.", [1, 1]),
        (build_error_response(401), [1, 1]),
    ],
)
def test_only_a_valid_model_answer_merges_groups(
    business, owner_client, worker, simulator, monkeypatch, response, expected_counts
):
    enable_model(simulator, monkeypatch).queue_responses(response)
    start_chats(business, "Do you cater events?", "Can you supply food for a party?")

    worker.run_task("rebuild_report_snapshot", business.id)

    assert [count for _text, count in list_topics(owner_client)] == expected_counts
