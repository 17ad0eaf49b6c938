"""Groups of unanswered questions, each of which the owner answers or dismisses once."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, exists, func, select, tuple_
from sqlalchemy.orm import aliased, selectinload

from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.models.business import Business
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.unanswered_question import UnansweredQuestion
from shopbell.schemas.common import PageQuery
from shopbell.schemas.knowledge import KnowledgeItemRequest
from shopbell.schemas.unanswered_questions import (
    AnswerRequest,
    UnansweredExample,
    UnansweredGroupPage,
    UnansweredGroupResponse,
)
from shopbell.services.pagination import fetch_page
from shopbell.services.records import select_owned
from shopbell.services.training import knowledge
from shopbell.services.training.unanswered_questions import NEWEST_FIRST, lock_questions

MAX_TITLE_LENGTH = 200
# With the longest answer, this many wordings still fit a knowledge item.
MAX_WORDINGS = 50
MAX_EXAMPLES = 3


def count_groups(business: Business) -> int:
    statement = select(func.count(UnansweredQuestion.group_id.distinct()))
    return db.session.scalars(statement.where(UnansweredQuestion.business_id == business.id)).one()


def list_groups(business: Business, query: PageQuery) -> UnansweredGroupPage:
    """Return one page of groups, most recently asked first."""
    newer = aliased(UnansweredQuestion)
    has_newer_question = exists().where(
        newer.group_id == UnansweredQuestion.group_id,
        tuple_(newer.created_at, newer.id)
        > tuple_(UnansweredQuestion.created_at, UnansweredQuestion.id),
    )
    statement = select_owned(UnansweredQuestion, business).where(~has_newer_question)
    page = fetch_page(statement, query, [UnansweredQuestion.created_at, UnansweredQuestion.id])

    groups: dict[UUID, list[UnansweredQuestion]] = {item.group_id: [] for item in page.items}
    members = select_questions(business, list(groups))
    for question in db.session.scalars(
        members.options(selectinload(UnansweredQuestion.conversation))
    ):
        groups[question.group_id].append(question)
    items = [serialize_group(questions) for questions in groups.values() if questions]
    return UnansweredGroupPage(items=items, next_cursor=page.next_cursor)


def select_questions(business: Business, group_ids: list[UUID]) -> Select[UnansweredQuestion]:
    statement = select_owned(UnansweredQuestion, business)
    return statement.where(UnansweredQuestion.group_id.in_(group_ids)).order_by(*NEWEST_FIRST)


def serialize_group(questions: Sequence[UnansweredQuestion]) -> UnansweredGroupResponse:
    wordings = list_wordings(questions)
    newest_by_conversation: dict[UUID, UnansweredQuestion] = {}
    for question in questions:
        newest_by_conversation.setdefault(question.conversation_id, question)
    return UnansweredGroupResponse(
        id=questions[0].group_id,
        text=wordings[0],
        language=questions[0].language,
        count=len(questions),
        last_asked_at=questions[0].created_at,
        wordings=wordings,
        examples=[
            UnansweredExample(
                conversation_id=question.conversation_id,
                message_id=question.message_id,
                contact_name=question.conversation.contact.display_name,
                channel_kind=question.conversation.channel.kind,
                text=question.text,
                asked_at=question.created_at,
            )
            for question in list(newest_by_conversation.values())[:MAX_EXAMPLES]
        ],
    )


def list_wordings(questions: Sequence[UnansweredQuestion]) -> list[str]:
    """Return the distinct texts, most frequent first."""
    counts = Counter(question.text for question in questions)
    return [text for text, _count in counts.most_common(MAX_WORDINGS)]


def answer_group(business: Business, group_id: UUID, request: AnswerRequest) -> KnowledgeItem:
    """Replace the group with an entry that lists its wordings above the answer."""
    wordings = list_wordings(delete_group(business, group_id))
    title = request.title or wordings[0][:MAX_TITLE_LENGTH]
    lines = [*(wording for wording in wordings if wording != title), request.answer]
    return knowledge.create_item(business, KnowledgeItemRequest(title=title, body="\n".join(lines)))


def delete_group(business: Business, group_id: UUID) -> Sequence[UnansweredQuestion]:
    """Delete the group and return its questions."""
    lock_questions(business.id)
    questions = db.session.scalars(select_questions(business, [group_id])).all()
    if not questions:
        raise NotFoundError
    for question in questions:
        db.session.delete(question)
    return questions
