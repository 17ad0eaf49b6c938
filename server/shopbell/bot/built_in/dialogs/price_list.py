"""Requests for the whole range: the catalog, a price list file, or a list built from products."""

from shopbell.bot.built_in.dialogs.files import list_keywords, send_assets
from shopbell.bot.built_in.product_text import describe_products
from shopbell.bot.built_in.quoting import quote_hit
from shopbell.bot.built_in.request import CustomerRequest
from shopbell.bot.built_in.service_text import describe_services
from shopbell.bot.built_in.turn import Answer, DialogTurn, join_answers
from shopbell.bot.language.labels import LIST_INTENTS, Intent
from shopbell.bot.language.lexicon import collect_phrase_indexes, load_lexicon
from shopbell.services.localization import load_topic
from shopbell.services.words import split_words


def answer_list_request(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not request.has_intent(*LIST_INTENTS) or request.has_subject or request.products:
        return None
    catalog = send_catalog(turn) if request.has_intent(Intent.CATALOG) else None
    return (
        catalog or send_price_list(turn) or send_catalog(turn) or quote_price_entry(request, turn)
    )


def answer_general_price_question(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    if not request.has_intent(Intent.PRICE) or request.has_subject or request.products:
        return None
    return send_price_list(turn) or quote_price_entry(request, turn)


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


def is_price_list_name(name: str, turn: DialogTurn) -> bool:
    """Tags and titles are in the owner's language, which may not be the customer's."""
    lexicon = load_lexicon(turn.context.business.language)
    words = split_words(name)
    indexes = collect_phrase_indexes(
        match
        for match in lexicon.intents.find_matches(words)
        if match.label in {Intent.PRICE, *LIST_INTENTS}
    )
    return bool(indexes) and all(
        index in indexes or word in lexicon.stop_words or word.isdigit()
        for index, word in enumerate(words)
    )


def quote_price_entry(request: CustomerRequest, turn: DialogTurn) -> Answer | None:
    phrases = load_topic(turn.localizer.template_language, "vocabulary")["intents"]
    for query in (request.text, phrases[Intent.PRICE].partition(",")[0]):
        for hit in turn.tools.search_knowledge(query):
            if is_price_list_name(hit.source.title, turn):
                return quote_hit(hit, request, turn, is_whole_entry=True)
    return None


def send_price_list(turn: DialogTurn) -> Answer | None:
    for asset in turn.tools.list_assets():
        if any(is_price_list_name(keyword, turn) for keyword in list_keywords(asset)):
            return send_assets([asset], turn)

    answers = []
    if any(product.price is not None for product in turn.tools.search_products("")):
        index = turn.tools.product_index
        answers.append(describe_products(index.available_products or index.products, "price", turn))
    if services := turn.tools.service_index.services:
        answers.insert(len(answers) if turn.tools.is_shop else 0, describe_services(services, turn))
    return join_answers(answers) if answers else None
