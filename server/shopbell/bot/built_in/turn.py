"""What every dialog handler receives and returns."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace

import regex
from pydantic import BaseModel

from shopbell.bot.context import ReplyContext
from shopbell.bot.draft import RequestHandoff
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.retrieval.products import ProductInfo
from shopbell.bot.tools import BotTools
from shopbell.models.conversation import AttentionReason
from shopbell.models.message_details import ReplySource
from shopbell.services.words import split_words

STATE_KEY = "built_in"
# After this many replies about something else, a dialog stops repeating its question.
MAX_REMINDER_COUNT = 2
SPACED_SENTENCE_END = regex.compile(r"[\p{Sentence_Terminal}\p{So}]")
FULL_WIDTH_SENTENCE_ENDS = ("。", "！", "？")


@dataclass(frozen=True)
class Answer:
    text: str
    sources: list[ReplySource] = field(default_factory=list)
    # A later answer with the same key replaces this one.
    key: str | None = None
    # Omitted when the same reply has an answer of substance.
    is_small_talk: bool = False


@dataclass(frozen=True)
class DialogReply:
    # The last paragraph of the reply. Its text is empty if a staged command says everything.
    answer: Answer
    # The part of the customer's text that is left for the request handlers.
    remaining_text: str = ""
    # True if the dialog understood nothing and only repeats its question.
    is_reminder: bool = False


def join_answers(answers: list[Answer]) -> Answer:
    """Concatenate texts and sources. The result has the key of the first answer."""
    text = "".join(answer.text + select_separator(answer.text) for answer in answers if answer.text)
    sources = {source.id: source for answer in answers for source in answer.sources}
    return Answer(text.strip(), list(sources.values()), answers[0].key)


def select_separator(text: str) -> str:
    """Return what follows `text`: a line break after a list or a fragment, else a space."""
    if "\n" in text or not SPACED_SENTENCE_END.match(text[-1]):
        return "\n"
    return "" if text.endswith(FULL_WIDTH_SENTENCE_ENDS) else " "


class Referent(BaseModel):
    """What "it" means in the next request: some products, or else an answered question."""

    product_ids: list[str] = []
    # Without `product_ids`, the words that the names of the last products have in common.
    name_words: list[str] = []
    question: str = ""
    source_id: str | None = None
    # True once the bot has asked which product the customer means.
    is_requested: bool = False


class DialogState(BaseModel):
    referent: Referent = Referent()
    # The number of replies until a closing sentence is due again.
    closing_delay: int = 0
    # The products before those of `referent`, for "which is cheaper?".
    earlier_product_ids: list[str] = []
    # The template with which the last reply passed something to the owner.
    handoff_key: str | None = None


def collect_common_words(products: Sequence[ProductInfo]) -> set[str]:
    names = [set(split_words(product.name)) for product in products]
    return set.intersection(*names) if names else set()


class DialogTurn:
    def __init__(self, context: ReplyContext, tools: BotTools) -> None:
        self.context = context
        self.tools = tools
        self.localizer = context.localizer
        self.lexicon = load_lexicon(self.localizer.template_language)
        self.state = DialogState.model_validate(tools.dialog_state.get(STATE_KEY, {}))
        # True once an answer says that a bot is writing.
        self.is_disclosed = False
        # The products that this reply has named last.
        self.current_products: list[ProductInfo] = []
        self.previous_handoff_key, self.state.handoff_key = self.state.handoff_key, None

    @property
    def is_opening(self) -> bool:
        return self.context.is_first_reply or not (
            self.context.history or self.context.dialog_state
        )

    @property
    def previous_products(self) -> list[ProductInfo]:
        if self.context.listing is not None:
            return list(self.tools.product_index.products)
        return self.get_products(self.state.referent.product_ids)

    @property
    def previous_name_words(self) -> set[str]:
        return collect_common_words(self.previous_products) or set(self.state.referent.name_words)

    def get_products(self, product_ids: list[str]) -> list[ProductInfo]:
        """Omit the ids of services and of products that no longer exist."""
        return list(filter(None, map(self.tools.product_index.products_by_id.get, product_ids)))

    def remember_products(self, products: list[ProductInfo]) -> None:
        product_ids = [product.id for product in products]
        if product_ids != self.state.referent.product_ids:
            self.state.earlier_product_ids = self.state.referent.product_ids
        self.state.referent = Referent(product_ids=product_ids)
        self.current_products = products

    def remember_common_words(self, products: Sequence[ProductInfo]) -> None:
        """Let the next request narrow `products` down, although "it" means none of them."""
        words = collect_common_words(products) if products else self.previous_name_words
        self.state.referent = Referent(name_words=sorted(words))

    def render_reply(self, name: str, /, **values: object) -> str:
        return self.render_text(f"replies.{name}", **values)

    def render_text(self, key: str, /, **values: object) -> str:
        """Render a template. Only the first one of a reply that has the customer's name uses it."""
        text = self.localizer.render_text(key, **values)
        anonymous_localizer = replace(self.localizer, customer_name="")
        if text != anonymous_localizer.render_text(key, **values):
            self.localizer = anonymous_localizer
        return text

    def render_handoff(self, key: str) -> str:
        """Render the template `key` once a reply, and in other words than the last reply."""
        if self.state.handoff_key is not None:
            return ""
        is_repetition = key == self.previous_handoff_key
        self.state.handoff_key = "replies.forwarded_again" if is_repetition else key
        return self.render_text(self.state.handoff_key)

    def forward_to_owner(self) -> Answer:
        """Flag the chat for something that needs the owner's action, not more knowledge."""
        is_flagged = any(isinstance(action, RequestHandoff) for action in self.tools.actions)
        self.tools.request_handoff(AttentionReason.UNSURE)
        return Answer("" if is_flagged else self.render_handoff("replies.forwarded"))
