"""How the items of one message relate: as parts of one another, or as a replacement."""

from collections.abc import Sequence

from shopbell.bot.built_in.ordering.items import ItemRequest, Operation
from shopbell.bot.built_in.ordering.message import OrderMessage
from shopbell.bot.orders.cart import CartNote


def assign_replacement(items: Sequence[ItemRequest]) -> None:
    """In "two teas and a coffee instead", only the first of `items` replaces an earlier line."""
    first_item, *other_items = items
    for item in other_items:
        if (
            item.operation is Operation.REPLACE
            and item.qty
            and first_item.operation in (Operation.SET, Operation.REPLACE)
        ):
            first_item.operation, item.operation = Operation.REPLACE, Operation.SET


def mark_separate_items(message: OrderMessage) -> None:
    """In "ten rolls and four cheese rolls", the four are no part of the ten."""
    for index, item in enumerate(message.items):
        parts = [
            part
            for part in message.items[index + 1 :]
            if part.is_named and {*part.product_ids} < {*item.product_ids}
        ]
        if item.qty and sum(part.qty or 0 for part in parts) != item.qty:
            for part in parts:
                if part.qty and part.operation is Operation.SET and not part.is_partial_name:
                    part.operation = Operation.ADD


def resolve_breakdown(message: OrderMessage) -> None:
    """Words that only count the ordered units again name no further product.

    They are a heading ("two drinks: a latte and a tea") or parts ("two cakes, one with fruit").
    """
    total = sum(item.qty or 1 for item in message.items)
    unknown_count = sum(message.unknown_items.values())
    if len(message.unknown_items) == 1 and unknown_count == total and len(message.items) > 1:
        message.unknown_items = {}
    has_parts = message.described_unit_count or len(message.unknown_items) > 1
    if has_parts and unknown_count + message.described_unit_count == total:
        message.notes[:0] = [CartNote(text=text) for text in message.unknown_items]
        message.unknown_items = {}
