"""Marketplaces where a buyer's question about a listing takes exactly one answer.

Each question is a conversation of its own, with the question's id as external_thread_id.
"""

from abc import abstractmethod
from collections.abc import Iterable, Iterator
from dataclasses import field
from datetime import datetime
from typing import Any

import structlog
from pydantic.dataclasses import dataclass

from shopbell.channels import events
from shopbell.channels.accounts import ChannelAccount
from shopbell.channels.adapter import ChannelAdapter, PollResult
from shopbell.channels.marketplaces.errors import RequestRefusedError
from shopbell.channels.marketplaces.rules import SINGLE_ANSWER_CAPABILITIES
from shopbell.channels.parsing import MALFORMED_PAYLOAD_ERRORS
from shopbell.channels.response_checks import convert_malformed_response
from shopbell.core.clock import get_current_time
from shopbell.models.channel import ChannelKind
from shopbell.models.listing import Listing
from shopbell.models.message import FailureReason

# Each change costs a request, and Trendyol allows 50 per endpoint in 10 s. The rest of a backlog
# waits for the next poll.
MAX_CHANGES_PER_POLL = 12

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class Answer:
    id: str
    text: str = field(repr=False)
    sent_at: datetime


@dataclass(frozen=True, kw_only=True)
class Question:
    id: str
    customer: events.Customer
    text: str = field(repr=False)
    asked_at: datetime
    # The listing fields that the question's own payload contains.
    listing: Listing
    is_answerable: bool
    is_deleted: bool = False
    answer: Answer | None = None
    rejected_answer_id: str | None = None

    @property
    def is_resolved(self) -> bool:
        return bool(self.is_deleted or self.answer or self.rejected_answer_id)

    @property
    def revision(self) -> str:
        """A value that changes whenever the question has something new to report."""
        return f"{self.answer and self.answer.id}/{self.rejected_answer_id}/{self.is_deleted}"


class QuestionAdapter(ChannelAdapter):
    kind = ChannelKind.MARKETPLACE
    capabilities = SINGLE_ANSWER_CAPABILITIES

    @abstractmethod
    def list_pending_entries(self, account: ChannelAccount) -> Iterable[Any]:
        """Return the JSON of each question without a published answer, newest first."""

    @abstractmethod
    def parse_question(self, entry: Any) -> Question: ...

    @abstractmethod
    def fetch_question(self, account: ChannelAccount, question_id: str) -> Question:
        """Raise RequestRefusedError if the seller has no such question."""

    @abstractmethod
    def fetch_listing(self, account: ChannelAccount, listing: Listing) -> Listing:
        """Complete `listing` with its price, stock and description."""

    @convert_malformed_response()
    def poll_events(self, account: ChannelAccount) -> PollResult:
        """Report pending questions that are new or changed, then those no longer pending."""
        revisions: dict[str, str] = dict(account.provider_state.get("question_revisions", {}))
        pending = {question.id: question for question in self.list_pending_questions(account)}
        changed_ids = [key for key in pending if revisions.get(key) != pending[key].revision]
        resolved_ids = [key for key in revisions if key not in pending]
        found_events: list[events.ChannelEvent] = []
        for question_id in (changed_ids + resolved_ids)[:MAX_CHANGES_PER_POLL]:
            if question := pending.get(question_id):
                found_events += self.build_events(account, question)
                revisions[question_id] = question.revision
            else:
                found_events += self.fetch_resolution(account, question_id)
                del revisions[question_id]
        return PollResult(found_events, {"question_revisions": revisions})

    def list_pending_questions(self, account: ChannelAccount) -> Iterator[Question]:
        for entry in self.list_pending_entries(account):
            try:
                yield self.parse_question(entry)
            except MALFORMED_PAYLOAD_ERRORS as error:
                logger.warning("question_malformed", error=type(error).__name__)

    def fetch_resolution(
        self, account: ChannelAccount, question_id: str
    ) -> Iterable[events.ChannelEvent]:
        try:
            question = self.fetch_question(account, question_id)
        except RequestRefusedError as error:
            return [build_deletion(account, question_id)] if error.status_code == 404 else []
        return self.build_events(account, question)

    def build_events(
        self, account: ChannelAccount, question: Question
    ) -> Iterator[events.ChannelEvent]:
        """Report the whole state of `question`. Ingestion skips what it has already stored."""
        if question.is_deleted:
            yield build_deletion(account, question.id)
            return
        thread: dict[str, Any] = {
            "external_account_id": account.external_account_id,
            "customer": question.customer,
            "external_thread_id": question.id,
        }
        yield events.MessageReceived(
            **thread,
            external_id=question.id,
            text=question.text,
            sent_at=question.asked_at,
            listing=self.resolve_listing(account, question) if question.is_answerable else None,
            expects_reply=question.is_answerable,
        )
        if answer := question.answer:
            yield events.MessageEchoed(
                **thread, external_id=answer.id, text=answer.text, sent_at=answer.sent_at
            )
        if question.rejected_answer_id is not None:
            yield events.DeliveryUpdated(
                external_account_id=account.external_account_id,
                external_id=question.rejected_answer_id,
                state=events.DeliveryState.FAILED,
                occurred_at=get_current_time(),
                failure_reason=FailureReason.CONTENT_REJECTED,
            )

    def resolve_listing(self, account: ChannelAccount, question: Question) -> Listing:
        """A listing that can never be read must not block its question."""
        try:
            return self.fetch_listing(account, question.listing)
        except (RequestRefusedError, *MALFORMED_PAYLOAD_ERRORS) as error:
            logger.warning("listing_unreadable", error=type(error).__name__)
            return question.listing


def build_deletion(account: ChannelAccount, question_id: str) -> events.MessageDeleted:
    return events.MessageDeleted(
        external_account_id=account.external_account_id, external_id=question_id
    )
