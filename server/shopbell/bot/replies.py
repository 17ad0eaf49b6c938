"""Drafting of one reply: its language, its engine, and the channel's content rules."""

from dataclasses import replace

import structlog
from sqlalchemy.orm import Session

from shopbell.bot.built_in.engine import BuiltInReplyEngine
from shopbell.bot.content_rules import apply_content_rules
from shopbell.bot.context import HistoryMessage, ReplyContext
from shopbell.bot.draft import ReplyDraft
from shopbell.bot.engine import ReplyEngine
from shopbell.bot.indexes import ReplyIndexes
from shopbell.bot.model_engine.engine import ModelReplyEngine
from shopbell.bot.opt_outs import acknowledge_opt_out
from shopbell.bot.reply_language import detect_reply_language
from shopbell.bot.tools import BotTools
from shopbell.bot.validation.replies import ReplyRejectedError
from shopbell.core.database import db
from shopbell.core.metrics import count_model_fallback
from shopbell.core.settings import get_settings
from shopbell.integrations.container import get_integrations
from shopbell.integrations.model_server import ModelError
from shopbell.models.message_details import ContextKind
from shopbell.services.translations import load_template_translations

# A catalog cart is already structured, so there is nothing for a model to interpret.
BUILT_IN_KINDS = (ContextKind.UNSUPPORTED, ContextKind.CART)

logger = structlog.get_logger()


def draft_reply(context: ReplyContext) -> ReplyDraft:
    """Return the reply to `context.unanswered`. The caller has no open transaction."""
    context = localize_context(context, context.language)
    return acknowledge_opt_out(context, draft_answer) or draft_answer(context)


def localize_context(context: ReplyContext, language: str) -> ReplyContext:
    with Session(db.engine) as session:
        translations = load_template_translations(session, language)
    return replace(context, language=language, translations=translations)


def draft_answer(context: ReplyContext) -> ReplyDraft:
    indexes = ReplyIndexes(context)
    if (language := detect_reply_language(context, indexes)) != context.language:
        context = localize_context(context, language)
    # Unreadable media gets a fixed request for text, which a model could only guess around.
    uses_model = get_integrations().model_client.is_configured and any(
        map(needs_model, context.unanswered)
    )
    draft = (
        draft_model_reply(context, indexes)
        if uses_model
        else run_engine(BuiltInReplyEngine(), context, indexes)
    )
    return apply_content_rules(draft, context)


def needs_model(message: HistoryMessage) -> bool:
    has_context = message.context is not None and message.context.kind not in BUILT_IN_KINDS
    return bool(message.text or message.transcript or has_context)


def run_engine(engine: ReplyEngine, context: ReplyContext, indexes: ReplyIndexes) -> ReplyDraft:
    return engine.generate_reply(context, BotTools(context, indexes))


def draft_model_reply(context: ReplyContext, indexes: ReplyIndexes) -> ReplyDraft:
    """The fallback gets new tools, so nothing that the model staged remains."""
    engine = ModelReplyEngine(get_integrations().model_client, get_settings())
    try:
        return run_engine(engine, context, indexes)
    except (ModelError, ReplyRejectedError) as error:
        reason = (error.failure if isinstance(error, ModelError) else error.reason).value
        count_model_fallback(reason)
        logger.warning(
            "model_reply_unused",
            business_id=str(context.business.id),
            reason=reason,
            detail=str(error),
        )
    # Stock may have changed during the model call, so the indexes are checked again.
    draft = run_engine(BuiltInReplyEngine(), context, ReplyIndexes(context))
    return replace(draft, fallback_reason=reason)
