"""Questions that the bot could not answer. The owner answers a group of them once."""

from collections import Counter
from collections.abc import Collection, Sequence
from itertools import takewhile
from uuid import UUID, uuid4

import regex
from sqlalchemy import Select, delete, exists, func, select, tuple_
from sqlalchemy.orm import aliased, selectinload

from shopbell.core.database import db
from shopbell.core.errors import NotFoundError
from shopbell.core.sentences import split_sentences
from shopbell.models.business import Business
from shopbell.models.conversation import Conversation
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.message import Message, MessageAuthor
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
from shopbell.services.training.similar_questions import find_similar_question

MAX_QUESTIONS_PER_BUSINESS = 1000
MAX_QUESTION_LENGTH = 300
MAX_TITLE_LENGTH = 200
# With the longest answer, this many wordings still fit a knowledge item.
MAX_WORDINGS = 50
MAX_EXAMPLES = 3
TRAILING_PUNCTUATION = regex.compile(r"[\p{Sentence_Terminal}\s]+$")
QUESTION_MARKS = ("?", "？", "؟")
NEWEST_FIRST = (UnansweredQuestion.created_at.desc(), UnansweredQuestion.id.desc())


def record_question(
    conversation: Conversation, text: str, language: str, keywords: Collection[str]
) -> None:
    """Add `text`, which the customer's latest burst asked, to the group that asks the same."""
    wording = format_question(text)
    if not wording:
        return
    business_id = conversation.business_id
    # A question made only of stop words is grouped with its exact repeats.
    keywords = keywords or [wording.casefold()]
    lock_questions(business_id)
    group_id = find_similar_question(keywords, get_group_keywords(business_id, language))
    question = UnansweredQuestion(
        business_id=business_id,
        group_id=group_id or uuid4(),
        conversation_id=conversation.id,
        message_id=get_last_customer_message_id(conversation),
        text=wording,
        language=language,
        keywords=sorted(keywords),
    )
    db.session.add(question)
    db.session.flush()
    delete_excess_questions(business_id)


def get_last_customer_message_id(conversation: Conversation) -> UUID:
    statement = select(Message.id).filter_by(
        conversation_id=conversation.id, author=MessageAuthor.CUSTOMER
    )
    return db.session.scalars(statement.order_by(Message.sequence.desc()).limit(1)).one()


def format_question(text: str) -> str:
    """Return `text` as a single question, which the bot matches but never quotes."""
    text = text.strip()[:MAX_QUESTION_LENGTH]
    if not any(character.isalpha() for character in text):
        return ""
    clauses = [TRAILING_PUNCTUATION.sub("", sentence) for sentence in split_sentences(text)]
    question_mark = text[-1] if text.endswith(QUESTION_MARKS) else "?"
    return ", ".join(" ".join(clause.split()) for clause in clauses if clause) + question_mark


def lock_questions(business_id: UUID) -> None:
    """Serialize changes to a business's groups, without blocking writes to the business row."""
    lock_key = func.hashtext(f"unanswered_questions:{business_id}")
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def get_group_keywords(business_id: UUID, language: str) -> dict[UUID, list[str]]:
    """Represent each group by its most specific question.

    "Do you deliver?" then joins "Do you deliver to Leeds?" without attracting every other town.
    """
    rows = db.session.execute(
        select(UnansweredQuestion.group_id, UnansweredQuestion.keywords)
        .filter_by(business_id=business_id, language=language)
        .order_by(func.cardinality(UnansweredQuestion.keywords), *NEWEST_FIRST)
    )
    return {row.group_id: row.keywords for row in rows}


def delete_excess_questions(business_id: UUID) -> None:
    excess_ids = (
        select(UnansweredQuestion.id)
        .filter_by(business_id=business_id)
        .order_by(*NEWEST_FIRST)
        .offset(MAX_QUESTIONS_PER_BUSINESS)
    )
    db.session.execute(delete(UnansweredQuestion).where(UnansweredQuestion.id.in_(excess_ids)))


def delete_message_question(message: Message) -> None:
    """Delete the question that holds text of `message`, which its author deleted."""
    later_messages = db.session.execute(
        select(Message.id, Message.author)
        .where(
            Message.conversation_id == message.conversation_id, Message.sequence >= message.sequence
        )
        .order_by(Message.sequence)
    ).all()
    burst = takewhile(lambda row: row.author is MessageAuthor.CUSTOMER, later_messages)
    message_ids = [row.id for row in burst]
    db.session.execute(
        delete(UnansweredQuestion).where(UnansweredQuestion.message_id.in_(message_ids))
    )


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
