from sqlalchemy import select
from sqlalchemy.orm import selectinload

from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message
from shopbell.models.payment import Receipt
from shopbell.schemas.common import PageQuery
from shopbell.schemas.messages import MessagePage, MessageQuery
from shopbell.services.pagination import decode_cursor, encode_cursor, fetch_page

NEWER_CURSOR_PREFIX = "newer."


def fetch_message_page(conversation: Conversation, query: MessageQuery) -> MessagePage:
    """Return the newest, an older, a newer or a centred page. Each is ordered newest first."""
    statement = (
        select(Message)
        .filter_by(conversation_id=conversation.id)
        .options(selectinload(Message.stored_receipt).joinedload(Receipt.reused_from))
    )
    sort_columns = [Message.sequence]
    if query.cursor and query.cursor.startswith(NEWER_CURSOR_PREFIX):
        cursor = query.cursor.removeprefix(NEWER_CURSOR_PREFIX)
        [min_sequence] = decode_cursor(cursor, sort_columns)
        statement = statement.where(Message.sequence > min_sequence)
        max_sequence = min_sequence + query.limit
    elif query.around_message_id and not query.cursor:
        message = db.session.scalar(statement.filter_by(id=query.around_message_id))
        if message is None:
            raise NotFoundError
        max_sequence = message.sequence + query.limit // 2
    else:
        return MessagePage.model_validate(fetch_page(statement, query, sort_columns))

    statement = statement.where(Message.sequence <= max_sequence)
    rows = fetch_page(statement, PageQuery(limit=query.limit), sort_columns)
    page = MessagePage.model_validate(rows)
    # A newer page excludes older rows, but a client that refetches from it must reach them.
    if rows.items and query.cursor:
        page.next_cursor = encode_cursor(rows.items[-1], sort_columns)
    if max_sequence < conversation.last_sequence:
        page.previous_cursor = NEWER_CURSOR_PREFIX + encode_cursor(rows.items[0], sort_columns)
    return page
