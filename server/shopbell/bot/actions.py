"""The writes that a draft asks for. They run in the commit step, under the conversation's lock."""

from dataclasses import replace

from shopbell.bot.draft import ReplyDraft, RequestHandoff, SendAsset, SendCatalog, join_paragraphs
from shopbell.bot.keywords import extract_keywords
from shopbell.core.database import db
from shopbell.models.asset import Asset
from shopbell.models.business import Character
from shopbell.models.conversation import AttentionReason, Conversation
from shopbell.models.message import MediaStatus, Message, MessageAuthor
from shopbell.models.message_details import ContextKind, MessageContext, ReplyTrace
from shopbell.services.connections.channels import get_capabilities
from shopbell.services.localization import Localizer
from shopbell.services.media.file_types import get_message_type
from shopbell.services.messaging.conversations import flag_conversation
from shopbell.services.messaging.notices import create_localizer
from shopbell.services.messaging.outbound import queue_message, queue_text
from shopbell.services.messaging.takeover import start_takeover
from shopbell.services.records import select_owned
from shopbell.services.training.unanswered_questions import MAX_QUESTION_LENGTH, record_question


class ActionRefusedError(Exception):
    """An action that was valid when it was staged no longer is."""


def apply_draft(conversation: Conversation, draft: ReplyDraft, trace: ReplyTrace) -> None:
    try:
        attachments = build_attachments(conversation, draft)
    except ActionRefusedError:
        # The text announces an attachment, so it cannot be sent either.
        attachments, draft = [], build_refusal(conversation, draft)

    text = execute_commands(conversation, draft)
    if draft.has_progress:
        conversation.automated_turn_count = 0
    if text.strip():
        queue_text(conversation, MessageAuthor.BOT, text, trace=trace)
    elif attachments:
        attachments[0].trace = trace
    for message in attachments:
        queue_message(conversation, message)
    if draft.handoff is not None:
        apply_handoff(conversation, draft.handoff, draft.language)


def execute_commands(conversation: Conversation, draft: ReplyDraft) -> str:
    """Return the text of the reply, with the outcome of each command."""
    results = [
        command.execute_command(conversation, create_localizer(conversation))
        for command in draft.commands
    ]
    for result in results:
        conversation.dialog_state = conversation.dialog_state | result.dialog_state
        if result.needs_attention:
            flag_conversation(conversation, AttentionReason.UNSURE)
    is_refused = any(result.is_refusal for result in results)
    return join_paragraphs("" if is_refused else draft.text, *(result.text for result in results))


def build_attachments(conversation: Conversation, draft: ReplyDraft) -> list[Message]:
    messages = []
    for action in draft.actions:
        if isinstance(action, SendAsset):
            messages.append(build_asset_message(conversation, action))
        elif isinstance(action, SendCatalog):
            messages.append(build_catalog_message(conversation, action))
    return messages


def build_asset_message(conversation: Conversation, action: SendAsset) -> Message:
    asset = db.session.scalar(
        select_owned(Asset, conversation.business)
        .where(Asset.id == action.asset_id)
        # Delays a concurrent deletion until the message references the file.
        .with_for_update(of=Asset, read=True, key_share=True)
    )
    if asset is None:
        raise ActionRefusedError(f"asset {action.asset_id} does not exist")
    media_file = asset.media_file
    max_bytes = get_capabilities(conversation.channel).get_media_limit(media_file.mime)
    if media_file.size_bytes > max_bytes:
        raise ActionRefusedError(f"channel {conversation.channel_id} cannot send asset {asset.id}")
    return Message(
        author=MessageAuthor.BOT,
        type=get_message_type(media_file.mime),
        media_file=media_file,
        media_status=MediaStatus.READY,
    )


def build_catalog_message(conversation: Conversation, action: SendCatalog) -> Message:
    supports_catalog = get_capabilities(conversation.channel).supports_catalog
    if not (supports_catalog and conversation.business.catalog_enabled):
        raise ActionRefusedError(f"channel {conversation.channel_id} cannot send the catalog")
    return Message(
        author=MessageAuthor.BOT, text=action.text, context=MessageContext(kind=ContextKind.CATALOG)
    )


def build_refusal(conversation: Conversation, draft: ReplyDraft) -> ReplyDraft:
    business = conversation.business
    localizer = Localizer(
        draft.language,
        Character(business.character_id),
        conversation.contact.display_name,
        business.language,
    )
    handoff = draft.handoff or RequestHandoff(AttentionReason.UNSURE)
    return replace(draft, text=localizer.render_text("replies.forwarded"), actions=[handoff])


def apply_handoff(conversation: Conversation, handoff: RequestHandoff, language: str) -> None:
    flag_conversation(conversation, handoff.reason)
    if handoff.reason is AttentionReason.PERSON_REQUESTED:
        start_takeover(conversation)
    elif handoff.reason is AttentionReason.UNSURE:
        keywords = extract_keywords(handoff.question[:MAX_QUESTION_LENGTH], language)
        record_question(conversation, handoff.question, language, keywords)
