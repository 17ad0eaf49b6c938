"""The business's data as the model sees it. Whatever is shown becomes evidence."""

from collections.abc import Iterable
from itertools import zip_longest
from typing import Any

from shopbell.bot.model_engine.encoding import TokenBudget
from shopbell.bot.retrieval.documents import SourcePriority
from shopbell.bot.retrieval.knowledge import KnowledgeHit
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.bot.tools import BotTools
from shopbell.bot.validation.evidence import Evidence
from shopbell.bot.validation.product_prices import find_contradicted_products
from shopbell.bot.validation.schedule_facts import (
    find_contradicted_services,
    is_superseded_by_weekly_hours,
)
from shopbell.core.sentences import has_question_mark, split_prose, split_sentences
from shopbell.models.message_details import ReplySource
from shopbell.services.messaging.text_splitting import split_text

MAX_EXCERPT_LENGTH = 1200
MAX_DESCRIPTION_LENGTH = 400
EMPTY_REPLY = "NONE"
RENDERED_TEXT_RESULT = (
    "The server tells the customer the outcome after your reply. Do not mention it. "
    f"Answer only their other questions, or write {EMPTY_REPLY} if there is none."
)


def truncate_text(text: str, max_length: int) -> str:
    """Cut at a sentence or word boundary, so that no price or link is left incomplete."""
    parts = split_text(text[: 2 * max_length], lambda part: len(part) <= max_length)
    return parts[0] if parts else ""


class BusinessData:
    def __init__(self, tools: BotTools) -> None:
        self.tools = tools
        self.evidence = Evidence()
        self.shown_sources: list[ReplySource] = []
        # Products whose outdated price was removed from a passage.
        self.repriced_products: list[ProductInfo] = []
        # Texts rendered from records, by subject. They follow the model's own text unchanged.
        self.rendered_texts: dict[str, str] = {}

    def append_rendered_text(self, subject: str, text: str = "") -> dict[str, Any]:
        """Return the result of a tool that answers the customer itself.

        `text` is empty for a staged command, whose result the commit step renders.
        """
        self.rendered_texts[subject] = text
        return {"result": RENDERED_TEXT_RESULT, "text": text}

    def present_knowledge(
        self, hits: Iterable[KnowledgeHit], budget: TokenBudget
    ) -> list[dict[str, str]]:
        passages = []
        for hit in hits:
            text = self.build_passage_text(hit)
            passage = {"source": hit.priority.name.lower(), "title": hit.source.title, "text": text}
            if text and budget.reserve_tokens(passage):
                passages.append(passage)
                self.evidence.texts.append(f"{hit.source.title}.\n{text}")
                self.shown_sources.append(hit.source)
        return passages

    def present_products(
        self, products: Iterable[ProductInfo], budget: TokenBudget
    ) -> list[dict[str, Any]]:
        rows = []
        for product in dict.fromkeys(products):
            description = self.build_description(product)
            row = {
                "productId": product.id,
                "name": product.name,
                "price": self.format_price(product),
                "isAvailable": product.is_available,
                "availableQuantity": product.available_quantity,
                "description": description,
            }
            if budget.reserve_tokens(row):
                rows.append(row)
                self.evidence.products.append(product)
                self.evidence.texts.append(f"{product.name}.\n{description}")
        return rows

    def build_description(self, product: ProductInfo) -> str:
        description = truncate_text(product.description, MAX_DESCRIPTION_LENGTH)
        return self.remove_outdated_prices(description, product.name, is_owner_text=True)

    def format_price(self, product: ProductInfo) -> str | None:
        if product.price is None or product.currency is None:
            return None
        return self.tools.context.localizer.format_money(product.price, product.currency)

    def build_passage_text(self, hit: KnowledgeHit) -> str:
        """Of consecutive questions, keep the last: the others are wordings of the same one."""
        question_length = sum(map(len, filter(has_question_mark, hit.document.sentences)))
        sentences = split_sentences(hit.build_excerpt(MAX_EXCERPT_LENGTH + question_length))
        text = "".join(
            sentence
            for sentence, next_sentence in zip_longest(sentences, sentences[1:], fillvalue="")
            if not (has_question_mark(sentence) and has_question_mark(next_sentence))
        )
        # On a marketplace, even the owner's entries describe another shop's prices.
        is_owner_text = hit.priority <= SourcePriority.MANUAL and self.tools.context.listing is None
        return self.remove_outdated_prices(
            truncate_text(text, MAX_EXCERPT_LENGTH), hit.source.title, is_owner_text
        )

    def remove_outdated_prices(self, text: str, title: str, is_owner_text: bool) -> str:
        sentences = []
        for sentence in split_prose(text):
            products = find_contradicted_products(
                sentence,
                self.tools.product_index,
                ignores_other_words=not is_owner_text,
                title=title,
            )
            services = find_contradicted_services(
                sentence,
                self.tools.service_index,
                ignores_other_words=not is_owner_text,
                title=title,
            )
            self.repriced_products += products
            if not (
                products or services or is_superseded_by_weekly_hours(sentence, title, self.tools)
            ):
                sentences.append(sentence)
        return "".join(sentences).strip()
