from collections import Counter
from dataclasses import dataclass

from reliability.faults.dialogs import BOOKING_REQUEST, ORDER_REQUEST
from reliability.faults.invariants import (
    Outcome,
    ViolationKind,
    check_chat,
    check_shop,
    list_outcomes,
)
from reliability.faults.records import ChatRecord, ShopRecord

# About 5% of sends get a fault with an unknown outcome, and each crash interrupts a few more.
MAX_FLAGGED_SHARE = 0.2


@dataclass(frozen=True)
class Report:
    chats: list[ChatRecord]
    shops: list[ShopRecord]
    fault_counts: dict[str, int]
    is_drained: bool

    def list_violations(self) -> list[tuple[ViolationKind, str]]:
        results = [(chat.name, check_chat(chat)) for chat in self.chats]
        results += [(shop.name, check_shop(shop)) for shop in self.shops]
        return [(kind, f"{name}: {text}") for name, items in results for kind, text in items]

    def count_outcomes(self) -> Counter[Outcome]:
        return Counter(outcome for chat in self.chats for outcome in list_outcomes(chat))

    def list_failures(self) -> list[str]:
        """Besides violations, a run fails if it avoided them by doing too little."""
        failures = [f"{kind}: {description}" for kind, description in self.list_violations()]
        outcomes = self.count_outcomes()
        if outcomes[Outcome.FLAGGED] > MAX_FLAGGED_SHARE * outcomes.total():
            failures.append(f"more than {MAX_FLAGGED_SHARE:.0%} of the messages were flagged")
        if not any(shop.orders for shop in self.shops):
            failures.append("no order was placed")
        if not any(shop.appointments for shop in self.shops):
            failures.append("no appointment was booked")
        if not self.is_drained:
            failures.append("work was still pending at the timeout")
        return failures

    def count_messages(self) -> dict[str, int]:
        messages = [message for chat in self.chats for message in chat.messages]
        outcomes = self.count_outcomes()
        return {
            "acknowledged": sum(len(chat.acknowledged_texts) for chat in self.chats),
            **{outcome.value: outcomes[outcome] for outcome in Outcome},
            **Counter(f"replies by {item.trace.engine}" for item in messages if item.trace),
            **Counter(
                f"sends failed as {item.failure_reason}" for item in messages if item.failure_reason
            ),
        }

    def count_sales(self) -> dict[str, int]:
        text = "\n".join(text for chat in self.chats for text in chat.acknowledged_texts)
        orders = [order for shop in self.shops for order in shop.orders]
        return {
            "units requested": sum(map(int, ORDER_REQUEST.findall(text))),
            "units in stock": sum(shop.initial_stock for shop in self.shops),
            "units ordered": sum(item.qty for order in orders for item in order.items),
            "orders": len(orders),
            "paid orders": sum(order.paid_at is not None for order in orders),
            "sheet rows": sum(len(shop.sheet_keys) for shop in self.shops),
            "bookings requested": len(BOOKING_REQUEST.findall(text)),
            "appointments": sum(len(shop.appointments) for shop in self.shops),
            "calendar events": sum(len(shop.calendar_event_ids) for shop in self.shops),
        }

    def format_counts(self) -> str:
        violation_counts = Counter(kind for kind, _ in self.list_violations())
        sections = {
            "Faults": self.fault_counts,
            "Messages": self.count_messages(),
            "Orders and bookings": self.count_sales(),
            "Violations": {kind.value: violation_counts[kind] for kind in ViolationKind},
        }
        lines = []
        for title, counts in sections.items():
            lines += ["", title, *(f"{count:7}  {label}" for label, count in counts.items())]
        return "\n".join(lines)
