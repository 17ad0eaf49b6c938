"""Replies to what a message carries besides its text: media, a cart, a location or a quote."""

from shopbell.bot.built_in.dialogs.small_talk import build_small_talk
from shopbell.bot.built_in.ordering.attachments import is_order_attachment
from shopbell.bot.built_in.product_text import describe_products
from shopbell.bot.built_in.quoting import find_named_products
from shopbell.bot.built_in.turn import Answer, DialogTurn, Referent, join_answers
from shopbell.bot.context import HistoryMessage, truncate_middle
from shopbell.models.message import MediaStatus, MessageType
from shopbell.models.message_details import ContextKind, MessageContext

MEDIA_TYPES = (MessageType.AUDIO, MessageType.IMAGE, MessageType.VIDEO, MessageType.FILE)
MEDIA_TEMPLATES: dict[MediaStatus | None, str] = {
    MediaStatus.NO_MODEL: "media_unsupported",
    MediaStatus.UNSUPPORTED: "media_unsupported",
    MediaStatus.TOO_LARGE: "media_too_large",
}
AUDIO_TEMPLATES = MEDIA_TEMPLATES | {
    MediaStatus.NO_MODEL: "audio_unsupported",
    MediaStatus.UNINTELLIGIBLE: "audio_unclear",
    MediaStatus.READY: "audio_unclear",
}


def has_unreadable_media(message: HistoryMessage) -> bool:
    is_ready = message.media_status in (None, MediaStatus.READY)
    return message.type in MEDIA_TYPES and not (is_ready and (message.transcript or "").strip())


def answer_attachment(message: HistoryMessage, turn: DialogTurn) -> Answer | None:
    """Also makes the products that the attachment names the referent of "this"."""
    if has_unreadable_media(message):
        templates = AUDIO_TEMPLATES if message.type is MessageType.AUDIO else MEDIA_TEMPLATES
        return Answer(turn.render_reply(templates.get(message.media_status, "media_failed")))
    if message.context is not None and (answer := answer_context(message.context, turn)):
        return answer
    if message.type is MessageType.AUDIO or not message.transcript:
        return None
    products = find_named_products(truncate_middle(message.transcript), turn)
    turn.remember_products(products)
    if products and not turn.context.customer_text:
        return describe_products(products, "in_stock", turn)
    return build_small_talk("media_received", turn)


def answer_context(context: MessageContext, turn: DialogTurn) -> Answer | None:
    if is_order_attachment(context, turn):
        return None
    match context.kind:
        case ContextKind.CART:
            return answer_cart(context, turn)
        case ContextKind.LOCATION:
            thanks = Answer(turn.render_reply("location_received"))
            return join_answers([thanks, turn.forward_to_owner()])
        case ContextKind.CONTACT_CARD:
            return turn.forward_to_owner()
        case ContextKind.UNSUPPORTED:
            return Answer(turn.render_reply("media_unsupported"))
        case ContextKind.STORY_MENTION:
            return build_small_talk("praise", turn)
    if context.text:
        products = find_named_products(truncate_middle(context.text), turn)
        hits = [] if products else turn.tools.search_knowledge(context.text)
        turn.state.referent = Referent(
            product_ids=[product.id for product in products],
            question=truncate_middle(context.text),
            source_id=next((hit.source.id for hit in hits if hit.is_relevant), None),
        )
    return None


def answer_cart(cart: MessageContext, turn: DialogTurn) -> Answer:
    products_by_id = turn.tools.product_index.products_by_id
    product_ids = dict.fromkeys(str(item.product_id) for item in cart.items)
    products = [products_by_id[key] for key in product_ids if key in products_by_id]
    return join_answers([describe_products(products, "in_stock", turn), turn.forward_to_owner()])
