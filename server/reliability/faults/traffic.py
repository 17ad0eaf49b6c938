"""Customers who write after each reply, and owners who mark their orders as paid."""

import time
from collections import Counter, deque
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import cycle
from random import Random
from threading import Event

import requests
from sqlalchemy import func, select

from dev.simulator.state import SimulatedAccount, SimulatedCustomer
from reliability.cluster import Cluster
from reliability.faults.dialogs import DIALOG_LENGTH, build_dialog
from reliability.faults.shops import Shop
from shopbell.core.database import db
from shopbell.models.contact import Contact
from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor

MESSAGES_PER_SHOP = 200
MAX_ACTIVE_CUSTOMERS = 36
MESSAGE_INTERVAL_SECONDS = 0.1
MESSAGES_PER_QUERY = 10
# Reached only if the server lost a message, which the checks then report.
TURN_TIMEOUT_SECONDS = 240
OWNER_INTERVAL_SECONDS = 0.5
OWNER_TIMEOUT_SECONDS = 60


@dataclass
class Customer:
    account: SimulatedAccount
    profile: SimulatedCustomer
    unsent_texts: deque[str]
    sent_count: int = 0
    turn_deadline: float = 0


def create_customers(shops: list[Shop], message_count: int, random: Random) -> list[Customer]:
    """A shop's customers are consecutive, so that they compete at the same time."""
    return [
        Customer(
            account=random.choice(shops[index // MESSAGES_PER_SHOP].accounts),
            profile=SimulatedCustomer(
                name="Sam Carter", handle=f"customer{index}", phone=f"+346{index:08}"
            ),
            unsent_texts=deque(build_dialog(random)[: message_count - index]),
        )
        for index in range(0, message_count, DIALOG_LENGTH)
    ]


def generate_messages(
    cluster: Cluster, customers: list[Customer]
) -> Iterator[tuple[Customer, str]]:
    """A customer waits for the end of the bot's turn, so that each message is owed one reply."""
    while active := [item for item in customers if item.unsent_texts][:MAX_ACTIVE_CUSTOMERS]:
        for process in cluster.processes:
            process.raise_if_exited()
        ready_customers = list_ready_customers(active)[:MESSAGES_PER_QUERY]
        for customer in ready_customers:
            customer.sent_count += 1
            customer.turn_deadline = time.monotonic() + TURN_TIMEOUT_SECONDS
            yield customer, customer.unsent_texts.popleft()
            time.sleep(MESSAGE_INTERVAL_SECONDS)
        if not ready_customers:
            time.sleep(MESSAGE_INTERVAL_SECONDS)


def list_ready_customers(customers: list[Customer]) -> list[Customer]:
    """Read the database, because a reply whose send failed never reaches the provider."""
    statement = (
        select(Contact.external_user_id, Contact.phone, func.count())
        .join_from(Conversation, Contact)
        .join(Message, Message.conversation_id == Conversation.id)
        .where(Message.author == MessageAuthor.CUSTOMER, Conversation.reply_due_at.is_(None))
        .group_by(Contact.id)
    )
    handled_counts = Counter(
        {key: count for *keys, count in db.session.execute(statement) for key in keys}
    )
    db.session.commit()
    return [
        customer
        for customer in customers
        if time.monotonic() >= customer.turn_deadline
        or handled_counts[customer.profile.id] >= customer.sent_count
        or handled_counts[customer.profile.phone] >= customer.sent_count
    ]


def run_owners(shops: list[Shop], api_urls: list[str], stop_event: Event) -> None:
    for api_url, shop in cycle([(api_url, shop) for api_url in api_urls for shop in shops]):
        if stop_event.wait(OWNER_INTERVAL_SECONDS):
            return
        # The next round finds any order that a failed request left unpaid.
        with suppress(requests.RequestException):
            mark_orders_paid(shop, api_url)


def mark_orders_paid(shop: Shop, api_url: str) -> None:
    """Every third order stays unpaid, so that reservations also remain to be checked."""
    session, orders_url = shop.owner_session, f"{api_url}/api/v1/orders"
    query = {"status": "awaiting_payment"}
    page = session.get(orders_url, params=query, timeout=OWNER_TIMEOUT_SECONDS).json()
    for order in page["items"]:
        if order["number"] % 3:
            url = f"{orders_url}/{order['id']}"
            session.patch(url, json={"status": "paid"}, timeout=OWNER_TIMEOUT_SECONDS)
