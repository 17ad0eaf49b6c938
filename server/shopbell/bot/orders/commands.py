from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from shopbell.bot.commands import Command, CommandResult
from shopbell.bot.draft import join_paragraphs
from shopbell.bot.orders.cart import ORDER_DIALOG, Cart, OrderQuestion, OrderState
from shopbell.bot.questions import QUESTION_KEY, PendingQuestion
from shopbell.models.conversation import Conversation
from shopbell.models.order import Order
from shopbell.services.localization import Localizer
from shopbell.services.orders.creation import place_order
from shopbell.services.orders.errors import OrderRefusal, OrderRefusedError
from shopbell.services.orders.texts import render_order_text, render_placed_order, render_refusal
from shopbell.services.orders.updates import cancel_customer_order

UNAVAILABLE_REASONS = (OrderRefusal.SOLD_OUT, OrderRefusal.PRODUCT_UNAVAILABLE)


def build_placed_result(localizer: Localizer, order: Order, instructions: str) -> CommandResult:
    text = render_placed_order(localizer, order, instructions)
    return CommandResult(text, needs_attention=not instructions)


@dataclass(frozen=True, kw_only=True)
class SubmitOrder(Command):
    cart: Cart
    expected_total: Decimal

    def execute_command(self, conversation: Conversation, localizer: Localizer) -> CommandResult:
        try:
            order = place_order(conversation, self.cart.build_content(), self.expected_total)
        except OrderRefusedError as error:
            return self.build_refusal(error, localizer)
        return build_placed_result(localizer, order, conversation.business.payment_instructions)

    def build_refusal(self, error: OrderRefusedError, localizer: Localizer) -> CommandResult:
        """Restore the cart if something is left of it. It then needs a new read-back."""
        text = render_refusal(localizer, error)
        if error.reason in UNAVAILABLE_REASONS and len(self.cart.lines) == 1:
            return CommandResult(text, is_refusal=True)
        question = PendingQuestion(
            dialog=ORDER_DIALOG,
            name=OrderQuestion.CHANGE,
            text=localizer.render_text("checkout.ask_to_continue"),
        )
        dialog_state = question.build_entries(OrderState(cart=self.cart))
        return CommandResult(f"{text} {question.text}", is_refusal=True, dialog_state=dialog_state)


@dataclass(frozen=True, kw_only=True)
class CancelOrder(Command):
    order_id: UUID
    # The next question of the draft order that replaces this one, if there is one.
    replacement_text: str = ""

    def execute_command(self, conversation: Conversation, localizer: Localizer) -> CommandResult:
        try:
            order = cancel_customer_order(conversation, self.order_id)
        except OrderRefusedError as error:
            return CommandResult(
                render_refusal(localizer, error),
                is_refusal=True,
                needs_attention=True,
                dialog_state={ORDER_DIALOG: {}, QUESTION_KEY: {}} if self.replacement_text else {},
            )
        text = render_order_text(localizer, order, "cancelled")
        return CommandResult(join_paragraphs(text, self.replacement_text))
