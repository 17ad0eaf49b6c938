from uuid import UUID

from flask import Blueprint

from shopbell.api.support.authentication import get_current_business
from shopbell.api.support.operations import define_operation
from shopbell.api.support.rate_limits import get_business_key, limiter
from shopbell.bot.characters import list_characters
from shopbell.bot.previews import build_preview_context, save_preview_turn, serialize_preview_turn
from shopbell.bot.replies import draft_reply
from shopbell.core.database import db
from shopbell.schemas.bot import (
    BotCharacterPage,
    BotPreviewRequest,
    BotPreviewResponse,
    BotStatusResponse,
)
from shopbell.schemas.common import PageQuery
from shopbell.schemas.knowledge import KnowledgeItemResponse
from shopbell.schemas.unanswered_questions import AnswerRequest, UnansweredGroupPage
from shopbell.services.accounts.setup import record_preview_answer
from shopbell.services.training import question_groups
from shopbell.services.training.bot_previews import build_preview, get_active_preview
from shopbell.services.training.bot_status import build_bot_status

blueprint = Blueprint("bot", __name__, url_prefix="/api/v1/bot")


@blueprint.get("/status")
@define_operation(tags=["BotStatus", "UnansweredQuestions", "Knowledge", "Assets", "Channels"])
def get_bot_status() -> BotStatusResponse:
    """Return the figures of the Bot tab."""
    bot_status = build_bot_status(get_current_business())
    db.session.commit()
    return bot_status


@blueprint.get("/characters")
@define_operation(tags=["BotCharacters", "Business"])
def list_bot_characters() -> BotCharacterPage:
    """List the five characters, each with a sample reply."""
    return BotCharacterPage(items=list_characters(get_current_business()), next_cursor=None)


@blueprint.post("/previews")
@define_operation(tags=["BotStatus", "Setup"])
@limiter.limit("120 per minute; 5000 per day", key_func=get_business_key)
def preview_bot_reply(json: BotPreviewRequest) -> BotPreviewResponse:
    """Answer `text` as the bot would answer a customer, without sending or changing anything."""
    business = get_current_business()
    preview = (
        get_active_preview(business, json.preview_id)
        if json.preview_id
        else build_preview(business)
    )
    context = build_preview_context(business, preview, json)
    db.session.commit()
    draft = draft_reply(context)
    save_preview_turn(preview, context, draft)
    if draft.sources and not draft.needs_attention:
        record_preview_answer(business)
    response = serialize_preview_turn(business, preview, draft)
    db.session.commit()
    return response


@blueprint.get("/unanswered-questions")
@define_operation(tags=["UnansweredQuestions"])
def list_unanswered_questions(query: PageQuery) -> UnansweredGroupPage:
    """List groups of questions that the bot could not answer, most recently asked first."""
    return question_groups.list_groups(get_current_business(), query)


@blueprint.post("/unanswered-questions/<uuid:group_id>/answer")
@define_operation(tags=["UnansweredQuestions", "Knowledge"], status=201)
def answer_unanswered_question(group_id: UUID, json: AnswerRequest) -> KnowledgeItemResponse:
    """Replace a group with a knowledge entry that answers each of its wordings."""
    item = question_groups.answer_group(get_current_business(), group_id, json)
    db.session.commit()
    return KnowledgeItemResponse.model_validate(item)


@blueprint.delete("/unanswered-questions/<uuid:group_id>")
@define_operation(tags=["UnansweredQuestions"])
def dismiss_unanswered_question(group_id: UUID) -> None:
    """Remove a group without answering it."""
    question_groups.delete_group(get_current_business(), group_id)
    db.session.commit()
