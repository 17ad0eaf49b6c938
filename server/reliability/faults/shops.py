"""Businesses with less stock and fewer slots than their customers ask for."""

from dataclasses import dataclass
from datetime import time
from decimal import Decimal
from uuid import UUID

import requests

from benchmarks.stack import Stack
from dev.simulator.services.google_workspace.accounts import GoogleAccount
from dev.simulator.state import SimulatedAccount
from shopbell.core.database import db
from shopbell.models.availability import Availability
from shopbell.models.channel import Provider
from shopbell.models.knowledge_item import KnowledgeItem
from shopbell.models.product import Product
from shopbell.models.service import Service

# These confirm a send by a status, by an echo with and without an id, and not at all.
PROVIDERS = (Provider.WHATSAPP, Provider.MESSENGER, Provider.INSTAGRAM, Provider.TELEGRAM)
INITIAL_STOCK = 8
SLOT_HOURS = (9, 10, 11)
KNOWLEDGE = {
    "Delivery": "We deliver to the city centre every afternoon.",
    "Parking": "Parking is free behind the shop.",
}


@dataclass(frozen=True)
class Shop:
    business_id: UUID
    accounts: list[SimulatedAccount]
    google_account: GoogleAccount
    owner_session: requests.Session


def create_shop(stack: Stack) -> Shop:
    business = stack.create_business()
    business.payment_instructions = "Transfer to account 0123 4567 89."
    offer = {"business_id": business.id, "price": Decimal("28.00"), "currency": "USD"}
    db.session.add(Product(name="Lemon tart", stock=INITIAL_STOCK, **offer))
    db.session.add(Service(name="Cake tasting", duration_min=60, **offer))
    hours = {"start": time(SLOT_HOURS[0]), "end": time(SLOT_HOURS[-1] + 1)}
    db.session.add_all(
        Availability(business_id=business.id, weekday=weekday, **hours) for weekday in range(7)
    )
    db.session.add_all(
        KnowledgeItem(business_id=business.id, title=title, body=body)
        for title, body in KNOWLEDGE.items()
    )
    google = stack.simulator.services["google_workspace"]
    owner_session = stack.create_owner_session(business)
    # A pooled connection could belong to an API process that was killed.
    owner_session.headers["Connection"] = "close"
    return Shop(
        business_id=business.id,
        google_account=google.connect_business(business, f"{business.id}@example.com"),
        accounts=[stack.connect_channel(business, provider) for provider in PROVIDERS],
        owner_session=owner_session,
    )
