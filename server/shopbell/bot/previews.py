"""A preview is a real bot turn whose draft is shown to the owner and never applied."""

from copy import deepcopy

from shopbell.bot.context import BusinessProfile, HistoryMessage, ReplyContext
from shopbell.bot.draft import ReplyDraft, SendAsset, SendCatalog
from shopbell.bot.turns import CONTEXT_MESSAGE_COUNT
from shopbell.core.clock import get_current_time
from shopbell.core.database import db
from shopbell.models.asset import Asset
from shopbell.models.bot_preview import BotPreview
from shopbell.models.business import Business
from shopbell.models.message import MessageAuthor
from shopbell.schemas.bot import BotPreviewFile, BotPreviewRequest, BotPreviewResponse
from shopbell.services.records import select_owned
from shopbell.services.training.bot_previews import get_preview_capabilities


def build_preview_context(
    business: Business, preview: BotPreview, request: BotPreviewRequest
) -> ReplyContext:
    channel_kind = request.channel_kind or preview.channel_kind
    customer_name = request.customer_name
    return ReplyContext(
        business=BusinessProfile.model_validate(business),
        channel_kind=channel_kind,
        capabilities=get_preview_capabilities(business, channel_kind),
        customer_name=preview.customer_name if customer_name is None else customer_name,
        language=preview.language,
        history=[HistoryMessage.model_validate(message) for message in preview.history],
        unanswered=[HistoryMessage(author=MessageAuthor.CUSTOMER, text=request.text)],
        dialog_state=deepcopy(preview.dialog_state),
        is_first_reply=not preview.history,
    )


def save_preview_turn(preview: BotPreview, context: ReplyContext, draft: ReplyDraft) -> None:
    history = [*context.history, *context.unanswered]
    if draft.expected_text:
        history.append(HistoryMessage(author=MessageAuthor.BOT, text=draft.expected_text))
    preview.history = [
        message.model_dump(mode="json") for message in history[-CONTEXT_MESSAGE_COUNT:]
    ]
    preview.customer_name = context.customer_name
    preview.channel_kind = context.channel_kind
    preview.language = draft.language
    preview.dialog_state = draft.dialog_state
    for command in draft.commands:
        preview.dialog_state = preview.dialog_state | command.expected_result.dialog_state
    preview.fallback_reason = draft.fallback_reason
    preview.updated_at = get_current_time()
    db.session.add(preview)


def serialize_preview_turn(
    business: Business, preview: BotPreview, draft: ReplyDraft
) -> BotPreviewResponse:
    return BotPreviewResponse(
        preview_id=preview.id,
        text=draft.expected_text,
        language=draft.language,
        needs_attention=draft.needs_attention,
        attention_reason=draft.handoff.reason if draft.handoff else None,
        sources=draft.sources,
        tool_calls=draft.tool_calls,
        files=list_preview_files(business, draft),
        sends_catalog=any(isinstance(action, SendCatalog) for action in draft.actions),
        engine=draft.engine,
        fallback_reason=draft.fallback_reason,
    )


def list_preview_files(business: Business, draft: ReplyDraft) -> list[BotPreviewFile]:
    asset_ids = [action.asset_id for action in draft.actions if isinstance(action, SendAsset)]
    if not asset_ids:
        return []
    assets = db.session.scalars(select_owned(Asset, business).where(Asset.id.in_(asset_ids)))
    return [
        BotPreviewFile(
            asset_id=asset.id,
            name=asset.name,
            mime=asset.media_file.mime,
            size_bytes=asset.media_file.size_bytes,
        )
        for asset in assets
    ]
