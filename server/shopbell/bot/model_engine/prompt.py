"""The first request of a reply. It holds enough data to answer a plain question without tools."""

from typing import Any

from shopbell.bot.content_rules import ContentRules
from shopbell.bot.context import HistoryMessage, ReplyContext, truncate_middle
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.model_engine.booking_data import present_booking_data
from shopbell.bot.model_engine.business_data import BusinessData
from shopbell.bot.model_engine.encoding import TokenBudget, encode_section, estimate_tokens
from shopbell.bot.model_engine.history import (
    convert_history,
    describe_customer_message,
    merge_consecutive_roles,
)
from shopbell.bot.model_engine.instructions import build_system_text
from shopbell.bot.model_engine.order_data import describe_orders
from shopbell.bot.model_engine.requirements import list_requirements
from shopbell.bot.model_engine.sources import find_hits
from shopbell.bot.retrieval.knowledge import KnowledgeHit
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.bot.tools import MAX_PRODUCT_COUNT, BotTools
from shopbell.integrations.model_server import ChatMessage, build_system_message, build_user_message
from shopbell.models.message import MessageAuthor
from shopbell.services.words import split_words

# Shares of the tokens that the instructions and the customer's last message leave.
KNOWLEDGE_SHARE = 0.4
PRODUCT_SHARE = 0.2
SERVICE_SHARE = 0.15
HISTORY_SHARE = 0.2
BURST_SHARE = 0.1
FILE_SHARE = 0.1
# With a short product list in the prompt, "¿precio?" needs no search.
MAX_PROMPT_PRODUCT_COUNT = 20
PREVIOUS_TURN_MESSAGE_COUNT = 2


def build_prompt(context: ReplyContext, data: BusinessData, token_limit: int) -> list[ChatMessage]:
    business = context.business
    system_text = build_system_text(business)
    requirements = encode_section("reply_requirements", list_requirements(context))
    *earlier_burst, last_message = map(describe_customer_message, context.unanswered)
    payment = business.payment_instructions if ContentRules(context).allows_payment_details else ""
    orders = describe_orders(data.tools)
    free_tokens = token_limit - estimate_tokens(
        [system_text, requirements, last_message, payment, orders]
    )

    def create_budget(share: float) -> TokenBudget:
        return TokenBudget(int(share * free_tokens))

    query = join_message_texts(context.unanswered)
    previous_turn = join_message_texts(context.history[-PREVIOUS_TURN_MESSAGE_COUNT:])
    hits = retrieve_knowledge(data.tools, query, previous_turn)
    knowledge = data.present_knowledge(hits, create_budget(KNOWLEDGE_SHARE))
    products = retrieve_products(data, query, previous_turn)
    # Services take at most SERVICE_SHARE out of PRODUCT_SHARE.
    catalog_budget = create_budget(SERVICE_SHARE)
    booking_data = present_booking_data(data, f"{query}\n{previous_turn}", catalog_budget)
    catalog_budget.remaining_tokens += int((PRODUCT_SHARE - SERVICE_SHARE) * free_tokens)
    business_data = {
        **booking_data,
        "products": data.present_products(products, catalog_budget),
        "totalProductCount": len(data.tools.product_index.products),
        "knowledge": knowledge,
        "files": create_budget(FILE_SHARE).select_leading_items(list_files(data.tools, query)),
        "paymentInstructions": payment,
        **orders,
    }
    data.evidence.texts += [business.name, business.instructions, payment]
    if delivery_fee := orders.get("deliveryFee"):
        data.evidence.texts.append(f"Delivery is {delivery_fee}.")
    data.evidence.texts += [
        message.customer_text
        for message in context.history
        if message.author is MessageAuthor.OWNER
    ]

    burst = create_budget(BURST_SHARE).select_leading_items(reversed(earlier_burst))
    sections = [
        encode_section("business_data", business_data),
        encode_section("customer_messages", [*reversed(burst), last_message]),
        requirements,
    ]
    return merge_consecutive_roles(
        [
            build_system_message(system_text),
            *convert_history(context.history, create_budget(HISTORY_SHARE)),
            build_user_message("\n".join(sections)),
        ]
    )


def join_message_texts(messages: list[HistoryMessage]) -> str:
    descriptions = map(describe_customer_message, messages)
    return truncate_middle("\n".join(text for texts in descriptions for text in texts.values()))


def retrieve_knowledge(tools: BotTools, query: str, previous_turn: str) -> list[KnowledgeHit]:
    """A question such as "and on Sundays?" has its subject in the previous turn."""
    hits = tools.search_knowledge(query)
    if previous_turn and not any(hit.is_relevant for hit in hits):
        return find_hits(tools, f"{query}\n{previous_turn}")
    return hits


def retrieve_products(data: BusinessData, query: str, previous_turn: str) -> list[ProductInfo]:
    index = data.tools.product_index
    stop_words = load_lexicon(data.tools.context.language).stop_words
    named_products = [
        match.product
        for text in (query, previous_turn)
        for match in index.find_matches(split_words(text), stop_words)[:MAX_PRODUCT_COUNT]
    ]
    products = [
        *named_products,
        *data.repriced_products,
        *index.available_products[:MAX_PROMPT_PRODUCT_COUNT],
        *index.products[:MAX_PROMPT_PRODUCT_COUNT],
    ]
    return list(dict.fromkeys(products))[:MAX_PROMPT_PRODUCT_COUNT]


def list_files(tools: BotTools, query: str) -> list[dict[str, Any]]:
    """Return the sendable files, those that share most words with `query` first."""
    query_words = set(split_words(query))
    assets = sorted(
        tools.list_assets(),
        key=lambda asset: -len(query_words & {*split_words(" ".join([asset.name, *asset.tags]))}),
    )
    return [{"assetId": str(asset.id), "name": asset.name, "tags": asset.tags} for asset in assets]
