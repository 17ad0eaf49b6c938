"""Conversion of Trendyol's questions and products."""

import hashlib
from decimal import Decimal
from typing import Any

from shopbell.channels.events import Customer
from shopbell.channels.marketplaces.listings import (
    Variant,
    add_variants,
    build_description,
    strip_html,
)
from shopbell.channels.marketplaces.questions import Answer, Question
from shopbell.channels.parsing import parse_timestamp
from shopbell.models.listing import Listing


def parse_question(entry: dict[str, Any]) -> Question:
    question_id = str(entry["id"])
    answer = parse_answer(question_id, entry.get("answer"))
    rejected_answer = parse_answer(question_id, entry.get("rejectedAnswer"))
    if entry["status"] == "REJECTED":
        rejected_answer = answer or rejected_answer
    return Question(
        id=question_id,
        customer=Customer(external_user_id=str(entry["customerId"]), display_name=get_name(entry)),
        text=entry["text"],
        asked_at=parse_timestamp(entry["creationDate"]),
        listing=Listing(
            external_id=entry.get("productMainId") or "",
            title=entry.get("productName") or "",
            url=entry.get("webUrl"),
        ),
        is_answerable=entry["status"] == "WAITING_FOR_ANSWER",
        answer=answer,
        rejected_answer_id=rejected_answer.id if rejected_answer else None,
    )


def get_name(entry: dict[str, Any]) -> str:
    """Answers are public, so a name that is masked or that the buyer hid is not used."""
    name = entry.get("userName") or ""
    return name if entry.get("showUserName") and "*" not in name else ""


def parse_answer(question_id: str, answer: dict[str, Any] | None) -> Answer | None:
    if not answer or not answer.get("text"):
        return None
    return Answer(
        id=build_answer_id(question_id, answer["text"]),
        text=answer["text"],
        sent_at=parse_timestamp(answer["creationDate"]),
    )


def build_answer_id(question_id: str, text: str) -> str:
    """Derive the id from the text, because the response to an answer does not always have one."""
    text_hash = hashlib.sha256("".join(text.split()).encode()).hexdigest()
    return f"{question_id}:{text_hash[:16]}"


def add_products(listing: Listing, products: list[dict[str, Any]]) -> Listing:
    """One productMainId covers a product per colour. The question's URL has `-p-<contentId>`."""
    url_path = (listing.url or "").partition("?")[0]
    asked_products = [
        product for product in products if url_path.endswith(f"-p-{product.get('contentId')}")
    ] or products
    if not asked_products:
        return listing
    product = asked_products[0]
    description = build_description(
        [*format_attributes(product), strip_html(product.get("description") or "")]
    )
    variants = [
        parse_variant(variant)
        for product in asked_products
        for variant in product["variants"]
        if not variant.get("archived")
    ]
    details = {"description": description, "currency": "TRY"}
    return add_variants(listing.model_copy(update=details), variants, "tr")


def parse_variant(variant: dict[str, Any]) -> Variant:
    price = variant["price"]
    return Variant(
        name=", ".join(format_attributes(variant)),
        price=Decimal(str(price.get("priceSeenByCustomer") or price["salePrice"])),
        available_quantity=variant["stock"].get("quantity") if variant["onSale"] else 0,
    )


def format_attributes(resource: dict[str, Any]) -> list[str]:
    return [
        f"{attribute['attributeName']} {value['attributeValue']}"
        for attribute in resource.get("attributes") or []
        for value in attribute.get("attributeValues") or [attribute]
        if value.get("attributeValue")
    ]
