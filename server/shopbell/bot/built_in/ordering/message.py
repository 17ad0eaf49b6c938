"""What a customer's message says about the order."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from shopbell.bot.built_in.ordering.cues import Cue
from shopbell.bot.built_in.ordering.items import ItemRequest
from shopbell.bot.built_in.ordering.schedule import is_schedule, split_schedule
from shopbell.bot.built_in.ordering.tokens import Token, quote_remark
from shopbell.bot.orders.cart import CartNote, Fulfilment


@dataclass
class OrderMessage:
    items: list[ItemRequest] = field(default_factory=list)
    # The quantity of each thing that matches no product, by the customer's words for it.
    unknown_items: dict[str, int] = field(default_factory=dict)
    # How many of the ordered units the notes describe: one in "one without sugar".
    described_unit_count: int = 0
    # The chosen option, counted from 1, or from the end if negative.
    position: int | None = None
    fulfilment: Fulfilment | None = None
    address: str = ""
    notes: list[CartNote] = field(default_factory=list)
    inscription: str = ""
    days: list[str] = field(default_factory=list)
    times: list[str] = field(default_factory=list)
    has_dietary_need: bool = False
    is_correction: bool = False
    # True for "do it", which orders the product under discussion.
    is_instruction: bool = False
    # Those of ORDER_CUES that the message has.
    cues: set[Cue] = field(default_factory=set)
    # The values of the clauses that are only a yes or a no.
    answers: set[bool] = field(default_factory=set)
    questions: list[str] = field(default_factory=list)
    has_other_remarks: bool = False

    @property
    def has_changes(self) -> bool:
        has_note = self.notes or self.inscription or self.days or self.times
        has_details = self.fulfilment or has_note or Cue.CLEAR_NOTE in self.cues
        return bool(self.items or self.position or has_details)

    def add_note(self, tokens: Sequence[Token]) -> None:
        if is_schedule(tokens):
            days, times = split_schedule(tokens)
            self.days += days
            self.times += times
        elif text := quote_remark(tokens):
            self.notes.append(CartNote(text=text))
