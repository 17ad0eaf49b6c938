from shopbell.models.conversation import Conversation
from shopbell.models.message import Message, MessageAuthor
from shopbell.services.alerting.alert_keywords import notify_keyword_match
from shopbell.services.messaging.opt_outs import find_opt_out_language


def apply_text_triggers(conversation: Conversation, message: Message) -> None:
    """Act on a customer's new, edited or transcribed text, whether or not the bot answers it."""
    if message.author is not MessageAuthor.CUSTOMER:
        return
    notify_keyword_match(conversation, message)
    if find_opt_out_language(message.searchable_text) is not None:
        conversation.follow_ups_stopped = True
