import pytest
from sqlalchemy import delete

from shopbell.channels.events import MessageDeleted
from shopbell.core.database import db
from shopbell.models.conversation import Conversation
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.services.messaging.message_edits import apply_deletion
from shopbell.services.training.unanswered_questions import MAX_QUESTION_LENGTH, format_question
from tests.support.api_client import create_owner_client, get_error_fields
from tests.support.bot_replies import preview_reply
from tests.support.chats import create_chat
from tests.support.database import list_rows
from tests.support.factories import BusinessFactory

URL = "/api/v1/bot/unanswered-questions"
WORDINGS = ["Do you have parking?", "Hi! is there parking nearby", "Where can I park my car?"]
ANSWER = "Yes, behind the church."


def list_groups(owner_client):
    return owner_client.get(URL).json["items"]


@pytest.fixture
def group_url(chat, owner_client):
    chat.send_message(WORDINGS[0])
    return f"{URL}/{list_groups(owner_client)[0]['id']}"


def test_wordings_from_different_chats_form_one_group(chat, business, owner_client):
    other_chat = create_chat(business, chat.service, chat.worker)
    chat.send_message(WORDINGS[0])
    other_chat.send_message(WORDINGS[1])

    [group] = list_groups(owner_client)

    assert group["count"] == 2
    assert [example["messageId"] for example in group["examples"]] == [
        str(other_chat.messages[0].id),
        str(chat.messages[0].id),
    ]


def test_general_question_does_not_join_specific_ones(chat, owner_client):
    for text in ["Do you ship?", "Do you ship to Canada?", "Do you ship to Mexico?"]:
        chat.send_message(text)

    assert list_groups(owner_client)[0]["wordings"] == ["Do you ship to Mexico?"]


def test_groups_are_paged_by_latest_question(chat, owner_client):
    for text in [WORDINGS[0], "Are dogs allowed?", WORDINGS[0]]:
        chat.send_message(text)

    first_page = owner_client.get(URL, query_string={"limit": 1}).json
    second_page = owner_client.get(URL, query_string={"cursor": first_page["nextCursor"]}).json

    groups = first_page["items"] + second_page["items"]
    assert [group["text"] for group in groups] == [WORDINGS[0], "Are dogs allowed?"]


@pytest.mark.parametrize("text", ["Hello", "I want to talk to a human", "This is unacceptable"])
def test_only_unsure_handoff_is_recorded(chat, owner_client, text):
    chat.send_message(text)

    assert list_groups(owner_client) == []


@pytest.mark.parametrize("title", [None, "Visiting"])
def test_answer_covers_every_wording(chat, owner_client, group_url, title):
    for wording in WORDINGS[1:]:
        chat.send_message(wording)

    owner_client.post(f"{group_url}/answer", json={"answer": ANSWER, "title": title})

    for wording in WORDINGS:
        reply = preview_reply(owner_client, wording).json["text"]
        assert ANSWER in reply
        assert "park" not in reply


def test_repeated_answer_creates_one_entry(owner_client, group_url):
    responses = [
        owner_client.post(f"{group_url}/answer", json={"answer": ANSWER}) for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [201, 404]
    assert len(list_rows(KnowledgeItem)) == 1


def test_blank_answer_is_refused(owner_client, group_url):
    response = owner_client.post(f"{group_url}/answer", json={"answer": " "})

    assert get_error_fields(response) == ["answer"]


def test_group_remains_at_knowledge_limit(owner_client, group_url, monkeypatch):
    monkeypatch.setattr("shopbell.services.training.knowledge_limits.MAX_KNOWLEDGE_ITEMS", 0)

    response = owner_client.post(f"{group_url}/answer", json={"answer": ANSWER})

    assert (response.status_code, len(list_groups(owner_client))) == (409, 1)


def test_dismiss_removes_group_without_creating_entry(owner_client, group_url):
    owner_client.delete(group_url)

    assert (list_groups(owner_client), list_rows(KnowledgeItem)) == ([], [])


def test_other_business_has_no_access(group_url):
    other_client = create_owner_client(BusinessFactory())

    assert list_groups(other_client) == []
    assert other_client.delete(group_url).status_code == 404
    assert other_client.post(f"{group_url}/answer", json={"answer": ANSWER}).status_code == 404


@pytest.mark.usefixtures("group_url")
def test_question_is_deleted_with_conversation(owner_client):
    db.session.execute(delete(Conversation))
    db.session.commit()

    assert list_groups(owner_client) == []


def test_question_is_deleted_with_any_message_of_its_burst(chat, owner_client):
    chat.post_message(WORDINGS[0])
    chat.send_message("Thanks")
    chat.send_message("Are dogs allowed?")
    event = MessageDeleted(
        external_account_id=chat.channel.external_account_id,
        external_id=chat.messages[0].external_id,
    )

    apply_deletion(chat.channel, event)
    db.session.commit()

    assert [group["text"] for group in list_groups(owner_client)] == ["Are dogs allowed?"]


def test_oldest_question_is_deleted_at_limit(chat, owner_client, monkeypatch):
    monkeypatch.setattr(
        "shopbell.services.training.unanswered_questions.MAX_QUESTIONS_PER_BUSINESS", 1
    )

    chat.send_message(WORDINGS[0])
    chat.send_message("Are dogs allowed?")

    assert [group["text"] for group in list_groups(owner_client)] == ["Are dogs allowed?"]


def test_joining_sentences_does_not_exceed_the_length_limit():
    assert len(format_question("好。" * MAX_QUESTION_LENGTH).rstrip("?")) <= MAX_QUESTION_LENGTH
