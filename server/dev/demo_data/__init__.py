"""The demo business that `npm run dev` creates once."""

import json
from decimal import Decimal
from pathlib import Path

from dev.demo_data.alerts import seed_alerts, seed_blacklist
from dev.demo_data.appointments import seed_appointments
from dev.demo_data.catalog import seed_knowledge, seed_products
from dev.demo_data.channels import copy_conversations_to_providers, seed_channels
from dev.demo_data.comments import seed_comments
from dev.demo_data.conversations import seed_conversations
from dev.demo_data.history import seed_history
from dev.demo_data.orders import seed_orders
from dev.demo_data.providers import DemoProviders
from shopbell.core.database import db
from shopbell.services.accounts.users import create_password_user, find_user
from shopbell.services.records import apply_changes

ACCOUNT_PATH = Path(__file__).parents[3] / "dev" / "demo-account.json"

BUSINESS_VALUES = {
    "name": "Lemon Tree Bakery",
    "time_zone": "America/New_York",
    "instructions": "Mention that birthday cakes need two days' notice.",
    "payment_instructions": "Bank transfer to Lemon Tree Bakery, account 0123 4567 89.",
    "delivery_enabled": True,
    "delivery_fee": Decimal("5.00"),
    "onboarding_completed": True,
}


def seed_demo_business() -> None:
    account = json.loads(ACCOUNT_PATH.read_text())
    if find_user(account["email"]):
        return
    business = create_password_user(account["email"], account["password"]).business
    apply_changes(business, BUSINESS_VALUES)
    seed_products(business)
    seed_knowledge(business)
    providers = DemoProviders()
    channels = seed_channels(business, providers)
    seed_conversations(business, channels)
    seed_orders(business)
    copy_conversations_to_providers(business, providers)
    seed_comments(channels, providers)
    seed_blacklist(business)
    seed_alerts(business)
    seed_appointments(business)
    providers.simulator.services["google_workspace"].connect_business(business, account["email"])
    seed_history(business, channels)
    providers.save_state()
    db.session.commit()
