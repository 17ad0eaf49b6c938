"""Storage and grouping of the questions that the bot could not answer."""

from collections.abc import Collection
from itertools import takewhile
from uuid import UUID, uuid4

import regex
from sqlalchemy import delete, func, select

from shopbell.core.database import db
from shopbell.core.sentences import split_sentences
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor
from shopbell.models.unanswered_question import UnansweredQuestion
from shopbell.services.records import acquire_advisory_lock
from shopbell.services.training.similar_questions import find_similar_question

MAX_QUESTIONS_PER_BUSINESS = 1000
MAX_QUESTION_LENGTH = 300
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
    wording = ", ".join(" ".join(clause.split()) for clause in clauses if clause)
    return wording[:MAX_QUESTION_LENGTH] + question_mark


def lock_questions(business_id: UUID) -> None:
    """Serialize changes to a business's groups, without blocking writes to the business row."""
    acquire_advisory_lock(f"unanswered_questions:{business_id}")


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
