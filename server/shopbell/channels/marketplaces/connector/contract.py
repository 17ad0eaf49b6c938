"""The events that a seller's connector posts, as docs/channels/other-marketplace.md lists them."""

from decimal import Decimal
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field, model_validator

from shopbell.channels import events
from shopbell.channels.marketplaces.listings import MAX_DESCRIPTION_LENGTH
from shopbell.core.clock import get_current_time
from shopbell.core.owner_text import OwnerText
from shopbell.core.schema import Schema
from shopbell.models.listing import Listing
from shopbell.models.message import FailureReason

Identifier = Annotated[str, Field(min_length=1, max_length=200)]


class ConnectorSchema(Schema):
    model_config = ConfigDict(coerce_numbers_to_str=True, str_strip_whitespace=True)


class Buyer(ConnectorSchema):
    id: Identifier
    name: str | None = Field(default=None, max_length=100)
    handle: str | None = Field(default=None, max_length=100)


class QuestionListing(ConnectorSchema):
    id: Identifier
    title: str = Field(min_length=1, max_length=500)
    description: str | None = Field(default=None, max_length=MAX_DESCRIPTION_LENGTH)
    price: Decimal | None = Field(default=None, ge=0, max_digits=15)
    currency: str | None = Field(default=None, pattern="^[A-Z]{3}$")
    available_quantity: int | None = Field(default=None, ge=0, le=1_000_000_000)
    url: str | None = Field(default=None, pattern=r"^https?://\S+$", max_length=2000)

    @model_validator(mode="after")
    def require_currency(self) -> Self:
        if self.price is not None and self.currency is None:
            raise ValueError(OwnerText("A price needs a currency."))
        return self

    def build_listing(self) -> Listing:
        return Listing(external_id=self.id, **self.model_dump(exclude={"id"}, exclude_none=True))


class AccountReference(ConnectorSchema):
    account_id: Identifier


class EventEnvelope(AccountReference):
    type: Literal["question.created", "question.answered", "question.deleted", "answer.rejected"]


class ThreadMessage(AccountReference):
    question_id: Identifier
    thread_id: Identifier | None = None
    buyer: Buyer
    text: str = Field(min_length=1, max_length=10_000)
    sent_at: AwareDatetime | None = None

    def build_fields(self) -> dict[str, Any]:
        buyer = self.buyer
        return {
            "external_account_id": self.account_id,
            "customer": events.Customer(
                external_user_id=buyer.id, display_name=buyer.name or "", handle=buyer.handle
            ),
            "external_thread_id": self.thread_id or self.question_id,
            "text": self.text,
            "sent_at": self.sent_at or get_current_time(),
        }


class QuestionCreated(ThreadMessage):
    listing: QuestionListing | None = None

    def build_event(self) -> events.ChannelEvent:
        return events.MessageReceived(
            **self.build_fields(),
            external_id=f"question:{self.question_id}",
            listing=self.listing.build_listing() if self.listing else None,
        )


class QuestionAnswered(ThreadMessage):
    def build_event(self) -> events.ChannelEvent:
        return events.MessageEchoed(**self.build_fields(), external_id=f"answer:{self.question_id}")


class QuestionDeleted(AccountReference):
    question_id: Identifier

    def build_event(self) -> events.ChannelEvent:
        return events.MessageDeleted(
            external_account_id=self.account_id, external_id=f"question:{self.question_id}"
        )


class AnswerRejected(AccountReference):
    answer_id: UUID

    def build_event(self) -> events.ChannelEvent:
        return events.DeliveryUpdated(
            external_account_id=self.account_id,
            external_id=str(self.answer_id),
            message_id=self.answer_id,
            state=events.DeliveryState.FAILED,
            occurred_at=get_current_time(),
            failure_reason=FailureReason.CONTENT_REJECTED,
        )


def parse_event(payload: Any) -> events.ChannelEvent:
    """Raise pydantic's ValidationError for a body that breaks the contract."""
    match EventEnvelope.model_validate(payload).type:
        case "question.created":
            return QuestionCreated.model_validate(payload).build_event()
        case "question.answered":
            return QuestionAnswered.model_validate(payload).build_event()
        case "question.deleted":
            return QuestionDeleted.model_validate(payload).build_event()
        case "answer.rejected":
            return AnswerRejected.model_validate(payload).build_event()
