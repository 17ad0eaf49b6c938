from dataclasses import dataclass, field
from datetime import timedelta

from shopbell.bot.context import HistoryMessage
from shopbell.bot.orders.cart import ORDER_DIALOG, OrderState
from shopbell.bot.replies import draft_reply
from shopbell.bot.retrieval.product_loading import product_indexes
from shopbell.bot.turns import claim_turn, commit_turn
from shopbell.core.database import db
from shopbell.models.business import Business
from shopbell.models.message import MessageAuthor
from shopbell.models.order import Order
from tests.support.built_in import build_context
from tests.support.database import list_rows

DEBOUNCE_DELAY = timedelta(seconds=5)


@dataclass
class DraftChat:
    """A conversation of drafts. It executes no command, so it needs no channel."""

    business: Business
    context_fields: dict = field(default_factory=lambda: {"history": [], "dialog_state": {}})

    def send_messages(self, *messages):
        """Send each of `messages` as its own turn, and return the last draft."""
        for message in messages:
            context = build_context(self.business, message, **self.context_fields)
            draft = draft_reply(context)
            self.context_fields |= {"dialog_state": draft.dialog_state, "language": draft.language}
            for command in draft.commands:
                self.context_fields["dialog_state"] |= command.expected_result.dialog_state
            self.context_fields["history"] += context.unanswered
            self.append_message(MessageAuthor.BOT, draft.expected_text)
        return draft

    def append_message(self, author, text):
        self.context_fields["history"].append(HistoryMessage(author=author, text=text))

    @property
    def cart(self):
        state = self.context_fields["dialog_state"].get(ORDER_DIALOG, {})
        return OrderState.model_validate(state).cart

    @property
    def quantities(self):
        products = product_indexes.load_index(self.business.id).products_by_id
        return {products[line.product_id].name: line.qty for line in self.cart.lines}


def send_messages(chat, *texts):
    """Run the pipeline for each of `texts`, and return the last reply."""
    for text in texts:
        chat.send_message(text)
    return chat.replies[-1]


def place_order(chat):
    send_messages(chat, "2 lemon tarts please", "yes")
    [order] = list_rows(Order)
    return order


def draft_turn(conversation_id):
    turn = claim_turn(conversation_id)
    db.session.commit()
    return turn, draft_reply(turn.context)


def commit_draft(turn, draft):
    commit_turn(turn, draft)
    db.session.commit()
