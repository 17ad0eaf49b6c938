from shopbell.bot.context import ReplyContext
from shopbell.bot.language.detection import detect_language


def detect_reply_language(context: ReplyContext) -> str:
    """Return the language of the latest identifiable message, else `context.language`."""
    language = context.language
    for message in context.unanswered:
        language = detect_language(message.customer_text, language)
    return language
