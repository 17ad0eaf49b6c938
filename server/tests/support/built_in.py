from dataclasses import replace

from shopbell.bot.built_in.engine import BuiltInReplyEngine
from shopbell.bot.context import BusinessProfile, HistoryMessage, ReplyContext
from shopbell.bot.reply_language import detect_reply_language
from shopbell.bot.tools import BotTools
from shopbell.channels.capabilities import ChannelCapabilities
from shopbell.core.database import db
from shopbell.models.asset import Asset
from shopbell.models.channel import ChannelKind
from shopbell.models.media_file import MediaFile
from shopbell.models.message import MessageAuthor

CAPABILITIES = ChannelCapabilities(
    text_limit=4096, media_limits={"application/pdf": 1_000_000}, supports_catalog=True
)


def build_message(text=None, **fields):
    return HistoryMessage(author=MessageAuthor.CUSTOMER, text=text, **fields)


def build_context(business, *messages, **fields):
    defaults = {
        "business": BusinessProfile.model_validate(business),
        "channel_kind": ChannelKind.WHATSAPP,
        "capabilities": CAPABILITIES,
        "language": business.language,
        "unanswered": [
            build_message(message) if isinstance(message, str) else message for message in messages
        ],
    }
    return ReplyContext(**defaults | fields)


def generate_reply(business, *messages, **fields):
    """Return the built-in engine's draft for one burst of `messages`."""
    context = build_context(business, *messages, **fields)
    context = replace(context, language=detect_reply_language(context))
    return BuiltInReplyEngine().generate_reply(context, BotTools(context))


def generate_last_reply(business, *texts):
    """Send each of `texts` as its own turn, and return the last draft."""
    fields = {}
    for text in texts:
        draft = generate_reply(business, text, **fields)
        fields = {"dialog_state": draft.dialog_state, "language": draft.language}
    return draft


def list_source_titles(draft):
    return [source.title for source in draft.sources]


def create_pdf_asset(business, size_bytes=1000, **fields):
    """Create an asset's rows. The engine never opens the stored file."""
    media_file = MediaFile(
        business_id=business.id,
        storage_key="scan",
        file_name="scan.pdf",
        mime="application/pdf",
        size_bytes=size_bytes,
        sha256="0" * 64,
    )
    asset = Asset(business_id=business.id, name="scan.pdf", media_file=media_file, **fields)
    db.session.add(asset)
    db.session.commit()
    return asset
