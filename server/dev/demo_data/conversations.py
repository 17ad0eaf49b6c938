from datetime import timedelta
from pathlib import Path
from typing import Any

import yaml

from dev.demo_data.message_content import build_message
from dev.simulator.state import generate_numeric_id
from shopbell.bot.actions import apply_handoff
from shopbell.bot.draft import RequestHandoff
from shopbell.channels.events import Customer
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import Channel, Provider
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.listing import Listing
from shopbell.models.message import MessageAuthor
from shopbell.models.message_details import EngineName, ReplySource, ReplyTrace, SourceType
from shopbell.models.product import Product
from shopbell.services.customers.contacts import upsert_contact
from shopbell.services.messaging.conversations import lock_or_create_conversation
from shopbell.services.messaging.messages import append_message
from shopbell.services.messaging.takeover import start_takeover
from shopbell.services.records import select_owned

SCRIPTS_PATH = Path(__file__).with_name("conversations.yaml")
BOT_DELAY = timedelta(seconds=2)
HUMAN_DELAY = timedelta(seconds=50)


def seed_conversations(business: Business, channels: dict[Provider, Channel]) -> None:
    sources = index_sources(business)
    for script in yaml.safe_load(SCRIPTS_PATH.read_text(encoding="utf-8")):
        channel = channels.get(script["provider"], channels[Provider.WEBSITE])
        customer = Customer(**{"external_user_id": generate_numeric_id()} | script["customer"])
        contact = upsert_contact(channel, customer)
        contact.language = script.get("language", business.language)
        conversation = lock_or_create_conversation(contact, external_thread_id="")
        if listing := script.get("listing"):
            conversation.listing = Listing(**listing)
            sources[listing["title"]] = ReplySource(
                type=SourceType.LISTING, id=listing["external_id"], title=listing["title"]
            )
        seed_messages(conversation, script, sources)
        conversation.unread = script.get("unread", False)
        if question := script.get("unanswered_question"):
            handoff = RequestHandoff(AttentionReason.UNSURE, question)
            apply_handoff(conversation, handoff, contact.language)
        if script.get("taken_over"):
            start_takeover(conversation)


def seed_messages(
    conversation: Conversation, script: dict[str, Any], sources: dict[str, ReplySource]
) -> None:
    sent_at = get_current_time() - timedelta(minutes=script["minutes_ago"])
    conversation.contact.first_seen = conversation.created_at = sent_at
    for author, content, *source_titles in script["messages"]:
        message = build_message(conversation, MessageAuthor(author), content)
        sent_at += BOT_DELAY if message.author is MessageAuthor.BOT else HUMAN_DELAY
        message.sent_at = message.created_at = sent_at
        if message.author is MessageAuthor.CUSTOMER:
            conversation.last_inbound_at = conversation.contact.last_seen = sent_at
            conversation.consecutive_sent_count = 0
        else:
            conversation.consecutive_sent_count += 1
            message.delivered_at = message.read_at = sent_at
        if message.author is MessageAuthor.BOT:
            message.trace = ReplyTrace(
                engine=EngineName.BUILT_IN,
                sources=[sources[title] for title in source_titles],
                tool_calls=[],
                latency_ms=BOT_DELAY // timedelta(milliseconds=1),
            )
        append_message(conversation, message)
        if message.author is MessageAuthor.CUSTOMER:
            conversation.last_answered_sequence = message.sequence


def index_sources(business: Business) -> dict[str, ReplySource]:
    items = db.session.scalars(select_owned(KnowledgeItem, business))
    products = db.session.scalars(select_owned(Product, business))
    sources = [
        *(ReplySource(type=SourceType.KNOWLEDGE, id=str(row.id), title=row.title) for row in items),
        *(ReplySource(type=SourceType.PRODUCT, id=str(row.id), title=row.name) for row in products),
    ]
    return {source.title: source for source in sources}
