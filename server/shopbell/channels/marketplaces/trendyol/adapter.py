from collections.abc import Iterator, Mapping
from dataclasses import replace
from datetime import timedelta
from typing import Any

from shopbell.channels.accounts import ChannelAccount, ConnectionField, ConnectionRequest
from shopbell.channels.errors import PermanentProviderError
from shopbell.channels.marketplaces.errors import RequestRefusedError
from shopbell.channels.marketplaces.questions import Question, QuestionAdapter
from shopbell.channels.marketplaces.rules import SINGLE_ANSWER_CAPABILITIES
from shopbell.channels.marketplaces.trendyol import resources
from shopbell.channels.marketplaces.trendyol.client import TrendyolClient
from shopbell.channels.outbound import OutboundMessage
from shopbell.channels.response_checks import convert_malformed_response, mark_repeatable
from shopbell.core.clock import get_current_time
from shopbell.core.settings import Settings
from shopbell.models.channel import Provider
from shopbell.models.listing import Listing
from shopbell.models.message import FailureReason

MIN_ANSWER_LENGTH = 10
# An answer under moderation can still be rejected, which reopens its question.
PENDING_STATUSES = ("WAITING_FOR_ANSWER", "WAITING_FOR_APPROVE")
PAGE_SIZE = 50
# Keeps three polls of both statuses within the limit of 50 requests in 10 s.
MAX_PAGE_COUNT = 8
# A date range spans at most two weeks. It ends in the future, in case the clocks differ.
SEARCH_LOOKBACK = timedelta(days=13)
SEARCH_LOOKAHEAD = timedelta(hours=12)


class TrendyolAdapter(QuestionAdapter):
    provider = Provider.TRENDYOL
    capabilities = replace(SINGLE_ANSWER_CAPABILITIES, min_text_length=MIN_ANSWER_LENGTH)
    connection_fields = (
        ConnectionField(name="sellerId", pattern="[1-9][0-9]{0,18}"),
        ConnectionField(name="apiKey", is_secret=True, pattern="[!-~]{1,200}"),
        ConnectionField(name="apiSecret", is_secret=True, pattern="[!-~]{1,200}"),
    )
    # Trendyol has no webhook for questions.
    poll_interval = timedelta(seconds=5)

    def __init__(self, settings: Settings) -> None:
        self.client = TrendyolClient(settings)

    def list_accounts(
        self, request: ConnectionRequest, callback_parameters: Mapping[str, str]
    ) -> list[ChannelAccount]:
        fields = request.fields
        account = ChannelAccount(
            external_account_id=fields["sellerId"],
            display_name=f"Trendyol {fields['sellerId']}",
            credentials={"api_key": fields["apiKey"], "api_secret": fields["apiSecret"]},
        )
        self.fetch_page(account, PENDING_STATUSES[0], 0)
        return [account]

    def list_pending_entries(self, account: ChannelAccount) -> Iterator[Any]:
        for status in PENDING_STATUSES:
            for page_index in range(MAX_PAGE_COUNT):
                page = self.fetch_page(account, status, page_index)
                yield from page.get("content") or []
                if page_index + 1 >= page["totalPages"]:
                    break

    def fetch_page(self, account: ChannelAccount, status: str, page_index: int) -> Any:
        now = get_current_time()
        return self.client.get_json(
            account,
            "qna",
            "/questions/filter",
            supplierId=account.external_account_id,
            status=status,
            startDate=int((now - SEARCH_LOOKBACK).timestamp() * 1000),
            endDate=int((now + SEARCH_LOOKAHEAD).timestamp() * 1000),
            orderByField="CreatedDate",
            orderByDirection="DESC",
            page=page_index,
            size=PAGE_SIZE,
        )

    def parse_question(self, entry: Any) -> Question:
        return resources.parse_question(entry)

    def fetch_question(self, account: ChannelAccount, question_id: str) -> Question:
        entry = self.client.get_json(account, "qna", f"/questions/{question_id}")
        return resources.parse_question(entry)

    def fetch_listing(self, account: ChannelAccount, listing: Listing) -> Listing:
        main_id = listing.external_id
        page = self.client.get_json(
            account, "product", "/products/approved", productMainId=main_id, size=100
        )
        products = [product for product in page["content"] if product["productMainId"] == main_id]
        return resources.add_products(listing, products)

    @mark_repeatable()
    @convert_malformed_response()
    def send_message(self, account: ChannelAccount, message: OutboundMessage) -> str:
        """Read the question first: it shows whether this text was already accepted or rejected."""
        question_id = message.external_thread_id
        answer_id = resources.build_answer_id(question_id, message.text)
        try:
            question = self.fetch_question(account, question_id)
            # Repeated rejections close a question permanently.
            if question.rejected_answer_id == answer_id:
                raise PermanentProviderError(
                    "moderation has already rejected this text", FailureReason.CONTENT_REJECTED
                )
            if question.answer is None or question.answer.id != answer_id:
                check_answer(question, message.text)
                path = f"/questions/{question_id}/answers"
                self.client.call_api(account, "POST", "qna", path, json={"text": message.text})
        except RequestRefusedError as error:
            if error.status_code == 404:
                error.reason = FailureReason.RECIPIENT_UNAVAILABLE
            raise
        return answer_id


def check_answer(question: Question, text: str) -> None:
    if not question.is_answerable:
        reason = (
            FailureReason.REPLY_LIMIT_REACHED if question.answer else FailureReason.WINDOW_CLOSED
        )
        raise PermanentProviderError(f"question {question.id} is not WAITING_FOR_ANSWER", reason)
    if len(text.strip()) < MIN_ANSWER_LENGTH:
        raise PermanentProviderError(
            f"text has fewer than {MIN_ANSWER_LENGTH} characters", FailureReason.CONTENT_REJECTED
        )
