"""Replays the last seven days through the server's own services, with the clock set back."""

from datetime import time, timedelta
from zoneinfo import ZoneInfo

import time_machine

from dev.demo_data.appointments import book_in_chat
from dev.demo_data.chat import DemoChat
from dev.demo_data.orders import advance_order, create_counter_order, order_in_chat
from dev.demo_data.schedule import list_full_days
from dev.demo_data.scripts import Script, load_scripts
from dev.demo_data.shop import DemoShop
from dev.simulator.state import generate_numeric_id
from shopbell.bot.actions import apply_handoff
from shopbell.bot.draft import RequestHandoff
from shopbell.channels.events import Customer
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.listing import Listing
from shopbell.models.message import MessageAuthor
from shopbell.models.message_details import ReplySource, SourceType
from shopbell.services.appointments.local_times import combine_to_utc
from shopbell.services.customers.contacts import upsert_contact
from shopbell.services.messaging.conversations import lock_or_create_conversation
from shopbell.services.messaging.takeover import start_takeover
from shopbell.services.reports.periods import get_local_date

DAY_COUNT = 7
# More of any product than the week's orders take.
OPENING_STOCK = 100


def seed_week(shop: DemoShop) -> None:
    customers = {script["name"]: script for script in load_scripts("customers.yaml")}
    closing_stock = {product: product.stock for product in shop.products.values()}
    for product in closing_stock:
        product.stock = OPENING_STOCK
    scripts = [resolve_times(shop, script) for script in load_scripts("week.yaml")]
    for script in sorted(scripts, key=lambda script: script["started_at"]):
        with time_machine.travel(script["started_at"].timestamp()) as clock:
            if customer := customers.get(script["customer"]):
                replay_chat(shop, DemoChat(open_conversation(shop, customer), clock), script)
            else:
                order = create_counter_order(shop, script["customer"], script["order"])
                advance_order(order, script["order"], clock)
            db.session.flush()
    for product, stock in closing_stock.items():
        product.stock = stock


def resolve_times(shop: DemoShop, script: Script) -> Script:
    """Add `started_at` and, for a booking, `booking_start`."""
    today, time_zone = get_local_date(shop.business), ZoneInfo(shop.business.time_zone)
    times = {"started_at": get_current_time() - timedelta(minutes=script.get("minutes_ago", 0))}
    if "days_ago" in script:
        day = today - timedelta(days=script["days_ago"])
        times["started_at"] = combine_to_utc(day, time_zone, time.fromisoformat(script["time"]))
    if booking := script.get("booking"):
        day = list_full_days(shop.business, today)[booking["day_index"]]
        times["booking_start"] = combine_to_utc(day, time_zone, time.fromisoformat(booking["time"]))
    return script | times


def open_conversation(shop: DemoShop, script: Script) -> Conversation:
    customer = Customer(
        external_user_id=script.setdefault("external_user_id", generate_numeric_id()),
        display_name=script.get("display_name", script["name"]),
        handle=script.get("handle"),
        phone=script.get("phone"),
    )
    contact = upsert_contact(shop.channels[script["provider"]], customer)
    contact.language = script.get("language", shop.business.language)
    conversation = lock_or_create_conversation(contact, external_thread_id="")
    if listing := script.get("listing"):
        conversation.listing = Listing(**listing)
        shop.sources[listing["title"]] = ReplySource(
            type=SourceType.LISTING, id=listing["external_id"], title=listing["title"]
        )
    return conversation


def replay_chat(shop: DemoShop, chat: DemoChat, script: Script) -> None:
    conversation = chat.conversation
    for author, content, *source_titles in script.get("messages", []):
        sources = [shop.sources[title] for title in source_titles]
        chat.add_message(MessageAuthor(author), content, *sources)
    if question := script.get("unanswered_question"):
        handoff = RequestHandoff(AttentionReason.UNSURE, question)
        apply_handoff(conversation, handoff, conversation.contact.language)
    if script.get("taken_over"):
        start_takeover(conversation)
    if "booking" in script:
        book_in_chat(shop, chat, script["booking"], script["booking_start"])
    if "order" in script:
        advance_order(order_in_chat(shop, chat, script["order"]), script["order"], chat.clock)
    chat.mark_delivered()
    conversation.unread = script.get("unread", False)
