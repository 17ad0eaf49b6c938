import regex

from shopbell.bot.context import ReplyContext
from shopbell.bot.language.detection import MAX_SAMPLE_LENGTH, detect_language
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.retrieval.products import ProductIndex
from shopbell.bot.tools import BotTools
from shopbell.services.words import split_words

TOKEN = regex.compile(r"\p{Latin}+|[^\p{Latin}\W]+")
MAX_MESSAGE_COUNT = 5


def detect_reply_language(context: ReplyContext) -> str:
    """Return the language of the latest identifiable message, else `context.language`."""
    product_index = BotTools(context).product_index
    stop_words = load_lexicon(context.business.language).stop_words
    language = context.language
    for message in context.unanswered[-MAX_MESSAGE_COUNT:]:
        sample = message.customer_text[:MAX_SAMPLE_LENGTH]
        language = detect_language(
            remove_product_names(sample, product_index, stop_words), language
        )
    return language


def remove_product_names(text: str, product_index: ProductIndex, stop_words: frozenset[str]) -> str:
    """Customers copy a product's name whatever their own language is."""
    matches = product_index.find_matches(split_words(text), stop_words)
    name_words = {word for match in matches for word in split_words(match.product.name)}
    return TOKEN.sub(
        lambda token: "" if name_words.issuperset(split_words(token[0])) else token[0], text
    )
