"""Conversion of Mercado Libre's notifications, questions and items."""

from datetime import datetime
from typing import Any, Literal

from pydantic import BaseModel, Field

from shopbell.channels.events import Customer
from shopbell.channels.marketplaces.listings import build_description
from shopbell.channels.marketplaces.questions import Answer, Question
from shopbell.models.listing import Listing

REMOVED_STATUSES = {"BANNED", "DELETED", "DISABLED"}


class QuestionNotification(BaseModel):
    """The body is unsigned, so it only names a question to read with the seller's token."""

    topic: Literal["questions"]
    resource: str = Field(pattern=r"^/questions/[0-9]{1,19}$")
    user_id: int
    application_id: int


def parse_question(entry: dict[str, Any]) -> Question:
    question_id = str(entry["id"])
    buyer = entry.get("from") or {"id": entry["buyer_id"]}
    is_answer_banned = (entry.get("answer") or {}).get("status") == "BANNED"
    return Question(
        id=question_id,
        customer=Customer(
            external_user_id=str(buyer["id"]), display_name=buyer.get("first_name") or ""
        ),
        text=entry["text"],
        asked_at=datetime.fromisoformat(entry["date_created"]),
        listing=Listing(external_id=entry["item_id"], title=entry["item_id"]),
        is_answerable=entry["status"] == "UNANSWERED" and not entry.get("suspected_spam"),
        is_deleted=entry["status"] in REMOVED_STATUSES,
        answer=parse_answer(question_id, entry.get("answer")),
        rejected_answer_id=build_answer_id(question_id) if is_answer_banned else None,
    )


def parse_answer(question_id: str, answer: dict[str, Any] | None) -> Answer | None:
    """A banned answer has an empty text."""
    if not answer or not answer.get("text"):
        return None
    return Answer(
        id=build_answer_id(question_id),
        text=answer["text"],
        sent_at=datetime.fromisoformat(answer["date_created"]),
    )


def build_answer_id(question_id: str) -> str:
    """An answer has no id of its own."""
    return f"{question_id}:answer"


def parse_item(
    item: dict[str, Any], description: dict[str, Any], sale_price: dict[str, Any]
) -> Listing:
    """Ignore the item's own `price`, which excludes promotions."""
    attributes = [
        f"{attribute['name']}: {attribute['value_name']}"
        for attribute in item.get("attributes") or []
        if attribute.get("value_name")
    ]
    return Listing(
        external_id=item["id"],
        title=item["title"],
        description=build_description([*attributes, description.get("plain_text")]),
        price=sale_price.get("amount"),
        currency=sale_price.get("currency_id"),
        available_quantity=item.get("available_quantity"),
        url=item.get("permalink"),
    )
