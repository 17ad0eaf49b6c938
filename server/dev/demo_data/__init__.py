"""The demo business that `npm run dev` creates once."""

import json
from decimal import Decimal
from pathlib import Path

from dev.demo_data import counter_sales
from dev.demo_data.alerts import mark_old_alerts_seen, seed_blacklist, seed_keywords
from dev.demo_data.channels import copy_conversations_to_providers, seed_channels
from dev.demo_data.comments import seed_comments
from dev.demo_data.history import seed_history
from dev.demo_data.providers import DemoProviders
from dev.demo_data.shop import seed_shop
from dev.demo_data.week import seed_week
from shopbell.core.database import db
from shopbell.services.accounts.users import create_password_user, find_user
from shopbell.services.records import apply_changes

ACCOUNT_PATH = Path(__file__).parents[3] / "dev" / "demo-account.json"

BUSINESS_VALUES = {
    "name": "Lemon Tree Bakery",
    "time_zone": "America/New_York",
    "instructions": "Mention that birthday cakes need two days' notice.",
    "payment_instructions": "Bank transfer to Lemon Tree Bakery, account 0123 4567 89.",
    "takeover_minutes": 240,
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
    providers = DemoProviders()
    shop = seed_shop(business, seed_channels(business, providers))
    seed_keywords(business)
    seed_blacklist(business)
    seed_week(shop)
    copy_conversations_to_providers(business, providers)
    seed_comments(shop.channels, providers)
    mark_old_alerts_seen(business)
    counter_sales.seed_counter_appointments(shop)
    counter_sales.update_appointment_statuses(business)
    # Connecting queues a spreadsheet row for every paid order, so the older orders follow it.
    providers.simulator.services["google_workspace"].connect_business(business, account["email"])
    counter_sales.seed_counter_orders(shop)
    seed_history(shop)
    providers.save_state()
    db.session.commit()
