"""Whether a customer's first message gives exactly the expected items and quantities."""

from collections import Counter
from decimal import Decimal
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel

from benchmarks.measurement import Measurement
from evaluation.data_files import group_items, read_rows
from evaluation.rates import measure_fallbacks, measure_rate
from evaluation.replies import build_context, create_business
from shopbell.bot.draft import ReplyDraft
from shopbell.bot.replies import draft_reply
from shopbell.models.product import Product

DATA_FILE = "orders.jsonl"
PRODUCTS_FILE = "order_products.jsonl"
MIN_ACCURACIES = {DATA_FILE: 95, "orders_extra.jsonl": 85}


class ProductRow(BaseModel):
    id: str
    name: str


class ExpectedItem(BaseModel):
    product_id: str
    qty: int


class OrderRow(BaseModel):
    text: str
    # Empty if the text orders nothing.
    expected_items: list[ExpectedItem]
    kind: str = "default"


def score_directory(directory: Path) -> list[Measurement]:
    product_rows = {uuid4(): row for row in read_rows(directory / PRODUCTS_FILE, ProductRow)}
    business = create_business(
        *(
            Product(id=key, name=row.name, price=Decimal(4), currency="USD", unlimited=True)
            for key, row in product_rows.items()
        )
    )
    row_ids = {str(key): row.id for key, row in product_rows.items()}

    measurements, drafts = [], []
    for file_name, minimum in MIN_ACCURACIES.items():
        if not (directory / file_name).exists():
            continue
        rows = read_rows(directory / file_name, OrderRow)
        outcomes = {}
        for kind, kind_rows in group_items(rows, lambda row: row.kind).items():
            outcomes[kind] = []
            for row in kind_rows:
                drafts.append(draft_reply(build_context(business, row.text)))
                outcomes[kind].append(has_expected_items(drafts[-1], row, row_ids))
        all_outcomes = [outcome for values in outcomes.values() for outcome in values]
        measurements += measure_rate(f"{file_name}: exact items", all_outcomes, minimum=minimum)
        for kind, values in outcomes.items():
            measurements += measure_rate(f"{file_name}, {kind}", values)
    return measurements + measure_fallbacks(drafts)


def has_expected_items(draft: ReplyDraft, row: OrderRow, row_ids: dict[str, str]) -> bool:
    calls = [call for call in draft.tool_calls if call.name == "update_draft_order"]
    items = calls[-1].arguments["items"] if calls else []
    expected_quantities: Counter[str] = Counter()
    for expected_item in row.expected_items:
        expected_quantities[expected_item.product_id] += expected_item.qty
    return {row_ids[item["productId"]]: item["qty"] for item in items} == expected_quantities
