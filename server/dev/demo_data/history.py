"""Chats before today, inserted directly because they are many. They fill the Report."""

from datetime import date, datetime, timedelta
from itertools import cycle
from random import Random
from uuid import uuid4

from dev.demo_data.chat import BOT_DELAY, HUMAN_DELAY, build_trace
from dev.demo_data.names import generate_names
from dev.demo_data.scripts import Script, load_scripts
from dev.demo_data.shop import DemoShop
from dev.simulator.state import generate_numeric_id
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.channel import Channel, Provider
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor, MessageStatus
from shopbell.models.message_details import ReplySource
from shopbell.services.reports.periods import Period, build_period

# Twice the Report's longest period, which it compares with the one before.
DAY_COUNT = 180
# From Monday, when the shop is closed.
NEW_CUSTOMER_COUNTS = [2, 3, 4, 4, 6, 8, 4]
# The share of those counts on the first day. It grows steadily to 1.
INITIAL_SHARE = 0.3
PROVIDER_WEIGHTS = {"whatsapp": 8, "instagram": 5, "messenger": 3, "website": 2, "telegram": 1}


def seed_history(shop: DemoShop) -> None:
    random = Random(0)
    scripts = load_scripts("history.yaml")
    names = cycle(generate_names(random))
    period = build_period(shop.business, DAY_COUNT)
    conversations, messages = [], []
    for day in period.list_dates()[:-1]:
        for _ in range(choose_customer_count(random, period, day)):
            visits = choose_visits(random, scripts, period, day)
            channel = shop.channels[choose_provider(random, max(visits))]
            conversation = build_conversation(channel, next(names), visits)
            conversations.append(conversation)
            for sent_at, script in sorted(visits.items()):
                text = random.choice(script["wordings"])
                messages += build_messages(conversation, text, sent_at, script, shop.sources)
    # Consecutive rows with the same columns share one INSERT, and only the bot's have a trace.
    for rows in (conversations, sorted(messages, key=lambda message: message.author)):
        db.session.add_all(rows)
        db.session.flush()


def choose_customer_count(random: Random, period: Period, day: date) -> int:
    progress = (day - period.first_date).days / period.day_count
    share = INITIAL_SHARE + (1 - INITIAL_SHARE) * progress
    return round(NEW_CUSTOMER_COUNTS[day.weekday()] * share * random.uniform(0.8, 1.2))


def choose_visits(
    random: Random, scripts: list[Script], period: Period, first_date: date
) -> dict[datetime, Script]:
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


def build_conversation(channel: Channel, name: str, visits: dict[datetime, Script]) -> Conversation:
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
    script: Script,
    sources: dict[str, ReplySource],
) -> list[Message]:
    trace = build_trace([sources[script["source"]]] if "source" in script else [])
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
