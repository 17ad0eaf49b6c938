"""What a reply engine can read and request. Tools write nothing: they stage actions."""

from copy import deepcopy
from uuid import UUID

from werkzeug.utils import cached_property

from shopbell.bot.context import MAX_CUSTOMER_TEXT_LENGTH, ReplyContext
from shopbell.bot.draft import Action, ReplyDraft, RequestHandoff, SendAsset, SendCatalog
from shopbell.bot.indexes import ReplyIndexes
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.questions import QUESTION_KEY, PendingQuestion, load_pending_question
from shopbell.bot.retrieval.assets import AssetInfo, load_sendable_assets
from shopbell.bot.retrieval.knowledge import KnowledgeHit, rank_hits
from shopbell.bot.retrieval.products import (
    ProductIndex,
    ProductInfo,
)
from shopbell.bot.retrieval.services import ServiceIndex
from shopbell.models.conversation import AttentionReason
from shopbell.models.message_details import EngineName, ReplySource, ToolCall
from shopbell.services.words import split_words

MAX_PRODUCT_COUNT = 8
# From the weakest to the strongest.
HANDOFF_REASONS = (
    AttentionReason.UNSURE,
    AttentionReason.COMPLAINT,
    AttentionReason.PERSON_REQUESTED,
)


class ToolError(Exception):
    """A tool refused its arguments."""


class BotTools:
    """The tools of one attempt at one reply, and the record of their use."""

    def __init__(self, context: ReplyContext, indexes: ReplyIndexes | None = None) -> None:
        self.context = context
        self.indexes = indexes or ReplyIndexes(context)
        self.actions: list[Action] = []
        self.sources: list[ReplySource] = []
        self.tool_calls: list[ToolCall] = []
        self.dialog_state = deepcopy(context.dialog_state)
        # What the bot had asked before this turn.
        self.pending_question = load_pending_question(context)
        self.has_progress = False

    @property
    def product_index(self) -> ProductIndex:
        return self.indexes.products

    @property
    def service_index(self) -> ServiceIndex:
        return self.indexes.services

    @property
    def is_shop(self) -> bool:
        """A business that mainly sells products can be open when it takes no appointments."""
        return self.product_index.size > self.service_index.size

    @cached_property
    def sendable_assets(self) -> list[AssetInfo]:
        if not self.can_send_attachments:
            return []
        return load_sendable_assets(self.context.business.id, self.context.capabilities)

    @property
    def can_send_attachments(self) -> bool:
        return not (self.context.is_public or self.context.capabilities.accepts_single_answer)

    @property
    def can_send_catalog(self) -> bool:
        return (
            self.can_send_attachments
            and self.context.business.catalog_enabled
            and self.context.capabilities.supports_catalog
        )

    def search_knowledge(self, query: str) -> list[KnowledgeHit]:
        query = query[:MAX_CUSTOMER_TEXT_LENGTH]
        self.record_call("search_knowledge", query=query)
        hits = rank_hits(
            [
                hit
                for index in self.indexes.documents
                for hit in index.find_hits(query, self.context.language, self.context.channel_kind)
            ]
        )
        for hit in hits:
            if hit.is_relevant:
                self.add_source(hit.source)
        return hits

    def search_products(self, query: str) -> list[ProductInfo]:
        """Return the products that `query` names. A blank `query` lists available products."""
        query = query[:MAX_CUSTOMER_TEXT_LENGTH]
        self.record_call("search_products", query=query)
        if self.context.listing is not None:
            products = list(self.product_index.products)
        elif words := split_words(query):
            stop_words = load_lexicon(self.context.language).stop_words
            matches = self.product_index.find_matches(words, stop_words)
            products = [match.product for match in matches[:MAX_PRODUCT_COUNT]]
        else:
            products = self.product_index.available_products[:MAX_PRODUCT_COUNT]
        for product in products:
            self.add_source(product.source)
        return products

    def list_assets(self) -> list[AssetInfo]:
        return self.sendable_assets

    def send_asset(self, asset_id: UUID) -> AssetInfo:
        self.record_call("send_asset", assetId=str(asset_id))
        asset = next((asset for asset in self.sendable_assets if asset.id == asset_id), None)
        if asset is None:
            raise ToolError(f"assetId {asset_id} is not a file that this channel can send")
        self.stage_action(SendAsset(asset.id))
        self.add_source(asset.source)
        return asset

    def send_catalog(self) -> None:
        self.record_call("send_catalog")
        if not self.can_send_catalog:
            raise ToolError("the catalog is disabled, or this channel cannot send it")
        self.stage_action(
            SendCatalog(self.context.localizer.render_text("replies.catalog_caption"))
        )

    def request_handoff(self, reason: AttentionReason, question: str = "") -> None:
        """Stage the draft's only handoff. A stronger `reason` replaces a weaker one."""
        self.record_call("request_handoff", reason=str(reason), question=question)
        if reason not in HANDOFF_REASONS:
            raise ToolError(f"reason must be one of {', '.join(HANDOFF_REASONS)}, got {reason}")
        handoffs = [action for action in self.actions if isinstance(action, RequestHandoff)]
        self.actions = [action for action in self.actions if action not in handoffs]
        handoffs.append(RequestHandoff(reason, question))
        strongest_reason = max((handoff.reason for handoff in handoffs), key=HANDOFF_REASONS.index)
        self.stage_action(RequestHandoff(strongest_reason, handoffs[0].question or question))

    def ask_question(self, question: PendingQuestion) -> str:
        self.dialog_state[QUESTION_KEY] = question.model_dump(mode="json")
        return question.text

    def clear_question(self) -> None:
        self.dialog_state.pop(QUESTION_KEY, None)

    def stage_action(self, action: Action) -> None:
        if action not in self.actions:
            self.actions.append(action)

    def add_source(self, source: ReplySource) -> None:
        if source not in self.sources:
            self.sources.append(source)

    def record_call(self, name: str, /, **arguments: object) -> None:
        self.tool_calls.append(ToolCall(name=name, arguments=arguments))

    def build_draft(self, text: str, engine: EngineName) -> ReplyDraft:
        return ReplyDraft(
            text=text,
            language=self.context.language,
            engine=engine,
            actions=list(self.actions),
            dialog_state=self.dialog_state,
            sources=list(self.sources),
            tool_calls=list(self.tool_calls),
            has_progress=self.has_progress,
        )
