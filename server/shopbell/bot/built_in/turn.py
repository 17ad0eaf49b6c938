"""What every dialog handler receives and returns."""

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
    question: str = ""
    source_id: str | None = None
    # True once the bot has asked which product the customer means.
    is_requested: bool = False


class DialogState(BaseModel):
    referent: Referent = Referent()
    # The number of replies until a closing sentence is due again.
    closing_delay: int = 0


class DialogTurn:
    def __init__(self, context: ReplyContext, tools: BotTools) -> None:
        self.context = context
        self.tools = tools
        self.localizer = context.localizer
        self.lexicon = load_lexicon(self.localizer.template_language)
        self.state = DialogState.model_validate(tools.dialog_state.get(STATE_KEY, {}))
        # True once an answer says that a bot is writing.
        self.is_disclosed = False

    @property
    def is_opening(self) -> bool:
        return self.context.is_first_reply or not (
            self.context.history or self.context.dialog_state
        )

    @property
    def previous_products(self) -> list[ProductInfo]:
        index = self.tools.product_index
        if self.context.listing is not None:
            return list(index.products)
        products = map(index.products_by_id.get, self.state.referent.product_ids)
        return [product for product in products if product is not None]

    def remember_products(self, products: list[ProductInfo]) -> None:
        self.state.referent = Referent(product_ids=[product.id for product in products])

    def render_reply(self, name: str, /, **values: object) -> str:
        return self.render_text(f"replies.{name}", **values)

    def render_text(self, key: str, /, **values: object) -> str:
        """Render a template. Only the first one of a reply that has the customer's name uses it."""
        text = self.localizer.render_text(key, **values)
        anonymous_localizer = replace(self.localizer, customer_name="")
        if text != anonymous_localizer.render_text(key, **values):
            self.localizer = anonymous_localizer
        return text

    def forward_to_owner(self) -> Answer:
        """Flag the chat for something that needs the owner's action, not more knowledge."""
        is_flagged = any(isinstance(action, RequestHandoff) for action in self.tools.actions)
        self.tools.request_handoff(AttentionReason.UNSURE)
        return Answer("" if is_flagged else self.render_reply("forwarded"))
