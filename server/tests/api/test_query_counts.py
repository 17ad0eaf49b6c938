"""No paged list of openapi.json makes a query per row."""

from dataclasses import replace

import pytest
from sqlalchemy import event

from shopbell.core.database import db
from shopbell.models.report_snapshot import TopicMention
from shopbell.services.training.unanswered_questions import record_question
from tests.support.api_client import create_owner_client
from tests.support.appointments import TUESDAY, ServiceFactory, create_appointment, prepare_bookings
from tests.support.chats import POST_IDS, create_chat
from tests.support.database import list_rows
from tests.support.factories import ChannelFactory, KnowledgeItemFactory, ProductFactory
from tests.support.media import upload_asset
from tests.support.openapi import OPERATIONS, PHOTO
from tests.support.orders import create_order, receive_image
from tests.support.reports import get_report
from tests.support.visitors import create_website_visitor

WORDS = ("catering", "wholesale", "internship")
PAGED_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if "cursor" in operation.schemas["query_string"]["properties"]
]


@pytest.fixture
def statements():
    executed_statements = []

    def record_statement(connection, cursor, statement, *arguments):
        executed_statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield executed_statements
    event.remove(db.engine, "before_cursor_execute", record_statement)


def add_row_to_each_list(owner_client, chat, index):
    business, word = chat.channel.business, WORDS[index]
    chat.send_message("Can I get a sample?")
    chat.send_comment("Do you deliver?", POST_IDS[index])
    record_question(chat.conversation, f"Any {word}?", "en", keywords=[word])
    service = ServiceFactory(business=business, name=word)
    create_appointment(chat.conversation, service, start=f"{TUESDAY}T{10 + 2 * index}:00")
    create_order(chat.conversation, ProductFactory(business=business))
    for _ in WORDS:
        receive_image(chat.conversation)
    # Those images have no bytes to extract.
    chat.worker.queued_tasks.clear()
    KnowledgeItemFactory(business=business)
    upload_asset(owner_client, replace(PHOTO, file_name=f"{word}.jpg"))
    owner_client.post("/api/v1/alert-keywords", json={"word": word})
    entry = {"channelKind": "tiktok", "identifier": word}
    owner_client.post("/api/v1/blacklist-entries", json=entry)


def test_query_count_does_not_depend_on_page_size(business, simulator, worker, statements):
    prepare_bookings(business, worker.clock)
    owner_client = create_owner_client(business)
    visitor = create_website_visitor(ChannelFactory(business=business))
    # The last page of a search takes one more query, whatever its size.
    visitor.send_text("Can I get a sample?")
    for _ in WORDS:
        visitor.send_file(PHOTO)
    for index in range(len(WORDS)):
        chat = create_chat(business, simulator.services["instagram"], worker)
        add_row_to_each_list(owner_client, chat, index)
    get_report(owner_client)
    ids = {"conversation_id": chat.conversation.id, "topic_id": list_rows(TopicMention)[0].id}

    def count_queries(operation, limit):
        client = visitor.client if operation.path.startswith("/widget") else owner_client
        statements.clear()
        response = client.open(**operation.build_request(ids | {"limit": limit}))
        assert len(response.json["items"]) == limit, operation.name
        return len(statements)

    def count_all_queries(limit):
        return {operation.name: count_queries(operation, limit) for operation in PAGED_OPERATIONS}

    assert count_all_queries(limit=len(WORDS)) == count_all_queries(limit=1)
