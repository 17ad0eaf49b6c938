import regex

from shopbell.bot.context import ReplyContext
from shopbell.bot.indexes import ReplyIndexes
from shopbell.bot.language.detection import MAX_SAMPLE_LENGTH, detect_language
from shopbell.bot.language.dialog_phrases import is_dialog_word
from shopbell.bot.language.lexicon import load_lexicon
from shopbell.bot.language.quotations import remove_quotations
from shopbell.bot.tools import BotTools
from shopbell.services.words import split_words

TOKEN = regex.compile(r"\p{Latin}+|[^\p{Latin}\W]+")
NON_LATIN_LETTER = regex.compile(r"[^\p{Latin}\P{L}]")
MAX_MESSAGE_COUNT = 5
# How many more known words another language needs to take over in the middle of a dialog.
MIN_DIALOG_SWITCH_WORDS = 3


def detect_reply_language(context: ReplyContext, indexes: ReplyIndexes | None = None) -> str:
    """Return the language of the latest identifiable message, else `context.language`."""
    tools = BotTools(context, indexes)
    language = context.language
    for message in context.unanswered[-MAX_MESSAGE_COUNT:]:
        text = remove_quotations(message.customer_text[:MAX_SAMPLE_LENGTH])
        language = detect_message_language(remove_product_names(text, tools), language, tools)
    return language


def detect_message_language(text: str, prior: str, tools: BotTools) -> str:
    language = detect_language(text, prior)
    if language == prior or is_dialog_answer(text, language, prior, tools):
        return prior
    # A trade term ("balayage") belongs to the language of the documents that use it.
    vocabulary = tools.indexes.documents[0].words_by_language.get(prior, set())
    prior_words = {
        word for word in split_words(text) if word in vocabulary or is_dialog_word(word, prior)
    }
    return detect_language(text, prior, prior_words=prior_words)


def is_dialog_answer(text: str, language: str, prior: str, tools: BotTools) -> bool:
    """A street name or a borrowed "yes" in answer to the bot does not change the language."""
    question = tools.pending_question
    if question is None or NON_LATIN_LETTER.search(text):
        return False
    words = list(filter(str.isalpha, split_words(text)))
    margin = sum(is_known_word(word, language) - is_known_word(word, prior) for word in words)
    is_foreign_phrase = (
        margin > 1
        and all(is_known_word(word, language) for word in words)
        and any(is_dialog_word(word, language) for word in words)
    )
    return question.expects_free_text or not (
        is_foreign_phrase or margin >= MIN_DIALOG_SWITCH_WORDS
    )


def is_known_word(word: str, language: str) -> bool:
    return load_lexicon(language).contains_word(word) or is_dialog_word(word, language)


def remove_product_names(text: str, tools: BotTools) -> str:
    """Customers copy the name of a product or service whatever their own language is."""
    stop_words = load_lexicon(tools.context.business.language).stop_words
    words = split_words(text)
    matches = [
        match
        for index in (tools.product_index, tools.service_index)
        for match in index.find_matches(words, stop_words)
    ]
    name_words = {word for match in matches for word in split_words(match.product.name)}
    name_words |= {words[index] for match in matches for index in match.word_indexes}
    return TOKEN.sub(
        lambda token: "" if name_words.issuperset(split_words(token[0])) else token[0], text
    )
