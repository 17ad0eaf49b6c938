"""Earlier chats that give the Report something to show. All are older than today's."""

from datetime import date, datetime, timedelta
from itertools import product
from pathlib import Path
from random import Random
from typing import Any
from uuid import uuid4

import yaml

from dev.demo_data.conversations import BOT_DELAY, HUMAN_DELAY, index_sources
from dev.simulator.state import generate_numeric_id
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.channel import Channel, Provider
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor, MessageStatus
from shopbell.models.message_details import EngineName, ReplySource, ReplyTrace
from shopbell.services.reports.periods import Period, build_period

SCRIPTS_PATH = Path(__file__).with_name("history.yaml")
DAY_COUNT = 60
# From Monday, when the shop is closed.
NEW_CUSTOMER_COUNTS = [1, 2, 2, 3, 4, 5, 3]
PROVIDER_WEIGHTS = {"whatsapp": 8, "instagram": 5, "messenger": 3, "website": 2, "telegram": 1}
FIRST_NAMES = "Olivia Noah Sofia Liam Chloe Mateo Aisha Ethan Yuki Grace Omar Nina Felix Zara Leo"
LAST_NAMES = (
    "Bennett Costa Nguyen Walsh Haddad Kowalski Reyes Fischer Adeyemi Park Rossi Dubois Shah"
)


def seed_history(business: Business, channels: dict[Provider, Channel]) -> None:
    random = Random(0)
    scripts = yaml.safe_load(SCRIPTS_PATH.read_text(encoding="utf-8"))
    sources = index_sources(business)
    names = [" ".join(parts) for parts in product(FIRST_NAMES.split(), LAST_NAMES.split())]
    random.shuffle(names)
    period = build_period(business, DAY_COUNT)
    conversations, messages = [], []
    for day in period.list_dates()[:-1]:
        for _ in range(max(1, NEW_CUSTOMER_COUNTS[day.weekday()] + random.randint(-1, 1))):
            visits = choose_visits(random, scripts, period, day)
            channel = channels[choose_provider(random, max(visits))]
            name = names[len(conversations) % len(names)]
            conversation = build_conversation(channel, name, visits)
            conversations.append(conversation)
            for sent_at, script in sorted(visits.items()):
                text = random.choice(script["wordings"])
                messages += build_messages(conversation, text, sent_at, script, sources)
    for rows in (conversations, messages):
        db.session.add_all(rows)
        db.session.flush()


def choose_visits(
    random: Random, scripts: list[dict[str, Any]], period: Period, first_date: date
) -> dict[datetime, dict[str, Any]]:
    """Return a different script for each of up to three consecutive days."""
    weights = [script["weight"] for script in scripts]
    visit_count = min(random.randint(1, 3), (period.last_date - first_date).days)
    indexes = dict.fromkeys(random.choices(range(len(scripts)), weights, k=visit_count))
    midnight = period.get_midnight(first_date)
    return {
        midnight + timedelta(days=offset, hours=random.uniform(7, 18)): scripts[index]
        for offset, index in enumerate(indexes)
    }


def choose_provider(random: Random, last_visit_at: datetime) -> Provider:
    """The simulator does not know these customers, so no messaging window may still be open."""
    if get_current_time() - last_visit_at < timedelta(days=1):
        return Provider.WEBSITE
    return Provider(*random.choices(list(PROVIDER_WEIGHTS), PROVIDER_WEIGHTS.values()))


def build_conversation(channel: Channel, name: str, visits: dict[datetime, Any]) -> Conversation:
    user_id = generate_numeric_id()
    contact = Contact(
        business_id=channel.business_id,
        channel_id=channel.id,
        external_user_id=user_id,
        display_name=name,
        phone=f"+1212555{user_id[-4:]}" if channel.provider is Provider.WHATSAPP else None,
        language="en",
        first_seen=min(visits),
        last_seen=max(visits),
    )
    return Conversation(
        id=uuid4(),
        business_id=channel.business_id,
        channel_id=channel.id,
        contact=contact,
        created_at=contact.first_seen,
        updated_at=contact.last_seen,
        last_inbound_at=contact.last_seen,
        last_sequence=0,
    )


def build_messages(
    conversation: Conversation,
    text: str,
    sent_at: datetime,
    script: dict[str, Any],
    sources: dict[str, ReplySource],
) -> list[Message]:
    trace = ReplyTrace(
        engine=EngineName.BUILT_IN,
        sources=[sources[script["source"]]] if "source" in script else [],
        tool_calls=[],
        latency_ms=BOT_DELAY // timedelta(milliseconds=1),
    )
    bot_time, owner_time = sent_at + BOT_DELAY, sent_at + HUMAN_DELAY
    messages = [
        Message(author=MessageAuthor.CUSTOMER, text=text, sent_at=sent_at),
        Message(author=MessageAuthor.BOT, text=script["answer"], sent_at=bot_time, trace=trace),
    ]
    if owner_answer := script.get("owner_answer"):
        messages.append(Message(author=MessageAuthor.OWNER, text=owner_answer, sent_at=owner_time))
    for message in messages:
        conversation.last_sequence += 1
        message.sequence = conversation.last_answered_sequence = conversation.last_sequence
        message.created_at = conversation.last_message_at = message.sent_at
        message.business_id, message.channel_id = conversation.business_id, conversation.channel_id
        message.conversation_id, message.status = conversation.id, MessageStatus.SENT
    return messages
