from datetime import timedelta

from shopbell.channels.events import Customer, MessageReceived
from shopbell.core.clock import get_current_time
from shopbell.workers.ingestion import ingest_event


def test_imported_message_is_not_answered_with_the_next_one(chat):
    chat.send_message("Hello")
    imported_message = MessageReceived(
        external_account_id=chat.channel.external_account_id,
        customer=Customer(external_user_id=chat.conversation.contact.external_user_id),
        external_id="imported",
        sent_at=get_current_time() - timedelta(days=90),
        text="Two lemon tarts, please",
        is_history=True,
    )
    ingest_event(chat.channel.provider, imported_message)

    chat.send_message("Are you open?")

    assert chat.replies[-1] == "Re: Are you open?"
