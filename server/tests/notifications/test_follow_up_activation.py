from uuid import uuid4

from sqlalchemy import insert

from shopbell.core.database import db
from shopbell.models.message import Message
from tests.support.database import list_rows
from tests.support.follow_ups import run_follow_ups_after

SETTINGS = {"followUpMinutes": 30, "followUpText": "Are you still interested?"}


def insert_copies(record, overrides_per_copy):
    columns = [column for column in record.__table__.columns if not column.computed]
    values = {column.name: getattr(record, column.name) for column in columns}
    db.session.execute(insert(record.__table__), [values | row for row in overrides_per_copy])


def copy_chat(chat, copy_count):
    """Copy the rows that the pipeline stored, which is far faster than running it for each chat."""
    ids = [uuid4() for _ in range(copy_count)]
    conversation = chat.conversation
    insert_copies(
        conversation.contact, [{"id": row_id, "external_user_id": row_id.hex} for row_id in ids]
    )
    insert_copies(conversation, [{"id": row_id, "contact_id": row_id} for row_id in ids])
    insert_copies(
        conversation.last_message,
        [{"id": row_id, "conversation_id": row_id, "external_id": row_id.hex} for row_id in ids],
    )
    db.session.commit()


def test_500_chats_that_were_idle_before_enabling_get_no_follow_up(chat, owner_client, worker):
    chat.send_message("Hello")
    copy_chat(chat, 499)

    owner_client.patch("/api/v1/business", json=SETTINGS)
    run_follow_ups_after(worker, minutes=31)

    assert list_rows(Message, text=SETTINGS["followUpText"]) == []


def test_each_chat_that_becomes_idle_after_enabling_gets_a_follow_up(chat, owner_client, worker):
    owner_client.patch("/api/v1/business", json=SETTINGS)
    chat.send_message("Hello")
    copy_chat(chat, 2)

    run_follow_ups_after(worker, minutes=31)

    assert len(list_rows(Message, text=SETTINGS["followUpText"])) == 3
