"""Requests for the whole range: the catalog, a price list file, or a list built from products."""

from shopbell.bot.built_in.dialogs.files import list_keywords, send_assets
from shopbell.bot.built_in.labels import LIST_INTENTS, Intent
from shopbell.bot.built_in.product_text import describe_products
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.turn import Answer, DialogTurn
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.services.words import split_words


def answer_list_request(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not request.has_intent(*LIST_INTENTS) or request.has_subject or request.products:
        return None
    catalog = send_catalog(turn) if request.has_intent(Intent.CATALOG) else None
    return catalog or send_price_list(turn) or send_catalog(turn)


def answer_general_price_question(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not request.has_intent(Intent.PRICE) or request.has_subject or request.products:
        return None
    return send_price_list(turn)


def ask_for_product(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    """Ask once which product a request without a subject is about."""
    if not request.is_about_referent or turn.previous_products or turn.state.referent.is_requested:
        return None
    turn.state.referent.is_requested = True
    return Answer(turn.render_reply("which_product"), is_small_talk=True)


def send_catalog(turn: DialogTurn) -> Answer | None:
    if not turn.tools.can_send_catalog:
        return None
    turn.tools.send_catalog()
    return Answer(turn.render_reply("catalog"))


def send_price_list(turn: DialogTurn) -> Answer | None:
    # Tags are in the owner's language, which may not be the customer's.
    intents = load_lexicon(turn.context.business.language).intents
    for asset in turn.tools.list_assets():
        for words in map(split_words, list_keywords(asset)):
            if any(
                match.label in {Intent.PRICE, *LIST_INTENTS} and len(match.indexes) == len(words)
                for match in intents.find_matches(words)
            ):
                return send_assets([asset], turn)

    if not any(product.price is not None for product in turn.tools.search_products("")):
        return None
    index = turn.tools.product_index
    return describe_products(index.available_products or index.products, "price", turn)
