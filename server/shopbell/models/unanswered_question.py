from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shopbell.models.base import BusinessRecord
from shopbell.models.conversation import Conversation


class UnansweredQuestion(BusinessRecord):
    """One occasion on which the bot could not answer. Answering or dismissing deletes it."""

    __tablename__ = "unanswered_questions"
    __table_args__ = (
        Index(None, "business_id", "created_at", "id"),
        Index(None, "group_id", "created_at", "id"),
    )

    # Shared by the questions that ask the same thing. A group has no row of its own, so no
    # customer's text outlives their conversation.
    group_id: Mapped[UUID]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    # The last message of the burst that asked the question.
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    # A group has one language, because the built-in engine cannot translate its answer.
    language: Mapped[str]
    keywords: Mapped[list[str]] = mapped_column(ARRAY(Text))

    conversation: Mapped[Conversation] = relationship()
